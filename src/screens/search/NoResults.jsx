import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { Button, EmptyState, StateFrame } from '../../components';
import { formatCount } from '../../domain/format';
import { EMPTY_CRITERIA } from '../../domain/search/criteria';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConstraints, useResultCounts } from '../../hooks/useSearch';

const MAX_SUGGESTION_COUNT = 3;

function useWithResults(suggestions) {
  const counts = useResultCounts(suggestions.map(({ criteria }) => criteria));
  return suggestions
    .map((suggestion, index) => ({ ...suggestion, resultCount: counts[index] }))
    .filter(({ resultCount }) => resultCount > 0);
}

/** Returns the ways to loosen `criteria` that give results: one filter less, else no filters or no text. */
function useSuggestions(criteria) {
  const constraints = useConstraints(criteria);
  const removals = useWithResults(
    constraints.map(({ label, criteriaWithout }) => ({
      label: `Remove “${label}”`,
      criteria: criteriaWithout,
    })),
  );
  const fallbacks = useWithResults(
    [
      constraints.length > 1 && {
        label: 'Remove all filters',
        criteria: { ...EMPTY_CRITERIA, query: criteria.query },
      },
      constraints.length > 0 &&
        criteria.query && { label: 'Remove the words', criteria: { ...criteria, query: '' } },
    ].filter(Boolean),
  );
  if (removals.length === 0) return fallbacks;
  return removals.sort((left, right) => right.resultCount - left.resultCount).slice(0, MAX_SUGGESTION_COUNT);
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
