import { sliceName } from './parseSegment';
import { AMBIGUOUS_TAG, LANGUAGE_TAG, SEASON_WORD, YEAR } from './vocabulary';

const MAX_EPISODES_PER_FILE = 12;

/** A further episode of the same file: "E03", "-03", "x03", " S01E03" or "-1x03". */
const NEXT_EPISODE =
  /^(?:v\d)?(?:(?:[ &+-]{0,3}| (?:and|to) )(?:s\d{1,4} ?e|\d{1,2}x|ep?|x(?!26[45]))|[&+-]| - (?=\d\d(?:v\d)?(?: - |$)))(\d{1,4})(?![\dpi]|[ -]?bit| \dch)/i;
const SERIES_NAME_END = new RegExp(
  `[ ([-](?:${SEASON_WORD} ?\\d|\\d\\w\\w ${SEASON_WORD}|s\\d\\d?\\b)|. ?[[{]| - \\d{2,4}(?: \\d|v\\d)?[ (-]*$| \\d{2,4}-\\d{2,4}[ -]+$`,
  'i',
);
const SERIES_YEAR = new RegExp(`[ ([]+(${YEAR})(?:-(?:${YEAR})?)?(?:[)\\]].*|[ ([-]*)$`);
const BRACKETED_TEXT = /(?<=\[)[^[\]]+/g;
const FIELD_LABELS = new RegExp(`(?:(?:^|[ &])(?:${LANGUAGE_TAG}|[sd]ubs?))+$|^.*新番$`, 'i');
/** Recorders of Japanese and Korean TV begin with the date, as YYMMDD. */
const RECORDING_DATE = /^\d\d[01]\d[0-3]\d (?=\S)/;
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
  return { episodeNumbers, endIndex: endIndex + (/^v\d/.test(text.slice(endIndex)) ? 2 : 0) };
}

function readFollowingName(segment, startIndex) {
  const text = segment.text.slice(startIndex, segment.tagIndex);
  const length = text.search(EPISODE_NAME_END);
  const name = sliceName(segment, startIndex, startIndex + (length === -1 ? text.length : length));
  const isReleaseSuffix = /^(?:-\w+|[ -]*\(?[\da-f]{8}\)?)$/.test(text);
  return name && !isReleaseSuffix ? name : null;
}

/** "[Group][Genre][Name][CHS][05]" lists several fields; the first in Latin letters is the name. */
function readBracketedName(text) {
  const fields = (text.match(BRACKETED_TEXT) ?? [])
    .map((field) => field.replace(FIELD_LABELS, '').trim())
    .filter(Boolean);
  return fields.find((field) => /^[a-z]/i.test(field)) ?? fields[0] ?? '';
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
  if (prefix.startsWith('[')) return { name: readBracketedName(prefix), year: null };

  const endMatch = SERIES_NAME_END.exec(prefix);
  const text = endMatch ? prefix.slice(0, endMatch.index + 1) : prefix;
  const startIndex = RECORDING_DATE.exec(text)?.[0].length ?? 0;
  const yearMatch = SERIES_YEAR.exec(text);
  if (!yearMatch || yearMatch.index === 0) {
    return { name: sliceName(segment, startIndex, text.length), year: null };
  }
  return { name: sliceName(segment, startIndex, yearMatch.index), year: Number(yearMatch[1]) };
}

/** In season 4, "401" repeats the season. In season 1, "101" can be an absolute number, and stays. */
function removeSeasonDigit(episodeNumber, seasonNumber) {
  const isRepeated = seasonNumber > 1 && Math.floor(episodeNumber / 100) === seasonNumber;
  return isRepeated ? episodeNumber % 100 : episodeNumber;
}

function readMatch(segment, match, rule, directorySeason) {
  const { season, episode, year, month, day } = match.groups;
  const seasonNumber = season ? Number(season) : (directorySeason ?? rule.defaultSeason ?? null);
  const markerEndIndex = match.index + match[0].length;
  const { episodeNumbers, endIndex } = episode
    ? readEpisodeNumbers(segment.text, markerEndIndex, Number(episode))
    : { episodeNumbers: [], endIndex: markerEndIndex };
  const followingName = readFollowingName(segment, endIndex);
  return {
    kind: 'episode',
    ...(rule.isBeforeName
      ? { name: followingName?.split(' - ')[0] }
      : { ...parseSeriesName(segment, match.index), episodeName: followingName }),
    seasonNumber,
    episodeNumbers: rule.isLiteral
      ? episodeNumbers
      : episodeNumbers.map((number) => removeSeasonDigit(number, seasonNumber)),
    airDate: year ? `${year}-${month}-${day}` : null,
  };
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
  for (const rule of rules) {
    if (rule.isApplicable && !rule.isApplicable(segment, directorySeason)) continue;
    const match = rule.pattern.exec(segment.text);
    if (!match || (rule.isBeforeTags && match.index >= segment.tagIndex)) continue;
    return readMatch(segment, match, rule, directorySeason);
  }
  return null;
}
