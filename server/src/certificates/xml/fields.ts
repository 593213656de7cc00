import {ERAS, type IsoDate, isoDate, isRealDate, yearOf} from '@choba/core/dates';
import {parseYen} from '@choba/core/money';
import {limitRows, unreadable} from '../refusals';
import type {XmlElement} from './parseXml';

// Each tag has one place in its format, so a field is found by its tag at any depth. An absent or
// empty field reads as blank. One that holds something unreadable refuses the file.

function find(parent: XmlElement | undefined, tag: string): XmlElement | undefined {
  for (const child of parent?.children ?? []) {
    const found = child.name === tag ? child : find(child, tag);
    if (found) {
      return found;
    }
  }
  return undefined;
}

export function rowsAt(parent: XmlElement, tag: string): XmlElement[] {
  const rows = parent.children.flatMap(child => (child.name === tag ? child : rowsAt(child, tag)));
  limitRows(rows.length);
  return rows;
}

export function textAt(parent: XmlElement | undefined, tag: string): string {
  return find(parent, tag)?.text.trim() ?? '';
}

/** An amount of yen or a count of people. */
export function numberAt(parent: XmlElement, tag: string): number | null {
  const printed = textAt(parent, tag);
  const amount = parseYen(printed);
  if (printed && amount === null) {
    throw unreadable(tag, printed);
  }
  return amount;
}

export function yenAt(parent: XmlElement, tag: string): number {
  return numberAt(parent, tag) ?? 0;
}

function partsAt(parent: XmlElement, tag: string, ...names: string[]): number[] {
  const field = find(parent, tag);
  return names.map(name => Number(textAt(field, name).normalize('NFKC')));
}

/** A 区分 code, or 0. */
export function codeAt(parent: XmlElement, tag: string): number {
  return partsAt(parent, tag, 'kubun_CD')[0] || 0;
}

/** The year of a date field, be it Western or by era. */
export function yearAt(parent: XmlElement, tag: string): number | null {
  const [western = 0, code = 0, inEra = 0] = partsAt(parent, tag, 'yyyy', 'era', 'yy');
  if (western === 0 && inEra === 0) {
    return null;
  }
  const era = ERAS.find(each => each.code === code);
  const year = western || (era ? yearOf(era.from) + inEra - 1 : 0);
  if (!isRealDate(isoDate(year, 1, 1))) {
    throw unreadableDate(parent, tag);
  }
  return year;
}

/** The year of the first of `tags` that has one. */
export function requiredYearAt(parent: XmlElement, ...tags: [string, ...string[]]): number {
  for (const tag of tags) {
    const year = yearAt(parent, tag);
    if (year) {
      return year;
    }
  }
  throw unreadable(tags[0], '');
}

export function monthAt(parent: XmlElement, tag: string): number | null {
  const [month = 0] = partsAt(parent, tag, 'mm');
  if (!Number.isInteger(month) || month < 0 || month > 12) {
    throw unreadableDate(parent, tag);
  }
  return month || null;
}

export function dateAt(parent: XmlElement, tag: string): IsoDate | null {
  const year = yearAt(parent, tag);
  const [month, day] = partsAt(parent, tag, 'mm', 'dd');
  const date = year && month && day ? isoDate(year, month, day) : null;
  if (date && !isRealDate(date)) {
    throw unreadableDate(parent, tag);
  }
  return date;
}

function unreadableDate(parent: XmlElement, tag: string): Error {
  const parts = find(parent, tag)?.children ?? [];
  return unreadable(tag, parts.map(part => part.text).join('/'));
}
