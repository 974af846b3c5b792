// The index is derived from the library. Triggers only queue what changed, in the transaction of the change, so a
// crash loses nothing and a scan pays one small insert per title.
export const SEARCH_MIGRATION = `
-- Terms arrive folded, so the tokenizer only splits at spaces. rowid is titles.row_id.
CREATE VIRTUAL TABLE search_terms USING fts5 (
  name, people, details,
  content = '', contentless_delete = 1, tokenize = ascii, detail = column, prefix = '1 2 3'
);

-- The values of the filters that read lists or files. key is a folded text or a number.
CREATE TABLE search_facets (
  title_row_id INTEGER NOT NULL,
  filter_id TEXT NOT NULL,
  key NOT NULL,
  value NOT NULL,
  PRIMARY KEY (title_row_id, filter_id, key)
) WITHOUT ROWID;
CREATE INDEX search_facets_by_key ON search_facets (filter_id, key);

-- Covers every column that a filter or a sort reads, so that a search skips the wide rows of titles.
CREATE INDEX titles_for_search ON titles (
  row_id, sort_name, kind, year, rating, watch_state, match_state, season_count, unseen_count, duration_sec,
  remaining_sec, added_at, last_watched_at, watchlisted_at, liked_at, is_available_offline, has_several_versions,
  is_visible
) WHERE is_visible = 1;

CREATE TABLE search_stale_titles (title_row_id INTEGER PRIMARY KEY);

CREATE TRIGGER search_after_title_update AFTER UPDATE OF catalog_revision ON titles BEGIN
  INSERT INTO search_stale_titles VALUES (NEW.row_id) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER search_after_title_delete AFTER DELETE ON titles BEGIN
  INSERT INTO search_stale_titles VALUES (OLD.row_id) ON CONFLICT DO NOTHING;
END;

CREATE TABLE recent_searches (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  key TEXT NOT NULL UNIQUE,
  query TEXT NOT NULL
);

CREATE TABLE collections (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  criteria TEXT NOT NULL,
  sort TEXT NOT NULL, -- added, name, year or rating
  position INTEGER NOT NULL,
  updated_at INTEGER NOT NULL, -- 0 for a built-in collection that was never edited

  -- The last evaluation, so that opening the Library runs no search.
  title_count INTEGER NOT NULL DEFAULT 0,
  cover_title_ids TEXT NOT NULL DEFAULT '[]'
);

INSERT INTO collections (id, name, criteria, sort, position, updated_at)
SELECT column1, column2, json_object('query', '', 'person', NULL, 'filters', json(column3)), column4, column5, 0
FROM (VALUES
  ('top-rated', 'Top rated', '{"rating":{"min":8}}', 'rating', 0),
  ('unseen-movies', 'Unseen movies', '{"kind":"movie","watchState":"unseen"}', 'added', 1),
  ('4k', 'In 4K', '{"resolution":["4k"]}', 'name', 2),
  ('short-movies', 'Short movies', '{"kind":"movie","duration":{"max":5400}}', 'year', 3),
  ('new-this-week', 'New this week', '{"dateAdded":{"max":7}}', 'added', 4)
);
`;
