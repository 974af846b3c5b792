import { normalizeLanguage } from '../../domain/playback/languages';
import { createFileTrack, listSidecarTracks } from '../subtitles/subtitleFiles';
import { toPlaybackItem, toStreamItem } from './toPlaybackItem';

/** @returns {import('./createFilePlayback').PlaybackSource} A file of this library. */
export function createLibrarySource({ library, mediaAccess, sync }, fileId) {
  return {
    async loadItem() {
      await sync.pullBeforePlayback();
      return toPlaybackItem(await library.getPlayable(fileId));
    },
    async loadNextItem() {
      const nextPlayable = await library.getNextPlayable(fileId);
      return nextPlayable && toPlaybackItem(nextPlayable);
    },
    resolveStream: () => mediaAccess.resolveStream(fileId),
    openReader: () => mediaAccess.openReader(fileId),
    listSubtitleTracks: () => listSidecarTracks(mediaAccess, fileId),
  };
}

/**
 * @param {object} request
 * @param {import('./PlayerEngine').MediaStream} request.stream
 * @param {object} request.playable See `toStreamItem`.
 * @param {{ id: string, label: string, language?: string, readCues: Function }[]} [request.subtitles]
 * @param {() => void} [request.onClose] Called once the session no longer needs the stream.
 * @returns {import('./createFilePlayback').PlaybackSource} A stream of a paired device.
 */
export function createStreamSource({ stream, playable, subtitles = [], onClose }) {
  return {
    loadItem: async () => toStreamItem(playable),
    resolveStream: async () => stream,
    listSubtitleTracks: async () =>
      subtitles.map(({ id, label, language, readCues }) =>
        createFileTrack({ id, name: label, language: normalizeLanguage(language) ?? undefined, readCues }),
      ),
    onClose,
  };
}
