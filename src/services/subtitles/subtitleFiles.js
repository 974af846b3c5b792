import { AppError } from '../../domain/AppError';
import { getFileType } from '../../domain/fileTypes';
import { getStem } from '../../domain/paths';
import { getSubtitleFileLanguage } from '../../domain/playback/languages';
import { assertSubtitleSize, parseSubtitleFile } from './parseSubtitleFile';

/**
 * @typedef {import('../../domain/playback/tracks').Track & { readCues: () => Promise<import('./parseSubtitleFile').Cue[]> }} SubtitleFileTrack
 */

/** A picked file is stored as `<video stem>.picked.<its own name>`, which ties it to the video. */
const PICKED_MARKER = '.picked.';

/** @returns {SubtitleFileTrack} */
export function createFileTrack({ id, name, language = getSubtitleFileLanguage(name), readCues }) {
  return { id: `file:${id}`, name, language, isFile: true, readCues };
}

/** Returns the subtitle files of a library file, the latest pick first. A file is read only once it is selected. */
export async function listSidecarTracks(mediaAccess, fileId) {
  const getPickTime = ({ name, modifiedAt }) => (name.includes(PICKED_MARKER) ? modifiedAt : 0);
  const sidecars = await mediaAccess.listSubtitleFiles(fileId);
  return sidecars
    .sort((first, second) => getPickTime(second) - getPickTime(first))
    .map((sidecar) =>
      createFileTrack({
        id: sidecar.id,
        name: sidecar.name.split(PICKED_MARKER).at(-1),
        readCues: async () => parseSubtitleFile(await mediaAccess.readSidecar(sidecar), sidecar.name),
      }),
    );
}

/**
 * Parses the file that the system's picker returned. Rejects like `parseSubtitleFile`.
 *
 * @returns {Promise<SubtitleFileTrack>}
 */
export async function readPickedTrack(fileSystem, { path, uri }) {
  const reader = await fileSystem.openReader(uri);
  try {
    assertSubtitleSize(reader.sizeBytes, path);
    const cues = await parseSubtitleFile(await reader.readBytes(0, reader.sizeBytes), path);
    return createFileTrack({ id: uri, name: path, readCues: async () => cues });
  } finally {
    await reader.close();
  }
}

/** Copies a picked file into the library as a sidecar of the video called `videoFileName`. */
export async function importPickedSubtitle(importer, file, videoFileName) {
  const name = getFileType(file.path) === 'subtitle' ? file.path : `${getStem(file.path)}.srt`;
  const path = `${getStem(videoFileName)}${PICKED_MARKER}${name}`;
  const { failed } = await importer.importFiles([{ ...file, path }]);
  if (failed.length > 0) throw new AppError(failed[0].code, `Subtitle import failed: path=${path}`);
}
