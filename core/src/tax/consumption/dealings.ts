import type {Figure} from '../../figure';
import {formatYen, sumBy} from '../../money';
import type {BusinessType} from '../../records/entry';
import {text} from '../../text';
import type {RateKey} from './rates';

export const DEALING_LABELS = {
  sale: text('課税売上（税込）', 'Taxable sales, with tax'),
  salesReturn: text('売上の返品・値引き（税込）', 'Returns and discounts on sales, with tax'),
  exportSale: text('免税売上（輸出など）', 'Exports'),
  nonTaxableSale: text('非課税売上', 'Non-taxable sales'),
  badDebt: text('貸倒れ（税込）', 'Bad debts, with tax'),
  recoveredDebt: text('回収できた貸倒れ（税込）', 'Bad debts recovered, with tax'),
  purchase: text('仕入れと経費（税込）', 'Purchases and costs, with tax'),
  purchaseReturn: text('仕入れの返品・値引き（税込）', 'Refunds on purchases, with tax'),
  openingStock: text('免税のときに仕入れた在庫', 'Stock bought while exempt'),
  closingStock: text('免税になる前に残った在庫', 'Stock left on becoming exempt'),
  importTax: text('税関に納めた消費税', 'National tax paid at customs'),
  interimNational: text('中間納付税額', 'Interim national tax'),
  interimLocal: text('中間納付譲渡割額', 'Interim local tax'),
};
export type DealingKind = keyof typeof DEALING_LABELS;

type Traits = {
  /** Absent on exports, non-taxable sales and interim tax. */
  rate?: RateKey;
  /** On a sale or its return. Absent when it has not been sorted by type. */
  businessType?: BusinessType;
  /** On a purchase or its return: how much of the tax counts. 100 with a qualified invoice. */
  creditPercent?: number;
};

/** An amount that goes into the return. A year is a list of these, in any order and grouping. */
export type Dealing = Traits & {kind: DealingKind; figure: Figure};

export function dealing(kind: DealingKind, amountYen: number, traits: Traits = {}): Dealing {
  return {kind, ...traits, figure: {label: DEALING_LABELS[kind], amountYen}};
}

/** The sum of the dealings of one kind that have all of `traits`. */
export function totalOf(
  dealings: readonly Dealing[],
  kind: DealingKind,
  traits: Traits = {},
): Figure {
  const wanted = Object.keys(traits) as (keyof Traits)[];
  const parts = dealings
    .filter(each => each.kind === kind && wanted.every(trait => each[trait] === traits[trait]))
    .map(each => each.figure)
    .filter(figure => figure.amountYen !== 0);
  const [first] = parts;
  if (first && parts.length === 1) {
    return first;
  }
  const sum = parts.map(part => formatYen(part.amountYen)).join(' + ');
  return {
    label: DEALING_LABELS[kind],
    amountYen: sumBy(parts, part => part.amountYen),
    how: first
      ? text(`内訳の合計です。${sum}`, `The sum of its parts: ${sum}`)
      : text('該当する取引はありません', 'There were none'),
    parts,
  };
}
