import { areDurationsSimilar, getStartPosition, hasReachedSeenPosition } from './resume';

describe('getStartPosition', () => {
  it.each([
    ['restarts from 0 below the threshold', 29, 0],
    ['resumes at the threshold', 30, 30],
    ['resumes just below 90%', 899, 899],
    ['restarts from 0 at 90%', 900, 0],
  ])('%s', (_, positionSec, expectedSec) => {
    expect(getStartPosition({ positionSec, durationSec: 1000 }, { resumeThresholdSec: 30 })).toBe(
      expectedSec,
    );
  });

  it('resumes past 90% of a part that another follows', () => {
    expect(
      getStartPosition(
        { positionSec: 950, durationSec: 1000 },
        { resumeThresholdSec: 30, hasNextPart: true },
      ),
    ).toBe(950);
  });
});

it('never counts a file of unknown duration as seen', () => {
  expect(hasReachedSeenPosition({ positionSec: 500, durationSec: 0 })).toBe(false);
});

it.each([
  [6000, 6060, true],
  [6000, 6061, false],
  [null, null, false],
])('areDurationsSimilar(%s, %s) is %s', (leftSec, rightSec, expected) => {
  expect(areDurationsSimilar(leftSec, rightSec)).toBe(expected);
});
