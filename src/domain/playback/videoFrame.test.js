import { computePictureScale, computeVideoFrame } from './videoFrame';

const LANDSCAPE = { width: 900, height: 450 };

it.each([
  ['fit', { left: 0, width: 900, height: 450, contentFit: 'contain' }],
  ['fill', { left: 0, width: 900, height: 450, contentFit: 'cover' }],
  ['stretch', { left: 0, width: 900, height: 450, contentFit: 'fill' }],
  ['16:9', { left: 50, width: 800, height: 450, contentFit: 'fill' }],
  ['4:3', { left: 150, width: 600, height: 450, contentFit: 'fill' }],
])('sizes the view for the mode %s', (aspectMode, expectedFrame) => {
  expect(computeVideoFrame({ aspectMode, aspectRatio: 2.4, window: LANDSCAPE })).toEqual({
    top: 0,
    ...expectedFrame,
  });
});

it('raises a wide picture above the controls in portrait', () => {
  const frame = computeVideoFrame({
    aspectMode: 'fit',
    aspectRatio: 2,
    window: { width: 400, height: 1000 },
  });
  expect(frame).toMatchObject({ top: 280, width: 400, height: 200 });
});

it.each([
  ['contain', { scaleX: 1, scaleY: 1 }],
  ['cover', { scaleX: 2, scaleY: 2 }],
  ['fill', { scaleX: 2, scaleY: 1 }],
])('scales a letterboxed square picture to %s', (contentFit, expectedScale) => {
  expect(computePictureScale({ contentFit, aspectRatio: 1, ...LANDSCAPE })).toEqual(expectedScale);
});
