import type {ComputedTax} from '@choba/core/tax/consumption/compute';
import type {Settlement} from '@choba/core/tax/consumption/forms/settlement';
import {tagAfter} from '../../etax/tags';
import {type Form, type Page, pagedForm} from '../../form';
import {lineElements, type Lines, lineSums} from '../../numberedLines';
import {struck} from '../../pdf/cells';
import type {FormSource} from '../../source';
import {NATIONAL_TAX_FORMULAS} from '../nationalTaxFormulas';
import {
  drawScheduleHead,
  rateLine,
  rateTable,
  scheduleHead,
  type ScheduleTitle,
  totalLine,
  unusedLine,
} from './rateTable';

const TITLE = '税率別消費税額計算表 兼 地方消費税の課税標準となる消費税額計算表';

/** ⑧ to ⑬, the same on both schedules. */
// prettier-ignore
function settledLines(
  [refund, tax, base, assessed]: [string, string, string, string],
  {national, local}: Settlement,
): Lines {
  return [
    totalLine(8, '控除不足還付税額\n（⑦－②－③）', refund, national.refund, '第一表の⑧'),
    totalLine(9, '差引税額\n（②＋③－⑦）', tax, national.tax, '第一表の⑨'),
    {tag: base, name: '地方消費税の課税標\n準となる消費税額', lines: [
      totalLine(10, '控除不足還付税額\n（⑧）', tagAfter(base, 1), national.refund, '第一表の⑰'),
      totalLine(11, '差引税額\n（⑨）', tagAfter(base, 2), national.tax, '第一表の⑱'),
    ]},
    {tag: assessed, name: '譲渡割額', lines: [
      totalLine(12, '還付額\n（⑩×22/78）', tagAfter(assessed, 1), local.refund, '第一表の⑲'),
      totalLine(13, '納税額\n（⑪×22/78）', tagAfter(assessed, 2), local.tax, '第一表の⑳'),
    ]},
  ];
}

// prettier-ignore
function generalLines({sales, schedule, settlement}: ComputedTax): Lines {
  return [
    rateLine(1, '課税標準額', 'DSB00000', sales.taxBase, '第二表の①'),
    {tag: 'DSC00000', name: '①の内訳', lines: [
      rateLine('①-1', '課税資産の譲渡等\nの対価の額', 'DSC00010', sales.netSales, '第二表の⑦'),
      unusedLine('①-2', '特定課税仕入れに\n係る支払対価の額', struck),
    ]},
    rateLine(2, '消費税額', 'DSD00000', sales.salesTax, '第二表の⑪'),
    rateLine(3, '控除過大調整税額', 'DSE00000', settlement.additions, '第一表の③'),
    {tag: 'DSF00000', name: '控除税額', lines: [
      rateLine(4, '控除対象仕入税額', 'DSF00010', schedule.credit, '第一表の④'),
      rateLine(5, '返還等対価\nに係る税額', 'DSF00050', sales.returnsTax, '第二表の⑰'),
      {tag: 'DSF00090', name: '⑤の内訳', lines: [
        rateLine('⑤-1', '売上げの返還等\n対価に係る税額', 'DSF00100', sales.returnsTax, '第二表の⑱'),
        unusedLine('⑤-2', '特定課税仕入れ\nの返還等対価\nに係る税額', struck),
      ]},
      rateLine(6, '貸倒れに係る税額', 'DSF00170', sales.badDebtTax, '第一表の⑥'),
      rateLine(7, '控除税額小計\n（④＋⑤＋⑥）', 'DSF00210', settlement.deductions, '第一表の⑦'),
    ]},
    ...settledLines(['DSG00000', 'DSH00000', 'DSI00000', 'DSJ00000'], settlement),
  ];
}

// prettier-ignore
function simplifiedLines({sales, schedule, settlement}: ComputedTax): Lines {
  return [
    rateLine(1, '課税標準額', 'DUB00000', sales.taxBase, '第二表の①'),
    rateLine('①-1', '課税資産の譲渡等\nの対価の額', 'DUC00000', sales.netSales, '第二表の⑦'),
    rateLine(2, '消費税額', 'DUD00000', sales.salesTax, '第二表の⑪'),
    rateLine(3, '貸倒回収に係る消費税額', 'DUE00000', sales.recoveredDebtTax, '第一表の③'),
    {tag: 'DUF00000', name: '控除税額', lines: [
      rateLine(4, '控除対象仕入税額', 'DUF00010', schedule.credit, '第一表の④'),
      rateLine(5, '返還等対価\nに係る税額', 'DUF00050', sales.returnsTax, '第二表の⑰'),
      rateLine(6, '貸倒れに係る税額', 'DUF00090', sales.badDebtTax, '第一表の⑥'),
      rateLine(7, '控除税額小計\n（④＋⑤＋⑥）', 'DUF00130', settlement.deductions, '第一表の⑦'),
    ]},
    ...settledLines(['DUG00000', 'DUH00000', 'DUI00000', 'DUJ00000'], settlement),
  ];
}

function pageOf(source: FormSource, title: ScheduleTitle, headTag: string, lines: Lines): Page {
  return {
    content: {...scheduleHead(headTag), ...lineElements(lines)},
    sums: lineSums(lines, NATIONAL_TAX_FORMULAS),
    draw(sheet) {
      drawScheduleHead(sheet, source, title);
      sheet.place(45, 104, 505, 694, rateTable('区　　　　分', lines, 366));
    },
  };
}

/** 付表1-3 */
export function generalTaxSchedule(source: FormSource, tax: ComputedTax): Form {
  const title = {style: '第4-(9)号様式', title: `付表1－3　${TITLE}`, kind: '一般'} as const;
  return pagedForm('SHB017', 'portrait', [pageOf(source, title, 'DSA00000', generalLines(tax))]);
}

/** 付表4-3 */
export function simplifiedTaxSchedule(source: FormSource, tax: ComputedTax): Form {
  const title = {style: '第4-(11)号様式', title: `付表4－3　${TITLE}`, kind: '簡易'} as const;
  return pagedForm('SHB047', 'portrait', [pageOf(source, title, 'DUA00000', simplifiedLines(tax))]);
}
