import type {Chart} from '@choba/core/books/chart';
import {chunk} from '@choba/core/lists';
import type {JournalEntry, JournalLine, Side} from '@choba/core/records/entry';
import {stringify} from 'csv-stringify/sync';
import {
  ADJUSTMENT_NAMES,
  guarded,
  OWN_HEADINGS,
  STATUS_NAMES,
  TAX_CLASS_NAMES,
} from './journal/ownFormat';
import {BUSINESS_TYPE_NUMERALS} from './journal/taxClasses';

type WrittenEntry = Pick<
  JournalEntry,
  'date' | 'description' | 'counterparty' | 'status' | 'adjustment' | 'lines'
>;

type Cell = string | number;

const ENTRIES_PER_PIECE = 500;
const FOR_EXCEL = {record_delimiter: 'windows', quoted_string: true} as const;

/** Choba's own journal CSV, in pieces to stream as UTF-8. `readJournal` reads it back exactly. */
export function* journalCsv(entries: readonly WrittenEntry[], chart: Chart): Iterable<string> {
  // Without the byte-order mark, Japanese Excel reads the file as Shift_JIS.
  yield stringify([OWN_HEADINGS], {...FOR_EXCEL, bom: true});
  for (const piece of chunk([...entries.entries()], ENTRIES_PER_PIECE)) {
    yield stringify(
      piece.flatMap(([index, entry]) => rowsOf(entry, index + 1, chart)),
      FOR_EXCEL,
    );
  }
}

function rowsOf(entry: WrittenEntry, number: number, chart: Chart): Cell[][] {
  return sideBySide(entry.lines).map(({debit, credit}) => [
    number,
    entry.date.replaceAll('-', '/'),
    ...sideCells(debit, chart),
    ...sideCells(credit, chart),
    guarded(entry.description),
    guarded(entry.counterparty),
    STATUS_NAMES[entry.status],
    entry.adjustment ? ADJUSTMENT_NAMES[entry.adjustment] : '',
  ]);
}

/** A credit shares a row only with the debit just before it, which keeps the order of the lines. */
function sideBySide(lines: readonly JournalLine[]): Partial<Record<Side, JournalLine>>[] {
  const rows: Partial<Record<Side, JournalLine>>[] = [];
  for (const line of lines) {
    const last = rows.at(-1);
    if (line.side === 'credit' && last && !last.credit) {
      last.credit = line;
    } else {
      rows.push({[line.side]: line});
    }
  }
  return rows;
}

function sideCells(line: JournalLine | undefined, chart: Chart): Cell[] {
  if (!line) {
    return ['', '', '', '', ''];
  }
  const {accountId, taxRate, businessType, qualifiedInvoice, amountYen} = line;
  const account = chart.get(accountId);
  const invoice = qualifiedInvoice ? '適格' : '非適格';
  return [
    chart.get(account.role).name.ja,
    account.builtIn ? '' : guarded(account.name.ja),
    TAX_CLASS_NAMES[taxRate] + (businessType ? ` 第${BUSINESS_TYPE_NUMERALS[businessType]}種` : ''),
    qualifiedInvoice === undefined ? '' : invoice,
    amountYen,
  ];
}
