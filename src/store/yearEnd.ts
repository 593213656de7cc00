import {unregistered} from '@choba/core/books/assets/purchases';
import {debtorsOf} from '@choba/core/books/deposits';
import {newYearEnd, type YearEnd} from '@choba/core/records/yearEnd';
import {selectBooks, selectClosedYear} from './books';
import {useAppSelector, useWorkspace} from './hooks';
import {derive, selectAll, selectChart, selectInYear, selectOpenYear} from './selectors';

/** The open year's answers as stored, with those that "doesn't apply" has set aside. */
export const selectYearEnd = derive(
  [selectInYear.yearEnds, selectBooks, selectOpenYear],
  ([stored], {years}, taxYear): YearEnd =>
    stored ?? newYearEnd(taxYear, years.findLast(year => year.taxYear < taxYear)?.yearEnd),
);

export const selectUnregistered = derive(
  [selectInYear.entries, selectAll.assets, selectChart],
  (entries, assets, chart) => unregistered(entries, assets, chart),
);

export const selectDebtors = derive([selectClosedYear], closed => debtorsOf(closed.unpaidSales));

/** Saves a change to the very latest answers, so that one step never undoes another. */
export function useChangeYearEnd(): (change: (record: YearEnd) => YearEnd) => Promise<void> {
  const workspace = useWorkspace();
  const record = useAppSelector(selectYearEnd);
  return change => workspace.update('yearEnds', record.id, held => change(held ?? record));
}
