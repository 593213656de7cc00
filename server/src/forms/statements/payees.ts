import type {LandlordRow} from '@choba/core/books/statements/parties';
import {etaxText} from '@choba/core/filing/characters';
import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {tagAfter} from '../pagedForm';
import {amount, blank, caption, entry, label, spread} from '../pdf/cells';
import {noted, titled} from '../pdf/headings';
import {boxed, type Column, down, heavy, padded, table} from '../pdf/layout';
import type {Part} from '../pdf/sheet';
import type {Block} from './leaves';

const ROWS = 2;
const PAYEE = spread('支払先の住所・氏名', {pad: 18});
const heading = (words: string) => label(words, {size: 6.5});

/** `others` counts the landlords that are summed into the row besides the one that it names. */
type Landlord = LandlordRow & {others: number};

/** The table has no total and no 次葉合計, so its last row takes all that are left. */
function fitLandlords(all: readonly LandlordRow[]): Landlord[] {
  const rows = sortBy(all, row => Number(!row.name));
  return rows.slice(0, ROWS).map((row, n) => {
    const summed = n === ROWS - 1 ? rows.slice(n) : [row];
    return {
      ...row,
      others: summed.length - 1,
      keyMoneyYen: sumBy(summed, each => each.keyMoneyYen),
      renewalYen: sumBy(summed, each => each.renewalYen),
      paidYen: sumBy(summed, each => each.paidYen),
      expenseYen: sumBy(summed, each => each.expenseYen),
    };
  });
}

const andOthers = ({others}: Landlord) => (others > 0 ? ` ほか${others}件` : '');
const rentYen = (row: Landlord) => row.paidYen - row.keyMoneyYen - row.renewalYen;

function payeeCell(row: Landlord): Part {
  return boxed(
    down(
      caption(row.address, {size: 7, ink: 'entry'}),
      caption(row.name + andOthers(row), {size: 8.5, ink: 'entry'}),
    ),
  );
}

function paidCell(row: Landlord): Part {
  const part = (kind: string, yen: number) => noted(kind, amount(yen, {size: 8}));
  return down(part('権', row.keyMoneyYen), part('更', row.renewalYen), [
    1.3,
    part('賃', rentYen(row)),
  ]);
}

/** 地代家賃の内訳, which the two statements number alike from `tag` on. */
export function rentBlock(tag: string, landlords: readonly LandlordRow[]): Block {
  const rows = fitLandlords(landlords);
  const at = (steps: number) => tagAfter(tag, steps);
  const written = (row: Landlord) => ({
    [at(1)]: {
      [at(2)]: etaxText(row.address, 100),
      [at(3)]: etaxText(row.name, 30 - andOthers(row).length) + andOthers(row),
    },
    [at(4)]: etaxText(row.property, 14),
    [at(5)]: {[at(6)]: row.keyMoneyYen, [at(7)]: row.renewalYen, [at(8)]: rentYen(row)},
    [at(9)]: row.expenseYen,
  });
  const columns: Column<Landlord>[] = [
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

/** A list that the books cannot fill, drawn for the filer to complete by hand. */
function emptyList(title: string, ...amounts: string[]): Part {
  const columns = amounts.map((words): Column<never> => [1, heading(words), () => blank]);
  return titled(title, heavy(table([[2.4, PAYEE, () => blank], ...columns], [], ROWS)));
}

export const LENDERS: Part = emptyList(
  '○利子割引料の内訳（金融機関を除く）',
  '期末現在の借\n入金等の金額',
  '本年中の\n利子割引料',
  '左のうち必要\n経費算入額',
);

export const ADVISERS: Part = emptyList(
  '○税理士・弁護士等の報酬・料金の内訳',
  '本年中の報\n酬等の金額',
  '左のうち必要\n経費算入額',
  '所得税及び復興特別\n所得税の源泉徴収税額',
);

export function remarksBlock(tag: string, remarks: string): Block {
  const words = caption(remarks, {size: 8.5, ink: 'entry', valign: 'top'});
  return {
    content: {[tag]: etaxText(remarks, 275)},
    part: titled('◎本年中における特殊事情', heavy(padded(3, 4, words))),
  };
}
