-- Up Migration
CREATE TABLE connections (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  institution_name text NOT NULL,
  type text NOT NULL CHECK (type IN ('bank', 'card', 'emoney')),
  external_id text NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'needsReauth', 'error', 'unlinked')),
  last_sync_at timestamptz,
  account_id text COLLATE "C" NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, account_id) REFERENCES ledger_accounts ON DELETE CASCADE
);

CREATE TABLE statement_imports (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  PRIMARY KEY (user_id, id)
);
