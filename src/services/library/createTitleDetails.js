import { AppError } from '../../domain/AppError';
import { getFileStartPosition, groupByKeys } from '../../domain/library/segments';
import { findSegmentOfFile } from '../../domain/library/titleProgress';
import { getFileName, getStem } from '../../domain/paths';
import { listLocationsOfFiles } from '../database/repositories/locationRepository';
import { findMediaFile, listExtrasOfTitle } from '../database/repositories/mediaFileRepository';
import { listEpisodeDetails } from '../database/repositories/metadataRepository';
import { listTitleFiles } from '../database/repositories/titleFileRepository';
import { findTitle } from '../database/repositories/titleRepository';

/** @returns {import('./titleTypes').FileSummary} */
function toFileSummary(file, presenter) {
  return {
    id: file.id,
    fileName: getFileName(file.path),
    container: file.container,
    sizeBytes: file.sizeBytes,
    durationSec: file.durationSec,
    width: file.width,
    height: file.height,
    hdrTransfer: file.hdrTransfer,
    edition: file.edition,
    partNumber: file.partNumber,
    isOnDevice: file.isOnDevice,
    isDownloaded: file.isDownloaded,
    availability: presenter.getAvailability(file),
  };
}

function toFileSummaries(files, presenter) {
  return files.filter(({ isPresent }) => isPresent).map((file) => toFileSummary(file, presenter));
}

async function listExtras({ transaction, presenter }, titleId) {
  const extras = await listExtrasOfTitle(transaction, titleId);
  const files = await listTitleFiles(
    transaction,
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

async function readFileInfo({ transaction, presenter }, fileId) {
  const file = await findMediaFile(transaction, fileId);
  if (!file?.isPresent) throw new AppError('notFound', `The file is not in the library: fileId=${fileId}`);
  const locations = (await listLocationsOfFiles(transaction, [fileId])).map(({ sourceId, path }) => ({
    sourceId,
    sourceLabel: presenter.sources.find(({ id }) => id === sourceId)?.label ?? null,
    path,
  }));
  return { ...file, fileName: getFileName(file.path), locations };
}

/** Everything about one title or one file. Each call reads in one transaction, so no scan or merge comes between. */
export function createTitleDetails({ database, titleCards, titleSummaries }) {
  const { getArtworkUri } = titleCards;

  async function readSnapshot(read, id) {
    const presenter = await titleCards.loadPresenter();
    return database.transaction((transaction) => read({ transaction, presenter }, id));
  }

  /** Resolves to a function that describes an episode of the series. */
  async function loadEpisodeDescriber(transaction, titleId) {
    const allDetails = await listEpisodeDetails(transaction, titleId);
    const detailsByKey = new Map(allDetails.map((details) => [details.episodeKey, details]));
    return ({ key, seasonNumber, episodeNumber, airDate, file }) => {
      const details = detailsByKey.get(key);
      return {
        key,
        seasonNumber,
        episodeNumber,
        airDate,
        name: details?.name ?? file.episodeName,
        overview: details?.overview ?? null,
        stillUri: getArtworkUri(details?.still ?? file.framePath),
      };
    };
  }

  async function listSeasons({ transaction, presenter }, titleId, episodes) {
    const describeEpisode = await loadEpisodeDescriber(transaction, titleId);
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
    const itemsBySeason = groupByKeys(items, ({ seasonNumber }) => [seasonNumber]);
    return [...itemsBySeason].map(([seasonNumber, seasonItems]) => ({ seasonNumber, episodes: seasonItems }));
  }

  async function readTitleDetail(snapshot, titleId) {
    const { transaction, presenter } = snapshot;
    const title = await findTitle(transaction, titleId);
    if (!title?.fileCount) return null;
    const { files, progress } = await titleSummaries.loadProgress(transaction, title);
    return {
      ...presenter.toCard(title),
      overview: title.overview,
      castMembers: title.castMembers,
      directors: title.directors,
      studios: title.studios,
      countries: title.countries,
      originalLanguage: title.originalLanguage,
      certification: title.certification,
      files: toFileSummaries(files, presenter).sort(
        (left, right) => (left.partNumber ?? 0) - (right.partNumber ?? 0),
      ),
      seasons: title.kind === 'series' ? await listSeasons(snapshot, titleId, progress.segments) : [],
      extras: await listExtras(snapshot, titleId),
    };
  }

  async function readPlayable(snapshot, fileId) {
    const { transaction, presenter } = snapshot;
    const fileInfo = await readFileInfo(snapshot, fileId);
    const title = await findTitle(transaction, fileInfo.titleId);
    const { progress } = await titleSummaries.loadProgress(transaction, title);
    const segment = findSegmentOfFile(progress, fileId);
    const file = segment.files.find(({ id }) => id === fileId);
    const episode =
      title.kind === 'series' ? (await loadEpisodeDescriber(transaction, title.id))(segment) : null;
    const startOptions = { ...titleSummaries.getOptions(), hasNextPart: segment.hasNextPart };
    return {
      fileId,
      titleId: title.id,
      kind: title.kind,
      name: title.name,
      year: title.year,
      episode: episode && { ...episode, episodeNumbers: file.episodeNumbers },
      partNumber: file.partNumber,
      posterUri: getArtworkUri(title.poster),
      artworkUri: episode?.stillUri ?? getArtworkUri(title.backdrop ?? file.framePath ?? title.poster),
      startSec: getFileStartPosition(file, segment.files, startOptions),
      durationSec: file.durationSec,
      availability: presenter.getAvailability(file),
      file: fileInfo,
    };
  }

  async function readNextPlayable(snapshot, fileId) {
    const { transaction } = snapshot;
    const file = await findMediaFile(transaction, fileId);
    if (!file) return null;
    const { progress } = await titleSummaries.loadProgress(
      transaction,
      await findTitle(transaction, file.titleId),
    );
    const nextSegment = progress.findNextSegment(fileId);
    return nextSegment && readPlayable(snapshot, nextSegment.file.id);
  }

  return {
    /** @returns {Promise<import('./titleTypes').TitleDetail | null>} Null if the title is no longer in the library. */
    getTitleDetail: (titleId) => readSnapshot(readTitleDetail, titleId),

    /** @returns {Promise<import('./titleTypes').FileInfo>} Rejects with `notFound`. */
    getFileInfo: (fileId) => readSnapshot(readFileInfo, fileId),

    /** @returns {Promise<import('./titleTypes').Playable>} Rejects with `notFound`. */
    getPlayable: (fileId) => readSnapshot(readPlayable, fileId),

    /** @returns {Promise<import('./titleTypes').Playable | null>} The next part of the movie, or the next episode. */
    getNextPlayable: (fileId) => readSnapshot(readNextPlayable, fileId),
  };
}
