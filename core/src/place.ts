import type {JournalFilter} from './books/journalFilter';
import type {Text} from './text';

/** Somewhere in the app that a figure comes from, or where a problem is put right. */
export type Place =
  | {at: 'journal'; filter: JournalFilter}
  | {at: 'entry' | 'slip' | 'deductionItem' | 'asset'; id: string}
  | {at: 'wizard' | 'yearEnd' | 'consumptionTax'; step?: string}
  | {at: 'review' | 'deductions' | 'profile' | 'myNumbers' | 'sync' | 'filing'};

/** Something that the user should look at. A blocking one stops filing. */
export type Finding = {
  /** Stable and unique within a year, such as `unanswered:spouse`. */
  id: string;
  severity: 'blocking' | 'warning' | 'notice';
  message: Text;
  fix?: Place;
};
