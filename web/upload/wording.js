import { isPending } from './queue.js';

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const MAX_LISTED_NAME_COUNT = 3;

const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Formats a size in decimal units, as the phone does. */
export function formatBytes(byteCount) {
  const exponent = Math.min(Math.floor(Math.log10(Math.max(byteCount, 1)) / 3), BYTE_UNITS.length - 1);
  const value = byteCount / 1000 ** exponent;
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${BYTE_UNITS[exponent]}`;
}

function formatTimeLeft(remainingBytes, bytesPerSecond) {
  if (!bytesPerSecond) return null;
  const seconds = Math.ceil(remainingBytes / bytesPerSecond);
  const minutes = Math.round(seconds / 60);
  if (seconds < 60) return `${seconds} s left`;
  return minutes < 60 ? `${minutes} min left` : `${Math.floor(minutes / 60)} h ${minutes % 60} min left`;
}

function describeError({ code, requiredBytes, freeBytes, maxBytes }) {
  switch (code) {
    case 'insufficientSpace':
      return `Not enough space. This needs ${formatBytes(requiredBytes)}, and your phone has room for ${formatBytes(freeBytes)}.`;
    case 'fileTooLarge':
      return `Too large. This kind of file can be up to ${formatBytes(maxBytes)}.`;
    case 'emptyFile':
      return 'This file is empty.';
    case 'unsupportedType':
      return 'Kinora can’t use this kind of file.';
    case 'fileUnreadable':
      return 'This file was moved or changed. Add it again.';
    case 'invalidNfo':
      return 'This NFO holds no movie or episode details.';
    case 'damagedImage':
      return 'This picture is damaged, or isn’t a picture.';
    case 'damagedMedia':
    case 'unsupportedContainer':
      return 'This file is damaged, or isn’t a video.';
    default:
      return 'Your phone couldn’t take this file.';
  }
}

/** Returns the line under an item's name. */
export function describeItem({ status, path, sizeBytes, receivedBytes, bytesPerSecond, match, error }) {
  const progress = `${formatBytes(receivedBytes)} of ${formatBytes(sizeBytes)}`;
  switch (status) {
    case 'waiting':
      return joinDetails('Waiting', formatBytes(sizeBytes));
    case 'sending':
    case 'receiving':
      return joinDetails(
        progress,
        bytesPerSecond && `${formatBytes(bytesPerSecond)}/s`,
        formatTimeLeft(sizeBytes - receivedBytes, bytesPerSecond),
      );
    case 'reconnecting':
      return 'Waiting for your phone. Unlock it and open Kinora to continue.';
    case 'paused':
      return `Paused at ${progress}. Choose the file again to continue.`;
    case 'importing':
      return 'Adding to your library…';
    case 'added':
      return match ? joinDetails(match.description, path) : 'Added';
    case 'cancelled':
      return 'Cancelled';
    default:
      return describeError(error);
  }
}

/** Returns the line above the queue. */
export function describeQueue(items) {
  const countedItems = items.filter(({ status }) => status !== 'cancelled');
  if (countedItems.length === 0) return '';
  const addedCount = items.filter(({ status }) => status === 'added').length;
  const remainingBytes = items
    .filter(isPending)
    .reduce((sum, item) => sum + item.sizeBytes - item.receivedBytes, 0);
  const bytesPerSecond = items.find(({ status }) => status === 'sending')?.bytesPerSecond;
  return joinDetails(
    `${addedCount} of ${countedItems.length} done`,
    formatTimeLeft(remainingBytes, bytesPerSecond),
  );
}

/** Returns the notice for a selection, or an empty string if every file is sent. */
export function describeSkippedFiles(plannedFiles) {
  const skippedFiles = plannedFiles.filter(({ isAccepted }) => !isAccepted);
  if (skippedFiles.length === 0) return plannedFiles.length === 0 ? 'There’s nothing to send in that.' : '';
  const names = skippedFiles.slice(0, MAX_LISTED_NAME_COUNT).map(({ file }) => file.name);
  const moreCount = skippedFiles.length - names.length;
  const list = `${names.join(', ')}${moreCount > 0 ? ` and ${moreCount} more` : ''}`;
  return `Skipped ${list}. Kinora takes full videos, subtitles, posters and NFO files.`;
}

/** Returns the notice for a selection that the phone did not accept. */
export function describeRefusedSelection(httpStatus) {
  return httpStatus === 413
    ? 'That’s too many files at once. Add them a few folders at a time.'
    : 'Can’t reach your phone. Open Kinora, then add the files again.';
}
