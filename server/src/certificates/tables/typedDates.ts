import {type IsoDate, isoDate, parseDate, yearOf} from '@choba/core/dates';
import {MONTH_ABBREVIATIONS} from '@choba/core/dateWords';
import {bareDate, certainDate, dateInOrder, monthAndDayOf} from '../../imports/files/dateCells';

export type WhenPaid = {paidDate: IsoDate | null; year: number | null};

/** The first day of 2026年3月, 2026/03, 202603, 令和8年3月, or Mar-26, which is how Excel saves one. */
export function parseYearMonth(typed: string): IsoDate | null {
  const plain = typed.normalize('NFKC').replace(/\s|月分?$/g, '');
  const [, name = '', year] = /^([a-z]{3})-(\d\d)$/.exec(plain.toLowerCase()) ?? [];
  return year
    ? parseDate(`20${year}/${MONTH_ABBREVIATIONS.indexOf(name) + 1}/1`)
    : parseDate(/^\d{6}$/.test(plain) ? `${plain}01` : `${plain}/1`);
}

/** 26/3/5 or 8.3.5. Since 3/5/26 looks the same, it counts only if that alone is in the open year. */
function shortDate(bare: string, openYear: number): IsoDate | null {
  const yearEnd = isoDate(openYear, 12, 31);
  const [date, otherWay] = [dateInOrder(bare, 'ymd', yearEnd), dateInOrder(bare, 'mdy', yearEnd)];
  const isOpen = (day: IsoDate | null) => day !== null && yearOf(day) === openYear;
  return isOpen(date) && !isOpen(otherWay) ? date : null;
}

/** A day, a month, a day with no year, or the period of a row that sums up visits. Null if unreadable. */
export function whenPaid(typed: string, openYear: number): WhenPaid | null {
  const ends = typed.split(/[~～〜]/).map(end => {
    const bare = bareDate(end);
    const date = certainDate(bare) ?? shortDate(bare, openYear);
    const rough = date ?? parseYearMonth(end);
    const isRead = rough || monthAndDayOf(bare) || /^(\d\d?月)?$/.test(bare);
    return {date, year: rough && yearOf(rough), isRead};
  });
  const [year = null, otherYear] = new Set(ends.flatMap(end => end.year || []));
  if (otherYear || !ends.every(end => end.isRead)) {
    return null;
  }
  return {paidDate: ends.length === 1 ? (ends[0]?.date ?? null) : null, year};
}
