import type {InputOf} from '@choba/core/api/collections';
import {yearId} from '@choba/core/records/profile';
import {blankReturn, type TaxReturn} from '@choba/core/records/taxReturn';
import {gatherPapers} from '@choba/core/return/papers';
import {type PreparedReturn, prepareReturn} from '@choba/core/return/prepare';
import {useCallback} from 'react';
import {selectBooks, selectClosedYear} from './books';
import {useAppSelector, useWorkspace} from './hooks';
import {derive, selectAll, selectCounted, selectOpenYear, selectToday} from './selectors';

/** Kept apart from the answers, so that answering never closes the books again. */
const selectPapers = derive(
  [
    selectBooks,
    selectCounted.slips,
    selectCounted.deductionItems,
    selectOpenYear,
    selectToday,
    selectClosedYear,
  ],
  gatherPapers,
);

const selectEntriesToReview = derive(
  [selectCounted.entries, selectOpenYear],
  (entries, year) =>
    entries.filter(entry => entry.taxYear === year && entry.status === 'toReview').length,
);

/** The open year's income tax return, as the records stand now. */
export const selectReturn = derive(
  [
    selectPapers,
    selectCounted.returns,
    selectEntriesToReview,
    selectAll.numberHolders,
    selectToday,
  ],
  (papers, returns, entriesToReview, holders, today) =>
    prepareReturn(
      {papers, returns, entriesToReview, numbersHeld: holders.map(({id}) => id)},
      today,
    ),
);

export function useReturn(): PreparedReturn {
  return useAppSelector(selectReturn);
}

/** Gives the fields to replace, from the record's very latest state. */
export type ReturnChange = (record: TaxReturn) => Partial<InputOf<'returns'>>;

/** Saves a change to the open year's return, starting its record if there is none. */
export function useChangeReturn(): (change: ReturnChange) => Promise<void> {
  const workspace = useWorkspace();
  const year = useAppSelector(selectOpenYear);
  return useCallback(
    change =>
      workspace.update('returns', yearId(year), held => {
        const record = held ?? blankReturn(year);
        return {...record, ...change(record)};
      }),
    [workspace, year],
  );
}
