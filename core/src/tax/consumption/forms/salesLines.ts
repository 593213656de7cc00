import {type Figure, nonZero} from '../../../figure';
import {floorTo, shareFloor} from '../../../money';
import {type Text, text} from '../../../text';
import {type Dealing, type DealingKind, totalOf} from '../dealings';
import {netFraction, type Rate, withoutTax} from '../rates';
import {
  type Columns,
  columns,
  excessOf,
  explainFloor,
  lessReturns,
  netOf,
  taxInside,
  type Working,
  yenOf,
} from './columns';

/** The sales side, which every method shares. 付表4-3 numbers its rows as 付表1-3 does. */
export type SalesLines = {
  /** 付表1-3 ①-1, 付表6 ①, 第二表 ⑤⑥⑦. */
  netSales: Columns;
  /** 付表1-3 ①, 付表6 ②, 第一表 ①, 第二表 ①. */
  taxBase: Columns;
  /** 付表1-3 ②, 付表5-3 ①, 付表6 ③, 第一表 ②, 第二表 ⑪⑮⑯. */
  salesTax: Columns;
  /** 付表2-3 ㉘, 付表4-3 ③, 付表5-3 ②, 付表6 ④. */
  recoveredDebtTax: Columns;
  /** 付表1-3 ⑤ and ⑤-1, 付表5-3 ③, 付表6 ⑤, 第一表 ⑤, 第二表 ⑰⑱. */
  returnsTax: Columns;
  /** 付表1-3 ⑥, 付表6 ⑧, 第一表 ⑥. */
  badDebtTax: Columns;
  /** 付表2-3 ①. */
  netSalesLessReturns: Columns;
  /** 付表2-3 ②. */
  exportSales: Figure;
  /** 付表2-3 ④⑤, 第一表 ⑮. */
  taxableSales: Figure;
};

export function salesLines(dealings: readonly Dealing[]): SalesLines {
  const taxIn = (kind: DealingKind, label: Text, meaning: Text, law: string) =>
    columns(
      label,
      rate => taxInside(meaning, totalOf(dealings, kind, {rate: rate.key}), rate),
      law,
    );
  const netSalesLessReturns = columns(text('課税売上額（税抜）', 'Net sales less returns'), rate =>
    netLessReturns(dealings, rate),
  );
  const exportSales = totalOf(dealings, 'exportSale');
  return {
    ...taxOnSales(dealings),
    recoveredDebtTax: taxIn(
      'recoveredDebt',
      text('貸倒回収に係る消費税額', 'Tax on recovered debts'),
      text('以前に差し引いた消費税を戻します', 'Tax deducted in an earlier year is added back'),
      '消費税法 第39条第3項',
    ),
    returnsTax: taxIn(
      'salesReturn',
      text('返還等対価に係る税額', 'Tax on sales returns'),
      text('返品や値引きで返した消費税です', 'The tax that you gave back'),
      '消費税法 第38条',
    ),
    badDebtTax: taxIn(
      'badDebt',
      text('貸倒れに係る税額', 'Tax on bad debts'),
      text('受け取れなかった消費税です', 'The tax that you were never paid'),
      '消費税法 第39条第1項',
    ),
    netSalesLessReturns,
    exportSales,
    taxableSales: {
      label: text('課税売上高', 'Taxable sales'),
      ...netOf(
        text('税抜の売上に、輸出などの免税売上を含めた額です', 'Net sales, with any exports'),
        [netSalesLessReturns.total, exportSales],
      ),
    },
  };
}

function taxOnSales(
  dealings: readonly Dealing[],
): Pick<SalesLines, 'netSales' | 'taxBase' | 'salesTax'> {
  const netSales = columns(text('税抜の売上', 'Sales without tax'), rate => {
    const sales = totalOf(dealings, 'sale', {rate: rate.key});
    return {
      amountYen: withoutTax(sales.amountYen, rate),
      how: explainFloor(
        text('税込の売上から消費税を除きます', 'The tax is taken out of your sales'),
        `${yenOf(sales)} × ${netFraction(rate)}`,
      ),
      parts: nonZero(sales),
    };
  });
  const taxBase = columns(
    text('課税標準額', 'Tax base'),
    ({key}) => ({
      amountYen: floorTo(netSales[key].amountYen, 1000),
      how: explainFloor(
        text('税率を掛けるもとになる金額です', 'The amount that the rate applies to'),
        yenOf(netSales[key]),
        1000,
      ),
      parts: nonZero(netSales[key]),
    }),
    '消費税法 第28条、国税通則法 第118条',
  );
  const salesTax = columns(
    text('売上の消費税額', 'Tax on sales'),
    ({key, percent, national}) => ({
      amountYen: shareFloor(taxBase[key].amountYen, national, 10_000),
      how: explainFloor(
        text(`税率${percent}%のうち国の分です`, `The national part of the ${percent}% rate`),
        `${yenOf(taxBase[key])} × ${national / 100}%`,
      ),
      parts: nonZero(taxBase[key]),
    }),
    '消費税法 第29条',
  );
  return {netSales, taxBase, salesTax};
}

export function salesAndReturns(dealings: readonly Dealing[], {key}: Rate): [Figure, Figure] {
  return [totalOf(dealings, 'sale', {rate: key}), totalOf(dealings, 'salesReturn', {rate: key})];
}

export function netLessReturns(dealings: readonly Dealing[], rate: Rate): Working {
  return lessReturns(
    text('返品や値引きの後の、税抜の売上です', 'Sales without tax, after any returns'),
    salesAndReturns(dealings, rate),
    netFraction(rate),
    yen => withoutTax(yen, rate),
  );
}

/** 付表5-3 ④ and 付表6 ⑥: what a method that ignores purchases takes its percentage of. */
export function creditBasis(sales: SalesLines): Columns {
  return columns(text('控除の基礎となる消費税額', 'Tax that the credit is based on'), ({key}) =>
    excessOf(
      text(
        '売上の消費税に、返品や貸倒れの回収を反映した額です',
        'Tax on sales, after any returns and recovered debts',
      ),
      [sales.salesTax[key], sales.recoveredDebtTax[key]],
      [sales.returnsTax[key]],
    ),
  );
}
