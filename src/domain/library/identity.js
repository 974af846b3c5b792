import { bytesToHex } from '@noble/hashes/utils.js';
import { v5 as createNameUuid } from 'uuid';
import { normalizeName } from '../naming/normalizeName';
import { getStem } from '../paths';
import { areDurationsSimilar } from '../resume';

// Devices agree on ids only while these constants and the formats below stay as they are.
const TITLE_NAMESPACE = '7b0f3c1e-5d44-4a6b-9c58-2f6e1a8d90b3';
export const FILE_ID_SAMPLE_BYTES = 64 * 1024;

const FEATURE_LENGTH_SEC = 40 * 60;

/** Returns the bytes that a file id is hashed from: the size as 64 bits big-endian, then both samples. */
export function createFileIdInput(sizeBytes, headBytes, tailBytes) {
  const input = new Uint8Array(8 + headBytes.length + tailBytes.length);
  new DataView(input.buffer).setBigUint64(0, BigInt(sizeBytes));
  input.set(headBytes, 8);
  input.set(tailBytes, 8 + headBytes.length);
  return input;
}

/** Formats the first 16 bytes of a SHA-256 digest as a version 8 UUID. */
export function formatFileId(digest) {
  const bytes = Uint8Array.from(digest.subarray(0, 16));
  bytes[6] = (bytes[6] & 0x0f) | 0x80;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Returns the list id that every device derives from the same kind, name and year. */
export function deriveNameItemId({ kind, nameKey, year }) {
  return createNameUuid(`${kind}/${nameKey}/${year ?? ''}`, TITLE_NAMESPACE);
}

/** Returns the list id that every device derives from the same match. */
export function deriveProviderItemId(providerId) {
  return createNameUuid(`provider/${providerId}`, TITLE_NAMESPACE);
}

/**
 * @typedef {object} TitleIdentity
 * @property {'movie' | 'series' | 'video' | 'extra'} kind
 * @property {string} name
 * @property {string} nameKey The normalised name; `''` if files must not be grouped by it.
 * @property {number | null} year
 */

/** @returns {TitleIdentity} */
export function createTitleIdentity({ kind, name, year = null }) {
  return { kind, name, year, nameKey: kind === 'movie' || kind === 'series' ? normalizeName(name) : '' };
}

/** Returns the title that the parsed `path` names. A path without a usable name is shown under its file name. */
export function getPathIdentity(path, parsed) {
  const name = getStem(path).normalize('NFC');
  if (parsed.extraType) return createTitleIdentity({ kind: 'extra', name });
  if (parsed.isCameraClip) return createTitleIdentity({ kind: 'video', name });
  const kind = parsed.kind === 'episode' ? 'series' : 'movie';
  return parsed.name ? createTitleIdentity({ ...parsed, kind }) : { kind, name, nameKey: '', year: null };
}

/** Returns the columns that place a file within its title. Episodes by air date form a season per year. */
export function getFilePlacement(parsed) {
  const isEpisode = parsed.kind === 'episode' && !parsed.extraType;
  const defaultSeasonNumber = parsed.airDate ? Number(parsed.airDate.slice(0, 4)) : 1;
  return {
    seasonNumber: isEpisode ? (parsed.seasonNumber ?? defaultSeasonNumber) : null,
    episodeNumbers: isEpisode ? parsed.episodeNumbers : [],
    airDate: isEpisode ? parsed.airDate : null,
    episodeName: parsed.episodeName ?? null,
    edition: parsed.edition ?? null,
    partNumber: parsed.extraType ? null : (parsed.partNumber ?? null),
    extraType: parsed.extraType ?? null,
    ownerNameKey: parsed.extraType ? normalizeName(parsed.name ?? '') : null,
    ownerYear: parsed.extraType ? parsed.year : null,
  };
}

/**
 * Returns the id of the title that `identity` names, or null. A series also matches when one side lacks the year,
 * provided that only one does.
 *
 * @param {TitleIdentity} identity
 * @param {{ titleId: string, year: number | null, titleYear: number | null }[]} keys Those with the same kind and name.
 */
export function findTitleIdByKeys({ kind, year }, keys) {
  const exactKey = keys.find((key) => key.year === year);
  if (exactKey || kind !== 'series') return exactKey?.titleId ?? null;
  const compatibleKeys = keys.filter(
    ({ titleYear }) => year === null || titleYear === null || titleYear === year,
  );
  const titleIds = new Set(compatibleKeys.map(({ titleId }) => titleId));
  return titleIds.size === 1 ? compatibleKeys[0].titleId : null;
}

/** Tells whether the name says no more than `clip.mp4` does, so that it cannot identify a movie. */
export function isAmbiguousName({ kind, year, partNumber, edition, extraType }) {
  return kind === 'movie' && !year && !partNumber && !edition && !extraType;
}

/** Tells whether a file with an ambiguous name is a version of the movie that has `titleFiles`. */
export function isVersionOf({ durationSec }, titleFiles) {
  return (
    durationSec >= FEATURE_LENGTH_SEC &&
    titleFiles.some((file) => areDurationsSimilar(durationSec, file.durationSec))
  );
}
