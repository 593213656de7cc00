import type {IsoDate} from '@choba/core/dates';
import type {
  LeftOutLine,
  LeftOutReason,
  StatementChoices,
  StatementType,
} from '@choba/core/imports/statementFile';
import {formatYen, sumBy} from '@choba/core/money';
import {fitWords} from '@choba/core/validation';
import {cellAt, oncePerCell, yenIn} from '../cells';
import {leaveOut, type TableLine} from '../table';
import {accountsOn, accountToRead} from './accounts';
import {alignerFor} from './alignment';
import type {AmountStyle, Columns} from './columns';
import type {Section} from './layout';
import {
  AUTHORISATION,
  CARD_BILL,
  isInstalment,
  isYen,
  movesOnlyPoints,
  NOT_COMPLETED,
  PLAIN_PAYMENT,
  readable,
  SUBTITLE,
  TOTAL_LABEL,
  TOTAL_WORD,
} from './vocabulary';

export type Situation = {type: StatementType; choices: StatementChoices; today: IsoDate};

/** As printed, with their signs. `amountYen` is an amount whose direction is still to be found. */
type Amounts = {inYen: number; outYen: number; amountYen: number};

/** What one line says by itself. Its date and direction may depend on the other lines. */
export type Draft = Amounts & {
  source: TableLine;
  dateCell: string;
  description: string;
  amountStyle: AmountStyle;
  /** A payment service's fee, without its sign, and the amount before it where that is printed too. */
  feeYen: number;
  grossYen: number;
  kinds: string[];
  balanceYen: number | null;
  id: string;
  instalment: boolean;
  funding: string;
};
export type DatedDraft = Draft & {date: IsoDate};

type Reader = {
  columns: Columns;
  type: StatementType;
  account: string | undefined;
  words: (cell: string) => string;
};

/** 入払区分 in the 全銀協 format. */
const DIRECTION_CODES = new Map([
  ['1', '入金'],
  ['2', '出金'],
]);

export function draftsOf(
  section: Section,
  {type, choices}: Situation,
): {drafts: Draft[]; leftOut: LeftOutLine[]} {
  const reader = {
    columns: section.columns,
    type,
    account: accountToRead(section, choices),
    words: oncePerCell(readable),
  };
  const align = alignerFor(section);
  const drafts: Draft[] = [];
  const leftOut: LeftOutLine[] = [];
  let subtitle = '';
  for (const source of section.lines) {
    const cells = align(source.cells);
    const result = cells ? draftOf({line: source.line, cells}, reader, drafts.at(-1)) : 'badShape';
    const interest = cells && interestOn({line: source.line, cells}, reader, result);
    if (typeof result === 'string') {
      leftOut.push(interest || leaveOut(source, result));
      subtitle = source.cells.find(cell => type === 'card' && SUBTITLE.test(cell)) ?? subtitle;
    } else {
      drafts.push(subtitle ? {...result, kinds: [...result.kinds, subtitle]} : result);
      if (interest) {
        leftOut.push(interest);
      }
    }
  }
  return {drafts, leftOut};
}

/**
 * Interest beside a purchase is reported and not booked: one issuer prints the whole plan's on
 * every statement, another only the month's, and the file does not say which.
 */
function interestOn(
  {line, cells}: TableLine,
  {columns, words}: Reader,
  read: Draft | LeftOutReason,
): LeftOutLine | null {
  const yen = sumBy(columns.interest, column => yenIn(cellAt(cells, column)) ?? 0);
  const unbooked =
    typeof read === 'string' ? read === 'note' : yen !== (read.amountYen || read.outYen);
  if (yen === 0 || !unbooked) {
    return null;
  }
  const facts = [...columns.date, ...columns.description].map(column =>
    words(cellAt(cells, column)),
  );
  return {line, reason: 'interest', content: `${fitWords(facts.join(' '), 180)} ${formatYen(yen)}`};
}

