import { isUnchanged } from '../../domain/scan/classifyEntries';

const PUBLISH_INTERVAL_MS = 100;
const NEW_TITLE_COUNT = 12;

/** Reasons that hold for as long as the file is unchanged. After any other, the next scan tries again. */
const LASTING_REASONS = ['damagedMedia', 'unsupportedContainer'];

/**
 * @typedef {object} ScanProgress
 * @property {number} foundFileCount Grows while `isListing`.
 * @property {number} doneFileCount
 * @property {boolean} isListing
 * @property {string[]} newTitleIds The latest first.
 */

/** @type {ScanProgress} */
export const INITIAL_PROGRESS = { foundFileCount: 0, doneFileCount: 0, isListing: true, newTitleIds: [] };

/**
 * Counts what a scan finds, adds and skips.
 *
 * @param {{ previousSkipped: object[], onProgress: (progress: ScanProgress) => void }} options
 */
export function createScanTally({ previousSkipped, onProgress }) {
  const previousByPath = new Map(previousSkipped.map((entry) => [entry.path, entry]));
  const skippedByPath = new Map();
  const progress = { ...INITIAL_PROGRESS };
  let addedCount = 0;
  let publishedAt = -Infinity;

  function publishProgress() {
    publishedAt = performance.now();
    onProgress({ ...progress });
  }

  return {
    getFoundFileCount: () => progress.foundFileCount,

    countFound({ foundCount, doneCount }) {
      progress.foundFileCount += foundCount;
      progress.doneFileCount += doneCount;
      if (performance.now() - publishedAt >= PUBLISH_INTERVAL_MS) publishProgress();
    },

    /** @param {{ titleId: string | null, isNew: boolean }[]} results Of `catalog.addFiles`. */
    countStored(results) {
      const newTitleIds = results.filter(({ isNew }) => isNew).map(({ titleId }) => titleId);
      addedCount += newTitleIds.length;
      progress.doneFileCount += results.length;
      progress.newTitleIds = [...new Set([...newTitleIds.reverse(), ...progress.newTitleIds])].slice(
        0,
        NEW_TITLE_COUNT,
      );
      publishProgress();
    },

    endListing() {
      progress.isListing = false;
      publishProgress();
    },

    skip({ path, sizeBytes, modifiedAt }, reason) {
      skippedByPath.set(path, { path, reason, sizeBytes, modifiedAt });
    },

    /** Returns the reason for which an earlier scan skipped `video`, if it still holds. */
    findLastingReason(video) {
      const previous = previousByPath.get(video.path);
      return isUnchanged(video, previous) && LASTING_REASONS.includes(previous.reason)
        ? previous.reason
        : null;
    },

    /** An unfinished scan keeps the skipped files of the one before, which it may not have reached. */
    createReport({ outcome, errorCode = null, errorReason = null, removedCount = 0 }) {
      const skipped =
        outcome === 'completed' ? skippedByPath : new Map([...previousByPath, ...skippedByPath]);
      return {
        outcome,
        errorCode,
        errorReason,
        fileCount: progress.foundFileCount,
        addedCount,
        removedCount,
        skipped: [...skipped.values()],
      };
    },
  };
}
