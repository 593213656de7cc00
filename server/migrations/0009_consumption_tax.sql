-- Up Migration
CREATE TABLE consumption_returns (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  answers jsonb NOT NULL,
  method text CHECK (method IN ('general', 'simplified', 'twentyPercent', 'thirtyPercent')),
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, tax_year) REFERENCES tax_profiles (user_id, tax_year) ON DELETE CASCADE
);
