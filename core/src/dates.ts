/** A calendar day as `YYYY-MM-DD`. These sort and compare as strings. */
export type IsoDate = string;

const DAY_MS = 86_400_000;
const JAPAN_OFFSET_MS = 9 * 3_600_000;

const inJapan = (instant: Date) => new Date(instant.getTime() + JAPAN_OFFSET_MS).toISOString();

/** The day it is in Japan at `instant`, wherever the device or server is. */
export function japanDate(instant: Date): IsoDate {
  return inJapan(instant).slice(0, 10);
}

/** `HH:mm` in Japan. */
export function japanTime(instant: Date): string {
  return inJapan(instant).slice(11, 16);
}

export function yearOf(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** 1 to 12. */
export function monthOf(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

export function dayOf(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

export function isoDate(year: number, month: number, day: number): IsoDate {
  const pad = (part: number, width: number) => String(part).padStart(width, '0');
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
}

export function endOfMonth(year: number, month: number): IsoDate {
  return isoDate(year, month, new Date(Date.UTC(year, month, 0)).getUTCDate());
}

export function isRealDate(date: string): boolean {
  return (
    /^(19|20)\d\d-(0[1-9]|1[0-2])-(?!00)\d\d$/.test(date) &&
    date <= endOfMonth(yearOf(date), monthOf(date))
  );
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` comes first. */
export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Newest first. `code` is e-Tax's. */
export const ERAS = [
  {code: 5, name: '令和', initial: 'R', from: '2019-05-01'},
  {code: 4, name: '平成', initial: 'H', from: '1989-01-08'},
  {code: 3, name: '昭和', initial: 'S', from: '1926-12-25'},
  {code: 2, name: '大正', initial: 'T', from: '1912-07-30'},
  {code: 1, name: '明治', initial: 'M', from: '1868-01-25'},
] as const;
type Era = (typeof ERAS)[number];

export function eraYearOf(date: IsoDate): {era: Era; year: number} {
  const era = ERAS.find(({from}) => from <= date) ?? ERAS[4];
  return {era, year: yearOf(date) - yearOf(era.from) + 1};
}

const WESTERN_DATE = /^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?$|^(\d{4})(\d\d)(\d\d)$/;
const ERA_DATE = /^(\D{1,2}?)\.?(\d\d?|元)[-/.年](\d\d?)[-/.月](\d\d?)日?$/;

/** Reads a year-first date as people write it: 2026/3/5, 20260305, 令和8年3月5日, R8.3.5. */
export function parseDate(typed: string): IsoDate | null {
  const plain = typed
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[ー−‐]/g, '-')
    .toUpperCase();
  const [year, month, day] =
    WESTERN_DATE.exec(plain)?.slice(1).filter(Boolean).map(Number) ?? eraDateParts(plain);
  const date = year && month && day ? isoDate(year, month, day) : '';
  return isRealDate(date) ? date : null;
}

function eraDateParts(plain: string): number[] {
  const [, mark, year, month, day] = ERA_DATE.exec(plain) ?? [];
  const era = ERAS.find(({name, initial}) => [name, name[0], initial].includes(mark));
  const yearInEra = year === '元' ? 1 : Number(year);
  return era && yearInEra ? [yearOf(era.from) + yearInEra - 1, Number(month), Number(day)] : [];
}
