import type {IsoDate} from '@choba/core/dates';
import type {
  LeftOutLine,
  LeftOutReason,
  StatementChoices,
  StatementType,
} from '@choba/core/imports/statementFile';
import {groupBy} from '@choba/core/lists';
import {formatYen} from '@choba/core/money';
import {remembering} from '@choba/core/remembering';
import {fitWords} from '@choba/core/validation';
import {cellAt, hasDigits, yenIn} from '../cells';
import {leaveOut} from '../leftOut';
import type {TableLine} from '../table';
import {accountToRead} from './accounts';
import {alignerFor} from './alignment';
import {type Amounts, amountsOn, discountOn, looseFeesOn, sideYen, spareSide} from './amounts';
import type {AmountStyle, Columns} from './columns';
import type {Section} from './layout';
import {closesList, type Position, type Reader, takesDateAbove, whyNoRow} from './otherLines';
import {repaymentsIn} from './proof';
import {
  type Direction,
  isInstalment,
  NOT_COMPLETED,
  PENDING,
  PLAIN_PAYMENT,
  readable,
  REFUND_MARK,
  SUBTITLE,
} from './vocabulary';

export type Situation = {type: StatementType; choices: StatementChoices; today: IsoDate};

/** What one line says by itself. Its date and direction may depend on the other lines. */
export type Draft = Amounts & {
  source: TableLine;
  dateCell: string;
  description: string;
  amountStyle: AmountStyle;
  /** A payment service's fee, without its sign, and the amount before it where that is printed too. */
  feeYen: number;
  grossYen: number;
  /** What the issuer takes off the price when it bills it. */
  discountYen: number;
  /** This month's part, where a column gives it. */
  billedYen: number | null;
  kinds: string[];
  /** What a code for the direction means in the 全銀協 format. */
  code: Direction;
  balanceYen: number | null;
  id: string;
  instalment: boolean;
  markedRefund: boolean;
  pending: boolean;
  /** Its status says that it failed or was cancelled. */
  voided: boolean;
  funding: string;
};
export type DatedDraft = Draft & {date: IsoDate};

const DIRECTION_CODES = new Map([
  ['1', 1],
  ['2', -1],
]);

export function draftsOf(
  section: Section,
  {type, choices}: Situation,
): {drafts: Draft[]; leftOut: LeftOutLine[]} {
  const reader = {
    columns: section.columns,
    type,
    account: accountToRead(section, choices),
    words: remembering(readable),
  };
  const align = alignerFor(section);
  const drafts: Draft[] = [];
  const leftOut: LeftOutLine[] = [];
  const position = {lastDateCell: '', isClosed: false};
  let subtitle = '';
  for (const source of section.lines) {
    const cells = align(source.cells);
    const result = cells ? draftOf({line: source.line, cells}, position, reader) : 'badShape';
    const fees = cells && unbookedFees({line: source.line, cells}, reader, result);
    if (typeof result === 'string') {
      leftOut.push(fees || leaveOut(source, result));
      position.isClosed ||= closesList(source.cells, result);
      subtitle = source.cells.find(cell => type === 'card' && SUBTITLE.test(cell)) ?? subtitle;
    } else {
      drafts.push(subtitle ? {...result, kinds: [...result.kinds, subtitle]} : result);
      position.lastDateCell = result.dateCell;
      position.isClosed = false;
      if (fees) {
        leftOut.push(fees);
      }
    }
  }
  // Where the payment of a bill has a minus, purchases have none.
  const isPriced = repaymentsIn(section, leftOut).some(yen => yen < 0);
  const failed = failedAmong(drafts);
  return {
    drafts: drafts
      .filter(draft => !failed.has(draft))
      .map(draft =>
        isPriced && draft.amountStyle === 'unstated' ? {...draft, amountStyle: 'price'} : draft,
      ),
    leftOut: [...leftOut, ...Array.from(failed, ({source}) => leaveOut(source, 'notCompleted'))],
  };
}

