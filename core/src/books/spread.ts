import {shareFloor, sumBy} from '../money';

/** Shares `yen` out by weight. Rounding the running total makes the parts add up exactly. */
export function spread<T>(
  yen: number,
  items: readonly T[],
  weightOf: (item: T) => number,
): [item: T, partYen: number][] {
  const whole = sumBy(items, weightOf);
  let weight = 0;
  let givenYen = 0;
  return items.map(item => {
    weight += weightOf(item);
    const partYen = (whole === 0 ? 0 : shareFloor(yen, weight, whole)) - givenYen;
    givenYen += partYen;
    return [item, partYen];
  });
}
