-- Up Migration
CREATE TABLE documents (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  kind text NOT NULL,
  storage_key text NOT NULL GENERATED ALWAYS AS (user_id::text || '/' || id) STORED,
  file_name text NOT NULL,
  mime text NOT NULL,
  added_at timestamptz,
  content_hash text,
  size_bytes bigint NOT NULL DEFAULT 0,
  extract_status text NOT NULL CHECK (extract_status IN ('pending', 'done', 'failed')),
  extracted jsonb,
  failure jsonb,
  -- Counted before each reading, so that a file which kills its worker is given up on.
  readings_begun integer NOT NULL DEFAULT 0,
  awaiting_review boolean NOT NULL,
  date date,
  amount_yen bigint,
  vendor text NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX unread_documents ON documents (user_id, added_at) WHERE extract_status = 'pending';
