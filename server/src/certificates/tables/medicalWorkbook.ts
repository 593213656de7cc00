import type {Proposals} from '@choba/core/api/certificates';
import {groupBy} from '@choba/core/lists';
import {type DeductionItem, MEDICAL_KINDS} from '@choba/core/records/deductionItem';
import {refuseField} from '@choba/core/refusal';
import {searchKey, text} from '@choba/core/text';
import {cellAt, yenIn} from '../../imports/files/cells';
import type {TableLine} from '../../imports/files/table';
import {undatedNote} from '../noticeLines';
import {proposeItem} from '../proposals';
import {limitRows, unreadable} from '../refusals';
import {type WhenPaid, whenPaid} from './typedDates';

const HEADINGS = {
  patient: '医療を受けた人',
  payee: '病院・薬局などの名称',
  /** Spans four columns, in the order of `MEDICAL_KINDS`. */
  kinds: '医療費の区分',
  paid: '支払った医療費の金額',
  reimbursed: '左のうち、補填される金額',
  date: '支払年月日',
};
type Column = keyof typeof HEADINGS;

type Bill = Pick<
  DeductionItem,
  'patient' | 'payee' | 'medicalKind' | 'amountYen' | 'reimbursedYen'
> &
  WhenPaid & {line: number};

const DITTO = /^(〃|々|同上)$/;

function columnOf(row: readonly string[], column: Column): number {
  const heading = searchKey(HEADINGS[column]);
  return row.findIndex(
    cell => cell.length >= heading.length && searchKey(cell).startsWith(heading),
  );
}

export function isWorkbookHeader({cells}: TableLine): boolean {
  return columnOf(cells, 'patient') >= 0;
}

function columnsOf({line, cells}: TableLine): Record<Column, number> {
  const entries = (Object.keys(HEADINGS) as Column[]).map(column => {
    const at = columnOf(cells, column);
    if (at < 0 && column !== 'date') {
      throw unreadable([line, HEADINGS[column]], '');
    }
    return [column, at];
  });
  return Object.fromEntries(entries);
}

function withDittosFilled(rows: TableLine[]): TableLine[] {
  let above: string[] = [];
  return rows.map(({line, cells}) => {
    const filled = cells.map((cell, column) => (DITTO.test(cell) ? (above[column] ?? '') : cell));
    above = filled.some(Boolean) ? filled : above;
    return {line, cells: filled};
  });
}

function billOn({line, cells}: TableLine, at: Record<Column, number>, openYear: number): Bill[] {
  const cell = (column: Column, offset = 0) => cellAt(cells, at[column] + offset);
  const fault = (column: Column) => unreadable([line, HEADINGS[column]], cell(column));
  const amountIn = (column: Column) => {
    const amount = yenIn(cell(column));
    if (amount === null || amount < 0) {
      throw fault(column);
    }
    return amount;
  };
  const isBlank = !cell('paid') && !cell('payee') && !yenIn(cell('reimbursed'));
  const isHeading = /桁以内|医療費/.test(cell('paid'));
  if (isBlank || isHeading || cells.some(each => /^(?:[合小総]?計|total)$/.test(searchKey(each)))) {
    return [];
  }
  if (cell('paid') ? !cell('payee') : !amountIn('reimbursed')) {
    throw fault(cell('paid') ? 'payee' : 'paid');
  }
  const when = whenPaid(cell('date'), openYear);
  if (!when) {
    throw fault('date');
  }
  const bill = {
    patient: cell('patient'),
    payee: cell('payee'),
    medicalKind: MEDICAL_KINDS.find((_, offset) => cell('kinds', offset)) ?? null,
    amountYen: amountIn('paid'),
    reimbursedYen: amountIn('reimbursed'),
    line,
    ...when,
  };
  return bill.amountYen > 0 || bill.reimbursedYen > 0 ? [bill] : [];
}

/** A payout comes off the bill that it was for (タックスアンサー No.1120), so it needs that bill. */
function withPayoutsJoined(rows: Bill[]): Bill[] {
  const bills = rows.filter(row => row.amountYen > 0).map(bill => ({...bill}));
  const visitOf = ({patient, payee}: Bill) => searchKey(`${patient}|${payee}`);
  const visits = groupBy(bills, visitOf);
  for (const payout of rows.filter(row => row.amountYen === 0)) {
    const [bill, another] = visits.get(visitOf(payout)) ?? [];
    if (!bill || another) {
      throw refuseField(
        'file',
        text(
          `${payout.line}行目の補填される金額が、どの医療費のものか分かりません。対象の医療費と同じ行に入力してください`,
          `It is unclear which bill the reimbursement in row ${payout.line} is for. Put it on that bill’s row`,
        ),
      );
    }
    bill.reimbursedYen += payout.reimbursedYen;
  }
  return bills;
}

/** The National Tax Agency's 医療費集計フォーム. It names no year, and its dates are optional. */
export function readMedicalWorkbook(
  header: TableLine,
  rows: TableLine[],
  openYear: number,
): Partial<Proposals> {
  const columns = columnsOf(header);
  const filled = withDittosFilled(rows.filter(row => row.line > header.line));
  const bills = withPayoutsJoined(filled.flatMap(row => billOn(row, columns, openYear)));
  limitRows(bills.length);

  const byYear = groupBy(bills, bill => bill.year);
  const usualYear = [...byYear].find(([, own]) => own.length > bills.length / 2)?.[0] ?? openYear;
  const items = bills.map(({year, ...bill}) =>
    proposeItem(['workbook', bill.patient, bill.paidDate], {
      ...bill,
      kind: 'medical',
      taxYear: year ?? usualYear,
    }),
  );
  return {items, notes: undatedNote(byYear.get(null)?.length ?? 0, usualYear)};
}
