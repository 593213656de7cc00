import {closeYear} from '@choba/core/books/closeYear';
import {journalBook} from '@choba/core/books/ledger';
import type {IsoDate} from '@choba/core/dates';
import {
  DONATION_KIND_NAMES,
  KIND_NAMES,
  MEDICAL_KIND_NAMES,
  SCHEME_NAMES,
} from '@choba/core/deductions/itemNames';
import {SLIP_BOXES, type SlipBox} from '@choba/core/deductions/slipBoxes';
import {sortBy} from '@choba/core/lists';
import type {DeductionItem} from '@choba/core/records/deductionItem';
import type {WithholdingSlip} from '@choba/core/records/slip';
import {stringify} from 'csv-stringify/sync';
import {loadBooks} from '../../books/loadBooks';
import {deductionItemStore} from '../../deductions/deductionItemStore';
import {guarded} from '../../imports/files/journal/ownFormat';
import {journalCsv} from '../../imports/files/writeJournal';
import {entryStore} from '../../journal/entryStore';
import {slipStore} from '../../returns/stores';
import type {Scope} from '../../sync/write';
import type {AddFile} from './writeZip';

type Column<Row> = [heading: string, cellOf: (row: Row) => string | number | null | undefined];

const dateOf = (item: DeductionItem) => item.paidDate ?? item.donationDate ?? '';

const ITEM_COLUMNS: Column<DeductionItem>[] = [
  ['種類', ({kind}) => KIND_NAMES[kind].ja],
  ['日付', item => dateOf(item).replaceAll('-', '/')],
  ['支払先', item => item.payee],
  ['支払先の所在地', item => item.payeeAddress],
  ['金額', item => item.amountYen],
  ['補てんされる金額', item => item.reimbursedYen],
  ['医療を受けた人', item => item.patient],
  ['医療費の区分', ({medicalKind}) => medicalKind && MEDICAL_KIND_NAMES[medicalKind].ja],
  ['医療費通知の診療月', item => item.notice?.month],
  ['医療費通知の金額', item => item.notice?.listedYen],
  ['医薬品の名称', item => item.medicines],
  ['寄附先の種類', ({donationKind}) => donationKind && DONATION_KIND_NAMES[donationKind].ja],
  ['保険料・掛金の種類', ({scheme}) => scheme && SCHEME_NAMES[scheme].ja],
];

const SLIP_COLUMNS: Column<WithholdingSlip>[] = [
  ['支払者', slip => slip.payer],
  ['支払者の所在地', slip => slip.payerAddress],
  ['種別', slip => slip.payKind],
  ['年末調整', slip => (slip.yearEndAdjusted ? '済' : '未済')],
  ...(Object.keys(SLIP_BOXES) as SlipBox[]).map((box): Column<WithholdingSlip> => [
    SLIP_BOXES[box].ja,
    slip => slip[box],
  ]),
  ['摘要', slip => slip.remarks],
];

/** Without the byte-order mark, Japanese Excel reads the file as Shift_JIS. */
function tableCsv<Row>(columns: readonly Column<Row>[], rows: readonly Row[]): string {
  return stringify(
    [
      columns.map(([heading]) => heading),
      ...rows.map(row => columns.map(([, cellOf]) => cellOf(row))),
    ],
    {bom: true, record_delimiter: 'windows', quoted_string: true, cast: {string: guarded}},
  );
}

/** Three tables for each year, of which one year's are in memory at a time. */
export async function addCsvFiles(add: AddFile, scope: Scope, today: IsoDate): Promise<void> {
  const books = await loadBooks(scope);
  for (const {taxYear} of books.years) {
    const entries = await entryStore.list(scope, taxYear);
    const booked = journalBook(entries, closeYear(books, taxYear, today).derivedEntries);
    const waiting = entries.filter(entry => entry.status === 'toReview');
    const journal = sortBy([...booked, ...waiting], entry => entry.date);
    await add(`${taxYear}/journal.csv`, journalCsv(journal, books.chart));

    const items = sortBy(
      await deductionItemStore.list(scope, taxYear),
      item => item.kind + dateOf(item),
    );
    await add(`${taxYear}/deductions.csv`, [tableCsv(ITEM_COLUMNS, items)]);
    const slips = await slipStore.list(scope, taxYear);
    await add(`${taxYear}/withholding-slips.csv`, [tableCsv(SLIP_COLUMNS, slips)]);
  }
}
