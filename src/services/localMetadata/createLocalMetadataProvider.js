import {
  createSidecarFinder,
  listSidecarPrefixes,
  listTitleDirectories,
} from '../../domain/metadata/findSidecars';
import { listFileEpisodes } from '../../domain/library/seriesProgress';
import {
  EPISODE_ROLES,
  isDirectorySidecar,
  MOVIE_ROLES,
  SERIES_ROLES,
} from '../../domain/metadata/sidecarNames';
import {
  isDirectoryShared,
  listSidecarsByPrefix,
  listTitleVideos,
} from '../database/repositories/localMetadataRepository';
import { listMediaFilesOfTitle } from '../database/repositories/mediaFileRepository';
import { loadMetadataLayers } from '../database/repositories/metadataRepository';
import { createArtworkStore } from './createArtworkStore';
import { createSidecarLoader } from './createSidecarLoader';

/** A file that the viewer moved to this title brings along sidecars that describe the title it was taken for. */
function selectDescribingVideos(videos) {
  const parsedVideos = videos.filter(({ isLinkManual }) => !isLinkManual);
  return parsedVideos.length > 0 ? parsedVideos : videos;
}

/** The file name numbers the episodes. An NFO that numbers them otherwise describes them in order. */
function findEpisodeRecord(records, episodes, index) {
  const isNumberedAlike = records.some((record) =>
    episodes.some(({ episodeNumber }) => episodeNumber === record.episodeNumber),
  );
  return isNumberedAlike
    ? records.find(({ episodeNumber }) => episodeNumber === episodes[index].episodeNumber)
    : records[index];
}

/**
 * Describes titles from the NFO and image files beside their videos. It reads only files that a scan or an import found.
 *
 * @returns {import('../metadata/MetadataProvider').MetadataProvider}
 */
export function createLocalMetadataProvider(context) {
  const { database } = context;
  const { loadFirstRecords, loadFirstImage } = createSidecarLoader({
    ...context,
    artworkStore: createArtworkStore(context),
  });

  async function selectOwnDirectories(titleId, directories) {
    const ownDirectories = [];
    for (const directory of directories) {
      const isShared =
        directory.holdsVideos && (await isDirectoryShared(database, { ...directory, titleId }));
      if (!isShared) ownDirectories.push(directory);
    }
    return ownDirectories;
  }

  /** A download outlives its source and the source's sidecars, and keeps what they said. */
  async function loadDownloadMetadata(titleId) {
    const hasDownload = (await listMediaFilesOfTitle(database, titleId)).some(
      ({ downloadPath }) => downloadPath,
    );
    return hasDownload ? ((await loadMetadataLayers(database, titleId)).local ?? null) : null;
  }

  async function describeEpisodes(titleId, video, findSidecars) {
    const records = await loadFirstRecords(findSidecars(EPISODE_ROLES.nfo, [video]), 'episode');
    const still = await loadFirstImage(findSidecars(EPISODE_ROLES.still, [video]), {
      titleId,
      roleName: 'still',
    });
    if (records.length === 0 && !still) return [];
    return listFileEpisodes(video).map(({ seasonNumber, episodeNumber, airDate }, index, episodes) => {
      const record = findEpisodeRecord(records, episodes, index);
      return { seasonNumber, episodeNumber, airDate, name: record?.name, overview: record?.overview, still };
    });
  }

  return {
    async getMetadata({ title }) {
      if (title.kind === 'extra') return null;
      const videos = await listTitleVideos(database, title.id);
      if (videos.length === 0) return loadDownloadMetadata(title.id);
      const titleVideos = selectDescribingVideos(videos);
      const directories = listTitleDirectories(titleVideos);
      const sidecars = await listSidecarsByPrefix(database, listSidecarPrefixes(videos, directories));
      if (sidecars.length === 0) return null;

      const isSeries = title.kind === 'series';
      const roles = isSeries ? SERIES_ROLES : MOVIE_ROLES;
      const findSidecars = createSidecarFinder(sidecars);
      const hasDirectorySidecars = sidecars.some(({ name }) => isDirectorySidecar(name));
      const ownDirectories = hasDirectorySidecars ? await selectOwnDirectories(title.id, directories) : [];
      const findTitleSidecars = (roleName) => findSidecars(roles[roleName], titleVideos, ownDirectories);

      const [record] = await loadFirstRecords(findTitleSidecars('nfo'), isSeries ? 'series' : 'movie');
      const poster = await loadFirstImage(findTitleSidecars('poster'), {
        titleId: title.id,
        roleName: 'poster',
      });
      const backdrop = await loadFirstImage(findTitleSidecars('backdrop'), {
        titleId: title.id,
        roleName: 'backdrop',
      });
      const episodes = [];
      for (const video of isSeries ? videos : [])
        episodes.push(...(await describeEpisodes(title.id, video, findSidecars)));
      return record || poster || backdrop || episodes.length > 0
        ? { ...record, poster, backdrop, episodes }
        : null;
    },
  };
}
