import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, Chip, SearchField, Skeleton } from '../../../components';
import { formatFilterValue } from '../../../domain/search/describeCriteria';
import { useFilterContext, useFilterValues } from '../../../hooks/useSearch';
import { FilterField, FilterNote } from './FilterField';

/** Names of people and companies are too many to scroll through. */
const SEARCHABLE_FILTER_IDS = ['cast', 'director', 'studio'];

function ValueChips({ filter, text, selectedValues, onChange }) {
  const libraryValues = useFilterValues(filter.id, text);
  const context = useFilterContext();
  if (libraryValues.isPending) return <Skeleton className="my-1 h-9 w-48 rounded-full" />;
  if (libraryValues.isError) {
    return (
      <Button
        label="Couldn’t load these. Try again"
        variant="text"
        size="small"
        className="self-start"
        onPress={libraryValues.refetch}
      />
    );
  }

  const listedValues = libraryValues.data.map(({ value }) => value);
  const values = [...selectedValues.filter((value) => !listedValues.includes(value)), ...listedValues];
  if (values.length === 0)
    return (
      <FilterNote>{text ? 'No name like that in your library.' : 'None in your library yet.'}</FilterNote>
    );

  function toggleValue(value) {
    const nextValues = selectedValues.includes(value)
      ? selectedValues.filter((other) => other !== value)
      : [...selectedValues, value];
    onChange(nextValues.length > 0 ? nextValues : undefined);
  }

  return (
    <ScrollView
      key={text}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -16 }}
      contentContainerStyle={{ paddingHorizontal: 16, gap: 8 }}
    >
      {values.map((value) => (
        <Chip
          key={value}
          label={formatFilterValue(filter, value, context)}
          isSelected={selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ScrollView>
  );
}

/** The library's values of a filter as a scrolling row of chips, of which several can be on. */
export function ValuesControl({ filter, value = [], onChange }) {
  const [text, setText] = useState('');
  return (
    <FilterField label={filter.label} detail={value.length > 0 ? `${value.length} selected` : null}>
      {SEARCHABLE_FILTER_IDS.includes(filter.id) ? (
        <View className="py-1">
          <SearchField
            label={`Find in ${filter.label}`}
            placeholder="Find a name"
            value={text}
            onChangeText={setText}
          />
        </View>
      ) : null}
      <ValueChips filter={filter} text={text} selectedValues={value} onChange={onChange} />
    </FilterField>
  );
}
