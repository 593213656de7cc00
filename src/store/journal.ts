import {NEW_RECORD} from '@choba/core/api/sync';
import {habitsOf} from '@choba/core/books/entryForm/habits';
import {firstMonthShown} from '@choba/core/books/journalList';
import {sameItems} from '@choba/core/lists';
import {yearOf} from '@choba/core/dates';
import type {JournalEntry} from '@choba/core/records/entry';
import {selectScanDrafts} from './documents';
import {
  derive,
  selectAll,
  selectChart,
  selectInYear,
  selectOpenYear,
  selectToday,
} from './selectors';
import type {RootState} from './store';

export const selectHabits = derive([selectAll.entries, selectChart], habitsOf);

export const selectFirstMonth = derive(
  [selectInYear.entries, selectOpenYear, selectToday],
  firstMonthShown,
);

/** Drafts scanned in the open year, so that a misread date hides none, and those dated in it. */
export const selectDraftsOfYear = derive(
  [selectScanDrafts, selectOpenYear],
  (drafts, year) =>
    drafts.filter(({taxYear, date}) => taxYear === year || (date && yearOf(date) === year)),
  sameItems,
);

/** The open year's imports and scan drafts that wait in To review. */
export const selectToReviewCount = derive(
  [selectInYear.entries, selectDraftsOfYear],
  (entries, drafts) => entries.filter(entry => entry.status === 'toReview').length + drafts.length,
);

/** The entry that was last added on this device, until the server has it. */
export function selectJustAdded({data}: RootState): JournalEntry | undefined {
  return data.outbox.findLast(
    ({collection, basedOn, record}) => collection === 'entries' && basedOn === NEW_RECORD && record,
  )?.record as JournalEntry | undefined;
}
