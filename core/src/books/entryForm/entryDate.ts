import {dayOf, endOfMonth, type IsoDate, isoDate, monthOf, parseDate, yearOf} from '../../dates';

/** Reads 3/15 or 3月15日 as a day of the tax year. Anything else stays as it is. */
export function withYear(typed: string | null, taxYear: number): string | null {
  return parseDate(`${taxYear}/${typed}`) ?? typed;
}

/** For a copy, which is most often next month's rent or invoice. December has no next month. */
export function monthLater(date: IsoDate): IsoDate {
  const [year, month] = [yearOf(date), monthOf(date)];
  if (month === 12) {
    return date;
  }
  const [sameDay, lastDay] = [isoDate(year, month + 1, dayOf(date)), endOfMonth(year, month + 1)];
  return date === endOfMonth(year, month) || sameDay > lastDay ? lastDay : sameDay;
}
