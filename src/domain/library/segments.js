import { areDurationsSimilar, getStartPosition, isFinished } from '../resume';

/**
 * A file of a title, as the rules in this directory need it.
 *
 * @typedef {object} TitleFile
 * @property {string} id
 * @property {number | null} seasonNumber
 * @property {number[]} episodeNumbers
 * @property {string | null} airDate
 * @property {number | null} partNumber
 * @property {number | null} durationSec
 * @property {number | null} width
 * @property {boolean} isPresent False once it has lost its last location; it then only contributes its state.
 * @property {boolean} isOnDevice
 * @property {import('../resume').PlaybackState | null} state
 */

/**
 * One episode, one movie or one part of a movie: interchangeable files that share their progress.
 *
 * @typedef {object} Segment
 * @property {TitleFile[]} files
 * @property {TitleFile | null} file The file to play; null if none is present.
 * @property {import('../resume').PlaybackState | null} state The newest state among the files.
 * @property {boolean} seen
 * @property {boolean} isFinished
 * @property {number} startSec
 */

/** Returns the item whose `state` is the newest, the last one on a tie, or null if none has a state. */
export function findLatestWatched(items) {
  let latest = null;
  for (const item of items) {
    if (item.state && (!latest || item.state.updatedAt >= latest.state.updatedAt)) latest = item;
  }
  return latest;
}

/** Returns where `file` starts: at the newest position among `files` that is its own or from a similar duration. */
export function getFileStartPosition(file, files, options) {
  const donor = findLatestWatched(
    files.filter(
      ({ id, state }) => id === file.id || areDurationsSimilar(file.durationSec, state?.durationSec),
    ),
  );
  return donor ? getStartPosition(donor.state, options) : 0;
}

/** Prefers a file on the device, then the one watched last, then the highest resolution. */
function compareForPlayback(left, right) {
  return (
    right.isOnDevice - left.isOnDevice ||
    (right.state?.updatedAt ?? 0) - (left.state?.updatedAt ?? 0) ||
    (right.width ?? 0) - (left.width ?? 0)
  );
}

/**
 * @param {TitleFile[]} files
 * @param {{ resumeThresholdSec: number, hasNextPart?: boolean }} options
 * @returns {Segment}
 */
export function createSegment(files, options) {
  const state = findLatestWatched(files)?.state ?? null;
  const presentFiles = files.filter(({ isPresent }) => isPresent).sort(compareForPlayback);
  // A different cut on the device must not displace the one that is half watched.
  const file =
    presentFiles.find(
      (candidate) =>
        candidate.state === state || areDurationsSimilar(candidate.durationSec, state?.durationSec),
    ) ??
    presentFiles[0] ??
    null;
  return {
    files,
    file,
    state,
    seen: state?.seen ?? false,
    isFinished: state !== null && isFinished(state, options),
    startSec: file && state ? getFileStartPosition(file, files, options) : 0,
  };
}

/** Groups `items` into a Map by each of the keys that `getKeys` returns for an item. */
export function groupByKeys(items, getKeys) {
  const groups = new Map();
  for (const item of items) {
    for (const key of getKeys(item)) {
      if (groups.has(key)) groups.get(key).push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
