-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text NOT NULL UNIQUE,
  email text NOT NULL,
  created_at timestamptz NOT NULL,
  -- Every write locks this row and advances the counter, so versions commit in their own order.
  change_counter bigint NOT NULL DEFAULT 0,
  version_gaps jsonb NOT NULL DEFAULT '[]',
  -- The account that a restore lost, whose records a device gave back to this one.
  replaces uuid
);

-- One row per signed-in device: a family of refresh tokens, of which one generation is current.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  generation integer NOT NULL DEFAULT 0,
  -- When the current generation was first used, which shows that its reply arrived.
  first_used_at timestamptz,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Both the address and the code are stored as keyed hashes.
CREATE TABLE mailed_codes (
  subject text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
  subject text PRIMARY KEY,
  hits integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE consents (
  state text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL,
  sealed_verifier bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON consents (user_id);

-- These two tell an account that a restore from backup lost from one that its owner deleted.
CREATE TABLE restores (resumed_at timestamptz NOT NULL);
CREATE TABLE deleted_accounts (id_hash bytea PRIMARY KEY);
