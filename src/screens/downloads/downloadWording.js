import { formatBytes, formatEpisodeCode, joinDetails } from '../../domain/format';

const NO_BREAK_SPACE = '\u00a0';

const WAIT_MESSAGES = {
  needsWifi: 'Waiting for Wi-Fi',
  needsConnection: 'Needs connection',
  needsReconnect: 'Reconnect its source to go on',
  paused: 'Its source is paused',
};

const FAILURE_MESSAGES = {
  unreachable: 'Lost the connection',
  insufficientSpace: 'Not enough space',
  fileChanged: 'The file changed. Scan its source.',
  notFound: 'No longer there. Scan its source.',
  permissionDenied: 'No permission to read it',
  writeFailed: 'Couldn’t save it',
};

/** Returns the name of a downloaded file, such as "Tin Harbor · S1 E2". */
export function formatDownloadName({ titleName, seasonNumber, episodeNumbers, airDate, partNumber }) {
  const [episodeNumber] = episodeNumbers;
  const episode = episodeNumber === undefined ? airDate : formatEpisodeCode({ seasonNumber, episodeNumber });
  return joinDetails(titleName, episode?.replace(' ', NO_BREAK_SPACE), partNumber && `Part ${partNumber}`);
}

/** Returns the status line of an unfinished download and its text colour. */
export function describeDownloadStatus(download, { isActive, receivedBytes, sizeBytes }) {
  const amount =
    receivedBytes > 0 ? `${formatBytes(receivedBytes)} of ${formatBytes(sizeBytes)}` : formatBytes(sizeBytes);
  if (download.state === 'failed') return { text: describeFailure(download), color: 'danger' };
  if (download.state === 'paused') return { text: joinDetails('Paused', amount), color: 'muted' };
  if (download.waitReason) return { text: WAIT_MESSAGES[download.waitReason], color: 'warning' };
  return { text: isActive ? amount : joinDetails('Up next', amount), color: 'muted' };
}

/** Returns the viewer's words for a refusal to queue files. */
export function describeQueueError({ code, details }) {
  if (code !== 'insufficientSpace') return 'Couldn’t start the download. Try again.';
  return `Not enough space: your downloads need ${formatBytes(details.sizeBytes)}, and ${formatBytes(details.freeBytes)} is free.`;
}

/** Returns the words for the `keepCount` of a download rule. */
export function describeKeepCount(keepCount) {
  if (keepCount === 0) return 'Off';
  return keepCount === 1 ? 'Next episode' : `Next ${keepCount} episodes`;
}

/** Returns why a download failed. */
export function describeFailure({ errorCode }) {
  return FAILURE_MESSAGES[errorCode] ?? 'Couldn’t download it';
}

/** Returns what removing `downloads` takes away and what it keeps. */
export function describeRemoval(downloads) {
  const freedBytes = downloads.reduce((total, { storedBytes }) => total + storedBytes, 0);
  const isOnlyCopy = downloads.some(({ sourceIds }) => sourceIds.length === 0);
  const sentences = [
    freedBytes > 0 && `Frees ${formatBytes(freedBytes)}.`,
    isOnlyCopy ? 'What is no longer on a source leaves your library.' : 'You can still stream it.',
    downloads.some(({ isAutomatic }) => isAutomatic) && 'Next episodes stop downloading by themselves.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The short name of each status of `useFileDownloads`. */
export const STATUS_LABELS = {
  none: 'Download',
  pending: 'Downloading',
  paused: 'Paused',
  failed: 'Failed',
  done: 'Downloaded',
};
