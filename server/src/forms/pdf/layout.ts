import {sumBy} from '@choba/core/money';
import {type Area, inset, type Part, RULES} from './sheet';

/**
 * A part with its share of a row or column; a bare part has a share of 1, and `false` is skipped.
 * Shares are relative, so they can be measured off the official form in any unit.
 */
export type Share = Part | readonly [share: number, part: Part] | false;

function divided(
  shares: readonly Share[],
  slice: (area: Area, from: number, size: number) => Area,
): Part {
  const pairs = shares
    .filter(share => share !== false)
    .map(share => (typeof share === 'function' ? ([1, share] as const) : share));
  const whole = sumBy(pairs, ([share]) => share);
  return (sheet, area) => {
    let used = 0;
    for (const [share, part] of pairs) {
      part(sheet, slice(area, used / whole, share / whole));
      used += share;
    }
  };
}

/** Side by side, from the left. */
export function across(...shares: Share[]): Part {
  return divided(shares, (area, from, size) => ({
    ...area,
    x: area.x + area.w * from,
    w: area.w * size,
  }));
}

/** One under another. */
export function down(...shares: Share[]): Part {
  return divided(shares, (area, from, size) => ({
    ...area,
    y: area.y + area.h * from,
    h: area.h * size,
  }));
}

/** One on top of another, in the same area. */
export function layered(...parts: Part[]): Part {
  return (sheet, area) => parts.forEach(part => part(sheet, area));
}

export function padded(sides: number, ends: number, part: Part): Part {
  return (sheet, area) => part(sheet, inset(area, sides, ends));
}

/** Draws nothing. */
export const gap: Part = () => {};

export function boxed(part: Part, weight: number = RULES.plain): Part {
  return layered(part, (sheet, area) => sheet.frame(area, weight));
}

/** The thick frame that forms put round a total. */
export function heavy(part: Part): Part {
  return boxed(part, RULES.heavy);
}

export function shaded(part: Part): Part {
  return layered((sheet, area) => sheet.shade(area), part);
}

export type Column<Row> = readonly [share: number, heading: Part, cell: (row: Row) => Part];

/** Headings over `count` rows, ruled and empty past the last. The heading's height is in rows. */
export function table<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
  count: number,
  headingHeight: number = 1,
): Part {
  if (rows.length > count) {
    throw new Error('A table was given more rows than it has room for');
  }
  const line = (row: Row | undefined) =>
    across(
      ...columns.map(([share, , cell]): Share => [
        share,
        row === undefined ? boxed(gap) : cell(row),
      ]),
    );
  return down(
    [headingHeight, across(...columns.map(([share, heading]): Share => [share, heading]))],
    ...Array.from({length: count}, (_, n) => line(rows[n])),
  );
}
