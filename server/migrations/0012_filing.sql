-- Up Migration
CREATE TABLE submissions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  tax text NOT NULL CHECK (tax IN ('incomeTax', 'consumptionTax')),
  attempt integer NOT NULL,
  way text NOT NULL,
  state text NOT NULL,
  digest text,
  balance_yen bigint NOT NULL,
  refund_account jsonb,
  papers_to_post jsonb,
  parts jsonb NOT NULL,
  receipt_no text,
  submitted_at timestamptz,
  filed_on date,
  message text NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, tax_year, tax, attempt),
  FOREIGN KEY (user_id, tax_year) REFERENCES tax_profiles (user_id, tax_year) ON DELETE CASCADE,
  CHECK ((filed_on IS NOT NULL) = (state IN ('accepted', 'marked')))
);
CREATE UNIQUE INDEX one_submission_under_way ON submissions (user_id, tax_year, tax)
  WHERE state IN ('authenticating', 'sending', 'received');

-- The frozen copy and the notices. They are here, not in the file store, to commit with their submission.
CREATE TABLE submission_files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  submission_id text COLLATE "C" NOT NULL,
  part text NOT NULL,
  sealed bytea NOT NULL,
  PRIMARY KEY (user_id, submission_id, part),
  FOREIGN KEY (user_id, submission_id) REFERENCES submissions ON DELETE CASCADE
);

-- One row for as long as a submission is under way: all that another process needs to take it over.
CREATE TABLE deliveries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  submission_id text COLLATE "C" NOT NULL,
  -- When it was frozen, and once the card has signed, when that was.
  begun_at timestamptz NOT NULL,
  sealed_token bytea,
  -- Both are written before each send, so a send that nobody heard the end of still shows.
  sends integer NOT NULL DEFAULT 0,
  sent_at timestamptz,
  PRIMARY KEY (user_id, submission_id),
  FOREIGN KEY (user_id, submission_id) REFERENCES submissions ON DELETE CASCADE
);
