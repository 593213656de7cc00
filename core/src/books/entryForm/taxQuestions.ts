import type {TaxRate} from '../../records/entry';
import {affectsProfit, type Chart} from '../chart';
import type {Categorised} from './form';

/** The rate in force, and which further questions it raises. */
type TaxQuestions = {
  taxRate: TaxRate;
  invoice: boolean;
  businessType: boolean;
  /** Rent is taxed or not by what was let, and few know that a home's is not. */
  lease: boolean;
};

/** Null for a line that consumption tax has nothing to do with, such as cash. */
export function taxQuestionsOf(line: Categorised, chart: Chart): TaxQuestions | null {
  if (!line.accountId) {
    return null;
  }
  const account = chart.get(line.accountId);
  const {taxRate = account.defaultTaxRate} = line;
  if (
    !affectsProfit(account) &&
    account.defaultTaxRate === 'outOfScope' &&
    taxRate === 'outOfScope'
  ) {
    return null;
  }
  const taxed = taxRate === 10 || taxRate === 8;
  const sold = account.kind === 'revenue';
  return {
    taxRate,
    invoice: taxed && !sold,
    businessType: taxed && sold,
    lease: account.role === 'rent',
  };
}
