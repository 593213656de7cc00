import {type IsoDate, isoDate, monthOf, yearOf} from '../dates';
import {groupBy, sameItems, sortBy} from '../lists';
import {groupDigits, sumBy} from '../money';
import {byDateAndId, type JournalEntry} from '../records/entry';
import {asWritten, type Text, text} from '../text';
import type {Chart} from './chart';
import type {JournalFilter} from './journalFilter';
import {type JournalMatches, searchFor, searchJournal} from './searchJournal';

export type Listing<Entry> = Omit<JournalMatches<Entry>, 'entries'> & {
  /** Each date, newest first, followed by its matches in an order that every device agrees on. */
  items: (IsoDate | Entry)[];
};

type Day<Entry> = {date: IsoDate; all: Entry[]; matches: JournalMatches<Entry>};

type Days<Entry> = readonly [IsoDate, Entry[]][];

/** Newest first. It is apart from listing, so that each key of a search need not do it again. */
export function byDay<Entry extends JournalEntry>(entries: readonly Entry[]): Days<Entry> {
  return sortBy(
    groupBy(entries, entry => entry.date),
    ([date]) => date,
  ).reverse();
}

/** Lists what matches the filter. Listing again searches only the days whose entries changed. */
export function listerFor<Entry extends JournalEntry>(
  filter: JournalFilter,
  chart: Chart,
): (journal: Days<Entry>) => Listing<Entry> {
  const search = searchFor(filter, chart);
  const known = new Map<IsoDate, Day<Entry>>();

  function dayOf(date: IsoDate, all: Entry[]): Day<Entry> {
    let day = known.get(date);
    if (!day || !sameItems(day.all, all)) {
      day = {date, all, matches: search(all)};
      day.matches.entries.sort(byDateAndId).reverse();
      known.set(date, day);
    }
    return day;
  }

  return journal => {
    const days = journal
      .map(([date, all]) => dayOf(date, all))
      .filter(day => day.matches.count > 0);
    const items: Listing<Entry>['items'] = [];
    for (const {date, matches} of days) {
      items.push(date);
      matches.entries.forEach(entry => items.push(entry));
    }
    return {
      items,
      count: sumBy(days, day => day.matches.count),
      toReview: sumBy(days, day => day.matches.toReview),
      sumYen: sumBy(days, day => day.matches.sumYen),
      incomeYen: sumBy(days, day => day.matches.incomeYen),
      expenseYen: sumBy(days, day => day.matches.expenseYen),
    };
  };
}

/** What one match adds to the filter's sum. */
export function partOfSum(match: JournalEntry, filter: JournalFilter, chart: Chart): number {
  return searchJournal([match], {...filter, text: ''}, chart).sumYen;
}

/** Today, or the day of the tax year that is nearest to it. */
export function nearestDayIn(taxYear: number, today: IsoDate): IsoDate {
  if (yearOf(today) === taxYear) {
    return today;
  }
  return yearOf(today) > taxYear ? isoDate(taxYear, 12, 31) : isoDate(taxYear, 1, 1);
}

/** This month or, in a year that is over, the month where its books leave off. */
export function firstMonthShown(
  entries: readonly JournalEntry[],
  taxYear: number,
  today: IsoDate,
): number {
  const last = entries.reduce((latest, {date}) => (date > latest ? date : latest), '');
  return monthOf(last && yearOf(today) !== taxYear ? last : nearestDayIn(taxYear, today));
}

/** A signed amount short enough for a calendar's day: +8,360, −12.3万, −123k. */
export function briefYen(yen: number): Text {
  const sign = yen < 0 ? '−' : '+';
  const size = Math.abs(yen);
  const inUnits = (unit: number, mark: string) => {
    const steps = size < unit * 100 ? 10 : 1;
    return `${sign}${Math.floor((size * steps) / unit) / steps}${mark}`;
  };
  if (size < 100_000) {
    return asWritten(sign + groupDigits(size));
  }
  return text(
    size < 1e8 ? inUnits(1e4, '万') : inUnits(1e8, '億'),
    size < 1e6 ? inUnits(1e3, 'k') : inUnits(1e6, 'M'),
  );
}
