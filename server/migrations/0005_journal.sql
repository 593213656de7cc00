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
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, tax_year) REFERENCES tax_profiles (user_id, tax_year) ON DELETE CASCADE,
  FOREIGN KEY (user_id, document_id) REFERENCES documents DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON journal_entries (user_id, document_id) WHERE document_id IS NOT NULL;

CREATE TABLE journal_lines (
  user_id uuid NOT NULL,
  entry_id text COLLATE "C" NOT NULL,
  position smallint NOT NULL,
  account_id text COLLATE "C" NOT NULL,
  side text NOT NULL CHECK (side IN ('debit', 'credit')),
  amount_yen bigint NOT NULL CONSTRAINT amount_above_zero CHECK (amount_yen > 0),
  tax_rate text NOT NULL CHECK (tax_rate IN ('10', '8', '0', 'exempt', 'outOfScope')),
  qualified_invoice boolean,
  business_type smallint,
  -- From the entry, so that a year is totalled without a join. Lines are rewritten with their entry.
  tax_year smallint NOT NULL,
  month smallint NOT NULL,
  date date NOT NULL,
  confirmed boolean NOT NULL,
  small_purchase boolean NOT NULL,
  adjustment text COLLATE "C",
  counterparty text COLLATE "C" NOT NULL,
  PRIMARY KEY (user_id, entry_id, position),
  FOREIGN KEY (user_id, entry_id) REFERENCES journal_entries ON DELETE CASCADE
);
CREATE INDEX ON journal_lines (user_id, tax_year, account_id) WHERE confirmed;

-- Each statement must add or remove as much debit as credit in every entry that it touches, so
-- entries stay balanced. One check per statement keeps a large import fast.
CREATE FUNCTION require_balanced_lines() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM touched GROUP BY user_id, entry_id
    HAVING sum(CASE side WHEN 'debit' THEN amount_yen ELSE -amount_yen END) <> 0
  ) THEN
    RAISE check_violation USING MESSAGE = 'Debits and credits must match';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER balanced_insert AFTER INSERT ON journal_lines
  REFERENCING NEW TABLE AS touched EXECUTE FUNCTION require_balanced_lines();
CREATE TRIGGER balanced_update_from AFTER UPDATE ON journal_lines
  REFERENCING OLD TABLE AS touched EXECUTE FUNCTION require_balanced_lines();
CREATE TRIGGER balanced_update_to AFTER UPDATE ON journal_lines
  REFERENCING NEW TABLE AS touched EXECUTE FUNCTION require_balanced_lines();
CREATE TRIGGER balanced_delete AFTER DELETE ON journal_lines
  REFERENCING OLD TABLE AS touched EXECUTE FUNCTION require_balanced_lines();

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
