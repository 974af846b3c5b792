/**
 * Describes a paired device's stream to this device's player. The stream closes with the playback.
 *
 * @param {import('./NearbyTransport').SharedStream} sharedStream
 * @param {{ startSec: number, artworkUri?: string | null }} options
 * @returns {import('../playback/playbackSources').StreamRequest}
 */
export function toStreamRequest(sharedStream, { startSec, artworkUri }) {
  const { uri, fileId, name, caption, container, durationSec, subtitles, close } = sharedStream;
  return {
    stream: { uri, isRemote: true },
    playable: { fileId, name, subtitle: caption, container, durationSec, startSec, artworkUri },
    subtitles,
    onClose: close,
  };
}
