import { formatBytes, formatTimeLeft, joinDetails } from '../../domain/format';
import { getFileName } from '../../domain/paths';

const UNREADABLE_CODES = ['damagedMedia', 'unsupportedContainer'];

/** Returns the line under an upload's name. */
export function describeUpload({ status, sizeBytes, receivedBytes, bytesPerSecond, match, error }) {
  const progress = `${formatBytes(receivedBytes)} of ${formatBytes(sizeBytes)}`;
  switch (status) {
    case 'receiving':
      return joinDetails(
        progress,
        bytesPerSecond && `${formatBytes(bytesPerSecond)}/s`,
        bytesPerSecond && formatTimeLeft((sizeBytes - receivedBytes) / bytesPerSecond),
      );
    case 'paused':
      return `Paused at ${progress}. Send it again to continue.`;
    case 'importing':
      return 'Adding to your library…';
    case 'added':
      return match?.description ?? 'Added';
    default:
      return UNREADABLE_CODES.includes(error?.code)
        ? 'Damaged, or not a video'
        : 'Couldn’t add this file. Send it again.';
  }
}

/** Returns what a screen reader says when an upload finishes. */
export function describeOutcome(upload) {
  return `${upload.match?.name ?? getFileName(upload.path)}: ${describeUpload(upload)}`;
}
