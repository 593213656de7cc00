import {sortBy} from '@choba/core/lists';
import {MAX_YEN, sumBy} from '@choba/core/money';
import type {Amount} from './amounts';
import {isContradicted} from './contradictions';
import type {Transcript} from './picked';
import {holdsATax, type Paper, proofsOf, survey, wasTendered, WEIGHT, weightOf} from './survey';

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
  return amounts
    .filter(({role, isMarked}) => isMarked && ['total', 'charge'].includes(role))
    .some(total =>
      printed
        .get(total.yen - yen)
        ?.some(
          ({row, role}) => row > total.row && row < firstRow && ['plain', 'payment'].includes(role),
        ),
    );
}

/** Whether `read` is `yen` with its thousands lost, or with ¥, 円 or ) taken for a digit. */
function isMisreadingOf(read: Amount, yen: number): boolean {
  const isPiece = yen >= 1000 && [yen % 1000, Math.floor(yen / 1000)].includes(read.yen);
  const hasStrayStart = !read.hasYenSign && String(read.yen).slice(1) === String(yen);
  return isPiece || hasStrayStart || (!read.isMarked && Math.floor(read.yen / 10) === yen);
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
