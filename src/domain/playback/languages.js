import { iso6392 } from 'iso-639-2';

/** Codes that name no language: undetermined, multiple, uncoded and no linguistic content. */
const NON_LANGUAGE_CODES = new Set(['und', 'mul', 'mis', 'zxx']);

let languagesByKey = null;

/** Indexes every language by its two-letter code, its three-letter codes and its English names. */
function buildLanguageIndex() {
  const index = new Map();
  for (const entry of iso6392.filter(({ iso6392B }) => !NON_LANGUAGE_CODES.has(iso6392B))) {
    const names = entry.name.split('; ').map((name) => name.split(/,| \(/)[0]);
    const language = { code: entry.iso6391 ?? entry.iso6392B, name: names[0] };
    for (const key of [entry.iso6391, entry.iso6392B, entry.iso6392T, ...names].filter(Boolean)) {
      // "French, Old" shares its short name with French, which has the two-letter code.
      if (entry.iso6391 || !index.has(key.toLowerCase())) index.set(key.toLowerCase(), language);
    }
  }
  return index;
}

function findLanguage(tag) {
  languagesByKey ??= buildLanguageIndex();
  return languagesByKey.get(tag?.trim().toLowerCase().split(/[-_,]/)[0]);
}

/** Returns "fr" for "fr", "fre", "fra", "fr-CA" and "French", and null when `tag` names no language. */
export function normalizeLanguage(tag) {
  return findLanguage(tag)?.code ?? null;
}

/** Returns the English name of the language that `tag` names, or null. */
export function getLanguageName(tag) {
  return findLanguage(tag)?.name ?? null;
}

const SUBTITLE_FLAG_PATTERN = /^(?:forced|sdh|cc|default|full|foreign)$/i;
/** A word after a plain space belongs to the title. */
const LAST_WORD_PATTERN = /(?:^|[_[(-] ?)([a-z]+)[\])]?$/i;
const REGION_SUFFIX_PATTERN = /(?<=\b[a-z]{2})[-_][A-Za-z]{2,4}$/;

/** Returns the language at the end of a subtitle file's name: "Low Tide.pt-BR.forced.srt", "2_English.srt". */
export function getSubtitleFileLanguage(fileName) {
  const parts = fileName.split('.').slice(0, -1);
  const lastPart = parts.findLast((part) => !SUBTITLE_FLAG_PATTERN.test(part)) ?? '';
  const word = lastPart.replace(REGION_SUFFIX_PATTERN, '').match(LAST_WORD_PATTERN)?.[1] ?? '';
  // A capitalised short word ends a title ("Let.It.Be.srt"); a code is written in one case.
  return /^[A-Z][a-z]{1,2}$/.test(word) ? null : normalizeLanguage(word);
}
