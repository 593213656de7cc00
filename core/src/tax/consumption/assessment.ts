import {type Books, type YearBooks, yearIn} from '../../books/books';
import {sumBy} from '../../money';
import type {ConsumptionAnswers, ConsumptionReturn, Method} from '../../records/consumptionReturn';
import {netDebit} from '../../records/entry';
import type {TaxYear} from '../../taxYears';
import {totalOf} from './dealings';
import {liabilityOf, NO_TRADE, testedSalesYen} from './liability';
import {type Hints, type Interview, interview} from './questions/flow';
import {hintsFrom, type PastYear, type Turnover} from './questions/hints';
import {FULL_CREDIT} from './rules';
import {answeredDealings, type Trade, tradeWhere, tradeWhileLiable} from './trade';
import {type TradeBooks, tradeBooksOf} from './tradeBooks';

/** Where a year stands on liability: all that later years need of it. */
type Standing = PastYear & {
  taxYear: TaxYear;
  books: TradeBooks;
  hints: Hints;
  interview: Interview;
  /** Until the answers settle it, this follows the profile. */
  presumedLiable: boolean;
};

/** A year's books read in the light of its answers, before any method is applied. */
export type Assessment = Standing &
  Trade & {
    /** The method that the filer picked, which may have closed since. */
    wanted: Method | null;
  };

const NOTHING_TO_ASK: Interview = {steps: [], answers: {}, liabilitySettled: true};
const NOTHING_TAXED: Trade = {table: {sales: [], costs: [], assets: []}, dealings: []};

export function assessYear(
  books: Books,
  records: readonly ConsumptionReturn[],
  taxYear: number,
): Assessment {
  const recordOf = (year: number) => records.find(record => record.taxYear === year);
  const past: PastYear[] = [];
  const standingIn = (year: YearBooks) =>
    standingOf(tradeBooksOf(books, year), recordOf(year.taxYear)?.answers ?? {}, past);
  for (const earlier of books.years.filter(year => year.taxYear < taxYear)) {
    past.push(standingIn(earlier));
  }
  const year = standingIn(yearIn(books, taxYear));
  return {
    ...year,
    ...(year.presumedLiable ? tradeWhileLiable(year.books, year.interview.answers) : NOTHING_TAXED),
    wanted: recordOf(taxYear)?.method ?? null,
  };
}

function standingOf(
  books: TradeBooks,
  stored: ConsumptionAnswers,
  past: readonly PastYear[],
): Standing {
  const {taxYear, profile, chart} = books;
  const hints = hintsFrom(taxYear, past);
  const trades = profile.mode !== 'deductionsOnly';
  const asked = trades
    ? interview(stored, {
        taxYear,
        hints,
        hasOpeningStock: books.openingStockYen > 0,
        hasClosingStock: books.closingStockYen > 0,
        buysGoods: books.entered.some(line => chart.get(line.accountId).role === 'purchases'),
        partlyNonTaxable: answers => partlyNonTaxable(books, answers),
      })
    : NOTHING_TO_ASK;
  const liability = trades ? liabilityOf(taxYear, asked.answers, asked.liabilitySettled) : NO_TRADE;
  const presumedLiable =
    liability.status === 'unknown' ? profile.consumptionTaxLiable : liability.status === 'liable';
  return {
    taxYear,
    filed: profile.locked,
    books,
    hints,
    interview: asked,
    liability,
    presumedLiable,
    turnover: trades ? turnoverOf(books, asked.answers, presumedLiable) : null,
  };
}

function salesOnly(books: TradeBooks): TradeBooks {
  const lines = books.entered.filter(line => books.chart.get(line.accountId).kind === 'revenue');
  return {...books, entered: lines, businessLines: () => lines};
}

function partlyNonTaxable(books: TradeBooks, answers: ConsumptionAnswers): boolean {
  const {dealings} = tradeWhileLiable(salesOnly(books), answers);
  const taxableYen = testedSalesYen([], dealings);
  const allYen = taxableYen + totalOf(dealings, 'nonTaxableSale').amountYen;
  return taxableYen * 100 < allYen * FULL_CREDIT.leastPercent;
}

function turnoverOf(
  books: TradeBooks,
  answers: ConsumptionAnswers,
  liable: boolean,
): Turnover | null {
  const sold = salesOnly(books);
  if (sold.entered.length + sold.disposals.length === 0) {
    return null;
  }
  const sales = (lastMonth: number, taxed: boolean) =>
    tradeWhere(
      sold,
      answers,
      ({month, beforeRegistration}) =>
        month <= lastMonth && (liable && !beforeRegistration) === taxed,
    ).dealings;
  const firstHalfWages = books.entered.filter(
    ({month, accountId}) =>
      month <= 6 && ['wages', 'familyWages'].includes(books.chart.get(accountId).role),
  );
  return {
    salesYen: testedSalesYen(sales(12, false), [...sales(12, true), ...answeredDealings(answers)]),
    firstHalfSalesYen: testedSalesYen(sales(6, false), sales(6, true)),
    firstHalfWagesYen: sumBy(firstHalfWages, netDebit),
  };
}
