/** @typedef {'available' | 'needsConnection' | 'needsReconnect' | 'paused' | 'missing'} Availability */

const BEST_FIRST = ['available', 'needsConnection', 'needsReconnect', 'paused', 'missing'];

/** Tells whether the network allows a request to `source`. A home server needs no internet. */
export function hasRouteToSource({ category }, { isConnected, isInternetReachable }) {
  if (category === 'device') return true;
  return category === 'cloud' ? isInternetReachable : isConnected;
}

/** @returns {Availability} */
export function getSourceAvailability(source, networkState) {
  if (source.isPaused) return 'paused';
  if (!hasRouteToSource(source, networkState)) return 'needsConnection';
  if (source.status === 'authExpired') return 'needsReconnect';
  if (source.status === 'unreachable') return source.category === 'device' ? 'missing' : 'needsConnection';
  return 'available';
}

/** Orders availabilities from the best to the worst. */
export function compareAvailability(left, right) {
  return BEST_FIRST.indexOf(left) - BEST_FIRST.indexOf(right);
}

/**
 * Returns the best availability among the places that hold a file or title.
 *
 * @param {{ hasLocalCopy: boolean, sourceIds: string[] }} item
 * @param {Map<string, Availability>} availabilityBySourceId
 * @returns {Availability}
 */
export function getAvailability({ hasLocalCopy, sourceIds }, availabilityBySourceId) {
  if (hasLocalCopy) return 'available';
  const availabilities = sourceIds.map((sourceId) => availabilityBySourceId.get(sourceId) ?? 'missing');
  return availabilities.sort(compareAvailability)[0] ?? 'missing';
}
