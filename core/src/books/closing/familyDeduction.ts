import {isoDate} from '../../dates';
import type {TaxProfile} from '../../records/profile';
import type {FamilyWorker} from '../../records/yearEnd';
import {familyWorkerDeduction} from '../../tax/income/incomes/familyWorkers';
import {rulesFor} from '../../tax/income/rules/byYear';

/**
 * Aged 15 by the year's end, which the law reaches on the eve of the birthday. A white return also
 * needs over six months' work; a blue one allows less in a short year (所得税法施行令 第165条).
 */
export function qualifies(worker: FamilyWorker, {taxYear, returnType}: TaxProfile): boolean {
  return (
    worker.birthDate <= isoDate(taxYear - 14, 1, 1) && (returnType === 'blue' || worker.months > 6)
  );
}

/** How the year deducts a family's work. Side work is not a business, so it cannot at all. */
export function familyAccount({
  mode,
  returnType,
}: TaxProfile): 'familyWages' | 'familyDeduction' | null {
  if (mode !== 'business') {
    return null;
  }
  return returnType === 'blue' ? 'familyWages' : 'familyDeduction';
}

export type FamilyRow = FamilyWorker & {
  /** What the business deducts for them: their wages if blue, the fixed deduction if white. */
  deductedYen: number;
};

/** `profitYen` is the profit before any 専従者控除. */
export function familyRows(
  workers: readonly FamilyWorker[],
  profile: TaxProfile,
  profitYen: number,
): FamilyRow[] {
  const account = familyAccount(profile);
  const counted = workers.filter(worker => account && qualifies(worker, profile));
  if (account !== 'familyDeduction') {
    return counted.map(worker => ({...worker, deductedYen: worker.payYen + worker.bonusYen}));
  }
  return familyWorkerDeduction(profitYen, counted, rulesFor(profile.taxYear)).workers.map(
    ({deduction, ...worker}) => ({...worker, deductedYen: deduction.amountYen}),
  );
}
