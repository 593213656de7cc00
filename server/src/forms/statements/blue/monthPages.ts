import type {ClosedYear} from '@choba/core/books/closeYear';
import {yenOf} from '@choba/core/tax/income/explain';
import type {Incomes} from '@choba/core/tax/income/incomes/incomes';
import {rulesFor} from '@choba/core/tax/income/rules/byYear';
import {evenZero, ref} from '../../etax/elements';
import type {Sum} from '../../etax/sums';
import {emptyLine, lineElements, type Lines} from '../../numberedLines';
import {gathered, tagAfter} from '../../etax/tags';
import type {Page} from '../../form';
import {amount, label, spread, struck} from '../../pdf/cells';
import {noted, titled} from '../../pdf/headings';
import {across, down, heavy} from '../../pdf/layout';
import type {Part} from '../../pdf/sheet';
import type {BooksSource} from '../../source';
import {drawPageNumber, yearAndName} from '../heading';
import {layoutOf} from '../layouts';
import {type Block, leavesOf, nextLeaf} from '../leaves';
import {rentBlock} from '../payees';
import {amountColumn, keyLine, yenLine} from '../profitLines';
import {familyWagesBlock, staffBlock, WAGE_SUMS} from './wages';

const MONTH_TAGS = Array.from({length: 12}, (_, n) => tagAfter('AMF00590', 3 * n));
const FAMILY_SIZE = [420, 119] as const;

const SUMS: Sum[] = [
  {total: 'AMF00980', of: [...MONTH_TAGS.map(tag => tagAfter(tag, 1)), 'AMF00950', 'AMF00960']},
  {total: 'AMF00990', of: MONTH_TAGS.map(tag => tagAfter(tag, 2))},
  {total: 'AMF00510', of: ['AMF01550', 'AMF01580']},
  ...WAGE_SUMS,
];

const RESERVE_WORKING: Lines = [
  emptyLine(1, '個別評価による本年分繰入額'),
  {
    name: '一括評価に\nよる本年分\n繰入額',
    width: 46,
    lines: [
      emptyLine(2, '年末における一括評価による貸倒引当\n金の繰入れの対象となる貸金の合計額'),
      emptyLine(3, '本年分繰入限度額\n（②×5.5%（金融業は3.3%））'),
      emptyLine(4, '本年分繰入額'),
    ],
  },
  emptyLine(5, '本年分の貸倒引当金繰入額\n（①＋④）'),
];

function monthsBlock({blue, reducedRate}: ClosedYear): Block {
  const {purchasesYen} = blue.costOfSales;
  const row = (name: string, sales: Part, purchases: Part) =>
    across([46, label(name, {pad: 1})], [194, sales], [194, purchases]);
  const within = (yen: number) => noted('うち', amount(yen));
  const drawn = down(
    row('月', spread('売上(収入)金額', {pad: 20}), spread('仕入金額', {pad: 20})),
    ...blue.months.map(each =>
      row(`${each.month}`, amount(each.salesYen), amount(each.purchasesYen)),
    ),
    row('家事\n消費等', amount(blue.ownUseYen), struck),
    row('雑収入', amount(blue.otherIncomeYen), struck),
    [2, heavy(row('計', amount(blue.salesYen, {evenZero: true}), amount(purchasesYen)))],
    row('うち軽減\n税率対象', within(reducedRate.salesYen), within(reducedRate.purchasesYen)),
  );
  const months = gathered(
    MONTH_TAGS.map((tag, n) => [
      tag,
      {
        [tagAfter(tag, 1)]: blue.months[n]?.salesYen,
        [tagAfter(tag, 2)]: blue.months[n]?.purchasesYen,
      },
    ]),
  );
  return {
    content: {
      AMF00580: {
        ...months,
        AMF00950: blue.ownUseYen,
        AMF00960: blue.otherIncomeYen,
        AMF00970: {AMF00980: evenZero(blue.salesYen), AMF00990: purchasesYen},
        AMF00993: {AMF00995: reducedRate.salesYen, AMF00997: reducedRate.purchasesYen},
      },
    },
    part: titled('○月別売上（収入）金額及び仕入金額', heavy(drawn)),
  };
}

