-- Up Migration
-- No foreign key leads to the entries: one that is deleted may be restored under the same id.
CREATE TABLE dismissals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  kind text NOT NULL,
  entry_id text COLLATE "C" NOT NULL,
  other_name text NOT NULL,
  absorbed_id text COLLATE "C",
  PRIMARY KEY (user_id, id)
);
