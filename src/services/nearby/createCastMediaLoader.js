import { chooseSubtitleTrack } from '../../domain/playback/tracks';
import { findTrackPreferences } from '../database/repositories/trackChoiceRepository';
import { toPlaybackItem } from '../playback/toPlaybackItem';
import { listSidecarTracks } from '../subtitles/subtitleFiles';
import { labelTracks } from './labelTracks';

/**
 * @typedef {import('./NearbyTransport').CastMedia & {
 *   startSec: number, posterUri: string | null, backdropUri: string | null,
 *   next: { fileId: string, isContinuation: boolean } | null,
 * }} LibraryMedia `next` is the next part of a movie, or the next episode.
 */

/** Returns a function that gathers what a target needs to play a library file. It rejects with `notFound`. */
export function createCastMediaLoader({ library, mediaAccess, database, settings }) {
  async function choosePreferredSubtitle(playable, tracks) {
    const preferences = await findTrackPreferences(database, playable.titleId);
    return chooseSubtitleTrack(tracks, [
      preferences?.subtitleLanguage,
      settings.store.getState().preferredSubtitleLanguage,
    ]);
  }

  /** @returns {Promise<LibraryMedia>} */
  return async function loadCastMedia(fileId) {
    const playable = await library.getPlayable(fileId);
    const nextPlayable = await library.getNextPlayable(fileId);
    const tracks = await listSidecarTracks(mediaAccess, fileId);
    const item = toPlaybackItem(playable);

    return {
      fileId,
      name: item.name,
      caption: item.subtitle ?? '',
      container: playable.file.container,
      sizeBytes: playable.file.sizeBytes,
      durationSec: playable.durationSec,
      startSec: playable.startSec,
      posterUri: playable.posterUri ?? playable.artworkUri,
      backdropUri: playable.artworkUri,
      next: nextPlayable && {
        fileId: nextPlayable.fileId,
        isContinuation: toPlaybackItem(nextPlayable).isContinuation,
      },
      openReader: () => mediaAccess.openReader(fileId),
      subtitles: labelTracks(tracks),
      preferredSubtitleId: (await choosePreferredSubtitle(playable, tracks))?.id ?? null,
    };
  };
}
