// Triggers queue the titles whose entries in the system's search index are out of date.
export const SYSTEM_MIGRATION = `
CREATE TABLE spotlight_stale_titles (
  title_id TEXT PRIMARY KEY,
  change_count INTEGER NOT NULL DEFAULT 1 -- tells whether the title changed again while it was being indexed
) WITHOUT ROWID;

CREATE TRIGGER spotlight_after_title_update AFTER UPDATE OF catalog_revision ON titles BEGIN
  INSERT INTO spotlight_stale_titles (title_id) VALUES (NEW.id)
  ON CONFLICT DO UPDATE SET change_count = change_count + 1;
END;

CREATE TRIGGER spotlight_after_title_delete AFTER DELETE ON titles BEGIN
  INSERT INTO spotlight_stale_titles (title_id) VALUES (OLD.id)
  ON CONFLICT DO UPDATE SET change_count = change_count + 1;
END;

-- At most one row: the id of the index that the queue applies to.
CREATE TABLE spotlight_index (id TEXT PRIMARY KEY) WITHOUT ROWID;
`;
