import type {Finding} from '../../finding';
import {isFileable, type TaxYear} from '../../taxYears';
import {computeDeductions, type Deductions} from './deductions/deductions';
import type {IncomeTaxFacts} from './facts';
import {type FilingDuty, filingDuty} from './filingDuty';
import {findingsOf} from './findings';
import type {Household} from './household';
import type {Incomes} from './incomes/incomes';
import {estimateResidentTax, type ResidentTax} from './resident/residentTax';
import {situationOf} from './situation';
import {computeTax, type Tax} from './tax';

/**
 * A worked return. Many lines share the same `parts`, which costs nothing in memory but multiplies
 * in JSON: store the facts or the filled forms, not this.
 */
export type IncomeTax = {
  taxYear: TaxYear;
  /** The year's law is not final. */
  forecast: boolean;
  household: Household;
  incomes: Incomes;
  deductions: Deductions;
  /** `tax.balance` is the amount to pay, or the refund if negative. */
  tax: Tax;
  filingDuty: FilingDuty;
  residentTax: ResidentTax;
  /** For the pre-check. With a blocking one, the figures are only an estimate. */
  findings: Finding[];
};

/** The whole return, each line with its working. Throws a `Refusal` for a year we do not hold. */
export function computeIncomeTax(facts: IncomeTaxFacts): IncomeTax {
  const situation = situationOf(facts);
  const {rules, household, incomes} = situation;
  const deductions = computeDeductions(situation);
  const tax = computeTax(situation, deductions);
  return {
    taxYear: rules.taxYear,
    forecast: !isFileable(rules.taxYear),
    household,
    incomes,
    deductions,
    tax,
    filingDuty: filingDuty(situation, deductions, tax.balance.amountYen),
    residentTax: estimateResidentTax(situation, deductions, tax),
    findings: findingsOf(situation, deductions),
  };
}
