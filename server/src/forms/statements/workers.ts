import {yearOf} from '@choba/core/dates';
import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import type {Worker} from '@choba/core/records/yearEnd';

export type Pay = Record<'months' | 'wages' | 'bonus' | 'total' | 'withheld', number>;

export const WITHHELD = '所得税及び復興特別\n所得税の源泉徴収税額';

export function payOf(workers: readonly Worker[]): Pay {
  const wages = sumBy(workers, worker => worker.payYen);
  const bonus = sumBy(workers, worker => worker.bonusYen);
  return {
    months: sumBy(workers, worker => worker.months),
    wages,
    bonus,
    total: wages + bonus,
    withheld: sumBy(workers, worker => worker.withheldYen),
  };
}

/** On 31 December. */
export function ageOf({birthDate}: Worker, taxYear: number): number {
  return Math.max(0, taxYear - yearOf(birthDate));
}

/** The best paid are named, and the rest are summed as その他. */
export function fitStaff(
  staff: readonly Worker[],
  room: number,
): {named: Worker[]; others: Worker[]} {
  const byPay = sortBy(staff, worker => -payOf([worker]).total);
  return {named: byPay.slice(0, room), others: byPay.slice(room)};
}
