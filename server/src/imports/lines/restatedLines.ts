import {addDays, type IsoDate} from '@choba/core/dates';
import {isWithin, periodOf} from '@choba/core/imports/coverage';
import {payeeKey} from '@choba/core/imports/payeeKey';
import {groupBy, sortBy} from '@choba/core/lists';
import {remembering} from '@choba/core/remembering';
import type {HeldLine, SourceRow} from './sourceRow';

/** A card purchase is settled within this many days of being listed as 未確定. */
export const SETTLING_DAYS = 7;

/** A file of the same card that was imported before. */
export type EarlierFile = {lastDate: IsoDate; lineIds: string[]};

/** `isNewer` says whether the row, not the line, is the issuer's later word. */
export type Restated = {line: HeldLine; isNewer: boolean};

type Likeness = {same: ('payee' | 'amount' | 'reference')[]; days: number; drift?: number};

/** Surest first. A hold for fuel or a room settles at any amount, and an exchange rate moves a little. */
const LIKENESSES: Likeness[] = [
  {same: ['reference'], days: SETTLING_DAYS},
  {same: ['payee', 'amount'], days: 0},
  {same: ['amount'], days: 0},
  {same: ['payee', 'amount'], days: SETTLING_DAYS},
  {same: ['payee'], days: 0},
  {same: ['payee'], days: SETTLING_DAYS, drift: 0.1},
  {same: ['amount'], days: SETTLING_DAYS},
];

const MOST_RIVALS = 20;

/** Enough of a name to know it when it is cut short. */
const NAME_LENGTH = 5;

/**
 * The lines that an earlier download of the same statement listed and this one does not, though it
 * covers their days. Each comes with whether this download is the later one.
 */
function vanishedLines(
  rows: readonly SourceRow[],
  matches: ReadonlyMap<SourceRow, HeldLine>,
  free: readonly HeldLine[],
  files: readonly EarlierFile[],
): Map<HeldLine, boolean> {
  const current = rows.filter(row => !row.instalment);
  const period = periodOf(current);
  const shared = new Set(current.map(row => matches.get(row)?.id));
  const listedUntil = new Map(
    sortBy(files, file => file.lastDate)
      .filter(({lineIds}) => lineIds.some(id => shared.has(id)))
      .flatMap(({lineIds, lastDate}) => lineIds.map(id => [id, lastDate] as const)),
  );
  return new Map(
    free.flatMap(line => {
      const until = listedUntil.get(line.id);
      return period && until && isWithin(line.date, period)
        ? [[line, period.lastDate >= until] as const]
        : [];
    }),
  );
}

/** The rows that say what a line said before it was settled, as when an old file is imported again. */
function formerListings(
  fresh: readonly SourceRow[],
  free: readonly HeldLine[],
): Map<SourceRow, Restated> {
  const keyOf = (facts: HeldLine['was']) =>
    [facts?.date, facts?.amountYen, facts?.pending, facts?.description].join();
  const changed = groupBy(
    free.filter(line => line.was),
    line => keyOf(line.was),
  );
  return new Map(
    (changed.size > 0 ? fresh : []).flatMap(row => {
      const line = changed.get(keyOf(row))?.pop();
      return line ? [[row, {line, isNewer: false}] as const] : [];
    }),
  );
}

/**
 * Among a card's rows and lines that `matchRows` left over, finds one purchase as it was listed
 * before and after it was settled. Likeness alone proves nothing: one of the two has to be marked
 * 未確定, or the line has to have vanished from the statement.
 */
export function restatedLines(
  rows: readonly SourceRow[],
  held: readonly HeldLine[],
  matches: ReadonlyMap<SourceRow, HeldLine>,
  files: readonly EarlierFile[],
): Map<SourceRow, Restated> {
  const taken = new Set(matches.values());
  const free = held.filter(line => !taken.has(line));
  const vanished = vanishedLines(rows, matches, free, files);
  const fresh = rows.filter(row => !matches.has(row));
  const restated = formerListings(fresh, free);
  const anyPending = fresh.some(row => row.pending);
  const open = new Set(free.filter(line => anyPending || line.pending || vanished.has(line)));
  const period = periodOf(rows.filter(row => !row.instalment));
  const payeeOf = remembering((description: string) => payeeKey(description).slice(0, NAME_LENGTH));
  restated.forEach(({line}) => open.delete(line));

  for (const {same, days, drift = Infinity} of open.size > 0 ? LIKENESSES : []) {
    const keyOf = ({description, amountYen, reference}: SourceRow, date: IsoDate) => {
      const facts = {payee: payeeOf(description), amount: amountYen, reference};
      return [date, Math.sign(amountYen), ...same.map(fact => facts[fact])].join();
    };
    const mayBe = (line: HeldLine, row: SourceRow) => {
      const [before, after] = line.pending ? [line, row] : [row, line];
      const settles = before.pending && !after.pending && before.date <= after.date;
      const isTelling = same[0] !== 'amount' || (period !== null && isWithin(line.date, period));
      return (
        !restated.has(row) &&
        Math.abs(row.amountYen / line.amountYen - 1) <= drift &&
        (vanished.has(line) || (settles && isTelling))
      );
    };
    const byKey = groupBy(
      fresh.filter(row => row.reference !== null || !same.includes('reference')),
      row => keyOf(row, row.date),
    );
    const shifts = Array.from({length: 2 * days + 1}, (_, n) => days - n);
    for (const shift of sortBy(shifts, Math.abs)) {
      const shifted = remembering((date: string) => addDays(date, shift));
      for (const line of open) {
        const rivals = byKey.get(keyOf(line, shifted(line.date)))?.slice(0, MOST_RIVALS) ?? [];
        const [row] = sortBy(
          rivals.filter(each => mayBe(line, each)),
          each => Math.abs(each.amountYen - line.amountYen),
        );
        if (row) {
          const isNewer = row.pending === line.pending ? vanished.get(line)! : line.pending;
          restated.set(row, {line, isNewer});
          open.delete(line);
        }
      }
    }
  }
  return restated;
}
