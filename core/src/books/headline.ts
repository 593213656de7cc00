import {type JournalEntry, type JournalLine, netDebit} from '../records/entry';
import type {Account, Chart} from './chart';
import {holdsMoney} from './shortcuts';

/** An entry as one row of a list. */
type Headline = {
  /** `money` comes in or goes out without touching profit; a `transfer` does neither. */
  kind: 'income' | 'expense' | 'money' | 'transfer';
  /** Positive for income, a refund or money in; negative for the reverse. A transfer is positive. */
  amountYen: number;
  /** The account that says most about it. */
  accountId: string;
};

type Part = {netDebitYen: number; largest?: JournalLine};

function partOf(
  lines: readonly JournalLine[],
  chart: Chart,
  counts: (account: Account, line: JournalLine) => boolean,
): Part {
  const part: Part = {netDebitYen: 0};
  for (const line of lines) {
    if (counts(chart.get(line.accountId), line)) {
      part.netDebitYen += netDebit(line);
      part.largest = line.amountYen > (part.largest?.amountYen ?? 0) ? line : part.largest;
    }
  }
  return part;
}

export function headlineOf({lines}: Pick<JournalEntry, 'lines'>, chart: Chart): Headline {
  const revenue = partOf(lines, chart, ({kind}) => kind === 'revenue');
  if (revenue.largest) {
    return {
      kind: 'income',
      amountYen: 0 - revenue.netDebitYen,
      accountId: revenue.largest.accountId,
    };
  }
  const expense = partOf(lines, chart, ({kind}) => kind === 'expense');
  const arriving = partOf(lines, chart, ({kind}, {side}) => kind !== 'expense' && side === 'debit');
  // A bank charge or interest rides on a deposit, transfer or repayment; it is not the news.
  const incidental =
    expense.largest &&
    ['fees', 'interest'].includes(chart.get(expense.largest.accountId).role) &&
    expense.netDebitYen > 0 &&
    expense.netDebitYen < arriving.netDebitYen;
  if (expense.largest && !incidental) {
    return {
      kind: 'expense',
      amountYen: 0 - expense.netDebitYen,
      accountId: expense.largest.accountId,
    };
  }
  const money = partOf(lines, chart, holdsMoney);
  const other = partOf(lines, chart, account => account.kind !== 'expense' && !holdsMoney(account));
  return other.largest && money.netDebitYen !== 0
    ? {kind: 'money', amountYen: money.netDebitYen, accountId: other.largest.accountId}
    : {kind: 'transfer', amountYen: arriving.netDebitYen, accountId: arriving.largest!.accountId};
}

export type EntryTotals = {count: number; toReview: number; incomeYen: number; expenseYen: number};

/** Every entry is counted. As in the monthly figures, the amounts leave out adjustments and what is still to review. */
export function entryTotals(entries: readonly JournalEntry[], chart: Chart): EntryTotals {
  const totals = {count: entries.length, toReview: 0, incomeYen: 0, expenseYen: 0};
  for (const {status, adjustment, lines} of entries) {
    if (status === 'toReview') {
      totals.toReview += 1;
      continue;
    }
    for (const line of adjustment ? [] : lines) {
      const {kind} = chart.get(line.accountId);
      totals.incomeYen -= kind === 'revenue' ? netDebit(line) : 0;
      totals.expenseYen += kind === 'expense' ? netDebit(line) : 0;
    }
  }
  return totals;
}
