import { defineTable } from '../defineTable';

const scanReports = defineTable('scan_reports', { jsonFields: ['skipped'] });

export function saveScanReport(executor, sourceId, report) {
  return scanReports.insert(executor, { sourceId, ...report }, 'REPLACE');
}

export function findScanReport(executor, sourceId) {
  const sql = `SELECT outcome, error_code, error_reason, file_count, added_count, removed_count, skipped
    FROM scan_reports WHERE source_id = ?`;
  return scanReports.selectOne(executor, sql, [sourceId]);
}

export async function listInterruptedSourceIds(executor) {
  const rows = await executor.all(
    `SELECT source_id AS id FROM scan_reports WHERE outcome = 'interrupted'
     UNION SELECT id FROM sources WHERE status = 'scanning'`,
  );
  return rows.map(({ id }) => id);
}

/** Returns `[{ id, path, sizeBytes, modifiedAt }]`: all that a rescan compares. */
export function listLocationStamps(executor, sourceId, directoryPath) {
  return executor.all(
    `SELECT id, path, size_bytes AS sizeBytes, modified_at AS modifiedAt
     FROM file_locations WHERE source_id = ? AND directory_path = ?`,
    [sourceId, directoryPath],
  );
}

async function listDirectoryPaths(executor, tableName, sourceId) {
  const sql = `SELECT DISTINCT directory_path AS path FROM ${tableName} WHERE source_id = ?`;
  return (await executor.all(sql, [sourceId])).map(({ path }) => path);
}

export function listVideoDirectoryPaths(executor, sourceId) {
  return listDirectoryPaths(executor, 'file_locations', sourceId);
}

export function listSidecarDirectoryPaths(executor, sourceId) {
  return listDirectoryPaths(executor, 'sidecar_files', sourceId);
}
