import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import type {FilledForm} from '../form';
import type {BooksSource} from '../source';

/** The consumption tax return and its schedules. None while there is nothing to draw. */
export function consumptionForms(_source: BooksSource, _tax: ConsumptionTax): FilledForm[] {
  return [];
}
