import { listActiveFilters } from '../../../domain/search/criteria';
import { getFacetKey } from '../../../domain/search/searchDocument';
import { JSON_VALUES } from '../defineTable';

const DAY_MS = 86_400_000;
const FACET_ROWS = 'SELECT title_row_id FROM search_facets WHERE';

/** @typedef {{ sql: string, parameters: unknown[] }} Condition On the columns of the index `titles_for_search`. */

function compareRange(operand, { min = -Number.MAX_SAFE_INTEGER, max = Number.MAX_SAFE_INTEGER }) {
  return { sql: `${operand} BETWEEN ? AND ?`, parameters: [min, max] };
}

const COLUMN_CONDITIONS = {
  choice: (column, value) => ({ sql: `${column} = ?`, parameters: [value] }),
  range: compareRange,
  age: (column, { min, max }, nowMs) =>
    compareRange(column, {
      min: max === undefined ? undefined : nowMs - max * DAY_MS,
      max: min === undefined ? undefined : nowMs - min * DAY_MS,
    }),
  flag: (column, value) => ({ sql: `coalesce(${column}, 0) ${value ? '>' : '='} 0`, parameters: [] }),
};

const KEY_CONDITIONS = {
  choice: (value) => ({ sql: 'key = ?', parameters: [getFacetKey(value)] }),
  values: (values) => ({
    sql: `key IN ${JSON_VALUES}`,
    parameters: [JSON.stringify(values.map(getFacetKey))],
  }),
  range: (value) => compareRange('key', value),
  flag: () => ({ sql: 'TRUE', parameters: [] }),
};

function createFilterCondition({ id, type, column }, value, nowMs) {
  if (column) return COLUMN_CONDITIONS[type](column, value, nowMs);
  const { sql, parameters } = KEY_CONDITIONS[type](value);
  return {
    sql: `row_id ${value === false ? 'NOT IN' : 'IN'} (${FACET_ROWS} filter_id = ? AND ${sql})`,
    parameters: [id, ...parameters],
  };
}

/**
 * Returns the conditions of the person and the filters of `criteria`. Column names come from the filter table; all
 * values are parameters.
 *
 * @param {import('../../../domain/search/criteria').SearchCriteria} criteria
 * @returns {Condition[]}
 */
export function createFilterConditions(criteria, nowMs) {
  const conditions = listActiveFilters(criteria).map((filter) =>
    createFilterCondition(filter, criteria.filters[filter.id], nowMs),
  );
  if (criteria.person) {
    conditions.push({
      sql: `row_id IN (${FACET_ROWS} filter_id IN ('cast', 'director') AND key = ?)`,
      parameters: [getFacetKey(criteria.person)],
    });
  }
  return conditions;
}

/** Returns the FTS5 expression for titles that have all `terms`, which hold no quotes, as prefixes. */
export function createMatchExpression(terms) {
  return `(${terms.map((term) => `"${term}"*`).join(' ')})`;
}

/** @returns {Condition} */
export function createTextCondition(matchExpression) {
  return {
    sql: 'row_id IN (SELECT rowid FROM search_terms WHERE search_terms MATCH ?)',
    parameters: [matchExpression],
  };
}
