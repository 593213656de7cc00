import type {Proposals} from '@choba/core/api/certificates';
import {monthOf, yearOf} from '@choba/core/dates';
import {searchKey} from '@choba/core/text';
import {yenIn} from '../../imports/files/cells';
import {bareDate, certainDate} from '../../imports/files/dateCells';
import type {TableLine} from '../../imports/files/table';
import {type NoticeLine, proposeNotice} from '../noticeLines';
import {unreadable} from '../refusals';
import {parseYearMonth} from './typedDates';

const PATIENT = '氏名';
const MONTH = '診療年月';
const CATEGORY = '診療区分';
const PROVIDER = '医療機関等名称';
const PAID = '窓口相当負担額';

function labelled({cells}: TableLine): {label: string; value: string} {
  const [label = '', first = '', ...rest] = cells.filter(Boolean);
  // An amount whose quotes were lost is split at its thousands separator.
  const value = [first, ...rest.filter(cell => /^\d{3}円?$/.test(cell))].join(',');
  return {label: searchKey(label).replace('(円)', ''), value};
}

export function isMedicalCsvLine(row: TableLine): boolean {
  return labelled(row).label === PAID;
}

type Visit = {rowNumber: number; line: Omit<NoticeLine, 'amountYen'>};

function visitFrom(value: string, rowNumber: number, patient: string): Visit {
  const date = parseYearMonth(value) ?? certainDate(bareDate(value));
  if (!date) {
    throw unreadable([rowNumber, MONTH], value);
  }
  return {rowNumber, line: {taxYear: yearOf(date), month: monthOf(date), patient, payee: ''}};
}

function refuseUnfinished(visit: Visit | null): void {
  if (visit) {
    throw unreadable([visit.rowNumber, PAID], '');
  }
}

/**
 * The portal's 医療費通知情報 download, a label and a value to a line. After the person and the
 * totals, each visit runs from its month to what was paid at the counter.
 */
export function readMedicalCsv(rows: TableLine[]): Partial<Proposals> {
  const lines: NoticeLine[] = [];
  let patient = '';
  let visit: Visit | null = null;
  for (const row of rows) {
    const {label, value} = labelled(row);
    if (label === PATIENT) {
      patient = value;
    } else if (label === MONTH) {
      refuseUnfinished(visit);
      visit = visitFrom(value, row.line, patient);
    } else if (visit && label === CATEGORY) {
      visit.line.category = value;
    } else if (visit && label === PROVIDER) {
      visit.line.payee = value;
    } else if (label === PROVIDER) {
      throw unreadable([row.line, MONTH], '');
    } else if (visit && label === PAID) {
      const amountYen = value ? yenIn(value) : null;
      if (amountYen === null) {
        throw unreadable([row.line, PAID], value);
      }
      lines.push({...visit.line, amountYen});
      visit = null;
    }
  }
  refuseUnfinished(visit);
  return proposeNotice(lines);
}
