import type {JournalReading, LeftOutLine, LeftOutReason} from '@choba/core/imports/statementFile';
import type {Side} from '@choba/core/records/entry';
import {cellAt, hasDigits, yenIn} from '../cells';
import {leaveOut} from '../leftOut';
import type {TableLine} from '../table';
import {ADJUSTMENT_HEADING} from './ownFormat';

/** The headings that each fact goes by, best first. */
const ENTRY_HEADINGS = {
  flag: ['識別フラグ'],
  number: ['仕訳id', '取引no', '伝票no', '伝票番号', '伝番', '仕訳番号', '仕訳no', '取引番号'],
  date: ['取引日', '日付', '取引日付', '発生日', '伝票日付', '仕訳日', '計上日', '年月日'],
  description: ['摘要', '取引内容', '備考'],
  counterparty: ['取引先'],
  origin: ['mf仕訳タイプ'],
  status: ['状態'],
  adjustment: [ADJUSTMENT_HEADING],
};

/** Each follows 借方 or 貸方. */
const SIDE_HEADINGS = {
  account: ['勘定科目', '科目', '勘定'],
  subAccount: ['補助科目', '補助'],
  amount: ['金額'],
  tax: ['税額', '税金額', '消費税額'],
  taxClass: ['税区分'],
  rate: ['税率'],
  reduced: ['軽減税率有無'],
  invoice: ['インボイス'],
  taxCredit: ['仕入税額控除'],
  counterparty: ['取引先'],
  item: ['品目'],
  remark: ['備考', '摘要'],
};

/** One column may serve both sides: 金額 in a journal of simple entries, 仕入税額控除 in 弥生's. */
const SHARED_BY_SIDES = ['amount', 'taxCredit'];

/** Beside 科目名称 or 科目名, a bare 科目 holds the code. */
const NAME_ENDINGS = ['名称', '名', ''];

export type Found<Headings> = Record<keyof Headings, number | undefined>;
export type SideColumns = Found<typeof SIDE_HEADINGS>;
export type JournalColumns = Found<typeof ENTRY_HEADINGS> & Record<Side, SideColumns>;
export type JournalLayout = {
  format: JournalReading['format'];
  columns: JournalColumns;
  lines: TableLine[];
  leftOut: LeftOutLine[];
};

/** 弥生インポート形式 has no headings. These are its first columns. */
const YAYOI_HEADINGS = [
  '識別フラグ',
  '伝票no',
  '決算',
  '取引日付',
  ...['借方', '貸方'].flatMap(side =>
    ['勘定科目', '補助科目', '部門', '税区分', '金額', '税金額'].map(name => side + name),
  ),
  '摘要',
];
/** Newer versions add the counterparties as columns 26 and 27. */
const YAYOI_COLUMNS = [...YAYOI_HEADINGS, ...Array<string>(8).fill(''), '借方取引先', '貸方取引先'];
const YAYOI_FLAGS = [2000, 2111, 2110, 2100, 2101];

/** A heading that only one product uses. */
const SIGNATURES = [
  ['choba', ADJUSTMENT_HEADING],
  ['freee', '仕訳id'],
  ['moneyForward', '取引no'],
  ['yayoi', '識別フラグ'],
] as const;

const MOST_TITLE_LINES = 30;

export const TOTAL_CELL = /^(総?合計|小計|\[.{0,4}[合累]計行\]|total)$/i;

export function keyOf(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(円\)|[\s._]/g, '')
    .replace(/^(.{1,10})\(([借貸]方)\)$/, '$2$1');
}

/** Null where the table is no journal. */
export function journalLayoutOf(table: TableLine[]): JournalLayout | null {
  for (const [index, {cells}] of table.slice(0, MOST_TITLE_LINES).entries()) {
    const yayoi = isYayoiRow(cells);
    const keys = yayoi ? YAYOI_COLUMNS : cells.map(keyOf);
    const columns = {
      ...findColumns(ENTRY_HEADINGS, keys, ''),
      debit: findColumns(SIDE_HEADINGS, keys, '借方'),
      credit: findColumns(SIDE_HEADINGS, keys, '貸方'),
    };
    const {date, debit, credit} = columns;
    if (
      date !== undefined &&
      ![debit.account, debit.amount, credit.account, credit.amount].includes(undefined)
    ) {
      const isHeading = (line: TableLine, position: number) =>
        yayoi
          ? position < index && !yenIn(cellAt(line.cells, debit.amount))
          : position < index || line.cells[date] === cells[date];
      const reasons = table.map((line, position) =>
        isHeading(line, position) ? 'heading' : outsideEntries(line.cells, columns),
      );
      return {
        format: SIGNATURES.find(([, key]) => keys.includes(key))?.[0] ?? 'other',
        columns,
        lines: table.filter((_, position) => !reasons[position]),
        leftOut: table.flatMap((line, position) =>
          reasons[position] ? leaveOut(line, reasons[position]) : [],
        ),
      };
    }
  }
  return null;
}

/** A total or a remark under the entries must not be taken as one more line of the last entry. */
function outsideEntries(
  cells: string[],
  {date, debit, credit}: JournalColumns,
): LeftOutReason | null {
  if (hasDigits(cellAt(cells, date))) {
    return null;
  }
  if (cells.some(cell => TOTAL_CELL.test(cell))) {
    return 'total';
  }
  return cellAt(cells, debit.amount) || cellAt(cells, credit.amount) ? null : 'note';
}

function isYayoiRow(cells: string[]): boolean {
  return (
    YAYOI_FLAGS.includes(yenIn(cellAt(cells, 0)) ?? 0) &&
    hasDigits(cellAt(cells, 3)) &&
    cells.length >= YAYOI_HEADINGS.length
  );
}

export function findColumns<Headings extends Record<string, string[]>>(
  headings: Headings,
  keys: string[],
  side: string,
): Found<Headings> {
  const entries = Object.entries(headings).map(([fact, names]) => {
    const shared = SHARED_BY_SIDES.includes(fact) ? names : [];
    const own = NAME_ENDINGS.flatMap(ending => names.map(name => side + name + ending));
    const candidates = [...own, ...shared];
    return [fact, candidates.map(name => keys.indexOf(name)).find(column => column >= 0)];
  });
  return Object.fromEntries(entries);
}
