-- Up Migration
CREATE TABLE ledger_accounts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  code text NOT NULL,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('asset', 'liability', 'equity', 'revenue', 'expense')),
  built_in boolean NOT NULL,
  parent_id text NOT NULL,
  default_tax_rate jsonb NOT NULL,
  archived boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE journal_entries (
  user_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  date date NOT NULL CONSTRAINT date_in_tax_year CHECK (extract(year FROM date) = tax_year),
  description text NOT NULL,
  counterparty text NOT NULL,
  source text NOT NULL,
  status text NOT NULL CHECK (status IN ('toReview', 'confirmed')),
  adjustment text,
  external_txn_id text,
  document_id text COLLATE "C",
  -- An entry is always read and written whole, so its lines are part of its row.
  lines jsonb NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, tax_year) REFERENCES tax_profiles (user_id, tax_year) ON DELETE CASCADE,
  FOREIGN KEY (user_id, document_id) REFERENCES documents DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON journal_entries (user_id, document_id) WHERE document_id IS NOT NULL;
CREATE INDEX ON journal_entries (user_id, tax_year) WHERE status = 'toReview';

-- One check for each statement, not each row, keeps a large import fast.
CREATE FUNCTION require_balanced_entries() RETURNS trigger LANGUAGE plpgsql SET jit = off AS $$
BEGIN
  IF EXISTS (
    SELECT FROM saved WHERE (
      SELECT min("amountYen") > 0
        AND sum(CASE side WHEN 'debit' THEN "amountYen" ELSE -"amountYen" END) = 0
      FROM jsonb_to_recordset(saved.lines) AS line (side text, "amountYen" bigint)
    ) IS NOT TRUE
  ) THEN
    RAISE check_violation USING MESSAGE = 'Debits and credits must match, each above zero';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER balanced_insert AFTER INSERT ON journal_entries
  REFERENCING NEW TABLE AS saved EXECUTE FUNCTION require_balanced_entries();
CREATE TRIGGER balanced_update AFTER UPDATE ON journal_entries
  REFERENCING NEW TABLE AS saved EXECUTE FUNCTION require_balanced_entries();

-- The lines of confirmed entries, posted one to a row so that a year is totalled without a join.
-- They are rewritten whenever their entry is.
CREATE TABLE journal_lines (
  user_id uuid NOT NULL,
  net_debit_yen bigint NOT NULL,
  date date NOT NULL,
  tax_year integer NOT NULL GENERATED ALWAYS AS (date_part('year', date)) STORED,
  account_id text COLLATE "C" NOT NULL,
  -- All else that tells one total from another, as a JSON array: one key is far quicker to group by.
  traits text COLLATE "C" NOT NULL,
  counterparty text COLLATE "C" NOT NULL,
  entry_id text COLLATE "C" NOT NULL,
  adjustment text COLLATE "C",
  FOREIGN KEY (user_id, entry_id) REFERENCES journal_entries ON DELETE CASCADE
);
CREATE INDEX ON journal_lines (entry_id, user_id);
-- A year's lines end up scattered among other users'. This holds them together and whole.
CREATE INDEX journal_lines_by_account ON journal_lines (tax_year, user_id, account_id)
  INCLUDE (net_debit_yen, date, traits, counterparty, entry_id, adjustment);

-- 訂正・削除の履歴: a confirmed entry as it was before and after each change. Rows are only added.
CREATE TABLE entry_history (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  number bigint NOT NULL,
  entry_id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  changed_at timestamptz NOT NULL,
  before jsonb NOT NULL,
  after jsonb,
  removed_document text,
  PRIMARY KEY (user_id, number)
);
CREATE INDEX ON entry_history (user_id, entry_id);
