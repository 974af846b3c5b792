import fc from 'fast-check';
import { getRetryDelayMs, isPendingChangeNewer, stampChange } from './sync';

describe('stampChange', () => {
  const time = { clockOffsetMs: 500, serverNow: 10_000 };

  it.each([
    ['corrects the time of the change by the clock offset', { changedAt: 2000, minUpdatedAt: 1 }, 2500],
    ['follows the state that the change replaced', { changedAt: 2000, minUpdatedAt: 4000 }, 4000],
    ['stays out of the future after the clock was set back', { changedAt: 900_000, minUpdatedAt: 1 }, 10_000],
    [
      'ignores a replaced state that the server would refuse',
      { changedAt: 2000, minUpdatedAt: 310_001 },
      2500,
    ],
  ])('%s', (_, change, expected) => {
    expect(stampChange(change, time)).toBe(expected);
  });
});

describe('isPendingChangeNewer', () => {
  it('prefers exactly one of two different changes, whichever device compares them', () => {
    const change = fc.record({ updatedAt: fc.nat(2), deleted: fc.boolean() });
    fc.assert(
      fc.property(fc.constantFrom('progress', 'watchlist'), change, change, (subject, first, second) => {
        fc.pre(subject === 'progress' || first.deleted !== second.deleted);
        const changeOfA = { subject, updatedAt: first.updatedAt, payload: first, deviceId: 'a' };
        const changeOfB = { subject, updatedAt: second.updatedAt, payload: second, deviceId: 'b' };
        expect(isPendingChangeNewer(changeOfA, changeOfB, 'a')).toBe(
          !isPendingChangeNewer(changeOfB, changeOfA, 'b'),
        );
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [1, 0, 1000],
  [3, 0.5, 6000],
  [50, 0, 150_000],
])('getRetryDelayMs(failureCount=%i, random=%d) is %i', (failureCount, random, expectedMs) => {
  expect(getRetryDelayMs(failureCount, random)).toBe(expectedMs);
});
