import {sumBy} from '../../money';
import type {ConsumptionAnswers, ConsumptionReturn, Method} from '../../records/consumptionReturn';
import {netDebit} from '../../records/entry';
import type {TaxYear} from '../../taxYears';
import {type Dealing, totalOf} from './dealings';
import {type Liability, liabilityOf, NO_TRADE, testedSalesYen} from './liability';
import {type Hints, type Interview, interview} from './questions/flow';
import {hintsFrom, type PastYear, type Turnover} from './questions/hints';
import {FULL_CREDIT} from './rules';
import type {TradeBooks} from './tradeBooks';
import {answeredDealings, type Trade, tradeWhere, tradeWhileLiable} from './trade';

/** A year's books read in the light of its answers, before any method is applied. */
export type Assessment = Trade & {
  taxYear: TaxYear;
  books: TradeBooks;
  /** The method that the filer picked, which may have closed since. */
  wanted: Method | null;
  hints: Hints;
  interview: Interview;
  liability: Liability;
  turnover: Turnover | null;
};

const NOTHING_TO_ASK: Interview = {steps: [], answers: {}, liabilitySettled: true};
const NOTHING_TAXED: Trade = {table: {sales: [], costs: [], assets: []}, dealings: []};

export function assessYear(
  books: TradeBooks,
  record: ConsumptionReturn | undefined,
  past: readonly PastYear[],
): Assessment {
  const {taxYear, profile, chart} = books;
  const hints = hintsFrom(taxYear, past);
  const trades = profile.mode !== 'deductionsOnly';
  const asked = trades
    ? interview(record?.answers ?? {}, {
        taxYear,
        hints,
        hasOpeningStock: books.openingStockYen > 0,
        hasClosingStock: books.closingStockYen > 0,
        buysGoods: books.entered.some(line => chart.get(line.accountId).role === 'purchases'),
        partlyNonTaxable: answers => partlyNonTaxable(tradeWhileLiable(books, answers).dealings),
      })
    : NOTHING_TO_ASK;
  const {answers} = asked;
  const liability = trades ? liabilityOf(taxYear, answers, asked.liabilitySettled) : NO_TRADE;
  const liable =
    liability.status === 'unknown' ? profile.consumptionTaxLiable : liability.status === 'liable';
  return {
    taxYear,
    books,
    wanted: record?.method ?? null,
    hints,
    interview: asked,
    liability,
    turnover: trades ? turnoverOf(books, answers, liable) : null,
    ...(liable ? tradeWhileLiable(books, answers) : NOTHING_TAXED),
  };
}

export function asPastYear(year: Assessment): PastYear {
  const {taxYear, books, liability, turnover} = year;
  const {answers} = year.interview;
  return {taxYear, filed: books.profile.locked, liability, answers, turnover};
}

function partlyNonTaxable(dealings: readonly Dealing[]): boolean {
  const taxableYen = testedSalesYen([], dealings);
  const allYen = taxableYen + totalOf(dealings, 'nonTaxableSale').amountYen;
  return taxableYen * 100 < allYen * FULL_CREDIT.leastPercent;
}

function turnoverOf(
  books: TradeBooks,
  answers: ConsumptionAnswers,
  liable: boolean,
): Turnover | null {
  const {chart, entered, disposals} = books;
  const revenue = entered.filter(line => chart.get(line.accountId).kind === 'revenue');
  if (revenue.length + disposals.length === 0) {
    return null;
  }
  const sales = (lastMonth: number, taxed: boolean) =>
    tradeWhere(
      {...books, entered: revenue, business: revenue},
      answers,
      ({month, beforeRegistration}) =>
        month <= lastMonth && (liable && !beforeRegistration) === taxed,
    ).dealings;
  const firstHalfWages = entered.filter(
    line => line.month <= 6 && ['wages', 'familyWages'].includes(chart.get(line.accountId).role),
  );
  return {
    salesYen: testedSalesYen(sales(12, false), [...sales(12, true), ...answeredDealings(answers)]),
    firstHalfSalesYen: testedSalesYen(sales(6, false), sales(6, true)),
    firstHalfWagesYen: sumBy(firstHalfWages, netDebit),
  };
}
