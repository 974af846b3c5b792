import { createSeekFilter } from './createSeekFilter';

it('ignores reports from before the seek until one lands near its target', () => {
  const filter = createSeekFilter(720);
  expect([0.2, 0.4, 720.1, 300].map(filter.acceptsReport)).toEqual([false, false, true, true]);
});

it('follows the player again when a seek never lands', () => {
  const filter = createSeekFilter(720);
  expect(Array.from({ length: 13 }, () => filter.acceptsReport(5)).indexOf(true)).toBe(12);
});

it.each([0, -1, NaN])('ignores the position %d', (positionSec) => {
  expect(createSeekFilter(0).acceptsReport(positionSec)).toBe(false);
});
