import { JSON_VALUES } from '../defineTable';

export function deleteLookups(executor, lookupIds) {
  return executor.run(`DELETE FROM metadata_lookups WHERE id IN ${JSON_VALUES}`, [JSON.stringify(lookupIds)]);
}

/** Returns those of `titleIds` that have metadata from any origin. */
export async function listDescribedTitleIds(executor, titleIds) {
  const sql = `SELECT DISTINCT title_id AS titleId FROM title_metadata WHERE title_id IN ${JSON_VALUES}`;
  return (await executor.all(sql, [JSON.stringify(titleIds)])).map(({ titleId }) => titleId);
}
