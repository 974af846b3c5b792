import { defineTable } from '../defineTable';

const exclusions = defineTable('exclusions');

export function insertExclusion(executor, { sourceId, path, fileId }) {
  return exclusions.insert(executor, { sourceId, path, fileId }, 'REPLACE');
}

/** Returns `[{ sourceId, path, fileId }]`. */
export function listExclusions(executor, sourceId) {
  return exclusions.selectAll(executor, 'SELECT * FROM exclusions WHERE source_id = ?', [sourceId]);
}

export async function isFileExcluded(executor, sourceId, fileId) {
  const sql = 'SELECT 1 FROM exclusions INDEXED BY exclusions_by_file WHERE file_id = ? AND source_id = ?';
  return (await executor.get(sql, [fileId, sourceId])) !== null;
}

/** The next scan then brings the source's deleted items back. */
export function deleteExclusions(executor, sourceId) {
  return executor.run('DELETE FROM exclusions WHERE source_id = ?', [sourceId]);
}
