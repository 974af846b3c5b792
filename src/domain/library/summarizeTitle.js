import { findLatestWatched } from './segments';
import { getTitleProgress } from './titleProgress';

const getDurationSec = (file) => file.durationSec ?? file.state?.durationSec ?? 0;

const sumDurations = (segments) => segments.reduce((sum, { file }) => sum + getDurationSec(file), 0);

/** Returns when the title entered `list`, or null if it is not on it. The newest entry decides; on a tie, the add. */
export function getListedAt(listEntries, list) {
  const [newest] = listEntries
    .filter((entry) => entry.list === list)
    .sort((left, right) => right.updatedAt - left.updatedAt || left.deleted - right.deleted);
  return newest && !newest.deleted ? newest.updatedAt : null;
}

/** Describes what Play starts. The position and duration of a movie span all its parts. */
function describeResume({ current, sequence = [current] }) {
  const elapsedSec = sumDurations(sequence.slice(0, sequence.indexOf(current)));
  return {
    fileId: current.file.id,
    seasonNumber: current.seasonNumber ?? null,
    episodeNumber: current.episodeNumber ?? null,
    airDate: current.airDate ?? null,
    positionSec: elapsedSec + current.startSec,
    durationSec: sumDurations(sequence),
    deviceId: current.startSec > 0 ? current.state.deviceId : null,
    framePath: current.file.framePath,
    hasLocalCopy: current.file.hasLocalCopy,
    sourceIds: current.file.sourceIds,
  };
}

function describeFormat({ container, width, height, hdrTransfer, audioChannelCount, hasSubtitleTracks }) {
  return { container, width, height, hdrTransfer, audioChannelCount, hasSubtitleTracks };
}

function getWatchState({ seen, isStarted }) {
  if (seen) return 'seen';
  return isStarted ? 'inProgress' : 'unseen';
}

/**
 * Derives the columns by which a title is listed, sorted and filtered, so that no list has to read its files.
 *
 * @param {{ kind: string, dismissedResume: { fileId: string, positionSec: number } | null }} title
 * @param {import('./segments').TitleFile[]} files
 * @param {{ list: string, updatedAt: number, deleted: boolean }[]} listEntries The entries of all its derived ids.
 * @param {{ resumeThresholdSec: number }} options
 */
export function summarizeTitle({ kind, dismissedResume }, files, listEntries, options) {
  const progress = getTitleProgress(kind, files, options);
  if (!progress.current) return { isVisible: false, fileCount: 0, continueAt: null };

  const presentFiles = files.filter(({ isPresent }) => isPresent);
  const episodes = kind === 'series' ? progress.segments : [];
  const lastWatchedAt = findLatestWatched(files)?.state.updatedAt ?? null;
  const resume = describeResume(progress);
  const isDismissed =
    dismissedResume?.fileId === resume.fileId && dismissedResume.positionSec === resume.positionSec;

  return {
    isVisible: kind !== 'extra',
    fileCount: presentFiles.length,
    hasSeveralVersions: progress.segments.some(
      (segment) => segment.files.filter(({ isPresent }) => isPresent).length > 1,
    ),
    episodeCount: episodes.length,
    seasonCount: new Set(episodes.map(({ seasonNumber }) => seasonNumber).filter(Boolean)).size,
    unseenCount: episodes.filter(({ seen }) => !seen).length,
    watchState: getWatchState(progress),
    lastWatchedAt,
    continueAt: progress.isContinued && !isDismissed ? lastWatchedAt : null,
    durationSec: resume.durationSec || null,
    remainingSec: progress.isContinued && resume.durationSec ? resume.durationSec - resume.positionSec : null,
    addedAt: presentFiles.reduce((latest, { addedAt }) => Math.max(latest, addedAt), 0),
    watchlistedAt: getListedAt(listEntries, 'watchlist'),
    likedAt: getListedAt(listEntries, 'liked'),
    isAvailableOffline: presentFiles.some(({ isOnDevice }) => isOnDevice),
    hasLocalCopy: presentFiles.some(({ hasLocalCopy }) => hasLocalCopy),
    sourceIds: [...new Set(presentFiles.flatMap(({ sourceIds }) => sourceIds))],
    resume,
    format: describeFormat(progress.current.file),
  };
}
