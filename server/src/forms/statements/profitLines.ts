import {BUILT_IN_ACCOUNTS, type BuiltInId} from '@choba/core/books/builtInAccounts';
import type {SpareExpense} from '@choba/core/books/statements/boxes';
import type {CostOfSales} from '@choba/core/books/statements/profitAndLoss';
import {etaxText} from '@choba/core/filing/characters';
import {sumBy} from '@choba/core/money';
import {evenZero} from '../etax/elements';
import {
  type Line,
  type LineGroup,
  type LineNumber,
  type Lines,
  linesPart,
  rowsIn,
} from '../numberedLines';
import {tagAfter} from '../etax/tags';
import {amount, entry, spread} from '../pdf/cells';
import {across, down, heavy} from '../pdf/layout';
import type {Part} from '../pdf/sheet';
import {circled} from '../pdf/wording';

const NUMBER_WIDTH = 14;

export function yenLine(number: LineNumber, name: string, tag: string, yen: number): Line {
  return {number, name, tag, content: yen, cells: amount(yen)};
}

/** A line that the form frames, and that is written even at 0. */
export function keyLine(number: LineNumber, name: string, tag: string, yen: number): Line {
  return {number, name, tag, content: evenZero(yen), cells: heavy(amount(yen, {evenZero: true}))};
}

export function tall(line: Line): Line {
  return {...line, height: 2};
}

/** 売上原価, five lines from `first` on. */
export function costOfSalesLines(first: number, tag: string, cost: CostOfSales): LineGroup {
  const box = (n: number) => circled(first + n);
  const rows = [
    ['期首商品(製品)\n棚卸高', cost.openingStockYen],
    ['仕入金額\n（製品製造原価）', cost.purchasesYen],
    [`小計(${box(0)}＋${box(1)})`, cost.subtotalYen],
    ['期末商品(製品)\n棚卸高', cost.closingStockYen],
    [`差引原価(${box(2)}－${box(3)})`, cost.costYen],
  ] as const;
  return {
    tag,
    name: '売上原価',
    lines: rows.map(([name, yen], n) => yenLine(first + n, name, tagAfter(tag, n + 1), yen)),
  };
}

/** The expenses that the form names, in the order of `amounts`. 雑費 comes after the spare rows. */
export function printedExpenseLines(
  numberOf: (n: number) => LineNumber,
  firstTag: string,
  amounts: Partial<Record<BuiltInId, number>>,
): Line[] {
  return (Object.entries(amounts) as [BuiltInId, number][])
    .filter(([id]) => id !== 'misc')
    .map(([id, yen], n) =>
      yenLine(numberOf(n), BUILT_IN_ACCOUNTS[id].name.ja, tagAfter(firstTag, n), yen),
    );
}

type SpareBoxes = {
  numbers: readonly LineNumber[];
  tags: {row: string; name: string; amount: string};
  misc: readonly [number: LineNumber, tag: string];
};

/**
 * The rows that the filer names, then 雑費. What 措法27 adds to a home worker's expenses takes a row,
 * as on the agency's own site, so that the statement adds up to the return's income.
 */
export function spareExpenseLines(
  {numbers, tags, misc: [miscNumber, miscTag]}: SpareBoxes,
  expenses: {spare: readonly SpareExpense[]; miscYen: number; homeWorkerYen: number},
): Line[] {
  const rows = [
    {name: '家内労働者等の特例', yen: expenses.homeWorkerYen},
    ...expenses.spare.map(({name, amountYen}) => ({name: name.ja, yen: amountYen})),
  ].filter(row => row.yen !== 0);
  const written = numbers.map((number, n): Line => {
    const {name = '', yen = 0} = rows[n] ?? {};
    return {
      number,
      name: entry(name, {size: 8}),
      cells: amount(yen),
      tag: tags.row,
      amountTag: tags.amount,
      content: {[tags.name]: etaxText(name, 10), [tags.amount]: yen},
    };
  });
  const crowdedOutYen = sumBy(rows.slice(numbers.length), row => row.yen);
  return [...written, yenLine(miscNumber, '雑費', miscTag, expenses.miscYen + crowdedOutYen)];
}

/** Lines under 科目 and 金額. `amountWidth` is in points. */
export function amountColumn(lines: Lines, amountWidth: number, corner?: Part): Part {
  const headings: Part = (sheet, area) =>
    across(
      [area.w - amountWidth, corner ?? spread('科目', {pad: 24})],
      [amountWidth, spread('金額', {pad: 24})],
    )(sheet, area);
  const body = linesPart(lines, {number: NUMBER_WIDTH, cells: amountWidth});
  return heavy(down(headings, [rowsIn(lines), body]));
}
