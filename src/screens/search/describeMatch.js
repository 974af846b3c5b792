import { hasAllTerms } from '../../domain/search/searchDocument';

const PREFIXES = { cast: 'With ', director: 'Directed by ', episode: 'Episode: ', fileName: 'File: ' };
const LEADING_WORD_COUNT = 2;

function excerptOverview(overview, terms) {
  const words = overview.split(/\s+/);
  const matchIndex = words.findIndex((word) => terms.some((term) => hasAllTerms(word, [term])));
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  return `${startIndex > 0 ? '…' : ''}${words.slice(startIndex, startIndex + 16).join(' ')}`;
}

/** Puts a result of `search.explainMatch` into one line that begins near the match. */
export function describeMatch({ field, text }, terms) {
  return field === 'overview' ? excerptOverview(text, terms) : `${PREFIXES[field]}${text}`;
}
