import {sumBy} from '@choba/core/money';

/** One name standing for several, as 津市ほか, in at most `maxLength` characters. */
export function andOthers(names: readonly string[], maxLength: number = Infinity): string {
  const [first = '', second] = new Set(names);
  return second === undefined ? first : `${[...first].slice(0, maxLength - 2).join('')}ほか`;
}

/** A list's share of one copy of a form. Only the first copy has the two sums. */
export type Portion<Row> = {rows: readonly Row[]; furtherYen: number; totalYen: number};

export function portionOf<Row>(
  rows: readonly Row[],
  size: number,
  nth: number,
  yenOf: (row: Row) => number,
): Portion<Row> {
  return {
    rows: rows.slice(nth * size, (nth + 1) * size),
    furtherYen: nth === 0 ? sumBy(rows.slice(size), yenOf) : 0,
    totalYen: nth === 0 ? sumBy(rows, yenOf) : 0,
  };
}

/** 0, 1, … for as many copies as the longest of the lists needs. */
export function copiesFor(
  lists: readonly (readonly [rows: readonly unknown[], size: number])[],
): number[] {
  const count = Math.max(...lists.map(([rows, size]) => Math.ceil(rows.length / size)));
  return Array.from({length: count}, (_, nth) => nth);
}
