import { foldText } from '../naming/foldText';
import { normalizeName } from '../naming/normalizeName';
import { getStem } from '../paths';
import { FILTERS } from './filters';
import { getIndexTerms } from './searchTerms';

const INDEXED_FILTERS = FILTERS.filter(({ getValues }) => getValues);

/**
 * @typedef {object} TitleTexts What a query is matched against.
 * @property {string} name
 * @property {string|null} overview
 * @property {string[]} castNames
 * @property {string[]} directors
 * @property {string[]} episodeNames
 * @property {string[]} filePaths
 */

/**
 * @typedef {object} TitleTraits What the indexed filters read besides.
 * @property {number} rowId
 * @property {string[]} genres
 * @property {string[]} studios
 * @property {string[]} countries
 * @property {string|null} originalLanguage
 * @property {string|null} certification
 * @property {string[]} sourceIds
 * @property {object[]} files Its present files, with their probed formats.
 * @property {{ language: string|null }[]} subtitles The tracks and subtitle files of those.
 */

/** @typedef {TitleTexts & TitleTraits} SearchableTitle */

/** Returns the key under which a filter value is indexed, so that "Sci-Fi" and "sci fi" are one genre. */
export function getFacetKey(value) {
  return typeof value === 'string' ? foldText(value) || value : value;
}

/**
 * Returns the terms of a title by rank, and its filter values as `[filterId, key, value]`.
 *
 * @param {SearchableTitle} title
 */
export function createSearchDocument(title) {
  const facets = [];
  for (const { id, getValues } of INDEXED_FILTERS) {
    for (const value of new Set(getValues(title))) {
      if (value || value === 0) facets.push([id, getFacetKey(value), value]);
    }
  }
  return {
    rowId: title.rowId,
    // The joined spelling lets "spiderman" find "Spider-Man".
    nameTerms: getIndexTerms(`${title.name} ${normalizeName(title.name)}`),
    peopleTerms: getIndexTerms([...title.castNames, ...title.directors].join(' ')),
    detailTerms: getIndexTerms(
      [title.overview ?? '', ...title.episodeNames, ...title.filePaths.map(getStem)].join(' '),
    ),
    facets,
  };
}

/** Tells whether every one of `terms` begins a word of `text`. */
export function hasAllTerms(text, terms) {
  const indexTerms = ` ${getIndexTerms(text)}`;
  return terms.every((term) => indexTerms.includes(` ${term}`));
}

/**
 * Returns the text other than its name by which `title` matches `terms`.
 *
 * @param {TitleTexts} title
 * @param {string[]} terms
 * @returns {{ field: 'cast'|'director'|'episode'|'overview'|'fileName', text: string }|null}
 */
export function findMatchingText(title, terms) {
  const termsOutsideName = terms.filter((term) => !hasAllTerms(title.name, [term]));
  const textsByField = {
    cast: title.castNames,
    director: title.directors,
    episode: title.episodeNames,
    overview: [title.overview ?? ''],
    fileName: title.filePaths.map(getStem),
  };
  for (const [field, texts] of Object.entries(textsByField)) {
    const text = texts.find((candidate) => hasAllTerms(candidate, termsOutsideName));
    if (text) return { field, text };
  }
  return null;
}
