/**
 * Returns what a paired device is told about a file. It holds no path, address or viewing state.
 *
 * @param {import('../NearbyTransport').CastMedia} media
 */
export function describeSharedFile({ fileId, name, caption, container, durationSec, sizeBytes, subtitles }) {
  return {
    fileId,
    name,
    caption,
    container,
    durationSec,
    sizeBytes,
    subtitles: subtitles.map(({ id, label, language }) => ({ id, label, language })),
  };
}
