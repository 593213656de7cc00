-- Up Migration
CREATE TABLE withholding_slips (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  payer text NOT NULL,
  payer_address text NOT NULL,
  gross_pay_yen bigint NOT NULL CHECK (gross_pay_yen > 0),
  employment_income_yen bigint,
  deductions_total_yen bigint,
  year_end_adjusted boolean NOT NULL,
  withheld_tax_yen bigint NOT NULL,
  social_insurance_yen bigint NOT NULL,
  mutual_aid_yen bigint NOT NULL,
  life_deduction_yen bigint NOT NULL,
  new_general_yen bigint NOT NULL,
  old_general_yen bigint NOT NULL,
  care_yen bigint NOT NULL,
  new_annuity_yen bigint NOT NULL,
  old_annuity_yen bigint NOT NULL,
  earthquake_deduction_yen bigint NOT NULL,
  old_long_term_yen bigint NOT NULL,
  housing_credit_yen bigint NOT NULL,
  housing_credit_available_yen bigint NOT NULL,
  source text NOT NULL,
  document_id text COLLATE "C",
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, tax_year) REFERENCES tax_profiles (user_id, tax_year) ON DELETE CASCADE,
  FOREIGN KEY (user_id, document_id) REFERENCES documents DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE tax_returns (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  tax_year integer NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, tax_year) REFERENCES tax_profiles (user_id, tax_year) ON DELETE CASCADE
);
