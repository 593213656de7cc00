import {requireTaxYear, type TaxYear} from '../../../taxYears';
import {RULES_2024} from './2024';
import {RULES_2025} from './2025';
import {RULES_2026} from './2026';
import {RULES_2027} from './2027';
import type {IncomeTaxRules} from './types';

const RULES: Record<TaxYear, IncomeTaxRules> = {
  2024: RULES_2024,
  2025: RULES_2025,
  2026: RULES_2026,
  2027: RULES_2027,
};

/** Throws a `Refusal` for a year whose law we do not hold. */
export function rulesFor(taxYear: number): IncomeTaxRules {
  return RULES[requireTaxYear(taxYear)];
}
