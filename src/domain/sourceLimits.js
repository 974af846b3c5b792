import { TIERS } from './tiers';

/** @typedef {{ id: string, category: string, isPaused: boolean }} LimitedSource */

/**
 * Returns whether `tier` allows one more source of `category`. Paused sources count.
 *
 * @param {LimitedSource[]} sources
 */
export function canAddSource(sources, category, tier) {
  const sourceCount = sources.filter((source) => source.category === category).length;
  return sourceCount < TIERS[tier].sourceCounts[category];
}

/**
 * Returns the ids of the sources that exceed the limits of `tier`. In each category, the slots go
 * to `preferredId`, then to the sources that are active now, then to the oldest.
 *
 * @param {LimitedSource[]} sources The oldest first.
 * @returns {string[]}
 */
export function selectPausedSourceIds(sources, tier, preferredId = null) {
  const getRank = ({ id, isPaused }) => (id === preferredId ? -1 : Number(isPaused));
  return Object.entries(TIERS[tier].sourceCounts).flatMap(([category, limit]) =>
    sources
      .filter((source) => source.category === category)
      .sort((left, right) => getRank(left) - getRank(right))
      .slice(limit)
      .map(({ id }) => id),
  );
}
