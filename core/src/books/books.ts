import {type IsoDate, isoDate, monthOf} from '../dates';
import {sortBy} from '../lists';
import type {FixedAsset} from '../records/asset';
import {type TaxProfile, YEAR_NOT_OPEN} from '../records/profile';
import {newYearEnd, type YearEnd} from '../records/yearEnd';
import {Refusal} from '../refusal';
import type {Chart} from './chart';
import type {YearTotals} from './totals';

export type YearBooks = {
  taxYear: number;
  profile: TaxProfile;
  /** The answers in force. To edit them, start from the stored record instead. */
  yearEnd: YearEnd;
  totals: YearTotals;
};

/**
 * Every year that a user has open, oldest first. Closing one needs them all: earlier years give its
 * opening balances, and later ones say which of its sales have been paid since.
 */
export type Books = {chart: Chart; assets: readonly FixedAsset[]; years: readonly YearBooks[]};

type BookRecords = {
  chart: Chart;
  assets: readonly FixedAsset[];
  profiles: readonly TaxProfile[];
  yearEnds: readonly YearEnd[];
};

function inForce(yearEnd: YearEnd): YearEnd {
  const {opening, stock, homeOffice, family} = yearEnd.checklist;
  return {
    ...yearEnd,
    ...(opening === 'none' && {openingBalances: null}),
    ...(stock === 'none' && {closingStockYen: 0}),
    ...(homeOffice === 'none' && {businessShares: []}),
    ...(family === 'none' && {familyWorkers: []}),
  };
}

export function booksOf(records: BookRecords, totalsOf: (taxYear: number) => YearTotals): Books {
  const years: YearBooks[] = [];
  for (const profile of sortBy(records.profiles, ({taxYear}) => taxYear)) {
    const {taxYear} = profile;
    const stored = records.yearEnds.find(yearEnd => yearEnd.taxYear === taxYear);
    const yearEnd = inForce(stored ?? newYearEnd(taxYear, years.at(-1)?.yearEnd));
    years.push({taxYear, profile, yearEnd, totals: totalsOf(taxYear)});
  }
  const assets = sortBy(records.assets, asset => asset.acquiredOn + asset.id);
  return {chart: records.chart, assets, years};
}

/** The books as they would be with these answers saved. Later years keep their own. */
export function withYearEnd(books: Books, answers: YearEnd): Books {
  const years = books.years.map(year =>
    year.taxYear === answers.taxYear ? {...year, yearEnd: inForce(answers)} : year,
  );
  return {...books, years};
}

export function yearIn({years}: Books, taxYear: number): YearBooks {
  const year = years.find(each => each.taxYear === taxYear);
  if (!year) {
    throw new Refusal('notFound', YEAR_NOT_OPEN);
  }
  return year;
}

export type Period = {from: IsoDate; to: IsoDate; months: number};

/** The part of the year in which the business ran. A part month counts as a month. */
export function periodOf({taxYear, openedOn, closedOn}: YearEnd): Period {
  const from = openedOn ?? isoDate(taxYear, 1, 1);
  const to = closedOn ?? isoDate(taxYear, 12, 31);
  return {from, to, months: monthOf(to) - monthOf(from) + 1};
}
