import { formatRange } from '../../../domain/search/describeCriteria';
import { useYearBounds } from '../../../hooks/useSearch';
import { FilterField, FilterNote } from './FilterField';
import { RangeSlider } from './RangeSlider';

const RATING_BOUNDS = { min: 0, max: 10 };
const RATING_STEP = 0.5;

function SliderField({ filter, value, children }) {
  return (
    <FilterField
      label={filter.label}
      detail={value ? formatRange(value) : 'Any'}
      detailColor={value ? 'accentText' : 'muted'}
    >
      {children}
    </FilterField>
  );
}

/** A slider with two thumbs over the library's years. */
export function YearControl({ filter, value, onChange }) {
  const { data: bounds } = useYearBounds();
  return (
    <SliderField filter={filter} value={value}>
      {bounds && bounds.min < bounds.max ? (
        <RangeSlider
          minLabel="From year"
          maxLabel="To year"
          bounds={bounds}
          step={1}
          value={value}
          onChange={onChange}
        />
      ) : (
        <FilterNote>{bounds ? 'No years to choose from.' : ' '}</FilterNote>
      )}
    </SliderField>
  );
}

/** A slider for the lowest rating. */
export function RatingControl({ filter, value, onChange }) {
  return (
    <SliderField filter={filter} value={value}>
      <RangeSlider
        minLabel="Lowest rating"
        bounds={RATING_BOUNDS}
        step={RATING_STEP}
        value={value}
        onChange={onChange}
      />
    </SliderField>
  );
}
