import { z } from 'zod';

import { AppError } from '../AppError';
import { FILTERS } from './filters';

export const MAX_QUERY_LENGTH = 200;

/**
 * @typedef {object} SearchCriteria
 * @property {string} query
 * @property {string|null} person An actor or director, by full name. It is open to every tier.
 * @property {Record<string, any>} filters The value of each active filter, by id.
 */

/** @type {SearchCriteria} */
export const EMPTY_CRITERIA = { query: '', person: null, filters: {} };

const rangeSchema = z
  .strictObject({ min: z.number().optional(), max: z.number().optional() })
  .refine(({ min, max }) => min !== undefined || max !== undefined, 'Expected min or max')
  .refine(({ min = -Infinity, max = Infinity }) => min <= max, 'Expected min <= max');

const VALUE_SCHEMAS = {
  choice: ({ options }) => z.enum(options.map(({ value }) => value)),
  values: () => z.array(z.string().min(1)).min(1),
  range: () => rangeSchema,
  age: () => rangeSchema,
  flag: () => z.boolean(),
};

export const criteriaSchema = z.object({
  query: z.string().max(MAX_QUERY_LENGTH).default(''),
  person: z.string().min(1).nullable().default(null),
  filters: z
    .strictObject(
      Object.fromEntries(FILTERS.map((filter) => [filter.id, VALUE_SCHEMAS[filter.type](filter).optional()])),
    )
    .default({}),
});

/**
 * @param {Partial<SearchCriteria>} input
 * @returns {SearchCriteria}
 * @throws {AppError} `invalidCriteria`
 */
export function parseCriteria(input) {
  const { data, error } = criteriaSchema.safeParse(input);
  if (error) throw new AppError('invalidCriteria', `Invalid search criteria: ${z.prettifyError(error)}`);
  return data;
}

/** Returns the entries of FILTERS that have a value in `criteria`. */
export function listActiveFilters({ filters }) {
  return FILTERS.filter(({ id }) => filters[id] !== undefined);
}

/** Tells whether `criteria` narrows the library at all. */
export function hasCriteria(criteria) {
  return Boolean(criteria.query.trim() || criteria.person) || listActiveFilters(criteria).length > 0;
}

/** Returns `criteria` with a filter set to `value`, or without that filter if `value` is undefined. */
export function setFilter(criteria, filterId, value) {
  const filters = { ...criteria.filters, [filterId]: value };
  if (value === undefined) delete filters[filterId];
  return { ...criteria, filters };
}

/** Tells whether two values of one filter are equal. */
export function isSameFilterValue(left, right) {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the paid filters that `criteria` adds to `storedCriteria` or changes in it. */
export function listNewPaidFilters(criteria, storedCriteria = EMPTY_CRITERIA) {
  return listActiveFilters(criteria).filter(
    ({ id, isPaid }) => isPaid && !isSameFilterValue(criteria.filters[id], storedCriteria.filters[id]),
  );
}

/** Returns `criteria` as the free tier may run it. */
export function removePaidFilters(criteria) {
  return listNewPaidFilters(criteria).reduce((result, { id }) => setFilter(result, id, undefined), criteria);
}
