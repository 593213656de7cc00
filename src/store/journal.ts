import {NEW_RECORD} from '@choba/core/api/sync';
import {habitsOf} from '@choba/core/books/entryForm/habits';
import {type EntryTotals, entryTotals} from '@choba/core/books/headline';
import {amendDays, byDay, type Day} from '@choba/core/books/journalDays';
import {firstMonthShown} from '@choba/core/books/journalList';
import {type IsoDate, yearOf} from '@choba/core/dates';
import {sameItems} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import type {JournalEntry} from '@choba/core/records/entry';
import {rememberingEach} from '@choba/core/remembering';
import {selectScanDrafts} from './documents';
import type {Pending} from './replica/data';
import {latestChanges, type Local} from './replica/view';
import {
  derive,
  selectAll,
  selectChart,
  selectOpenYear,
  selectPending,
  selectStanding,
  selectToday,
} from './selectors';
import type {RootState} from './store';

export const selectHabits = derive([selectAll.entries, selectChart], habitsOf);

const selectSynced = (state: RootState) => state.data.records.entries;

const inYear = (entries: (Local<'entries'> | undefined)[], year: number) =>
  entries.filter((entry): entry is Local<'entries'> => entry?.taxYear === year);

const selectSyncedDays = derive([selectSynced, selectOpenYear], (synced, year) =>
  byDay(inYear([...synced.values()], year)),
);

/** A save changes only the outbox, and so costs one day's work however long the year is. */
function daysUnder(selectChanges: (state: RootState) => readonly Pending[]) {
  return derive(
    [selectSyncedDays, selectSynced, selectChanges, selectOpenYear],
    (days, synced, changes, year) => {
      const latest = latestChanges<'entries'>(changes);
      const replaced = Array.from(latest.keys(), id => synced.get(id));
      return amendDays(days, inYear([...latest.values()], year), inYear(replaced, year));
    },
  );
}

/** The open year as the Journal lists it. */
export const selectDays = daysUnder(selectPending.entries);

const selectTotaller = derive([selectChart], chart =>
  rememberingEach((day: Day) => entryTotals(day.entries, chart)),
);

/** Each day's totals, for the calendar. */
export const selectTotalsOn = derive(
  [daysUnder(selectStanding.entries), selectTotaller],
  (days, totalsOf) => {
    const dated = new Map(days.map(day => [day.date, day]));
    return (date: IsoDate): EntryTotals | undefined => {
      const day = dated.get(date);
      return day && totalsOf(day);
    };
  },
);

export const selectHasEntries = (state: RootState): boolean => selectDays(state).length > 0;

export const selectFirstMonth = derive([selectDays, selectOpenYear, selectToday], firstMonthShown);

/** Drafts scanned in the open year, so that a misread date hides none, and those dated in it. */
export const selectDraftsOfYear = derive(
  [selectScanDrafts, selectOpenYear],
  (drafts, year) =>
    drafts.filter(({taxYear, date}) => taxYear === year || (date && yearOf(date) === year)),
  sameItems,
);

/** The open year's imports and scan drafts that wait in To review. */
export const selectToReviewCount = derive(
  [selectDays, selectDraftsOfYear],
  (days, drafts) => sumBy(days, day => day.toReview) + drafts.length,
);

/** The entry that was last added on this device, until the server has it. */
export function selectJustAdded({data}: RootState): JournalEntry | undefined {
  return data.outbox.findLast(
    ({collection, basedOn, record}) => collection === 'entries' && basedOn === NEW_RECORD && record,
  )?.record as JournalEntry | undefined;
}
