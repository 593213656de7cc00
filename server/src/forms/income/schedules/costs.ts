import {sumBy} from '@choba/core/money';
import {type Strip, totalRow} from './frame';

/** What was paid for care or medicine, and how much of it came back. */
export type Cost = {amountYen: number; reimbursedYen: number};

export function costOf(rows: readonly Cost[]): Cost {
  return {
    amountYen: sumBy(rows, row => row.amountYen),
    reimbursedYen: sumBy(rows, row => row.reimbursedYen),
  };
}

/** Both schedules' further sheets (次葉) hold this many. */
export const FURTHER_ROWS = 25;
export const COST_WIDTH = 80;

export function costRow(words: string, {amountYen, reimbursedYen}: Cost): Strip {
  return totalRow(words, COST_WIDTH, amountYen, reimbursedYen);
}
