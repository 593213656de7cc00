import {computeIncomeTax, type IncomeTax} from '@choba/core/tax/income/compute';
import type {IncomeTaxFacts} from '@choba/core/tax/income/facts';
import {factsOf, type ReturnInputs} from '../../dev/inspect/incomeTaxFacts';

export {factsOf, given, payment} from '../../dev/inspect/incomeTaxFacts';

/** A return from bare totals, with any facts that totals cannot express laid over them. */
export function worked(
  taxYear: number,
  totals: ReturnInputs,
  facts: Partial<IncomeTaxFacts> = {},
): IncomeTax {
  return computeIncomeTax({...factsOf(taxYear, totals), ...facts});
}

/** Totals whose 合計所得金額 is exactly this. */
export function earning(incomeYen: number): ReturnInputs {
  return {business: {revenue: incomeYen}};
}

/** What `measure` gives one yen below a threshold, on it, and one yen above. */
export function around<T>(thresholdYen: number, measure: (yen: number) => T): T[] {
  return [thresholdYen - 1, thresholdYen, thresholdYen + 1].map(yen => measure(yen));
}