function draftOf(
  source: TableLine,
  reader: Reader,
  previous: Draft | undefined,
): Draft | LeftOutReason {
  const {cells} = source;
  const {columns, type} = reader;
  const wordsAt = (column: number | undefined) => reader.words(cellAt(cells, column));
  const dateCell = dateOn(cells, columns);
  const description =
    describe(columns.description.map(wordsAt)) || describe(columns.remarks.map(wordsAt));
  const funding = wordsAt(columns.funding);
  const amounts = amountsOn(cells, reader);
  const dated = /[\d０-９]/.test(dateCell);

  if (
    amounts ? !amounts.inYen && !amounts.outYen && !amounts.amountYen : !dated && !cells.some(yenIn)
  ) {
    return 'note';
  }
  if (type === 'card' && CARD_BILL.test(description) && !/手数料|利息/.test(description)) {
    return 'cardBill';
  }
  if (type === 'emoney' && movesOnlyPoints(description, funding)) {
    return 'points';
  }
  if (
    dated
      ? TOTAL_LABEL.test(description) || TOTAL_LABEL.test(cells[0] ?? '')
      : isUndatedTotal(cells)
  ) {
    return 'total';
  }
  const objection = objectionTo(cells, reader);
  if (objection || !amounts) {
    return objection ?? 'badAmount';
  }
  const balance = cellAt(cells, columns.balance);
  const direction = wordsAt(columns.direction);
  // A card lists a discount under its purchase, and a passbook prints each day's date once.
  const followsPrevious = /^[〃々]?$/.test(dateCell) && (type === 'card' || balance !== '');
  return {
    source,
    dateCell: followsPrevious ? (previous?.dateCell ?? '') : dateCell,
    description,
    inYen: amounts.inYen,
    outYen: amounts.outYen,
    amountYen: amounts.amountYen,
    amountStyle: columns.amountStyle,
    feeYen: Math.abs(yenIn(cellAt(cells, columns.fee)) ?? 0),
    grossYen: yenIn(cellAt(cells, columns.gross)) ?? 0,
    kinds: [DIRECTION_CODES.get(direction) ?? direction, ...columns.kind.map(wordsAt)].filter(
      Boolean,
    ),
    balanceYen: balance ? yenIn(balance) : null,
    id: cellAt(cells, columns.id),
    instalment: columns.plan.some(column => isInstalment(wordsAt(column))),
    funding,
  };
}

function dateOn(cells: string[], {date, inUtc}: Columns): string {
  const printed = date
    .map(column => cellAt(cells, column))
    .filter(Boolean)
    .join('/');
  return inUtc && /^[\d-]{10}[T ][\d:]+$/.test(printed) ? `${printed}Z` : printed;
}

function describe(parts: string[]): string {
  if (parts.length <= 1) {
    return parts[0] ?? '';
  }
  const telling = new Set(parts.filter(part => part && !PLAIN_PAYMENT.test(part)));
  return fitWords([...telling].join(' '), 200) || (parts.find(Boolean) ?? '');
}

function isUndatedTotal(cells: string[]): boolean {
  const words = readable(cells.filter(cell => yenIn(cell) === null).join(' '));
  return words === '' || TOTAL_WORD.test(words);
}

function objectionTo(cells: string[], {columns, account, words}: Reader): LeftOutReason | null {
  const accounts = accountsOn(cells, columns);
  if (account && accounts.some(Boolean) && !accounts.includes(account)) {
    return 'otherAccount';
  }
  const says = (pattern: RegExp) => (column: number) => pattern.test(words(cellAt(cells, column)));
  if (columns.status.some(says(NOT_COMPLETED)) || columns.kind.some(says(AUTHORISATION))) {
    return 'notCompleted';
  }
  return isYen(cellAt(cells, columns.currency)) ? null : 'badAmount';
}

/** Null where a cell that should hold yen holds something else. */
function amountsOn(cells: string[], {columns, account}: Reader): Amounts | null {
  const inYen = firstAmount(cells, columns.moneyIn);
  const outYen = firstAmount(cells, columns.moneyOut);
  const amountYen = inYen || outYen ? 0 : firstAmount(cells, columns.amount);
  const transferYen = yenIn(cellAt(cells, columns.transfer));
  if (inYen === null || outYen === null || amountYen === null || transferYen === null) {
    return null;
  }
  return accountsOn(cells, columns)[0] === account
    ? {inYen, outYen: outYen || transferYen, amountYen}
    : {inYen: inYen || transferYen, outYen, amountYen};
}

function firstAmount(cells: string[], columns: number[]): number | null {
  for (const column of columns) {
    const yen = yenIn(cellAt(cells, column));
    if (yen !== 0) {
      return yen;
    }
  }
  return 0;
}
