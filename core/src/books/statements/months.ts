import {groupBy} from '../../lists';
import {sumBy} from '../../money';
import {type Account, type Chart, growthOf} from '../chart';
import type {Posting} from './trialBalance';

export type Earnings = {revenueYen: number; expensesYen: number; profitYen: number};

/** The months as they were booked and the adjustments beside them add up to the year. */
export type MonthlyFigures = {months: (Earnings & {month: number})[]; adjustments: Earnings};

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** How much the postings add to the accounts that pass the test. */
export function growthIn(
  postings: readonly Posting[],
  chart: Chart,
  counts: (account: Account) => boolean,
): number {
  return sumBy(postings, posting => {
    const account = chart.get(posting.accountId);
    return counts(account) ? growthOf(account, posting) : 0;
  });
}

export function monthlyFiguresOf(postings: readonly Posting[], chart: Chart): MonthlyFigures {
  const groups = groupBy(postings, posting => (posting.adjustment ? 'adjustments' : posting.month));
  function earnings(group: readonly Posting[] = []): Earnings {
    const revenueYen = growthIn(group, chart, ({kind}) => kind === 'revenue');
    const expensesYen = growthIn(group, chart, ({kind}) => kind === 'expense');
    return {revenueYen, expensesYen, profitYen: revenueYen - expensesYen};
  }
  return {
    months: MONTHS.map(month => ({month, ...earnings(groups.get(month))})),
    adjustments: earnings(groups.get('adjustments')),
  };
}
