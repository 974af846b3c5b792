import { hasRouteToSource } from './availability';
import { isLocalHost } from './serverAddress';

/** The choices for "keep the next N unseen episodes"; 0 is off. */
export const KEEP_COUNTS = [0, 1, 3, 5, 10];

/** An episode counts as seen at 90%, while it still plays. Its file stays this long after its last progress. */
const IN_USE_DURATION_MS = 60 * 60 * 1000;

/** @typedef {'paused' | 'needsConnection' | 'needsReconnect' | 'needsWifi'} WaitReason */

/**
 * Returns why nothing can be downloaded from `source` now, or null. A source that was unreachable is tried again.
 *
 * @returns {WaitReason | null}
 */
export function getWaitReason(source, networkState, { downloadOnWifiOnly }) {
  if (source.isPaused) return 'paused';
  if (!hasRouteToSource(source, networkState)) return 'needsConnection';
  if (source.status === 'authExpired') return 'needsReconnect';
  return downloadOnWifiOnly && !networkState.isWifi ? 'needsWifi' : null;
}

/** The system would go on over mobile data while the app is suspended, unless `url` exists only on the local network. */
export function canTransferUnattended(url, { downloadOnWifiOnly }) {
  return !downloadOnWifiOnly || isLocalHost(new URL(url).hostname);
}

/**
 * Returns the files of the next `keepCount` unseen episodes, from the one that Play would start.
 *
 * @param {import('./library/titleProgress').TitleProgress} progress
 */
export function selectUpcomingFiles({ segments, current }, keepCount) {
  const upcomingEpisodes = segments.slice(segments.indexOf(current)).filter(({ seen }) => !seen);
  return upcomingEpisodes.slice(0, keepCount).map(({ file }) => file);
}

function isPossiblyPlaying({ positionSec, durationSec, updatedAt }, nowMs) {
  return positionSec > 0 && positionSec < durationSec && nowMs - updatedAt < IN_USE_DURATION_MS;
}

/** Returns whether every episode in the file is seen, and none can still be playing. */
export function isFileWatched({ segments }, fileId, nowMs) {
  const episodes = segments.filter(({ files }) => files.some(({ id }) => id === fileId));
  return episodes.length > 0 && episodes.every(({ seen, state }) => seen && !isPossiblyPlaying(state, nowMs));
}

/**
 * Returns the files that watching all of a title takes: one version of each episode, or of each part of a movie.
 *
 * @param {import('../services/library/createTitleDetails').TitleDetail} detail
 */
export function selectViewingFiles({ kind, seasons, files, resume }) {
  if (kind === 'series') return seasons.flatMap(listSeasonFiles);
  const currentFile = files.find(({ id }) => id === resume.fileId);
  if (currentFile.partNumber === null) return [currentFile];
  const parts = [...files.filter(({ partNumber }) => partNumber !== null), currentFile];
  return [...new Map(parts.map((part) => [part.partNumber, part])).values()];
}

/** Returns the file that plays for each episode of a season; a file of several episodes once. */
export function listSeasonFiles({ episodes }) {
  return [...new Map(episodes.map(({ file }) => [file.id, file])).values()];
}
