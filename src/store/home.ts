import {earningsOf} from '@choba/core/home/earnings';
import {outlookOf} from '@choba/core/home/outlook';
import {selectClosedYear} from './books';
import {selectConsumptionTax} from './consumptionTax';
import {selectToReviewCount} from './journal';
import {derive, selectChart, selectInYear} from './selectors';
import type {RootState} from './store';
import {selectReturn} from './taxReturn';

const selectEarnings = derive([selectClosedYear, selectChart], earningsOf);
const selectOutlook = derive([selectReturn, selectConsumptionTax], outlookOf);
const selectHasEntries = (state: RootState) => selectInYear.entries(state).length > 0;

/** All that Home shows of the open year. */
export const selectHome = derive(
  [selectEarnings, selectOutlook, selectHasEntries, selectToReviewCount],
  (earnings, outlook, hasEntries, toReview) => ({earnings, outlook, hasEntries, toReview}),
);
