import type {IsoDate} from '@choba/core/dates';
import type {JournalFileEntry, JournalReading} from '@choba/core/imports/statementFile';
import {refuseField} from '@choba/core/refusal';
import {remembering} from '@choba/core/remembering';
import {text} from '@choba/core/text';
import {cellAt} from './cells';
import {bareDate, certainDate, dateInOrder, needsOrder, possibleOrders} from './dateCells';
import {splitByAdjustment} from './journal/adjustments';
import {withDealsAsEntries} from './journal/deals';
import {entryReader} from './journal/entries';
import {linesByEntry} from './journal/grouping';
import {type JournalLayout, journalLayoutOf} from './journal/layout';
import {leaveOut, refuseFirstFault} from './leftOut';
import {readTable} from './table';

const NOT_A_JOURNAL = text(
  '仕訳帳の列（日付、勘定科目、金額）が見つかりません。マネーフォワード、freee、弥生、帳場から書き出した仕訳帳のCSVファイルを選んでください',
  "A journal's columns for the date, accounts and amounts were not found. Choose a journal CSV from Money Forward, freee, Yayoi or Choba",
);

/** Reads a journal CSV. An entry with a fault is left out whole, with each of its lines reported. */
export function readJournal(bytes: Uint8Array, today: IsoDate): JournalReading {
  const table = readTable(bytes);
  const journal = withDealsAsEntries(table);
  const layout = journalLayoutOf(journal);
  if (!layout) {
    throw refuseField('file', NOT_A_JOURNAL);
  }
  const readEntry = entryReader(layout, dateReader(layout, today));
  const entries: JournalFileEntry[] = [];
  const unknownAccounts = new Set<string>();
  const unknownTaxClasses = new Set<string>();
  const reasons = new Map(layout.leftOut.map(({line, reason}) => [line, reason]));
  let taxExclusive = false;
  for (const lines of linesByEntry(layout)) {
    const reading = readEntry(lines);
    taxExclusive ||= typeof reading === 'string' ? reading === 'taxTransfer' : reading.taxAdded;
    if (typeof reading === 'string') {
      lines.forEach(({line}) => reasons.set(line, reading));
    } else {
      entries.push(
        ...(layout.format === 'choba' ? [reading.entry] : splitByAdjustment(reading.entry)),
      );
      reading.entry.lines
        .filter(line => !line.builtInId)
        .forEach(line => unknownAccounts.add(line.account));
      reading.unknownTaxClasses.forEach(name => unknownTaxClasses.add(name));
    }
  }
  const leftOut = table.flatMap(line => {
    const reason = reasons.get(line.line);
    return reason ? leaveOut(line, reason) : [];
  });
  if (entries.length === 0) {
    refuseFirstFault(leftOut);
  }
  return {
    format: layout.format,
    entries: taxExclusive ? entries.map(withValuationToReview) : entries,
    unknownAccounts: [...unknownAccounts],
    unknownTaxClasses: [...unknownTaxClasses],
    taxExclusive,
    dealsOnly: journal !== table,
    leftOut,
  };
}

/** Stock and depreciation were worked out from costs without tax, which the journal can't put back. */
function withValuationToReview(entry: JournalFileEntry): JournalFileEntry {
  const valued = entry.adjustment === 'stock' || entry.adjustment === 'depreciation';
  return valued ? {...entry, status: 'toReview'} : entry;
}

/** Accounting products write the year first. Another order comes from saving in a spreadsheet. */
function dateReader(
  {columns, lines}: JournalLayout,
  today: IsoDate,
): (cell: string) => IsoDate | null {
  const short = [...new Set(lines.map(({cells}) => cellAt(cells, columns.date)))]
    .map(bareDate)
    .filter(needsOrder);
  const [order, rival] = possibleOrders(short, today);
  if (!order || rival) {
    throw refuseField(
      'file',
      text(
        `日付「${short[0]}」の年・月・日の順番が分かりません。2026/3/15 の形で保存し直してください`,
        `The order of day and month in the date ${short[0]} is unclear. Save the file with dates such as 2026/3/15`,
      ),
    );
  }
  return remembering(
    (cell: string) => certainDate(bareDate(cell)) ?? dateInOrder(bareDate(cell), order, today),
  );
}