/** 青色申告特別控除額の計算 */
function deductionLines({blueDeduction, rental, business}: Incomes, taxYear: number): Lines {
  const {fromRentalYen, fromBusinessYen, parts: [tier] = []} = blueDeduction;
  const higherTier = yenOf(tier) > rulesFor(taxYear).blue.lowestYen;
  const rentalYen = Math.max(0, rental.amountYen + fromRentalYen);
  const businessYen = Math.max(0, business.amountYen + fromBusinessYen);
  const working = (tag: string, name: string, limit: string, applies: boolean) => ({
    tag,
    name,
    width: 62,
    lines: [
      yenLine(
        8,
        `${limit}と⑥のいずれか少ない方の金額\n（不動産所得から差し引かれる青色申告特別控除額）`,
        tagAfter(tag, 1),
        applies ? fromRentalYen : 0,
      ),
      yenLine(
        9,
        `青色申告特別控除額\n（「${limit}－⑧」と⑦のいずれか少ない方の金額）`,
        tagAfter(tag, 2),
        applies ? fromBusinessYen : 0,
      ),
    ],
  });
  // prettier-ignore
  return [
    yenLine(6, '本年分の不動産所得の金額（青色申告特別控除額を差し引く前の金額）', 'AMF01510', rentalYen),
    keyLine(7, '青色申告特別控除前の所得金額（「損益計算書」の㊸欄。赤字のときは0）', 'AMF01520', businessYen),
    working('AMF01530', '65万円又は55万円\nの青色申告特別控\n除を受ける場合', '65万円又は55万円', higherTier),
    working('AMF01560', '上記以外\nの場合', '10万円', !higherTier),
  ];
}

/** Page 2: the months, wages, rent and the blue deduction. */
export function monthPages(source: BooksSource, incomes: Incomes): Page[] {
  const {taxYear, closed} = source;
  const layout = layoutOf(taxYear).blue;
  const [firstLeaf, ...laterLeaves] = leavesOf(closed.familyWorkers, layout.family);
  const months = monthsBlock(closed);
  const staff = staffBlock(closed.staff, layout.staff, taxYear);
  const family = familyWagesBlock(firstLeaf, taxYear);
  const rent = rentBlock('AMF02120', closed.landlords);
  const deduction = deductionLines(incomes, taxYear);
  const working = (title: string, lines: Lines) => titled(title, amountColumn(lines, 96, struck));
  const page: Page = {
    side: 2,
    content: {
      ...(layout.namedPage === 2 && {
        AMF00538: ref('NENBUN'),
        AMF00540: {AMF00550: ref('NOZEISHA_NM_KN'), AMF00560: ref('NOZEISHA_NM')},
      }),
      ...months.content,
      ...staff.content,
      ...family.content,
      ...rent.content,
      AMF01500: lineElements(deduction),
    },
    sums: SUMS,
    draw(sheet) {
      sheet.place(64, 38, 280, 26, yearAndName(source));
      sheet.place(64, 78, 280, 328, months.part);
      sheet.place(64, 427, 280, 121, working('○貸倒引当金繰入額の計算', RESERVE_WORKING));
      sheet.place(358, 50, 420, 138, staff.part);
      sheet.place(358, 192, ...FAMILY_SIZE, family.part);
      sheet.place(358, 314, 420, 92, rent.part);
      sheet.place(358, 409, 420, 139, working('○青色申告特別控除額の計算', deduction));
      drawPageNumber(sheet, 2);
    },
  };
  return [
    page,
    ...laterLeaves.map(leaf => nextLeaf(source, 2, familyWagesBlock(leaf, taxYear), FAMILY_SIZE)),
  ];
}
