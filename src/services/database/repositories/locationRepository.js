import { defineTable, JSON_VALUES } from '../defineTable';

/**
 * @typedef {object} FileLocation
 * @property {number} id
 * @property {string} fileId
 * @property {string | null} sourceId Null for an imported file.
 * @property {string} path As the source's provider takes it.
 * @property {string} directoryPath
 * @property {number} sizeBytes
 * @property {number | null} modifiedAt
 */

const locations = defineTable('file_locations');

/** Matches a directory and all below it. Takes the directory path three times. */
const IN_TREE = "(? = '' OR directory_path = ? OR instr(directory_path, ? || '/') = 1)";

export const insertLocation = locations.insert;

export function findLocationByPath(executor, sourceId, path) {
  return locations.selectOne(executor, 'SELECT * FROM file_locations WHERE source_id = ? AND path = ?', [
    sourceId,
    path,
  ]);
}

export function listLocations(executor, locationIds) {
  return locations.selectAll(executor, `SELECT * FROM file_locations WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(locationIds),
  ]);
}

export function listLocationsOfFiles(executor, fileIds) {
  return locations.selectAll(
    executor,
    `SELECT * FROM file_locations WHERE file_id IN ${JSON_VALUES} ORDER BY id`,
    [JSON.stringify(fileIds)],
  );
}

/** Returns `[{ id, path, localPath }]`, where `localPath` is the app's copy. */
export function listImportedLocations(executor) {
  return executor.all(
    `SELECT file_locations.id, file_locations.path, import_path AS localPath
     FROM file_locations JOIN media_files ON media_files.id = file_id WHERE source_id IS NULL`,
  );
}

export function listLocationsInDirectory(executor, sourceId, directoryPath) {
  return locations.selectAll(
    executor,
    'SELECT * FROM file_locations WHERE source_id IS ? AND directory_path = ?',
    [sourceId, directoryPath],
  );
}

export function listLocationsInTree(executor, sourceId, directoryPath) {
  return locations.selectAll(executor, `SELECT * FROM file_locations WHERE source_id IS ? AND ${IN_TREE}`, [
    sourceId,
    directoryPath,
    directoryPath,
    directoryPath,
  ]);
}

/** Returns the titles with a file in the directory or below it, where its sidecars can apply. */
export async function listTitleIdsNearDirectory(executor, sourceId, directoryPath) {
  const rows = await executor.all(
    `SELECT DISTINCT title_id AS titleId FROM media_files WHERE id IN (
       SELECT file_id FROM file_locations WHERE source_id IS ? AND directory_path = ?
       UNION ALL
       SELECT file_id FROM file_locations WHERE source_id IS ? AND directory_path > ? AND directory_path < ?
     )`,
    // '0' is the character after '/', so the range holds exactly the subdirectories.
    [sourceId, directoryPath, sourceId, `${directoryPath}/`, `${directoryPath}0`],
  );
  return rows.map(({ titleId }) => titleId);
}

export function deleteLocations(executor, locationIds) {
  return executor.run(`DELETE FROM file_locations WHERE id IN ${JSON_VALUES}`, [JSON.stringify(locationIds)]);
}
