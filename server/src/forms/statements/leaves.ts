import type {Elements} from '../etax/elements';
import type {Page} from '../form';
import {caption} from '../pdf/cells';
import type {Part} from '../pdf/sheet';
import type {FormSource} from '../source';
import {drawPageNumber, yearAndName} from './heading';

/** A table of a statement, as e-Tax data and as drawn. */
export type Block = {content: Elements; part: Part};

/** The rows of a list on one sheet, and all those on the sheets after it. */
export type Leaf<Row> = {rows: readonly Row[]; later: readonly Row[]; room: number};

/** A list that outgrows its table gives the last row to 次葉合計 and goes on over the leaf. */
export function leavesOf<Row>(all: readonly Row[], room: number): [Leaf<Row>, ...Leaf<Row>[]] {
  if (all.length <= room) {
    return [{rows: all, later: [], room}];
  }
  const later = all.slice(room - 1);
  return [{rows: all.slice(0, room - 1), later, room}, ...leavesOf(later, room)];
}

/** 次葉: another copy of a page, with nothing but the table that overflowed. */
export function nextLeaf(
  source: FormSource,
  side: number,
  {content, part}: Block,
  [width, height]: readonly [number, number],
): Page {
  const form = source.profile.returnType === 'blue' ? '青色申告決算書' : '収支内訳書';
  return {
    side,
    content,
    draw(sheet) {
      sheet.place(56, 34, 280, 26, yearAndName(source));
      sheet.place(360, 34, 400, 26, caption(`${form}（一般用）　次葉`, {size: 13}));
      sheet.place(56, 76, width, height, part);
      drawPageNumber(sheet, `${side}（次葉）`);
    },
  };
}
