import type {Period} from '@choba/core/books/books';
import type {Chart} from '@choba/core/books/chart';
import type {Columns} from '@choba/core/books/statements/balanceSheet';
import {
  type BlueBalanceSheet,
  SPARE_LIABILITY_ROWS,
  spareAssetRows,
} from '@choba/core/books/statements/blueStatement';
import {
  BLUE_ASSETS,
  BLUE_LIABILITIES,
  boxOf,
  type SpareRow,
} from '@choba/core/books/statements/boxes';
import {etaxText} from '@choba/core/filing/characters';
import {type Elements, eraDate, monthDay} from '../../etax/elements';
import type {Sum} from '../../etax/sums';
import {emptyLine, type Lines} from '../../numberedLines';
import {gathered, tagAfter, tagged} from '../../etax/tags';
import type {Page} from '../../form';
import {amount, caption, entry, label, spread, struck} from '../../pdf/cells';
import {across, down, heavy} from '../../pdf/layout';
import type {Part} from '../../pdf/sheet';
import {circled, eraDateWords} from '../../pdf/wording';
import type {BooksSource} from '../../source';
import {drawPageNumber, monthDayWords} from '../heading';
import {amountColumn} from '../profitLines';

/** A row that the form names. The owner's accounts and the profit have no opening box. */
type Row = {name: string; tags: Partial<Record<keyof Columns, string>>} & Partial<Columns>;

const SPARE_ASSET = {name: 'AMG00030', openingYen: 'AMG00220', closingYen: 'AMG00420'};
const SPARE_LIABILITY = {name: 'AMG00470', openingYen: 'AMG00570', closingYen: 'AMG00700'};

function row(name: string, amounts: Columns, openingTag: string, closingTag: string): Row {
  return {name, ...amounts, tags: {openingYen: openingTag, closingYen: closingTag}};
}

function closingRow(name: string, closingYen: number, tag: string): Row {
  return {name, closingYen, tags: {closingYen: tag}};
}

function rowsOf(sheet: BlueBalanceSheet, profitYen: number, chart: Chart) {
  const nameOf = (id: string) => boxOf(chart.get(id), 'blue')?.name.ja ?? '';
  return {
    assets: BLUE_ASSETS.map((id, n) =>
      row(nameOf(id), sheet.assets[id], tagAfter('AMG00060', n), tagAfter('AMG00260', n)),
    ),
    drawings: closingRow('事業主貸', sheet.ownerDrawingsYen, 'AMG00430'),
    assetsTotal: row('合計', sheet.total, 'AMG00230', 'AMG00440'),
    debts: BLUE_LIABILITIES.filter(id => id !== 'badDebtReserve').map((id, n) =>
      row(nameOf(id), sheet.liabilities[id], tagAfter('AMG00510', n), tagAfter('AMG00640', n)),
    ),
    reserve: row('貸倒引当金', sheet.liabilities.badDebtReserve, 'AMG00580', 'AMG00710'),
    capital: [
      closingRow('事業主借', sheet.ownerFundsYen, 'AMG00730'),
      row('元入金', sheet.capital, 'AMG00600', 'AMG00740'),
      closingRow('青色申告特別控除\n前の所得金額', profitYen, 'AMG00750'),
    ],
    creditsTotal: row('合計', sheet.total, 'AMG00610', 'AMG00760'),
  };
}

function columnElements(rows: readonly Row[], column: keyof Columns): Elements {
  return gathered(
    rows.flatMap(({tags: {[column]: tag}, [column]: yen}) => (tag ? [[tag, yen] as const] : [])),
  );
}

function spareElements(tags: typeof SPARE_ASSET, rows: readonly SpareRow[]): Elements[] {
  return rows.map(each => tagged(tags, {...each, name: etaxText(each.name.ja, 10)}));
}

/** The last of `rows` is the total of the others and of the spare rows. */
function sumsOf(rows: readonly Row[], spare: typeof SPARE_ASSET): Sum[] {
  return (['openingYen', 'closingYen'] as const).map(column => {
    const [total = '', ...of] = rows.flatMap(({tags}) => tags[column] ?? []).reverse();
    return {total, of: [...of, spare[column]]};
  });
}

function printed({name, tags, openingYen, closingYen}: Row): Part {
  const opening = tags.openingYen ? amount(openingYen) : struck;
  return across(spread(name, {pad: 10}), opening, amount(closingYen));
}

function writtenIn(rows: readonly SpareRow[], room: number): Part[] {
  return Array.from({length: room}, (_, n) =>
    across(
      entry(rows[n]?.name.ja, {size: 8, pad: 4}),
      amount(rows[n]?.openingYen),
      amount(rows[n]?.closingYen),
    ),
  );
}

