// Timestamps are milliseconds since the epoch. Columns that hold lists or objects are JSON text.
export const LIBRARY_MIGRATION = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE sources (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  category TEXT NOT NULL,
  label TEXT NOT NULL,
  config TEXT NOT NULL,
  root_directory TEXT NOT NULL DEFAULT '',
  status TEXT NOT NULL DEFAULT 'ok',
  is_paused INTEGER NOT NULL DEFAULT 0,
  last_scan_at INTEGER,
  created_at INTEGER NOT NULL
);

CREATE TABLE titles (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL, -- movie, series, video or extra
  match_state TEXT NOT NULL, -- pending, matched, unmatched or parsed
  name TEXT NOT NULL,
  sort_name TEXT NOT NULL,
  index_letter TEXT GENERATED ALWAYS AS (
    CASE WHEN sort_name < 'a' THEN '#' WHEN sort_name >= '{' THEN '…' ELSE upper(substr(sort_name, 1, 1)) END
  ),
  year INTEGER,
  rating REAL,
  parsed_name TEXT NOT NULL,
  parsed_year INTEGER,
  dismissed_resume TEXT, -- the file and position that the viewer removed from Continue Watching
  catalog_revision INTEGER NOT NULL DEFAULT 0, -- grows when its metadata or files change, not with progress

  -- Derived from its files, playback states and list entries by summarizeTitle.
  is_visible INTEGER NOT NULL DEFAULT 0,
  file_count INTEGER NOT NULL DEFAULT 0,
  has_several_versions INTEGER NOT NULL DEFAULT 0,
  episode_count INTEGER NOT NULL DEFAULT 0,
  season_count INTEGER NOT NULL DEFAULT 0,
  unseen_count INTEGER NOT NULL DEFAULT 0,
  watch_state TEXT NOT NULL DEFAULT 'unseen', -- unseen, inProgress or seen
  last_watched_at INTEGER,
  continue_at INTEGER,
  duration_sec INTEGER,
  remaining_sec INTEGER,
  added_at INTEGER NOT NULL DEFAULT 0,
  watchlisted_at INTEGER,
  liked_at INTEGER,
  is_available_offline INTEGER NOT NULL DEFAULT 0,
  has_local_copy INTEGER NOT NULL DEFAULT 0,
  source_ids TEXT NOT NULL DEFAULT '[]',
  resume TEXT,
  format TEXT,

  -- Derived from title_metadata by mergeMetadataLayers.
  provider_id TEXT,
  runtime_min INTEGER,
  certification TEXT,
  original_language TEXT,
  poster TEXT,
  backdrop TEXT,
  genres TEXT NOT NULL DEFAULT '[]',
  directors TEXT NOT NULL DEFAULT '[]',
  studios TEXT NOT NULL DEFAULT '[]',
  countries TEXT NOT NULL DEFAULT '[]',
  cast_members TEXT NOT NULL DEFAULT '[]',
  overview TEXT
);
-- row_id is the tie-break of every sort. With watch_state, a filtered page skips rows without reading them.
CREATE INDEX titles_by_name ON titles (kind, sort_name, row_id, watch_state) WHERE is_visible = 1;
CREATE INDEX titles_by_added ON titles (kind, added_at, row_id, watch_state) WHERE is_visible = 1;
CREATE INDEX titles_by_year ON titles (kind, year, row_id, watch_state) WHERE is_visible = 1;
CREATE INDEX titles_by_rating ON titles (kind, rating, row_id, watch_state) WHERE is_visible = 1;
CREATE INDEX titles_to_continue ON titles (continue_at) WHERE is_visible = 1 AND continue_at IS NOT NULL;
CREATE INDEX titles_on_watchlist ON titles (watchlisted_at) WHERE is_visible = 1 AND watchlisted_at IS NOT NULL;
CREATE INDEX titles_liked ON titles (liked_at) WHERE is_visible = 1 AND liked_at IS NOT NULL;
CREATE INDEX titles_unmatched ON titles (sort_name) WHERE is_visible = 1 AND match_state = 'unmatched';

-- Counts of the visible titles, so that totals and the A to Z index cost the same in any library.
CREATE TABLE title_counts (
  kind TEXT NOT NULL,
  watch_state TEXT NOT NULL,
  index_letter TEXT NOT NULL,
  title_count INTEGER NOT NULL,
  PRIMARY KEY (kind, watch_state, index_letter)
) WITHOUT ROWID;

CREATE TRIGGER title_counts_after_insert AFTER INSERT ON titles WHEN NEW.is_visible = 1 BEGIN
  INSERT INTO title_counts VALUES (NEW.kind, NEW.watch_state, NEW.index_letter, 1)
  ON CONFLICT DO UPDATE SET title_count = title_count + 1;
END;

CREATE TRIGGER title_counts_after_update AFTER UPDATE OF kind, watch_state, sort_name, is_visible ON titles BEGIN
  UPDATE title_counts SET title_count = title_count - OLD.is_visible
  WHERE kind = OLD.kind AND watch_state = OLD.watch_state AND index_letter = OLD.index_letter;
  INSERT INTO title_counts VALUES (NEW.kind, NEW.watch_state, NEW.index_letter, NEW.is_visible)
  ON CONFLICT DO UPDATE SET title_count = title_count + NEW.is_visible;
