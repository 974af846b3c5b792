import { EPISODE_RULES, EXPLICIT_EPISODE_RULES } from './episodeRules';
import { findExtra } from './findExtra';
import { isCameraClipName } from './isCameraClipName';
import { normalizeName } from './normalizeName';
import { parseDirectories, readDiscNumber } from './parseDirectories';
import { parseEpisode } from './parseEpisode';
import { parseMovie } from './parseMovie';
import { parseSegment } from './parseSegment';

const EXTENSION = /\.(?:[a-z][a-z\d]{1,3}|3g[p2])$/i;
const NAME_WITH_PART = /^(.+) (?:part|pt) (\d)$/i;

/** File names that disc rippers and release tools choose, which say nothing about the title. */
const GENERIC_FILE_NAME = /^(?:|movie|film|video|main|\w*_t\d\d|title ?\d*|vts[\d_]+|\d{5}|[\da-f]{16,})$/;
/** A release group's abbreviation of a title: "grp-papmoo". */
const ABBREVIATED_FILE_NAME = /^[a-z\d]+-[a-z\d.-]+$/;

/**
 * @typedef {object} ParsedMediaPath
 * @property {'episode'|'movie'} kind
 * @property {string} name The movie or series, in NFC. For an extra, the title that it belongs to.
 * @property {number|null} year
 * @property {number|null} seasonNumber 0 for specials; null when the path names no season.
 * @property {number[]} episodeNumbers Ascending; empty for an episode known by its air date.
 * @property {string|null} airDate YYYY-MM-DD.
 * @property {string|null} episodeName
 * @property {string|null} edition
 * @property {number|null} partNumber The position in a movie split across files (CD1, CD2).
 * @property {string|null} extraType 'sample', 'trailer', 'featurette', 'behindTheScenes',
 *   'deletedScene', 'interview', 'scene', 'short' or 'extra'.
 * @property {boolean} isCameraClip
 */

const isSameName = (left, right) => normalizeName(left) === normalizeName(right);
const isReleaseDirectory = ({ hasTags, source }) => hasTags && !source.includes(' ');

function completeEpisode(episode, { series }) {
  if (!series?.name) return episode;
  if (!episode.name) return { ...episode, ...series };
  const inheritsYear = series.year && !episode.year && isSameName(episode.name, series.name);
  return inheritsYear ? { ...episode, year: series.year } : episode;
}

/**
 * A directory names the movie only when the file does not name another one: the videos in
 * "Italy (2019)/" stay separate titles.
 */
function completeMovie(movie, file, { parent }) {
  if (!parent || movie.year) return movie;
  const directoryMovie = parseMovie(parent);
  const [, stackName, partNumber] = NAME_WITH_PART.exec(movie.name) ?? [];
  if (stackName && directoryMovie.year && isSameName(stackName, directoryMovie.name)) {
    return { ...directoryMovie, partNumber: Number(partNumber) };
  }
  const isNamedByDirectory =
    !movie.name ||
    isSameName(movie.name, directoryMovie.name) ||
    ((directoryMovie.year || isReleaseDirectory(parent)) && isGenericFileName(file, parent));
  if (!isNamedByDirectory) return movie;
  return {
    ...directoryMovie,
    edition: movie.edition ?? directoryMovie.edition,
    partNumber: movie.partNumber,
  };
}

function isGenericFileName(file, parent) {
  if (GENERIC_FILE_NAME.test(file.source.toLowerCase())) return true;
  return isReleaseDirectory(parent) && ABBREVIATED_FILE_NAME.test(file.source);
}

/** A release directory can hold one episode under a meaningless file name. */
function parseEpisodeDirectory({ parent }) {
  return parent && parseEpisode(parent, parent.hasTags ? EPISODE_RULES : EXPLICIT_EPISODE_RULES, null);
}

function parseTitle(baseName, directoryNames) {
  const file = parseSegment(baseName);
  const directories = parseDirectories(directoryNames);
  const episode =
    parseEpisode(file, EPISODE_RULES, directories.seasonNumber) ?? parseEpisodeDirectory(directories);
  if (episode) return completeEpisode(episode, directories);

  const movie = completeMovie(parseMovie(file), file, directories);
  return { ...movie, partNumber: movie.partNumber ?? readDiscNumber(directoryNames) };
}

/** An extra belongs to the title of its directory, unless its own name gives a title and year. */
function parseExtraOwner({ baseName, directoryNames, isNested }) {
  const named = parseTitle(baseName, directoryNames);
  const { parent, seasonNumber, series } = parseDirectories(directoryNames);
  if (!parent || named.kind === 'episode') return named;
  if (seasonNumber !== null) return { kind: 'episode', seasonNumber, ...series };
  const enclosing = parseMovie(parent);
  return isNested || (enclosing.year && !named.year) ? enclosing : named;
}

function parseFields(baseName, directoryNames) {
  const extra = findExtra(baseName, directoryNames);
  if (extra) return { ...parseExtraOwner(extra), extraType: extra.type };
  if (isCameraClipName(baseName)) return { isCameraClip: true };
  return parseTitle(baseName, directoryNames);
}

/**
 * Reads what a video is from its path alone.
 *
 * @param {string} path A file name, with any directories before it separated by "/".
 * @returns {ParsedMediaPath}
 */
export function parseMediaPath(path) {
  const directoryNames = path.normalize('NFC').split('/').filter(Boolean);
  const fileName = directoryNames.pop() ?? '';
  const baseName = fileName.replace(EXTENSION, '').trim();
  const fields = parseFields(baseName, directoryNames);
  return {
    kind: 'movie',
    year: null,
    seasonNumber: null,
    episodeNumbers: [],
    airDate: null,
    episodeName: null,
    edition: null,
    partNumber: null,
    extraType: null,
    isCameraClip: false,
    ...fields,
    name: fields.name || baseName || fileName,
  };
}
