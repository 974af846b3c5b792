const KIB = 1024;
const MIB = 1024 * KIB;

export const MAX_CONNECTION_COUNT = 32;
export const MAX_HEAD_BYTES = 8 * KIB;
export const MAX_BODY_BYTES = 8 * MIB;
/** The default limit for a body that is read into memory whole. */
export const MAX_BUFFERED_BODY_BYTES = MIB;

/** Body bytes are handed to a route in batches of at least this size, so that disk writes are large. */
export const READ_BATCH_BYTES = 256 * KIB;
/** The socket is paused while this many received bytes are unread. */
export const READ_HIGH_WATER_BYTES = 2 * MIB;
export const WRITE_BATCH_BYTES = 256 * KIB;

/** For a whole request head, including the idle time before it, and for each body batch. */
export const READ_TIMEOUT_MS = 30 * 1000;
/** For each response batch. A paused player stops reading, and reconnects with Range if this expires. */
export const WRITE_TIMEOUT_MS = 10 * 60 * 1000;
/** How long input is discarded after a protocol error, so that closing does not reset the response. */
export const LINGER_TIMEOUT_MS = 2 * 1000;
