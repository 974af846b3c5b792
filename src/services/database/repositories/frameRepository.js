/**
 * Returns `[{ rowId, fileId, durationSec }]` for the files that no artwork covers. On the device that is every movie
 * without a poster or backdrop and every episode without a still. A remote frame costs megabytes of traffic, so there it is only
 * the file that stands for a title without a poster.
 */
export function listFilesNeedingFrame(executor, { afterRowId, includesRemote, limit }) {
  return executor.all(
    `SELECT files.rowid AS rowId, files.id AS fileId, files.duration_sec AS durationSec
     FROM media_files AS files CROSS JOIN titles ON titles.id = files.title_id
     WHERE files.rowid > ? AND is_present = 1 AND frame_path IS NULL AND is_visible = 1
       AND files.id NOT IN (SELECT file_id FROM frame_failures)
       AND NOT EXISTS (SELECT 1 FROM metadata_lookups WHERE title_id = titles.id AND origin = 'local')
       AND CASE
         WHEN coalesce(import_path, download_path) IS NULL AND NOT EXISTS (
           SELECT 1 FROM file_locations JOIN sources ON sources.id = source_id
           WHERE file_id = files.id AND category = 'device'
         ) THEN ? AND poster IS NULL AND resume ->> 'fileId' = files.id AND EXISTS (
           SELECT 1 FROM file_locations JOIN sources ON sources.id = source_id
           WHERE file_id = files.id AND status = 'ok' AND is_paused = 0
         )
         WHEN kind = 'series' THEN NOT EXISTS (
           SELECT 1 FROM episode_details WHERE title_id = titles.id AND still IS NOT NULL
             AND episode_key = season_number || ':' || coalesce(episode_numbers ->> 0, air_date)
         )
         ELSE backdrop IS NULL OR poster IS NULL
       END
     ORDER BY files.rowid LIMIT ?`,
    [afterRowId, Number(includesRemote), limit],
  );
}

export function insertFrameFailure(executor, fileId) {
  return executor.run('INSERT OR IGNORE INTO frame_failures SELECT id FROM media_files WHERE id = ?', [
    fileId,
  ]);
}

/** Takes the frames from the files that are no longer in the library. Returns their paths. */
export async function detachFramesOfAbsentFiles(transaction) {
  const condition = 'is_present = 0 AND frame_path IS NOT NULL';
  const rows = await transaction.all(`SELECT frame_path AS path FROM media_files WHERE ${condition}`);
  if (rows.length > 0) await transaction.run(`UPDATE media_files SET frame_path = NULL WHERE ${condition}`);
  return rows.map(({ path }) => path);
}
