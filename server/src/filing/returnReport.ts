import type {Stored} from '@choba/core/api/sync';
import type {Submission} from '@choba/core/records/submission';
import {type ReturnSummary, summaryOf} from '@choba/core/return/summary';
import {type TaxFiling, taxFilingsOf} from '@choba/core/submission/status';
import {notFound} from '../http/errors';
import type {Services} from '../services';
import {currentState} from '../sync/changes';
import type {Scope} from '../sync/write';
import {loadFilingFacts} from './loadFiling';

type Progress = Pick<TaxFiling, 'status'> & Pick<Submission, 'receiptNo' | 'submittedAt'>;

/** The top-level status is that of income tax. */
export type ReturnReport = Stored<'returns'> &
  Progress & {computed: ReturnSummary; consumptionTax: Progress | null};

function progressOf({status, filed, attempts}: TaxFiling): Progress {
  const told = status === 'submitted' ? filed : attempts[0];
  return {status, receiptNo: told?.receiptNo ?? null, submittedAt: told?.submittedAt ?? null};
}

/** A return's record with its figures, and how far each tax has come. Call it in a snapshot. */
export async function reportOn(
  services: Services,
  scope: Scope,
  id: string,
): Promise<ReturnReport> {
  const record = (await currentState(scope, 'returns', id)).record as Stored<'returns'> | null;
  if (!record) {
    throw notFound();
  }
  const filing = await loadFilingFacts(services, scope, record.taxYear);
  const [incomeTax, consumptionTax = null] = taxFilingsOf(filing).map(progressOf);
  return {...record, ...incomeTax!, computed: summaryOf(filing.prepared), consumptionTax};
}
