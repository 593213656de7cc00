import type {InputOf} from '@choba/core/api/collections';
import {type Books, booksOf} from '@choba/core/books/books';
import {chartOf} from '@choba/core/books/chart';
import {type ClosedYear, closeYear} from '@choba/core/books/closeYear';
import {totalEntries} from '@choba/core/books/totals';
import type {LedgerAccount} from '@choba/core/records/account';
import {assetSchema, type FixedAsset} from '@choba/core/records/asset';
import type {JournalEntry} from '@choba/core/records/entry';
import {type TaxProfile, yearId} from '@choba/core/records/profile';
import {type YearEnd, yearEndSchema} from '@choba/core/records/yearEnd';
import {v7 as risingId} from 'uuid';
import {aProfile} from './records';

export type Records = {
  profiles?: TaxProfile[];
  accounts?: LedgerAccount[];
  entries?: JournalEntry[];
  assets?: FixedAsset[];
  yearEnds?: YearEnd[];
};

/** The books that a device makes of those records. Unless told otherwise, a blue 2026. */
export function booksFrom(records: Records): Books {
  const {
    profiles = [aProfile()],
    accounts = [],
    entries = [],
    assets = [],
    yearEnds = [],
  } = records;
  const chart = chartOf(accounts);
  const entriesOf = (year: number) => entries.filter(entry => entry.taxYear === year);
  return booksOf({chart, profiles, assets, yearEnds}, year => totalEntries(entriesOf(year), chart));
}

export function closed(records: Records, taxYear = 2026): ClosedYear {
  return closeYear(booksFrom(records), taxYear, '2027-02-20');
}

export function aYearEnd(changes: Partial<InputOf<'yearEnds'>> = {}): YearEnd {
  const {taxYear = 2026} = changes;
  return yearEndSchema.parse({id: yearId(taxYear), taxYear, ...changes});
}

/** A ¥480,000 computer on straight line over four years from January 2026, unless `changes` says otherwise. */
export function anAsset(changes: Partial<InputOf<'assets'>> = {}): FixedAsset {
  const {acquiredOn = '2026-01-10'} = changes;
  return assetSchema.parse({
    id: risingId(),
    name: 'パソコン',
    accountId: 'equipment',
    costYen: 480_000,
    acquiredOn,
    inServiceOn: acquiredOn,
    treatment: 'straight',
    lifeYears: 4,
    businessPercent: 100,
    ...changes,
  });
}
