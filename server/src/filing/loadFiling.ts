import {NEW_RECORD} from '@choba/core/api/sync';
import {japanDate} from '@choba/core/dates';
import type {PreparedTaxes} from '@choba/core/filing/taxFindings';
import {countedTwice} from '@choba/core/review/countedTwice';
import {reviewOf} from '@choba/core/review/review';
import type {FilingFacts, WaitingDraft} from '@choba/core/submission/standing';
import {type FilingYear, loadFilingYear} from '../forms/filingYear';
import {dismissalStore} from '../journal/dismissalStore';
import {entryStore} from '../journal/entryStore';
import {loadTaxes} from '../returns/loadReturn';
import type {Services} from '../services';
import {type Scope, withSnapshot, withWrite, type Write} from '../sync/write';
import {submissionStore} from './submissionStore';

export type LoadedFiling = FilingYear & FilingFacts;

async function withProgress<Taxes extends PreparedTaxes>(
  scope: Scope,
  taxes: Taxes,
): Promise<Taxes & FilingFacts> {
  return {
    ...taxes,
    submissions: await submissionStore.list(scope, taxes.prepared.taxYear),
    drafts: await scope.sql.rows<WaitingDraft>(
      `SELECT kind, tax_year AS "taxYear", date FROM documents
       WHERE user_id = $1 AND awaiting_review`,
      [scope.userId],
    ),
    unsynced: 0,
  };
}

/** Where a year stands. It opens no file and no My Number. Call it in a snapshot or a write. */
export async function loadFilingFacts(
  {now}: Services,
  scope: Scope,
  taxYear: number,
): Promise<FilingFacts> {
  return withProgress(scope, await loadTaxes(scope, taxYear, japanDate(now())));
}

/** The same, with all that its forms are made from. */
export async function loadFiling(
  services: Services,
  scope: Scope,
  taxYear: number,
): Promise<LoadedFiling> {
  return withProgress(scope, await loadFilingYear(services, scope, taxYear));
}

/** The same again, with a review of the whole journal, which takes longer than all the rest. */
export async function loadReviewedFiling(
  services: Services,
  scope: Scope,
  taxYear: number,
): Promise<LoadedFiling> {
  const filing = await loadFiling(services, scope, taxYear);
  const records = {
    books: filing.books,
    // A version matters only for saving a decision, and none is made here.
    entries: (await entryStore.list(scope)).map(entry => ({version: NEW_RECORD, ...entry})),
    dismissals: await dismissalStore.list(scope),
  };
  return {...filing, countedTwice: countedTwice(reviewOf(records, taxYear), taxYear)};
}

async function changeCount({sql, userId}: Scope): Promise<number | undefined> {
  const [user] = await sql.rows<{count: number}>(
    'SELECT change_counter AS count FROM users WHERE id = $1',
    [userId],
  );
  return user?.count;
}

/** A write on the reviewed year. It is read before the lock, and under it only if it has changed since. */
export async function withFiling<T>(
  services: Services,
  userId: string,
  taxYear: number,
  work: (write: Write, filing: LoadedFiling) => Promise<T>,
): Promise<T> {
  const seen = await withSnapshot(services, userId, async scope => ({
    changes: await changeCount(scope),
    filing: await loadReviewedFiling(services, scope, taxYear),
  }));
  return withWrite(services, userId, async write => {
    const unchanged = (await changeCount(write)) === seen.changes;
    return work(
      write,
      unchanged ? seen.filing : await loadReviewedFiling(services, write, taxYear),
    );
  });
}
