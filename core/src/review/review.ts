import type {Books} from '../books/books';
import {receivablesOf} from '../books/receivables';
import {addDays, isoDate} from '../dates';
import {learnChoices, lessonsOf} from '../imports/pastChoices';
import {sortBy} from '../lists';
import type {Dismissal} from '../records/dismissal';
import {byDateAndId} from '../records/entry';
import {findBillPayments} from './bills';
import {billAddresser, findLoneCardBills} from './cardBills';
import type {HeldEntry} from './decision';
import {findDeposits} from './deposits';
import {type Duplicate, findReceiptLines, findRefetched, findSameDay} from './duplicates';
import {isWaiting, type Leg, typedLegs} from './legs';
import {type Line, type Reading, readLine} from './lines';
import {following, withCaution} from './queue';
import {newReader, oncePerEntry} from './reader';
import {findRefunds, MOST_DAYS_TO_REFUND} from './refunds';
import {type Pair, startSearch} from './search';
import {findPossibleTransfers, findTransfers} from './transfers';

/** What one year has left to decide. Each list is in date order. */
export type Review = {
  matches: Pair[];
  duplicates: Duplicate[];
  /** Waiting statement lines. Those in a pair are left out until the pair is decided. */
  lines: Line[];
  /** Waiting entries from no statement, such as those of an imported journal. */
  others: HeldEntry[];
};

type ReviewRecords = {
  books: Books;
  /** Of every year, since a pair can cross New Year. */
  entries: readonly HeldEntry[];
  dismissals: readonly Dismissal[];
};

const lessons = oncePerEntry((entry, chart, reader) => lessonsOf(entry, chart, reader.recognise));

function readAround(taxYear: number, entries: readonly HeldEntry[], reading: Reading) {
  const from = addDays(isoDate(taxYear, 1, 1), -MOST_DAYS_TO_REFUND);
  const to = addDays(isoDate(taxYear, 12, 31), MOST_DAYS_TO_REFUND);
  const near = entries.filter(({date}) => date >= from && date <= to);
  const read = {lines: [] as Line[], others: [] as HeldEntry[]};
  for (const entry of near.sort(byDateAndId)) {
    const line = readLine(entry, reading);
    if (line) {
      read.lines.push(line);
    } else {
      read.others.push(entry);
    }
  }
  const typed = read.others
    .filter(entry => !entry.adjustment)
    .flatMap(entry => typedLegs(entry, reading.chart, reading.reader));
  return {...read, typed};
}

export function reviewOf(
  {books, entries, dismissals}: ReviewRecords,
  taxYear: number,
  reader = newReader(),
): Review {
  const {chart, years} = books;
  const anyWaiting = entries.some(entry => entry.status === 'toReview');
  const choices = learnChoices(anyWaiting ? entries : [], chart, entry =>
    lessons(entry, chart, reader),
  );
  const {lines, typed, others} = readAround(taxYear, entries, {chart, reader, choices});
  const filedYears = years.filter(({profile}) => profile.locked).map(year => year.taxYear);
  const isLocked = ({entry}: Leg) => filedYears.includes(entry.taxYear);
  const open = lines.filter(line => !isLocked(line));

  // The surest searches go first, since each takes its entries from those that follow.
  const search = startSearch(entries, dismissals, chart, reader);
  const refetched = findRefetched(open, search);
  const transfers = findTransfers(open, search);
  const address = billAddresser(lines, typed, search);
  const receipts = findReceiptLines(typed, open, isLocked, search);
  const settlements = [
    ...findDeposits(receivablesOf(books, taxYear), lines, isLocked, search),
    ...findBillPayments(entries, open, search),
    ...findPossibleTransfers(open, search),
    ...findLoneCardBills(open, address, search),
  ];
  const sameDay = findSameDay([...typed.filter(leg => !isLocked(leg)), ...open], search);
  const refunds = findRefunds(open, [...typed, ...lines], search);

  const ofYear = <P extends Pair>(pairs: P[]) =>
    sortBy(
      pairs.filter(({rows}) => rows.some(row => row.entry?.taxYear === taxYear)),
      ({rows}) => rows.at(-1)!.date,
    );
  const matches = ofYear([...transfers, ...settlements, ...refunds.pairs]);
  const duplicates = ofYear([...refetched, ...receipts, ...sameDay]);
  const paired = new Set(
    [...matches, ...duplicates].flatMap(({rows}) => rows.map(row => row.entry)),
  );
  const isQueued = (entry: HeldEntry) =>
    entry.status === 'toReview' && entry.taxYear === taxYear && !paired.has(entry);

  const advised = new Map<Leg | undefined, Line>(
    lines.filter(isWaiting).map(line => [line, withCaution(address(line), chart)]),
  );
  const queued = lines
    .filter(line => isQueued(line.entry))
    .flatMap(line => {
      const purchase = advised.get(refunds.waitingPurchases.get(line));
      if (!purchase) {
        return advised.get(line)!;
      }
      return paired.has(purchase.entry) ? [] : following(line, purchase);
    });
  return {matches, duplicates, lines: queued, others: others.filter(isQueued)};
}
