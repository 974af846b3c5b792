import { describeCard, describeTimeLeft, formatResolution, getFormatLabels } from './describeTitle';

it.each([
  [3840, 1600, '4K'],
  [1920, 800, 'HD'],
  [1080, 1920, 'HD'],
  [960, 720, 'HD'],
  [720, 576, 'SD'],
  [null, null, null],
])('labels %s x %s as %s', (width, height, expected) => {
  expect(formatResolution({ width, height })).toBe(expected);
});

it('lists every badge of a format', () => {
  const format = {
    width: 3840,
    height: 2160,
    hdrTransfer: 'smpte2084',
    audioChannelCount: 6,
    hasSubtitleTracks: true,
  };
  expect(getFormatLabels(format)).toEqual(['4K', 'HDR', '5.1', 'CC']);
});

it('describes a movie without a year by its duration', () => {
  expect(describeCard({ kind: 'movie', year: null, durationSec: 2520 })).toBe('42 min');
});

it('describes a series that has only specials by its episode count', () => {
  expect(describeCard({ kind: 'series', year: 2019, seasonCount: 0, episodeCount: 2 })).toBe(
    '2019 · 2 episodes',
  );
});

it('states no remaining time when the duration is unknown', () => {
  expect(describeTimeLeft({ positionSec: 60, durationSec: 0 })).toBeNull();
});
