import {type Books, booksOf} from '@choba/core/books/books';
import {chartOf} from '@choba/core/books/chart';
import type {YearTotals} from '@choba/core/books/totals';
import type {IsoDate} from '@choba/core/dates';
import {accountStore} from '../journal/accountStore';
import {loadTotals} from '../journal/postedLines';
import {profileStore} from '../profiles/profileStore';
import type {Scope} from '../sync/write';
import {assetStore, yearEndStore} from './stores';

/**
 * A user's books, ready for `closeYear` and `businessLines` on any of their years. Call it in a
 * snapshot or a write. `cutDate` is the day of a mid-year invoice registration.
 */
export async function loadBooks(scope: Scope, cutDate: IsoDate | null = null): Promise<Books> {
  const chart = chartOf(await accountStore.list(scope));
  const profiles = await profileStore.list(scope);
  const yearEnds = await yearEndStore.list(scope);
  const assets = await assetStore.list(scope);
  const totals = new Map<number, YearTotals>();
  for (const {taxYear} of profiles) {
    totals.set(taxYear, await loadTotals(scope, taxYear, chart, cutDate));
  }
  return booksOf({chart, profiles, yearEnds, assets}, taxYear => totals.get(taxYear)!);
}
