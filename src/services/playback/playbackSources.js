import { normalizeLanguage } from '../../domain/playback/languages';
import { createFileTrack, listSidecarTracks } from '../subtitles/subtitleFiles';
import { toPlaybackItem, toStreamItem } from './toPlaybackItem';

/** @returns {import('./createFilePlayback').PlaybackSource} A file of this library. */
export function createLibrarySource(context, fileId) {
  const { library, mediaAccess, sync } = context;
  return {
    async loadItem() {
      await sync.pullBeforePlayback();
      return toPlaybackItem(await library.getPlayable(fileId));
    },
    async loadNextItem() {
      const nextPlayable = await library.getNextPlayable(fileId);
      return nextPlayable && toPlaybackItem(nextPlayable);
    },
    createNextSource: (nextItem) => createLibrarySource(context, nextItem.fileId),
    resolveStream: () => mediaAccess.resolveStream(fileId),
    openReader: () => mediaAccess.openReader(fileId),
    listSubtitleTracks: () => listSidecarTracks(mediaAccess, fileId),
  };
}

/**
 * A stream of a paired device.
 *
 * @typedef {object} StreamRequest
 * @property {import('./PlayerEngine').MediaStream} stream
 * @property {object} playable See `toStreamItem`.
 * @property {{ id: string, label: string, language?: string, readCues: Function }[]} [subtitles]
 * @property {{ playable: object, openRequest: () => Promise<StreamRequest> } | null} [next] The next episode.
 * @property {() => void} [onClose] Called once the session no longer needs the stream.
 */

function toSubtitleTrack({ id, label, language, readCues }) {
  return createFileTrack({ id, name: label, language: normalizeLanguage(language) ?? undefined, readCues });
}

/**
 * @param {() => Promise<StreamRequest> | StreamRequest} openRequest Called by the first load, and again if it failed.
 * @returns {import('./createFilePlayback').PlaybackSource}
 */
export function createStreamSource(openRequest) {
  let request = null;
  let isClosed = false;
  return {
    async loadItem() {
      request ??= await openRequest();
      if (isClosed) request.onClose?.();
      return toStreamItem(request.playable);
    },
    loadNextItem: async () => (request.next ? toStreamItem(request.next.playable) : null),
    createNextSource: () => createStreamSource(request.next.openRequest),
    resolveStream: async () => request.stream,
    listSubtitleTracks: async () => (request.subtitles ?? []).map(toSubtitleTrack),
    onClose() {
      isClosed = true;
      request?.onClose?.();
    },
  };
}
