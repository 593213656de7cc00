import type {FilingFacts} from '@choba/core/submission/standing';
import {type TaxFiling, taxFilingsOf} from '@choba/core/submission/status';
import {selectConsumptionTax} from './consumptionTax';
import {selectDrafts} from './documents';
import {selectCountedTwice} from './review';
import {derive, selectAll, selectOpenYear} from './selectors';
import type {RootState} from './store';
import {selectReturn} from './taxReturn';

/** Only a change that is known to be a later year's cannot alter the open year's return. */
const selectUnsynced = derive(
  [(state: RootState) => state.data.outbox, selectOpenYear],
  (outbox, year) =>
    outbox.filter(({record}) => !(record && 'taxYear' in record && record.taxYear > year)).length,
);

export const selectFilingFacts = derive(
  [
    selectReturn,
    selectConsumptionTax,
    selectAll.submissions,
    selectDrafts,
    selectUnsynced,
    selectCountedTwice,
  ],
  (prepared, consumption, submissions, drafts, unsynced, countedTwice): FilingFacts => ({
    prepared,
    consumption,
    submissions,
    drafts,
    unsynced,
    countedTwice,
  }),
);

/** Each tax of the open year, with its status and pre-check. */
export const selectTaxFilings = derive([selectFilingFacts], taxFilingsOf);

/** Null until something has been sent, which spares Home the pre-check. */
export function selectSentFilings(state: RootState): TaxFiling[] | null {
  const sent = selectAll.submissions(state).some(({taxYear}) => taxYear === selectOpenYear(state));
  return sent ? selectTaxFilings(state) : null;
}
