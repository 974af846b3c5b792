import { defineTable, JSON_VALUES } from '../defineTable';

/**
 * @typedef {object} DownloadRecord
 * @property {number} id
 * @property {string} fileId
 * @property {'queued' | 'paused' | 'failed' | 'done'} state
 * @property {string | null} errorCode
 * @property {boolean} isAutomatic
 * @property {number | null} modifiedAt
 * @property {number} sizeBytes
 * @property {string} path The file's path in the library.
 * @property {string[]} sourceIds The sources that hold the file.
 * @property {string} titleId
 * @property {string} titleName
 * @property {string | null} poster
 * @property {number | null} seasonNumber
 * @property {number[]} episodeNumbers
 * @property {string | null} airDate
 * @property {number | null} partNumber
 */

const downloads = defineTable('downloads', { jsonFields: ['episodeNumbers', 'sourceIds'] });
const subtitles = defineTable('download_subtitles');
const rules = defineTable('download_rules');

export const updateDownload = downloads.update;

/** Queues a file. A request by the viewer takes over an automatic row, and restarts a stopped one. */
export function queueDownload(executor, fileId, { isAutomatic }) {
  if (isAutomatic) return downloads.insert(executor, { fileId, isAutomatic }, 'IGNORE');
  return executor.run(
    `INSERT INTO downloads (file_id, is_automatic) VALUES (?, 0)
     ON CONFLICT (file_id) DO UPDATE SET is_automatic = 0, error_code = NULL, state = iif(state = 'done', state, 'queued')`,
    [fileId],
  );
}

/** @returns {Promise<DownloadRecord[]>} In the order of the queue. */
export function listDownloadRecords(executor) {
  return downloads.selectAll(
    executor,
    `SELECT downloads.*, files.size_bytes, files.path, files.title_id, files.season_number, files.episode_numbers,
       files.air_date, files.part_number, titles.name AS title_name, coalesce(titles.poster, files.frame_path) AS poster,
       (SELECT json_group_array(source_id) FROM file_locations WHERE file_id = files.id) AS source_ids
     FROM downloads JOIN media_files AS files ON files.id = downloads.file_id JOIN titles ON titles.id = files.title_id
     ORDER BY downloads.id`,
  );
}

/** Sets `state` on those of the files' downloads that are not done. */
export function setPendingState(executor, fileIds, state) {
  return executor.run(
    `UPDATE downloads SET state = ?, error_code = NULL WHERE state <> 'done' AND file_id IN ${JSON_VALUES}`,
    [state, JSON.stringify(fileIds)],
  );
}

export function requeueFailedDownloads(executor, errorCodes) {
  return executor.run(
    `UPDATE downloads SET state = 'queued', error_code = NULL WHERE error_code IN ${JSON_VALUES}`,
    [JSON.stringify(errorCodes)],
  );
}

export function deleteDownloads(executor, fileIds) {
  return executor.run(`DELETE FROM downloads WHERE file_id IN ${JSON_VALUES}`, [JSON.stringify(fileIds)]);
}

/** Deletes the unfinished downloads of files that no cloud source or server holds any more. */
export function deleteSourcelessDownloads(executor) {
  return executor.run(
    `DELETE FROM downloads
     WHERE state <> 'done' AND NOT EXISTS (
       SELECT 1 FROM file_locations JOIN sources ON sources.id = source_id
       WHERE file_id = downloads.file_id AND category <> 'device'
     )`,
  );
}

export function saveDownloadedSubtitle(executor, { fileId, name, sizeBytes, localPath }) {
  return subtitles.insert(executor, { fileId, name, sizeBytes, localPath }, 'REPLACE');
}

export function deleteDownloadedSubtitles(executor, fileId) {
  return executor.run('DELETE FROM download_subtitles WHERE file_id = ?', [fileId]);
}

/** @returns {Promise<import('./sidecarRepository').Sidecar[]>} */
export function listDownloadedSubtitles(executor, fileId) {
  return subtitles.selectAll(
    executor,
    `SELECT local_path AS id, name, 'subtitle' AS type, size_bytes, local_path FROM download_subtitles WHERE file_id = ?`,
    [fileId],
  );
}

/** @returns {Promise<{ titleId: string, titleName: string, keepCount: number }[]>} */
export function listDownloadRules(executor) {
  return rules.selectAll(
    executor,
    'SELECT title_id, keep_count, name AS title_name FROM download_rules JOIN titles ON titles.id = title_id ORDER BY sort_name',
  );
}

export function saveDownloadRule(executor, titleId, keepCount) {
  return rules.insert(executor, { titleId, keepCount }, 'REPLACE');
}

/** The title's automatic downloads become the viewer's own, so they stay. */
export async function deleteDownloadRule(executor, titleId) {
  await executor.run('DELETE FROM download_rules WHERE title_id = ?', [titleId]);
  await executor.run(
    'UPDATE downloads SET is_automatic = 0 WHERE file_id IN (SELECT id FROM media_files WHERE title_id = ?)',
    [titleId],
  );
}

const SUM_FILES = 'SELECT count(*) AS fileCount, coalesce(sum(size_bytes), 0) AS sizeBytes FROM media_files';

/** Returns `{ downloads, imports }`, each `{ fileCount, sizeBytes }`. */
export async function sumLocalCopies(executor) {
  return {
    downloads: await executor.get(
      `${SUM_FILES} WHERE id IN (SELECT file_id FROM downloads) AND download_path IS NOT NULL`,
    ),
    imports: await executor.get(`${SUM_FILES} WHERE import_path IS NOT NULL`),
  };
}
