import {groupBy} from '@choba/core/lists';
import {type Amount, amountsIn} from './amounts';
import type {Transcript} from './picked';
import type {Role} from './roles';
import {
  type Cash,
  isTaxWithin,
  itemsSum,
  netPlusTax,
  perRateParts,
  RATES,
  subtotalLessDiscounts,
  type Taxed,
  tenderedLessChange,
  valuesOf,
} from './sums';

/** A paper's amounts, and the sums that can be made of them. */
export type Paper = {
  amounts: Amount[];
  /** The amounts that could be the total, by their figure. */
  printed: Map<number, Amount[]>;
  cash: Cash[];
  taxed: Taxed[];
  /** What may be each rate's part. */
  parts: number[];
  /** The items added up, and the subtotals less discounts. */
  added: (number | null)[];
  taxes: number[];
  /** Whether a discount or withheld tax can make the total smaller than other amounts. */
  isReduced: boolean;
};

/** How much it says for a figure that it is printed in each role. */
export const WEIGHT: Record<Role, number> = {
  total: 6,
  charge: 3.5,
  payment: 3,
  subtotal: 2,
  taxable: 2,
  plain: 1,
  tendered: 0.6,
  beforeTax: 0.3,
  discount: 0,
  tax: 0,
  withheld: 0,
  change: 0,
  unrelated: 0,
};

export function weightOf({role, isMarked, yen}: Amount): number {
  if (isMarked) {
    return WEIGHT[role] * (yen < 10 ? 0.4 : 1);
  }
  const looksLikeACode = yen < 30 || yen > 99_999;
  return WEIGHT[role] * (looksLikeACode ? 0.1 : role === 'plain' ? 0.3 : 0.8);
}

/** A fare or fee above a larger total is one of its items. */
function withChargesAsItems(amounts: Amount[]): Amount[] {
  const total = amounts.find(({role, isMarked}) => role === 'total' && isMarked);
  const isItem = ({role, row, yen}: Amount) =>
    total && role === 'charge' && row < total.row && yen < total.yen;
  return amounts.map(amount => (isItem(amount) ? {...amount, role: 'plain'} : amount));
}

export function survey(rows: Transcript): Paper {
  const amounts = withChargesAsItems(amountsIn(rows));
  return {
    amounts,
    printed: groupBy(amounts.filter(weightOf), ({yen}) => yen),
    cash: tenderedLessChange(amounts),
    taxed: netPlusTax(amounts),
    parts: perRateParts(amounts),
    added: [itemsSum(amounts), ...subtotalLessDiscounts(amounts)],
    // 込み) can come out as a digit.
    taxes: valuesOf(
      amounts.filter(({yen, isMarked}) => yen >= (isMarked ? 1 : 10)),
      'tax',
    ),
    isReduced: valuesOf(amounts, 'discount', 'withheld').some(Boolean),
  };
}

export function holdsATax({taxes}: Paper, yen: number): boolean {
  return taxes.some(tax => RATES.some(rate => isTaxWithin(tax, yen, rate)));
}

/** The weight of each piece of arithmetic that comes to `yen`. */
export function proofsOf(paper: Paper, yen: number): number[] {
  const {cash, taxed, parts, added} = paper;
  const isSumOfParts = parts.some(
    part =>
      part > yen / 2 && parts.includes(yen - part) && !taxed.some(({netYen}) => netYen === yen),
  );
  return [
    cash.some(({paidYen}) => paidYen === yen) ? 3.5 : 0,
    isSumOfParts ? 3 : 0,
    taxed.some(({grossYen}) => grossYen === yen) ? 2 : 0,
    added.includes(yen) ? 1.5 : 0,
  ].filter(Boolean);
}

export function wasTendered(
  {cash}: Paper,
  yen: number,
  isPaid: (paidYen: number) => boolean,
): boolean {
  return cash.some(
    ({tenderedYen, paidYen}) => tenderedYen === yen && paidYen < yen && isPaid(paidYen),
  );
}
