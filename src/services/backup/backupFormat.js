import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { AppError } from '../../domain/AppError';
import { exportedCollectionSchema } from '../../domain/search/collections';
import { settingsSchema } from '../../domain/settings';
import { sourceBackupSchema } from '../sources/createSourceBackup';

const FORMAT_NAME = 'kinora-backup';
const FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 256 * 1024 * 1024;

const count = z.int().nonnegative();
const text = z.string().nullish();
const names = z.array(z.string()).nullish();

/** Only a web address: a path could name any file in the app's storage, and the poster travels as bytes. */
const artworkUrl = z
  .string()
  .regex(/^(https?:\/)?\//)
  .nullish();

const metadataSchema = z.object({
  providerId: text,
  name: text,
  year: z.int().nullish(),
  overview: text,
  poster: artworkUrl,
  backdrop: artworkUrl,
  genres: names,
  rating: z.number().nullish(),
  runtimeMin: z.number().nullish(),
  castMembers: z.array(z.object({ name: z.string(), role: text })).nullish(),
  directors: names,
  studios: names,
  countries: names,
  originalLanguage: text,
  certification: text,
  episodes: z
    .array(
      z.object({
        seasonNumber: count,
        episodeNumber: count.nullish(),
        airDate: text,
        name: text,
        overview: text,
        still: artworkUrl,
      }),
    )
    .nullish(),
});

const trackSchema = z.object({ codec: text, channels: count.nullish(), language: text }).loose();

/** A file with what probing found, so that it can wait, hidden, until a scan or import brings it. */
const fileSchema = z.object({
  id: z.guid(),
  path: z.string(),
  isLinkManual: z.boolean(),
  seasonNumber: count.nullable(),
  episodeNumbers: z.array(count),
  airDate: text,
  episodeName: text,
  edition: text,
  partNumber: count.nullable(),
  addedAt: count,
  sizeBytes: count,
  container: z.string(),
  durationSec: count.nullable(),
  width: count.nullable(),
  height: count.nullable(),
  rotation: z.number(),
  videoCodec: text,
  hdrTransfer: text,
  audioTracks: z.array(trackSchema),
  subtitleTracks: z.array(trackSchema),
  chapters: z.array(z.object({ name: z.string(), startSec: z.number() })),
});

const correctedTitleSchema = z.object({
  kind: z.enum(['movie', 'series', 'video']),
  parsedName: z.string(),
  parsedYear: z.int().nullable(),
  keys: z.array(z.object({ itemId: z.guid(), kind: z.string(), nameKey: text, year: z.int().nullable() })),
  files: z.array(fileSchema).min(1),
  metadata: metadataSchema.nullable(),
  poster: z.object({ extension: z.string().regex(/^[a-z0-9]{1,8}$/), base64: z.base64() }).nullable(),
});

const contentSchema = z.object({
  // Not `settingsSchema.partial()`, which would fill in the defaults.
  settings: z.object(
    Object.fromEntries(
      Object.entries(settingsSchema.shape).map(([key, schema]) => [key, schema.unwrap().optional()]),
    ),
  ),
  playbackStates: z.array(
    z.object({
      fileId: z.string(),
      positionSec: count,
      durationSec: count,
      seen: z.boolean(),
      updatedAt: count,
    }),
  ),
  listEntries: z.array(
    z.object({
      itemId: z.string(),
      list: z.enum(['watchlist', 'liked']),
      deleted: z.boolean(),
      updatedAt: count,
    }),
  ),
  collections: z.array(exportedCollectionSchema),
  sources: z.array(sourceBackupSchema),
  deviceDirectories: z.array(sourceBackupSchema.omit({ id: true, label: true })),
  correctedTitles: z.array(correctedTitleSchema),
});

/** @typedef {z.infer<typeof contentSchema>} BackupContent */

const computeChecksum = async (content, crypto) =>
  bytesToHex(await crypto.hashSha256(new TextEncoder().encode(JSON.stringify(content))));

/** Returns the bytes of a backup file. Only the fields that the schema names are written. */
export async function encodeBackup(rawContent, { crypto, clock }) {
  const content = contentSchema.parse(rawContent);
  const header = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: new Date(clock.now()).toISOString(),
  };
  return new TextEncoder().encode(
    JSON.stringify({ ...header, sha256: await computeChecksum(content, crypto), content }),
  );
}

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch (error) {
    const code = json.slice(0, 100).includes(FORMAT_NAME) ? 'backupDamaged' : 'notBackup';
    throw new AppError(code, `The file is not JSON: ${error.message}`);
  }
}

/**
 * Rejects with `notBackup`, `backupTooNew` or `backupDamaged`.
 *
 * @returns {Promise<{ createdAt: number, content: BackupContent }>}
 */
export async function decodeBackup(bytes, { crypto }) {
  const file = parseJson(new TextDecoder().decode(bytes));
  if (file?.format !== FORMAT_NAME) throw new AppError('notBackup', `Not a backup: format=${file?.format}`);
  if (file.version > FORMAT_VERSION) {
    throw new AppError(
      'backupTooNew',
      `Unsupported backup: version=${file.version}, supportedVersion=${FORMAT_VERSION}`,
    );
  }
  const { data: content, error } = contentSchema.safeParse(file.content);
  if (error) throw new AppError('backupDamaged', `Invalid backup: ${z.prettifyError(error)}`);
  const createdAt = Date.parse(file.createdAt);
  if (
    file.version !== FORMAT_VERSION ||
    Number.isNaN(createdAt) ||
    file.sha256 !== (await computeChecksum(file.content, crypto))
  ) {
    throw new AppError(
      'backupDamaged',
      `The header does not match the content: version=${file.version}, sha256=${file.sha256}`,
    );
  }
  return { createdAt, content };
}
