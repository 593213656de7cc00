import {type Elements, ref, ticked} from '../../etax/elements';
import {notBelowZero} from '../../etax/sums';
import {
  emptyLine,
  type Formula,
  lineElements,
  type Lines,
  linesPart,
  lineSums,
} from '../../numberedLines';
import type {Page} from '../../form';
import {blank, caption, label, mark, spread, upright} from '../../pdf/cells';
import {flanked, topped} from '../../pdf/headings';
import {down, gap, heavy} from '../../pdf/layout';
import type {FormSource} from '../../source';
import type {Taxpayer} from '../../taxpayer';
import {NATIONAL_TAX_FORMULAS} from '../nationalTaxFormulas';
import {drawSurround, filerBox} from './heading';
import {figureLine, keyLine} from './lines';
import {sideColumn} from './sideColumn';
import {type ReturnFigures, VARIANTS} from './variants';

const SIZES = {number: 15, cells: 170};
const AMENDED = {name: 'この申告書\nが修正申告\nである場合', width: 40};

const FORMULAS: Formula[] = [
  ...NATIONAL_TAX_FORMULAS,
  [11, [9], [10], notBelowZero],
  [12, [10], [9], notBelowZero],
  [22, [20], [21], notBelowZero],
  [23, [21], [20], notBelowZero],
  [26, [11, 22], [8, 12, 19, 23]],
];

function filerElements(at: string, {refundAccount}: Taxpayer): Elements {
  return {
    [`${at}00010`]: ref('TEISYUTSU_DAY'),
    [`${at}00020`]: ref('ZEIMUSHO'),
    [`${at}00030`]: ref('NOZEISHA_ADR'),
    [`${at}00040`]: ref('NOZEISHA_TEL'),
    [`${at}00050`]: {[`${at}00070`]: ref('NOZEISHA_YAGO')},
    [`${at}00080`]: ref('NOZEISHA_BANGO'),
    [`${at}00090`]: {[`${at}00100`]: ref('NOZEISHA_NM_KN'), [`${at}00110`]: ref('NOZEISHA_NM')},
    [`${at}00120`]: {
      [`${at}00130`]: ref('KAZEI_KIKAN_FROM'),
      [`${at}00140`]: ref('KAZEI_KIKAN_TO'),
    },
    [`${at}00150`]: ref('SHINKOKU_KBN'),
    [`${at}00190`]: ref('KANPU_KINYUKIKAN'),
    [`${at}00250`]: ticked(refundAccount?.to === 'registered'),
  };
}

/** ⑮ and ⑯, where the two returns differ. A relief works out no ratio of taxable sales. */
function salesLines(at: string, {form, sales, schedule, basePeriodSalesYen}: ReturnFigures): Lines {
  if (form === 'simplified') {
    return [
      keyLine(15, 'この課税期間の課税売上高', `${at}00170`, sales.taxableSales),
      basePeriodSalesYen === undefined
        ? emptyLine(16, '基準期間の課税売上高')
        : keyLine(16, '基準期間の課税売上高', `${at}00180`, {amountYen: basePeriodSalesYen}),
    ];
  }
  const general = schedule.kind === 'general' ? schedule : undefined;
  const lines = [
    figureLine(15, '課税資産の譲渡\n等の対価の額', `${at}00180`, general && sales.taxableSales),
    figureLine(16, '資産の譲渡\n等の対価の額', `${at}00190`, general?.allSales),
  ];
  return [{tag: `${at}00170`, name: '課税売上\n割合', width: 40, lines}];
}

