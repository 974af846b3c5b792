import { JSON_VALUES } from '../defineTable';

// Read for every episode each time progress is saved, so the columns are few and need no generic mapping.
const TITLE_FILES_SQL = `
  SELECT files.id, title_id AS titleId, path, season_number AS seasonNumber, episode_numbers AS episodeNumbers,
    air_date AS airDate, episode_name AS episodeName, edition, part_number AS partNumber, added_at AS addedAt,
    frame_path AS framePath, size_bytes AS sizeBytes, container, files.duration_sec AS durationSec, width, height,
    hdr_transfer AS hdrTransfer, is_present AS isPresent, download_path IS NOT NULL AS isDownloaded,
    coalesce(import_path, download_path) IS NOT NULL AS hasLocalCopy,
    subtitle_tracks <> '[]' AS hasSubtitleTracks,
    (SELECT max(value ->> 'channels') FROM json_each(audio_tracks)) AS audioChannelCount,
    (SELECT group_concat(DISTINCT source_id) FROM file_locations WHERE file_id = files.id) AS sourceIds,
    EXISTS (
      SELECT 1 FROM file_locations JOIN sources ON sources.id = source_id
      WHERE file_id = files.id AND category = 'device'
    ) AS isOnDevice,
    iif(states.file_id IS NULL, NULL, json_object(
      'positionSec', position_sec, 'durationSec', states.duration_sec, 'seen', json(iif(seen, 'true', 'false')),
      'updatedAt', updated_at, 'confirmedAt', confirmed_at, 'deviceId', device_id, 'accountId', account_id
    )) AS state
  FROM media_files AS files LEFT JOIN playback_states AS states ON states.file_id = files.id
  WHERE title_id IN ${JSON_VALUES}`;

function decodeTitleFile(row) {
  row.episodeNumbers = JSON.parse(row.episodeNumbers);
  row.sourceIds = row.sourceIds?.split(',') ?? [];
  row.state = row.state && JSON.parse(row.state);
  row.isPresent = row.isPresent === 1;
  row.isDownloaded = row.isDownloaded === 1;
  row.hasLocalCopy = row.hasLocalCopy === 1;
  row.hasSubtitleTracks = row.hasSubtitleTracks === 1;
  row.isOnDevice = row.hasLocalCopy || row.isOnDevice === 1;
  return row;
}

/** @returns {Promise<import('../../../domain/library/segments').TitleFile[]>} Includes files that are not present. */
export async function listTitleFiles(executor, titleIds) {
  return (await executor.all(TITLE_FILES_SQL, [JSON.stringify(titleIds)])).map(decodeTitleFile);
}
