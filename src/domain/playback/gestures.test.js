import { classifyDrag, getDraggedLevel, getScrubPosition, getSeekDirection } from './gestures';

const AREA = { width: 844, height: 390, insets: { top: 0, right: 0, bottom: 21, left: 0 } };

describe('classifyDrag', () => {
  it.each([
    ['scrub', { startX: 400, startY: 200, deltaX: 14, deltaY: 3 }],
    ['brightness', { startX: 200, startY: 200, deltaX: 2, deltaY: -14 }],
    ['volume', { startX: 600, startY: 200, deltaX: 2, deltaY: 14 }],
  ])('returns %s for %j', (expectedKind, drag) => {
    expect(classifyDrag(drag, AREA)).toBe(expectedKind);
  });

  it.each([
    ['6 pt from the left edge', 6, 200],
    ['6 pt from the right edge', 838, 200],
    ['6 pt from the top edge', 200, 6],
    ['on the home indicator', 422, 360],
  ])('ignores a drag that starts %s', (_name, startX, startY) => {
    expect(classifyDrag({ startX, startY, deltaX: 0, deltaY: -40 }, AREA)).toBeNull();
  });
});

it.each([
  [100, -1],
  [422, 0],
  [744, 1],
])('gives a tap at x=%d the seek direction %d', (x, expectedDirection) => {
  expect(getSeekDirection(x, 844)).toBe(expectedDirection);
});

describe('getScrubPosition', () => {
  it('moves 90 s for half the width', () => {
    expect(getScrubPosition({ startSec: 60, deltaX: 200, width: 400, durationSec: 6000 })).toBe(150);
  });

  it('spreads a short file over the whole width', () => {
    expect(getScrubPosition({ startSec: 0, deltaX: 200, width: 400, durationSec: 20 })).toBe(10);
  });

  it('stops at the start', () => {
    expect(getScrubPosition({ startSec: 5, deltaX: -200, width: 400, durationSec: 6000 })).toBe(0);
  });
});

describe('getDraggedLevel', () => {
  it('rises with an upward swipe', () => {
    expect(getDraggedLevel({ startLevel: 0.5, deltaY: -60, height: 400 })).toBe(0.75);
  });

  it('stops at 0', () => {
    expect(getDraggedLevel({ startLevel: 0.5, deltaY: 400, height: 400 })).toBe(0);
  });
});
