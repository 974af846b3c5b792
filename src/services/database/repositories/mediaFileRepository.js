import { defineTable, JSON_VALUES } from '../defineTable';

export const mediaFilesTable = defineTable('media_files', {
  jsonFields: ['episodeNumbers', 'audioTracks', 'subtitleTracks', 'chapters'],
});

export const insertMediaFile = mediaFilesTable.insert;
export const updateMediaFile = mediaFilesTable.update;

export function findMediaFile(executor, fileId) {
  return mediaFilesTable.selectOne(executor, 'SELECT * FROM media_files WHERE id = ?', [fileId]);
}

export function listMediaFiles(executor, fileIds) {
  return mediaFilesTable.selectAll(executor, `SELECT * FROM media_files WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(fileIds),
  ]);
}

/** Includes the files that are not present. */
export function listMediaFilesOfTitle(executor, titleId) {
  return mediaFilesTable.selectAll(executor, 'SELECT * FROM media_files WHERE title_id = ? ORDER BY path', [
    titleId,
  ]);
}

export async function listTitleIdsOfFiles(executor, fileIds) {
  const sql = `SELECT DISTINCT title_id AS titleId FROM media_files WHERE id IN ${JSON_VALUES}`;
  return (await executor.all(sql, [JSON.stringify(fileIds)])).map(({ titleId }) => titleId);
}

const EXTRA_OWNER_JOIN = `title_keys.name_key = media_files.owner_name_key
  AND coalesce(title_keys.year = media_files.owner_year, 1)`;

export function listExtrasOfTitle(executor, titleId) {
  return mediaFilesTable.selectAll(
    executor,
    `SELECT DISTINCT media_files.* FROM title_keys JOIN media_files ON ${EXTRA_OWNER_JOIN}
     WHERE title_keys.title_id = ? AND is_present = 1 ORDER BY path`,
    [titleId],
  );
}

/**
 * An imported extra whose title is not in the library would be out of reach, so it is listed as a video until the
 * title arrives. Returns `[{ titleId, kind }]` for the imported extras whose kind has to change.
 */
export function listMisclassifiedExtras(executor) {
  return executor.all(
    `SELECT titleId, kind FROM (
       SELECT titles.id AS titleId, titles.kind AS storedKind,
         iif(EXISTS (
           SELECT 1 FROM title_keys JOIN titles AS owner ON owner.id = title_keys.title_id
           WHERE ${EXTRA_OWNER_JOIN} AND owner.is_visible = 1
         ), 'extra', 'video') AS kind
       FROM media_files INDEXED BY media_files_imported_extras JOIN titles ON titles.id = media_files.title_id
       WHERE owner_name_key IS NOT NULL AND import_path IS NOT NULL
     ) WHERE kind <> storedKind`,
  );
}

export function moveMediaFiles(executor, fromTitleId, toTitleId) {
  return executor.run('UPDATE media_files SET title_id = ? WHERE title_id = ?', [toTitleId, fromTitleId]);
}

export function updateFilePresence(executor, fileIds) {
  return executor.run(
    `UPDATE media_files
     SET is_present = download_path IS NOT NULL OR EXISTS (SELECT 1 FROM file_locations WHERE file_id = media_files.id)
     WHERE id IN ${JSON_VALUES}`,
    [JSON.stringify(fileIds)],
  );
}

export function deleteMediaFiles(executor, fileIds) {
  return executor.run(`DELETE FROM media_files WHERE id IN ${JSON_VALUES}`, [JSON.stringify(fileIds)]);
}

/** Returns `[{ fileId, path }]` for the files that have locations, but none at the path that their link came from. */
export function listMovedFiles(executor, fileIds) {
  return executor.all(
    `SELECT file_id AS fileId, min(file_locations.path) AS path
     FROM media_files JOIN file_locations ON file_id = media_files.id WHERE media_files.id IN ${JSON_VALUES}
     GROUP BY file_id HAVING NOT max(file_locations.path = media_files.path)`,
    [JSON.stringify(fileIds)],
  );
}
