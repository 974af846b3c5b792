import { getFileType, isSystemName } from '../fileTypes';
import { selectArtwork } from '../metadata/sidecarNames';
import { parseMediaPath } from '../naming/parseMediaPath';
import { getExtension, joinPath } from '../paths';

/** Video formats that the library does not take. A scan reports them; other files it ignores. */
const UNSUPPORTED_VIDEO_EXTENSIONS = [
  'iso',
  'vob',
  'rm',
  'rmvb',
  'ogm',
  'ogv',
  'asf',
  'divx',
  '3gp',
  'mxf',
  'wtv',
];

/** The first test spares a rescan the parsing of every name. */
const isSample = (path) => /sample/i.test(path) && parseMediaPath(path).extraType === 'sample';

/**
 * Sorts the entries of one directory by what a scan does with them. Hidden and system entries and photos are dropped.
 *
 * @param {string} directoryPath
 * @param {import('../../services/sources/SourceProvider').DirectoryEntry[]} entries
 * @returns {{
 *   directoryPaths: string[],
 *   videos: { path: string, sizeBytes: number, modifiedAt: number | null }[],
 *   sidecars: { name: string, sizeBytes: number, modifiedAt: number | null }[],
 *   skipped: { path: string, reason: 'sample' | 'unsupportedType' }[],
 * }}
 */
export function classifyEntries(directoryPath, entries) {
  const result = { directoryPaths: [], videos: [], sidecars: [], skipped: [] };
  const images = [];
  for (const { name, isDirectory, sizeBytes, modifiedAt = null } of entries) {
    if (isSystemName(name)) continue;
    const path = joinPath(directoryPath, name);
    const fileType = getFileType(name);
    if (isDirectory) result.directoryPaths.push(path);
    else if (fileType === 'video' && isSample(path)) result.skipped.push({ path, reason: 'sample' });
    else if (fileType === 'video') result.videos.push({ path, sizeBytes, modifiedAt });
    else if (fileType === 'image') images.push({ name, sizeBytes, modifiedAt });
    else if (fileType) result.sidecars.push({ name, sizeBytes, modifiedAt });
    else if (UNSUPPORTED_VIDEO_EXTENSIONS.includes(getExtension(name))) {
      result.skipped.push({ path, reason: 'unsupportedType' });
    }
  }
  return { ...result, sidecars: [...result.sidecars, ...selectArtwork(images, result.videos)] };
}

/** Tells whether `video` is as it was when `stored` was recorded, so that its bytes need no reading. */
export function isUnchanged(video, stored) {
  return video.sizeBytes === stored?.sizeBytes && video.modifiedAt === stored.modifiedAt;
}
