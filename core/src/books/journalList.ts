import {type IsoDate, isoDate, monthOf, yearOf} from '../dates';
import {groupDigits} from '../money';
import {byDateAndId, type JournalEntry} from '../records/entry';
import {rememberingEach} from '../remembering';
import {asWritten, type Text, text} from '../text';
import type {Chart} from './chart';
import type {Day, Days} from './journalDays';
import type {JournalFilter} from './journalFilter';
import {type JournalMatches, searchFor, searchJournal, textsOf} from './searchJournal';

const NOTHING = {count: 0, toReview: 0, sumYen: 0, incomeYen: 0, expenseYen: 0};

const newestFirst = rememberingEach(({entries}: Day) => [...entries].sort(byDateAndId).reverse());

/** Does ahead of time what would otherwise slow the first search. */
export function prepareSearch(days: Days): void {
  days.forEach(day => textsOf(newestFirst(day)));
}

/**
 * Lists what matches the filter, newest first, in an order that every device agrees on. Listing
 * again searches only the days that changed.
 */
export function listerFor<Entry extends JournalEntry>(
  filter: JournalFilter,
  chart: Chart,
): (days: Days<Entry>) => JournalMatches<Entry> {
  const search = searchFor(filter, chart);
  const matchesOn = rememberingEach((day: Day<Entry>) => search(newestFirst(day) as Entry[]));
  return days => {
    const listing: JournalMatches<Entry> = {...NOTHING, entries: []};
    for (const day of days) {
      const {entries, count, toReview, sumYen, incomeYen, expenseYen} = matchesOn(day);
      entries.forEach(entry => listing.entries.push(entry));
      listing.count += count;
      listing.toReview += toReview;
      listing.sumYen += sumYen;
      listing.incomeYen += incomeYen;
      listing.expenseYen += expenseYen;
    }
    return listing;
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
export function firstMonthShown(days: Days, taxYear: number, today: IsoDate): number {
  const last = days[0]?.date;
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