function half(title: string, {from, to}: Period, rows: Part[]): Part {
  const headings = across(
    spread('科目', {pad: 10}),
    label(`${monthDayWords(from)}（期首）`),
    label(`${monthDayWords(to)}（期末）`),
  );
  return heavy(down(spread(title, {pad: 58}), headings, ...rows));
}

/** 製造原価の計算, which only those who do cost accounting fill in. */
function manufacturingLines(spareRows: number): Lines {
  const from = (first: number, names: string[]) =>
    names.map((name, n) => emptyLine(first + n, name));
  const spare = Array<string>(spareRows).fill('');
  const costs = [
    '外注工賃',
    '電力費',
    '水道光熱費',
    '修繕費',
    '減価償却費',
    ...spare,
    '雑費',
    '計',
  ];
  const box = (n: number) => circled(6 + costs.length + n);
  // prettier-ignore
  return [
    {name: '原材料費', lines: from(1, ['期首原材料棚卸高', '原材料仕入高', '小計(①＋②)', '期末原材料棚卸高', '差引原材料費(③－④)'])},
    emptyLine(6, '労務費'),
    {name: 'その他の製造経費', lines: from(7, costs)},
    ...from(7 + costs.length, [`総製造費(⑤＋⑥＋${box(0)})`, '期首半製品・仕掛品棚卸高', `小計(${box(1)}＋${box(2)})`, '期末半製品・仕掛品棚卸高', `製品製造原価(${box(3)}－${box(4)})`]),
  ];
}

/** Page 4: 貸借対照表. */
export function balancePage({taxYear, books, closed}: BooksSource, homeWorkerYen: number): Page {
  const {period, blue} = closed;
  const {spareAssets, spareLiabilities, ownerFundsYen} = blue.balanceSheet;
  // The form has as many again under 貸倒引当金, and one more in 製造原価.
  const spareRows = spareAssetRows(taxYear);
  // Nobody paid a home worker's extra expenses, so they stand in 事業主借 and the profit is ㊸.
  const rows = rowsOf(
    {...blue.balanceSheet, ownerFundsYen: ownerFundsYen + homeWorkerYen},
    blue.profitYen - homeWorkerYen,
    books.chart,
  );
  const debits = [...rows.assets, rows.drawings, rows.assetsTotal];
  const credits = [...rows.debts, rows.reserve, ...rows.capital, rows.creditsTotal];
  const left = half('資産の部', period, [
    ...rows.assets.map(printed),
    ...writtenIn(spareAssets, spareRows),
    ...[rows.drawings, rows.assetsTotal].map(printed),
  ]);
  const right = half('負債・資本の部', period, [
    ...rows.debts.map(printed),
    ...writtenIn(spareLiabilities, SPARE_LIABILITY_ROWS),
    printed(rows.reserve),
    ...writtenIn([], spareRows),
    ...[...rows.capital, rows.creditsTotal].map(printed),
  ]);
  return {
    side: 4,
    content: {
      AMG00000: {
        AMG00010: eraDate(period.to),
        AMG00020: {
          AMG00025: spareElements(SPARE_ASSET, spareAssets),
          AMG00040: {AMG00050: monthDay(period.from), ...columnElements(debits, 'openingYen')},
          AMG00240: {AMG00250: monthDay(period.to), ...columnElements(debits, 'closingYen')},
        },
        AMG00450: {
          AMG00460: {AMG00465: spareElements(SPARE_LIABILITY, spareLiabilities)},
          AMG00490: {AMG00500: monthDay(period.from), ...columnElements(credits, 'openingYen')},
          AMG00620: {AMG00630: monthDay(period.to), ...columnElements(credits, 'closingYen')},
        },
      },
    },
    sums: [...sumsOf(debits, SPARE_ASSET), ...sumsOf(credits, SPARE_LIABILITY)],
    draw(sheet) {
      const asOf = caption(`（${eraDateWords(period.to)}現在）`, {align: 'right', ink: 'entry'});
      const onlyIf = '（原価計算を行っていない人は、記入する必要はありません。）';
      sheet.place(122, 42, 194, 22, caption('貸借対照表', {size: 14, align: 'spread'}));
      sheet.place(340, 42, 100, 22, caption('（資産負債調）', {size: 11}));
      sheet.place(418, 60, 150, 13, asOf);
      sheet.place(64, 74, 504, 472, across(left, right));
      sheet.place(614, 45, 128, 17, caption('製造原価の計算', {size: 11, align: 'spread'}));
      sheet.place(578, 61, 200, 12, caption(onlyIf, {size: 6.5, align: 'center'}));
      sheet.place(578, 74, 200, 472, amountColumn(manufacturingLines(spareRows + 1), 84));
      drawPageNumber(sheet, 4);
    },
  };
}
