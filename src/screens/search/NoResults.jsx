import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { Button, EmptyState, StateFrame } from '../../components';
import { formatCount } from '../../domain/format';
import { EMPTY_CRITERIA } from '../../domain/search/criteria';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConstraints, useResultCounts } from '../../hooks/useSearch';

const MAX_SUGGESTION_COUNT = 3;

/** Returns the ways to loosen `criteria` that give results: one filter less, else no filters, else no text. */
function useSuggestions(criteria) {
  const singleRemovals = useConstraints(criteria).map(({ label, criteriaWithout }) => ({
    label: `Remove “${label}”`,
    criteria: criteriaWithout,
  }));
  const fallbacks = [
    { label: 'Remove all filters', criteria: { ...EMPTY_CRITERIA, query: criteria.query } },
    { label: 'Remove the words', criteria: { ...criteria, query: '' } },
  ];
  const candidates = singleRemovals.length > 0 ? [...singleRemovals, ...fallbacks] : [];
  const counts = useResultCounts(candidates.map((candidate) => candidate.criteria));
  const useful = candidates
    .map((candidate, index) => ({
      ...candidate,
      resultCount: counts[index],
      isSingle: index < singleRemovals.length,
    }))
    .filter(({ resultCount }) => resultCount > 0);
  const singles = useful
    .filter(({ isSingle }) => isSingle)
    .sort((left, right) => right.resultCount - left.resultCount);
  return singles.length > 0 ? singles.slice(0, MAX_SUGGESTION_COUNT) : useful.slice(0, 1);
}

/** The empty state of a search, which names the filters that stand in the way. */
export function NoResults({ criteria, onChange }) {
  const suggestions = useSuggestions(criteria);
  useAnnouncement('No results');
  return (
    <StateFrame>
      <EmptyState
        icon={SearchX}
        title="No results"
        message={
          suggestions.length > 0
            ? 'Nothing matches all of this together.'
            : 'Check the spelling, or try part of a name, an actor or an episode.'
        }
      >
        <View className="mt-3 gap-2 self-stretch">
          {suggestions.map(({ label, resultCount, criteria: suggestedCriteria }, index) => (
            <Button
              key={label}
              label={`${label} · ${formatCount(resultCount, 'result')}`}
              variant={index === 0 ? 'primary' : 'secondary'}
              onPress={() => onChange(suggestedCriteria)}
            />
          ))}
        </View>
      </EmptyState>
    </StateFrame>
  );
}
