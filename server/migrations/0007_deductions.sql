-- Up Migration
CREATE TABLE deduction_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  kind text NOT NULL,
  payee text NOT NULL,
  amount_yen bigint NOT NULL CHECK (amount_yen > 0),
  reimbursed_yen bigint NOT NULL CHECK (reimbursed_yen >= 0),
  patient text NOT NULL,
  medical_kind text,
  paid_date date CHECK (extract(year FROM paid_date) = tax_year),
  donation_kind text,
  donation_date date CHECK (extract(year FROM donation_date) = tax_year),
  source text NOT NULL,
  document_id text COLLATE "C",
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, tax_year) REFERENCES tax_profiles (user_id, tax_year) ON DELETE CASCADE,
  FOREIGN KEY (user_id, document_id) REFERENCES documents DEFERRABLE INITIALLY DEFERRED
);
