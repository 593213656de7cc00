import {NEW_RECORD} from '@choba/core/api/sync';
import {habitsOf} from '@choba/core/books/entryForm/habits';
import {firstMonthShown} from '@choba/core/books/journalList';
import type {DocumentKind} from '@choba/core/records/document';
import type {JournalEntry} from '@choba/core/records/entry';
import {
  derive,
  selectAll,
  selectChart,
  selectInYear,
  selectOpenYear,
  selectToday,
} from './selectors';
import type {RootState} from './store';

const SCANNED_FOR_BOOKS: readonly DocumentKind[] = ['receipt', 'invoice', 'bill'];

export const selectHabits = derive([selectAll.entries, selectChart], habitsOf);

export const selectFirstMonth = derive(
  [selectInYear.entries, selectOpenYear, selectToday],
  firstMonthShown,
);

/** The open year's imports and scan drafts that wait in To review. */
export const selectToReviewCount = derive(
  [selectInYear.entries, selectAll.documents, selectOpenYear],
  (entries, documents, year) =>
    entries.filter(entry => entry.status === 'toReview').length +
    documents.filter(
      ({awaitingReview, taxYear, kind}) =>
        awaitingReview && taxYear === year && SCANNED_FOR_BOOKS.includes(kind),
    ).length,
);

/** The entry that was last added on this device, until the server has it. */
export function selectJustAdded({data}: RootState): JournalEntry | undefined {
  return data.outbox.findLast(
    ({collection, basedOn, record}) => collection === 'entries' && basedOn === NEW_RECORD && record,
  )?.record as JournalEntry | undefined;
}