/** A cancelled line moved no money, unless it gives back what a line that counts has taken. */
function failedAmong(drafts: readonly Draft[]): Set<Draft> {
  const keyOf = ({description, amountYen, inYen, outYen}: Draft, sign: number) =>
    `${description} ${sign * (amountYen || inYen - outYen)}`;
  const voided = drafts.filter(draft => draft.voided);
  const counted = groupBy(voided.length > 0 ? drafts.filter(draft => !draft.voided) : [], draft =>
    keyOf(draft, 1),
  );
  const alsoVoided = new Set(voided.map(draft => keyOf(draft, 1)));
  return new Set(
    voided.filter(
      draft => alsoVoided.has(keyOf(draft, -1)) || !counted.get(keyOf(draft, -1))?.pop(),
    ),
  );
}

/**
 * Interest beside a purchase is reported and not booked: one issuer prints the whole plan's on
 * every statement, another only the month's, and the file does not say which.
 */
function unbookedFees(
  {line, cells}: TableLine,
  reader: Reader,
  read: Draft | LeftOutReason,
): LeftOutLine | null {
  const {columns} = reader;
  const yen = looseFeesOn(cells, columns);
  const unbooked =
    typeof read === 'string' ? read === 'note' : yen !== (read.amountYen || read.outYen);
  if (yen === 0 || !unbooked) {
    return null;
  }
  const facts = wordsOn(cells, [...columns.date, ...columns.description], reader);
  return {line, reason: 'interest', content: `${fitWords(facts.join(' '), 180)} ${formatYen(yen)}`};
}

function draftOf(source: TableLine, position: Position, reader: Reader): Draft | LeftOutReason {
  const {cells} = source;
  const {columns, words} = reader;
  const dateCell = dateOn(cells, columns);
  const description =
    describe(wordsOn(cells, columns.description.concat(spareSide(cells, columns) ?? []), reader)) ||
    describe(wordsOn(cells, columns.remarks, reader));
  const amounts = amountsOn(cells, columns, reader.account);
  const printed = {cells, dateCell, description, amounts};
  const reason = whyNoRow(printed, position, reader);
  const balance = cellAt(cells, columns.balance);
  // A line with only a balance still says how the lines beside it moved.
  const showsBalance = reason === 'note' && hasDigits(dateCell) && hasDigits(balance);
  if ((reason && !showsBalance) || !amounts) {
    return reason ?? 'badAmount';
  }
  const direction = words(cellAt(cells, columns.direction));
  const kinds = wordsOn(cells, columns.kind, reader);
  return {
    source,
    dateCell: takesDateAbove(printed, position, reader) ? position.lastDateCell : dateCell,
    description,
    inYen: amounts.inYen,
    outYen: amounts.outYen,
    amountYen: amounts.amountYen,
    amountStyle: columns.amountStyle,
    feeYen: Math.abs(sideYen(cells, columns.fee)),
    grossYen: sideYen(cells, columns.gross),
    discountYen: discountOn(cells, columns, amounts),
    billedYen: columns.billed === undefined ? null : sideYen(cells, columns.billed),
    kinds: direction ? [direction, ...kinds] : kinds,
    code: DIRECTION_CODES.get(direction) ?? 0,
    balanceYen: balance ? yenIn(balance) : null,
    id: cellAt(cells, columns.id),
    instalment: wordsOn(cells, columns.plan, reader).some(isInstalment),
    markedRefund: reader.type === 'card' && cells.some(cell => REFUND_MARK.test(cell)),
    pending: reader.type === 'card' && cells.some(cell => PENDING.test(cell)),
    voided: wordsOn(cells, columns.status, reader).some(status => NOT_COMPLETED.test(status)),
    funding: words(cellAt(cells, columns.funding)),
  };
}

/** The words in those of the columns that have any. */
function wordsOn(cells: string[], columns: number[], {words}: Reader): string[] {
  return columns.map(column => words(cellAt(cells, column))).filter(Boolean);
}

function dateOn(cells: string[], {date, spareDate, inUtc}: Columns): string {
  const parts = date.map(column => cellAt(cells, column)).filter(Boolean);
  const printed = parts.join('/') || cellAt(cells, spareDate);
  return inUtc && /^[\d-]{10}[T ][\d:]+$/.test(printed) ? `${printed}Z` : printed;
}

function describe(parts: string[]): string {
  const [first = ''] = parts;
  if (parts.length <= 1) {
    return first;
  }
  const telling = new Set(parts.filter(part => !PLAIN_PAYMENT.test(part)));
  return fitWords([...telling].join(' '), 200) || first;
}
