import { defineTable, JSON_VALUES } from '../defineTable';

/**
 * The latest unsent change of one playback state or list entry.
 *
 * @typedef {object} PendingChange
 * @property {number} id Changes with every local change, so that a reply acknowledges only what was sent.
 * @property {string} accountId
 * @property {'progress' | 'watchlist' | 'liked'} subject
 * @property {string} subjectId The file id or the derived title id.
 * @property {{ positionSec: number, durationSec: number, seen: boolean } | { deleted: boolean }} payload
 * @property {number} changedAt By the device's clock.
 * @property {number} minUpdatedAt In server time: just after the state that the change replaced.
 * @property {number | null} updatedAt In server time; null until stamped.
 */

const outbox = defineTable('sync_outbox', { jsonFields: ['payload'] });

export const updatePendingChange = outbox.update;

export function replacePendingChange(executor, change) {
  return outbox.insert(executor, change, 'REPLACE');
}

/** Does nothing if a change of the same subject is pending. */
export function addPendingChange(executor, change) {
  return outbox.insert(executor, change, 'IGNORE');
}

export function findPendingChange(executor, { accountId, subject, subjectId }) {
  return outbox.selectOne(
    executor,
    'SELECT * FROM sync_outbox WHERE account_id = ? AND subject = ? AND subject_id = ?',
    [accountId, subject, subjectId],
  );
}

export function listUnstampedChanges(executor, accountId) {
  return outbox.selectAll(executor, 'SELECT * FROM sync_outbox WHERE account_id = ? AND updated_at IS NULL', [
    accountId,
  ]);
}

/** A `limit` of -1 lists all. */
export function listStampedChanges(executor, { accountId, subjects, limit = -1 }) {
  return outbox.selectAll(
    executor,
    `SELECT * FROM sync_outbox WHERE account_id = ? AND subject IN ${JSON_VALUES} AND updated_at IS NOT NULL LIMIT ?`,
    [accountId, JSON.stringify(subjects), limit],
  );
}

export async function countPendingChanges(executor, { accountId, subjects }) {
  const sql = `SELECT count(*) AS changeCount FROM sync_outbox WHERE account_id = ? AND subject IN ${JSON_VALUES}`;
  return (await executor.get(sql, [accountId, JSON.stringify(subjects)])).changeCount;
}

export function deletePendingChanges(executor, changeIds) {
  return executor.run(`DELETE FROM sync_outbox WHERE id IN ${JSON_VALUES}`, [JSON.stringify(changeIds)]);
}

/** Where both accounts have a change of one subject, that of `fromAccountId` is kept. */
export function reassignPendingChanges(executor, fromAccountId, toAccountId) {
  return executor.run('UPDATE OR REPLACE sync_outbox SET account_id = ? WHERE account_id = ?', [
    toAccountId,
    fromAccountId,
  ]);
}
