import { foldText } from './foldText';

const LEADING_ARTICLE = /^(?:the|an?) +(?=\S)/i;

/**
 * Returns the key that orders `name` alphabetically: folded, without a leading English article.
 *
 * @param {string} name
 * @returns {string}
 */
export function getSortName(name) {
  return foldText(name.trim().replace(LEADING_ARTICLE, '')) || name;
}
