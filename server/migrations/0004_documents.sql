-- Up Migration
CREATE TABLE documents (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  kind text NOT NULL,
  storage_key text NOT NULL GENERATED ALWAYS AS (user_id::text || '/' || id) STORED,
  file_name text NOT NULL,
  mime text NOT NULL,
  extract_status text NOT NULL CHECK (extract_status IN ('pending', 'done', 'failed')),
  extracted jsonb,
  awaiting_review boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);
