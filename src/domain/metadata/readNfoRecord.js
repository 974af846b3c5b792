const MAX_RATING = 10;
const MIN_YEAR = 1850;

/**
 * @typedef {object} NfoRecord
 * @property {'movie'|'series'|'episode'} kind
 * @property {string|null} name
 * @property {string|null} originalName
 * @property {number|null} year
 * @property {string|null} releaseDate YYYY-MM-DD.
 * @property {string} overview
 * @property {number|null} rating From 0 to 10.
 * @property {number|null} runtimeMin
 * @property {string|null} contentRating
 * @property {string|null} collectionName
 * @property {string[]} genres
 * @property {string[]} cast
 * @property {string[]} directors
 * @property {string[]} writers
 * @property {string[]} studios
 * @property {string[]} countries
 * @property {string[]} tags
 * @property {number|null} seasonNumber Episodes only.
 * @property {number|null} episodeNumber Episodes only.
 */

const getOwnText = (element) => element?.['#text']?.replaceAll('\u00a0', ' ').trim().normalize('NFC') || null;

/** Returns the text of the first child among `tagNames` that has any. */
function getText(element, ...tagNames) {
  return tagNames.map((tagName) => getOwnText(element?.[tagName]?.[0])).find(Boolean) ?? null;
}

/** Kodi writes one element for each value; older scrapers join the values with " / ". */
function listTexts(element, ...tagNames) {
  const values = tagNames
    .flatMap((tagName) => element[tagName] ?? [])
    .flatMap((child) => getOwnText(child)?.split(/\s+\/\s+|\s*\|\s*/) ?? []);
  return [...new Set(values.filter(Boolean))];
}

/** Returns the leading number of `text`, which may have a decimal comma, if it is within the range. */
function parseNumber(text, min, max = Infinity) {
  const value = Number.parseFloat(text?.replace(',', '.'));
  return value >= min && value <= max ? value : null;
}

function parseInteger(text, min, max = 9999) {
  const value = parseNumber(text, min, max);
  return value === null ? null : Math.trunc(value);
}

/** Returns the default rating on a scale of 10. Kodi writes 0 for an unrated title. */
function getRating(root) {
  const ratings = root.ratings?.[0].rating ?? [];
  const rating =
    ratings.find((candidate) => candidate['@_default'] === 'true') ?? ratings[0] ?? root.rating?.[0];
  const scale = parseNumber(rating?.['@_max'], 1) ?? MAX_RATING;
  const text = getText(rating, 'value') ?? getOwnText(rating) ?? getText(root, 'communityrating');
  const value = parseNumber(text, 0, scale);
  return value ? Math.round((value / scale) * MAX_RATING * 10) / 10 : null;
}

/** Accepts "95", "95 min" and "1h 35min". */
function parseRuntimeMin(text) {
  const hoursAndMinutes = /^(\d+) ?(?:h[a-z]*|:) ?(\d+)?/i.exec(text ?? '');
  if (!hoursAndMinutes) return parseInteger(text, 1);
  return Number(hoursAndMinutes[1]) * 60 + Number(hoursAndMinutes[2] ?? 0);
}

/** Reduces "Rated PG-13" and "US:PG-13 / US:Rated PG-13" to the certificate. */
function parseContentRating(text) {
  return (
    text
      ?.split(' / ')[0]
      .replace(/^[^:]*:/, '')
      .replace(/^Rated /i, '')
      .trim() || null
  );
}

/**
 * Maps the root element of an NFO, as fast-xml-parser returns it, to a record.
 *
 * @returns {NfoRecord}
 */
export function readRecord(root, kind) {
  const date = getText(
    root,
    ...(kind === 'episode' ? ['aired', 'premiered'] : ['premiered', 'releasedate', 'aired']),
  );
  const isEpisode = kind === 'episode';
  return {
    kind,
    name: getText(root, 'title', 'localtitle', 'name', 'originaltitle'),
    originalName: getText(root, 'originaltitle'),
    year:
      parseInteger(getText(root, 'year'), MIN_YEAR) ?? parseInteger(/\d{4}/.exec(date ?? '')?.[0], MIN_YEAR),
    releaseDate: /^\d{4}-\d\d-\d\d/.exec(date ?? '')?.[0] ?? null,
    overview: getText(root, 'plot', 'outline') ?? '',
    rating: getRating(root),
    runtimeMin: parseRuntimeMin(getText(root, 'runtime')),
    contentRating: parseContentRating(getText(root, 'mpaa', 'certification')),
    collectionName: getText(root.set?.[0], 'name') ?? getText(root, 'set'),
    genres: listTexts(root, 'genre'),
    cast: [...new Set((root.actor ?? []).map((actor) => getText(actor, 'name')).filter(Boolean))],
    directors: listTexts(root, 'director'),
    writers: listTexts(root, 'credits', 'writer'),
    studios: listTexts(root, 'studio'),
    countries: listTexts(root, 'country'),
    tags: listTexts(root, 'tag'),
    seasonNumber: isEpisode ? parseInteger(getText(root, 'season'), 0) : null,
    episodeNumber: isEpisode ? parseInteger(getText(root, 'episode'), 0) : null,
  };
}
