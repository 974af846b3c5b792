/** What each tier allows on the server. */
export const TIER_LIMITS = {
  free: { deviceLimit: 1, syncScope: 'watchlist' },
  trial: { deviceLimit: 5, syncScope: 'full' },
  pro: { deviceLimit: 5, syncScope: 'full' },
};

/** Returns whether a device is past its tier's limit. `recencyIndex` is 0 for the most recently used. */
export function isDevicePaused(tier, recencyIndex) {
  return recencyIndex >= TIER_LIMITS[tier].deviceLimit;
}
