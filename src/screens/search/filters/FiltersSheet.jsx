import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, IconButton, Sheet } from '../../../components';
import { formatCount } from '../../../domain/format';
import { listActiveFilters, setFilter } from '../../../domain/search/criteria';
import { FILTER_GROUPS } from '../../../domain/search/filters';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDeferredSheetAction } from '../../../hooks/useDeferredSheetAction';
import { useHasPaidFilters, useResultCount } from '../../../hooks/useSearch';
import { FilterControls } from './FilterControls';
import { PaidGroupList } from './PaidGroupList';

const [BASIC_GROUP] = FILTER_GROUPS;

function ShowResultsButton({ criteria, onPress }) {
  const { data: resultCount } = useResultCount(criteria);
  const countLabel = resultCount === undefined ? 'results' : formatCount(resultCount, 'result');
  const label = resultCount === 0 ? 'No results' : `Show ${countLabel}`;
  useAnnouncement(resultCount === undefined ? null : countLabel);
  return (
    <Button
      label={label}
      variant={resultCount === 0 ? 'secondary' : 'primary'}
      className="flex-1"
      onPress={onPress}
    />
  );
}

/**
 * The basic filters, with a page for each paid group. Changes apply at once.
 * @param {{ isOpen: boolean, onClose: () => void, criteria: import('../../../domain/search/criteria').SearchCriteria, onChange: (criteria: object) => void }} props
 */
export function FiltersSheet({ isOpen, onClose, criteria, onChange }) {
  const navigation = useNavigation();
  const hasPaidFilters = useHasPaidFilters();
  const [openGroup, setOpenGroup] = useState(BASIC_GROUP);
  const { closeAndRun, onClosed } = useDeferredSheetAction(onClose);
  const group = hasPaidFilters ? openGroup : BASIC_GROUP;
  const isFirstPage = group === BASIC_GROUP;

  const requestPaywall = () => closeAndRun(() => navigation.navigate('Paywall', { feature: 'filters' }));

  function handleClosed() {
    setOpenGroup(BASIC_GROUP);
    onClosed();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={handleClosed}
      title={group.label}
      isScrollable={false}
      action={
        listActiveFilters(criteria).length > 0 ? (
          <Button
            label="Reset"
            variant="text"
            size="small"
            onPress={() => onChange({ ...criteria, filters: {} })}
          />
        ) : null
      }
      footer={
        <View className="flex-row items-center gap-2">
          {isFirstPage ? null : (
            <IconButton
              icon={ChevronLeft}
              label="All filters"
              size={52}
              onPress={() => setOpenGroup(BASIC_GROUP)}
            />
          )}
          <ShowResultsButton criteria={criteria} onPress={onClose} />
        </View>
      }
    >
      <ScrollView
        key={group.id}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8, gap: 12 }}
      >
        <FilterControls
          filters={group.filters}
          values={criteria.filters}
          onChange={(filterId, value) => onChange(setFilter(criteria, filterId, value))}
        />
        {isFirstPage ? (
          <PaidGroupList
            criteria={criteria}
            isLocked={!hasPaidFilters}
            onOpenGroup={hasPaidFilters ? setOpenGroup : requestPaywall}
            onUnlock={requestPaywall}
          />
        ) : null}
      </ScrollView>
    </Sheet>
  );
}
