import {nonZero} from '../../../figure';
import {formatYen, shareFloor, sumBy} from '../../../money';
import type {BusinessType} from '../../../records/entry';
import {Refusal} from '../../../refusal';
import {type Text, text} from '../../../text';
import type {Dealing} from '../dealings';
import {type RateKey, taxFraction, taxWithin} from '../rates';
import {BUSINESS_TYPE_NUMBERS, BUSINESS_TYPES} from '../rules';
import {
  type Columns,
  columns,
  explain,
  explainFloor,
  lessReturns,
  netOf,
  percentOf,
  type Working,
  yenOf,
} from './columns';
import {creditBasis, netLessReturns, salesAndReturns, type SalesLines} from './salesLines';

export type TypeLines = {
  type: BusinessType;
  /** ⑦ to ⑫. */
  netSales: Columns;
  /** 売上割合 as printed, such as 98.4. */
  salesPercent: string;
  /** For 第一表's 参考事項. */
  salesThousandYen: number;
  /** ⑭ to ⑲. */
  tax: Columns;
};

/** One lawful way to work out the credit. */
export type Formula = {
  /** Its row: 5 for a sole type, 20 weighted, 21 one type at 75%, 22 to 36 two types at 75%. */
  row: number;
  /** The types whose percentages it uses. */
  types: readonly BusinessType[];
  credit: Columns;
};

/** 付表5-3. Its ①②③ are in `SalesLines`. With one type, the rows from ⑥ on stay empty. */
export type SimplifiedSchedule = {
  kind: 'simplified';
  /** ④ */
  basis: Columns;
  /** ⑥ */
  netSales: Columns;
  /** ⑬ */
  tax: Columns;
  types: readonly TypeLines[];
  formulas: readonly Formula[];
  /** 第一表's 特例計算適用（令57③）. */
  usesSeventyFivePercentRule: boolean;
  /** The best of the formulas: ⑤ or ㊲, 付表4-3 ④ and 第一表 ④. */
  credit: Columns;
};

export const ROWS = {sole: 5, weighted: 20, oneType: 21, firstPair: 22};
/** In the order of the form's rows. */
export const PAIRS = BUSINESS_TYPE_NUMBERS.flatMap(higher =>
  BUSINESS_TYPE_NUMBERS.filter(lower => lower > higher).map(lower => [higher, lower] as const),
);
const CREDIT = text('控除対象仕入税額', 'Credit for purchases');
const LAW = '消費税法 第37条、消費税法施行令 第57条';

export function simplifiedSchedule(
  dealings: readonly Dealing[],
  sales: SalesLines,
): SimplifiedSchedule {
  const basis = creditBasis(sales);
  const types = typeLines(dealings);
  const overTypes = (row: 'netSales' | 'tax', label: Text) =>
    columns(label, ({key}) =>
      netOf(
        text('事業区分ごとの金額の合計です', 'The sum over the types of business'),
        types.map(each => each[row][key]),
      ),
    );
  const formulas = formulasFor(types, basis);
  const best = formulas.reduce((a, b) =>
    b.credit.total.amountYen > a.credit.total.amountYen ? b : a,
  );
  return {
    kind: 'simplified',
    basis,
    netSales: overTypes('netSales', text('事業区分別の売上の合計', 'Net sales of all types')),
    tax: overTypes('tax', text('事業区分別の消費税額の合計', 'Tax on sales of all types')),
    types,
    formulas,
    usesSeventyFivePercentRule: best.row >= ROWS.oneType,
    credit: chosenCredit(best, formulas),
  };
}

function typeLines(dealings: readonly Dealing[]): TypeLines[] {
  const named = BUSINESS_TYPE_NUMBERS.filter(type =>
    dealings.some(each => each.businessType === type),
  );
  const dealtIn = named.filter(type =>
    dealings.some(each => each.businessType === type && each.figure.amountYen !== 0),
  );
  const present = dealtIn.length > 0 ? dealtIn : named.slice(-1);
  const lowest = present.at(-1);
  if (!lowest) {
    throw new Refusal(
      'invalid',
      text('簡易課税には事業区分が必要です', 'The simplified method needs a type of business'),
    );
  }
  const rows = present.map(type => {
    // Sales that are not sorted by type take the lowest percentage (施行令 第57条第4項).
    const own = dealings.filter(
      each => (each.businessType ?? (each.kind === 'sale' ? lowest : null)) === type,
    );
    return {type, ...salesOfType(BUSINESS_TYPES[type].name, own)};
  });
  const allYen = sumBy(rows, row => row.netSales.total.amountYen);
  return rows.map(row => {
    const {amountYen} = row.netSales.total;
    return {
      ...row,
      salesPercent: (allYen > 0 ? shareFloor(amountYen, 1000, allYen) / 10 : 0).toFixed(1),
      salesThousandYen: shareFloor(amountYen, 1, 1000),
    };
  });
}

