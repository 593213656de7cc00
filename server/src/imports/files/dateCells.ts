import {
  addDays,
  daysBetween,
  eraYearOf,
  type IsoDate,
  japanDate,
  parseDate,
  yearOf,
} from '@choba/core/dates';
import {MONTH_ABBREVIATIONS} from '@choba/core/dateWords';
import type {StatementChoices} from '@choba/core/imports/statementFile';

export type DateOrder = NonNullable<StatementChoices['dateOrder']>;

const LONGEST_DATE = 50;
const INSTANT = /^\d{4}-\d\d-\d\d[T ][\d:.]+ ?(Z|[+-]\d\d:?\d\d)$/;
const TIME_OF_DAY = /(?:[\sT]+|(?<=日))(?:午[前後])?\d\d? ?[:時].*$/;
const WEEKDAY = /\([^)\d]*\)|[月火水木金土日]曜日?|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?/i;
const THREE_PARTS = /^(\d\d?)[-/.年](\d\d?)[-/.月](\d\d?|\d{4})日?$|^(\d\d)(\d\d)(\d\d)$/;
const MONTH_AND_DAY = /^(\d\d?(?=\D)|\d\d(?=\d\d$))[-/.月]?(\d\d?)日?$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

/** The date of a cell without its time, weekday and spaces, and with a month's name as a number. */
export function bareDate(cell: string): string {
  const plain = cell.slice(0, LONGEST_DATE).normalize('NFKC');
  if (INSTANT.test(plain) && Date.parse(plain)) {
    return japanDate(new Date(plain));
  }
  const day = plain.replace(WEEKDAY, ' ').replace(TIME_OF_DAY, '').trim();
  return (withMonthNumber(day) ?? day).replace(/^'|\s/g, '').replace(/^(\d{8})\d{6}$/, '$1');
}

function withMonthNumber(spelt: string): string | null {
  const month = MONTH_ABBREVIATIONS.indexOf(/[a-z]{3}/.exec(spelt.toLowerCase())?.[0] ?? '') + 1;
  const [day, year] = spelt.match(/\d+/g) ?? [];
  if (!month || !day) {
    return null;
  }
  return year ? `${year.padStart(4, '20')}/${month}/${day}` : `${month}/${day}`;
}

/** Reads a bare date that has one meaning: year first, or a spreadsheet's day number. */
export function certainDate(bare: string): IsoDate | null {
  return /^4\d{4}(\.\d+)?$/.test(bare)
    ? addDays(SPREADSHEET_DAY_ZERO, Math.floor(Number(bare)))
    : parseDate(bare);
}

/** Whether a bare date such as 26/03/05 or 03/05/2026 needs an order to be read. */
export function needsOrder(bare: string): boolean {
  return THREE_PARTS.test(bare);
}

export function dateInOrder(bare: string, order: DateOrder, today: IsoDate): IsoDate | null {
  const [first = '', second = '', third = ''] =
    THREE_PARTS.exec(bare)?.slice(1).filter(Boolean) ?? [];
  if (order === 'ymd') {
    return parseDate(`${spellShortYear(Number(first), today)}/${second}/${third}`);
  }
  const monthAndDay = order === 'mdy' ? `${first}/${second}` : `${second}/${first}`;
  return third.length > 1 ? parseDate(`${third.padStart(4, '20')}/${monthAndDay}`) : null;
}

/** Passbooks print the year of the era with no letter: 08 is 令和8年, 26 is 2026, 30 is 平成30年. */
function spellShortYear(year: number, today: IsoDate): string {
  if (year <= eraYearOf(today).year) {
    return `R${year}`;
  }
  return 2000 + year <= yearOf(today) ? String(2000 + year) : `H${year}`;
}

/** The orders that make the most of these bare dates recent days. Several mean real doubt. */
export function possibleOrders(bares: readonly string[], today: IsoDate): DateOrder[] {
  const isRecent = (date: IsoDate | null): date is IsoDate =>
    date !== null && yearOf(date) <= yearOf(today) && yearOf(date) > yearOf(today) - 15;
  const readings = (['ymd', 'mdy', 'dmy'] as const).map(order => {
    const dates = bares.map(bare => dateInOrder(bare, order, today)).filter(isRecent);
    const sorted = dates.toSorted();
    return {order, dates, span: daysBetween(sorted[0] ?? today, sorted.at(-1) ?? today)};
  });
  const most = Math.max(...readings.map(({dates}) => dates.length));
  const [best, ...rivals] = readings.filter(({dates}) => dates.length === most);
  // Year first is the custom in Japan, so it stands unless another order gives a tighter period.
  if (!best || (best.order === 'ymd' && rivals.every(({span}) => span >= best.span))) {
    return ['ymd'];
  }
  return [best, ...rivals.filter(({dates}) => dates.join() !== best.dates.join())].map(
    ({order}) => order,
  );
}

/** Reads a bare date that has no year. */
export function monthAndDayOf(bare: string): {month: number; day: number} | null {
  const [, month, day] = MONTH_AND_DAY.exec(bare) ?? [];
  // 2000 was a leap year.
  return month && parseDate(`2000/${month}/${day}`)
    ? {month: Number(month), day: Number(day)}
    : null;
}
