import {type Figure, nonZero} from '../../../figure';
import {sortBy} from '../../../lists';
import {formatYen, shareFloor} from '../../../money';
import {type Text, text} from '../../../text';
import {type Dealing, DEALING_LABELS, totalOf} from '../dealings';
import {type Rate, taxFraction, taxWithin} from '../rates';
import {FULL_CREDIT} from '../rules';
import {
  balance,
  type Columns,
  columns,
  explain,
  explainFloor,
  lessReturns,
  netOf,
  taxInside,
  type Working,
  yenOf,
} from './columns';
import type {SalesLines} from './salesLines';

/** 付表2-3. Its ①②④⑤㉘ are in `SalesLines`; ③⑬⑭⑲⑳㉑㉓㉔㉕ stay empty. */
export type GeneralSchedule = {
  kind: 'general';
  /** ⑥ */
  nonTaxableSales: Figure;
  /** ⑦, and 第一表 ⑯. */
  allSales: Figure;
  /** ⑧ 課税売上割合 as printed, such as 98.34. The credit uses the exact fraction. */
  taxablePercent: string;
  /** ⑨ */
  invoicedPurchases: Columns;
  /** ⑩ */
  invoicedPurchaseTax: Columns;
  /** ⑪ */
  transitionalPurchases: Columns;
  /** ⑫ */
  transitionalCredit: Columns;
  /** ⑮ */
  importTax: Columns;
  /** ⑯, negative before a year of exemption. */
  stockAdjustment: Columns;
  /** ⑰ */
  purchaseTax: Columns;
  /** 全額控除 or 一括比例配分方式. */
  allocation: 'full' | 'proportional';
  /** ⑱ when the allocation is full, ㉒ when it is proportional. */
  allocated: Columns;
  /** ㉖, 付表1-3 ④ and 第一表 ④. */
  credit: Columns;
  /** ㉗ */
  clawback: Columns;
};

export function generalSchedule(dealings: readonly Dealing[], sales: SalesLines): GeneralSchedule {
  const {taxableSales} = sales;
  const nonTaxableSales = totalOf(dealings, 'nonTaxableSale');
  const allSales = {
    label: text('非課税を含む売上の合計', 'All sales'),
    ...netOf(text('課税売上高と非課税売上の合計です', 'Taxable and non-taxable sales'), [
      taxableSales,
      nonTaxableSales,
    ]),
  };
  // A year with no taxable sales has a ratio of 0%, not 100% (国税庁 質疑応答事例).
  const taxableShareOf = (yen: number) =>
    taxableSales.amountYen > 0
      ? shareFloor(
          yen,
          taxableSales.amountYen,
          Math.max(allSales.amountYen, taxableSales.amountYen),
        )
      : 0;
  const full =
    taxableShareOf(100) >= FULL_CREDIT.leastPercent &&
    taxableSales.amountYen <= FULL_CREDIT.mostSalesYen;
  const purchases = purchaseLines(dealings);
  const allocated = columns(text('差し引ける消費税額', 'Tax on purchases that counts'), ({key}) => {
    const tax = purchases.purchaseTax[key];
    return full
      ? {amountYen: tax.amountYen, how: explain(ALL_COUNTS, yenOf(tax)), parts: nonZero(tax)}
      : {
          amountYen: keepingSign(tax.amountYen, taxableShareOf),
          how: explainFloor(
            PART_COUNTS,
            `${yenOf(tax)} × ${yenOf(taxableSales)} ÷ ${yenOf(allSales)}`,
          ),
          parts: nonZero(tax, taxableSales, allSales),
        };
  });
  return {
    kind: 'general',
    nonTaxableSales,
    allSales,
    taxablePercent: (taxableShareOf(10_000) / 100).toFixed(2),
    ...purchases,
    allocation: full ? 'full' : 'proportional',
    allocated,
    ...creditOrClawback(allocated),
  };
}

const ALL_COUNTS = text(
  '売上の95%以上が課税売上なので、支払った消費税を全額差し引けます',
  'At least 95% of your sales are taxable, so all the tax on purchases comes off',
);
const PART_COUNTS = text(
  '課税売上が売上の95%未満か5億円超なので、課税売上の割合だけ差し引きます（一括比例配分方式）',
  'Taxable sales are under 95% of all sales or over ¥500,000,000, so the tax comes off in proportion',
);

/** The forms drop the fraction of a negative amount too, which rounds it towards zero. */
function keepingSign(yen: number, apply: (size: number) => number): number {
  return yen < 0 ? 0 - apply(-yen) : apply(yen);
}

