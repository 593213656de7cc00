import {isoDate} from '../../dates';
import {clamp, shareFloor} from '../../money';
import type {TaxProfile} from '../../records/profile';
import type {FamilyWorker} from '../../records/yearEnd';

const SPOUSE_CAP_YEN = 860_000;
const RELATIVE_CAP_YEN = 500_000;

/** A white return's 事業専従者控除 for each worker (所得税法 第57条第3項). */
export function familyWorkerDeductions(
  profitYen: number,
  workers: readonly {spouse: boolean}[],
): number[] {
  const evenShareYen = shareFloor(profitYen, 1, workers.length + 1);
  return workers.map(({spouse}) =>
    clamp(evenShareYen, 0, spouse ? SPOUSE_CAP_YEN : RELATIVE_CAP_YEN),
  );
}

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
  const deductions = familyWorkerDeductions(profitYen, counted);
  return counted.map((worker, index) => ({
    ...worker,
    deductedYen: account === 'familyWages' ? worker.payYen + worker.bonusYen : deductions[index]!,
  }));
}
