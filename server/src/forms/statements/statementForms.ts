import type {IncomeTax} from '@choba/core/tax/income/compute';
import type {FilledForm} from '../form';
import type {BooksSource} from '../source';

/** 青色申告決算書 or 収支内訳書, as the year's return type has it. */
export function statementForms(_source: BooksSource, _incomeTax: IncomeTax): FilledForm[] {
  return [];
}
