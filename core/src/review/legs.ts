import type {Account, Chart} from '../books/chart';
import {holdsMoney} from '../books/shortcuts';
import type {IsoDate} from '../dates';
import type {Direction} from '../imports/transaction';
import {sortBy} from '../lists';
import type {JournalLine} from '../records/entry';
import type {HeldEntry} from './decision';
import {oncePerEntry, type Reader} from './reader';

/** Money that an entry moves into or out of one account. */
export type Leg = {
  entry: HeldEntry;
  /** The entry's line for that account. */
  own: JournalLine;
  date: IsoDate;
  name: string;
  accountId: string;
  direction: Direction;
  amountYen: number;
  /** The `payeeKey` of its description and of its counterparty. */
  payees: string[];
  /** Whether the other end is one of the user's own accounts too. */
  isMove: boolean;
};

export function isPrivate({role}: Account): boolean {
  return role === 'ownerFunds' || role === 'ownerDrawings';
}

export function isOwed({role}: Account): boolean {
  return role === 'receivable' || role === 'payable' || role === 'accrued';
}

export function isWaiting({entry}: Leg): boolean {
  return entry.status === 'toReview';
}

export function sharePayee(a: Leg, b: Leg): boolean {
  return a.payees.some(payee => b.payees.includes(payee));
}

/** Negative for money out. */
export function signedYen({direction, amountYen}: Pick<Leg, 'direction' | 'amountYen'>): number {
  return direction === 'in' ? amountYen : -amountYen;
}

function largestFirst(lines: readonly JournalLine[]): JournalLine[] {
  return sortBy(lines, line => -line.amountYen);
}

/** The lines that say what the money was for, the largest first. */
export function farLines({entry, own}: Leg): JournalLine[] {
  return largestFirst(entry.lines.filter(line => line.side !== own.side));
}

export function legOf(entry: HeldEntry, own: JournalLine, chart: Chart, reader: Reader): Leg {
  const {date, description, counterparty, lines} = entry;
  const [described, named] = [reader.payeeKey(description), reader.payeeKey(counterparty)];
  return {
    entry,
    own,
    date,
    name: counterparty || description,
    accountId: own.accountId,
    direction: own.side === 'debit' ? 'in' : 'out',
    amountYen: own.amountYen,
    payees: (described === named ? [named] : [described, named]).filter(Boolean),
    isMove: lines.some(line => line.side !== own.side && holdsMoney(chart.get(line.accountId))),
  };
}

/** For an entry that no statement gave: the accounts that paid, or else the owner, or else a debt. */
export const typedLegs = oncePerEntry((entry, chart, reader): Leg[] => {
  const linesIn = (counts: (account: Account) => boolean) =>
    largestFirst(entry.lines.filter(line => counts(chart.get(line.accountId))));
  const money = linesIn(holdsMoney);
  const lines =
    money.length > 0
      ? money
      : linesIn(account => isPrivate(account) || isOwed(account)).slice(0, 1);
  return lines.map(line => legOf(entry, line, chart, reader));
});
