import { sliceName } from './parseSegment';
import { AMBIGUOUS_TAG, SEASON_WORD, YEAR } from './vocabulary';

const MAX_EPISODES_PER_FILE = 12;

/** A further episode of the same file: "E03", "-03", "x03", " S01E03" or "-1x03". */
const NEXT_EPISODE =
  /^(?:v\d)?(?:[ &+-]{0,3}(?:s\d{1,4} ?e|\d{1,2}x|ep?|x(?!26[45]))|[&+-])(\d{1,4})(?![\dpi]|[ -]?bit| \dch)/i;
const SERIES_NAME_END = new RegExp(
  `[ ([-](?:${SEASON_WORD} ?\\d|s\\d\\d?\\b)|. ?\\[| - \\d{2,4}(?: \\d|v\\d)?[ (-]*$`,
  'i',
);
const SERIES_YEAR = new RegExp(`[ ([]+(${YEAR})(?:-(?:${YEAR})?)?(?:[)\\]].*|[ ([-]*)$`);
const BRACKETED_LATIN_NAME = /\[([a-z][^\]]*)\]/i;
const EPISODE_NAME_END = new RegExp(`\\[| \\(\\d+\\)$|(?: ${AMBIGUOUS_TAG})+$`, 'i');

/** Returns `firstNumber` with the episodes that follow it in `text`, and the index after them. */
function readEpisodeNumbers(text, startIndex, firstNumber) {
  let lastNumber = firstNumber;
  let endIndex = startIndex;
  for (let match; (match = NEXT_EPISODE.exec(text.slice(endIndex)));) {
    const number = Number(match[1]);
    if (number <= lastNumber || number - firstNumber >= MAX_EPISODES_PER_FILE) break;
    lastNumber = number;
    endIndex += match[0].length;
  }
  const episodeNumbers = [];
  for (let number = firstNumber; number <= lastNumber; number += 1) episodeNumbers.push(number);
  return { episodeNumbers, endIndex };
}

function readEpisodeName(segment, startIndex) {
  const text = segment.text.slice(startIndex, segment.tagIndex);
  const length = text.search(EPISODE_NAME_END);
  const name = sliceName(segment, startIndex, startIndex + (length === -1 ? text.length : length));
  const isReleaseSuffix = /^(?:v\d|-\w+)$/.test(text);
  return name && !isReleaseSuffix ? name : null;
}

/**
 * Reads the series name and year that `segment` holds before `markerIndex`.
 *
 * @param {import('./parseSegment').Segment} segment
 * @param {number} [markerIndex]
 * @returns {{ name: string, year: number|null }} `name` is empty when there is none.
 */
export function parseSeriesName(segment, markerIndex = segment.text.length) {
  const prefix = segment.text.slice(0, Math.min(markerIndex, segment.tagIndex));
  if (prefix.startsWith('[')) {
    const name = BRACKETED_LATIN_NAME.exec(prefix)?.[1] ?? prefix.slice(1).split(']')[0];
    return { name: name.trim(), year: null };
  }
  const endMatch = SERIES_NAME_END.exec(prefix);
  const text = endMatch ? prefix.slice(0, endMatch.index + 1) : prefix;
  const yearMatch = SERIES_YEAR.exec(text);
  if (!yearMatch || yearMatch.index === 0) {
    return { name: sliceName(segment, 0, text.length), year: null };
  }
  return { name: sliceName(segment, 0, yearMatch.index), year: Number(yearMatch[1]) };
}

/**
 * Applies the first of `rules` that matches `segment`.
 *
 * @param {import('./parseSegment').Segment} segment
 * @param {import('./episodeRules').EpisodeRule[]} rules
 * @param {number|null} directorySeason The season that the enclosing directory names.
 * @returns {Partial<import('./parseMediaPath').ParsedMediaPath>|null}
 */
export function parseEpisode(segment, rules, directorySeason) {
  for (const { pattern, isApplicable, defaultSeason = null } of rules) {
    if (isApplicable && !isApplicable(segment, directorySeason)) continue;
    const match = pattern.exec(segment.text);
    if (!match) continue;

    const { season, episode, year, month, day } = match.groups;
    const markerEndIndex = match.index + match[0].length;
    const { episodeNumbers, endIndex } = episode
      ? readEpisodeNumbers(segment.text, markerEndIndex, Number(episode))
      : { episodeNumbers: [], endIndex: markerEndIndex };
    return {
      kind: 'episode',
      ...parseSeriesName(segment, match.index),
      seasonNumber: season ? Number(season) : (directorySeason ?? defaultSeason),
      episodeNumbers,
      airDate: year ? `${year}-${month}-${day}` : null,
      episodeName: readEpisodeName(segment, endIndex),
    };
  }
  return null;
}
