-- Up Migration

CREATE TABLE entitlements (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  -- Stays set after it has passed, which records that the trial was used.
  trial_expires_at timestamptz,
  purchase_expires_at timestamptz,
  -- Set by an operator; 'infinity' for a grant without end.
  grant_expires_at timestamptz,
  pro_expires_at timestamptz GENERATED ALWAYS AS (greatest(purchase_expires_at, grant_expires_at)) STORED
);

CREATE TABLE family_members (
  member_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  joined_at timestamptz NOT NULL DEFAULT now(),
  CHECK (member_id <> owner_id)
);
CREATE INDEX ON family_members (owner_id);

CREATE TABLE family_invites (
  code_hash bytea PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON family_invites (owner_id);

-- The tier in force: the account's own pro, else its family owner's, else its trial, else free.
-- It is computed on read, so a lapse needs no job and deletes nothing.
CREATE VIEW effective_entitlements AS
SELECT
  accounts.id AS account_id,
  CASE
    WHEN own.pro_expires_at > now() OR shared.pro_expires_at > now() THEN 'pro'
    WHEN own.trial_expires_at > now() THEN 'trial'
    ELSE 'free'
  END AS tier,
  CASE
    WHEN own.pro_expires_at > now() THEN nullif(own.pro_expires_at, 'infinity')
    WHEN shared.pro_expires_at > now() THEN nullif(shared.pro_expires_at, 'infinity')
    WHEN own.trial_expires_at > now() THEN own.trial_expires_at
  END AS expires_at,
  (shared.pro_expires_at > now()) IS TRUE AND (own.pro_expires_at > now()) IS NOT TRUE AS family_shared,
  own.trial_expires_at IS NOT NULL AS trial_used
FROM accounts
LEFT JOIN entitlements own ON own.account_id = accounts.id
LEFT JOIN family_members ON family_members.member_id = accounts.id
LEFT JOIN entitlements shared ON shared.account_id = family_members.owner_id;
