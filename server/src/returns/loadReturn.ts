import type {Books} from '@choba/core/books/books';
import type {IsoDate} from '@choba/core/dates';
import type {PreparedTaxes} from '@choba/core/filing/taxFindings';
import {gatherPapers} from '@choba/core/return/papers';
import {type PreparedReturn, prepareReturn} from '@choba/core/return/prepare';
import {prepareConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {loadBooks} from '../books/loadBooks';
import {consumptionReturnStore} from '../consumptionTax/consumptionReturnStore';
import {deductionItemStore} from '../deductions/deductionItemStore';
import type {Scope} from '../sync/write';
import {numberHolderStore} from './myNumbers';
import {returnStore, slipStore} from './stores';

async function countToReview({sql, userId}: Scope, taxYear: number): Promise<number> {
  const [row] = await sql.rows<{count: number}>(
    `SELECT count(*) FROM journal_entries
     WHERE user_id = $1 AND tax_year = $2 AND status = 'toReview'`,
    [userId, taxYear],
  );
  return row!.count;
}

/**
 * A year's return from the server's own data. Call it in a snapshot or a write, with `loaded` if
 * the books have been read already. It refuses a year that the user has not opened.
 */
export async function loadReturn(
  scope: Scope,
  taxYear: number,
  today: IsoDate,
  loaded?: Books,
): Promise<PreparedReturn> {
  const books = loaded ?? (await loadBooks(scope));
  const [slips, items, returns, entriesToReview, numberHolders] = await Promise.all([
    slipStore.list(scope),
    deductionItemStore.list(scope),
    returnStore.list(scope),
    countToReview(scope, taxYear),
    numberHolderStore.list(scope),
  ]);
  const records = {
    papers: gatherPapers(books, slips, items, taxYear, today),
    returns,
    entriesToReview,
    numbersHeld: numberHolders.map(({id}) => id),
  };
  return prepareReturn(records, today);
}

/** The same, with the consumption tax return and the books that both come from. */
export async function loadTaxes(
  scope: Scope,
  taxYear: number,
  today: IsoDate,
): Promise<PreparedTaxes & {books: Books}> {
  const books = await loadBooks(scope);
  const prepared = await loadReturn(scope, taxYear, today, books);
  const answers = await consumptionReturnStore.list(scope);
  return {books, prepared, consumption: prepareConsumptionTax(books, answers, taxYear)};
}
