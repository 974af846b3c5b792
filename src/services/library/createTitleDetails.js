import { AppError } from '../../domain/AppError';
import { getFileStartPosition, groupByKeys } from '../../domain/library/segments';
import { findSegmentOfFile } from '../../domain/library/titleProgress';
import { getFileName, getStem } from '../../domain/paths';
import { listLocationsOfFiles } from '../database/repositories/locationRepository';
import { findMediaFile, listExtrasOfTitle } from '../database/repositories/mediaFileRepository';
import { listEpisodeDetails } from '../database/repositories/metadataRepository';
import { listTitleFiles } from '../database/repositories/titleFileRepository';
import { findTitle } from '../database/repositories/titleRepository';

/**
 * @typedef {object} FileSummary
 * @property {string} id
 * @property {string} fileName
 * @property {string} container
 * @property {number} sizeBytes
 * @property {number | null} durationSec
 * @property {number | null} width
 * @property {number | null} height
 * @property {string | null} hdrTransfer
 * @property {string | null} edition
 * @property {number | null} partNumber
 * @property {boolean} isOnDevice Imported, downloaded or in a directory of the device.
 * @property {boolean} isDownloaded
 * @property {import('../../domain/availability').Availability} availability
 */

/**
 * @typedef {object} EpisodeItem
 * @property {string} key
 * @property {number} seasonNumber 0 for specials.
 * @property {number | null} episodeNumber Null for an episode that has only an air date.
 * @property {string | null} airDate
 * @property {string | null} name
 * @property {string | null} overview
 * @property {string | null} stillUri
 * @property {number} positionSec 0 unless it is half watched.
 * @property {boolean} seen
 * @property {FileSummary} file The one that plays.
 * @property {FileSummary[]} files All its versions.
 */

/**
 * @typedef {import('./createTitleCards').TitleCard & {
 *   overview: ?string, castMembers: { name: string, role?: string }[], directors: string[], studios: string[],
 *   countries: string[], originalLanguage: ?string, certification: ?string,
 *   files: FileSummary[],
 *   seasons: { seasonNumber: number, episodes: EpisodeItem[] }[],
 *   extras: (FileSummary & { name: string, extraType: string })[],
 * }} TitleDetail `files` holds a movie's versions and parts, or all files of a series.
 */

/**
 * The stored media file (`container`, `sizeBytes`, `durationSec`, `width`, `height`, `rotation`, `videoCodec`,
 * `hdrTransfer`, `audioTracks`, `subtitleTracks`, `chapters`, `edition`, `partNumber`), and:
 *
 * @typedef {object} FileInfo
 * @property {string} fileName
 * @property {{ sourceId: ?string, sourceLabel: ?string, path: string }[]} locations No source: imported.
 */

/**
 * @typedef {object} Playable
 * @property {string} fileId
 * @property {string} titleId
 * @property {string} kind
 * @property {string} name Of the movie or series.
 * @property {number | null} year
 * @property {{ seasonNumber: number, episodeNumber: ?number, episodeNumbers: number[], airDate: ?string, name: ?string, overview: ?string } | null} episode
 * @property {number | null} partNumber
 * @property {string | null} posterUri
 * @property {string | null} artworkUri Wide if there is any: the episode's still, the backdrop or a frame.
 * @property {number} startSec
 * @property {number | null} durationSec
 * @property {import('../../domain/availability').Availability} availability
 * @property {FileInfo} file
 */

