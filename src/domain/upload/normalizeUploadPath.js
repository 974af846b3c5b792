const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]/g;
const RELATIVE_SEGMENTS = ['', '.', '..'];

/**
 * Returns a browser's file path as a relative, `/`-separated path in composed Unicode. The result names the
 * video and finds its sidecars; it is never a location on disk.
 * @param {string} path
 */
export function normalizeUploadPath(path) {
  return path
    .replace(CONTROL_CHARACTERS, '')
    .normalize('NFC')
    .split(/[/\\]/)
    .filter((segment) => !RELATIVE_SEGMENTS.includes(segment))
    .join('/');
}
