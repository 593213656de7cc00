import {bookedPayments} from '@choba/core/return/offers/bookedPayments';
import {offersOf} from '@choba/core/return/offers/offers';
import {derive, selectChart, selectCounted, selectInYear, selectOpenYear} from './selectors';
import type {RootState} from './store';
import {selectReturn} from './taxReturn';

const selectBooked = derive([selectCounted.entries, selectChart, selectOpenYear], bookedPayments);

/** Apart from `selectReturn`, so that neither Home nor an answer reads the journal's wording. */
export const selectOffers = derive(
  [
    selectBooked,
    selectOpenYear,
    selectInYear.deductionItems,
    selectInYear.slips,
    (state: RootState) => selectReturn(state).computed.tax.prepaid.amountYen,
    (state: RootState) => selectReturn(state).profile.locked,
  ],
  (booked, taxYear, items, slips, prepaidYen, locked) =>
    locked ? [] : offersOf(booked, {taxYear, items, slips, prepaidYen}),
);
