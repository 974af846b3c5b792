-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Verified and lower-case; NULL when the provider vouched for no address.
  email text UNIQUE,
  provider text NOT NULL CHECK (provider IN ('email', 'apple', 'google')),
  -- The highest revision allocated to this account's synced rows.
  revision bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (account_id);

CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  is_redeemed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email);
CREATE INDEX ON sign_in_codes (expires_at);

-- A device has exactly one session, so deleting the row revokes it.
CREATE TABLE devices (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  platform text NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  linked_at timestamptz NOT NULL DEFAULT now(),
  last_seen_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (account_id, id)
);

-- An authenticated sign-in that waits for another device to be unlinked.
CREATE TABLE pending_links (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  device jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON pending_links (account_id);
