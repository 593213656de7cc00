import {parseDate} from '@choba/core/dates';
import type {LeftOutLine, LeftOutReason, StatementType} from '@choba/core/imports/statementFile';
import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {remembering} from '@choba/core/remembering';
import {cellAt, commonest, countOf, hasDigits, yenIn} from '../cells';
import {bareDate, monthAndDayOf, needsOrder} from '../dateCells';
import {leaveOut} from '../leftOut';
import type {TableLine} from '../table';
import {isZenginHeader, zenginAccount} from '../zengin';
import {hasAny, hasMoney, type Meaning, meaningOf, type Meanings, withDateParts} from './headings';

/** One table of a file, with what its headings say. `headings` is empty where it has none. */
export type Block = {headings: string[]; meanings: Meanings; lines: TableLine[]};

type Found = {blocks: Block[]; leftOut: LeftOutLine[]};

/** This many lines are enough to tell what a column holds. */
export const SAMPLE_LINES = 300;

const FIGURE = /^[-+¥\\]?[\d０-９][\d０-９\s,./:年月日円-]*$/;

/** A 全銀協 data record, whose type has been replaced by its account. */
const ZENGIN: Record<number, Meaning> = {
  0: 'account',
  2: 'date',
  4: 'direction',
  6: 'amount',
  14: 'payee',
  17: 'detail',
};
const ZENGIN_WIDTH = 20;

/** Finds the tables that list a file's transactions, and accounts for every other line. */
export function findBlocks(table: TableLine[], type: StatementType): Found {
  if (table[0] && isZenginHeader(table[0].cells)) {
    return byRecordTypes(table);
  }
  const headed = byHeadings(table, type);
  return headed.blocks.length > 0 ? headed : byDates(table, type);
}

const hasDayOfUse = (meanings: Meanings) => hasAny(meanings, 'useDate', 'date', 'datePart');

/** A summary of the bill also has a date and an amount, but no day of use and no payee. */
const isItemised = (meanings: Meanings) =>
  hasDayOfUse(meanings) || hasAny(meanings, 'payee', 'name');

/** The kinds of table to read, the surest first. */
const WORTH_READING = [
  (meanings: Meanings) => isItemised(meanings) && hasMoney(meanings),
  isItemised,
  hasMoney,
];

/** Card statements often hold several tables: single payments, instalments, cash advances. */
function byHeadings(table: TableLine[], type: StatementType): Found {
  const meaningOfCell = remembering((cell: string) => meaningOf(cell, type));
  const all: Block[] = [];
  const titles: LeftOutLine[] = [];
  for (const line of table) {
    const open = all.at(-1);
    const headings =
      open?.lines.length === 0 && !asHeadings(line.cells, meaningOfCell)
        ? withUpperTier(line.cells, open.headings, meaningOfCell)
        : line.cells;
    const meanings = asHeadings(headings, meaningOfCell);
    if (meanings) {
      all.push({headings, meanings, lines: []});
    }
    if (open && !meanings) {
      open.lines.push(line);
    } else {
      titles.push(leaveOut(line, 'heading'));
    }
  }
  const isRead = WORTH_READING.find(holds => all.some(({meanings}) => holds(meanings)));
  const unread = all.filter(({meanings}) => !isRead?.(meanings));
  return {
    blocks: all.filter(({meanings}) => isRead?.(meanings)),
    leftOut: titles.concat(
      unread.flatMap(block => block.lines.map(line => leaveOut(line, whyUnread(block, line)))),
    ),
  };
}

/** A second line of headings splits some of the first: 金額 into 支払 and 預り. */
function withUpperTier(
  cells: string[],
  upper: string[],
  meaningOfCell: (cell: string) => Meaning,
): string[] {
  return !cells.some(hasDigits) && hasMoney(cells.map(meaningOfCell))
    ? upper.map((heading, column) => cells[column] || heading)
    : cells;
}

