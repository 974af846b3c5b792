import { defineTable, JSON_VALUES } from '../defineTable';

const playbackStates = defineTable('playback_states', { booleanFields: ['seen'] });
const listEntries = defineTable('list_entries', { booleanFields: ['deleted'] });

export function findPlaybackState(executor, fileId) {
  return playbackStates.selectOne(executor, 'SELECT * FROM playback_states WHERE file_id = ?', [fileId]);
}

export function listPlaybackStates(executor) {
  return playbackStates.selectAll(executor, 'SELECT * FROM playback_states');
}

export function savePlaybackState(executor, state) {
  return playbackStates.insert(executor, state, 'REPLACE');
}

export function listListEntries(executor) {
  return listEntries.selectAll(executor, 'SELECT * FROM list_entries');
}

/** Returns the entries of all derived ids of the titles, each with its `titleId`. */
export function listListEntriesOfTitles(executor, titleIds) {
  return listEntries.selectAll(
    executor,
    `SELECT list_entries.*, title_id FROM title_keys JOIN list_entries USING (item_id) WHERE title_id IN ${JSON_VALUES}`,
    [JSON.stringify(titleIds)],
  );
}

export function saveListEntry(executor, entry) {
  return listEntries.insert(executor, entry, 'REPLACE');
}

export async function reassignViewingState(executor, fromAccountId, toAccountId) {
  await executor.run('UPDATE playback_states SET account_id = ? WHERE account_id = ?', [
    toAccountId,
    fromAccountId,
  ]);
  await executor.run('UPDATE list_entries SET account_id = ? WHERE account_id = ?', [
    toAccountId,
    fromAccountId,
  ]);
}

/** Returns the ids of the other devices that stored progress came from. */
export async function listOtherDeviceIds(executor) {
  const rows = await executor.all(
    'SELECT DISTINCT device_id AS deviceId FROM playback_states WHERE device_id IS NOT NULL',
  );
  return rows.map(({ deviceId }) => deviceId);
}
