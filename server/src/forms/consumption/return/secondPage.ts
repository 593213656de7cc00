import type {Columns} from '@choba/core/tax/consumption/forms/columns';
import {type Elements, ref} from '../../etax/elements';
import {
  emptyLine,
  type Formula,
  type Line,
  lineElements,
  type Lines,
  linesPart,
  lineSums,
  rowsIn,
} from '../../numberedLines';
import type {Page} from '../../form';
import {caption, label, mark, spread} from '../../pdf/cells';
import {across, down, gap, heavy, type Share} from '../../pdf/layout';
import type {FormSource} from '../../source';
import {drawSurround, filerBox} from './heading';
import {figureLine, keyLine} from './lines';
import {type ReturnFigures, VARIANTS} from './variants';

const SIZES = {number: 16, cells: 220, text: 9};
const BRACKET = 124;

const FORMULAS: Formula[] = [
  [7, [5, 6]],
  [11, [15, 16]],
  [17, [18]],
  [20, [23]],
];

const SPECIAL_WORKING = down(
  spread('改正法附則による税額の特例計算', {size: 8.5}),
  across([6, spread('軽減売上割合(10営業日)')], mark(false), [3, label('附則38①')]),
  across([6, spread('小売等軽減仕入割合')], mark(false), [3, label('附則38②')]),
);

function filerElements(at: string): Elements {
  return {
    [`${at}00010`]: ref('NOZEISHA_ADR'),
    [`${at}00020`]: ref('NOZEISHA_TEL'),
    [`${at}00030`]: {[`${at}00050`]: ref('NOZEISHA_YAGO')},
    [`${at}00060`]: {[`${at}00070`]: ref('NOZEISHA_NM_KN'), [`${at}00080`]: ref('NOZEISHA_NM')},
    [`${at}00090`]: {
      [`${at}00100`]: ref('KAZEI_KIKAN_FROM'),
      [`${at}00110`]: ref('KAZEI_KIKAN_TO'),
    },
    [`${at}00120`]: ref('SHINKOKU_KBN'),
  };
}

const tall = (line: Line): Line => ({...line, height: 1.5});

/** Rates and formulas would be hard to read if spread. */
function unspread(lines: readonly Line[]): Line[] {
  return lines.map(line =>
    typeof line.name === 'string' ? {...line, name: label(line.name, {size: SIZES.text})} : line,
  );
}

/** Five lines from `first` on. The three rates that ended by 2019 stay empty. */
function byRate(first: number, at: string, {reduced, standard}: Columns): Line[] {
  return [
    ...['3', '4', '6.3'].map((rate, n) => emptyLine(first + n, `${rate} ％ 適用分`)),
    figureLine(first + 3, '6.24 ％ 適用分', `${at}00040`, reduced),
    figureLine(first + 4, '7.8 ％ 適用分', `${at}00050`, standard),
  ];
}

// prettier-ignore
function blocksOf({form, sales, settlement: {national}}: ReturnFigures): Lines[] {
  const at = VARIANTS[form].second;
  const {netSales, salesTax, returnsTax} = sales;
  return [
    [tall(keyLine(1, '課税標準額\n※申告書（第一表）の①欄へ', `${at.base}00000`, sales.taxBase.total))],
    [
      {tag: `${at.sales}00000`, name: '課税資産の\n譲渡等の\n対価の額\nの合計額', width: BRACKET, lines: unspread([
        ...byRate(2, at.sales, netSales),
        figureLine(7, '（②～⑥の合計）', `${at.sales}00060`, netSales.total),
      ])},
      {name: '特定課税仕入れ\nに係る支払対価\nの額の合計額', width: BRACKET, lines: unspread([
        emptyLine(8, '6.3 ％ 適用分'),
        emptyLine(9, '7.8 ％ 適用分'),
        emptyLine(10, '（⑧・⑨の合計）'),
      ])},
    ],
    [
      tall(figureLine(11, '消費税額\n※申告書（第一表）の②欄へ', `${at.tax}00000`, salesTax.total)),
      {tag: `${at.taxByRate}00000`, name: '⑪の内訳', width: BRACKET, lines: unspread(byRate(12, at.taxByRate, salesTax))},
    ],
    [
      tall(figureLine(17, '返還等対価に係る税額\n※申告書（第一表）の⑤欄へ', `${at.returns}00000`, returnsTax.total)),
      {tag: `${at.returnsByKind}00000`, name: '⑰の内訳', lines: [
        figureLine(18, '売上げの返還等対価に係る税額', `${at.returnsByKind}00010`, returnsTax.total),
        emptyLine(19, '特定課税仕入れの返還等対価に係る税額'),
      ]},
    ],
    [
      {tag: `${at.local}00000`, name: '地方消費税の\n課税標準となる\n消費税額', width: BRACKET, lines: unspread([
        figureLine(20, '（㉑～㉓の合計）', `${at.local}00010`, national.forYear),
        emptyLine(21, '4 ％ 適用分'),
        emptyLine(22, '6.3 ％ 適用分'),
        figureLine(23, '6.24％及び7.8％ 適用分', `${at.local}00040`, national.forYear),
      ])},
    ],
  ];
}

/** 第二表 */
export function secondPage({taxYear, taxpayer}: FormSource, figures: ReturnFigures): Page {
  const {filer} = VARIANTS[figures.form].second;
  const blocks = blocksOf(figures);
  return {
    side: 2,
    content: {[`${filer}00000`]: filerElements(filer), ...lineElements(blocks.flat())},
    sums: lineSums(blocks.flat(), FORMULAS),
    draw(sheet) {
      const spaced = blocks.flatMap((lines): Share[] => [
        [rowsIn(lines), heavy(linesPart(lines, SIZES))],
        gap,
      ]);
      drawSurround(sheet, taxYear, '第3－(2)号様式', '第二表');
      sheet.place(40, 46, 275, 20, caption('課税標準額等の内訳書', {size: 14, pad: 0}));
      sheet.place(40, 70, 275, 112, filerBox(taxpayer, 2));
      sheet.place(346, 74, 202, 52, SPECIAL_WORKING);
      sheet.place(40, 270, 508, 540, down(...spaced));
    },
  };
}
