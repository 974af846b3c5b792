import { LANGUAGE_TAG, RELEASE_TAG } from './vocabulary';

/** The limit of common file systems. It also bounds the work of every pattern. */
const MAX_SEGMENT_LENGTH = 255;

const SITE_PREFIX = /^(?:www\.[\w.-]+ +-|\([\w.-]+\.(?:com|net|org)\)) */i;
const LANGUAGE_PREFIX = new RegExp(`^(?=[a-z]{3}[ ._])${LANGUAGE_TAG}[ ._]-[ ._](?=[a-z]{2})`, 'i');
const GROUP_PREFIX = /^\[[^\]]*\][ ._-]*(?:\[[^\]]*\][ ._](?=[a-z]))?(?=[^ ._(-])(?!\d{4}\b[ .]\d{3,4}p)/i;
const WORD_SEPARATORS = /[._]/g;
const FIRST_RELEASE_TAG = new RegExp(`[ ([{-]${RELEASE_TAG}(?=x26|[^a-z\\d]|$)`, 'i');
const EDGE_PUNCTUATION = /^[ ,:)\]–-]+|[ ,:([{–-]+$/g;
const DOTS_OUTSIDE_DECIMALS = /(?<!\b\d)\.|\.(?!\d\b)/g;

/**
 * @typedef {object} Segment A directory name, or a file name without its extension.
 * @property {string} source The name without a leading site, language or release group.
 * @property {string} text `source` with spaces for dots and underscores, at the same indexes.
 * @property {boolean} hasGroup Whether the name began with a release group: "[Group] Name".
 * @property {number} tagIndex The index of the first release tag, or the length of `text`.
 * @property {boolean} hasTags
 */

/**
 * @param {string} name
 * @returns {Segment}
 */
export function parseSegment(name) {
  const unprefixed = name
    .slice(0, MAX_SEGMENT_LENGTH)
    .replaceAll('【', '[')
    .replaceAll('】', ']')
    .replace(SITE_PREFIX, '')
    .replace(LANGUAGE_PREFIX, '');
  const source = unprefixed.replace(GROUP_PREFIX, '');
  const text = source.replace(WORD_SEPARATORS, ' ');
  const tagIndex = text.search(FIRST_RELEASE_TAG);
  return {
    source,
    text,
    hasGroup: source !== unprefixed,
    tagIndex: tagIndex === -1 ? text.length : tagIndex,
    hasTags: tagIndex !== -1,
  };
}

/**
 * Returns a range of `segment` as a display name. Dots stay where the name already has spaces.
 *
 * @param {Segment} segment
 * @param {number} startIndex
 * @param {number} endIndex
 * @returns {string}
 */
export function sliceName({ source }, startIndex, endIndex) {
  const name = source.slice(startIndex, endIndex).replaceAll('_', ' ');
  const isDotted = !name.trim().includes(' ');
  return (isDotted ? name.replace(DOTS_OUTSIDE_DECIMALS, ' ') : name.replace(/^\.|\.\(?$/g, ''))
    .replace(/ {2,}/g, ' ')
    .replace(EDGE_PUNCTUATION, '');
}
