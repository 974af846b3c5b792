import { canAddSource, selectPausedSourceIds } from './sourceLimits';

const createSource = (id, category = 'cloud', isPaused = false) => ({ id, category, isPaused });

describe('canAddSource', () => {
  it.each([
    ['free', 'cloud', false],
    ['free', 'server', true],
    ['free', 'device', true],
    ['trial', 'cloud', true],
  ])('with a cloud and a device source, on %s, for %s returns %s', (tier, category, expected) => {
    expect(canAddSource([createSource('a'), createSource('b', 'device')], category, tier)).toBe(expected);
  });
});

describe('selectPausedSourceIds', () => {
  it('keeps the oldest source of each category active on the free tier', () => {
    const sources = [createSource('a'), createSource('b'), createSource('c', 'server')];

    expect(selectPausedSourceIds(sources, 'free')).toEqual(['b']);
  });

  it('keeps an earlier choice', () => {
    expect(selectPausedSourceIds([createSource('a', 'cloud', true), createSource('b')], 'free')).toEqual([
      'a',
    ]);
  });

  it('gives the slot to preferredId', () => {
    expect(selectPausedSourceIds([createSource('a'), createSource('b', 'cloud', true)], 'free', 'b')).toEqual(
      ['a'],
    );
  });

  it('pauses nothing on a paid tier', () => {
    expect(selectPausedSourceIds([createSource('a'), createSource('b', 'cloud', true)], 'pro')).toEqual([]);
  });
});
