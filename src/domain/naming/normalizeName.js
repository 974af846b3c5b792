import { foldText } from './foldText';

const SPACES_OUTSIDE_NUMBERS = /(?<!\d) | (?!\d)/g;

/**
 * Returns the key under which two spellings of a name are equal: "Spider-Man" and "spiderman".
 * Synced ids derive from it, so its output for a given `name` must never change.
 *
 * @param {string} name
 * @returns {string} Not empty unless `name` is blank.
 */
export function normalizeName(name) {
  const key = foldText(name.replaceAll('&', ' and ')).replace(SPACES_OUTSIDE_NUMBERS, '');
  return key || name.normalize('NFC').trim();
}
