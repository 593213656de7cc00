import {prepareConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {selectBooks} from './books';
import {derive, selectAll, selectOpenYear} from './selectors';

/** The open year's consumption tax, as the books and answers stand now. */
export const selectConsumptionTax = derive(
  [selectBooks, selectAll.consumptionReturns, selectOpenYear],
  prepareConsumptionTax,
);
