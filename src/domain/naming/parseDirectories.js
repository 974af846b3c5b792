import { parseSeriesName } from './parseEpisode';
import { parseSegment } from './parseSegment';
import { SEASON_WORD, YEAR } from './vocabulary';

const SEASON_DIRECTORY = new RegExp(
  `(?:^|[ ([-])(?:${SEASON_WORD}[ -]?|s|^series )(\\d{1,4})(?![a-z\\d])|^(\\d{1,2})(?:st|nd|rd|th)? ${SEASON_WORD}`,
  'i',
);
/** "Open Season 2 (2008)" is a movie. */
const MOVIE_DIRECTORY = new RegExp(`\\d \\(${YEAR}\\)$`);
const DISC_DIRECTORY = /^(?:cd|dis[ck]) ?(\d{1,2})$/i;
const SPECIALS_DIRECTORY = /^specials?$/i;

/** Directories that sort a library or lay out a disc, and so name no title. */
const GENERIC_DIRECTORY =
  /^(?:tv|(?:tv )?(?:shows|series)|anime|movies|films|videos?|media|downloads?|documents|dcim|camera|[a-z]:|bdmv|stream|video_ts|(?:cd|dis[ck]) ?\d+)$/i;

/**
 * @typedef {object} Directories What the directories of a path say about the file in them.
 * @property {import('./parseSegment').Segment|null} parent The nearest one that can name a title.
 * @property {number|null} seasonNumber
 * @property {{ name: string, year: number|null }|null} series The series, should the file be an episode.
 */

function readSeasonNumber({ text }) {
  if (SPECIALS_DIRECTORY.test(text)) return 0;
  const match = SEASON_DIRECTORY.exec(text);
  if (!match || (match.index > 0 && MOVIE_DIRECTORY.test(text))) return null;
  return Number(match[1] ?? match[2]);
}

/**
 * @param {string[]} directoryNames
 * @returns {number|null} The part that a directory such as "CD2" holds.
 */
export function readDiscNumber(directoryNames) {
  const match = DISC_DIRECTORY.exec(directoryNames.at(-1) ?? '');
  return match && Number(match[1]);
}

/**
 * @param {string[]} directoryNames From the outermost to the innermost.
 * @returns {Directories}
 */
export function parseDirectories(directoryNames) {
  const names = directoryNames.filter((name) => !GENERIC_DIRECTORY.test(name));
  if (names.length === 0) return { parent: null, seasonNumber: null, series: null };

  const parent = parseSegment(names.at(-1));
  const seasonNumber = readSeasonNumber(parent);
  const isSeasonOnly = seasonNumber === 0 || SEASON_DIRECTORY.exec(parent.text)?.index === 0;
  if (!isSeasonOnly) return { parent, seasonNumber, series: parseSeriesName(parent) };

  const series = names.length > 1 ? parseSeriesName(parseSegment(names.at(-2))) : null;
  return { parent, seasonNumber, series };
}
