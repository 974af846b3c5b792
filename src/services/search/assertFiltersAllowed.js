import { AppError } from '../../domain/AppError';
import { listNewPaidFilters } from '../../domain/search/criteria';
import { TIERS } from '../../domain/tiers';

/**
 * Throws `filterLocked` if `criteria` has a paid filter that `tier` lacks, other than those of `storedCriteria`.
 *
 * @param {keyof typeof TIERS} tier
 */
export function assertFiltersAllowed(tier, criteria, storedCriteria) {
  if (TIERS[tier].hasAdvancedFilters) return;
  const [filter] = listNewPaidFilters(criteria, storedCriteria);
  if (filter)
    throw new AppError('filterLocked', `The tier lacks a filter: tier=${tier}, filterId=${filter.id}`);
}
