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
    `SELECT title_id, size_bytes, container, duration_sec, width, height, rotation, video_codec,
       hdr_transfer, audio_tracks, subtitle_tracks, chapters <> '[]' AS has_chapters,
       import_path IS NOT NULL AS is_imported
     FROM media_files WHERE is_present = 1 AND title_id IN ${JSON_VALUES}`,
    [JSON.stringify(titleIds)],
  );
}

/**
 * Returns `[{ titleId, videoPath, name, isOnlyVideo }]` for the subtitle files that may belong to the videos of
 * `titleIds`: those that begin with a video's stem, and all those near the only video of a directory.
 *
 * @param {string[]} directoryNames The subdirectories to look in; '' for the video's own directory.
 */
export function listSubtitleCandidates(executor, titleIds, directoryNames) {
  // rtrim(text, all its characters but '.') cuts after the last dot.
  return executor.all(
    `WITH videos AS MATERIALIZED (
       SELECT title_id, source_id, directory_path, locations.path,
         ltrim(substr(rtrim(rtrim(locations.path, replace(locations.path, '.', '')), '.'), length(directory_path) + 1), '/') AS stem,
         directory_path <> '' AND NOT EXISTS (
           SELECT 1 FROM file_locations AS other INDEXED BY file_locations_by_directory
           WHERE other.source_id IS locations.source_id AND other.directory_path = locations.directory_path
             AND other.id <> locations.id
         ) AS is_only_video
       FROM media_files JOIN file_locations AS locations ON file_id = media_files.id
       WHERE title_id IN ${JSON_VALUES}
     )
     SELECT title_id AS titleId, videos.path AS videoPath, name, is_only_video AS isOnlyVideo
     FROM videos CROSS JOIN json_each(?) AS subdirectory CROSS JOIN sidecar_files AS sidecars
     WHERE sidecars.source_id IS videos.source_id
       AND sidecars.directory_path = trim(videos.directory_path || '/' || subdirectory.value, '/')
       AND name > iif(is_only_video, '', stem) AND name < iif(is_only_video, '', stem) || char(0x10ffff)
       AND sidecars.type = 'subtitle'`,
    [JSON.stringify(titleIds), JSON.stringify(directoryNames)],
  );
}
