-- Up Migration
CREATE TABLE tax_profiles (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  mode text NOT NULL CHECK (mode IN ('business', 'sideJob', 'deductionsOnly')),
  return_type text NOT NULL CHECK (return_type IN ('blue', 'white')),
  consumption_tax_liable boolean NOT NULL,
  blue_deduction_tier text NOT NULL,
  full_name text NOT NULL,
  tax_office text NOT NULL,
  finder_answers jsonb NOT NULL,
  locked boolean NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, tax_year)
);
