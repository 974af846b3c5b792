import { defineTable } from '../defineTable';

const videos = defineTable('media_files', { jsonFields: ['episodeNumbers'] });
const sidecars = defineTable('sidecar_files', { jsonFields: ['records'] });

/** Returns each location of the title's files with the file's numbers, first episode and first part first. */
export function listTitleVideos(executor, titleId) {
  return videos.selectAll(
    executor,
    `SELECT source_id, directory_path, file_locations.path, is_link_manual, season_number, episode_numbers, air_date
     FROM media_files JOIN file_locations ON file_id = media_files.id
     WHERE title_id = ? ORDER BY season_number, part_number, file_locations.path`,
    [titleId],
  );
}

/**
 * Returns the NFO and image files whose names start with a prefix, ignoring ASCII case, each with the `records` and
 * `errorCode` of an earlier read. A directory can hold thousands, so it is never listed whole.
 *
 * @param {[sourceId: string | null, directoryPath: string, prefix: string][]} prefixes
 */
export function listSidecarsByPrefix(executor, prefixes) {
  return sidecars.selectAll(
    executor,
    `SELECT DISTINCT files.*, records, error_code
     FROM json_each(?) AS prefixes
     CROSS JOIN sidecar_files AS files INDEXED BY sidecar_files_by_name
     LEFT JOIN sidecar_results ON sidecar_id = files.id
     WHERE source_id IS prefixes.value ->> 0 AND directory_path = prefixes.value ->> 1
       AND name COLLATE NOCASE BETWEEN prefixes.value ->> 2 AND (prefixes.value ->> 2) || char(0x10FFFF)
       AND files.type <> 'subtitle'`,
    [JSON.stringify(prefixes)],
  );
}

/** Tells whether a directory holds a video of another title. Extras do not count. */
export async function isDirectoryShared(executor, { sourceId, directoryPath, titleId }) {
  const sql = `SELECT 1 FROM file_locations CROSS JOIN media_files ON media_files.id = file_id
    WHERE source_id IS ? AND directory_path = ? AND title_id <> ? AND extra_type IS NULL LIMIT 1`;
  return (await executor.get(sql, [sourceId, directoryPath, titleId])) !== null;
}

/** Stores nothing if a scan replaced the sidecar while it was being read. */
export function saveSidecarResult(
  executor,
  { id, name, sizeBytes, modifiedAt },
  { records = null, errorCode = null },
) {
  return executor.run(
    `INSERT OR REPLACE INTO sidecar_results (sidecar_id, records, error_code)
     SELECT id, ?, ? FROM sidecar_files WHERE id = ? AND name = ? AND size_bytes = ? AND modified_at IS ?`,
    [records && JSON.stringify(records), errorCode, id, name, sizeBytes, modifiedAt],
  );
}

/** Returns `[{ path, reason }]`. */
export function listRejectedSidecars(executor, sourceId) {
  return executor.all(
    `SELECT ltrim(directory_path || '/', '/') || name AS path, error_code AS reason
     FROM sidecar_results JOIN sidecar_files ON id = sidecar_id WHERE error_code IS NOT NULL AND source_id = ?`,
    [sourceId],
  );
}
