const MAX_RATING = 10;
const MIN_YEAR = 1850;

/**
 * @typedef {object} NfoRecord
 * @property {'movie'|'series'|'episode'} kind
 * @property {string|null} name
 * @property {number|null} year
 * @property {string|null} releaseDate YYYY-MM-DD.
 * @property {string} overview
 * @property {number|null} rating From 0 to 10.
 * @property {number|null} runtimeMin
 * @property {string|null} certification
 * @property {string[]} genres
 * @property {{ name: string, role?: string }[]} castMembers
 * @property {string|null} originalLanguage ISO 639-1.
 * @property {string[]} directors
 * @property {string[]} studios
 * @property {string[]} countries
 * @property {number|null} seasonNumber Episodes only.
 * @property {number|null} episodeNumber Episodes only.
 */

const getOwnText = (element) => element?.['#text']?.replaceAll('\u00a0', ' ').trim().normalize('NFC') || null;

/** Returns the text of the first child among `tagNames` that has any. */
function getText(element, ...tagNames) {
  return tagNames.map((tagName) => getOwnText(element?.[tagName]?.[0])).find(Boolean) ?? null;
}

/** Kodi writes one element for each value; older scrapers join the values with " / ". */
function listTexts(element, tagName) {
  const values = (element[tagName] ?? []).flatMap(
    (child) => getOwnText(child)?.split(/\s+\/\s+|\s*\|\s*/) ?? [],
  );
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
function parseCertification(text) {
  return (
    text
      ?.split(' / ')[0]
      .replace(/^[^:]*:/, '')
      .replace(/^Rated /i, '')
      .trim() || null
  );
}

function listCastMembers(root) {
  const members = (root.actor ?? [])
    .map((actor) => ({ name: getText(actor, 'name'), role: getText(actor, 'role') ?? undefined }))
    .filter(({ name }) => name);
  return [...new Map(members.map((member) => [member.name, member])).values()];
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
    year:
      parseInteger(getText(root, 'year'), MIN_YEAR) ?? parseInteger(/\d{4}/.exec(date ?? '')?.[0], MIN_YEAR),
    releaseDate: /^\d{4}-\d\d-\d\d/.exec(date ?? '')?.[0] ?? null,
    overview: getText(root, 'plot', 'outline') ?? '',
    rating: getRating(root),
    runtimeMin: parseRuntimeMin(getText(root, 'runtime')),
    certification: parseCertification(getText(root, 'mpaa', 'certification')),
    genres: listTexts(root, 'genre'),
    castMembers: listCastMembers(root),
    originalLanguage: /^[a-z]{2}\b/.exec(getText(root, 'originallanguage')?.toLowerCase() ?? '')?.[0] ?? null,
    directors: listTexts(root, 'director'),
    studios: listTexts(root, 'studio'),
    countries: listTexts(root, 'country'),
    seasonNumber: isEpisode ? parseInteger(getText(root, 'season'), 0) : null,
    episodeNumber: isEpisode ? parseInteger(getText(root, 'episode'), 0) : null,
  };
}
