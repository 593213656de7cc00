import {NEW_RECORD} from '@choba/core/api/sync';
import {japanDate} from '@choba/core/dates';
import type {TaxKind} from '@choba/core/filing/printouts';
import type {PreparedTaxes} from '@choba/core/filing/taxFindings';
import {type Finding, isBlocking} from '@choba/core/finding';
import type {SubmissionWay} from '@choba/core/records/submission';
import {Refusal} from '@choba/core/refusal';
import {countedTwice} from '@choba/core/review/countedTwice';
import {reviewOf} from '@choba/core/review/review';
import {precheck, UNDER_WAY} from '@choba/core/submission/precheck';
import {type FilingFacts, standingOf, type WaitingDraft} from '@choba/core/submission/standing';
import {text} from '@choba/core/text';
import {loadBooks} from '../books/loadBooks';
import {type FilingYear, loadFilingYear} from '../forms/filingYear';
import {dismissalStore} from '../journal/dismissalStore';
import {entryStore} from '../journal/entryStore';
import {loadTaxes} from '../returns/loadReturn';
import type {Services} from '../services';
import type {Scope} from '../sync/write';
import {submissionStore} from './submissionStore';

export type LoadedFiling = FilingYear & FilingFacts;

const FILED_MEANWHILE = text(
  'この申告の提出状況が変わっています。前の画面に戻って確認してください',
  'This return’s filing has changed meanwhile. Go back to see where it stands',
);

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

async function findCountedTwice(scope: Scope, taxYear: number): Promise<Finding[]> {
  const records = {
    books: await loadBooks(scope),
    // A version matters only for saving a decision, and none is made here.
    entries: (await entryStore.list(scope)).map(entry => ({...entry, version: NEW_RECORD})),
    dismissals: await dismissalStore.list(scope),
  };
  return countedTwice(reviewOf(records, taxYear), taxYear);
}

/** The same, with all that its forms are made from and a review of the whole journal. */
export async function loadFiling(
  services: Services,
  scope: Scope,
  taxYear: number,
): Promise<LoadedFiling> {
  const filing = await withProgress(scope, await loadFilingYear(services, scope, taxYear));
  return {...filing, countedTwice: await findCountedTwice(scope, taxYear)};
}

/** The pre-check again, on the server's own data. The refusal's fields hold every reason, by id. */
export function requireUnblocked(filing: FilingFacts, tax: TaxKind, way: SubmissionWay): void {
  const blockers = precheck(filing, tax, way).filter(isBlocking);
  if (blockers[0]) {
    const reasons = Object.fromEntries(blockers.map(({id, message}) => [id, message]));
    throw new Refusal('invalid', blockers[0].message, reasons);
  }
}

/** Refuses a second tap or a second device, which has not yet seen what the first one did. */
export function requireUpToDate(filing: FilingFacts, tax: TaxKind, replaces: string | null): void {
  const {underWay, filed} = standingOf(filing, tax);
  if (underWay) {
    throw new Refusal('conflict', UNDER_WAY);
  }
  if ((filed?.id ?? null) !== replaces) {
    throw new Refusal('conflict', FILED_MEANWHILE);
  }
}
