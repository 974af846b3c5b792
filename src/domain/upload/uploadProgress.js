/**
 * @typedef {object} Upload
 * @property {string} id Derived from the path, size and modification time, so the same file continues.
 * @property {string} path
 * @property {number} sizeBytes
 * @property {number} modifiedAt The file's modification time on the sender.
 * @property {number} receivedBytes
 * @property {number} bytesPerSecond 0 until it has been measured.
 * @property {number} updatedAt When the last byte or offer arrived.
 * @property {'receiving' | 'paused' | 'importing' | 'added' | 'failed' | 'cancelled'} status
 * @property {{ code: string } | null} error
 * @property {UploadMatch | null} match What an added video became in the library.
 */

/** @typedef {{ fileId: string, titleId: string, name: string, description: string, posterUri: string | null }} UploadMatch */

const SPEED_SMOOTHING_MS = 2000;

/** Tells whether an upload still lacks bytes that it may receive. */
export function isUnfinished({ status }) {
  return status === 'receiving' || status === 'paused';
}

/** Returns the bytes that running uploads will still write. */
export function getPendingBytes(uploads) {
  return uploads
    .filter(({ status }) => status === 'receiving')
    .reduce((sum, { sizeBytes, receivedBytes }) => sum + sizeBytes - receivedBytes, 0);
}

/** Returns the exponential moving average of the speed after `byteCount` more bytes in `elapsedMs`. */
export function getSmoothedSpeed(bytesPerSecond, byteCount, elapsedMs) {
  const currentSpeed = (byteCount * 1000) / elapsedMs;
  const weight = bytesPerSecond === 0 ? 1 : 1 - Math.exp(-elapsedMs / SPEED_SMOOTHING_MS);
  return Math.round(bytesPerSecond + (currentSpeed - bytesPerSecond) * weight);
}
