import type {LeftOutLine, Proof, StatementRow} from '@choba/core/imports/statementFile';
import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {yenIn} from '../cells';
import type {TableLine} from '../table';
import {type Amounts, amountsOn} from './amounts';
import type {Draft} from './drafts';
import type {Section} from './layout';
import {BILL_TOTAL, NO_SUM} from './vocabulary';

/** What one line states, with money in and money out added together. */
type StatedTotal = {line: number; yen: number};

type Part = {section: Section; drafts: Draft[]; leftOut: LeftOutLine[]};

const movedBy = (row: StatementRow) => row.inYen - row.outYen;

/**
 * The rows have to lead from the first balance to the last. Balances in between may stray, since
 * some services print them in the order of settlement.
 */
export function proofByBalances(rows: readonly StatementRow[]): Proof | null {
  let movedYen = 0;
  const openings = rows.flatMap(row => {
    const pointsYen = Math.sign(movedBy(row)) * (row.pointsYen ?? 0);
    movedYen += row.fundedBy ? 0 : movedBy(row) - pointsYen;
    return row.balanceYen === null ? [] : {line: row.line, yen: row.balanceYen - movedYen};
  });
  const [first, last] = [openings[0], openings.at(-1)];
  if (!first || !last || first === last) {
    return null;
  }
  const {line} = openings[openings.findLastIndex(({yen}) => yen === first.yen) + 1] ?? last;
  return {by: 'balances', line, gapYen: Math.abs(last.yen - first.yen)};
}

function amountsAt({lines, columns}: Section, wanted: LeftOutLine[]): (Amounts & {line: number})[] {
  const numbers = new Set(wanted.map(({line}) => line));
  return lines.flatMap(({line, cells}) => {
    const amounts = numbers.has(line) && amountsOn(cells, columns, undefined);
    return amounts ? {line, ...amounts} : [];
  });
}

/** What a card's lines pay towards earlier purchases, with the signs that they print. */
export function repaymentsIn(section: Section, leftOut: readonly LeftOutLine[]): number[] {
  const paying = leftOut.filter(
    ({reason}) => reason === 'cardBill' || reason === 'laterInstalment',
  );
  return amountsAt(section, paying).map(({amountYen}) => amountYen);
}

function totalsIn({section, leftOut}: Part): StatedTotal[] {
  const sums = leftOut.filter(({reason, content}) => reason === 'total' && !NO_SUM.test(content));
  return amountsAt(section, sums).map(({line, inYen, outYen, amountYen}) => ({
    line,
    yen: amountYen || inYen + Math.abs(outYen),
  }));
}

function billOn({line, cells}: TableLine): StatedTotal[] {
  const label = cells.findIndex(cell => BILL_TOTAL.test(cell));
  const yen = label >= 0 && yenIn(cells[label + 1] ?? '');
  return yen ? [{line, yen}] : [];
}

function billedIn({section, drafts, leftOut}: Part): number {
  return (
    sumBy(drafts, draft => draft.billedYen ?? draft.amountYen) +
    sumBy(repaymentsIn(section, leftOut), yen => Math.max(yen, 0))
  );
}

/**
 * One total, or all the subtotals together, has to be what the rows move or what is billed for
 * them. A card may state its bill among the `titles`.
 */
export function proofByTotals(
  rows: readonly StatementRow[],
  parts: readonly Part[],
  titles: readonly TableLine[],
): Proof | null {
  const totals = [...titles.flatMap(billOn), ...parts.flatMap(totalsIn)];
  const last = totals.at(-1);
  if (!last) {
    return null;
  }
  const sums = [
    sumBy(parts, billedIn),
    sumBy(rows, movedBy),
    sumBy(rows, row => row.inYen + row.outYen),
  ];
  const [nearest] = sortBy(
    [...totals, {line: last.line, yen: sumBy(totals, ({yen}) => yen)}].map(({line, yen}): Proof => {
      const gaps = sums.map(sum => Math.abs(Math.abs(yen) - Math.abs(sum)));
      return {by: 'total', line, gapYen: Math.min(...gaps)};
    }),
    proof => proof.gapYen,
  );
  // A bill can't be worked out where the file does not say how much of a purchase it holds.
  const isOpenEnded = parts.some(({drafts}) =>
    drafts.some(draft => draft.instalment && !draft.billedYen),
  );
  return isOpenEnded && nearest!.gapYen > 0 ? null : nearest!;
}
