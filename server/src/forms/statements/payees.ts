import type {PayeeRow} from '@choba/core/books/statements/payees';
import {etaxText} from '@choba/core/filing/characters';
import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import type {Elements} from '../etax/elements';
import {gathered, tagAfter} from '../etax/tags';
import {amount, caption, entry, label, spread} from '../pdf/cells';
import {noted, titled} from '../pdf/headings';
import {boxed, type Column, down, heavy, padded, table} from '../pdf/layout';
import type {Part} from '../pdf/sheet';
import type {Block} from './leaves';
import {WITHHELD} from './workers';

const ROWS = 2;
const PAYEE = spread('支払先の住所・氏名', {pad: 18});
const heading = (words: string) => label(words, {size: 6.5});

const AMOUNTS = [
  'paidYen',
  'expenseYen',
  'keyMoneyYen',
  'renewalYen',
  'withheldYen',
  'owedYen',
] as const;

/** `others` counts the payees that are summed into the row besides the one that it names. */
type Payee = PayeeRow & {others: number};

/** These tables have no total and no 次葉合計, so the last row takes all that are left. */
function fitPayees(all: readonly PayeeRow[]): Payee[] {
  const rows = sortBy(
    all.filter(row => row.listed),
    row => Number(!row.name),
  );
  return rows.slice(0, ROWS).map((row, n) => {
    const summed = n === ROWS - 1 ? rows.slice(n) : [row];
    const sums = AMOUNTS.map(key => [key, sumBy(summed, each => each[key])]);
    return {...row, ...Object.fromEntries(sums), others: summed.length - 1};
  });
}

const andOthers = ({others}: Payee) => (others > 0 ? ` ほか${others}件` : '');
const rentYen = (row: Payee) => row.paidYen - row.keyMoneyYen - row.renewalYen;

/** The address and name, which come first in a row of any of these tables. */
function payeeElements(tag: string, row: Payee): Elements {
  return {
    [tagAfter(tag, 1)]: {
      [tagAfter(tag, 2)]: etaxText(row.address, 100),
      [tagAfter(tag, 3)]: etaxText(row.name, 30 - andOthers(row).length) + andOthers(row),
    },
  };
}

function payeeCell(row: Payee): Part {
  return boxed(
    down(
      caption(row.address, {size: 7, ink: 'entry'}),
      caption(row.name + andOthers(row), {size: 8.5, ink: 'entry'}),
    ),
  );
}

function paidCell(row: Payee): Part {
  const part = (kind: string, yen: number) => noted(kind, amount(yen, {size: 8}));
  return down(part('権', row.keyMoneyYen), part('更', row.renewalYen), [
    1.3,
    part('賃', rentYen(row)),
  ]);
}

/** 地代家賃の内訳, which the two statements number alike from `tag` on. */
export function rentBlock(tag: string, landlords: readonly PayeeRow[]): Block {
  const rows = fitPayees(landlords);
  const at = (steps: number) => tagAfter(tag, steps);
  const written = (row: Payee) => ({
    ...payeeElements(tag, row),
    [at(4)]: etaxText(row.property, 14),
    [at(5)]: {[at(6)]: row.keyMoneyYen, [at(7)]: row.renewalYen, [at(8)]: rentYen(row)},
    [at(9)]: row.expenseYen,
  });
  const columns: Column<Payee>[] = [
    [290, PAYEE, payeeCell],
    [130, spread('賃借物件', {pad: 10}), row => entry(row.property)],
    [120, heading('本年中の賃借\n料・権利金等'), paidCell],
    [110, heading('左の賃借料のうち\n必要経費算入額'), row => amount(row.expenseYen)],
  ];
  return {
    content: {[tag]: rows.map(written)},
    part: titled('○地代家賃の内訳', heavy(table(columns, rows, ROWS, 0.58))),
  };
}

type AmountColumn = readonly [heading: string, amount: (typeof AMOUNTS)[number]];

function amountsBlock(
  title: string,
  tag: string,
  payees: readonly PayeeRow[],
  amounts: readonly AmountColumn[],
): Block {
  const rows = fitPayees(payees);
  const written = (row: Payee) => ({
    ...payeeElements(tag, row),
    ...gathered(amounts.map(([, key], n) => [tagAfter(tag, 4 + n), row[key]])),
  });
  const columns = amounts.map(([words, key]): Column<Payee> => [
    1,
    heading(words),
    row => amount(row[key]),
  ]);
  return {
    content: {[tag]: rows.map(written)},
    part: titled(title, heavy(table([[2.4, PAYEE, payeeCell], ...columns], rows, ROWS, 0.8))),
  };
}

export function lendersBlock(tag: string, lenders: readonly PayeeRow[]): Block {
  return amountsBlock('○利子割引料の内訳（金融機関を除く）', tag, lenders, [
    ['期末現在の借\n入金等の金額', 'owedYen'],
    ['本年中の\n利子割引料', 'paidYen'],
    ['左のうち必要\n経費算入額', 'expenseYen'],
  ]);
}

export function advisersBlock(tag: string, feePayees: readonly PayeeRow[]): Block {
  return amountsBlock('○税理士・弁護士等の報酬・料金の内訳', tag, feePayees, [
    ['本年中の報\n酬等の金額', 'paidYen'],
    ['左のうち必要\n経費算入額', 'expenseYen'],
    [WITHHELD, 'withheldYen'],
  ]);
}

export function remarksBlock(tag: string, remarks: string): Block {
  const words = caption(remarks, {size: 8.5, ink: 'entry', valign: 'top'});
  return {
    content: {[tag]: etaxText(remarks, 275)},
    part: titled('◎本年中における特殊事情', heavy(padded(3, 4, words))),
  };
}
