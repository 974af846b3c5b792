import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';

import { Button, Chip, SectionHeader } from '../../components';
import { EMPTY_CRITERIA } from '../../domain/search/criteria';
import { useAction } from '../../hooks/useAction';
import { useRecentSearches } from '../../hooks/useSearch';
import { useServices } from '../../hooks/useServices';

/** The latest queries as chips; nothing if there are none. `onSearch` takes criteria. */
export function RecentSearches({ onSearch }) {
  const { data: queries = [] } = useRecentSearches();
  const clearing = useAction(useServices().recentSearches.clearQueries);
  if (queries.length === 0) return null;
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <SectionHeader title="Recent" />
        <Button
          label="Clear"
          aria-label="Clear recent searches"
          variant="text"
          size="small"
          className="-mr-2"
          onPress={clearing.run}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {queries.map((query) => (
          <Chip
            key={query}
            label={query}
            icon={History}
            onPress={() => onSearch({ ...EMPTY_CRITERIA, query })}
          />
        ))}
      </View>
    </View>
  );
}
