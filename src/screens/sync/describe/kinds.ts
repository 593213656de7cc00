import type {Collection, RecordOf} from '@choba/core/api/collections';
import {assets, yearEnds} from './books';
import {consumptionReturns} from './consumptionTax';
import {deductionItems, slips} from './deductions';
import {submissions} from './filing';
import {accounts, dismissals, documents, entries} from './journal';
import type {Kind} from './kind';
import {profiles} from './profile';
import {returns} from './taxReturn';

/** Null for those that only the server writes, which are never in the outbox. */
const KINDS: {[C in Collection]: Kind<RecordOf<C>> | null} = {
  profiles,
  accounts,
  entries,
  assets,
  yearEnds,
  deductionItems,
  slips,
  returns,
  consumptionReturns,
  documents,
  dismissals,
  submissions,
  connections: null,
  imports: null,
  numberHolders: null,
};

export function kindOf(collection: Collection): Kind<RecordOf<Collection>> {
  const kind = KINDS[collection];
  if (!kind) {
    throw new Error(`A device does not write ${collection}`);
  }
  return kind as Kind<RecordOf<Collection>>;
}
