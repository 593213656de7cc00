import {groupBy} from '@choba/core/lists';
import {cellAt, yenIn} from '../cells';
import type {TableLine} from '../table';
import type {JournalColumns, JournalLayout} from './layout';
import {TAX_ACCOUNT} from './taxLines';

type KeyOf = (line: TableLine) => string | number;

/** The lines of each entry. A compound entry (複合仕訳) runs over several. */
export function linesByEntry({columns, lines}: JournalLayout): TableLine[][] {
  const numbered = lines.some(({cells}) => cellAt(cells, columns.number));
  const keys = columns.flag !== undefined ? byFlag : numbered ? byNumber : byBalance;
  const entries: TableLine[][] = [];
  for (const group of groupBy(lines, keys(columns)).values()) {
    const [line] = group;
    const above = entries.at(-1);
    if (line && group.length === 1 && above?.length === 1 && isTaxOf(above[0]!, line, columns)) {
      above.push(line);
    } else {
      entries.push(group);
    }
  }
  return entries;
}

/** A journal of one-line entries puts a purchase's tax on the next line, paid from the same account. */
function isTaxOf(
  above: TableLine,
  {cells}: TableLine,
  {date, debit, credit}: JournalColumns,
): boolean {
  const repeats = (column: number | undefined) =>
    cellAt(cells, column) === cellAt(above.cells, column);
  const isTax = (column: number | undefined) => TAX_ACCOUNT.test(cellAt(cells, column));
  return (
    ((isTax(debit.account) && repeats(credit.account)) ||
      (isTax(credit.account) && repeats(debit.account))) &&
    (repeats(date) || !cellAt(cells, date))
  );
}

/** In 弥生, 2100 and 2101 mark the middle and last lines of the entry that 2110 began. */
function byFlag(columns: JournalColumns): KeyOf {
  let first = 0;
  return ({line, cells}) => {
    const flag = yenIn(cellAt(cells, columns.flag));
    first = flag === 2100 || flag === 2101 ? first : line;
    return first;
  };
}

/** Numbers start again each year, and some products print number and date on the first line only. */
function byNumber(columns: JournalColumns): KeyOf {
  const unnumbered = byBalance(columns);
  let [number, date] = ['', ''];
  return line => {
    const ownDate = cellAt(line.cells, columns.date);
    number = cellAt(line.cells, columns.number) || (ownDate ? '' : number);
    date = ownDate || date;
    return number ? `${number} ${date}` : unnumbered(line);
  };
}

/** With nothing else to go by, an entry ends where its sides agree or the date changes. */
function byBalance(columns: JournalColumns): KeyOf {
  let entry = {first: 0, date: '', openYen: 0};
  return ({line, cells}) => {
    const date = cellAt(cells, columns.date) || entry.date;
    if (entry.openYen === 0 || date !== entry.date) {
      entry = {first: line, date, openYen: 0};
    }
    entry.openYen +=
      (yenIn(cellAt(cells, columns.debit.amount)) ?? 0) -
      (yenIn(cellAt(cells, columns.credit.amount)) ?? 0);
    return entry.first;
  };
}
