import {type IsoDate, isoDate, monthOf, yearOf} from '../dates';
import {groupBy} from '../lists';
import {groupDigits} from '../money';
import type {JournalEntry} from '../records/entry';
import {type Text, text} from '../text';
import type {Chart} from './chart';
import type {JournalFilter} from './journalFilter';
import {searchJournal} from './searchJournal';

/** Each date, newest first, followed by its entries in an order that every device agrees on. */
export function underDates<Entry extends JournalEntry>(
  entries: readonly Entry[],
): (IsoDate | Entry)[] {
  const days = groupBy(entries, entry => entry.date);
  return [...days.keys()]
    .sort()
    .reverse()
    .flatMap(date => [date, ...days.get(date)!.sort((a, b) => (a.id < b.id ? 1 : -1))]);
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
    return text(sign + groupDigits(size), sign + groupDigits(size));
  }
  return text(
    size < 1e8 ? inUnits(1e4, '万') : inUnits(1e8, '億'),
    size < 1e6 ? inUnits(1e3, 'k') : inUnits(1e6, 'M'),
  );
}
