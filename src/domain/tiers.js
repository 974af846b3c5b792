/**
 * @typedef {object} TierLimits
 * @property {{ device: number, cloud: number, server: number }} sourceCounts Active sources per category.
 * @property {number} deviceCount
 * @property {'watchlist' | 'full'} syncScope
 * @property {boolean} hasAdvancedFilters
 * @property {boolean} hasFamilySharing
 */

const PAID_LIMITS = {
  sourceCounts: { device: Infinity, cloud: Infinity, server: Infinity },
  deviceCount: 5,
  syncScope: 'full',
  hasAdvancedFilters: true,
};

/** @type {Record<'free' | 'trial' | 'pro', TierLimits>} */
export const TIERS = {
  free: {
    sourceCounts: { device: Infinity, cloud: 1, server: 1 },
    deviceCount: 1,
    syncScope: 'watchlist',
    hasAdvancedFilters: false,
    hasFamilySharing: false,
  },
  trial: { ...PAID_LIMITS, hasFamilySharing: false },
  pro: { ...PAID_LIMITS, hasFamilySharing: true },
};

export const TRIAL_DURATION_DAYS = 7;

/** @typedef {'sources' | 'filters' | 'sync' | 'devices' | 'family'} PaidFeature What leads to the paywall. */

/** Returns the tier of `entitlement` at `nowMs`: free once `expiresAt` (ISO 8601 or null) has passed. */
export function getEffectiveTier({ tier, expiresAt }, nowMs) {
  return expiresAt !== null && Date.parse(expiresAt) <= nowMs ? 'free' : tier;
}
