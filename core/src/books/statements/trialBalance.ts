import {monthOf} from '../../dates';
import {groupBy} from '../../lists';
import {sumBy} from '../../money';
import {type JournalEntry, sideTotal} from '../../records/entry';
import type {BuiltInId} from '../builtInAccounts';
import {type Chart, growthOf} from '../chart';
import type {LineTotal} from '../totals';

/** A total of the journal's lines, or one line of a derived entry. */
export type Posting = Pick<
  LineTotal,
  'accountId' | 'side' | 'amountYen' | 'taxRate' | 'adjustment' | 'month'
>;

/** Opening and closing are positive on the side on which the account grows. */
export type AccountBalance = {
  accountId: string;
  role: BuiltInId;
  openingYen: number;
  debitYen: number;
  creditYen: number;
  closingYen: number;
};

export function postingsOf(entries: readonly JournalEntry[]): Posting[] {
  return entries.flatMap(({lines, adjustment, date}) =>
    lines.map(line => ({...line, adjustment, month: monthOf(date)})),
  );
}

/** 合計残高試算表: each account that has a posting, in the chart's order. */
export function trialBalanceOf(postings: readonly Posting[], chart: Chart): AccountBalance[] {
  const byAccount = groupBy(postings, posting => chart.get(posting.accountId));
  return chart.accounts.flatMap(account => {
    const all = byAccount.get(account);
    if (!all) {
      return [];
    }
    const during = all.filter(posting => posting.adjustment !== 'opening');
    const closingYen = sumBy(all, posting => growthOf(account, posting));
    return {
      accountId: account.id,
      role: account.role,
      openingYen: closingYen - sumBy(during, posting => growthOf(account, posting)),
      debitYen: sideTotal(during, 'debit'),
      creditYen: sideTotal(during, 'credit'),
      closingYen,
    };
  });
}

/** The closing balance of those built-in accounts and of the user's own under them. */
export function closingIn(balances: readonly AccountBalance[], ...roles: BuiltInId[]): number {
  return sumBy(balances, ({role, closingYen}) => (roles.includes(role) ? closingYen : 0));
}
