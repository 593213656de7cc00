import type {BlueStatement} from '@choba/core/books/statements/blueStatement';
import type {Incomes} from '@choba/core/tax/income/incomes/incomes';
import {monthDay, ref} from '../../etax/elements';
import {
  emptyLine,
  type Formula,
  lineElements,
  type LineGroup,
  type Lines,
  lineSums,
  rowsIn,
  sliceLines,
} from '../../numberedLines';
import type {Page} from '../../form';
import {caption} from '../../pdf/cells';
import {eraYearWords} from '../../pdf/wording';
import type {BooksSource} from '../../source';
import {drawPageNumber, filerBox, filerElements, periodCaption} from '../heading';
import {
  amountColumn,
  costOfSalesLines,
  keyLine,
  printedExpenseLines,
  spareExpenseLines,
  tall,
  yenLine,
} from '../profitLines';

const SPARE_BOXES = {
  numbers: [25, 26, 27, 28, 29, 30],
  tags: {row: 'AMF00355', name: 'AMF00060', amount: 'AMF00360'},
  misc: [31, 'AMF00370'],
} as const;

const FORMULAS: Formula[] = [
  [4, [2, 3]],
  [6, [4], [5]],
  [7, [1], [6]],
  [32, Array.from({length: 24}, (_, n) => 8 + n)],
  [33, [7], [32]],
  [37, [34]],
  [42, [38, 39]],
  [43, [33, 37], [42]],
  [45, [43], [44]],
];

function reserveLines(blue: BlueStatement): LineGroup {
  const released = [
    yenLine(34, '貸倒引当金', 'AMF00420', blue.reserveReleasedYen),
    emptyLine(35),
    emptyLine(36),
    yenLine(37, '計', 'AMF00440', blue.reserveReleasedYen),
  ];
  const added = [
    yenLine(38, '専従者給与', 'AMF00460', blue.familyWagesYen),
    yenLine(39, '貸倒引当金', 'AMF00470', blue.reserveAddedYen),
    emptyLine(40),
    emptyLine(41),
    yenLine(42, '計', 'AMF00490', blue.familyWagesYen + blue.reserveAddedYen),
  ];
  return {
    tag: 'AMF00400',
    name: '各種引当金・準備金等',
    lines: [
      {tag: 'AMF00410', name: '繰戻額等', lines: released},
      {tag: 'AMF00450', name: '繰入額等', lines: added},
    ],
  };
}

function profitLines(blue: BlueStatement, incomes: Incomes): Lines {
  const homeWorkerYen = incomes.homeWorkerExpenses.business.amountYen;
  const expenses = [
    ...printedExpenseLines(n => 8 + n, 'AMF00190', blue.expenses),
    ...spareExpenseLines(SPARE_BOXES, {
      spare: blue.spareExpenses,
      miscYen: blue.expenses.misc,
      homeWorkerYen,
    }),
    yenLine(32, '計', 'AMF00380', blue.expensesYen + homeWorkerYen),
  ];
  const profitYen = blue.profitYen - homeWorkerYen;
  return [
    tall(keyLine(1, '売上(収入)金額\n（雑収入を含む）', 'AMF00100', blue.salesYen)),
    costOfSalesLines(2, 'AMF00110', blue.costOfSales),
    tall(yenLine(7, '差引金額\n（①－⑥）', 'AMF00170', blue.grossProfitYen)),
    {tag: 'AMF00180', name: '経費', lines: expenses},
    tall(yenLine(33, '差引金額\n（⑦－㉜）', 'AMF00390', blue.operatingProfitYen - homeWorkerYen)),
    reserveLines(blue),
    keyLine(43, '青色申告特別控除前の所得金額\n（㉝＋㊲－㊷）', 'AMF00500', profitYen),
    yenLine(44, '青色申告特別控除額', 'AMF00510', incomes.blueDeduction.fromBusinessYen),
    tall(keyLine(45, '所得金額\n（㊸－㊹）', 'AMF00530', incomes.business.amountYen)),
  ];
}

/** Page 1: 損益計算書. */
export function blueProfitPage({taxYear, taxpayer, closed}: BooksSource, incomes: Incomes): Page {
  const {period} = closed;
  const lines = profitLines(closed.blue, incomes);
  return {
    side: 1,
    content: {
      AMA00000: ref('NENBUN'),
      AMB00000: filerElements('AMB', taxpayer),
      AME00000: ref('TEISYUTSU_DAY'),
      AMF00000: {
        AMF00010: {
          AMF00020: {AMF00030: monthDay(period.from), AMF00040: monthDay(period.to)},
          AMF00090: lineElements(lines),
        },
      },
    },
    sums: lineSums(lines, FORMULAS),
    draw(sheet) {
      const title = `${eraYearWords(taxYear)}分所得税青色申告決算書（一般用）`;
      sheet.place(288, 42, 400, 26, caption(title, {size: 17, align: 'spread'}));
      sheet.place(292, 74, 486, 80, filerBox(taxpayer));
      sheet.place(63, 182, 120, 14, caption('令和　　年　　月　　日'));
      sheet.place(238, 182, 172, 20, caption('損益計算書', {size: 12, align: 'spread'}));
      sheet.place(422, 182, 210, 20, periodCaption(period));
      [sliceLines(lines, 0, 16), sliceLines(lines, 16, 33), sliceLines(lines, 33)].forEach(
        (column, n) =>
          sheet.place(
            64 + 238 * n,
            205,
            238,
            17.5 * (rowsIn(column) + 1),
            amountColumn(column, 120),
          ),
      );
      drawPageNumber(sheet, 1);
    },
  };
}
