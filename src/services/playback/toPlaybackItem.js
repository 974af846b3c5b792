import { formatEpisodeCode, joinDetails } from '../../domain/format';
import { DEFAULT_ASPECT_RATIO } from '../../domain/playback/videoFrame';

/**
 * What the Player knows about the video that it plays.
 *
 * @typedef {object} PlaybackItem
 * @property {string | null} fileId
 * @property {string | null} titleId Null unless the file is in this library.
 * @property {string} name Of the movie or series.
 * @property {string | null} subtitle The line under the name: "S1 E4 · Far Side", or the year.
 * @property {boolean} isEpisode Of a series in this library.
 * @property {string | null} episodeCode
 * @property {string | null} episodeName
 * @property {boolean} isContinuation A later part of the movie or episode before it.
 * @property {string | null} artworkUri
 * @property {number} startSec
 * @property {number | null} durationSec
 * @property {number} aspectRatio
 * @property {import('../../domain/playback/chapters').Chapter[]} chapters
 * @property {object} mediaInfo The probe's result, with `fileName` and `sizeBytes` for a library file.
 */

function getAspectRatio({ width, height, rotation = 0 }) {
  if (!width || !height) return DEFAULT_ASPECT_RATIO;
  return Math.abs(rotation) % 180 === 90 ? height / width : width / height;
}

function formatEpisodeRange(episode) {
  if (episode.episodeNumbers.length === 0) return episode.airDate;
  const [episodeNumber, ...laterNumbers] = episode.episodeNumbers;
  const code = formatEpisodeCode({ seasonNumber: episode.seasonNumber, episodeNumber });
  return laterNumbers.length > 0 ? `${code}–${laterNumbers.at(-1)}` : code;
}

/**
 * @param {import('../library/createTitleDetails').Playable} playable
 * @returns {PlaybackItem}
 */
export function toPlaybackItem({
  fileId,
  titleId,
  name,
  year,
  episode,
  partNumber,
  artworkUri,
  startSec,
  durationSec,
  file,
}) {
  const episodeCode = episode && formatEpisodeRange(episode);
  const episodeName = episode?.name ?? null;
  return {
    fileId,
    titleId,
    name,
    subtitle:
      joinDetails(episode ? episodeCode : year, episodeName, partNumber && `Part ${partNumber}`) || null,
    isEpisode: Boolean(episode),
    episodeCode,
    episodeName,
    isContinuation: partNumber > 1,
    artworkUri,
    startSec,
    durationSec,
    aspectRatio: getAspectRatio(file),
    chapters: file.chapters,
    mediaInfo: file,
  };
}

/** @returns {PlaybackItem} For a stream that is not in this library. */
export function toStreamItem({
  fileId = null,
  name,
  subtitle = null,
  episodeCode = null,
  episodeName = null,
  startSec = 0,
  artworkUri = null,
  durationSec = null,
  chapters = [],
  ...mediaInfo
}) {
  return {
    fileId,
    titleId: null,
    name,
    subtitle,
    isEpisode: false,
    episodeCode,
    episodeName,
    isContinuation: false,
    artworkUri,
    startSec,
    durationSec,
    aspectRatio: getAspectRatio(mediaInfo),
    chapters,
    mediaInfo,
  };
}
