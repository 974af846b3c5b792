import { isSameFilterValue, listActiveFilters, setFilter } from './criteria';

const MAX_NAMED_VALUES = 2;

/** Formats `{ min?, max? }` as "2015–2020", "7 and up" or "Up to 1999". */
export function formatRange({ min, max }) {
  if (min === undefined) return `Up to ${max}`;
  if (max === undefined) return `${min} and up`;
  return min === max ? String(min) : `${min}–${max}`;
}

/** Returns the viewer's word for one library value of a `values` filter. */
export function formatFilterValue(filter, value, context) {
  return filter.formatValue?.(value, context) ?? value;
}

function describeValue(filter, value, context) {
  if (filter.type === 'values') {
    const names = value.slice(0, MAX_NAMED_VALUES).map((item) => formatFilterValue(filter, item, context));
    const otherCount = value.length - names.length;
    return `${names.join(', ')}${otherCount > 0 ? ` +${otherCount}` : ''}`;
  }
  return (
    filter.options?.find((option) => isSameFilterValue(option.value, value))?.label ?? formatRange(value)
  );
}

/**
 * Lists the person and the filters of `criteria`, each with its label and the criteria without it.
 *
 * @param {import('./criteria').SearchCriteria} criteria
 * @param {{ sourceLabels: Record<string, string> }} context
 * @returns {{ id: string, label: string, criteriaWithout: import('./criteria').SearchCriteria }[]}
 */
export function listConstraints(criteria, context) {
  const constraints = listActiveFilters(criteria).map((filter) => {
    const description = describeValue(filter, criteria.filters[filter.id], context);
    return {
      id: filter.id,
      label: filter.isNamedOnChip ? `${filter.label}: ${description}` : description,
      criteriaWithout: setFilter(criteria, filter.id, undefined),
    };
  });
  if (!criteria.person) return constraints;
  return [
    { id: 'person', label: criteria.person, criteriaWithout: { ...criteria, person: null } },
    ...constraints,
  ];
}
