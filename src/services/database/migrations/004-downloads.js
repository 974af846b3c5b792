export const DOWNLOADS_MIGRATION = `
CREATE TABLE downloads (
  id INTEGER PRIMARY KEY AUTOINCREMENT, -- the order of the queue
  file_id TEXT NOT NULL UNIQUE REFERENCES media_files (id) ON DELETE CASCADE,
  state TEXT NOT NULL DEFAULT 'queued', -- queued, paused, failed or done
  error_code TEXT,
  is_automatic INTEGER NOT NULL, -- queued by a download rule, which removes it once it is seen
  modified_at INTEGER -- of the original that the partial file was read from
);

-- Copies of their own, so that they outlast the source and its sidecar_files rows.
CREATE TABLE download_subtitles (
  file_id TEXT NOT NULL REFERENCES downloads (file_id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  local_path TEXT NOT NULL,
  PRIMARY KEY (file_id, name)
) WITHOUT ROWID;

CREATE TABLE download_rules (
  title_id TEXT PRIMARY KEY REFERENCES titles (id) ON DELETE CASCADE,
  keep_count INTEGER NOT NULL
) WITHOUT ROWID;
`;
