import { createSegment, findLatestWatched, groupByKeys } from './segments';

/** Returns one segment per part number, in order. */
function listParts(files, options) {
  const filesByPart = groupByKeys(files, ({ partNumber }) => (partNumber === null ? [] : [partNumber]));
  const partNumbers = [...filesByPart.keys()].sort((left, right) => left - right);
  return partNumbers.map((partNumber, index) => {
    const hasNextPart = index < partNumbers.length - 1;
    return { ...createSegment(filesByPart.get(partNumber), { ...options, hasNextPart }), hasNextPart };
  });
}

/** Returns the segment to continue with, or null if the movie is not half way. */
function findContinuedSegment(sequence) {
  const latest = findLatestWatched(sequence);
  if (!latest) return null;
  if (latest.startSec > 0) return latest;
  if (latest.isFinished) return sequence[sequence.indexOf(latest) + 1] ?? null;
  // The first seconds of a later part are the middle of the movie.
  return latest !== sequence[0] && latest.state.positionSec > 0 ? latest : null;
}

/** @returns {import('./titleProgress').TitleProgress} */
export function getMovieProgress(files, options) {
  const whole = createSegment(
    files.filter(({ partNumber }) => partNumber === null),
    options,
  );
  const allParts = listParts(files, options);
  const parts = allParts.filter(({ file }) => file);
  const seen = findLatestWatched([...allParts.slice(-1), whole])?.seen ?? false;

  const wasLastWatchedInParts = (findLatestWatched(files)?.partNumber ?? null) !== null;
  const sequence = whole.file && !(parts.length > 0 && wasLastWatchedInParts) ? [whole] : parts;
  const continued = findContinuedSegment(sequence);

  return {
    segments: whole.file ? [whole, ...parts] : parts,
    current: continued ?? sequence[0] ?? null,
    isContinued: continued !== null,
    isStarted: continued !== null,
    seen,
    sequence,
    findNextSegment(fileId) {
      const index = parts.findIndex((part) => part.files.some(({ id }) => id === fileId));
      return index === -1 ? null : (parts[index + 1] ?? null);
    },
  };
}
