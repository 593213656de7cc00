import {
  dayOf,
  eraYearOf,
  type IsoDate,
  isoDate,
  japanDate,
  japanTime,
  monthOf,
  yearOf,
} from './dates';
import {type Text, text} from './text';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** jan to dec, for reading dates. */
export const MONTH_ABBREVIATIONS: readonly string[] = MONTHS.map(name =>
  name.slice(0, 3).toLowerCase(),
);

/** From Sunday. */
export const WEEKDAYS: readonly Text[] = 'Sun Mon Tue Wed Thu Fri Sat'
  .split(' ')
  .map((name, n) => text('日月火水木金土'.charAt(n), name));

export function monthName(month: number): Text {
  return text(`${month}月`, MONTHS[month - 1] ?? '');
}

export function shortMonthName(month: number): Text {
  return text(`${month}月`, monthName(month).en.slice(0, 3));
}

/** 3月5日, 5 Mar */
export function shortDate(date: IsoDate): Text {
  const {ja, en} = shortMonthName(monthOf(date));
  return text(`${ja}${dayOf(date)}日`, `${dayOf(date)} ${en}`);
}

/** 2026年3月5日, 5 Mar 2026 */
export function longDate(date: IsoDate): Text {
  const {ja, en} = shortDate(date);
  return text(`${yearOf(date)}年${ja}`, `${en} ${yearOf(date)}`);
}

/** An instant in Japan's time: 2026年3月5日 14:30 */
export function dateAndTime(instant: string): Text {
  const {ja, en} = longDate(japanDate(new Date(instant)));
  const time = japanTime(new Date(instant));
  return text(`${ja} ${time}`, `${en}, ${time}`);
}

/** 2026年分（令和8年分）, Tax year 2026 */
export function taxYearName(year: number): Text {
  const reign = eraYearOf(isoDate(year, 12, 31));
  return text(`${year}年分（${reign.era.name}${reign.year}年分）`, `Tax year ${year}`);
}

export function weekdayDate(date: IsoDate): Text {
  const day = shortDate(date);
  const weekday = WEEKDAYS[new Date(date).getUTCDay()]!;
  return text(`${day.ja}（${weekday.ja}）`, `${weekday.en}, ${day.en}`);
}
