import { foldText } from './foldText';
import { YEAR } from './vocabulary';

/**
 * The kinds of extras, with their directory names and file name suffixes. An ambiguous word also
 * occurs in ordinary names ("Shorts/", "the-big-short"), so it counts only next to a year.
 */
const EXTRA_TYPES = [
  { type: 'sample', directories: ['sample', 'samples'], suffix: 'sample' },
  { type: 'trailer', directories: ['trailers'], suffix: 'trailer' },
  { type: 'featurette', directories: ['featurettes'], suffix: 'featurette' },
  { type: 'behindTheScenes', directories: ['behind the scenes'], suffix: 'behindthescenes' },
  { type: 'deletedScene', directories: ['deleted scenes'], suffix: 'deleted' },
  { type: 'extra', directories: ['extras', 'bonus', 'special features'], suffix: 'extra' },
  { type: 'interview', directories: ['interviews'], suffix: 'interview', isAmbiguous: true },
  { type: 'scene', directories: ['scenes', 'clips'], suffix: 'scene', isAmbiguous: true },
  { type: 'short', directories: ['shorts'], suffix: 'short', isAmbiguous: true },
  { type: 'extra', directories: ['other'], suffix: 'other', isAmbiguous: true },
];

const TYPES_BY_SUFFIX = new Map(EXTRA_TYPES.map((entry) => [entry.suffix, entry]));
const TYPES_BY_DIRECTORY = new Map(
  EXTRA_TYPES.flatMap((entry) => entry.directories.map((name) => [name, entry])),
);
/** "S01E05 - Trailer" and "S01E05.The.Sample" are episode names, so the separators are strict. */
const SUFFIX = /(?:^|-|(?<=\)) - |[._](?=sample|trailer))([A-Za-z]+) ?\d?$/;
const TITLE_YEAR = new RegExp(`\\(${YEAR}\\)|\\.${YEAR}\\.`);

function findExtraByDirectory(baseName, directoryNames) {
  const directoryName = directoryNames.at(-1)?.toLowerCase();
  const entry = TYPES_BY_DIRECTORY.get(directoryName);
  if (!entry) return null;
  if (entry.isAmbiguous && !TITLE_YEAR.test(directoryNames.at(-2) ?? '')) return null;
  // "Extras/Extras S01E01" is a series of that name.
  if (foldText(baseName).startsWith(`${directoryName} s0`)) return null;
  return { type: entry.type, baseName, directoryNames: directoryNames.slice(0, -1), isNested: true };
}

function findExtraBySuffix(baseName, directoryNames) {
  const match = SUFFIX.exec(baseName);
  const entry = match && TYPES_BY_SUFFIX.get(match[1].toLowerCase());
  if (!entry) return null;
  const needsYear = entry.isAmbiguous || match.index === 0;
  if (needsYear && !TITLE_YEAR.test(`${directoryNames.at(-1)}/${baseName}`)) return null;
  const titleName = baseName.slice(0, match.index);
  return { type: entry.type, baseName: titleName, directoryNames, isNested: false };
}

/**
 * Recognises a trailer, sample or other extra, and returns the path without the marker.
 *
 * @param {string} baseName A file name without its extension.
 * @param {string[]} directoryNames
 * @returns {{ type: string, baseName: string, directoryNames: string[], isNested: boolean }|null}
 *   `isNested` is true for a file in a directory of extras.
 */
export function findExtra(baseName, directoryNames) {
  return findExtraByDirectory(baseName, directoryNames) ?? findExtraBySuffix(baseName, directoryNames);
}
