import { createSegment, findLatestWatched, groupByKeys } from './segments';

const SPECIALS_SEASON_NUMBER = 0;

/**
 * @typedef {import('./segments').Segment & {
 *   key: string, seasonNumber: number, episodeNumber: number | null, airDate: string | null,
 * }} Episode
 */

/** Returns the key of an episode within its series. */
export function getEpisodeKey({ seasonNumber, episodeNumber, airDate }) {
  return `${seasonNumber}:${episodeNumber ?? airDate}`;
}

/** Returns the episodes that `file` holds. A file with only an air date holds one. */
export function listFileEpisodes({ seasonNumber, episodeNumbers, airDate }) {
  return (episodeNumbers.length > 0 ? episodeNumbers : [null]).map((episodeNumber) => ({
    key: getEpisodeKey({ seasonNumber, episodeNumber, airDate }),
    seasonNumber,
    episodeNumber,
    airDate,
  }));
}

const isSpecial = (episode) => episode.seasonNumber === SPECIALS_SEASON_NUMBER;

function compareEpisodes(left, right) {
  return (
    isSpecial(left) - isSpecial(right) ||
    left.seasonNumber - right.seasonNumber ||
    (left.episodeNumber ?? 0) - (right.episodeNumber ?? 0) ||
    (left.key < right.key ? -1 : 1)
  );
}

/** Returns all episodes in viewing order, specials last, including those whose files are gone. */
function listEpisodes(files, options) {
  const entries = files.flatMap((file) => listFileEpisodes(file).map((episode) => ({ episode, file })));
  return [...groupByKeys(entries, ({ episode }) => [episode.key]).values()]
    .map((group) =>
      Object.assign(
        createSegment(
          group.map(({ file }) => file),
          options,
        ),
        group[0].episode,
      ),
    )
    .sort(compareEpisodes);
}

/** Returns the present episodes after `episode`. Regular seasons and specials never lead into each other. */
function listFollowingEpisodes(episodes, episode) {
  return episodes
    .slice(episodes.indexOf(episode) + 1)
    .filter((candidate) => candidate.file && isSpecial(candidate) === isSpecial(episode));
}

/** @returns {import('./titleProgress').TitleProgress} */
export function getSeriesProgress(files, options) {
  const allEpisodes = listEpisodes(files, options);
  const episodes = allEpisodes.filter(({ file }) => file);
  const started = allEpisodes.filter(({ seen, startSec }) => seen || startSec > 0);
  // A finished special says nothing about the position in the regular seasons.
  const latest = findLatestWatched(started.filter((episode) => episode.startSec > 0 || !isSpecial(episode)));
  const continued =
    latest &&
    (latest.startSec > 0 ? latest : listFollowingEpisodes(allEpisodes, latest).find(({ seen }) => !seen));
  const firstUnseen = episodes.find(({ seen }) => !seen);

  return {
    segments: episodes,
    current: continued ?? firstUnseen ?? episodes[0] ?? null,
    isContinued: Boolean(continued),
    isStarted: started.length > 0,
    seen: episodes.length > 0 && !firstUnseen,
    findNextSegment(fileId) {
      const lastEpisodeOfFile = episodes.findLast((episode) => episode.files.some(({ id }) => id === fileId));
      return (lastEpisodeOfFile && listFollowingEpisodes(episodes, lastEpisodeOfFile)[0]) ?? null;
    },
  };
}
