import fc from 'fast-check';

import { createReplayWindow } from './createReplayWindow';

it('accepts counters that arrive out of order', () => {
  expect([2, 1, 4, 3].map(createReplayWindow().acceptCounter)).toEqual([true, true, true, true]);
});

it('rejects a counter that is older than the window', () => {
  expect([300, 44, 45].map(createReplayWindow().acceptCounter)).toEqual([true, false, true]);
});

it('never accepts a counter twice', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 700 }), { maxLength: 1000, size: 'max' }), (counters) => {
      const accepted = counters.filter(createReplayWindow().acceptCounter);
      expect(new Set(accepted).size).toBe(accepted.length);
    }),
    { seed: 1 },
  );
});
