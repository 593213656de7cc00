import {sumBy} from '@choba/core/money';
import {type Elements, valuesAt} from './elements';

/** `total` = the boxes in `of` less those in `less`, by tag. A repeated tag counts each time. */
export type Sum = {
  total: string;
  of: readonly string[];
  less?: readonly string[];
  /** The form's own rounding or floor, such as 赤字のときは0. */
  rounded?(yen: number): number;
};

/** e-Tax refuses totals that don't add up. One here is our fault, so it throws. */
export function assertSums(elements: Elements, sums: readonly Sum[] = []): void {
  const added = (tags: readonly string[]) =>
    sumBy(
      tags.flatMap(tag => valuesAt(elements, tag)),
      Number,
    );
  for (const {total, of, less = [], rounded} of sums) {
    const yen = added(of) - added(less);
    if (added([total]) !== (rounded?.(yen) ?? yen)) {
      throw new Error(`${total} does not add up`);
    }
  }
}

/** 赤字のときは0 */
export function notBelowZero(yen: number): number {
  return Math.max(0, yen);
}
