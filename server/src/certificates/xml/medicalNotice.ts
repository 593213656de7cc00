import type {Proposals} from '@choba/core/api/certificates';
import {proposeNotice, undatedNote} from '../noticeLines';
import {monthAt, rowsAt, textAt, yearAt, yenAt} from './fields';
import type {XmlElement} from './parseXml';

/** TEG700: 医療費通知. */
export function readMedicalNotice(root: XmlElement, openYear: number): Partial<Proposals> {
  const insured = textAt(root, 'WBA00000');
  const rows = rowsAt(root, 'WBD00010').filter(row => yenAt(row, 'WBD00050') !== 0);
  const years = rows.map(row => yearAt(row, 'WBD00030'));
  const {items, notes} = proposeNotice(
    rows.map((row, n) => ({
      taxYear: years[n] ?? openYear,
      month: monthAt(row, 'WBD00030'),
      patient: textAt(row, 'WBD00020') || insured,
      payee: textAt(row, 'WBD00040'),
      amountYen: yenAt(row, 'WBD00050'),
    })),
  );
  return {items, notes: [...notes, ...undatedNote(years.filter(year => !year).length, openYear)]};
}
