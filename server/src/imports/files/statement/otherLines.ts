import type {LeftOutReason, StatementType} from '@choba/core/imports/statementFile';
import {cellAt, countOf, hasDigits, hasWords, yenIn} from '../cells';
import {accountsOn} from './accounts';
import {type Amounts, sideYen} from './amounts';
import type {Columns} from './columns';
import {
  AUTHORISATION,
  BALANCE_LABEL,
  CARD_BILL,
  CARD_BREAKDOWN,
  countsPayments,
  ISSUER_ITEM,
  isYen,
  movesOnlyPoints,
  readable,
  TOTAL_LABEL,
  TOTAL_WORD,
} from './vocabulary';

export type Reader = {
  columns: Columns;
  type: StatementType;
  account: string | undefined;
  words: (cell: string) => string;
};

/** The chief facts of a line, before it is known to be a transaction. */
type Printed = {
  cells: string[];
  dateCell: string;
  description: string;
  amounts: Amounts | null;
};

/** Where a line stands. A total, or the headings of some summary, closes the list until its next row. */
export type Position = {lastDateCell: string; isClosed: boolean};

const AMOUNT_OR_RATE = /^[-¥\\]?(\d{1,7}|\d{1,3}(,\d{3})+)(\.\d+)?[円件回%％]?$/;

/** Null for a line that is a transaction of this account, in yen. */
export function whyNoRow(line: Printed, position: Position, reader: Reader): LeftOutReason | null {
  const {cells, dateCell, description, amounts} = line;
  const {columns, type, account, words} = reader;
  const isEmpty = amounts
    ? !amounts.inYen && !amounts.outYen && !amounts.amountYen
    : !hasDigits(dateCell) && !cells.some(yenIn);
  if (isEmpty) {
    const isUnplaced = hasDigits(dateCell) && columns.unplaced.some(at => sideYen(cells, at));
    return isUnplaced ? 'otherColumn' : 'note';
  }
  if (type === 'card' && !ISSUER_ITEM.test(description)) {
    if (CARD_BILL.test(description)) {
      return 'cardBill';
    }
    if (isLaterInstalment(line, reader)) {
      return 'laterInstalment';
    }
  }
  if (type === 'emoney' && movesOnlyPoints(description, words(cellAt(cells, columns.funding)))) {
    return 'points';
  }
  if (isTotal(line, position, reader)) {
    return 'total';
  }
  const accounts = account ? accountsOn(cells, columns).filter(Boolean) : [];
  if (accounts.length > 0 && accounts.every(each => each !== account)) {
    return 'otherAccount';
  }
  if (columns.kind.some(column => AUTHORISATION.test(words(cellAt(cells, column))))) {
    return 'notCompleted';
  }
  return amounts && isYen(cellAt(cells, columns.currency)) ? null : 'badAmount';
}

/** One of several payments, on a line with no price of its own. */
function isLaterInstalment({cells, amounts}: Printed, {columns, words}: Reader): boolean {
  const {price, plan} = columns;
  return (
    Number(amounts?.amountYen) > 0 &&
    price.length > 0 &&
    !price.some(column => sideYen(cells, column)) &&
    plan.some(column => countsPayments(words(cellAt(cells, column))))
  );
}

function isTotal(
  line: Printed,
  {lastDateCell, isClosed}: Position,
  {columns, type}: Reader,
): boolean {
  const {cells, dateCell, description, amounts} = line;
  if (hasDigits(dateCell)) {
    const isSummary =
      isClosed && AMOUNT_OR_RATE.test(dateCell) && !AMOUNT_OR_RATE.test(lastDateCell || dateCell);
    const isLabel = (words = '') => TOTAL_LABEL.test(words) || BALANCE_LABEL.test(words);
    return isSummary || isLabel(description) || isLabel(cells[0]);
  }
  const words = readable(cells.filter(cell => yenIn(cell) === null).join(' '));
  const isGiven = Number(amounts?.amountYen) < 0 && ISSUER_ITEM.test(words) && !/計/.test(words);
  if (words === '' || (TOTAL_WORD.test(words) && !isGiven)) {
    return true;
  }
  const isUnnamed = !namesPayee(cells, columns) && !ISSUER_ITEM.test(description);
  return (
    type === 'card' && (CARD_BREAKDOWN.test(description) || (isUnnamed && (isClosed || !amounts)))
  );
}

function namesPayee(cells: string[], {description}: Columns): boolean {
  return description.some(column => hasWords(cellAt(cells, column)));
}

export function closesList(cells: string[], reason: LeftOutReason): boolean {
  return (
    reason === 'total' ||
    (reason === 'note' && countOf(cells, hasWords) > 2 && !cells.some(hasDigits))
  );
}

/** A passbook prints each day's date once, and a card lists a discount or a fee with no date. */
export function takesDateAbove(
  line: Printed,
  {isClosed}: Position,
  {columns, type}: Reader,
): boolean {
  const {cells, dateCell, description, amounts} = line;
  if (dateCell) {
    return /^[〃々]$/.test(dateCell);
  }
  const isCredit =
    amounts !== null && (amounts.inYen > 0 || amounts.outYen < 0 || amounts.amountYen < 0);
  return type === 'card'
    ? ISSUER_ITEM.test(description) || ((isCredit || !isClosed) && namesPayee(cells, columns))
    : cellAt(cells, columns.balance) !== '';
}
