import User from 'lucide-react-native/icons/user';
import { ScrollView, View } from 'react-native';

import { Chip, Text, Touchable } from '../../components';
import { EMPTY_CRITERIA } from '../../domain/search/criteria';
import { useLayout } from '../../hooks/useLayout';
import { useConstraints } from '../../hooks/useSearch';

/** A removable chip for the person and each filter of `criteria`, for a row or a wrapping View. */
export function ConstraintChips({ criteria, onChange }) {
  return useConstraints(criteria).map(({ id, label, criteriaWithout }) => (
    <Chip
      key={id}
      label={label}
      icon={id === 'person' ? User : undefined}
      onRemove={() => onChange(criteriaWithout)}
    />
  ));
}

/** The scrolling row of active filters below the search field; nothing without any. */
export function ActiveFilterChips({ criteria, onChange }) {
  const { pageInset } = useLayout();
  if (useConstraints(criteria).length === 0) return null;
  return (
    <View className="flex-row items-center pt-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingLeft: pageInset, alignItems: 'center', gap: 8 }}
      >
        <ConstraintChips criteria={criteria} onChange={onChange} />
      </ScrollView>
      <Touchable
        aria-label="Clear filters"
        onPress={() => onChange({ ...EMPTY_CRITERIA, query: criteria.query })}
        className="min-h-11 justify-center pl-3"
        style={{ paddingRight: pageInset }}
      >
        <Text variant="label" color="muted">
          Clear
        </Text>
      </Touchable>
    </View>
  );
}
