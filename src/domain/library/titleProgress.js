import { getMovieProgress } from './movieProgress';
import { getSeriesProgress } from './seriesProgress';

/**
 * @typedef {object} TitleProgress
 * @property {import('./segments').Segment[]} segments The playable episodes, or the movie and its parts.
 * @property {import('./segments').Segment[]} [sequence] Of a movie: the segments that make up one viewing.
 * @property {import('./segments').Segment | null} current What Play starts.
 * @property {boolean} isContinued True if the title belongs in Continue Watching.
 * @property {boolean} isStarted
 * @property {boolean} seen
 * @property {(fileId: string) => import('./segments').Segment | null} findNextSegment
 */

/**
 * @param {string} kind
 * @param {import('./segments').TitleFile[]} files
 * @param {{ resumeThresholdSec: number }} options
 * @returns {TitleProgress}
 */
export function getTitleProgress(kind, files, options) {
  return kind === 'series' ? getSeriesProgress(files, options) : getMovieProgress(files, options);
}

/** Returns the segment of `progress` that holds the file, or null if none of its files is present. */
export function findSegmentOfFile(progress, fileId) {
  return progress.segments.find(({ files }) => files.some(({ id }) => id === fileId)) ?? null;
}
