import {chartOf} from '@choba/core/books/chart';
import {type IsoDate, isoDate, yearOf} from '@choba/core/dates';
import {sortBy} from '@choba/core/lists';
import type {LedgerAccount} from '@choba/core/records/account';
import type {FixedAsset} from '@choba/core/records/asset';
import {entrySchema, type JournalEntry, type JournalLine} from '@choba/core/records/entry';
import type {YearEnd} from '@choba/core/records/yearEnd';

/** An invented filer's year as plain records. Save the accounts first: the others refer to them. */
export type SampleBooks = {
  accounts: LedgerAccount[];
  entries: JournalEntry[];
  assets: FixedAsset[];
  yearEnd: YearEnd;
};

export const SAMPLE_YEAR = 2026;
export const BUILT_IN_CHART = chartOf([]);

export const on = (month: number, day: number): IsoDate => isoDate(SAMPLE_YEAR, month, day);

export type Row = [date: IsoDate, counterparty: string, description: string, lines: JournalLine[]];

/** Confirmed entries in date order, with ids that are the same on every run. */
export function journalOf(filer: string, rows: readonly Row[]): JournalEntry[] {
  return sortBy(rows, ([date]) => date).map(([date, counterparty, description, lines], index) =>
    entrySchema.parse({
      id: `${filer}-${String(index + 1).padStart(3, '0')}`,
      taxYear: yearOf(date),
      date,
      description,
      counterparty,
      source: 'manual',
      status: 'confirmed',
      lines,
    }),
  );
}
