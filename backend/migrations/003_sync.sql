-- Up Migration

CREATE TABLE playback_states (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  file_id uuid NOT NULL,
  position_sec integer NOT NULL CHECK (position_sec >= 0),
  duration_sec integer NOT NULL CHECK (duration_sec >= 0),
  seen boolean NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- No foreign key: progress outlives its device. "C" orders ids as JavaScript does.
  device_id text COLLATE "C" NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (account_id, file_id)
);
CREATE INDEX ON playback_states (account_id, revision);

CREATE TABLE list_entries (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  list text NOT NULL CHECK (list IN ('watchlist', 'liked')),
  item_id uuid NOT NULL,
  deleted boolean NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (account_id, list, item_id)
);
CREATE INDEX ON list_entries (account_id, revision);
