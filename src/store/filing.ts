import type {FilingFacts} from '@choba/core/submission/standing';
import {taxFilingsOf} from '@choba/core/submission/status';
import {selectConsumptionTax} from './consumptionTax';
import {selectDrafts} from './documents';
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
  [selectReturn, selectConsumptionTax, selectAll.submissions, selectDrafts, selectUnsynced],
  (prepared, consumption, submissions, drafts, unsynced): FilingFacts => ({
    prepared,
    consumption,
    submissions,
    drafts,
    unsynced,
  }),
);

/** Each tax of the open year, with its status and pre-check. */
export const selectTaxFilings = derive([selectFilingFacts], taxFilingsOf);
