import {groupBy, sortBy} from '@choba/core/lists';
import {MAX_YEN, sumBy} from '@choba/core/money';
import {type Amount, amountsIn} from './amounts';
import type {Picked, Transcript} from './picked';
import type {Role} from './roles';
import {
  isTaxWithin,
  itemsSum,
  netPlusTax,
  perRateSums,
  RATES,
  subtotalLessDiscounts,
  tenderedLessChange,
  valuesOf,
} from './sums';

type Candidate = {
  yen: number;
  score: number;
  /** How many places on the paper give this very figure, by print or by arithmetic. */
  witnesses: number;
  isMarked: boolean;
};

/** How much it says for a figure that it is printed in each role. */
const WEIGHT: Record<Role, number> = {
  total: 5,
  charge: 3.5,
  payment: 3,
  subtotal: 2,
  taxable: 2,
  plain: 1,
  tendered: 0.6,
  beforeTax: 0.3,
  discount: 0,
  tax: 0,
  withheld: 0,
  change: 0,
  unrelated: 0,
};
const CLEAR_LEAD = 2;

function weightOf({role, isMarked, yen}: Amount): number {
  if (isMarked) {
    return WEIGHT[role] * (yen < 10 ? 0.4 : 1);
  }
  return WEIGHT[role] * (yen < 30 ? 0.1 : role === 'plain' ? 0.3 : 0.8);
}

/** Whether `read` is `yen` with its thousands lost, or with ¥, 円 or ) taken for a digit. */
function isMisreadingOf(read: Amount, yen: number): boolean {
  const [printed, meant] = [String(read.yen), String(yen)];
  const isPiece = yen >= 1000 && [yen % 1000, Math.floor(yen / 1000)].includes(read.yen);
  const hasStray = [printed.slice(1), read.isMarked ? '' : printed.slice(0, -1)].includes(meant);
  return WEIGHT[read.role] >= WEIGHT.payment && (isPiece || hasStray);
}

function candidatesIn(rows: Transcript): Candidate[] {
  const amounts = amountsIn(rows);
  const printed = groupBy(amounts.filter(weightOf), ({yen}) => yen);
  const labelled = amounts.filter(({role}) => role !== 'plain');
  const paid = tenderedLessChange(amounts);
  const taxed = netPlusTax(amounts);
  const perRate = perRateSums(amounts);
  const added = [itemsSum(amounts), ...subtotalLessDiscounts(amounts)];
  const taxes = valuesOf(amounts, 'tax');
  const values = new Set([...printed.keys(), ...paid, ...taxed.map(({grossYen}) => grossYen)]);

  return [...values]
    .filter(yen => yen > 0 && yen <= MAX_YEN)
    .map(yen => {
      const prints = printed.get(yen) ?? [];
      const [best = 0, ...repeats] = sortBy(prints.map(weightOf), weight => -weight);
      const sums = [
        paid.includes(yen) ? 3.5 : 0,
        taxed.some(({grossYen}) => grossYen === yen) ? 2 : 0,
        perRate.includes(yen) ? 3.5 : 0,
        added.includes(yen) ? 1.5 : 0,
      ].filter(Boolean);
      const holdsTheTax = taxes.some(tax => RATES.some(rate => isTaxWithin(tax, yen, rate)));
      const isOnlyAPart =
        taxed.some(
          ({netYen, grossYen}) => netYen === yen && (printed.has(grossYen) || !holdsTheTax),
        ) ||
        valuesOf(prints, 'taxable').some(part =>
          valuesOf(labelled, 'taxable').some(
            rest => rest && rest !== part && printed.has(part + rest),
          ),
        );
      const score =
        best +
        sumBy(repeats.slice(0, 3), weight => weight / 2) +
        sumBy(sums, weight => weight) +
        (holdsTheTax ? 2 : 0) +
        (labelled.some(amount => isMisreadingOf(amount, yen)) && prints.length + sums.length > 1
          ? 3
          : 0) -
        (isOnlyAPart ? 4 : 0) -
        (taxes.length && taxes.every(tax => tax > yen / 5) ? 2 : 0);
      return {
        yen,
        score,
        witnesses: prints.length + sums.length + (holdsTheTax && !sums.length ? 0.5 : 0),
        isMarked: prints.some(({isMarked}) => isMarked),
      };
    });
}

/**
 * The figure that its labels and the paper's own arithmetic speak for most. It is sure when it has
 * no close rival, and either the paper gives it twice or every pass over the paper read it alike.
 */
export function pickTotal(transcripts: readonly Transcript[]): Picked<number> {
  const passes = transcripts.map(candidatesIn);
  const scoreOf = (same: Candidate[] = []) => sumBy(same, ({score}) => score) / passes.length;
  const [best, rival] = sortBy(
    groupBy(passes.flat(), ({yen}) => yen).values(),
    same => -scoreOf(same),
  );
  if (!best?.[0]) {
    return {value: null, sure: false};
  }
  const [score, rivalScore] = [scoreOf(best), scoreOf(rival)];
  const leads = score - rivalScore >= CLEAR_LEAD || (score >= 1 && rivalScore <= score / 3);
  const isProven = score >= WEIGHT.total && best.some(({witnesses}) => witnesses >= 2);
  const isUnanimous =
    passes.length > 1 &&
    best.length === passes.length &&
    best.some(({isMarked, witnesses}) => isMarked || witnesses > 1);
  return {value: best[0].yen, sure: leads && (isProven || isUnanimous)};
}

/** An invoice asks for its total less the income tax withheld. The books need both. */
export function addBackWithholding(
  rows: Transcript,
  pickedYen: number | null,
): {total: number | null; withheldTaxYen: number | null} {
  const amounts = amountsIn(rows);
  const withheld = valuesOf(amounts, 'withheld').find(yen => yen > 0 && yen < (pickedYen ?? 0) / 3);
  if (!pickedYen || !withheld) {
    return {total: pickedYen, withheldTaxYen: null};
  }
  const grosses = [...amounts.map(({yen}) => yen), ...netPlusTax(amounts).map(sum => sum.grossYen)];
  const total = grosses.includes(pickedYen + withheld) ? pickedYen + withheld : pickedYen;
  return {total, withheldTaxYen: withheld};
}
