-- Up Migration
-- One consent at the aggregator, which may cover several accounts.
CREATE TABLE aggregator_grants (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sealed_tokens bytea NOT NULL,
  -- A refresh token may work only once, so one process at a time takes the right to use it.
  refreshing_until timestamptz NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (user_id, id)
);

CREATE TABLE connections (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  institution_name text NOT NULL,
  account_number text NOT NULL,
  type text NOT NULL CHECK (type IN ('bank', 'card', 'emoney')),
  external_id text NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'needsReauth', 'error', 'unlinked')),
  last_sync_at timestamptz,
  account_id text COLLATE "C" NOT NULL,
  -- The last two stay on the server. synced_through is by the aggregator's clock.
  grant_id uuid,
  synced_through timestamptz,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, account_id),
  FOREIGN KEY (user_id, grant_id) REFERENCES aggregator_grants ON DELETE SET NULL (grant_id)
);

CREATE TABLE statement_imports (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  file_name text NOT NULL,
  type text NOT NULL CHECK (type IN ('bank', 'card', 'emoney', 'journal')),
  account_id text COLLATE "C",
  first_date date NOT NULL,
  last_date date NOT NULL,
  tally jsonb NOT NULL,
  imported_at timestamptz NOT NULL,
  -- Every line that the file holds, new or not, so that undoing another file leaves them be.
  line_ids text[] COLLATE "C" NOT NULL DEFAULT '{}',
  PRIMARY KEY (user_id, id)
);

-- Each transaction as its source gave it. Its entry has the same id, and the line outlives the
-- entry: that is how a deleted or merged import stays gone.
CREATE TABLE imported_lines (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  source text NOT NULL,
  account_id text COLLATE "C",
  origin text NOT NULL,
  state text NOT NULL CHECK (state IN ('booked', 'setAside')),
  date date NOT NULL,
  description text NOT NULL,
  amount_yen bigint NOT NULL,
  balance_yen bigint,
  external_id text COLLATE "C",
  reference text,
  funded_by text,
  pending boolean NOT NULL,
  -- Only ever read whole, so it is kept as it came.
  draft json,
  was jsonb,
  -- The line of an imported journal that records the same payment.
  twin_id text COLLATE "C",
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ON imported_lines (user_id, account_id, external_id)
  WHERE external_id IS NOT NULL;

CREATE TABLE remembered_answers (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Empty for journals.
  account_id text COLLATE "C" NOT NULL,
  layout text COLLATE "C" NOT NULL,
  answers jsonb NOT NULL,
  PRIMARY KEY (user_id, account_id, layout)
);
