import { keepPreviousData, useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { listConstraints } from '../domain/search/describeCriteria';
import { TIERS } from '../domain/tiers';
import { SEARCH_PAGE_SIZE } from '../services/search/createSearchService';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';
import { useTitlePages } from './useTitlePages';

const createCountOptions = (search, criteria) => ({
  queryKey: ['library', 'searchCount', criteria],
  queryFn: () => search.countTitles(criteria),
});

/** Tells whether the tier includes the paid filters. */
export function useHasPaidFilters() {
  return useStore(useServices().entitlement.store, ({ tier }) => TIERS[tier].hasAdvancedFilters);
}

/** Tells whether results may still lack recently added titles. */
export function useIsIndexCatchingUp() {
  return useStore(useServices().searchIndex.store, ({ isCatchingUp }) => isCatchingUp);
}

/** The pages of results. The previous results stay until the next are there, so typing never flashes. */
export function useSearchResults(criteria) {
  const { search } = useServices();
  return useTitlePages(['library', 'search', criteria], (page) => search.searchTitles(criteria, page), {
    pageSize: SEARCH_PAGE_SIZE,
  });
}

/** The number of titles that match `criteria`. */
export function useResultCount(criteria) {
  return useScreenQuery({
    ...createCountOptions(useServices().search, criteria),
    placeholderData: keepPreviousData,
  });
}

/** The number of results of each of `criteriaList`; undefined while it loads. */
export function useResultCounts(criteriaList) {
  const { search } = useServices();
  const results = useQueries({
    queries: criteriaList.map((criteria) => createCountOptions(search, criteria)),
  });
  return results.map(({ data }) => data);
}

/** What made a title match `query`, for a title whose name does not. */
export function useMatchExplanation(titleId, query, isEnabled) {
  const { search } = useServices();
  return useScreenQuery({
    queryKey: ['library', 'matchExplanation', titleId, query],
    queryFn: () => search.explainMatch(titleId, query),
    enabled: isEnabled,
    // A recycled row must not show the explanation of its previous title.
    placeholderData: (previous, previousQuery) =>
      previousQuery?.queryKey[2] === titleId ? previous : undefined,
  });
}

/** The library's values for a filter, narrowed by `text`. */
export function useFilterValues(filterId, text) {
  const { search } = useServices();
  return useScreenQuery({
    queryKey: ['library', 'filterValues', filterId, text],
    queryFn: () => search.listFilterValues(filterId, text),
    placeholderData: keepPreviousData,
  });
}

/** What `formatFilterValue` needs to put values into words. */
export function useFilterContext() {
  const { search } = useServices();
  const { data } = useScreenQuery({ queryKey: ['library', 'sourceLabels'], queryFn: search.getSourceLabels });
  return { sourceLabels: data };
}

/** The person and filters of `criteria` in the viewer's words. */
export function useConstraints(criteria) {
  return listConstraints(criteria, useFilterContext());
}

/** The first and last year in the library. */
export function useYearBounds() {
  return useScreenQuery({ queryKey: ['library', 'yearBounds'], queryFn: useServices().search.getYearBounds });
}

/** The library's genres, commonest first. */
export function useGenres() {
  return useScreenQuery({ queryKey: ['library', 'genres'], queryFn: useServices().search.listGenres });
}

/** The latest queries, the latest first. */
export function useRecentSearches() {
  return useScreenQuery({ queryKey: ['recentSearches'], queryFn: useServices().recentSearches.listQueries });
}
