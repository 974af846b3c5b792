import { defineTable } from '../defineTable';

const trackPreferences = defineTable('track_preferences');
const subtitleDelays = defineTable('subtitle_delays');

/** @returns {Promise<{ audioLanguage: string | null, subtitleLanguage: string | null } | null>} */
export function findTrackPreferences(executor, titleId) {
  const sql = 'SELECT audio_language, subtitle_language FROM track_preferences WHERE title_id = ?';
  return trackPreferences.selectOne(executor, sql, [titleId]);
}

/** Looks the title up by `fileId`, because a match can move a playing file to another title. */
export function saveTrackPreferences(executor, fileId, { audioLanguage, subtitleLanguage }) {
  return executor.run(
    `INSERT OR REPLACE INTO track_preferences (title_id, audio_language, subtitle_language)
     SELECT title_id, ?, ? FROM media_files WHERE id = ?`,
    [audioLanguage, subtitleLanguage, fileId],
  );
}

export async function getSubtitleDelay(executor, fileId) {
  const row = await subtitleDelays.selectOne(executor, 'SELECT * FROM subtitle_delays WHERE file_id = ?', [
    fileId,
  ]);
  return row?.delaySec ?? 0;
}

export function saveSubtitleDelay(executor, fileId, delaySec) {
  return subtitleDelays.insert(executor, { fileId, delaySec }, 'REPLACE');
}
