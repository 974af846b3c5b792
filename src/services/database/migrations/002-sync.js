// Viewing state has no foreign key to the library: it is kept for files that this device lacks.
// account_id is '' for what was watched signed out. confirmed_at is the row's latest timestamp that is known to be
// in server time; updated_at is an estimate until the change's outbox row has been stamped.
export const SYNC_MIGRATION = `
CREATE TABLE playback_states (
  file_id TEXT PRIMARY KEY,
  position_sec INTEGER NOT NULL,
  duration_sec INTEGER NOT NULL,
  seen INTEGER NOT NULL,
  device_id TEXT, -- null for this device
  updated_at INTEGER NOT NULL,
  confirmed_at INTEGER NOT NULL DEFAULT 0,
  account_id TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE list_entries (
  item_id TEXT NOT NULL,
  list TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  confirmed_at INTEGER NOT NULL DEFAULT 0,
  account_id TEXT NOT NULL,
  PRIMARY KEY (item_id, list)
) WITHOUT ROWID;

CREATE TABLE sync_outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  account_id TEXT NOT NULL,
  subject TEXT NOT NULL, -- progress, watchlist or liked
  subject_id TEXT NOT NULL,
  payload TEXT NOT NULL,
  changed_at INTEGER NOT NULL, -- by the device's clock
  min_updated_at INTEGER NOT NULL,
  updated_at INTEGER, -- in server time; null until stamped
  UNIQUE (account_id, subject, subject_id)
);
CREATE INDEX sync_outbox_unstamped ON sync_outbox (account_id) WHERE updated_at IS NULL;

CREATE TABLE sync_session (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  account_id TEXT NOT NULL DEFAULT '',
  account TEXT,
  entitlement TEXT,
  was_revoked INTEGER NOT NULL DEFAULT 0,
  cursor INTEGER NOT NULL DEFAULT 0,
  scope TEXT,
  clock_offset_ms INTEGER NOT NULL DEFAULT 0,
  last_sync_at INTEGER,
  device_names TEXT NOT NULL DEFAULT '{}'
);
INSERT INTO sync_session (id) VALUES (1);
`;
