import { JSON_VALUES } from '../defineTable';
import { TITLE_CARD_COLUMNS } from './titleListRepository';
import { titlesTable } from './titleRepository';

/** Returns `{ fileCount, titleCount, sizeBytes, excludedCount }` of one source. */
export function countSourceContent(executor, sourceId) {
  return executor.get(
    `SELECT count(*) AS fileCount, count(DISTINCT iif(extra_type IS NULL, title_id, NULL)) AS titleCount,
       coalesce(sum(file_locations.size_bytes), 0) AS sizeBytes,
       (SELECT count(*) FROM exclusions WHERE source_id = ?) AS excludedCount
     FROM file_locations JOIN media_files ON media_files.id = file_id WHERE source_id = ?`,
    [sourceId, sourceId],
  );
}

export async function listLocationIds(executor, sourceId, limit) {
  const rows = await executor.all('SELECT id FROM file_locations WHERE source_id = ? LIMIT ?', [
    sourceId,
    limit,
  ]);
  return rows.map(({ id }) => id);
}

/** Returns the posters of the source's most recently added titles. */
export async function listNewestPosters(executor, sourceId, limit) {
  const rows = await executor.all(
    `SELECT poster FROM titles WHERE poster IS NOT NULL AND id IN (
       SELECT title_id FROM file_locations JOIN media_files ON media_files.id = file_id WHERE source_id = ?
     ) ORDER BY added_at DESC, sort_name LIMIT ?`,
    [sourceId, limit],
  );
  return rows.map(({ poster }) => poster);
}

/** Returns the visible ones among the titles, the newest first, with the columns of a card. */
export function listVisibleTitles(executor, titleIds) {
  return titlesTable.selectAll(
    executor,
    `SELECT ${TITLE_CARD_COLUMNS} FROM titles WHERE is_visible = 1 AND id IN ${JSON_VALUES} ORDER BY row_id DESC`,
    [JSON.stringify(titleIds)],
  );
}
