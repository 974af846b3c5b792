import { TIERS } from '../../../domain/tiers';

const HEADLINES = {
  sources: 'Add as many sources as you like.',
  filters: 'Search with every filter.',
  sync: 'Sync your progress to every device.',
  devices: `Watch on up to ${TIERS.pro.deviceCount} devices.`,
  family: 'Share Pro with your family.',
};

const SCOPE_NAMES = { watchlist: 'Watchlist', full: 'Everything' };

/** Returns the line that names `feature`, the `PaidFeature` that led to the paywall, if one did. */
export const getHeadline = (feature) => HEADLINES[feature] ?? 'Your whole library, on every screen.';

const formatLimit = (count) => (count === Infinity ? 'Unlimited' : String(count));

function createRow(feature, label, describeLimits) {
  return { feature, label, free: describeLimits(TIERS.free), pro: describeLimits(TIERS.pro) };
}

/** Returns the rows that compare the tiers. A null value is a feature that the tier lacks. */
export function listComparisonRows({ hasCloudSources }) {
  return [
    hasCloudSources &&
      createRow('sources', 'Cloud sources', (limits) => formatLimit(limits.sourceCounts.cloud)),
    createRow('sources', 'Network servers', (limits) => formatLimit(limits.sourceCounts.server)),
    createRow('sync', 'Sync', (limits) => SCOPE_NAMES[limits.syncScope]),
    createRow('filters', 'Search filters', (limits) => (limits.hasAdvancedFilters ? '30+' : '5')),
    createRow('devices', 'Devices', (limits) => formatLimit(limits.deviceCount)),
    createRow('family', 'Family sharing', (limits) => (limits.hasFamilySharing ? '5 members' : null)),
  ].filter(Boolean);
}

/** Formats an offer's subscription as "$2.99 a month". */
export const formatPrice = ({ price, period }) => `${price} a ${period}`;
