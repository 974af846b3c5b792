export const PLAYBACK_MIGRATION = `
-- The languages last chosen for a movie or series. Null means that none was chosen.
CREATE TABLE track_preferences (
  title_id TEXT PRIMARY KEY REFERENCES titles (id) ON DELETE CASCADE,
  audio_language TEXT,
  subtitle_language TEXT -- 'off' for no subtitles
) WITHOUT ROWID;

CREATE TABLE subtitle_delays (
  file_id TEXT PRIMARY KEY REFERENCES media_files (id) ON DELETE CASCADE,
  delay_sec REAL NOT NULL
) WITHOUT ROWID;
`;
