import { defineTable } from '../defineTable';

/**
 * @typedef {object} Source
 * @property {string} id
 * @property {string} type
 * @property {'device' | 'cloud' | 'server'} category
 * @property {string} label
 * @property {object} config
 * @property {string} rootDirectory
 * @property {'ok' | 'scanning' | 'authExpired' | 'unreachable'} status
 * @property {boolean} isPaused
 * @property {number | null} lastScanAt
 * @property {number} createdAt
 */

const sources = defineTable('sources', { jsonFields: ['config'] });

export const insertSource = sources.insert;
export const updateSource = sources.update;

/** @returns {Promise<Source[]>} The oldest first. */
export function listSources(executor) {
  return sources.selectAll(executor, 'SELECT * FROM sources ORDER BY created_at, rowid');
}

/** @returns {Promise<Source | null>} */
export function findSource(executor, sourceId) {
  return sources.selectOne(executor, 'SELECT * FROM sources WHERE id = ?', [sourceId]);
}

export function deleteSource(executor, sourceId) {
  return executor.run('DELETE FROM sources WHERE id = ?', [sourceId]);
}
