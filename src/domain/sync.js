export const MAX_BATCH_SIZE = 500;

/** What each sync scope covers. */
export const SUBJECTS_BY_SCOPE = { watchlist: ['watchlist'], full: ['progress', 'watchlist', 'liked'] };

const MAX_FUTURE_MS = 5 * 60 * 1000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/**
 * Converts a local change to server time. The result is never in the future, which a clock that was set back since
 * would cause, and it follows the state that the change replaced unless the server would refuse that.
 */
export function stampChange({ changedAt, minUpdatedAt }, { clockOffsetMs, serverNow }) {
  const correctedAt = Math.min(changedAt + clockOffsetMs, serverNow);
  return minUpdatedAt > serverNow + MAX_FUTURE_MS ? correctedAt : Math.max(correctedAt, minUpdatedAt);
}

/** Tells whether the server will prefer the pending change of `deviceId` to a pulled one of the same subject. */
export function isPendingChangeNewer(pending, pulled, deviceId) {
  if (pending.updatedAt !== pulled.updatedAt) return pending.updatedAt > pulled.updatedAt;
  return pending.subject === 'progress'
    ? deviceId > pulled.deviceId
    : pulled.payload.deleted && !pending.payload.deleted;
}

/** Returns the delay after `failureCount` failures in a row: it doubles, and `random` in [0, 1) spreads devices out. */
export function getRetryDelayMs(failureCount, random) {
  const ceilingMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return ceilingMs * (0.5 + random / 2);
}
