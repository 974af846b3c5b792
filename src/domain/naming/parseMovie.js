import { sliceName } from './parseSegment';
import { AMBIGUOUS_TAG, EDITION, YEAR } from './vocabulary';

const BRACKETED_YEAR = new RegExp(`(?!^)[([](${YEAR})[)\\]]`);
const LAST_BARE_YEAR = new RegExp(`^(.+)[ ([-](${YEAR})(?![a-z\\d])`, 'i');
const TAGGED_EDITION = /\{edition-([^}]+)\}/i;
const NAMED_EDITION = new RegExp(`[ ([-](${EDITION})(?![a-z])`, 'i');
const DISC_NUMBER = /(?:^|[ ([-])(?:cd ?|dis[ck] ?|part|pt)(\d{1,2})(?:of\d+)?(?![a-z\d])/i;
const PART_NUMBER = /[ ([-](?:part|pt) (\d{1,2})(?![a-z\d])/i;
const ANNOTATION = /(?!^)[[{]/;
const TRAILING_TAGS = new RegExp(`(?:[ -]+${AMBIGUOUS_TAG})+[ -]*$`, 'i');
const TRAILING_PARENTHESES = /(?!^)\([^()]*\)[ -]*$/;

function findYear({ text, tagIndex }) {
  const bracketed = BRACKETED_YEAR.exec(text);
  if (bracketed) return { value: Number(bracketed[1]), index: bracketed.index, isBracketed: true };
  const bare = LAST_BARE_YEAR.exec(text.slice(0, tagIndex)) ?? LAST_BARE_YEAR.exec(text);
  return bare && { value: Number(bare[2]), index: bare[1].length, isBracketed: false };
}

/** "Part 2" before the year, or with no year, belongs to the name of a sequel. */
function findPart(text, year) {
  const disc = DISC_NUMBER.exec(text);
  if (disc) return disc;
  const part = PART_NUMBER.exec(text);
  return part && year && part.index > year.index ? part : null;
}

/** "The Final Cut" is a name: an edition needs more than an article before it. */
function findEdition(text) {
  const edition = TAGGED_EDITION.exec(text) ?? NAMED_EDITION.exec(text);
  return edition && !/^(?:the|an?)$/i.test(text.slice(0, edition.index)) ? edition : null;
}

/** In a release name, a second title in parentheses and language tags follow the name. */
function trimReleaseName(text, isEndedByYear) {
  const name = isEndedByYear ? text : text.replace(TRAILING_TAGS, '');
  return name.replace(TRAILING_PARENTHESES, '');
}

/**
 * Reads `segment` as "Name (Year)" with an optional edition, part and release tags.
 *
 * @param {import('./parseSegment').Segment} segment
 * @returns {{ name: string, year: number|null, edition: string|null, partNumber: number|null }}
 */
export function parseMovie(segment) {
  const { text, tagIndex, hasTags } = segment;
  const year = findYear(segment);
  const part = findPart(text, year);
  const edition = findEdition(text);
  const markerIndex = Math.min(
    tagIndex,
    part?.index ?? Infinity,
    edition?.index ?? Infinity,
    ANNOTATION.exec(text)?.index ?? Infinity,
  );

  // "Italy 2019 Day 1" and "Italy 2019 Day 2" are different videos, so their names keep the year.
  const isYearInsideName =
    year && !year.isBracketed && markerIndex === text.length && year.index + 5 < text.length;
  const endIndex = year && !isYearInsideName ? Math.min(year.index, markerIndex) : markerIndex;
  const nameLength = hasTags
    ? trimReleaseName(text.slice(0, endIndex), endIndex === year?.index).length
    : endIndex;

  return {
    name: sliceName(segment, 0, nameLength),
    year: year?.value ?? null,
    edition: edition?.[1] ?? null,
    partNumber: part ? Number(part[1]) : null,
  };
}