function salesOfType(name: Text, own: readonly Dealing[]): Pick<TypeLines, 'netSales' | 'tax'> {
  // A type whose returns exceed its sales carries no weight.
  const notNegative = (working: Working) => ({
    ...working,
    amountYen: Math.max(0, working.amountYen),
  });
  return {
    netSales: columns(text(`${name.ja}の売上`, `${name.en}: net sales`), rate =>
      notNegative(netLessReturns(own, rate)),
    ),
    tax: columns(text(`${name.ja}の消費税額`, `${name.en}: tax on sales`), rate =>
      notNegative(
        lessReturns(
          text('この区分の売上に含まれる消費税です', 'The tax inside the sales of this type'),
          salesAndReturns(own, rate),
          taxFraction(rate),
          yen => taxWithin(yen, rate),
        ),
      ),
    ),
  };
}

function formulasFor(types: readonly TypeLines[], basis: Columns): Formula[] {
  const [first] = types;
  if (first && types.length === 1) {
    return [flat(ROWS.sole, CREDIT, first.type, basis)];
  }
  const salesOf = (some: readonly TypeLines[]) =>
    sumBy(some, each => each.netSales.total.amountYen);
  const dominate = (some: readonly TypeLines[]) =>
    salesOf(some) > 0 && salesOf(some) * 4 >= salesOf(types) * 3;

  const average = text('加重平均による控除額', 'Credit by weighted average');
  const oneType = text('1種類で75%以上の特例による控除額', 'Credit with one type at 75% or more');
  const pairs = PAIRS.flatMap((pair, n) => {
    const [higher, lower] = types.filter(each => pair.includes(each.type));
    if (!higher || !lower || !dominate([higher, lower])) {
      return [];
    }
    const label = text(
      `第${higher.type}種と第${lower.type}種で75%以上の特例による控除額`,
      `Credit with types ${higher.type} and ${lower.type} at 75% or more`,
    );
    const groups = [
      {type: higher.type, members: [higher]},
      {type: lower.type, members: types.filter(each => each !== higher)},
    ];
    return [weighted(ROWS.firstPair + n, label, groups, basis)];
  });
  const apart = types.map(each => ({type: each.type, members: [each]}));
  return [
    weighted(ROWS.weighted, average, apart, basis),
    ...types
      .filter(each => dominate([each]))
      .map(({type}) => flat(ROWS.oneType, oneType, type, basis)),
    ...pairs,
  ];
}

function atPercentOf(type: BusinessType, basis: Columns, key: RateKey): Working {
  const {name, percent} = BUSINESS_TYPES[type];
  const meaning = text(
    `${name.ja}では、売上の消費税の${percent}%を仕入れの分とみなします`,
    `${name.en} treats ${percent}% of the tax on sales as paid on purchases`,
  );
  return percentOf(meaning, basis[key], percent);
}

function flat(row: number, label: Text, type: BusinessType, basis: Columns): Formula {
  return {
    row,
    types: [type],
    credit: columns(label, ({key}) => atPercentOf(type, basis, key), LAW),
  };
}

/** The sales of `members`, taken at the percentage of `type`. */
type Group = {type: BusinessType; members: readonly TypeLines[]};

function weighted(row: number, label: Text, groups: readonly Group[], basis: Columns): Formula {
  const types = groups.map(group => group.type);
  const work = (key: RateKey): Working => {
    const weights = groups
      .map(({type, members}) => ({
        percent: BUSINESS_TYPES[type].percent,
        taxYen: sumBy(members, each => each.tax[key].amountYen),
      }))
      .filter(({taxYen}) => taxYen > 0);
    if (weights.length === 0) {
      // Only a recovered debt can be left at this rate, and it belongs to no type.
      return atPercentOf(Math.max(...types) as BusinessType, basis, key);
    }
    const allYen = sumBy(weights, ({taxYen}) => taxYen);
    const deemedYen = sumBy(weights, ({taxYen, percent}) => shareFloor(taxYen, percent, 100));
    const terms = weights.map(({taxYen, percent}) => `${formatYen(taxYen)} × ${percent}%`);
    return {
      amountYen: shareFloor(basis[key].amountYen, deemedYen, allYen),
      how: explainFloor(
        text(
          'みなし仕入率を、区分ごとの消費税額で平均します',
          'The percentages are averaged by the tax on each type',
        ),
        `${yenOf(basis[key])} × (${terms.join(' + ')}) ÷ ${formatYen(allYen)}`,
      ),
      parts: nonZero(
        basis[key],
        ...groups.flatMap(({members}) => members.map(({tax}) => tax[key])),
      ),
    };
  };
  return {row, types, credit: columns(label, ({key}) => work(key), LAW)};
}

/** One formula serves every rate, so they are compared by their totals. */
function chosenCredit(best: Formula, formulas: readonly Formula[]): Columns {
  const credit = columns(CREDIT, ({key}) => best.credit[key], LAW);
  if (formulas.length === 1) {
    return credit;
  }
  const parts = formulas.map(formula => formula.credit.total);
  const how = explain(
    text(
      '認められる計算のうち、控除がいちばん大きいものを選びます',
      'The largest of the credits that the law allows',
    ),
    parts.map(yenOf).join(' / '),
  );
  return {...credit, total: {...credit.total, how, parts}};
}
