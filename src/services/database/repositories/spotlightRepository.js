import { JSON_VALUES } from '../defineTable';
import { TITLE_CARD_COLUMNS } from './titleListRepository';
import { titlesTable } from './titleRepository';

const INDEXABLE_CONDITION = "is_visible = 1 AND kind != 'extra'";

export async function findSpotlightIndexId(executor) {
  return (await executor.get('SELECT id FROM spotlight_index'))?.id ?? null;
}

/** Records a new, empty index and queues every title for it. */
export async function resetSpotlightIndex(executor, indexId) {
  await executor.run('DELETE FROM spotlight_index');
  await executor.run('INSERT INTO spotlight_index (id) VALUES (?)', [indexId]);
  await clearSpotlightQueue(executor);
  await executor.run(
    `INSERT INTO spotlight_stale_titles (title_id) SELECT id FROM titles WHERE ${INDEXABLE_CONDITION}`,
  );
}

export async function clearSpotlightQueue(executor) {
  await executor.run('DELETE FROM spotlight_stale_titles');
}

/** Returns up to `limit` entries `{ titleId, changeCount }`. */
export function listSpotlightQueue(executor, limit) {
  return executor.all(
    'SELECT title_id AS titleId, change_count AS changeCount FROM spotlight_stale_titles LIMIT ?',
    [limit],
  );
}

/** Takes `entries` off the queue, except those whose title has changed since they were listed. */
export async function removeFromSpotlightQueue(executor, entries) {
  await executor.run(
    `DELETE FROM spotlight_stale_titles
     WHERE (title_id, change_count) IN (SELECT value ->> 'titleId', value ->> 'changeCount' FROM json_each(?))`,
    [JSON.stringify(entries)],
  );
}

/** Returns those of `titleIds` that belong in the index, with the columns of a card and their people. */
export function listIndexableTitles(executor, titleIds) {
  return titlesTable.selectAll(
    executor,
    `SELECT ${TITLE_CARD_COLUMNS}, cast_members, directors FROM titles
     WHERE id IN ${JSON_VALUES} AND ${INDEXABLE_CONDITION}`,
    [JSON.stringify(titleIds)],
  );
}
