import type {Proof, StatementRow} from '@choba/core/imports/statementFile';
import {sumBy} from '@choba/core/money';
import {yenIn} from '../cells';
import type {TableLine} from '../table';
import {BILL_TOTAL} from './vocabulary';

/** What one line states, with money in and money out added together. */
export type StatedTotal = {line: number; yen: number};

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

/** The bill that a card states above its purchases. */
export function billsAmong(titles: readonly TableLine[]): StatedTotal[] {
  return titles.flatMap(({line, cells}) => {
    const label = cells.findIndex(cell => BILL_TOTAL.test(cell));
    const yen = label >= 0 && yenIn(cells[label + 1] ?? '');
    return yen ? {line, yen} : [];
  });
}

/** One total, or all the subtotals together, has to be what the rows move or what is billed for them. */
export function proofByTotals(
  rows: readonly StatementRow[],
  billedYen: number,
  totals: readonly StatedTotal[],
): Proof | null {
  const last = totals.at(-1);
  if (!last) {
    return null;
  }
  const sums = [billedYen, sumBy(rows, movedBy), sumBy(rows, row => row.inYen + row.outYen)];
  const together = {line: last.line, yen: sumBy(totals, ({yen}) => yen)};
  return [...totals, together]
    .map(({line, yen}): Proof => {
      const gaps = sums.map(sum => Math.abs(Math.abs(yen) - Math.abs(sum)));
      return {by: 'total', line, gapYen: Math.min(...gaps)};
    })
    .reduce((best, each) => (each.gapYen < best.gapYen ? each : best));
}
