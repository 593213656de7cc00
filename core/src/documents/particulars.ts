import type {DeductionItem} from '../records/deductionItem';
import type {Particulars} from '../records/document';
import {type JournalEntry, sideTotal} from '../records/entry';
import type {WithholdingSlip} from '../records/slip';
import {fitWords} from '../validation';
import type {PaperReading} from './paperReading';
import type {ScanReading} from './scanReading';

/** The collections whose records can link to a document. */
export const LINKING_COLLECTIONS = ['entries', 'deductionItems', 'slips'] as const;
export type LinkingCollection = (typeof LINKING_COLLECTIONS)[number];
export type LinkingRecord = JournalEntry | DeductionItem | WithholdingSlip;

export function particularsOf(
  record: LinkingRecord | Omit<DeductionItem, 'amountYen'>,
): Particulars {
  if ('lines' in record) {
    const vendor = record.counterparty || fitWords(record.description, 100);
    return {date: record.date, amountYen: sideTotal(record.lines, 'debit'), vendor};
  }
  if ('payer' in record) {
    return {date: null, amountYen: record.grossPayYen, vendor: record.payer};
  }
  return {
    date: record.paidDate ?? record.donationDate,
    amountYen: 'amountYen' in record ? record.amountYen : null,
    vendor: record.payee,
  };
}

export function particularsRead(reading: ScanReading | PaperReading): Particulars {
  return 'account' in reading
    ? {date: reading.date, amountYen: reading.total, vendor: reading.vendor ?? ''}
    : particularsOf(reading.items[0] ?? reading.slips[0] ?? reading.unfinished!);
}