function nationalLines(at: string, figures: ReturnFigures): Lines {
  const {form, sales, schedule, settlement} = figures;
  const {national} = settlement;
  const addedBack = form === 'general' ? '控除過大調整税額' : '貸倒回収に係る消費税額';
  const deductions = [
    figureLine(4, '控除対象仕入税額', `${at}00050`, schedule.credit.total),
    figureLine(5, '返還等対価に係る税額', `${at}00060`, sales.returnsTax.total),
    figureLine(6, '貸倒れに係る税額', `${at}00070`, sales.badDebtTax.total),
    figureLine(7, '控除税額小計\n（④＋⑤＋⑥）', `${at}00080`, settlement.deductions.total),
  ];
  return [
    keyLine(1, '課税標準額', `${at}00010`, sales.taxBase.total),
    figureLine(2, '消費税額', `${at}00020`, sales.salesTax.total),
    figureLine(3, addedBack, `${at}00030`, settlement.additions.total),
    {tag: `${at}00040`, name: '控除税額', lines: deductions},
    figureLine(8, '控除不足還付税額\n（⑦－②－③）', `${at}00090`, national.refund),
    figureLine(9, '差引税額\n（②＋③－⑦）', `${at}00100`, national.tax),
    figureLine(10, '中間納付税額', `${at}00110`, national.interim),
    figureLine(11, '納付税額\n（⑨－⑩）', `${at}00120`, national.due),
    figureLine(12, '中間納付還付税額\n（⑩－⑨）', `${at}00130`, national.interimRefund),
    {...AMENDED, lines: [emptyLine(13, '既確定税額'), emptyLine(14, '差引納付税額')]},
    ...salesLines(at, figures),
  ];
}

function localLines(at: string, {settlement: {national, local}}: ReturnFigures): Lines {
  const base = [
    figureLine(17, '控除不足還付税額', `${at}00020`, national.refund),
    figureLine(18, '差引税額', `${at}00030`, national.tax),
  ];
  const assessed = [
    figureLine(19, '還付額', `${at}00050`, local.refund),
    figureLine(20, '納税額', `${at}00060`, local.tax),
  ];
  return [
    {tag: `${at}00010`, name: '地方消費税\nの課税標準\nとなる消費\n税額', width: 40, lines: base},
    {tag: `${at}00040`, name: '譲渡割額', lines: assessed},
    figureLine(21, '中間納付譲渡割額', `${at}00070`, local.interim),
    figureLine(22, '納付譲渡割額\n（⑳－㉑）', `${at}00080`, local.due),
    figureLine(23, '中間納付還付譲渡割額\n（㉑－⑳）', `${at}00090`, local.interimRefund),
    {...AMENDED, lines: [emptyLine(24, '既確定譲渡割額'), emptyLine(25, '差引納付譲渡割額')]},
  ];
}

const OFFICE_USE = topped(
  18,
  flanked(19, mark(false), label('（個人の方）振替継続希望', {size: 8})),
  flanked(16, upright('※税務署処理欄'), blank),
);

/** 第一表 */
export function firstPage({taxYear, taxpayer}: FormSource, figures: ReturnFigures): Page {
  const {first: at, style, use} = VARIANTS[figures.form];
  const national = nationalLines(at.national, figures);
  const local = localLines(at.local, figures);
  const totalName = '消費税及び地方消費税の\n合計(納付又は還付)税額';
  const total = keyLine(26, totalName, `${at.local}00130`, figures.settlement.payable);
  const side = sideColumn(figures, taxpayer.refundAccount);
  return {
    side: 1,
    content: {
      [`${at.filer}00000`]: filerElements(at.filer, taxpayer),
      [`${at.national}00000`]: lineElements(national),
      [`${at.local}00000`]: lineElements([...local, total]),
      ...side.content,
    },
    sums: lineSums([...national, ...local, total], FORMULAS),
    draw(sheet) {
      const title = (tax: string) =>
        spread(`この申告書による${tax}の税額の計算`, {size: 9, pad: 46});
      const working = down(title('消費税'), [16, linesPart(national, SIZES)], title('地方消費税'), [
        9,
        linesPart(local, SIZES),
      ]);
      const formula =
        '㉖＝（⑪＋㉒）－（⑧＋⑫＋⑲＋㉓）　㉖が還付税額となる場合はマイナス「－」が付きます。';
      drawSurround(sheet, taxYear, style, `第一表　（${use}）`);
      sheet.place(40, 46, 275, 148, filerBox(taxpayer, 1));
      sheet.place(322, 46, 226, 148, OFFICE_USE);
      sheet.place(
        40,
        266,
        303,
        527,
        down([27, heavy(working)], [0.5, gap], heavy(linesPart([total], SIZES))),
      );
      sheet.place(347, 266, 201, 527, side.part);
      sheet.place(40, 796, 508, 10, caption(formula, {size: 6.5, pad: 0}));
    },
  };
}
