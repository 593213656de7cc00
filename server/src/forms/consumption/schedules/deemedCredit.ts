import type {BusinessType} from '@choba/core/records/entry';
import type {SalesLines} from '@choba/core/tax/consumption/forms/salesLines';
import {
  type Formula,
  PAIRS,
  ROWS,
  type SimplifiedSchedule,
  type TypeLines,
} from '@choba/core/tax/consumption/forms/simplifiedSchedule';
import {BUSINESS_TYPE_NUMBERS, BUSINESS_TYPES} from '@choba/core/tax/consumption/rules';
import {code} from '../../etax/elements';
import {tagAfter} from '../../etax/tags';
import {type Form, type Page, pagedForm} from '../../form';
import {type Line, lineElements, type Lines, lineSums} from '../../numberedLines';
import {caption, entry, label} from '../../pdf/cells';
import {across, down} from '../../pdf/layout';
import type {Part} from '../../pdf/sheet';
import {circled} from '../../pdf/wording';
import type {FormSource} from '../../source';
import {
  drawScheduleHead,
  figureCell,
  rateElements,
  rateLine,
  scheduleHead,
  section,
  sectionHeading,
} from './rateTable';

const TITLE = {
  style: '第4-(12)号様式',
  title: '付表5－3　控除対象仕入税額等の計算表',
  kind: '簡易',
} as const;
const TRADES = ['卸売業', '小売業等', '製造業等', 'その他', 'サービス業等', '不動産業'];
const ITEM = '項　　　　目';
const WORKING = '控除対象仕入税額の計算式区分';

const typeName = (type: BusinessType) => `第${'一二三四五六'[type - 1]}種事業`;
const typeAndTrade = (type: BusinessType) => `${typeName(type)}\n（${TRADES[type - 1]}）`;
const percentOf = (type: BusinessType) => `${BUSINESS_TYPES[type].percent}%`;
const salesRow = (type: BusinessType) => 6 + type;
const taxRow = (type: BusinessType) => 13 + type;

/** A line of table (1), whose column C shares its width with 売上割合. */
function withShare(line: Line, row: TypeLines['netSales'] | undefined, share: Part): Line {
  const total = across([3, figureCell(row?.total)], [1.2, share]);
  return {...line, cells: across(figureCell(row?.reduced), figureCell(row?.standard), total)};
}

function typeSalesLine(type: BusinessType, own: TypeLines | undefined): Line {
  const tag = tagAfter('DVD00060', 6 * (type - 1));
  const line = rateLine(salesRow(type), typeAndTrade(type), tag, own?.netSales);
  return {
    ...withShare(line, own?.netSales, entry(own && `${own.salesPercent}%`, {align: 'right'})),
    amountTag: tagAfter(tag, 4),
    content: {
      ...rateElements(tag, own?.netSales),
      [tagAfter(tag, 3)]: {
        [tagAfter(tag, 4)]: own?.netSales.total.amountYen,
        [tagAfter(tag, 5)]: own?.salesPercent,
      },
    },
  };
}

/** ⑥ to ⑫ and ⑬ to ⑲, which stay empty for someone with one type of business. */
function linesByType(schedule: SimplifiedSchedule): {netSales: Lines; tax: Lines} {
  const mixed = schedule.types.length > 1 ? schedule : undefined;
  const own = (type: BusinessType) => mixed?.types.find(each => each.type === type);
  const allSales = rateLine(6, '事業区分別の合計額', 'DVD00020', mixed?.netSales);
  const taxLine = (type: BusinessType) =>
    rateLine(taxRow(type), typeAndTrade(type), tagAfter('DVD00430', 4 * type), own(type)?.tax);
  return {
    netSales: [
      withShare(allSales, mixed?.netSales, label('売上\n割合')),
      {name: '', lines: BUSINESS_TYPE_NUMBERS.map(type => typeSalesLine(type, own(type)))},
    ],
    tax: [
      rateLine(13, '事業区分別の合計額', 'DVD00430', mixed?.tax),
      {name: '', lines: BUSINESS_TYPE_NUMBERS.map(taxLine)},
    ],
  };
}

/** ⑤ or ㉑, where the filer marks the one percentage that applies. */
function flatLine(number: number, tag: string, formulas: readonly Formula[]): Line {
  const formula = formulas.find(({row}) => row === number);
  const [chosen] = formula?.types ?? [];
  const percents = BUSINESS_TYPE_NUMBERS.map(type =>
    type === chosen ? `【${percentOf(type)}】` : percentOf(type),
  );
  return {
    ...rateLine(
      number,
      label(`④ × みなし仕入率\n（${percents.join('・')}）`),
      tag,
      formula?.credit,
    ),
    amountTag: tagAfter(tag, 4),
    content: {[tagAfter(tag, 1)]: code(chosen), ...rateElements(tagAfter(tag, 1), formula?.credit)},
  };
}

