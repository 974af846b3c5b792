import { defineTable, JSON_VALUES } from '../defineTable';

const locations = defineTable('file_locations');
const sidecars = defineTable('sidecar_files');

/** Returns `[{ fileId, sourceId, directoryPath, path, isOnlyVideo }]`. The root of a source is nobody's own directory. */
export function listVideoLocations(executor, fileIds) {
  return locations.selectAll(
    executor,
    `SELECT file_id, source_id, directory_path, path,
       directory_path <> '' AND NOT EXISTS (
         SELECT 1 FROM file_locations AS other INDEXED BY file_locations_by_directory
         WHERE other.source_id IS own.source_id AND other.directory_path = own.directory_path AND other.id <> own.id
       ) AS is_only_video
     FROM file_locations AS own WHERE file_id IN ${JSON_VALUES} ORDER BY id`,
    [JSON.stringify(fileIds)],
  );
}

/**
 * @param {[sourceId: string | null, directoryPath: string][]} directories May hold duplicates.
 * @returns {Promise<import('./sidecarRepository').Sidecar[]>}
 */
export function listSubtitlesInDirectories(executor, directories) {
  return sidecars.selectAll(
    executor,
    `SELECT files.* FROM (SELECT DISTINCT value FROM json_each(?)) AS directories CROSS JOIN sidecar_files AS files
     WHERE source_id IS directories.value ->> 0 AND directory_path = directories.value ->> 1 AND type = 'subtitle'
     ORDER BY name`,
    [JSON.stringify(directories)],
  );
}

/** Returns `[{ titleId, path }]` for the files of sources whose path contains `text`, ignoring ASCII case. */
export function listSourceVideosByText(executor, text) {
  return executor.all(
    `SELECT title_id AS titleId, file_locations.path FROM file_locations CROSS JOIN media_files ON media_files.id = file_id
     WHERE source_id IS NOT NULL AND instr(lower(file_locations.path), lower(?)) > 0`,
    [text],
  );
}
