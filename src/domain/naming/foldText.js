const PLAIN_ASCII = /^[ -~]*$/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’‘`ʼ]/g;
const ASCII_SEPARATORS = /[^a-z0-9]+/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const UNDECOMPOSED_LETTERS = /[ßæœøłđıς]/g;

/**
 * Returns the words of `text` in lower case, without accents or punctuation, separated by single
 * spaces. Marks that change a word, such as Japanese voicing and Indic vowel signs, are kept.
 *
 * @param {string} text
 * @returns {string}
 */
export function foldText(text) {
  if (PLAIN_ASCII.test(text)) {
    return text.toLowerCase().replace(APOSTROPHES, '').replace(ASCII_SEPARATORS, ' ').trim();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter])
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim()
    .normalize('NFC');
}
