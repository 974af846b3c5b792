import { replacePendingChange } from '../database/repositories/outboxRepository';
import { loadSyncSession } from '../database/repositories/syncSessionRepository';
import { saveListEntry, savePlaybackState } from '../database/repositories/viewingRepository';

const getLatest = (records, field) => records.reduce((latest, record) => Math.max(latest, record[field]), 0);

/** Stores `payload` as the state that the viewer sees: a playback state, or an entry of the list `subject`. */
export function saveViewingRecord(transaction, { subject, subjectId, payload }, metadata) {
  return subject === 'progress'
    ? savePlaybackState(transaction, { fileId: subjectId, ...payload, ...metadata })
    : saveListEntry(transaction, {
        itemId: subjectId,
        list: subject,
        ...payload,
        updatedAt: metadata.updatedAt,
        confirmedAt: metadata.confirmedAt,
        accountId: metadata.accountId,
      });
}

/**
 * Stores local changes together with their outbox rows, later than every record that they override.
 *
 * @param {{ subject: string, subjectId: string, payload: object }[]} localChanges
 * @param {{ updatedAt: number, confirmedAt: number }[]} overriddenRecords
 * @param {number} changedAt By the device's clock.
 */
export async function recordChanges(transaction, localChanges, overriddenRecords, changedAt) {
  const { accountId, clockOffsetMs } = await loadSyncSession(transaction);
  const updatedAt = Math.max(changedAt + clockOffsetMs, getLatest(overriddenRecords, 'updatedAt') + 1);
  const confirmedAt = getLatest(overriddenRecords, 'confirmedAt');
  for (const change of localChanges) {
    await saveViewingRecord(transaction, change, { deviceId: null, updatedAt, confirmedAt, accountId });
    await replacePendingChange(transaction, {
      ...change,
      accountId,
      changedAt,
      minUpdatedAt: confirmedAt + 1,
    });
  }
}
