import { AppError } from '../../../domain/AppError';

/** Throws `sourceUnavailable` if the file cannot be read, which a target would report as a format problem. */
export async function assertReadable({ fileId, openReader }) {
  let reader = null;
  try {
    reader = await openReader();
    await reader.readBytes(0, 1);
  } catch (cause) {
    throw new AppError('sourceUnavailable', `Cannot read the file: fileId=${fileId}`, { cause });
  } finally {
    await reader?.close?.();
  }
}

/**
 * Returns `media` with readers that call `onRead` before each read.
 *
 * @param {import('../NearbyTransport').CastMedia} media
 */
export function observeReads(media, onRead) {
  async function openReader() {
    const reader = await media.openReader();
    return {
      sizeBytes: reader.sizeBytes,
      close: () => reader.close?.(),
      readBytes(offset, length) {
        onRead();
        return reader.readBytes(offset, length);
      },
    };
  }
  return { ...media, openReader };
}
