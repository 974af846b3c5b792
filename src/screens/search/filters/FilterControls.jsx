import { View } from 'react-native';

import { Chip, SegmentedControl } from '../../../components';
import { isSameFilterValue } from '../../../domain/search/criteria';
import { FilterField } from './FilterField';
import { RatingControl, YearControl } from './SliderControls';
import { ValuesControl } from './ValuesControl';

const SLIDER_CONTROLS = { year: YearControl, rating: RatingControl };

function SegmentedFilter({ filter, value, onChange }) {
  return (
    <FilterField label={filter.label}>
      <View className="pt-1">
        <SegmentedControl
          label={filter.label}
          options={[{ value: undefined, label: 'Any' }, ...filter.options]}
          value={value}
          onChange={onChange}
        />
      </View>
    </FilterField>
  );
}

/** Chips of which at most one is on. */
function OptionsControl({ filter, value, onChange }) {
  return (
    <FilterField label={filter.label}>
      <View className="flex-row flex-wrap gap-x-2">
        {filter.options.map((option) => {
          const isSelected = isSameFilterValue(option.value, value);
          return (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? undefined : option.value)}
            />
          );
        })}
      </View>
    </FilterField>
  );
}

function getControl({ id, type }) {
  if (type === 'values') return ValuesControl;
  return type === 'choice' ? SegmentedFilter : (SLIDER_CONTROLS[id] ?? OptionsControl);
}

/** The control that suits each of `filters`. `onChange(filterId, value)` gets undefined to remove a filter. */
export function FilterControls({ filters, values, onChange }) {
  return (
    <View className="flex-row flex-wrap gap-x-6 gap-y-3">
      {filters.map((filter) => {
        const Control = getControl(filter);
        return (
          <View key={filter.id} className={SLIDER_CONTROLS[filter.id] ? 'grow basis-40' : 'w-full'}>
            <Control
              filter={filter}
              value={values[filter.id]}
              onChange={(value) => onChange(filter.id, value)}
            />
          </View>
        );
      })}
    </View>
  );
}
