import type {Chart} from '@choba/core/books/chart';
import {groupDigits, sumBy} from '@choba/core/money';
import {type JournalEntry, type Side, sideTotal} from '@choba/core/records/entry';
import {type BookColumn, type BookPage, type BookRow, paginate} from './bookPages';
import {dayWords, summaryOf, type TaxClass} from './wording';

type Key = 'number' | 'date' | 'summary' | Side | `${Side}${'Account' | 'Tax'}`;

const COLUMNS: BookColumn<Key>[] = [
  {key: 'number', heading: 'No.', width: 27, align: 'right'},
  {key: 'date', heading: '日付', width: 27, align: 'right'},
  {key: 'debitAccount', heading: '借方科目', width: 66},
  {key: 'debitTax', heading: '税区分', width: 46},
  {key: 'debit', heading: '借方金額', width: 53, align: 'right'},
  {key: 'creditAccount', heading: '貸方科目', width: 66},
  {key: 'creditTax', heading: '税区分', width: 46},
  {key: 'credit', heading: '貸方金額', width: 53, align: 'right'},
  {key: 'summary', heading: '取引先・摘要'},
];

function* rowsOf(
  journal: readonly JournalEntry[],
  chart: Chart,
  taxClass: TaxClass | null,
): Generator<BookRow<Key>> {
  for (const [index, entry] of journal.entries()) {
    const debits = entry.lines.filter(line => line.side === 'debit');
    const credits = entry.lines.filter(line => line.side === 'credit');
    for (let n = 0; n < Math.max(debits.length, credits.length); n++) {
      const [debit, credit] = [debits[n], credits[n]];
      const cells = {
        number: n === 0 ? `${index + 1}` : '',
        date: n === 0 ? dayWords(entry) : '',
        debitAccount: debit && chart.get(debit.accountId).name.ja,
        debitTax: debit && taxClass?.(debit, entry),
        debit: debit && groupDigits(debit.amountYen),
        creditAccount: credit && chart.get(credit.accountId).name.ja,
        creditTax: credit && taxClass?.(credit, entry),
        credit: credit && groupDigits(credit.amountYen),
        summary: n === 0 ? summaryOf(entry) : '',
      };
      yield {cells, look: n > 0 ? 'joined' : undefined};
    }
  }
  const total = (side: Side) => groupDigits(sumBy(journal, ({lines}) => sideTotal(lines, side)));
  yield {cells: {debit: total('debit'), credit: total('credit'), summary: '合計'}, look: 'total'};
}

/** 仕訳帳. Entries are numbered in order, and the ledger cites those numbers. */
export function journalPages(
  journal: readonly JournalEntry[],
  chart: Chart,
  taxClass: TaxClass | null,
): Iterable<BookPage<Key>> {
  const columns = COLUMNS.filter(({key}) => taxClass || !key.endsWith('Tax'));
  return paginate('仕訳帳', columns, rowsOf(journal, chart, taxClass));
}
