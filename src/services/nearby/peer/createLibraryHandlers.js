import { AppError } from '../../../domain/AppError';
import { formatCount, joinDetails } from '../../../domain/format';
import { SHARED_TITLE_PAGE_SIZE } from '../../../domain/nearby/peerMessages';
import { countSharedVideos, listSharedTitles } from '../../database/repositories/nearbyRepository';

/** Only artwork that is stored on this device can be sent. */
const getStoredPosterUri = ({ posterUri, frameUri }) =>
  [posterUri, frameUri].find((uri) => uri?.startsWith('file:'));

/** Leaves out what the owner has watched, liked or listed. */
function toSharedTitle(card) {
  const { id, name, kind, year, episodeCount } = card;
  const caption = joinDetails(year, kind === 'series' && formatCount(episodeCount, 'episode'));
  return { id, name, caption, hasPoster: getStoredPosterUri(card) !== undefined };
}

function listSharedVideos({ name, files, seasons }) {
  if (seasons.length === 0) {
    return files.map(({ id, edition, partNumber, height, durationSec }) => ({
      fileId: id,
      name: joinDetails(edition, partNumber && `Part ${partNumber}`, height && `${height}p`) || name,
      seasonNumber: null,
      episodeNumber: null,
      durationSec,
    }));
  }
  return seasons
    .flatMap(({ episodes }) => episodes)
    .map((episode) => ({
      fileId: episode.file.id,
      name: episode.name ?? episode.airDate ?? `Episode ${episode.episodeNumber}`,
      seasonNumber: episode.seasonNumber,
      episodeNumber: episode.episodeNumber,
      durationSec: episode.file.durationSec,
    }));
}

/** The read-only methods with which a paired device browses this library. */
export function createLibraryHandlers({ library, search, titleCards, database, fileSystem, pairedDevices }) {
  function assertSharing() {
    if (!pairedDevices.store.getState().isSharingLibrary)
      throw new AppError('notShared', 'The library is not shared');
  }

  async function getDetail(titleId) {
    assertSharing();
    const detail = await library.getTitleDetail(titleId);
    if (!detail) throw new AppError('notFound', `No such title: titleId=${titleId}`);
    return detail;
  }

  return {
    async getInfo() {
      const { acceptsCasts, isSharingLibrary } = pairedDevices.store.getState();
      return { acceptsCasts, videoCount: isSharingLibrary ? await countSharedVideos(database) : null };
    },

    async listTitles({ text, offset }) {
      assertSharing();
      const page = { offset, limit: SHARED_TITLE_PAGE_SIZE };
      const cards =
        text.trim() === ''
          ? await titleCards.toCards(await listSharedTitles(database, page))
          : await search.searchTitles({ query: text }, page);
      return {
        titles: cards.map(toSharedTitle),
        nextOffset: cards.length === page.limit ? offset + page.limit : null,
      };
    },

    async getTitle({ titleId }) {
      const detail = await getDetail(titleId);
      return { ...toSharedTitle(detail), overview: detail.overview ?? '', videos: listSharedVideos(detail) };
    },

    async readPoster({ titleId }) {
      const uri = getStoredPosterUri(await getDetail(titleId));
      if (!uri) return null;
      const reader = await fileSystem.openReader(uri);
      try {
        return await reader.readBytes(0, reader.sizeBytes);
      } finally {
        await reader.close();
      }
    },
  };
}
