import type {JournalFilter} from './books/journalFilter';

/** Somewhere in the app that a figure comes from, or where a problem is put right. */
export type Place =
  | {at: 'journal'; filter: JournalFilter}
  | {at: 'entry' | 'slip' | 'deductionItem' | 'asset'; id: string}
  | {at: 'wizard' | 'yearEnd' | 'consumptionTax'; step?: string}
  | {at: 'review' | 'deductions' | 'profile' | 'myNumbers' | 'sync' | 'filing'};
