// A paired device's key is in the secure store, not here.
export const NEARBY_MIGRATION = `
CREATE TABLE paired_devices (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  form_factor TEXT NOT NULL, -- phone or tablet
  paired_at INTEGER NOT NULL
) WITHOUT ROWID;

-- One row: what paired devices may do.
CREATE TABLE nearby_permissions (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  is_sharing_library INTEGER NOT NULL DEFAULT 0,
  accepts_casts INTEGER NOT NULL DEFAULT 1
);
INSERT INTO nearby_permissions (id) VALUES (1);
`;
