-- Up Migration
-- The latest version of every record. A deleted one keeps its row here and nothing else.
CREATE TABLE record_versions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  collection text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  version bigint NOT NULL,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, collection, id),
  UNIQUE (user_id, version)
);

-- What each idempotency key led to, so that a repeated request gets the first answer.
CREATE TABLE applied_writes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text COLLATE "C" NOT NULL,
  request_hash text NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