function asHeadings(cells: string[], meaningOfCell: (cell: string) => Meaning): Meanings | null {
  // Where lines begin with a record type, that of the headings is 1.
  const isFigure = (cell: string, column: number) =>
    FIGURE.test(cell) && (column > 0 || cell !== '1');
  if (cells.some(isFigure)) {
    return null;
  }
  const meanings = withDateParts(cells.map(meaningOfCell), cells);
  const isHeader = hasMoney(meanings)
    ? hasDayOfUse(meanings) || hasAny(meanings, 'utcDate', 'otherDate')
    : hasDayOfUse(meanings) && countOf(cells, Boolean) > 2 && !cells.some(hasDigits);
  return isHeader ? meanings : null;
}

/** Only a table that is plainly about points, or a bare summary, is passed over without a warning. */
function whyUnread({headings, meanings}: Block, {cells}: TableLine): LeftOutReason {
  if (!cells.some(yenIn)) {
    return 'note';
  }
  if (
    headings.some(each => each.includes('ポイント')) &&
    !headings.some(each => /[額金]/.test(each))
  ) {
    return 'points';
  }
  return isItemised(meanings) || meanings.includes('detail') ? 'otherTable' : 'total';
}

function byRecordTypes(table: TableLine[]): Found {
  const lines: TableLine[] = [];
  const leftOut: LeftOutLine[] = [];
  let account = '';
  for (const {line, cells} of table) {
    if (isZenginHeader(cells)) {
      account = zenginAccount(cells);
      leftOut.push(leaveOut({line, cells}, 'heading'));
    } else if (isTrailer(cells)) {
      leftOut.push(leaveOut({line, cells}, 'total'));
    } else {
      lines.push({line, cells: cells.with(0, account)});
    }
  }
  const meanings = Array.from({length: ZENGIN_WIDTH}, (_, column) => ZENGIN[column] ?? 'ignored');
  return {blocks: [{headings: [], meanings, lines}], leftOut};
}

/** Where transactions are records of type 2, those of types 8 and 9 hold the totals. */
function isTrailer([recordType]: string[]): boolean {
  return recordType === '8' || recordType === '9';
}

/** Higher for a surer date: a billing month such as 18/8, or an amount, can look like a short one. */
export function dateLikeness(cell: string): number {
  const bare = bareDate(cell);
  if (/^\d{4,6}$/.test(bare)) {
    return parseDate(`20${bare}`) ? 1 : 0;
  }
  if (parseDate(bare) || needsOrder(bare)) {
    return 3;
  }
  return monthAndDayOf(bare) ? 2 : 0;
}

/** With no heading for the date, the table is the lines from the first that has one. */
function byDates(table: TableLine[], type: StatementType): Found {
  const likeness = remembering(dateLikeness);
  const top = table.slice(0, SAMPLE_LINES).map(({cells}) => cells);
  const indexes = [...Array(Math.max(0, ...top.map(cells => cells.length))).keys()];
  // Of two date columns the day of use varies more than the day of payment.
  const byVariety = sortBy(indexes, index => -new Set(top.map(cells => cells[index])).size);
  const [date = 0] = sortBy(
    byVariety,
    index => -sumBy(top, cells => likeness(cellAt(cells, index))),
  );
  const dated = top.filter(cells => likeness(cellAt(cells, date)));
  const width = commonest(dated.map(cells => cells.length).sort((a, b) => a - b));
  if (!width) {
    return {blocks: [], leftOut: []};
  }
  // A first row with a damaged date is still a row, to be reported as such.
  const start = top.findIndex(
    cells => cells === dated[0] || (cells.length === width && cells.some(yenIn)),
  );
  const above = top[start - 1] ?? [];
  const headings = countOf(above, Boolean) === width ? above : [];
  const meanings = Array.from({length: width}, (_, column) =>
    column === date ? 'date' : meaningOf(headings[column] ?? '', type),
  );
  const hasRecordTypes = dated.every(
    ([first]) => first === '2' || (first === '1' && isTrailer(table.at(-1)!.cells)),
  );
  const isRow = ({cells}: TableLine, index: number) =>
    index >= start && !(hasRecordTypes && (cells[0] === '1' || isTrailer(cells)));
  return {
    blocks: [{headings, meanings, lines: table.filter(isRow)}],
    leftOut: table
      .filter((line, index) => !isRow(line, index))
      .map(line => leaveOut(line, 'heading')),
  };
}
