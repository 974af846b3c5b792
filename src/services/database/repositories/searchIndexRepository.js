import { JSON_VALUES } from '../defineTable';

/** Returns the `row_id`s of up to `limit` titles whose entries in the search index are out of date. */
export async function listStaleTitleRowIds(executor, limit) {
  const rows = await executor.all('SELECT title_row_id AS rowId FROM search_stale_titles LIMIT +?', [limit]);
  return rows.map(({ rowId }) => rowId);
}

/**
 * Replaces the index entries of `rowIds` with `documents`, and takes those titles off the queue.
 *
 * @param {number[]} rowIds Including the titles that are now hidden or deleted, which have no document.
 * @param {ReturnType<import('../../../domain/search/searchDocument').createSearchDocument>[]} documents
 */
export async function replaceSearchDocuments(executor, rowIds, documents) {
  const rowIdsJson = JSON.stringify(rowIds);
  await executor.run(`DELETE FROM search_terms WHERE rowid IN ${JSON_VALUES}`, [rowIdsJson]);
  await executor.run(`DELETE FROM search_facets WHERE title_row_id IN ${JSON_VALUES}`, [rowIdsJson]);
  await executor.run(`DELETE FROM search_stale_titles WHERE title_row_id IN ${JSON_VALUES}`, [rowIdsJson]);

  const termRows = documents.map((entry) => [
    entry.rowId,
    entry.nameTerms,
    entry.peopleTerms,
    entry.detailTerms,
  ]);
  await executor.run(
    `INSERT INTO search_terms (rowid, name, people, details)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [JSON.stringify(termRows)],
  );
  const facetRows = documents.flatMap(({ rowId, facets }) => facets.map((facet) => [rowId, ...facet]));
  await executor.run(
    `INSERT OR IGNORE INTO search_facets (title_row_id, filter_id, key, value)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [JSON.stringify(facetRows)],
  );
}

/** Returns `[{ value, titleCount }]` for the values of a filter whose key contains `keyPart`, commonest first. */
export function listFacetValues(executor, { filterId, keyPart, limit }) {
  return executor.all(
    `SELECT facets.value, titleCount FROM (
       SELECT key, count(*) AS titleCount, min(title_row_id) AS firstRowId FROM search_facets
       WHERE filter_id = ? AND instr(key, ?) > 0 GROUP BY key ORDER BY titleCount DESC, key LIMIT ?
     ) AS counts
     JOIN search_facets AS facets ON (title_row_id, filter_id, facets.key) = (firstRowId, ?, counts.key)
     ORDER BY titleCount DESC, counts.key`,
    [filterId, keyPart, limit, filterId],
  );
}

/** Returns the backdrops of the most recently added titles that have a value of a filter. */
export async function listFacetBackdrops(executor, { filterId, key, limit }) {
  const rows = await executor.all(
    `SELECT backdrop FROM (
       SELECT title_row_id FROM search_facets WHERE filter_id = ? AND key = ? ORDER BY title_row_id DESC LIMIT ?
     ) JOIN titles ON row_id = title_row_id WHERE backdrop IS NOT NULL`,
    [filterId, key, limit],
  );
  return rows.map(({ backdrop }) => backdrop);
}

/** Returns `{ min, max }`, both null if no title has a year. */
export function getYearBounds(executor) {
  return executor.get(
    'SELECT min(year) AS min, max(year) AS max FROM titles INDEXED BY titles_for_search WHERE is_visible = 1',
  );
}