/** Everything about one title or one file. */
export function createTitleDetails({ database, titleCards, titleSummaries }) {
  function toFileSummary(file, presenter) {
    const { id, container, sizeBytes, durationSec, width, height, hdrTransfer, edition, partNumber } = file;
    const { isOnDevice, isDownloaded } = file;
    const availability = presenter.getAvailability(file);
    return {
      id,
      fileName: getFileName(file.path),
      container,
      sizeBytes,
      durationSec,
      width,
      height,
      hdrTransfer,
      edition,
      partNumber,
      isOnDevice,
      isDownloaded,
      availability,
    };
  }

  function toFileSummaries(files, presenter) {
    return files.filter(({ isPresent }) => isPresent).map((file) => toFileSummary(file, presenter));
  }

  /** Resolves to a function that describes an episode of the series. */
  async function loadEpisodeDescriber(titleId) {
    const detailsByKey = new Map(
      (await listEpisodeDetails(database, titleId)).map((details) => [details.episodeKey, details]),
    );
    return ({ key, seasonNumber, episodeNumber, airDate, file }) => {
      const details = detailsByKey.get(key);
      return {
        key,
        seasonNumber,
        episodeNumber,
        airDate,
        name: details?.name ?? file.episodeName,
        overview: details?.overview ?? null,
        stillUri: titleCards.getArtworkUri(details?.still ?? file.framePath),
      };
    };
  }

  async function listSeasons(titleId, episodes, presenter) {
    const describeEpisode = await loadEpisodeDescriber(titleId);
    const items = episodes.map((episode) => {
      const files = toFileSummaries(episode.files, presenter);
      const file = files.find(({ id }) => id === episode.file.id);
      return Object.assign(describeEpisode(episode), {
        positionSec: episode.startSec,
        seen: episode.seen,
        file,
        files,
      });
    });
    return [...groupByKeys(items, ({ seasonNumber }) => [seasonNumber])].map(
      ([seasonNumber, seasonEpisodes]) => ({ seasonNumber, episodes: seasonEpisodes }),
    );
  }

  async function listExtras(titleId, presenter) {
    const extras = await listExtrasOfTitle(database, titleId);
    if (extras.length === 0) return [];
    const files = await listTitleFiles(
      database,
      extras.map((extra) => extra.titleId),
    );
    return extras.map(({ id, path, extraType }) => ({
      ...toFileSummary(
        files.find((file) => file.id === id),
        presenter,
      ),
      name: getStem(path),
      extraType,
    }));
  }

  /** @returns {Promise<FileInfo>} Rejects with `notFound`. */
  async function getFileInfo(fileId) {
    const file = await findMediaFile(database, fileId);
    if (!file?.isPresent) throw new AppError('notFound', `The file is not in the library: fileId=${fileId}`);
    const { sources } = await titleCards.loadPresenter();
    const locations = (await listLocationsOfFiles(database, [fileId])).map(({ sourceId, path }) => ({
      sourceId,
      sourceLabel: sources.find(({ id }) => id === sourceId)?.label ?? null,
      path,
    }));
    return { ...file, fileName: getFileName(file.path), locations };
  }

  /** @returns {Promise<Playable>} Rejects with `notFound`. */
  async function getPlayable(fileId) {
    const fileInfo = await getFileInfo(fileId);
    const title = await findTitle(database, fileInfo.titleId);
    const { progress } = await titleSummaries.loadProgress(database, title);
    const segment = findSegmentOfFile(progress, fileId);
    const file = segment.files.find(({ id }) => id === fileId);
    const episode = title.kind === 'series' ? (await loadEpisodeDescriber(title.id))(segment) : null;
    return {
      fileId,
      titleId: title.id,
      kind: title.kind,
      name: title.name,
      year: title.year,
      episode: episode && { ...episode, episodeNumbers: file.episodeNumbers },
      partNumber: file.partNumber,
      posterUri: titleCards.getArtworkUri(title.poster),
      artworkUri:
        episode?.stillUri ?? titleCards.getArtworkUri(title.backdrop ?? file.framePath ?? title.poster),
      startSec: getFileStartPosition(file, segment.files, {
        ...titleSummaries.getOptions(),
        hasNextPart: segment.hasNextPart,
      }),
      durationSec: file.durationSec,
      availability: (await titleCards.loadPresenter()).getAvailability(file),
      file: fileInfo,
    };
  }

  return {
    getFileInfo,
    getPlayable,

    /** @returns {Promise<Playable | null>} The next part of the movie, or the next episode. */
    async getNextPlayable(fileId) {
      const file = await findMediaFile(database, fileId);
      if (!file) return null;
      const { progress } = await titleSummaries.loadProgress(
        database,
        await findTitle(database, file.titleId),
      );
      const nextSegment = progress.findNextSegment(fileId);
      return nextSegment && getPlayable(nextSegment.file.id);
    },

    /** @returns {Promise<TitleDetail | null>} Null if the title is no longer in the library. */
    async getTitleDetail(titleId) {
      const title = await findTitle(database, titleId);
      if (!title?.fileCount) return null;
      const presenter = await titleCards.loadPresenter();
      const { files, progress } = await titleSummaries.loadProgress(database, title);
      const { overview, castMembers, directors, studios, countries, originalLanguage, certification } = title;
      return {
        ...presenter.toCard(title),
        overview,
        castMembers,
        directors,
        studios,
        countries,
        originalLanguage,
        certification,
        files: toFileSummaries(files, presenter).sort(
          (left, right) => (left.partNumber ?? 0) - (right.partNumber ?? 0),
        ),
        seasons: title.kind === 'series' ? await listSeasons(titleId, progress.segments, presenter) : [],
        extras: await listExtras(titleId, presenter),
      };
    },
  };
}
