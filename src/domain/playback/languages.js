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
  return languagesByKey.get(tag?.trim().toLowerCase().split(/[-_]/)[0]);
}

/** Returns "fr" for "fr", "fre", "fra", "fr-CA" and "French", and null when `tag` names no language. */
export function normalizeLanguage(tag) {
  return findLanguage(tag)?.code ?? null;
}

/** Returns the English name of the language that `tag` names, or null. */
export function getLanguageName(tag) {
  return findLanguage(tag)?.name ?? null;
}
