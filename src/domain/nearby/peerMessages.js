import { z } from 'zod';

import { castCommandSchema } from './castMessages';
import { deviceNameSchema, portSchema } from './pairingLink';

export const MAX_READ_BYTES = 1024 * 1024;
export const MAX_SEARCH_LENGTH = 200;
export const SHARED_TITLE_PAGE_SIZE = 60;

const idSchema = z.string().min(1).max(1000);
const countSchema = z.number().int().nonnegative();

export const deviceIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** What each device tells the other while pairing. */
export const peerIdentitySchema = z.object({
  id: deviceIdSchema,
  name: deviceNameSchema,
  formFactor: z.enum(['phone', 'tablet']),
});

export const sharedTitleSchema = z.object({
  id: idSchema,
  name: z.string(),
  caption: z.string(),
  hasPoster: z.boolean(),
});

export const sharedVideoSchema = z.object({
  fileId: idSchema,
  name: z.string(),
  seasonNumber: countSchema.nullable(),
  episodeNumber: countSchema.nullable(),
  durationSec: z.number().nonnegative().nullable(),
});

const sharedFileSchema = z.object({
  fileId: z.uuid(),
  name: z.string(),
  caption: z.string(),
  container: z.string().regex(/^[a-z0-9]{1,8}$/),
  durationSec: z.number().nonnegative().nullable(),
  sizeBytes: countSchema,
  subtitles: z.array(z.object({ id: idSchema, label: z.string(), language: z.string().nullable() })),
});

/** The parameters of each method that a paired device may call. */
export const PARAMETER_SCHEMAS = {
  getInfo: z.object({}),
  listTitles: z.object({ text: z.string().max(MAX_SEARCH_LENGTH), offset: countSchema }),
  getTitle: z.object({ titleId: idSchema }),
  readPoster: z.object({ titleId: idSchema }),
  getFile: z.object({ fileId: idSchema }),
  readFile: z.object({ fileId: idSchema, offset: countSchema, length: countSchema.max(MAX_READ_BYTES) }),
  readSubtitle: z.object({ fileId: idSchema, subtitleId: idSchema }),
  loadCast: z.object({
    file: sharedFileSchema,
    startSec: z.number().nonnegative(),
    speed: z.number().positive().max(4),
    port: portSchema,
  }),
  sendCastCommand: z.object({ command: castCommandSchema }),
  getCastStatus: z.object({}),
};

/** The JSON results that a client validates before it uses them. */
export const RESULT_SCHEMAS = {
  getInfo: z.object({ acceptsCasts: z.boolean(), videoCount: countSchema.nullable() }),
  listTitles: z.object({ titles: z.array(sharedTitleSchema), nextOffset: countSchema.nullable() }),
  getTitle: sharedTitleSchema.extend({ overview: z.string(), videos: z.array(sharedVideoSchema) }),
  getFile: sharedFileSchema,
  readSubtitle: z.array(z.object({ startSec: z.number(), endSec: z.number(), text: z.string() })),
  loadCast: z.object({ hasOwnCopy: z.boolean() }),
};
