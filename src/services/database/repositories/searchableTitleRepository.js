import { defineTable, JSON_VALUES } from '../defineTable';
import { mediaFilesTable } from './mediaFileRepository';

const searchableTitles = defineTable('titles', {
  jsonFields: [
    'genres',
    'directors',
    'studios',
    'countries',
    'sourceIds',
    'castNames',
    'episodeNames',
    'filePaths',
  ],
});

const TEXT_COLUMNS = `name, overview, directors,
  (SELECT json_group_array(value ->> 'name') FROM json_each(cast_members)) AS cast_names,
  (SELECT json_group_array(path) FROM media_files WHERE title_id = titles.id AND is_present = 1) AS file_paths,
  (SELECT json_group_array(episode_name) FROM (
     SELECT details.name AS episode_name FROM episode_details AS details WHERE title_id = titles.id
     UNION SELECT episode_name FROM media_files WHERE title_id = titles.id AND is_present = 1
   ) WHERE episode_name IS NOT NULL) AS episode_names`;

/** @returns {Promise<import('../../../domain/search/searchDocument').TitleTexts|null>} */
export function findTitleTexts(executor, titleId) {
  return searchableTitles.selectOne(executor, `SELECT ${TEXT_COLUMNS} FROM titles WHERE id = ?`, [titleId]);
}

/** Returns the searchable columns of the visible titles among `rowIds`. */
export function listSearchableTitles(executor, rowIds) {
  return searchableTitles.selectAll(
    executor,
    `SELECT row_id, id, genres, studios, countries, original_language, certification, source_ids, ${TEXT_COLUMNS}
     FROM titles WHERE is_visible = 1 AND row_id IN ${JSON_VALUES}`,
    [JSON.stringify(rowIds)],
  );
}

/** Returns the searchable columns of the present files of `titleIds`. */
export function listSearchableFiles(executor, titleIds) {
  return mediaFilesTable.selectAll(
    executor,
    `SELECT id, title_id, size_bytes, container, duration_sec, width, height, rotation, video_codec,
       hdr_transfer, audio_tracks, subtitle_tracks, chapters <> '[]' AS has_chapters,
       import_path IS NOT NULL AS is_imported
     FROM media_files WHERE is_present = 1 AND title_id IN ${JSON_VALUES}`,
    [JSON.stringify(titleIds)],
  );
}
