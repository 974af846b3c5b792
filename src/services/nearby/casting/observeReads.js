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
