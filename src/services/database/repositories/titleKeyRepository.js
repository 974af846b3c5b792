import { defineTable, JSON_VALUES } from '../defineTable';

const titleKeys = defineTable('title_keys');

/** Does nothing if another title has the key. */
export function claimTitleKey(executor, { itemId, titleId, kind, nameKey = null, year = null }) {
  return titleKeys.insert(executor, { itemId, titleId, kind, nameKey, year }, 'IGNORE');
}

export function listKeysOfTitle(executor, titleId) {
  return titleKeys.selectAll(executor, 'SELECT * FROM title_keys WHERE title_id = ?', [titleId]);
}

/** Returns the keys with this kind and name whose title still is of that kind. */
export function listKeysByName(executor, { kind, nameKey }) {
  return executor.all(
    `SELECT title_id AS titleId, title_keys.year, titles.year AS titleYear
     FROM title_keys JOIN titles ON titles.id = title_id
     WHERE name_key = ? AND title_keys.kind = ? AND titles.kind = title_keys.kind`,
    [nameKey, kind],
  );
}

export async function listTitleIdsByItemIds(executor, itemIds) {
  const sql = `SELECT DISTINCT title_id AS titleId FROM title_keys WHERE item_id IN ${JSON_VALUES}`;
  return (await executor.all(sql, [JSON.stringify(itemIds)])).map(({ titleId }) => titleId);
}

export function moveTitleKeys(executor, fromTitleId, toTitleId) {
  return executor.run('UPDATE title_keys SET title_id = ? WHERE title_id = ?', [toTitleId, fromTitleId]);
}

export function deleteProviderKeys(executor, titleId) {
  return executor.run("DELETE FROM title_keys WHERE title_id = ? AND kind = 'provider'", [titleId]);
}
