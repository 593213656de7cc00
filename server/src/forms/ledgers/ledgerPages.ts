import {type Account, type Chart, isCarried} from '@choba/core/books/chart';
import {ledgerOf, type LedgerRow} from '@choba/core/books/ledger';
import type {AccountBalance} from '@choba/core/books/statements/trialBalance';
import {monthOf} from '@choba/core/dates';
import {groupBy} from '@choba/core/lists';
import {groupDigits} from '@choba/core/money';
import {type JournalEntry, sideTotal} from '@choba/core/records/entry';
import {printedYen} from '../pdf/cells';
import {type BookColumn, type BookPage, type BookRow, paginate} from './bookPages';
import {dayWords, summaryOf, type TaxClass} from './wording';

type Key = 'date' | 'number' | 'other' | 'summary' | 'tax' | 'debit' | 'credit' | 'balance';

const COLUMNS: BookColumn<Key>[] = [
  {key: 'date', heading: '日付', width: 27, align: 'right'},
  {key: 'number', heading: '仕訳No.', width: 33, align: 'right'},
  {key: 'other', heading: '相手科目', width: 70},
  {key: 'summary', heading: '取引先・摘要'},
  {key: 'tax', heading: '税区分', width: 52},
  {key: 'debit', heading: '借方', width: 56, align: 'right'},
  {key: 'credit', heading: '貸方', width: 56, align: 'right'},
  {key: 'balance', heading: '残高', width: 62, align: 'right'},
];

const INDEX_COLUMNS: BookColumn<string>[] = [
  {key: 'account', heading: '勘定科目'},
  {key: 'opening', heading: '期首残高', width: 80, align: 'right'},
  {key: 'debit', heading: '借方', width: 80, align: 'right'},
  {key: 'credit', heading: '貸方', width: 80, align: 'right'},
  {key: 'closing', heading: '期末残高', width: 80, align: 'right'},
  {key: 'page', heading: '頁', width: 36, align: 'right'},
];

type LedgerSource = {
  /** The entries that touch each account, in the journal's order. */
  entries: ReadonlyMap<string, readonly JournalEntry[]>;
  /** Each entry's number in the 仕訳帳. */
  numbers: ReadonlyMap<JournalEntry, number>;
  chart: Chart;
  taxClass: TaxClass | null;
};

/** The subtotal that a row belongs to. Opening balances are in none. */
function periodOf({entry: {adjustment, date}}: LedgerRow): string | null {
  return adjustment === 'opening' ? null : `${monthOf(date)}月計`;
}

function totalRow(summary: string, rows: readonly LedgerRow[]): BookRow<Key> {
  const lines = rows.map(row => row.line);
  const debit = groupDigits(sideTotal(lines, 'debit'));
  return {cells: {summary, debit, credit: groupDigits(sideTotal(lines, 'credit'))}, look: 'total'};
}

function* rowsOf(account: Account, source: LedgerSource): Generator<BookRow<Key>> {
  const {entries, numbers, chart, taxClass} = source;
  const ledger = ledgerOf(account, entries.get(account.id) ?? []);
  let carried = {summary: '前頁より繰越', balance: ''};
  for (const [period, rows] of groupBy(ledger, periodOf)) {
    for (const {entry, line, otherAccountId, balanceYen} of rows) {
      carried = {summary: carried.summary, balance: printedYen(balanceYen)};
      const cells = {
        date: dayWords(entry),
        number: `${numbers.get(entry)}`,
        other: otherAccountId ? chart.get(otherAccountId).name.ja : '諸口',
        summary: summaryOf(entry),
        tax: taxClass?.(line, entry),
        debit: line.side === 'debit' ? groupDigits(line.amountYen) : '',
        credit: line.side === 'credit' ? groupDigits(line.amountYen) : '',
        balance: carried.balance,
      };
      yield {cells, carried};
    }
    if (period) {
      yield {...totalRow(period, rows), carried};
    }
  }
  yield {...totalRow('年間合計', ledger.filter(periodOf)), carried};
  const summary = isCarried(account) ? '次期繰越' : '期末残高';
  yield {cells: {summary, balance: carried.balance}, look: 'total'};
}

/** One account of the 総勘定元帳, which starts a page. */
export function accountPages(account: Account, source: LedgerSource): Iterable<BookPage<Key>> {
  const columns = COLUMNS.filter(({key}) => source.taxClass || key !== 'tax');
  return paginate(`総勘定元帳　${account.name.ja}`, columns, rowsOf(account, source));
}

/** The trial balance with each account's first page, given how many pages each one takes. */
export function indexPages(
  accounts: readonly {balance: AccountBalance; pages: readonly unknown[]}[],
  chart: Chart,
): BookPage<string>[] {
  function startingAt(first: number) {
    let next = first;
    const rows = accounts.map(({balance, pages}) => {
      next += pages.length;
      const cells = {
        account: chart.get(balance.accountId).name.ja,
        opening: printedYen(balance.openingYen),
        debit: printedYen(balance.debitYen),
        credit: printedYen(balance.creditYen),
        closing: printedYen(balance.closingYen),
        page: `${next - pages.length}`,
      };
      return {cells};
    });
    return [...paginate('総勘定元帳　目次', INDEX_COLUMNS, rows)];
  }
  // The accounts come after the index, so its own length has to be known first.
  return startingAt(startingAt(1).length + 1);
}
