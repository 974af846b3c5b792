import { getFileType, isNamedAfterVideo, isSystemName } from '../fileTypes';
import { parseMediaPath } from '../naming/parseMediaPath';
import { getDirectoryPath, getExtension, getStem } from '../paths';
import { getPathIdentity } from './identity';

/** Returns why a file must not enter the library, or null. */
function getRejectionCode(path) {
  if (path.split('/').some(isSystemName)) return 'systemFile';
  const isSample = getFileType(path) === 'video' && parseMediaPath(path).extraType === 'sample';
  return isSample ? 'sample' : null;
}

function holdsOneTitle(videos) {
  const identities = videos.map(({ path }) => getPathIdentity(path, parseMediaPath(path)));
  return new Set(identities.map(({ name, year }) => `${name}/${year}`)).size === 1;
}

/**
 * Picked files have no directory to tie `poster.jpg` or `English.srt` to their video. When they come with one title,
 * they are named after its first video: `Low Tide-poster.jpg`, `Low Tide.English.srt`, `Low Tide.tvshow.nfo`.
 */
function attachSidecar(sidecar, videos, isOneTitle) {
  const type = getFileType(sidecar.path);
  const canAttach = type === 'subtitle' ? videos.length === 1 : isOneTitle;
  if (!type || !canAttach || getDirectoryPath(sidecar.path) !== '') return sidecar;
  if (videos.some(({ path }) => isNamedAfterVideo(sidecar.path, path))) return sidecar;

  const isMovieNfo = type === 'nfo' && getStem(sidecar.path).toLowerCase() !== 'tvshow';
  const suffix = isMovieNfo
    ? `.${getExtension(sidecar.path)}`
    : `${type === 'image' ? '-' : '.'}${sidecar.path}`;
  return { ...sidecar, path: `${getStem(videos[0].path)}${suffix}` };
}

/**
 * Orders files for import, videos first. Each step has the `originalPath`, the `file` to import and a
 * `rejectionCode` (`systemFile`, `sample` or null).
 */
export function planImport(files) {
  const steps = files.map((file) => ({
    originalPath: file.path,
    file,
    rejectionCode: getRejectionCode(file.path),
  }));
  const isVideoStep = ({ file, rejectionCode }) => !rejectionCode && getFileType(file.path) === 'video';
  const videoSteps = steps.filter(isVideoStep);
  const videos = videoSteps.map(({ file }) => file);
  const isOneTitle = holdsOneTitle(videos);
  const otherSteps = steps
    .filter((step) => !isVideoStep(step))
    .map((step) => ({ ...step, file: attachSidecar(step.file, videos, isOneTitle) }));
  return [...videoSteps, ...otherSteps];
}
