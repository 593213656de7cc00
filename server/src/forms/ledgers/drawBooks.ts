import type {JournalEntry} from '@choba/core/records/entry';
import type {Pdf} from '../pdf/pdf';
import type {BooksSource} from '../source';

/** 仕訳帳. `journal` is what `journalBook` gives. */
export async function drawJournal(
  pdf: Pdf,
  _source: BooksSource,
  _journal: readonly JournalEntry[],
): Promise<void> {
  pdf.page();
}

/** 総勘定元帳 */
export async function drawGeneralLedger(
  pdf: Pdf,
  _source: BooksSource,
  _journal: readonly JournalEntry[],
): Promise<void> {
  pdf.page();
}