function firstSide(source: FormSource, sales: SalesLines, schedule: SimplifiedSchedule): Page {
  // prettier-ignore
  const basis = [
    rateLine(1, '課税標準額に\n対する消費税額', 'DVB00010', sales.salesTax),
    rateLine(2, '貸倒回収に\n係る消費税額', 'DVB00050', sales.recoveredDebtTax),
    rateLine(3, '売上対価の返還等\nに係る消費税額', 'DVB00090', sales.returnsTax),
    rateLine(4, '控除対象仕入税額の計算の基礎となる消費税額\n（①＋②－③）', 'DVB00130', schedule.basis),
  ];
  const sole = [flatLine(ROWS.sole, 'DVC00000', schedule.formulas)];
  const {netSales, tax} = linesByType(schedule);
  return {
    side: 1,
    content: {
      ...scheduleHead('DVA00000'),
      DVB00000: lineElements(basis),
      ...lineElements(sole),
      DVD00000: {DVD00010: lineElements(netSales), DVD00420: lineElements(tax)},
    },
    sums: lineSums(
      [...netSales, ...tax],
      [
        [6, BUSINESS_TYPE_NUMBERS.map(salesRow)],
        [13, BUSINESS_TYPE_NUMBERS.map(taxRow)],
      ],
    ),
    draw(sheet) {
      const tables = down(
        ...section('Ⅰ　控除対象仕入税額の計算の基礎となる消費税額', ITEM, basis, 330),
        ...section('Ⅱ　1種類の事業の専業者の場合の控除対象仕入税額', ITEM, sole, 330),
        sectionHeading('Ⅲ　2種類以上の事業を営む事業者の場合の控除対象仕入税額'),
        ...section('(1)　事業区分別の課税売上高（税抜き）の明細', ITEM, netSales, 330),
        ...section('(2)　(1)の事業区分別の課税売上高に係る消費税額の明細', ITEM, tax, 330),
      );
      drawScheduleHead(sheet, source, TITLE);
      sheet.place(45, 104, 505, 694, tables);
      sheet.place(450, 802, 100, 10, caption('（1／2）', {align: 'right'}));
    },
  };
}

function pairName([higher, lower]: readonly [BusinessType, BusinessType]): Part {
  const sales = `(${circled(salesRow(higher))}C＋${circled(salesRow(lower))}C)／⑥C≧75%`;
  const tax = circled(taxRow(higher));
  return across(
    [2, label(`${typeName(higher)}及び${typeName(lower)}\n${sales}`, {size: 7})],
    [3, label(`④×{${tax}×${percentOf(higher)}＋(⑬－${tax})×${percentOf(lower)}}／⑬`)],
  );
}

function secondSide(source: FormSource, {formulas, types, credit}: SimplifiedSchedule): Page {
  const line = (number: number, name: Part, tag: string) =>
    rateLine(number, name, tag, formulas.find(({row}) => row === number)?.credit);
  const weights = BUSINESS_TYPE_NUMBERS.map(type => `${circled(taxRow(type))}×${percentOf(type)}`);
  const weighted = [
    line(ROWS.weighted, label(`④ × みなし仕入率\n(${weights.join('＋')})／⑬`), 'DVE00010'),
  ];
  const oneType = [flatLine(ROWS.oneType, 'DVE00060', formulas)];
  const pairs = PAIRS.map((pair, n) =>
    line(ROWS.firstPair + n, pairName(pair), tagAfter('DVE00120', 4 * n)),
  );
  const chosenName = '選択可能な計算式区分（⑳～㊱）\nの内から選択した金額';
  const chosen = [
    rateLine(37, chosenName, 'DVE00720', types.length > 1 ? credit : undefined, '付表4-3の④'),
  ];
  return {
    side: 2,
    content: {
      DVE00000: lineElements([
        ...weighted,
        {tag: 'DVE00050', lines: [...oneType, {tag: 'DVE00110', lines: pairs}]},
        ...chosen,
      ]),
    },
    draw(sheet) {
      const tables = down(
        sectionHeading('(3)　控除対象仕入税額の計算式区分の明細'),
        ...section('イ　原則計算を適用する場合', WORKING, weighted, 252),
        sectionHeading('ロ　特例計算を適用する場合'),
        ...section('(イ)　1種類の事業で75%以上', WORKING, oneType, 252),
        ...section('(ロ)　2種類の事業で75%以上', WORKING, pairs, 252),
        ...section('ハ　上記の計算式区分から選択した控除対象仕入税額', ITEM, chosen, 252),
      );
      drawScheduleHead(sheet, source, TITLE);
      sheet.place(45, 104, 505, 694, tables);
      sheet.place(450, 802, 100, 10, caption('（2／2）', {align: 'right'}));
    },
  };
}

/** 付表5-3 */
export function deemedCreditSchedule(
  source: FormSource,
  sales: SalesLines,
  schedule: SimplifiedSchedule,
): Form {
  return pagedForm('SHB067', 'portrait', [
    firstSide(source, sales, schedule),
    secondSide(source, schedule),
  ]);
}
