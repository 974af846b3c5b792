/** Returns a text that is equal for the versions of one episode, movie or part. */
export function getSegmentKey({ seasonNumber, episodeNumbers, airDate, partNumber }) {
  return [seasonNumber, episodeNumbers, airDate, partNumber].join('/');
}

/**
 * Returns the hidden files that `file` has replaced. They hold its seen mark and position, so they have to move
 * with it, unless another present version stays behind.
 *
 * @param {object[]} titleFiles All files of the title of `file`.
 */
export function listPredecessors(file, titleFiles) {
  const versions = titleFiles.filter(
    (other) => other.id !== file.id && getSegmentKey(other) === getSegmentKey(file),
  );
  return versions.some(({ isPresent }) => isPresent) ? [] : versions;
}
