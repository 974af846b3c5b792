import { z } from 'zod';
import { timestampSchema } from '../common/schemas.js';

const MAX_BATCH_SIZE = 500;
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

const secondsSchema = z.int32().min(0);
const scopeSchema = z.enum(['watchlist', 'full']);

/** Parses to epoch milliseconds, because PostgreSQL rejects some offsets that ISO 8601 allows. */
const changeTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text))
  .refine((timeMs) => timeMs >= 0, 'Expected a time in 1970 or later')
  .refine((timeMs) => timeMs <= Date.now() + MAX_CLOCK_SKEW_MS, {
    error: `Expected a time at most ${MAX_CLOCK_SKEW_MS} ms after serverTime`,
    params: { code: 'timestampInFuture' },
  });

const playbackChangeSchema = z
  .object({
    fileId: z.guid(),
    positionSec: secondsSchema,
    durationSec: secondsSchema,
    seen: z.boolean(),
    updatedAt: changeTimeSchema,
  })
  .meta({ id: 'PlaybackChange' });

const listChangeSchema = z
  .object({
    itemId: z.guid(),
    list: z.enum(['watchlist', 'liked']),
    updatedAt: changeTimeSchema,
    deleted: z.boolean(),
  })
  .meta({ id: 'ListChange' });

/** Runs before the changes are validated, so that an oversized batch is refused at once. */
function checkBatchSize(body, context) {
  const fields = ['playbackStates', 'listEntries'].filter((field) => Array.isArray(body?.[field]));
  const changeCount = fields.reduce((count, field) => count + body[field].length, 0);
  if (changeCount > MAX_BATCH_SIZE) {
    const message = `Expected at most ${MAX_BATCH_SIZE} changes in a batch: changeCount=${changeCount}`;
    fields.forEach((field) => context.addIssue({ code: 'custom', path: [field], message }));
  }
  return body;
}

const changesSchema = z
  .object({
    playbackStates: z.array(playbackChangeSchema).default([]),
    listEntries: z.array(listChangeSchema).default([]),
  })
  .meta({ id: 'SyncBatch', description: `At most ${MAX_BATCH_SIZE} changes in both arrays together.` });

export const batchSchema = z.preprocess(checkBatchSize, z.compile(changesSchema));

export const pushReplySchema = z
  .object({ scope: scopeSchema, serverTime: timestampSchema })
  .meta({ id: 'PushReply' });

export const pullQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(1000).default(500),
});

const playbackStateSchema = playbackChangeSchema
  .extend({ updatedAt: timestampSchema, deviceId: z.string() })
  .meta({ id: 'PlaybackState' });

const listEntrySchema = listChangeSchema.extend({ updatedAt: timestampSchema }).meta({ id: 'ListEntry' });

export const pageSchema = pushReplySchema
  .extend({
    playbackStates: z.array(playbackStateSchema),
    listEntries: z.array(listEntrySchema),
    cursor: z.int().describe('The value of since for the next pull.'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'SyncPage' });
