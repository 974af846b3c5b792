/**
 * Opens a paired device's stream in this device's player. The stream closes with the playback.
 *
 * @param {import('./NearbyTransport').SharedStream} sharedStream
 * @param {{ startSec?: number, artworkUri?: string | null }} options
 */
export function playSharedStream(playback, sharedStream, { startSec, artworkUri = null }) {
  const { uri, fileId, name, caption, container, durationSec, subtitles, close } = sharedStream;
  return playback.openStream({
    stream: { uri, isRemote: true },
    playable: { fileId, name, subtitle: caption, container, durationSec, artworkUri },
    subtitles,
    startSec,
    onClose: close,
  });
}
