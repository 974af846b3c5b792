import { getDirectoryPath, getExtension, getFileName, getStem } from './paths';

const MEBIBYTE = 1024 * 1024;

/** Extensions whose headers `probeMedia` reads. */
export const PROBED_EXTENSIONS = ['mp4', 'm4v', 'mov', 'mkv', 'webm', 'avi'];

const UNPROBED_EXTENSIONS = ['ts', 'm2ts', 'mts', 'mpg', 'mpeg', 'wmv', 'flv'];

export const EXTENSIONS_BY_FILE_TYPE = {
  video: [...PROBED_EXTENSIONS, ...UNPROBED_EXTENSIONS],
  subtitle: ['srt', 'vtt', 'ass', 'ssa'],
  nfo: ['nfo'],
  image: ['jpg', 'jpeg', 'png', 'webp'],
};

export const MAX_SIDECAR_BYTES = { subtitle: 20 * MEBIBYTE, nfo: 2 * MEBIBYTE, image: 20 * MEBIBYTE };

/** The subdirectories of a video's directory in which its subtitles are found. */
export const SUBTITLE_DIRECTORY_NAMES = ['Subs', 'subs', 'Subtitles', 'subtitles'];

/** Directories that operating systems and NAS software keep their own files in. */
const SYSTEM_NAMES = new Set([
  '@eadir',
  '@recycle',
  '#recycle',
  '#snapshot',
  '$recycle.bin',
  '__macosx',
  'lost+found',
  'system volume information',
]);

const FILE_TYPE_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_FILE_TYPE).flatMap(([fileType, extensions]) =>
    extensions.map((extension) => [extension, fileType]),
  ),
);

/** @returns {'video' | 'subtitle' | 'nfo' | 'image' | null} */
export function getFileType(path) {
  return FILE_TYPE_BY_EXTENSION.get(getExtension(path)) ?? null;
}

/** Tells whether a file or directory name is hidden or belongs to the system. A name that starts with an ellipsis is not. */
export function isSystemName(name) {
  return (name.startsWith('.') && !name.startsWith('...')) || SYSTEM_NAMES.has(name.toLowerCase());
}

/** Tells whether `sidecarName` is named after the video: `Low Tide.en.srt` or `Low Tide-poster.jpg` for `Low Tide.mkv`. */
export function isNamedAfterVideo(sidecarName, videoPath) {
  const videoStem = getStem(videoPath).normalize('NFC').toLowerCase();
  const name = sidecarName.normalize('NFC').toLowerCase();
  return name.startsWith(videoStem) && /^[._-]\D/.test(name.slice(videoStem.length));
}

/** Returns the directory of the videos that the sidecars in `directoryPath` belong to. */
export function getVideoDirectoryPath(directoryPath) {
  return SUBTITLE_DIRECTORY_NAMES.includes(getFileName(directoryPath))
    ? getDirectoryPath(directoryPath)
    : directoryPath;
}
