import {booksOf} from '@choba/core/books/books';
import {chartOf} from '@choba/core/books/chart';
import {totalEntries} from '@choba/core/books/totals';
import type {FixedAsset} from '@choba/core/records/asset';
import {
  blankConsumptionReturn,
  type ConsumptionAnswers,
  cutDateOf,
  type Method,
} from '@choba/core/records/consumptionReturn';
import type {JournalEntry, JournalLine} from '@choba/core/records/entry';
import type {TaxProfile} from '@choba/core/records/profile';
import {newYearEnd, type YearEnd} from '@choba/core/records/yearEnd';
import {type ConsumptionTax, prepareConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {anEntry, aProfile, credit, debit} from './records';

export type GivenYear = {
  taxYear?: number;
  profile?: Partial<TaxProfile>;
  answers?: ConsumptionAnswers;
  method?: Method | null;
  entries?: JournalEntry[];
  yearEnd?: Partial<YearEnd>;
  assets?: FixedAsset[];
};

/** The first year's tax, with the others as its history. A year is 2026 and liable unless it says otherwise. */
export function consumptionTaxOf(first: GivenYear, ...others: GivenYear[]): ConsumptionTax {
  const years = [first, ...others].map(
    ({taxYear = 2026, answers = {}, method = null, ...given}) => ({
      ...given,
      taxYear,
      profile: aProfile({taxYear, consumptionTaxLiable: true, ...given.profile}),
      yearEnd: {...newYearEnd(taxYear), ...given.yearEnd},
      record: {...blankConsumptionReturn(taxYear), answers, method},
    }),
  );
  const chart = chartOf([]);
  const books = booksOf(
    {
      chart,
      assets: years.flatMap(year => year.assets ?? []),
      profiles: years.map(year => year.profile),
      yearEnds: years.map(year => year.yearEnd),
    },
    taxYear => {
      const year = years.find(each => each.taxYear === taxYear);
      return totalEntries(year?.entries ?? [], chart, cutDateOf(year?.record));
    },
  );
  const records = years.map(year => year.record);
  return prepareConsumptionTax(books, records, first.taxYear ?? 2026);
}

/** "No" to every yes/no question: someone who is exempt. */
export const ALL_NO: ConsumptionAnswers = {
  invoiceRegistered: false,
  basePeriodOverLimit: false,
  firstHalfSalesOverLimit: false,
  firstHalfWagesOverLimit: false,
  unusualCase: false,
  electedTaxable: false,
  inheritedBusiness: false,
  costlyAsset: false,
  shortenedPeriod: false,
  registeredThisYear: false,
  simplifiedElected: false,
  firstHalfSalesLarge: false,
  soldAssets: false,
  exemptLastYear: false,
  exemptNextYear: false,
  importedGoods: false,
  reverseCharge: false,
  recoveredDebts: false,
  interimAssessed: false,
};
/** In services, and liable only by registering. */
export const SMALL_ISSUER: ConsumptionAnswers = {
  ...ALL_NO,
  invoiceRegistered: true,
  basePeriodSalesYen: 5_000_000,
  businessType: 5,
};
/** Too large for a relief and with no election, so on the general method. */
export const LARGE_ISSUER: ConsumptionAnswers = {...SMALL_ISSUER, basePeriodSalesYen: 15_000_000};

export function aSale(date: string, yen: number, line: Partial<JournalLine> = {}): JournalEntry {
  return anEntry({date, lines: [debit('bank', yen), credit('sales', yen, line)]});
}

export function aPurchase(
  date: string,
  yen: number,
  line: Partial<JournalLine> = {},
): JournalEntry {
  return anEntry({date, lines: [debit('purchases', yen, line), credit('bank', yen)]});
}
