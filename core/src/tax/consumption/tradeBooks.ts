import type {Books, YearBooks} from '../../books/books';
import {businessLines} from '../../books/businessLines';
import type {Chart} from '../../books/chart';
import {adjustYear} from '../../books/closing/adjustYear';
import {businessPart, businessPercentIn} from '../../books/closing/register';
import {costOfSalesOf, profitAndLossOf} from '../../books/statements/profitAndLoss';
import type {LineTotal} from '../../books/totals';
import {type IsoDate, yearOf} from '../../dates';
import type {Figure} from '../../figure';
import {formatYen, sumBy} from '../../money';
import type {FixedAsset} from '../../records/asset';
import type {TaxProfile} from '../../records/profile';
import {requireTaxYear, type TaxYear} from '../../taxYears';
import {text} from '../../text';
import {explainFloor} from './forms/columns';

/** An asset sold, or taken for private use, which the law treats as a sale (消費税法 第4条第5項). */
type Disposal = {asset: FixedAsset; date: IsoDate; price: Figure};

/** What consumption tax reads of a year's books. */
export type TradeBooks = {
  taxYear: TaxYear;
  profile: TaxProfile;
  chart: Chart;
  entered: readonly LineTotal[];
  /** The same without the private share of costs and assets. An earlier year never needs it. */
  businessLines(): readonly LineTotal[];
  disposals: readonly Disposal[];
  openingStockYen: number;
  closingStockYen: number;
  /** These two are as on the profit and loss statement. */
  purchasesYen: number;
  expensesYen: number;
};

export function tradeBooksOf(books: Books, year: YearBooks): TradeBooks {
  const {chart} = books;
  const {profile} = year;
  const taxYear = requireTaxYear(year.taxYear);
  const {balances} = adjustYear(books, year);
  const {openingStockYen, closingStockYen, purchasesYen} = costOfSalesOf(balances);
  return {
    taxYear,
    profile,
    chart,
    entered: year.totals.lines.filter(line => !line.adjustment),
    businessLines: () => businessLines(books, taxYear),
    disposals: books.assets.flatMap(asset => disposalOf(asset, taxYear) ?? []),
    // Opening stock reaches the cost of sales only once the closing stock has been counted.
    openingStockYen:
      openingStockYen || sumBy(balances, each => (each.role === 'stock' ? each.openingYen : 0)),
    closingStockYen,
    purchasesYen,
    expensesYen: profitAndLossOf(balances, chart, profile).expenses.totalYen,
  };
}

function disposalOf(asset: FixedAsset, taxYear: TaxYear): Disposal | null {
  const {id, name, retirement, treatment} = asset;
  if (!retirement || retirement.how === 'scrapped' || yearOf(retirement.date) !== taxYear) {
    return null;
  }
  const sold = retirement.how === 'sold';
  // The price of a pooled asset is business income, so it is in the journal already.
  if (sold && treatment === 'pooled') {
    return null;
  }
  const percent = businessPercentIn(asset, taxYear);
  const price: Figure = {
    label: sold
      ? text(`${name}の売却`, `Sale of ${name}`)
      : text(`${name}の家事用への転用`, `${name}, taken for private use`),
    amountYen: businessPart(retirement.priceYen, percent),
    how: explainFloor(
      text('事業に使っていた割合の分が売上になります', 'The business share counts as a sale'),
      `${formatYen(retirement.priceYen)} × ${percent}%`,
    ),
    origin: {at: 'asset', id},
  };
  return {asset, date: retirement.date, price};
}
