import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { EMPTY_CRITERIA, MAX_QUERY_LENGTH, removePaidFilters } from '../../domain/search/criteria';
import { useHasPaidFilters } from '../../hooks/useSearch';

function readRequestedCriteria({ query, person, genre } = {}) {
  if (!query && !person && !genre) return null;
  return {
    query: query?.slice(0, MAX_QUERY_LENGTH) ?? '',
    person: person || null,
    filters: genre ? { genre: [genre] } : {},
  };
}

/** Holds the criteria of the Search tab. Route params replace them, and the end of a trial drops the paid filters. */
export function useSearchCriteria() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const hasPaidFilters = useHasPaidFilters();
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const [appliedParams, setAppliedParams] = useState(null);

  const requestedCriteria = readRequestedCriteria(params);
  if (requestedCriteria && params !== appliedParams) {
    setAppliedParams(params);
    setCriteria(requestedCriteria);
  }

  // Params are a request made once: left on the route, they would return with the next press on the tab.
  useEffect(() => {
    if (appliedParams) navigation.setParams({ query: undefined, person: undefined, genre: undefined });
  }, [appliedParams, navigation]);

  return [hasPaidFilters ? criteria : removePaidFilters(criteria), setCriteria];
}
