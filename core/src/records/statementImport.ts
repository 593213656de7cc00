import {z} from 'zod';
import {STATEMENT_TYPES} from '../imports/statementFile';
import {sumBy} from '../money';
import {calendarDate, recordId, words} from '../validation';

/** What became of the rows of a file or a sync. Each row counts under one heading. */
const tallySchema = z.object({
  added: z.int(),
  /** Imported before, whether still booked or since deleted or merged. */
  known: z.int(),
  /** Known, and since altered by the institution. */
  changed: z.int(),
  setAside: z.int(),
});
export type Tally = z.infer<typeof tallySchema>;

export const EMPTY_TALLY: Tally = {added: 0, known: 0, changed: 0, setAside: 0};

export function sumTallies(tallies: readonly Tally[]): Tally {
  const total = (heading: keyof Tally) => sumBy(tallies, tally => tally[heading]);
  return {
    added: total('added'),
    known: total('known'),
    changed: total('changed'),
    setAside: total('setAside'),
  };
}

/** A file that brought in something new. */
export const statementImportSchema = z.object({
  id: recordId,
  fileName: words(200),
  type: z.enum([...STATEMENT_TYPES, 'journal']),
  /** Null for a journal. */
  accountId: recordId.nullable(),
  /** The period that it covers, which instalments of older purchases don't widen. */
  firstDate: calendarDate,
  lastDate: calendarDate,
  tally: tallySchema,
  importedAt: z.iso.datetime(),
});
export type StatementImport = z.infer<typeof statementImportSchema>;
