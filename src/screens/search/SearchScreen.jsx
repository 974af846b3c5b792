import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton, Screen, SearchField } from '../../components';
import { hasCriteria, listActiveFilters, MAX_QUERY_LENGTH } from '../../domain/search/criteria';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { runInBackground } from '../../services/backgroundTasks';
import { ActiveFilterChips } from './ActiveFilterChips';
import { FiltersSheet } from './filters/FiltersSheet';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';
import { useSearchCriteria } from './useSearchCriteria';

/** The Search tab. Its route takes `{ query?, person?, genre? }`. */
export function SearchScreen() {
  const { recentSearches } = useServices();
  const { pageInset } = useLayout();
  const [criteria, setCriteria] = useSearchCriteria();
  const [isFiltering, setIsFiltering] = useState(false);
  const filterCount = listActiveFilters(criteria).length;
  const rememberQuery = () => runInBackground(recentSearches.addQuery(criteria.query));

  function openFilters() {
    Keyboard.dismiss();
    setIsFiltering(true);
  }

  return (
    <Screen isTab title="Search" isScrollable={false}>
      <View className="flex-row items-center gap-2 pb-1" style={{ paddingHorizontal: pageInset }}>
        <SearchField
          label="Search your library"
          placeholder="Titles and people"
          maxLength={MAX_QUERY_LENGTH}
          value={criteria.query}
          onChangeText={(query) => setCriteria({ ...criteria, query })}
          onSubmitEditing={rememberQuery}
          className="flex-1"
        />
        <IconButton
          icon={SlidersHorizontal}
          label={filterCount > 0 ? `Filters, ${filterCount} active` : 'Filters'}
          variant={filterCount > 0 ? 'accent' : 'raised'}
          size={50}
          badge={filterCount}
          onPress={openFilters}
        />
      </View>
      <ActiveFilterChips criteria={criteria} onChange={setCriteria} />
      {hasCriteria(criteria) ? (
        <SearchResults criteria={criteria} onChange={setCriteria} onOpenResult={rememberQuery} />
      ) : (
        <SearchSuggestions onSearch={setCriteria} />
      )}
      <FiltersSheet
        isOpen={isFiltering}
        onClose={() => setIsFiltering(false)}
        criteria={criteria}
        onChange={setCriteria}
      />
    </Screen>
  );
}
