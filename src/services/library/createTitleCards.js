import { getAvailability, getSourceAvailability } from '../../domain/availability';
import { isStoredArtwork } from '../../domain/library/metadataLayers';
import { listSources } from '../database/repositories/sourceRepository';
import { loadSyncSession } from '../database/repositories/syncSessionRepository';

/**
 * A title as lists show it.
 *
 * @typedef {object} TitleCard
 * @property {string} id
 * @property {'movie' | 'series' | 'video' | 'extra'} kind `video` is a camera clip or other personal video.
 * @property {string} name
 * @property {number | null} year
 * @property {number | null} rating
 * @property {string[]} genres
 * @property {number | null} runtimeMin As the metadata states it.
 * @property {number | null} durationSec Of the movie, or of the current episode.
 * @property {string | null} posterUri
 * @property {string | null} backdropUri
 * @property {string | null} frameUri A frame of the current file.
 * @property {'pending' | 'matched' | 'unmatched' | 'parsed'} matchState
 * @property {'unseen' | 'inProgress' | 'seen'} watchState
 * @property {number} episodeCount
 * @property {number} seasonCount Without specials.
 * @property {number} unseenCount
 * @property {number} addedAt
 * @property {boolean} isInWatchlist
 * @property {boolean} isLiked
 * @property {boolean} isInContinueWatching
 * @property {import('../../domain/availability').Availability} availability
 * @property {{ container: string, width: ?number, height: ?number, hdrTransfer: ?string, audioChannelCount: ?number, hasSubtitleTracks: boolean }} format
 * @property {ResumePoint} resume
 */

/**
 * What Play or Resume starts.
 *
 * @typedef {object} ResumePoint
 * @property {string} fileId
 * @property {number | null} seasonNumber
 * @property {number | null} episodeNumber
 * @property {string | null} airDate
 * @property {number} positionSec 0 if it starts from the beginning. For display: it spans all parts of a movie.
 * @property {number} durationSec 0 if unknown.
 * @property {boolean} isFromOtherDevice
 * @property {string | null} deviceName The name of that other device, if it is known.
 * @property {import('../../domain/availability').Availability} availability
 */

/** Turns stored titles into cards, with what the network and the sources allow right now. */
export function createTitleCards({ database, fileSystem, connectivity }) {
  function getArtworkUri(artwork) {
    return isStoredArtwork(artwork) ? fileSystem.getUri(artwork) : (artwork ?? null);
  }

  /** Resolves to `{ sources, toCard(title), getAvailability({ hasLocalCopy, sourceIds }) }`. */
  async function loadPresenter() {
    const networkState = connectivity.store.getState();
    const sources = await listSources(database);
    const { deviceNames } = await loadSyncSession(database);
    const availabilityBySourceId = new Map(
      sources.map((source) => [source.id, getSourceAvailability(source, networkState)]),
    );

    function toResumePoint(resume) {
      return {
        fileId: resume.fileId,
        seasonNumber: resume.seasonNumber,
        episodeNumber: resume.episodeNumber,
        airDate: resume.airDate,
        positionSec: resume.positionSec,
        durationSec: resume.durationSec,
        isFromOtherDevice: resume.deviceId !== null,
        deviceName: deviceNames[resume.deviceId] ?? null,
        availability: getAvailability(resume, availabilityBySourceId),
      };
    }

    /** @returns {TitleCard} */
    function toCard(title) {
      return {
        id: title.id,
        kind: title.kind,
        name: title.name,
        year: title.year,
        rating: title.rating,
        genres: title.genres,
        runtimeMin: title.runtimeMin,
        durationSec: title.durationSec,
        posterUri: getArtworkUri(title.poster),
        backdropUri: getArtworkUri(title.backdrop),
        frameUri: getArtworkUri(title.resume.framePath),
        matchState: title.matchState,
        watchState: title.watchState,
        episodeCount: title.episodeCount,
        seasonCount: title.seasonCount,
        unseenCount: title.unseenCount,
        addedAt: title.addedAt,
        isInWatchlist: title.watchlistedAt !== null,
        isLiked: title.likedAt !== null,
        isInContinueWatching: title.continueAt !== null,
        availability: getAvailability(title, availabilityBySourceId),
        format: title.format,
        resume: toResumePoint(title.resume),
      };
    }

    return { sources, toCard, getAvailability: (item) => getAvailability(item, availabilityBySourceId) };
  }

  return {
    getArtworkUri,
    loadPresenter,

    /** @param {object[]} titles Visible titles, selected with `TITLE_CARD_COLUMNS` through `titlesTable`. */
    async toCards(titles) {
      return titles.map((await loadPresenter()).toCard);
    },
  };
}
