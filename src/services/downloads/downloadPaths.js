import { getExtension } from '../../domain/paths';

export const DOWNLOADS_DIRECTORY = 'downloads';

/** Returns the paths of one download. All lie in `directory`, so removing that removes the download. */
export function getDownloadPaths({ fileId, path }) {
  const directory = `${DOWNLOADS_DIRECTORY}/${fileId}`;
  return {
    directory,
    partialPath: `${directory}/partial`,
    segmentPath: `${directory}/segment`,
    // AVPlayer picks its demuxer by the extension.
    videoPath: `${directory}/video.${getExtension(path)}`,
    getSubtitlePath: (sidecarId) => `${directory}/subtitle-${sidecarId}`,
  };
}
