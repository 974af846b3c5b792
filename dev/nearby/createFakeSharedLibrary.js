import { AppError } from '../../src/domain/AppError';
import { joinDetails } from '../../src/domain/format';
import { SHARED_TITLE_PAGE_SIZE } from '../../src/domain/nearby/peerMessages';

const EPISODE_COUNT = 4;

function createFileId(titleIndex, videoIndex) {
  return `fa4e0000-0000-8000-8000-${String(titleIndex * 100 + videoIndex).padStart(12, '0')}`;
}

function listVideos(record, titleIndex) {
  const durationSec = record.runtimeMin * 60;
  if (record.kind !== 'series') {
    return [
      {
        fileId: createFileId(titleIndex, 0),
        name: record.name,
        seasonNumber: null,
        episodeNumber: null,
        durationSec,
      },
    ];
  }
  return Array.from({ length: EPISODE_COUNT }, (_, index) => ({
    fileId: createFileId(titleIndex, index),
    name: `Episode ${index + 1}`,
    seasonNumber: 1,
    episodeNumber: index + 1,
    durationSec,
  }));
}

/**
 * A shared library of the sample catalog's `records`, whose media `getSampleUrl` locates.
 *
 * @returns {import('../../src/services/nearby/NearbyTransport').SharedLibrary & { videoCount: number }}
 */
export function createFakeSharedLibrary({ records, getSampleUrl, assertReachable }) {
  const titles = records.map((record, titleIndex) => ({
    id: record.slug,
    name: record.name,
    caption: joinDetails(record.year, record.genres[0]),
    hasPoster: true,
    overview: record.overview,
    videos: listVideos(record, titleIndex),
  }));

  function findTitle(predicate) {
    assertReachable();
    const title = titles.find(predicate);
    if (!title) throw new AppError('notFound', 'The fake library has no such title');
    return title;
  }

  return {
    videoCount: titles.flatMap(({ videos }) => videos).length,
    getTitle: async (titleId) => findTitle(({ id }) => id === titleId),
    getPosterUri: async (titleId) => getSampleUrl(`artwork/${titleId}-poster.jpg`),

    async listTitles({ text, offset }) {
      assertReachable();
      const matches = titles.filter(({ name }) => name.toLowerCase().includes(text.trim().toLowerCase()));
      const endOffset = offset + SHARED_TITLE_PAGE_SIZE;
      return {
        titles: matches.slice(offset, endOffset),
        nextOffset: endOffset < matches.length ? endOffset : null,
      };
    },

    async openStream(fileId) {
      const { id, name, caption } = findTitle(({ videos }) =>
        videos.some((video) => video.fileId === fileId),
      );
      const uri = getSampleUrl(`clips/${id}.mp4`);
      return {
        fileId,
        name,
        caption,
        container: 'mp4',
        durationSec: null,
        uri,
        subtitles: [],
        close: async () => {},
      };
    },
  };
}
