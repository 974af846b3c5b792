const SEEK_TOLERANCE_SEC = 2;
/** About three seconds of reports. A seek that has not landed by then has failed, or landed on a distant keyframe. */
const MAX_IGNORED_REPORT_COUNT = 12;

/**
 * Filters a player's position reports. After a seek, and at the start, players keep reporting the previous
 * position for a moment; a player that is being torn down reports 0. Neither may be shown or saved.
 *
 * @param {number} startSec
 * @returns {{ expectPosition: (positionSec: number) => void, acceptsReport: (positionSec: number) => boolean }}
 */
export function createSeekFilter(startSec) {
  let expectedSec = startSec;
  let ignoredReportCount = 0;
  return {
    expectPosition(positionSec) {
      expectedSec = positionSec;
      ignoredReportCount = 0;
    },
    acceptsReport(positionSec) {
      if (!(positionSec > 0)) return false;
      const isStale = expectedSec !== null && Math.abs(positionSec - expectedSec) > SEEK_TOLERANCE_SEC;
      if (isStale && ignoredReportCount < MAX_IGNORED_REPORT_COUNT) {
        ignoredReportCount += 1;
        return false;
      }
      expectedSec = null;
      return true;
    },
  };
}
