import {groupBy, sortBy} from '@choba/core/lists';
import {MAX_YEN, sumBy} from '@choba/core/money';
import {type Amount, amountsIn} from './amounts';
import type {Transcript} from './picked';
import type {Role} from './roles';
import {
  isTaxWithin,
  itemsSum,
  netPlusTax,
  perRateParts,
  RATES,
  subtotalLessDiscounts,
  tenderedLessChange,
  valuesOf,
} from './sums';

export type Candidate = {
  yen: number;
  score: number;
  /** How many places on the paper give this very figure, by print or by arithmetic. */
  witnesses: number;
  /** Whether a yen sign or arithmetic shows that no digit was lost or gained at its ends. */
  isWhole: boolean;
  /** Whether something else on the paper does not square with this being the total. */
  isContradicted: boolean;
};

/** How much it says for a figure that it is printed in each role. */
const WEIGHT: Record<Role, number> = {
  total: 6,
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

function weightOf({role, isMarked, yen}: Amount): number {
  if (isMarked) {
    return WEIGHT[role] * (yen < 10 ? 0.4 : 1);
  }
  const looksLikeACode = yen < 30 || yen > 99_999;
  return WEIGHT[role] * (looksLikeACode ? 0.1 : role === 'plain' ? 0.3 : 0.8);
}

/** A fare or fee above a larger total is one of its items. */
function withChargesAsItems(amounts: Amount[]): Amount[] {
  const total = amounts.find(({role, isMarked}) => role === 'total' && isMarked);
  const isItem = ({role, row, yen}: Amount) =>
    total && role === 'charge' && row < total.row && yen < total.yen;
  return amounts.map(amount => (isItem(amount) ? {...amount, role: 'plain'} : amount));
}

/** A paper's amounts, and the sums that can be made of them. */
function survey(rows: Transcript) {
  const amounts = withChargesAsItems(amountsIn(rows));
  return {
    amounts,
    printed: groupBy(amounts.filter(weightOf), ({yen}) => yen),
    cash: tenderedLessChange(amounts),
    taxed: netPlusTax(amounts),
    parts: perRateParts(amounts),
    added: [itemsSum(amounts), ...subtotalLessDiscounts(amounts)],
    taxes: valuesOf(amounts, 'tax').filter(Boolean),
    isReduced: valuesOf(amounts, 'discount', 'withheld').some(Boolean),
  };
}
type Paper = ReturnType<typeof survey>;

function holdsATax({taxes}: Paper, yen: number): boolean {
  return taxes.some(tax => RATES.some(rate => isTaxWithin(tax, yen, rate)));
}

/** The weight of each piece of arithmetic that comes to `yen`. */
function proofsOf(paper: Paper, yen: number): number[] {
  const {cash, taxed, parts, added} = paper;
  const isSumOfParts = parts.some(
    part =>
      part > yen / 2 && parts.includes(yen - part) && !taxed.some(({netYen}) => netYen === yen),
  );
  return [
    cash.some(({paidYen}) => paidYen === yen) ? 3.5 : 0,
    isSumOfParts ? 3 : 0,
    taxed.some(({grossYen}) => grossYen === yen) ? 2 : 0,
    added.includes(yen) ? 1.5 : 0,
  ].filter(Boolean);
}

/** An amount before its tax, or one rate's part. */
function isOnlyAPart(paper: Paper, yen: number): boolean {
  const {taxed, parts, printed} = paper;
  return (
    taxed.some(
      sum => sum.netYen === yen && (printed.has(sum.grossYen) || !holdsATax(paper, yen)),
    ) ||
    (parts.includes(yen) && parts.some(rest => rest !== yen && printed.has(yen + rest)))
  );
}

/** What a gift voucher left of the total. A card slip below gives that as a 合計 of its own. */
function isPartPayment({amounts, printed}: Paper, yen: number): boolean {
  const firstRow = printed.get(yen)?.[0]?.row ?? 0;
  const total = amounts.find(({role, isMarked}) => role === 'total' && isMarked);
  const rest = total && printed.get(total.yen - yen)?.filter(({row}) => row > total.row);
  return Boolean(
    rest?.some(({row, role}) => row < firstRow && ['plain', 'payment'].includes(role)),
  );
}

/** お預り合計 can come out as 合計, and the change be lost. A round sum is then all that shows it. */
function looksTendered(paper: Paper, yen: number): boolean {
  const sums = valuesOf(paper.amounts, 'subtotal', 'taxable').filter(Boolean);
  const isUnexplained = !proofsOf(paper, yen).length && !holdsATax(paper, yen);
  return yen % 1000 === 0 && sums.length > 0 && sums.every(sum => sum < yen) && isUnexplained;
}

function wasTendered({cash}: Paper, yen: number, isPaid: (paidYen: number) => boolean): boolean {
  return cash.some(
    ({tenderedYen, paidYen}) => tenderedYen === yen && paidYen < yen && isPaid(paidYen),
  );
}

/** Whether `read` is `yen` with its thousands lost, or with ¥, 円 or ) taken for a digit. */
function isMisreadingOf(read: Amount, yen: number): boolean {
  const isPiece = yen >= 1000 && [yen % 1000, Math.floor(yen / 1000)].includes(read.yen);
  const hasStrayStart = !read.hasYenSign && String(read.yen).slice(1) === String(yen);
  return isPiece || hasStrayStart || (!read.isMarked && Math.floor(read.yen / 10) === yen);
}

function differInOneDigit(a: number, b: number): boolean {
  const [first, second] = [String(a), String(b)];
  return (
    first.length === second.length &&
    [...first].filter((digit, n) => digit !== second[n]).length === 1
  );
}

function isContradicted(paper: Paper, yen: number, witnesses: number): boolean {
  const firstRow = paper.printed.get(yen)?.[0]?.row ?? 0;
  const others = paper.amounts.filter(
    other =>
      other.yen !== yen &&
      weightOf(other) >= WEIGHT.plain &&
      !wasTendered(paper, other.yen, paidYen => paidYen === yen),
  );
  const isOutgrown = !paper.isReduced && others.some(other => other.yen > yen);
  const hasATwin = others.some(
    other => (other.role !== 'plain' || other.row > firstRow) && differInOneDigit(other.yen, yen),
  );
  const missesTheTax = paper.taxes.length === 1 && !holdsATax(paper, yen);
  const taxFitsAnother = missesTheTax && others.some(other => holdsATax(paper, other.yen));
  const changeSaysOtherwise =
    paper.cash.some(({tenderedYen, paidYen}) => paidYen < tenderedYen) &&
    paper.cash.every(({paidYen}) => paidYen !== yen);
  const isBeyondDoubt =
    witnesses > 2 && (!isOutgrown || valuesOf(paper.amounts, 'total').includes(yen));
  return (
    !isBeyondDoubt &&
    (!paper.printed.has(yen) ||
      changeSaysOtherwise ||
      isOutgrown ||
      looksTendered(paper, yen) ||
      hasATwin ||
      taxFitsAnother ||
      (missesTheTax && witnesses < 2))
  );
}

function weigh(paper: Paper, yen: number): Candidate {
  const prints = paper.printed.get(yen) ?? [];
  const [best = 0, ...repeats] = sortBy(prints.map(weightOf), weight => -weight);
  const proofs = proofsOf(paper, yen);
  const witnesses = prints.length + proofs.length;
  const isMisreadAsTotal =
    witnesses > 1 &&
    paper.amounts.some(read => WEIGHT[read.role] >= WEIGHT.payment && isMisreadingOf(read, yen));
  const weights = [
    best,
    ...repeats.slice(0, 3).map(weight => Math.max(weight / 2, Math.min(weight, 1))),
    ...proofs,
    holdsATax(paper, yen) ? 2 : 0,
    isMisreadAsTotal ? 3 : 0,
    isOnlyAPart(paper, yen) || isPartPayment(paper, yen) ? -4 : 0,
    wasTendered(paper, yen, paidYen => paper.printed.has(paidYen)) ? -3 : 0,
    paper.taxes.length && paper.taxes.every(tax => tax > yen / 5) ? -2 : 0,
  ];
  return {
    yen,
    score: sumBy(weights, weight => weight),
    witnesses,
    isWhole:
      prints.some(({hasYenSign}) => hasYenSign) || proofs.length > 0 || holdsATax(paper, yen),
    isContradicted: isContradicted(paper, yen, witnesses) || isPartPayment(paper, yen),
  };
}

/** It bounds the work on a statement of many pages. */
const MAX_CANDIDATES = 60;

/** Each figure that may be the total, weighed by its labels and by the paper's own arithmetic. */
export function totalCandidates(rows: Transcript): Candidate[] {
  const paper = survey(rows);
  const values = new Set([
    ...paper.cash.map(({paidYen}) => paidYen),
    ...paper.taxed.map(({grossYen}) => grossYen),
    ...sortBy(paper.amounts.filter(weightOf), amount => -weightOf(amount)).map(({yen}) => yen),
  ]);
  return [...values]
    .filter(yen => yen > 0 && yen <= MAX_YEN)
    .slice(0, MAX_CANDIDATES)
    .map(yen => weigh(paper, yen));
}
