import type {GeneralSchedule} from '@choba/core/tax/consumption/forms/generalSchedule';
import type {SalesLines} from '@choba/core/tax/consumption/forms/salesLines';
import {type Form, pagedForm} from '../../form';
import {type Formula, lineElements, type Lines, lineSums} from '../../numberedLines';
import {entry, struck} from '../../pdf/cells';
import {across} from '../../pdf/layout';
import type {FormSource} from '../../source';
import {
  drawScheduleHead,
  rateLine,
  rateTable,
  scheduleHead,
  totalLine,
  unusedLine,
} from './rateTable';

const TITLE = {
  style: '第4-(10)号様式',
  title: '付表2－3　課税売上割合・控除対象仕入税額等の計算表',
  kind: '一般',
} as const;

const UNREGISTERED = '適格請求書発行事業者以外の者から行った課税仕入れに係る';
const NETTED = '〔(⑱、㉑又は㉒の金額)±㉓±㉔＋㉕〕';

const FORMULAS: Formula[] = [
  [4, [1, 2, 3]],
  [5, [4]],
  [7, [5, 6]],
  [17, [10, 12, 15, 16]],
  [26, [18, 22, 27]],
];

// prettier-ignore
function ratioLines(sales: SalesLines, {nonTaxableSales, allSales, taxablePercent}: GeneralSchedule): Lines {
  const percent = entry(`${taxablePercent} %`, {size: 10, align: 'right', pad: 4});
  return [
    {tag: 'DTB00000', lines: [
      {name: '', lines: [
        rateLine(1, '課税売上額（税抜き）', 'DTB00010', sales.netSalesLessReturns),
        totalLine(2, '免税売上額', 'DTB00050', sales.exportSales),
        totalLine(3, '非課税資産の輸出等の金額、\n海外支店等へ移送した資産の価額', 'DTB00060', undefined),
      ]},
      totalLine(4, '課税資産の譲渡等の対価の額（①＋②＋③）', 'DTB00070', sales.taxableSales, '第一表の⑮'),
    ]},
    {tag: 'DTC00000', lines: [
      {name: '', lines: [
        totalLine(5, '課税資産の譲渡等の対価の額（④の金額）', 'DTC00010', sales.taxableSales),
        totalLine(6, '非課税売上額', 'DTC00020', nonTaxableSales),
      ]},
      totalLine(7, '資産の譲渡等の対価の額（⑤＋⑥）', 'DTC00030', allSales, '第一表の⑯'),
    ]},
    {number: 8, name: '課税売上割合（④／⑦）', tag: 'DTD00000', content: taxablePercent, cells: across(struck, struck, percent)},
  ];
}

// prettier-ignore
function purchaseLines(schedule: GeneralSchedule): Lines {
  return [
    {name: '', lines: [
      rateLine(9, '課税仕入れに係る支払対価の額（税込み）', 'DTE00010', schedule.invoicedPurchases),
      rateLine(10, '課税仕入れに係る消費税額', 'DTE00050', schedule.invoicedPurchaseTax),
      rateLine(11, `${UNREGISTERED}\n経過措置の適用を受ける課税仕入れに係る支払対価の額(税込み)`, 'DTE00270', schedule.transitionalPurchases),
      rateLine(12, `${UNREGISTERED}\n経過措置により課税仕入れに係る消費税額とみなされる額`, 'DTE00310', schedule.transitionalCredit),
      unusedLine(13, '特定課税仕入れに係る支払対価の額', struck),
      unusedLine(14, '特定課税仕入れに係る消費税額', struck),
      rateLine(15, '課税貨物に係る消費税額', 'DTE00150', schedule.importTax),
      rateLine(16, '納税義務の免除を受けない（受ける）こととなった場合\nにおける消費税額の調整（加算又は減算）額', 'DTE00190', schedule.stockAdjustment),
    ]},
    rateLine(17, '課税仕入れ等の税額の合計額\n（⑩＋⑫＋⑭＋⑮±⑯）', 'DTE00230', schedule.purchaseTax),
  ];
}

// prettier-ignore
function creditLines(sales: SalesLines, {allocation, allocated, credit, clawback}: GeneralSchedule): Lines {
  const under = (way: typeof allocation) => (allocation === way ? allocated : undefined);
  return [
    rateLine(18, '課税売上高が5億円以下、かつ、\n課税売上割合が95%以上の場合（⑰の金額）', 'DTF00000', under('full')),
    {tag: 'DTG00000', name: '課税売上高が\n５億円超又は\n課税売上割合が\n９５％未満の場合', lines: [
      {name: '個別対応方式', lines: [
        unusedLine(19, '⑰のうち、課税売上げにのみ要するもの'),
        unusedLine(20, '⑰のうち、課税売上げと非課税売上げに\n共通して要するもの'),
        unusedLine(21, '個別対応方式により控除する課税仕入れ等の税額\n〔⑲＋(⑳×④／⑦)〕'),
      ]},
      rateLine(22, '一括比例配分方式により控除する課税仕入れ等の税額\n（⑰×④／⑦）', 'DTG00140', under('proportional')),
    ]},
    {name: '控除税額\nの調整', lines: [
      unusedLine(23, '課税売上割合変動時の調整対象固定資産に係る\n消費税額の調整（加算又は減算）額'),
      unusedLine(24, '調整対象固定資産を課税業務用（非課税業務用）\nに転用した場合の調整（加算又は減算）額'),
      unusedLine(25, '居住用賃貸建物を課税賃貸用\nに供した（譲渡した）場合の加算額'),
    ]},
    {tag: 'DTI00000', name: '差引', lines: [
      rateLine(26, `控除対象仕入税額\n${NETTED}がプラスの時`, 'DTI00010', credit, '付表1-3の④'),
      rateLine(27, `控除過大調整税額\n${NETTED}がマイナスの時`, 'DTI00050', clawback, '付表1-3の③'),
    ]},
    rateLine(28, '貸倒回収に係る消費税額', 'DTJ00000', sales.recoveredDebtTax, '付表1-3の③'),
  ];
}

/** 付表2-3 */
export function purchaseCreditSchedule(
  source: FormSource,
  sales: SalesLines,
  schedule: GeneralSchedule,
): Form {
  const lines = [
    ...ratioLines(sales, schedule),
    {tag: 'DTE00000', lines: purchaseLines(schedule)},
    ...creditLines(sales, schedule),
  ];
  return pagedForm('SHB033', 'portrait', [
    {
      content: {...scheduleHead('DTA00000'), ...lineElements(lines)},
      sums: lineSums(lines, FORMULAS),
      draw(sheet) {
        drawScheduleHead(sheet, source, TITLE);
        sheet.place(45, 104, 505, 694, rateTable('項　　　　目', lines, 264));
      },
    },
  ]);
}
