import { defineTable, JSON_VALUES } from '../defineTable';

/**
 * @typedef {object} Sidecar A subtitle, NFO or image file.
 * @property {number} id
 * @property {string | null} sourceId Null for an imported file.
 * @property {string} directoryPath
 * @property {string} name
 * @property {'subtitle' | 'nfo' | 'image'} type
 * @property {number} sizeBytes
 * @property {number | null} modifiedAt
 * @property {string | null} localPath The imported copy.
 */

const sidecars = defineTable('sidecar_files');

export const insertSidecar = sidecars.insert;

/** @returns {Promise<Sidecar[]>} */
export function listSidecars(executor, sourceId, directoryPaths) {
  return sidecars.selectAll(
    executor,
    `SELECT * FROM sidecar_files WHERE source_id IS ? AND directory_path IN ${JSON_VALUES} ORDER BY name`,
    [sourceId, JSON.stringify(directoryPaths)],
  );
}

/** @returns {Promise<Sidecar[]>} */
export function listImportedSidecars(executor) {
  return sidecars.selectAll(executor, 'SELECT * FROM sidecar_files WHERE source_id IS NULL');
}

export function deleteSidecars(executor, sidecarIds) {
  return executor.run(`DELETE FROM sidecar_files WHERE id IN ${JSON_VALUES}`, [JSON.stringify(sidecarIds)]);
}
