-- Up Migration
CREATE TABLE fixed_assets (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  name text NOT NULL,
  account_id text NOT NULL,
  quantity text NOT NULL,
  cost_yen bigint NOT NULL CHECK (cost_yen > 0),
  acquired_on date NOT NULL,
  in_service_on date NOT NULL CHECK (in_service_on >= acquired_on),
  treatment text NOT NULL,
  life_years smallint NOT NULL,
  business_percent smallint NOT NULL CHECK (business_percent BETWEEN 1 AND 100),
  later_shares jsonb NOT NULL,
  chosen_charges jsonb NOT NULL,
  entry_id text,
  brought_in jsonb,
  retirement jsonb,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE year_ends (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  checklist jsonb NOT NULL,
  opened_on date,
  closed_on date,
  opening_balances jsonb,
  closing_stock_yen bigint CHECK (closing_stock_yen >= 0),
  business_shares jsonb NOT NULL,
  family_workers jsonb NOT NULL,
  staff jsonb NOT NULL,
  parties jsonb NOT NULL,
  remarks text NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, tax_year) REFERENCES tax_profiles (user_id, tax_year) ON DELETE CASCADE
);
