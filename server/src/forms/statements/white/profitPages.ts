import type {WhiteStatement} from '@choba/core/books/statements/whiteStatement';
import {clamp} from '@choba/core/money';
import type {Incomes} from '@choba/core/tax/income/incomes/incomes';
import {code, monthDay, ref} from '../../etax/elements';
import {type Formula, lineElements, type Lines, lineSums, sliceLines} from '../../numberedLines';
import type {Page} from '../../form';
import {caption, choice} from '../../pdf/cells';
import {across, boxed} from '../../pdf/layout';
import {eraYearWords} from '../../pdf/wording';
import type {BooksSource} from '../../source';
import {drawPageNumber, filerBox, filerElements, periodCaption} from '../heading';
import {layoutOf} from '../layouts';
import {leavesOf, nextLeaf} from '../leaves';
import {advisersBlock} from '../payees';
import {
  amountColumn,
  costOfSalesLines,
  keyLine,
  printedExpenseLines,
  spareExpenseLines,
  yenLine,
} from '../profitLines';
import {familyBlock, staffBlock, WORKER_SUMS} from './workers';

const IROHA = 'イロハニホヘトチリヌルヲワカヨタレ';
const FAMILY_SIZE = [220, 102] as const;

const SPARE_BOXES = {
  numbers: [...'ヲワカヨタ'],
  tags: {row: 'AIG00325', name: 'AIG00010', amount: 'AIG00330'},
  misc: ['レ', 'AIG00340'],
} as const;

const FORMULAS: Formula[] = [
  [4, [1, 2, 3]],
  [7, [5, 6]],
  [9, [7], [8]],
  [10, [4], [9]],
  [17, [...IROHA]],
  [18, [11, 12, 13, 14, 15, 16, 17]],
  [19, [10], [18]],
  [21, [19], [20]],
];

function profitLines(white: WhiteStatement, homeWorkerYen: number): Lines {
  const revenue = [
    yenLine(1, '売上(収入)金額', 'AIG00030', white.salesYen),
    yenLine(2, '家事消費', 'AIG00040', white.ownUseYen),
    yenLine(3, 'その他の収入', 'AIG00050', white.otherIncomeYen),
    keyLine(4, '計\n（①＋②＋③）', 'AIG00060', white.revenueYen),
  ];
  const others = [
    ...printedExpenseLines(n => IROHA.charAt(n), 'AIG00220', white.otherExpenses),
    ...spareExpenseLines(SPARE_BOXES, {
      spare: white.spareExpenses,
      miscYen: white.otherExpenses.misc,
      homeWorkerYen,
    }),
    yenLine(17, '小計\n（㋑～㋹までの計）', 'AIG00350', white.otherExpensesYen + homeWorkerYen),
  ];
  const expenses = [
    ...printedExpenseLines(n => 11 + n, 'AIG00150', white.mainExpenses),
    {tag: 'AIG00210', name: 'その他の経費', lines: others},
    yenLine(18, '経費計\n（⑪～⑯までの計＋⑰）', 'AIG00360', white.expensesYen + homeWorkerYen),
  ];
  const beforeFamilyYen = white.profitBeforeFamilyYen - homeWorkerYen;
  return [
    {tag: 'AIG00020', name: '収入金額', lines: revenue},
    costOfSalesLines(5, 'AIG00070', white.costOfSales),
    yenLine(10, '差引金額(④－⑨)', 'AIG00130', white.grossProfitYen),
    {tag: 'AIG00140', name: '経費', lines: expenses},
    yenLine(19, '専従者控除前の所得金額\n（⑩－⑱）', 'AIG00370', beforeFamilyYen),
    yenLine(20, '専従者控除', 'AIG00380', white.familyDeductionYen),
    keyLine(21, '所得金額\n（⑲－⑳）', 'AIG00400', white.profitYen - homeWorkerYen),
  ];
}

/** Page 1: income and expenses, staff and family workers. Side work is marked 雑（業務）. */
export function whiteProfitPages(source: BooksSource, incomes: Incomes): Page[] {
  const {taxYear, taxpayer, profile, closed} = source;
  const layout = layoutOf(taxYear).white;
  const business = profile.mode === 'business';
  const homeWorker = incomes.homeWorkerExpenses[business ? 'business' : 'sideWork'];
  // Side work that is not in the books may have taken part of the allowance.
  const lines = profitLines(closed.white, clamp(closed.white.profitYen, 0, homeWorker.amountYen));
  const [firstLeaf, ...laterLeaves] = leavesOf(closed.familyWorkers, layout.family);
  const staff = staffBlock(closed.staff, layout.staff, taxYear);
  const advisers = advisersBlock('AII00000', closed.feePayees);
  const family = familyBlock(firstLeaf, taxYear);
  const page: Page = {
    side: 1,
    content: {
      AIA00000: ref('NENBUN'),
      AIB00000: filerElements('AIB', taxpayer),
      AIE00000: ref('TEISYUTSU_DAY'),
      AIR00000: code(business ? 1 : 2),
      AIF00000: {AIF00010: monthDay(closed.period.from), AIF00020: monthDay(closed.period.to)},
      AIG00000: lineElements(lines),
      ...staff.content,
      ...advisers.content,
      ...family.content,
    },
    sums: [...lineSums(lines, FORMULAS), ...WORKER_SUMS],
    draw(sheet) {
      const title = `${eraYearWords(taxYear)}分収支内訳書（一般用）`;
      const kinds = [choice('営業等', business, 9), choice('雑（業務）', !business, 9)];
      sheet.place(310, 42, 290, 26, caption(title, {size: 17, align: 'spread'}));
      sheet.place(312, 74, 486, 80, filerBox(taxpayer));
      sheet.place(43, 138, 120, 14, caption('令和　　年　　月　　日'));
      sheet.place(44, 165, 96, 18, caption('「営業等」又は「雑（業務）」', {size: 6.5, pad: 0}));
      sheet.place(141, 165, 120, 18, across(...kinds.map(kind => boxed(kind))));
      sheet.place(280, 165, 198, 18, periodCaption(closed.period));
      sheet.place(44, 188, 217, 360, amountColumn(sliceLines(lines, 0, 19), 112));
      sheet.place(261, 188, 217, 360, amountColumn(sliceLines(lines, 19), 112));
      sheet.place(488, 174, 310, 202, staff.part);
      sheet.place(488, 378, 310, 66, advisers.part);
      sheet.place(488, 446, ...FAMILY_SIZE, family.part);
      drawPageNumber(sheet, 1);
    },
  };
  return [
    page,
    ...laterLeaves.map(leaf => nextLeaf(source, 1, familyBlock(leaf, taxYear), FAMILY_SIZE)),
  ];
}
