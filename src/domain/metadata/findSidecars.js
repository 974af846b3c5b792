import { normalizeName } from '../naming/normalizeName';
import { parseDirectories, readDiscNumber } from '../naming/parseDirectories';
import { getDirectoryPath, getFileName, getStem } from '../paths';
import { DIRECTORY_SIDECAR_NAMES, listVideoStems } from './sidecarNames';

/**
 * @typedef {{ sourceId: string | null, directoryPath: string }} Directory
 * @typedef {Directory & { path: string }} Video
 */

const getKey = ({ sourceId, directoryPath }, stem, type) =>
  `${sourceId}/${directoryPath}/${stem.toLowerCase()}/${type}`;

/** Tells whether the directory is a season or disc of the title that the one above it is named after. */
function isTitleSubdirectory(directoryPath) {
  const name = getFileName(directoryPath);
  if (readDiscNumber([name])) return true;
  const { seasonNumber, series } = parseDirectories([name]);
  if (seasonNumber === null) return false;
  return (
    !series?.name ||
    normalizeName(getFileName(getDirectoryPath(directoryPath))).startsWith(normalizeName(series.name))
  );
}

/**
 * Returns the directories in which `poster.jpg` can describe the title of `videos`, a series' before its seasons'.
 * One that `holdsVideos` does so only if no other title is in it.
 *
 * @param {Video[]} videos
 * @returns {(Directory & { holdsVideos: boolean })[]}
 */
export function listTitleDirectories(videos) {
  const listUnique = (directories) => [
    ...new Map(
      directories.map((directory) => [`${directory.sourceId}/${directory.directoryPath}`, directory]),
    ).values(),
  ];
  const ownDirectories = listUnique(
    videos.map(({ sourceId, directoryPath }) => ({ sourceId, directoryPath, holdsVideos: true })),
  );
  const parentDirectories = ownDirectories
    .filter(({ directoryPath }) => directoryPath !== '' && isTitleSubdirectory(directoryPath))
    .map(({ sourceId, directoryPath }) => ({
      sourceId,
      directoryPath: getDirectoryPath(directoryPath),
      holdsVideos: false,
    }));
  // Files that were imported without a directory share the top one, which belongs to no title.
  return [...listUnique(parentDirectories), ...ownDirectories].filter(
    ({ sourceId, directoryPath }) => sourceId !== null || directoryPath !== '',
  );
}

/** Returns `[sourceId, directoryPath, prefix]` for every name that a sidecar of the title can start with. */
export function listSidecarPrefixes(videos, directories) {
  const toPrefixes = ({ sourceId, directoryPath }, names) =>
    names.map((name) => [sourceId, directoryPath, name]);
  return [
    ...videos.flatMap((video) => toPrefixes(video, listVideoStems(video.path))),
    ...directories.flatMap((directory) => toPrefixes(directory, DIRECTORY_SIDECAR_NAMES)),
  ];
}

/**
 * Returns a function that lists the sidecars that can fill a role, best first: those named after a video, then
 * those of the directories.
 *
 * @returns {(role: import('./sidecarNames').SidecarRole, videos: Video[], directories?: Directory[]) => object[]}
 */
export function createSidecarFinder(sidecars) {
  const sidecarsByKey = new Map(
    sidecars.map((sidecar) => [getKey(sidecar, getStem(sidecar.name), sidecar.type), sidecar]),
  );

  return function findSidecars({ type, suffixes, names }, videos, directories = []) {
    const videoKeys = videos.flatMap((video) => {
      const stems = listVideoStems(video.path).flatMap((stem) => suffixes.map((suffix) => stem + suffix));
      return stems.map((stem) => getKey(video, stem, type));
    });
    const directoryKeys = directories.flatMap((directory) =>
      names.map((name) => getKey(directory, name, type)),
    );
    return [...new Set([...videoKeys, ...directoryKeys].flatMap((key) => sidecarsByKey.get(key) ?? []))];
  };
}
