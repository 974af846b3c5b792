import { normalizeName } from '../naming/normalizeName';

const MAX_YEAR_DIFFERENCE = 1;

function getYearDifference(title, result) {
  if (title.year === null) return 0;
  return result.year === null ? Infinity : Math.abs(title.year - result.year);
}

/**
 * Returns the search result that matches `title`, or null. The normalised names must be equal and the years at
 * most one apart; the closest year wins, then the provider's order.
 */
export function findMatch(title, results) {
  const nameKey = normalizeName(title.name);
  const matches = results
    .filter((result) => result.kind === title.kind && normalizeName(result.name) === nameKey)
    .filter((result) => getYearDifference(title, result) <= MAX_YEAR_DIFFERENCE)
    .sort((left, right) => getYearDifference(title, left) - getYearDifference(title, right));
  return matches[0] ?? null;
}
