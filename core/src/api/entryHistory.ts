import {z} from 'zod';
import type {JournalEntry} from '../records/entry';
import {recordId, taxYear} from '../validation';

export const ENTRY_HISTORY_PATH = '/entry-history';

export const historyQuerySchema = z.object({
  taxYear: z.coerce.number().pipe(taxYear).optional(),
  entryId: recordId.optional(),
  /** The `next` of the page before. */
  before: z.coerce.number().int().min(1).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

/** 訂正・削除の履歴: one change to a confirmed entry. */
export type EntryChange = {
  /** Counts up from 1 for each user. */
  number: number;
  changedAt: string;
  before: JournalEntry;
  /** Null when it was deleted. */
  after: JournalEntry | null;
  /** The file name of the document that this change took off the entry, if it did. */
  removedDocument: string | null;
};

/** Newest first. `next` is null on the last page. */
export type HistoryPage = {changes: EntryChange[]; next: number | null};
