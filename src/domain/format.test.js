import { formatBytes, formatClock, formatCount, formatDuration, joinDetails } from './format';

it.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [1380, '23 min'],
  [3599, '1 h'],
  [6840, '1 h 54 min'],
])('formats a duration of %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [-1, '0:00'],
  [221.9, '3:41'],
  [3604, '1:00:04'],
])('formats a position of %d s as %s', (positionSec, expected) => {
  expect(formatClock(positionSec)).toBe(expected);
});

it.each([
  [0, '0 B'],
  [999_900, '1 MB'],
  [310_400_000, '310 MB'],
  [14_200_000_000, '14.2 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  [1, '1 title'],
  [1200, '1,200 titles'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'title')).toBe(expected);
});

it('omits missing details', () => {
  expect(joinDetails(2023, null, '', 'Drama')).toBe('2023 · Drama');
});
