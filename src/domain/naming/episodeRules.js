import { BROADCAST_TAG, EPISODE_WORD, FRAME_HEIGHT, SEASON_WORD, YEAR } from './vocabulary';

const START = '(?<![a-z\\d])';
/** The end of a number, after an optional release version: "04v2". */
const END = '(?:v\\d)?(?![a-z\\d])';
const EPISODE = `(?!${YEAR}|${FRAME_HEIGHT}\\b)(?<episode>\\d{1,4})${END}`;
const NO_LATER_YEAR = `(?!.*\\b${YEAR}\\b)`;
const SEASON = `(?:${SEASON_WORD} ?|s)(?<season>\\d{1,2})`;
const ORDINAL_SEASON = `(?<season>\\d{1,2})(?:st|nd|rd|th|-?й|-?го| ) ${SEASON_WORD}`;
const MONTH = '(?<month>0[1-9]|1[0-2])';
const DAY = '(?<day>0[1-9]|[12]\\d|3[01])';
const COMPACT = `(?!${YEAR}|${FRAME_HEIGHT})(?<season>\\d{1,2})(?!00)(?<episode>\\d\\d)`;
const CHECKSUM_SUFFIX = /\[[\da-f]{8}\]$/i;

const createPattern = (source) => new RegExp(source, 'i');
const isInSeason = (segment, directorySeason) => directorySeason !== null;
const isBroadcast = (segment, directorySeason) => segment.hasTags || directorySeason !== null;
const isRelease = (segment) => segment.hasTags;
const isFansub = (segment) => segment.hasGroup || CHECKSUM_SUFFIX.test(segment.text);

/**
 * @typedef {object} EpisodeRule
 * @property {string} name The convention, with an example.
 * @property {RegExp} pattern Captures `season` and `episode`, or `year`, `month` and `day`. The
 *   series name is the text before the match.
 * @property {(segment: import('./parseSegment').Segment, directorySeason: number|null) => boolean} [isApplicable]
 * @property {boolean} [isBeforeTags] Whether numbers among the release tags are ignored.
 * @property {boolean} [isBeforeName] Whether the series name follows the match instead.
 * @property {boolean} [isLiteral] Whether "205" in season 2 is episode 205, not episode 5.
 * @property {number} [defaultSeason]
 */

/** @type {EpisodeRule[]} Markers that mean an episode wherever they stand, also in a directory name. */
export const EXPLICIT_EPISODE_RULES = [
  {
    name: 'Season and episode: S01E02',
    isLiteral: true,
    pattern: createPattern(
      '(?:(?<![a-z\\d])[st]|s(?=\\d\\de\\d\\d))(?<season>\\d{1,4})[ -]{0,3}(?:x?e|x(?!26[45])|ep ?)(?<episode>\\d{1,5})',
    ),
  },
  {
    name: 'Crossed: 1x02',
    pattern: createPattern(
      `${START}(?!^\\d+x\\d+ .*\\b${YEAR}\\b)(?<season>\\d{1,2}|${YEAR}(?=x\\d\\d\\b)) ?[x×] ?(?!26[45])(?<episode>\\d{2,3}|\\d(?=-\\d+x))(?!\\d)`,
    ),
  },
  {
    name: 'In words: Season 1 Episode 2',
    pattern: createPattern(
      `${START}${SEASON}[ ,([-]{0,4}(?:${EPISODE_WORD}|e) {0,2}(?<episode>\\d{1,4})${END}`,
    ),
  },
  {
    name: 'Spanish chapter: Cap.102',
    pattern: createPattern(`${START}cap {0,2}(?<season>\\d{1,2})(?<episode>\\d\\d)(?!\\d)`),
  },
];

