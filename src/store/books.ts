import {booksOf} from '@choba/core/books/books';
import {closeYear} from '@choba/core/books/closeYear';
import {totalEntries} from '@choba/core/books/totals';
import {sameItems} from '@choba/core/lists';
import {cutDateOf} from '@choba/core/records/consumptionReturn';
import {requireTaxYear, TAX_YEARS} from '@choba/core/taxYears';
import isEqual from 'fast-deep-equal/es6';
import {
  derive,
  selectAll,
  selectChart,
  selectCounted,
  selectOpenYear,
  selectToday,
} from './selectors';
import type {RootState} from './store';

/** Each year is totalled apart, and again only when one of its own entries changes. */
function totalsSelector(year: number) {
  const entries = derive(
    [selectCounted.entries],
    all => all.filter(entry => entry.taxYear === year),
    sameItems,
  );
  const cutDate = (state: RootState) =>
    cutDateOf(selectCounted.consumptionReturns(state).find(record => record.taxYear === year));
  // Syncing an entry gives it a new version but the same totals, and nothing need follow from that.
  return derive([entries, selectChart, cutDate], totalEntries, isEqual);
}

const selectTotals = derive(TAX_YEARS.map(totalsSelector), (...totals) => totals);

export const selectBooks = derive(
  [selectChart, selectCounted.assets, selectAll.profiles, selectCounted.yearEnds, selectTotals],
  (chart, assets, profiles, yearEnds, totals) =>
    booksOf(
      {chart, assets, profiles, yearEnds},
      year => totals[TAX_YEARS.indexOf(requireTaxYear(year))]!,
    ),
);

/** The open year's statements, as the books stand now. */
export const selectClosedYear = derive([selectBooks, selectOpenYear, selectToday], closeYear);