function creditOrClawback(allocated: Columns): Pick<GeneralSchedule, 'credit' | 'clawback'> {
  const meaning = text(
    '返品や在庫の調整が支払った消費税を上回るときは、その分を納める税額に足します',
    'When refunds and the stock adjustment exceed the tax on purchases, the excess is added to your tax',
  );
  const excess = (figure: Figure, amountYen: number): Working => ({
    amountYen,
    how: explain(meaning, formatYen(Math.max(0, -figure.amountYen))),
    parts: figure.amountYen < 0 ? [figure] : [],
  });
  return {
    credit: columns(
      text('控除対象仕入税額', 'Credit for purchases'),
      ({key}) => (allocated[key].amountYen < 0 ? excess(allocated[key], 0) : allocated[key]),
      '消費税法 第30条',
    ),
    clawback: columns(
      text('控除過大調整税額', 'Credit paid back'),
      ({key}) => excess(allocated[key], Math.max(0, -allocated[key].amountYen)),
      '消費税法 第32条第2項',
    ),
  };
}

function purchaseLines(dealings: readonly Dealing[]) {
  const invoiced = dealings.filter(({creditPercent = 100}) => creditPercent === 100);
  const transitional = dealings.filter(({creditPercent = 100}) => creditPercent % 100 !== 0);
  const paid = (among: Dealing[], label: Text) =>
    columns(label, rate => {
      const [gross, returns] = purchasesAndReturns(among, rate);
      const meaning = text('返品や値引きの後の金額です', 'What you paid, after any refunds');
      return netOf(meaning, [gross], [returns]);
    });
  const taxes = {
    invoicedPurchaseTax: columns(
      text('インボイスのある仕入れの消費税額', 'Tax on invoiced purchases'),
      rate =>
        lessReturns(
          text('支払いに含まれる消費税のうち国の分です', 'The national tax inside what you paid'),
          purchasesAndReturns(invoiced, rate),
          taxFraction(rate),
          yen => taxWithin(yen, rate),
        ),
      '消費税法 第30条第1項',
    ),
    transitionalCredit: columns(
      text('インボイスのない仕入れの控除額', 'Credit on purchases with no invoice'),
      rate => transitionalCredit(transitional, rate),
      '平成28年改正法附則 第52条・第53条',
    ),
    importTax: columns(DEALING_LABELS.importTax, ({key}) =>
      totalOf(dealings, 'importTax', {rate: key}),
    ),
    stockAdjustment: columns(
      text('棚卸資産の調整額', 'Stock adjustment'),
      rate => stockAdjustment(dealings, rate),
      '消費税法 第36条',
    ),
  };
  return {
    ...taxes,
    invoicedPurchases: paid(invoiced, text('インボイスのある仕入れ', 'Invoiced purchases')),
    transitionalPurchases: paid(
      transitional,
      text('インボイスのない仕入れ', 'Purchases with no invoice'),
    ),
    purchaseTax: columns(text('仕入れの消費税額の合計', 'All tax on purchases'), ({key}) =>
      netOf(
        text('仕入れや経費にかかった消費税の合計です', 'The tax on your purchases and costs'),
        Object.values(taxes).map(row => row[key]),
      ),
    ),
  };
}

function purchasesAndReturns(dealings: readonly Dealing[], {key}: Rate): [Figure, Figure] {
  return [
    totalOf(dealings, 'purchase', {rate: key}),
    totalOf(dealings, 'purchaseReturn', {rate: key}),
  ];
}

/** Rounded once a period, after the percentage, as in the NTA's guide for individuals. */
function transitionalCredit(dealings: readonly Dealing[], rate: Rate): Working {
  const percents = new Set(dealings.flatMap(each => each.creditPercent ?? []));
  const periods = sortBy(percents, percent => -percent).map((percent): Figure => {
    const inPeriod = dealings.filter(each => each.creditPercent === percent);
    const [gross, returns] = purchasesAndReturns(inPeriod, rate);
    const {amountYen, formula, parts} = balance([gross], [returns]);
    return {
      label: text(`${percent}%を控除できる期間の分`, `Period with a credit of ${percent}%`),
      amountYen: keepingSign(amountYen, yen => taxWithin(yen, rate, percent)),
      how: explainFloor(
        text(`消費税にあたる額の${percent}%です`, `${percent}% of the tax inside what you paid`),
        `${returns.amountYen ? `(${formula})` : formula} × ${taxFraction(rate)} × ${percent}%`,
      ),
      parts,
    };
  });
  return netOf(
    text(
      'インボイスがない支払いは、仕入れた日で決まる割合だけ差し引けます',
      'Without a qualified invoice only a share counts, set by the date of the purchase',
    ),
    periods,
  );
}

function stockAdjustment(dealings: readonly Dealing[], rate: Rate): Working {
  const taxIn = (kind: 'openingStock' | 'closingStock'): Figure => ({
    label: text(`${DEALING_LABELS[kind].ja}の消費税額`, `${DEALING_LABELS[kind].en}: its tax`),
    ...taxInside(
      text('在庫に含まれる消費税のうち国の分です', 'The national tax inside the stock'),
      totalOf(dealings, kind, {rate: rate.key}),
      rate,
    ),
  });
  return netOf(
    text(
      '課税事業者になったときの在庫の分を足し、免税に戻るときの在庫の分を引きます',
      'Stock held on becoming liable adds to the credit, and stock held on becoming exempt comes off it',
    ),
    [taxIn('openingStock')],
    [taxIn('closingStock')],
  );
}
