-- Up Migration
CREATE TABLE submissions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  PRIMARY KEY (user_id, id)
);
