import { foldText } from '../naming/foldText';

/** Thai, kana, Han and Hangul: scripts in which a searched word can begin at any character. */
const UNSPACED_CHARACTER = '[\\u0e00-\\u0e7f\\u3005-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3]';
const UNSPACED_RUNS = new RegExp(`${UNSPACED_CHARACTER}+`, 'g');
const STARTS_UNSPACED = new RegExp(`^${UNSPACED_CHARACTER}`);
const MAX_QUERY_TERMS = 24;

function listBigrams(run) {
  return Array.from({ length: run.length - 1 }, (_, index) => run.slice(index, index + 2));
}

/**
 * Returns the space-separated terms under which `text` is indexed. A run of unspaced script
 * becomes its bigrams and its last character, so that every character begins a term.
 *
 * @param {string} text
 * @returns {string}
 */
export function getIndexTerms(text) {
  return foldText(text).replace(UNSPACED_RUNS, (run) => ` ${listBigrams(run).join(' ')} ${run.at(-1)} `);
}

/**
 * Returns the terms that a title must all have, each as the prefix of an indexed term. They hold
 * only letters, marks and digits, so nothing in `query` is search syntax.
 *
 * @param {string} query
 * @returns {string[]}
 */
export function getQueryTerms(query) {
  const terms = foldText(query)
    .replace(UNSPACED_RUNS, (run) => ` ${run.length === 1 ? run : listBigrams(run).join(' ')} `)
    .split(' ');
  return [...new Set(terms.filter(Boolean))].slice(0, MAX_QUERY_TERMS);
}

/**
 * Splits `text` into runs that are alternately outside and inside a match of `terms`.
 *
 * @param {string} text
 * @param {string[]} terms From getQueryTerms.
 * @returns {{ text: string, isMatch: boolean }[]}
 */
export function splitByMatches(text, terms) {
  const characters = [...text.normalize('NFC')];
  let folded = '';
  const characterIndexes = [];
  characters.forEach((character, index) => {
    // Folding between two letters keeps the space that a separator becomes.
    const foldedCharacter = foldText(`a${character}0`).slice(1, -1);
    folded += foldedCharacter;
    characterIndexes.push(...Array(foldedCharacter.length).fill(index));
  });

  const isMatch = characters.map(() => false);
  for (const term of terms) {
    for (let index = folded.indexOf(term); index !== -1; index = folded.indexOf(term, index + 1)) {
      const isWordStart = index === 0 || folded[index - 1] === ' ' || STARTS_UNSPACED.test(term);
      if (isWordStart)
        isMatch.fill(true, characterIndexes[index], characterIndexes[index + term.length - 1] + 1);
    }
  }

  const runs = [];
  characters.forEach((character, index) => {
    if (runs.at(-1)?.isMatch === isMatch[index]) runs.at(-1).text += character;
    else runs.push({ text: character, isMatch: isMatch[index] });
  });
  return runs;
}
