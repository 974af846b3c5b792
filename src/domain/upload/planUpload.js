import { getFileType } from '../fileTypes';
import { planImport } from '../library/planImport';
import { normalizeUploadPath } from './normalizeUploadPath';

/**
 * Applies the import's rules to a selection before any of it is sent: videos come first, a loose poster or
 * subtitle is named after its video, and system files are left out.
 * @param {string[]} paths
 * @returns {{ index: number, path: string, isAccepted: boolean }[]} `index` refers to `paths`.
 */
export function planUpload(paths) {
  return planImport(paths.map((path, index) => ({ index, path: normalizeUploadPath(path) })))
    .filter(({ rejectionCode }) => rejectionCode !== 'systemFile')
    .map(({ file, rejectionCode }) => ({
      ...file,
      isAccepted: !rejectionCode && getFileType(file.path) !== null,
    }));
}
