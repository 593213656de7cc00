import type {IsoDate} from '../dates';
import {groupBy, sortBy} from '../lists';
import {formatYen, sumBy} from '../money';
import {type Text, text} from '../text';

/** A change to the account: negative for money out. A line and its entry have the same id. */
export type Move = {id: string; date: IsoDate; description: string; amountYen: number};
type SourceMove = Move & {balanceYen: number | null};

export type BalanceCause =
  | {kind: 'opening'; openingYen: number}
  | {kind: 'lineNotBooked' | 'entryNotOnStatement' | 'entryEdited'; move: Move}
  | {kind: 'linesMissing'; after: IsoDate};

type Day = {date: IsoDate; sourceYen: number; booksYen: number};

/** Balances are signed as assets: what is owed on a card is negative. */
export type BalanceCheck =
  | {status: 'noBalances'}
  | ({status: 'agrees'} & Day)
  | ({status: 'differs'; cause: BalanceCause} & Day);

/**
 * Files and feeds order a day's lines differently, so the last is found as the one that no other
 * follows. On a day that ends where it began, any of them could be last.
 */
function closingBalances(lines: readonly SourceMove[]): number[] {
  const known = lines.flatMap(({balanceYen, amountYen}) =>
    balanceYen === null ? [] : [{after: balanceYen, before: balanceYen - amountYen}],
  );
  const leaving = groupBy(known, line => line.before);
  const reaching = [...groupBy(known, line => line.after)];
  const ends = reaching.filter(([yen, group]) => group.length > (leaving.get(yen)?.length ?? 0));
  return (ends.length > 0 ? ends : reaching).map(([yen]) => yen);
}

function compareDays(
  openingYen: number,
  source: readonly SourceMove[],
  books: readonly Move[],
): Day[] {
  const sourceByDay = groupBy(source, line => line.date);
  const booksByDay = groupBy(books, move => move.date);
  let booksYen = openingYen;
  return [...new Set([...sourceByDay.keys(), ...booksByDay.keys()])].sort().flatMap(date => {
    booksYen += sumBy(booksByDay.get(date) ?? [], move => move.amountYen);
    const closings = closingBalances(sourceByDay.get(date) ?? []);
    const [sourceYen] = sortBy(closings, yen => Math.abs(yen - booksYen));
    return sourceYen === undefined ? [] : [{date, sourceYen, booksYen}];
  });
}

/** Each line or entry that the other side lacks, with how much of the difference it would explain. */
function suspects(
  source: readonly Move[],
  books: readonly Move[],
): {cause: BalanceCause; yen: number}[] {
  const booked = new Set(books.map(move => move.id));
  const stated = new Map(source.map(line => [line.id, line.amountYen]));
  return [
    ...source
      .filter(line => !booked.has(line.id))
      .map(move => ({cause: {kind: 'lineNotBooked', move} as const, yen: move.amountYen})),
    ...books.map(move => ({
      cause: {kind: stated.has(move.id) ? 'entryEdited' : 'entryNotOnStatement', move} as const,
      yen: (stated.get(move.id) ?? 0) - move.amountYen,
    })),
  ].filter(({yen}) => yen !== 0);
}

/**
 * Finds the day since which one year's books and the source have differed. A difference that
 * mends itself, as when a transfer is booked a day early, is no fault.
 */
export function checkBalance(
  openingYen: number,
  source: readonly SourceMove[],
  books: readonly Move[],
): BalanceCheck {
  const days = compareDays(openingYen, source, books);
  const lastAgreed = days.map(day => day.sourceYen === day.booksYen).lastIndexOf(true);
  const [agreed, parted] = [days[lastAgreed], days[lastAgreed + 1]];
  if (!parted) {
    return agreed ? {status: 'agrees', ...agreed} : {status: 'noBalances'};
  }
  const between = ({date}: Move) => date > (agreed?.date ?? '') && date <= parted.date;
  const found = suspects(source.filter(between), books.filter(between));
  const differenceYen = parted.sourceYen - parted.booksYen;
  const otherwise: BalanceCause = agreed
    ? (found[0]?.cause ?? {kind: 'linesMissing', after: agreed.date})
    : {kind: 'opening', openingYen: openingYen + differenceYen};
  const cause = found.find(({yen}) => yen === differenceYen)?.cause ?? otherwise;
  return {status: 'differs', ...parted, cause};
}

/** The balance that the statement starts from, where the books start from another. */
export function openingOnStatement(check: BalanceCheck): number | null {
  return check.status === 'differs' && check.cause.kind === 'opening'
    ? check.cause.openingYen
    : null;
}

export function describeCause(cause: BalanceCause): Text {
  switch (cause.kind) {
    case 'opening':
      return text(
        `これより前の明細がなければ、期首残高は${formatYen(cause.openingYen)}のはずです`,
        `Unless earlier lines are missing, the opening balance should be ${formatYen(cause.openingYen)}`,
      );
    case 'lineNotBooked':
      return text('この明細が帳簿にありません', 'This line is not in the books');
    case 'entryNotOnStatement':
      return text(
        'この仕訳は明細にありません。二重に登録していませんか',
        'This entry is not on the statement. It may be booked twice',
      );
    case 'entryEdited':
      return text('この仕訳の金額が明細と違います', "This entry's amount is not the statement's");
    case 'linesMissing':
      return text(
        'この日までの明細に、取り込んでいないものがあります',
        'Some lines up to this day have not been imported',
      );
  }
}
