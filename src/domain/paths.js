/** Returns the last segment of a `/`-separated path. */
export function getFileName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the path without its last segment; `''` for a top-level entry. */
export function getDirectoryPath(path) {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

/** Returns the lower-case extension without its dot; `''` if there is none. */
export function getExtension(path) {
  const fileName = getFileName(path);
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0 ? fileName.slice(dotIndex + 1).toLowerCase() : '';
}

/** Returns the file name without its extension. */
export function getStem(path) {
  const fileName = getFileName(path);
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0 ? fileName.slice(0, dotIndex) : fileName;
}

/** Joins path segments, leaving out empty ones. */
export function joinPath(...segments) {
  return segments.filter(Boolean).join('/');
}
