import {addDays, daysBetween, endOfMonth, type IsoDate, isoDate} from '../dates';
import {sortBy} from '../lists';

/** Both days belong to it. */
export type Period = {firstDate: IsoDate; lastDate: IsoDate};

/** Months from 1 to 12. One that has not ended yet is in neither list. */
export type Coverage = {missingMonths: number[]; partialMonths: number[]};

/** A card's month may run from the 16th, so a statement can be missing though no whole month is. */
const SHORTEST_STATEMENT_DAYS = 28;

export function periodOf(rows: readonly {date: IsoDate}[]): Period | null {
  const dates = rows.map(row => row.date);
  return dates.length === 0
    ? null
    : {
        firstDate: dates.reduce((a, b) => (a < b ? a : b)),
        lastDate: dates.reduce((a, b) => (a > b ? a : b)),
      };
}

export function isWithin(date: IsoDate, {firstDate, lastDate}: Period): boolean {
  return firstDate <= date && date <= lastDate;
}

function gapsIn(span: Period, periods: readonly Period[]): Period[] {
  const gaps: Period[] = [];
  let next = span.firstDate;
  for (const {firstDate, lastDate} of sortBy(periods, period => period.firstDate)) {
    gaps.push({firstDate: next, lastDate: addDays(firstDate, -1)});
    next = lastDate < next ? next : addDays(lastDate, 1);
  }
  return [...gaps, {...span, firstDate: next}].filter(
    gap => daysBetween(gap.firstDate, gap.lastDate) + 1 >= SHORTEST_STATEMENT_DAYS,
  );
}

/** Which months of a year none of an account's statements and feeds reach. */
export function coverageOf(periods: readonly Period[], year: number, today: IsoDate): Coverage {
  const months = Array.from({length: 12}, (_, n) => n + 1).filter(
    month => endOfMonth(year, month) < today,
  );
  const gaps = gapsIn({firstDate: isoDate(year, 1, 1), lastDate: isoDate(year, 12, 31)}, periods);
  const inGap = (month: number, ends: 'every' | 'some') =>
    gaps.some(gap =>
      [isoDate(year, month, 1), endOfMonth(year, month)][ends](date => isWithin(date, gap)),
    );
  return {
    missingMonths: months.filter(month => inGap(month, 'every')),
    partialMonths: months.filter(month => inGap(month, 'some') && !inGap(month, 'every')),
  };
}
