import {sumBy} from '@choba/core/money';
import {cellAt, yenIn} from '../cells';
import type {TableLine} from '../table';
import {findColumns, type Found, keyOf, TOTAL_CELL} from './layout';

const DEAL_HEADINGS = {
  direction: ['収支区分'],
  date: ['発生日'],
  counterparty: ['取引先'],
  account: ['勘定科目'],
  taxClass: ['税区分'],
  amount: ['金額'],
  taxMethod: ['税計算区分'],
  tax: ['税額'],
  remark: ['備考'],
  item: ['品目'],
  paidDate: ['決済日', '支払日'],
  paidFrom: ['決済口座', '支払口座'],
  paid: ['決済金額', '支払金額'],
};
type DealLine = Record<keyof typeof DEAL_HEADINGS, string> & {line: number};
type Deal = [DealLine, ...DealLine[]];

/** Unreadable as a date or an amount, so that the entry is reported. */
const MISSING = '?';

const SIDE = ['勘定科目', '金額', '税区分', '品目', '備考'];
const JOURNAL_HEADINGS = [
  ...['仕訳ID', '取引日', '取引先'],
  ...['借方', '貸方'].flatMap(side => SIDE.map(name => side + name)),
];

/**
 * freee's list of 取引 names only what was sold or bought, and how it was settled. This gives the
 * journal that it stands for, and any other table as it is.
 */
export function withDealsAsEntries(table: TableLine[]): TableLine[] {
  const start = table.findIndex(({cells}) => cells.includes('収支区分'));
  const header = table[start];
  const columns = findColumns(DEAL_HEADINGS, header?.cells.map(keyOf) ?? [], '');
  if (!header || [columns.date, columns.account, columns.amount].includes(undefined)) {
    return table;
  }
  const deals: Deal[] = [];
  for (const line of table.slice(start + 1).map(each => dealLine(each, columns))) {
    const open = deals.at(-1);
    if (open && !line.direction) {
      open.push(line);
    } else {
      deals.push([line]);
    }
  }
  return [
    ...table.slice(0, start),
    {line: header.line, cells: JOURNAL_HEADINGS},
    ...deals.flatMap(journalLinesOf),
  ];
}

function dealLine({line, cells}: TableLine, columns: Found<typeof DEAL_HEADINGS>): DealLine {
  const facts = Object.entries(columns).map(([fact, column]) => [fact, cellAt(cells, column)]);
  return {...Object.fromEntries(facts), line};
}

/** What is not settled on the day is owed, and each later settlement is an entry of its own. */
function journalLinesOf(deal: Deal): TableLine[] {
  const [head] = deal;
  const isIncome = head.direction === '収入';
  const journalLine = ({line}: DealLine, date: string, traded: string[], money: string[]) => {
    const sides = isIncome ? [money, traded] : [traded, money];
    const cells = sides.flatMap(side => SIDE.map((_, column) => side[column] ?? ''));
    return {line, cells: [String(head.line), date, head.counterparty, ...cells]};
  };
  if (TOTAL_CELL.test(head.direction)) {
    return deal.map(({line}) => ({line, cells: [head.direction]}));
  }
  if (!isIncome && head.direction !== '支出') {
    // With no side to put it on, it is left unbalanced, and so reported.
    return deal.map(line => journalLine(line, head.date, [line.account, line.amount], []));
  }
  const settlements = deal.filter(line => line.paid);
  const onTheDay = settlements.filter(line => line.paidDate === head.date);
  const items = withTaxAdded(
    deal.filter(line => line.account || line.amount),
    sumOf(settlements, 'paid'),
  );
  const owed = isIncome ? '売掛金' : head.account.includes('仕入') ? '買掛金' : '未払金';
  const owedYen = sumOf(items, 'amount') - sumOf(onTheDay, 'paid');
  return [
    ...items.map(line => {
      const {account, amount, taxClass, item, remark} = line;
      return journalLine(line, head.date, [account, amount || MISSING, taxClass, item, remark], []);
    }),
    ...(owedYen ? [journalLine(head, head.date, [], [owed, String(owedYen)])] : []),
    ...settlements.map(line => {
      const cleared = line.paidDate === head.date ? [] : [owed, line.paid, '', '', head.remark];
      return journalLine(line, line.paidDate || MISSING, cleared, [line.paidFrom, line.paid]);
    }),
  ];
}

function sumOf(lines: DealLine[], fact: 'amount' | 'tax' | 'paid'): number {
  return sumBy(lines, line => yenIn(line[fact]) ?? 0);
}

/** An amount marked 外税 lacks its tax, unless what was paid shows that it has it. */
function withTaxAdded(items: DealLine[], paidYen: number): DealLine[] {
  if (sumOf(items, 'amount') === paidYen) {
    return items;
  }
  return items.map(line => {
    const yen = yenIn(line.amount);
    return yen && /外税|税抜/.test(line.taxMethod)
      ? {...line, amount: String(yen + sumOf([line], 'tax'))}
      : line;
  });
}
