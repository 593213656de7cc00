import {sumBy} from '@choba/core/money';
import {cellAt, hasWords, yenIn} from '../cells';
import {accountsOn} from './accounts';
import type {Columns} from './columns';

/** As printed, with their signs. `amountYen` is an amount whose direction is still to be found. */
export type Amounts = {inYen: number; outYen: number; amountYen: number};

/** Null where a cell that should hold yen holds something else. */
export function amountsOn(
  cells: string[],
  columns: Columns,
  account: string | undefined,
): Amounts | null {
  const spare = spareSide(cells, columns);
  const inYen = spare === columns.moneyIn ? 0 : firstAmount(cells, columns.moneyIn);
  const outYen = spare === columns.moneyOut ? 0 : firstAmount(cells, columns.moneyOut);
  const amountYen = inYen || outYen ? 0 : firstAmount(cells, columns.amount);
  const transferYen = yenIn(cellAt(cells, columns.transfer));
  if (inYen === null || outYen === null || amountYen === null || transferYen === null) {
    return null;
  }
  return transferYen && accountsOn(cells, columns)[0] === account
    ? {inYen, outYen: outYen || transferYen, amountYen}
    : {inYen: inYen || transferYen, outYen, amountYen};
}

/** A passbook prints the payee's name on the side that the amount leaves free. */
export function spareSide(cells: string[], {moneyIn, moneyOut}: Columns): number[] | null {
  if (isName(cellAt(cells, moneyIn[0]))) {
    return firstAmount(cells, moneyOut) ? moneyIn : null;
  }
  return isName(cellAt(cells, moneyOut[0])) && firstAmount(cells, moneyIn) ? moneyOut : null;
}

function isName(cell: string): boolean {
  return yenIn(cell) === null && hasWords(cell);
}

/** Stars fill a cell that does not apply to its line, so the next column counts. */
function firstAmount(cells: string[], columns: number[]): number | null {
  for (const column of columns) {
    const cell = cellAt(cells, column);
    const yen = yenIn(cell);
    if (yen || (yen === null && !/^[*＊]+$/.test(cell))) {
      return yen;
    }
  }
  return 0;
}

/** For a column beside the amount, in which anything unreadable counts as nothing. */
export function sideYen(cells: string[], column: number | undefined): number {
  return yenIn(cellAt(cells, column)) ?? 0;
}

/** A discount, without its sign, where what is billed shows that it is not yet off the price. */
export function discountOn(
  cells: string[],
  columns: Columns,
  {amountYen, outYen}: Amounts,
): number {
  const yen = Math.abs(sideYen(cells, columns.discount));
  const billedYen = yen && Math.abs(sideYen(cells, columns.billed));
  return billedYen && Math.abs(amountYen || outYen) - billedYen === yen ? yen : 0;
}

export function looseFeesOn(cells: string[], {looseFees}: Columns): number {
  return sumBy(looseFees, column => sideYen(cells, column));
}
