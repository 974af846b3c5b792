import { isNamedAfterVideo, SUBTITLE_DIRECTORY_NAMES } from '../../domain/fileTypes';
import { groupByKeys } from '../../domain/library/segments';
import { getStem, joinPath } from '../../domain/paths';
import {
  listSourceVideosByText,
  listSubtitlesInDirectories,
  listVideoLocations,
} from '../database/repositories/subtitleRepository';

/** Where a subtitle file lies that the viewer picked. It can belong to a video of any source. */
const PICKED_DIRECTORY = [null, ''];

const foldName = (name) => name.normalize('NFC').toLowerCase();
const getDirectoryKey = ([sourceId, directoryPath]) => `${sourceId}/${directoryPath}`;

/** Returns the stems of the videos that a sidecar can be named after, the shortest first. */
const listPossibleStems = (name) => [...name.matchAll(/[._-]/g)].map(({ index }) => name.slice(0, index));

function listNearbyDirectories({ sourceId, directoryPath }) {
  return ['', ...SUBTITLE_DIRECTORY_NAMES].map((name) => [sourceId, joinPath(directoryPath, name)]);
}

/**
 * Resolves to `[{ fileId, sidecar }]`: the subtitle files named after each video, and all those beside a directory's
 * only video. The player and the search filters both ask here.
 */
export async function listSubtitleSidecars(executor, fileIds) {
  const locations = await listVideoLocations(executor, fileIds);
  const sidecars = await listSubtitlesInDirectories(executor, [
    PICKED_DIRECTORY,
    ...locations.flatMap(listNearbyDirectories),
  ]);
  const byDirectory = groupByKeys(sidecars, ({ sourceId, directoryPath }) => [
    getDirectoryKey([sourceId, directoryPath]),
  ]);
  // A directory can hold thousands of videos, each with a subtitle file, so they are not compared in pairs.
  const byStem = groupByKeys(sidecars, ({ name }) => listPossibleStems(foldName(name)));

  return locations.flatMap((location) => {
    const nearbyKeys = listNearbyDirectories(location).map(getDirectoryKey);
    const searchedKeys = [...nearbyKeys, getDirectoryKey(PICKED_DIRECTORY)];
    const named = (byStem.get(foldName(getStem(location.path))) ?? []).filter(
      ({ sourceId, directoryPath, name }) =>
        searchedKeys.includes(getDirectoryKey([sourceId, directoryPath])) &&
        isNamedAfterVideo(name, location.path),
    );
    const beside = location.isOnlyVideo ? nearbyKeys.flatMap((key) => byDirectory.get(key) ?? []) : [];
    return [...new Set([...beside, ...named])].map((sidecar) => ({ fileId: location.fileId, sidecar }));
  });
}

/** Resolves to the ids of the titles with a video of a source that the picked subtitle file `name` is named after. */
export async function listTitleIdsOfPickedSubtitle(executor, name) {
  const videos = await listSourceVideosByText(executor, listPossibleStems(name)[0]);
  return videos.filter(({ path }) => isNamedAfterVideo(name, path)).map(({ titleId }) => titleId);
}
