import {prepareConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {selectBooks} from './books';
import {derive, selectCounted, selectOpenYear} from './selectors';

/** The open year's consumption tax, as the books and answers stand now. */
export const selectConsumptionTax = derive(
  [selectBooks, selectCounted.consumptionReturns, selectOpenYear],
  prepareConsumptionTax,
);
