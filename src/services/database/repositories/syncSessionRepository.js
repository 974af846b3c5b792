import { defineTable } from '../defineTable';

/**
 * @typedef {object} SyncSession
 * @property {string} accountId `''` while signed out.
 * @property {object | null} account
 * @property {object | null} entitlement The last one that the server reported.
 * @property {boolean} wasRevoked The server ended the session, and nobody has signed in since.
 * @property {number} cursor
 * @property {'watchlist' | 'full' | null} scope The scope that `cursor` was obtained under.
 * @property {number} clockOffsetMs Server time minus device time.
 * @property {number | null} lastSyncAt
 * @property {Record<string, string | null>} deviceNames By device id; null for a device that is no longer linked.
 */

const syncSession = defineTable('sync_session', {
  jsonFields: ['account', 'entitlement', 'deviceNames'],
  booleanFields: ['wasRevoked'],
});

/** @returns {Promise<SyncSession>} */
export function loadSyncSession(executor) {
  return syncSession.selectOne(executor, 'SELECT * FROM sync_session');
}

export function updateSyncSession(executor, patch) {
  return syncSession.update(executor, 1, patch);
}
