export const SCANS_MIGRATION = `
-- The last scan of each source.
CREATE TABLE scan_reports (
  source_id TEXT PRIMARY KEY REFERENCES sources (id) ON DELETE CASCADE,
  outcome TEXT NOT NULL, -- completed, cancelled, interrupted, emptyRoot or failed
  error_code TEXT,
  error_reason TEXT,
  file_count INTEGER NOT NULL,
  added_count INTEGER NOT NULL,
  removed_count INTEGER NOT NULL,
  skipped TEXT NOT NULL
);

-- What reading an NFO or image gave. A changed file gets a new sidecar_files row, which ends this one.
CREATE TABLE sidecar_results (
  sidecar_id INTEGER PRIMARY KEY REFERENCES sidecar_files (id) ON DELETE CASCADE,
  records TEXT,
  error_code TEXT
);
CREATE INDEX sidecar_files_by_name ON sidecar_files (source_id, directory_path, name COLLATE NOCASE);

-- Videos that this device could not decode a frame of.
CREATE TABLE frame_failures (
  file_id TEXT PRIMARY KEY REFERENCES media_files (id) ON DELETE CASCADE
) WITHOUT ROWID;
CREATE INDEX media_files_with_unused_frame ON media_files (frame_path) WHERE is_present = 0 AND frame_path IS NOT NULL;
`;