END;

CREATE TRIGGER title_counts_after_delete AFTER DELETE ON titles WHEN OLD.is_visible = 1 BEGIN
  UPDATE title_counts SET title_count = title_count - 1
  WHERE kind = OLD.kind AND watch_state = OLD.watch_state AND index_letter = OLD.index_letter;
END;

-- The derived ids under which a title is on lists, and by which new files find it.
CREATE TABLE title_keys (
  item_id TEXT PRIMARY KEY,
  title_id TEXT NOT NULL REFERENCES titles (id) ON DELETE CASCADE,
  kind TEXT NOT NULL, -- movie or series for a name; provider; file; title
  name_key TEXT,
  year INTEGER
) WITHOUT ROWID;
CREATE INDEX title_keys_by_title ON title_keys (title_id);
CREATE INDEX title_keys_by_name ON title_keys (name_key) WHERE name_key IS NOT NULL;

CREATE TABLE title_metadata (
  title_id TEXT NOT NULL REFERENCES titles (id) ON DELETE CASCADE,
  origin TEXT NOT NULL, -- provider, local or manual
  metadata TEXT NOT NULL,
  PRIMARY KEY (title_id, origin)
);

CREATE TABLE episode_details (
  title_id TEXT NOT NULL REFERENCES titles (id) ON DELETE CASCADE,
  episode_key TEXT NOT NULL,
  name TEXT,
  overview TEXT,
  still TEXT,
  PRIMARY KEY (title_id, episode_key)
);

CREATE TABLE metadata_lookups (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  title_id TEXT NOT NULL REFERENCES titles (id) ON DELETE CASCADE,
  origin TEXT NOT NULL, -- provider or local
  UNIQUE (title_id, origin)
);

CREATE TABLE media_files (
  id TEXT PRIMARY KEY,
  title_id TEXT NOT NULL REFERENCES titles (id),
  path TEXT NOT NULL, -- the location that its title and episode numbers were parsed from
  is_link_manual INTEGER NOT NULL DEFAULT 0,
  is_present INTEGER NOT NULL DEFAULT 0, -- has a location or a downloaded copy
  season_number INTEGER,
  episode_numbers TEXT NOT NULL DEFAULT '[]',
  air_date TEXT,
  episode_name TEXT,
  edition TEXT,
  part_number INTEGER,
  extra_type TEXT,
  owner_name_key TEXT, -- of an extra: the name and year of the title that it belongs to
  owner_year INTEGER,
  added_at INTEGER NOT NULL,
  import_path TEXT,
  download_path TEXT,
  frame_path TEXT,
  size_bytes INTEGER NOT NULL,
  container TEXT NOT NULL,
  duration_sec INTEGER,
  width INTEGER,
  height INTEGER,
  rotation INTEGER NOT NULL DEFAULT 0,
  video_codec TEXT,
  hdr_transfer TEXT,
  audio_tracks TEXT NOT NULL DEFAULT '[]',
  subtitle_tracks TEXT NOT NULL DEFAULT '[]',
  chapters TEXT NOT NULL DEFAULT '[]'
);
CREATE INDEX media_files_by_title ON media_files (title_id);
CREATE INDEX media_files_by_owner ON media_files (owner_name_key) WHERE owner_name_key IS NOT NULL;
CREATE INDEX media_files_imported ON media_files (import_path) WHERE import_path IS NOT NULL;
CREATE INDEX media_files_imported_extras ON media_files (title_id)
  WHERE owner_name_key IS NOT NULL AND import_path IS NOT NULL;

-- In file_locations and sidecar_files, source_id is null for what was imported or uploaded.
CREATE TABLE file_locations (
  id INTEGER PRIMARY KEY,
  file_id TEXT NOT NULL REFERENCES media_files (id) ON DELETE CASCADE,
  source_id TEXT REFERENCES sources (id),
  path TEXT NOT NULL,
  directory_path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  modified_at INTEGER,
  UNIQUE (source_id, path)
);
CREATE INDEX file_locations_by_file ON file_locations (file_id);
CREATE INDEX file_locations_by_directory ON file_locations (source_id, directory_path);

CREATE TABLE sidecar_files (
  id INTEGER PRIMARY KEY,
  source_id TEXT REFERENCES sources (id) ON DELETE CASCADE,
  directory_path TEXT NOT NULL,
  name TEXT NOT NULL,
  type TEXT NOT NULL, -- subtitle, nfo or image
  size_bytes INTEGER NOT NULL,
  modified_at INTEGER,
  local_path TEXT
);
CREATE INDEX sidecar_files_by_directory ON sidecar_files (source_id, directory_path, name);

CREATE TABLE exclusions (
  source_id TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
  path TEXT NOT NULL,
  file_id TEXT NOT NULL,
  PRIMARY KEY (source_id, path)
) WITHOUT ROWID;
CREATE INDEX exclusions_by_file ON exclusions (file_id);
`;
