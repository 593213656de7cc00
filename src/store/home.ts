import {earningsOf} from '@choba/core/home/earnings';
import {outlookOf} from '@choba/core/home/outlook';
import isEqual from 'fast-deep-equal/es6';
import {selectClosedYear} from './books';
import {selectConsumptionTax} from './consumptionTax';
import {selectSentFilings} from './filing';
import {selectHasEntries, selectToReviewCount} from './journal';
import {derive, selectChart} from './selectors';
import type {RootState} from './store';
import {selectReturn} from './taxReturn';

const selectSent = (state: RootState) => selectSentFilings(state) !== null;
// Both stay the same object while their figures do, so that a sync redraws no card.
const selectEarnings = derive([selectClosedYear, selectChart], earningsOf, isEqual);
const selectOutlook = derive([selectReturn, selectConsumptionTax, selectSent], outlookOf, isEqual);

/** All that Home shows of the open year. */
export const selectHome = derive(
  [selectEarnings, selectOutlook, selectHasEntries, selectToReviewCount],
  (earnings, outlook, hasEntries, toReview) => ({earnings, outlook, hasEntries, toReview}),
);
