import { z } from 'zod';

const MAX_TRACK_COUNT = 200;

const secondsSchema = z.number().nonnegative();
const speedSchema = z.number().positive().max(4);
const volumeSchema = z.number().min(0).max(1);
const trackIdSchema = z.string().max(1000);
const tracksSchema = z
  .array(z.object({ id: trackIdSchema, label: z.string().max(500) }))
  .max(MAX_TRACK_COUNT);

/**
 * Every command sets an absolute value, so a command that is delivered twice does no harm.
 *
 * @typedef {z.infer<typeof castCommandSchema>} CastCommand
 */
export const castCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['play', 'pause', 'stop']) }),
  z.object({ type: z.literal('seek'), positionSec: secondsSchema }),
  z.object({ type: z.literal('setSpeed'), speed: speedSchema }),
  z.object({ type: z.literal('setVolume'), volume: volumeSchema }),
  z.object({ type: z.literal('selectAudio'), trackId: trackIdSchema }),
  z.object({ type: z.literal('selectSubtitle'), trackId: trackIdSchema.nullable() }),
]);

/**
 * What a target reports about the file that this device loaded. `stopped` also covers a target
 * that has moved on to something else. A null field is one that the target does not know.
 *
 * @typedef {z.infer<typeof castStatusSchema>} CastStatus
 */
export const castStatusSchema = z.object({
  state: z.enum(['loading', 'playing', 'paused', 'ended', 'stopped', 'failed']),
  positionSec: secondsSchema.nullable().default(null),
  durationSec: secondsSchema.nullable().default(null),
  speed: speedSchema.default(1),
  volume: volumeSchema.nullable().default(null),
  audioTracks: tracksSchema.default([]),
  audioTrackId: trackIdSchema.nullable().default(null),
  subtitleTracks: tracksSchema.default([]),
  subtitleTrackId: trackIdSchema.nullable().default(null),
});

/** Returns a complete `CastStatus` from the fields that a target knows. */
export function createCastStatus(fields) {
  return castStatusSchema.parse(fields);
}

/** Returns the status that a target will report once it has obeyed `command`. */
export function predictCastStatus(status, command) {
  switch (command.type) {
    case 'play':
      return { ...status, state: 'playing' };
    case 'pause':
      return { ...status, state: 'paused' };
    case 'stop':
      return { ...status, state: 'stopped' };
    case 'seek':
      return { ...status, positionSec: command.positionSec };
    case 'setSpeed':
      return { ...status, speed: command.speed };
    case 'setVolume':
      return { ...status, volume: command.volume };
    case 'selectAudio':
      return { ...status, audioTrackId: command.trackId };
    default:
      return { ...status, subtitleTrackId: command.trackId };
  }
}
