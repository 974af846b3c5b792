import { defineTable, JSON_VALUES } from '../defineTable';
import { TITLE_CARD_COLUMNS } from './titleListRepository';
import { titlesTable } from './titleRepository';

const PERMISSIONS_ROW_ID = 1;

const pairedDevicesTable = defineTable('paired_devices');
const permissionsTable = defineTable('nearby_permissions', { booleanFields: ['acceptsCasts'] });
const playbackStatesTable = defineTable('playback_states', { booleanFields: ['seen'] });

export function listPairedDevices(executor) {
  return pairedDevicesTable.selectAll(executor, 'SELECT * FROM paired_devices ORDER BY paired_at, id', []);
}

export function upsertPairedDevice(executor, { id, name, formFactor, pairedAt }) {
  return pairedDevicesTable.insert(executor, { id, name, formFactor, pairedAt }, 'REPLACE');
}

export function deletePairedDevice(executor, deviceId) {
  return executor.run('DELETE FROM paired_devices WHERE id = ?', [deviceId]);
}

/** Returns `{ isSharingLibrary, acceptsCasts }`. */
export function getNearbyPermissions(executor) {
  return permissionsTable.selectOne(
    executor,
    'SELECT is_sharing_library, accepts_casts FROM nearby_permissions',
    [],
  );
}

export function updateNearbyPermissions(executor, patch) {
  return permissionsTable.update(executor, PERMISSIONS_ROW_ID, patch);
}

/** Counts the videos that a shared library lists, which leaves out extras. */
export async function countSharedVideos(executor) {
  const sql =
    "SELECT coalesce(sum(file_count), 0) AS videoCount FROM titles WHERE is_visible = 1 AND kind != 'extra'";
  return (await executor.get(sql, [])).videoCount;
}

/** One SELECT for each kind lets SQLite merge three runs of the name index instead of sorting every title. */
export function listSharedTitles(executor, { offset, limit }) {
  const titlesOfEachKind = ['movie', 'series', 'video']
    .map((kind) => `SELECT sort_name, row_id FROM titles WHERE is_visible = 1 AND kind = '${kind}'`)
    .join(' UNION ALL ');
  return titlesTable.selectAll(
    executor,
    `SELECT ${TITLE_CARD_COLUMNS} FROM (${titlesOfEachKind} ORDER BY sort_name, row_id LIMIT ? OFFSET ?) AS page
     JOIN titles USING (row_id) ORDER BY page.sort_name, page.row_id`,
    [limit, offset],
  );
}

/** Returns this device's progress in files that need not be in its library. */
export function listPlaybackStatesOfFiles(executor, fileIds) {
  return playbackStatesTable.selectAll(
    executor,
    `SELECT * FROM playback_states WHERE file_id IN ${JSON_VALUES}`,
    [JSON.stringify(fileIds)],
  );
}
