import {dayOf, eraYearOf, type IsoDate, isoDate, isRealDate, monthOf} from '@choba/core/dates';
import type {MyNumber} from '../taxpayer';

/**
 * XML as an object: keys are tags in the schema's order, `@name` is an attribute, and an array
 * repeats its tag. A blank box (null, undefined, false, '' or 0) is left out, and so is a group
 * with nothing in it. Text gets e-Tax's spelling on the way out; cut it to length with `etaxText`.
 */
export type Elements = {readonly [tag: string]: Content | readonly Content[]};
export type Content = Elements | string | number | false | null | undefined;

/** The facts that a file states once, in its IT part, for the forms to point at. */
export type SharedFact =
  | 'ZEIMUSHO'
  | 'TEISYUTSU_DAY'
  | 'NOZEISHA_ID'
  | 'NOZEISHA_BANGO'
  | 'NOZEISHA_NM_KN'
  | 'NOZEISHA_NM'
  | 'NOZEISHA_ZIP'
  | 'NOZEISHA_ADR'
  | 'ICHIGATSUIPPI_ADR'
  | 'NOZEISHA_YAGO'
  | 'NOZEISHA_TEL'
  | 'BIRTHDAY'
  | 'SETAINUSHI_NM'
  | 'SETAINUSHI_ZOKU'
  | 'SHOKUGYO'
  | 'KANPU_KINYUKIKAN'
  | 'TETSUZUKI'
  | 'NENBUN'
  | 'KAZEI_KIKAN_FROM'
  | 'KAZEI_KIKAN_TO'
  | 'SHINKOKU_KBN';

/** Points at a shared fact. It is left out where the taxpayer has no such fact. */
export function ref(fact: SharedFact): Elements {
  return {'@IDREF': fact};
}

/** An amount that is written even when it is 0. */
export function evenZero(yen: number): string {
  return String(yen);
}

/** 区分 */
export function code(value: number | false | null | undefined): Elements {
  return {kubun_CD: value};
}

/** A box that is ticked or left blank. */
export function ticked(on: boolean | undefined): Elements {
  return code(on && 1);
}

export function eraYear(year: number): Elements {
  return eraYearOn(isoDate(year, 12, 31));
}

function eraYearOn(date: IsoDate): Elements {
  const {era, year} = eraYearOf(date);
  return {'gen:era': era.code, 'gen:yy': year};
}

export function eraMonth(date: IsoDate | null | undefined): Content {
  return date && {...eraYearOn(date), 'gen:mm': monthOf(date)};
}

export function monthDay(date: IsoDate): Elements {
  if (!isRealDate(date)) {
    throw new Error('A form holds a day that is not in the calendar');
  }
  return {'gen:mm': monthOf(date), 'gen:dd': dayOf(date)};
}

export function eraDate(date: IsoDate | null | undefined): Content {
  return date && {...eraYearOn(date), ...monthDay(date)};
}

export function phoneNumber(phone: string): Elements {
  const [subscriber, exchange, area] = phone.split('-').reverse();
  return {'gen:tel1': area, 'gen:tel2': exchange, 'gen:tel3': subscriber};
}

export function personalNumber(myNumber: MyNumber | null): Elements {
  return {'gen:kojinbango': myNumber?.digits};
}

/** Every text or number under `tag`, at any depth. */
export function valuesAt(content: Content | readonly Content[], tag: string): (string | number)[] {
  if (!content || typeof content !== 'object') {
    return [];
  }
  return Object.entries(content).flatMap(([key, inner]) =>
    key === tag && (typeof inner === 'string' || typeof inner === 'number')
      ? inner
      : valuesAt(inner, tag),
  );
}
