import { getSortName } from '../../../domain/naming/getSortName';
import { getQueryTerms } from '../../../domain/search/searchTerms';
import { createFilterConditions, createMatchExpression, createTextCondition } from './searchConditions';
import { TITLE_CARD_COLUMNS } from './titleListRepository';
import { titlesTable } from './titleRepository';

// Limits are written `+?`: SQLite compiles a statement a second time once a bare LIMIT parameter is bound.

const ORDERS = {
  added: 'added_at DESC, row_id DESC',
  name: 'sort_name, row_id',
  year: 'year DESC, sort_name, row_id',
  rating: 'rating DESC, sort_name, row_id',
};

/**
 * @typedef {object} TitleSearch
 * @property {import('../../../domain/search/criteria').SearchCriteria} criteria
 * @property {number} nowMs
 */

function createSource(conditions) {
  return {
    sql: `titles INDEXED BY titles_for_search WHERE ${['is_visible = 1', ...conditions.map(({ sql }) => sql)].join(' AND ')}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** A query of punctuation alone has no terms, and then finds the names that contain it. */
function createQueryConditions(query) {
  const terms = getQueryTerms(query);
  if (terms.length > 0) return [createTextCondition(createMatchExpression(terms))];
  return query.trim() ? [{ sql: 'instr(name, ?) > 0', parameters: [query.trim()] }] : [];
}

function createSearchSource({ criteria, nowMs }) {
  return createSource([...createQueryConditions(criteria.query), ...createFilterConditions(criteria, nowMs)]);
}

/**
 * Selects the matches in names, then in people, then elsewhere, each with the names that begin with the query first.
 * SQLite evaluates the parts of a UNION ALL in turn and stops at the limit, so a full page of names costs one part.
 */
function createRankedSelect({ criteria, nowMs }, terms, rowCount) {
  const match = createMatchExpression(terms);
  const filterConditions = createFilterConditions(criteria, nowMs);
  const sources = [`name: ${match}`, `{name people}: ${match}`, match].map((expression) =>
    createSource([createTextCondition(expression), ...filterConditions]),
  );
  const selects = sources.map(
    ({ sql }) =>
      `SELECT * FROM (SELECT row_id FROM ${sql} ORDER BY instr(sort_name, ?) <> 1, ${ORDERS.name} LIMIT +?)`,
  );
  return {
    sql: `SELECT DISTINCT row_id FROM (${selects.join(' UNION ALL ')})`,
    parameters: sources.flatMap(({ parameters }) => [...parameters, getSortName(criteria.query), rowCount]),
  };
}

function createSortedSelect(search, sort) {
  const { sql, parameters } = createSearchSource(search);
  return { sql: `SELECT row_id FROM ${sql} ORDER BY ${ORDERS[sort]}`, parameters };
}

/**
 * Returns one page of matching titles with their card columns, by `sort` or else by relevance.
 *
 * @param {TitleSearch} search
 * @param {{ sort?: keyof typeof ORDERS, offset: number, limit: number }} page
 */
export async function listMatchingTitles(executor, search, { sort, offset, limit }) {
  const terms = getQueryTerms(search.criteria.query);
  const { sql, parameters } =
    !sort && terms.length > 0
      ? createRankedSelect(search, terms, offset + limit)
      : createSortedSelect(search, sort ?? 'name');
  const rows = await executor.all(`${sql} LIMIT +? OFFSET ?`, [...parameters, limit, offset]);
  return listTitleCardsBy(
    executor,
    'row_id',
    rows.map((row) => row.row_id),
  );
}

/** @param {TitleSearch} search */
export async function countMatchingTitles(executor, search) {
  const terms = getQueryTerms(search.criteria.query);
  const isTextOnly = terms.length > 0 && createFilterConditions(search.criteria, search.nowMs).length === 0;
  // The index holds exactly the visible titles, so it can count them alone.
  const { sql, parameters } = isTextOnly
    ? { sql: 'search_terms WHERE search_terms MATCH ?', parameters: [createMatchExpression(terms)] }
    : createSearchSource(search);
  return (await executor.get(`SELECT count(*) AS titleCount FROM ${sql}`, parameters)).titleCount;
}

/**
 * Returns the card columns of the visible titles among `keys`, in that order.
 *
 * @param {'id'|'row_id'} column
 */
export function listTitleCardsBy(executor, column, keys) {
  return titlesTable.selectAll(
    executor,
    `SELECT ${TITLE_CARD_COLUMNS} FROM json_each(?) AS keys CROSS JOIN titles ON titles.${column} = keys.value
     WHERE is_visible = 1 ORDER BY keys.key`,
    [JSON.stringify(keys)],
  );
}
