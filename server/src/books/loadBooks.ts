import {type Books, booksOf} from '@choba/core/books/books';
import {chartOf} from '@choba/core/books/chart';
import type {YearTotals} from '@choba/core/books/totals';
import {cutDateOf} from '@choba/core/records/consumptionReturn';
import {consumptionReturnStore} from '../consumptionTax/consumptionReturnStore';
import {accountStore} from '../journal/accountStore';
import {loadTotals} from '../journal/postedLines';
import {profileStore} from '../profiles/profileStore';
import type {Scope} from '../sync/write';
import {assetStore, yearEndStore} from './stores';

/**
 * A user's books, ready for `closeYear` and `businessLines` on any of their years. Call it in a
 * snapshot or a write.
 */
export async function loadBooks(scope: Scope): Promise<Books> {
  const [accounts, profiles, yearEnds, assets, returns] = await Promise.all([
    accountStore.list(scope),
    profileStore.list(scope),
    yearEndStore.list(scope),
    assetStore.list(scope),
    consumptionReturnStore.list(scope),
  ]);
  const chart = chartOf(accounts);
  const totals = new Map<number, YearTotals>();
  for (const {taxYear} of profiles) {
    const cutDate = cutDateOf(returns.find(each => each.taxYear === taxYear));
    totals.set(taxYear, await loadTotals(scope, taxYear, chart, cutDate));
  }
  return booksOf({chart, profiles, yearEnds, assets}, taxYear => totals.get(taxYear)!);
}
