import type {WorkedReturn} from '../return/worked';
import {yenOf} from '../tax/income/explain';
import type {TaxKind} from './printouts';

/** The documents that make up one tax's return. */
export function sentPrintouts(
  {particulars}: WorkedReturn,
  tax: TaxKind,
): (TaxKind | 'blueStatement' | 'whiteStatement')[] {
  const statement = particulars.attachedStatement;
  return tax === 'incomeTax' && statement ? [tax, `${statement}Statement`] : [tax];
}

export function usesHomeWorkerRule({computed}: WorkedReturn): boolean {
  return Object.values(computed.incomes.homeWorkerExpenses).some(yenOf);
}

/** With one kind of work and no pay, naming the statute on the return is enough. */
export function needsHomeWorkerSheet(worked: WorkedReturn): boolean {
  const {business, sideWork, otherMisc} = worked.facts;
  const miscYen = yenOf(sideWork?.revenue) + yenOf(otherMisc?.revenue);
  const receipts = [yenOf(business?.revenue), miscYen, yenOf(worked.computed.incomes.grossPay)];
  return usesHomeWorkerRule(worked) && receipts.filter(Boolean).length > 1;
}

/** A credit that the year-end adjustment gave has no worksheet. */
export function needsHousingSheet({computed}: WorkedReturn): boolean {
  const {worksheet, amountYen} = computed.tax.housingCredit;
  return worksheet !== null && amountYen > 0;
}

/** Whether an employer has already seen the proof for everyone claimed who lives abroad. */
export function isAdjustedAbroad({particulars, slips}: WorkedReturn): boolean {
  const {spouse, relatives} = particulars.family;
  const abroad = [spouse, ...relatives].filter(
    person => person?.listed && person.home === 'abroad',
  );
  const adjusted = slips.filter(slip => slip.yearEndAdjusted);
  return abroad.length <= Math.max(0, ...adjusted.map(slip => slip.dependantCounts.abroad));
}