/** @type {EpisodeRule[]} In order of precedence: the first rule that matches decides. */
export const EPISODE_RULES = [
  ...EXPLICIT_EPISODE_RULES,
  {
    name: 'Crossed, unpadded: 1x2',
    pattern: createPattern(`[ -](?!4x4|16x9)(?<season>\\d{1,2})x(?<episode>\\d)${END}${NO_LATER_YEAR}`),
  },
  {
    name: 'Air date: 2024-03-09',
    pattern: createPattern(`${START}(?<year>${YEAR})[ -]${MONTH}[ -]${DAY}(?!\\d)`),
  },
  {
    name: 'Air date of a broadcast, compact: 20240309',
    pattern: createPattern(`${START}(?<year>${YEAR})${MONTH}${DAY}${END}`),
    isApplicable: isBroadcast,
  },
  {
    name: 'Air date of a broadcast, day first: 09-03-2024',
    pattern: createPattern(`${START}${DAY}[ -]${MONTH}[ -](?<year>${YEAR})${END}`),
    isApplicable: isBroadcast,
  },
  {
    name: 'Air date of a broadcast, month first: 03-29-2024',
    pattern: createPattern(`${START}${MONTH}[ -]${DAY}[ -](?<year>${YEAR})${END}`),
    isApplicable: isBroadcast,
  },
  {
    name: 'Ordinal season, then a number: 2nd Season 05',
    pattern: createPattern(`${START}${ORDINAL_SEASON}[ -]{1,3}(?:${EPISODE_WORD} ?|e)?${EPISODE}`),
  },
  {
    name: 'Season, then a number: Season 2 - 05',
    pattern: createPattern(`${START}${SEASON}(?: - | \\[?)${EPISODE}`),
  },
  {
    name: 'Episode without a season: E05',
    pattern: createPattern(`(?:^|[ (-]|\\[(?=e\\d+\\]))ep?(?<episode>\\d{2,4})(?=e\\d|${END})`),
    // "E63" in a plain name is more often a product than an episode.
    isApplicable: (segment, directorySeason) =>
      isBroadcast(segment, directorySeason) || /\be(?:p|0|\d+(?: -|$))/i.test(segment.text),
    defaultSeason: 1,
  },
  {
    name: 'Leading number in a season directory: Season 1/02 Name',
    pattern: createPattern(`^${EPISODE}`),
    isApplicable: isInSeason,
  },
  {
    name: 'Episode in words: Episode 5',
    pattern: createPattern(`${START}${EPISODE_WORD} {0,2}${EPISODE}${NO_LATER_YEAR}`),
  },
  {
    name: 'Chinese, Japanese and Korean counter: 第5話',
    pattern: createPattern('(?:第(?<season>\\d{1,2})季 ?)?[第제]?(?<episode>\\d{1,4})[話话集화]'),
  },
  {
    name: 'Count: 3 of 6',
    pattern: createPattern(`(?<!(?:cd|dis[ck]|part) ?) ${EPISODE} ?of ?\\d+${END}${NO_LATER_YEAR}`),
    isApplicable: isRelease,
    isBeforeTags: true,
  },
  {
    name: 'Absolute number after a dash: Name - 05',
    pattern: createPattern(
      ` - (?=\\d\\d)${EPISODE}(?= *$| ?[[(~-]| \\d\\b| (?:end|vostfr|dvd|\\d+p)\\b)(?! \\(${YEAR}\\))`,
    ),
  },
  {
    name: 'Padded number after a dash, then the episode name: Name - 05 Pilot',
    pattern: createPattern(` - (?=0\\d)${EPISODE}(?= [a-z])${NO_LATER_YEAR}`),
  },
  {
    name: 'Absolute number in brackets: Name [05]',
    pattern: createPattern(`(?<![a-z])\\[(?=\\d\\d)${EPISODE}(?: ?end)?\\]`),
    isApplicable: (segment, directorySeason) => isFansub(segment) || isBroadcast(segment, directorySeason),
  },
  {
    name: 'Fansub release: [Group] Name 05',
    pattern: createPattern(
      `(?: - |(?: |(?<!\\d)-)(?=\\d\\d|.*\\[[\\da-f]{8}\\]$))${EPISODE}(?= *$| ?[[(]| -|-\\d)${NO_LATER_YEAR}`,
    ),
    isApplicable: isFansub,
    isBeforeTags: true,
  },
  {
    name: 'Broadcast release: Name.102.HDTV, Name.0102.720p',
    pattern: createPattern(
      ` (?=0\\d{3} |\\d{3,4} (?:\\d{3,4} )?(?:\\d+[pi] )?${BROADCAST_TAG})${COMPACT}${END}`,
    ),
    isApplicable: isRelease,
    isBeforeTags: true,
  },
  {
    name: 'Dotted name with a year, then a compact number: Name.2014.102',
    pattern: createPattern(`(?<=${YEAR}) ${COMPACT}${END}`),
    isApplicable: (segment) => !segment.source.includes(' ') && segment.source.includes('.'),
    isBeforeTags: true,
  },
  {
    name: 'Number in a season directory: Season 1/Name 02',
    pattern: createPattern(`[ -]${EPISODE}(?= *$| ?[[(-]| \\d+p)`),
    isApplicable: isInSeason,
    isBeforeTags: true,
  },
  {
    name: 'Release with a padded number or a range: Name.05.720p, Name.10-12.720p',
    pattern: createPattern(
      ` (?=0[1-9]|\\d{2,3}-\\d{2,3} |\\d{2,4} (?:vostfr|${BROADCAST_TAG}))${EPISODE}${NO_LATER_YEAR}`,
    ),
    isApplicable: isRelease,
    isBeforeTags: true,
  },
  {
    name: 'Broadcast miniseries: Name.Part.2.HDTV',
    pattern: createPattern(`(?<!${YEAR}) part ?${EPISODE}(?= (?:\\d+[pi] )?${BROADCAST_TAG})`),
    defaultSeason: 1,
  },
  {
    name: 'Leading range of absolute numbers: 101-103 Name',
    pattern: createPattern(`^(?=[\\dv]{2,5}-\\d{3}${END} )${EPISODE}${NO_LATER_YEAR}`),
    isBeforeName: true,
  },
];
