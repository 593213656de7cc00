import {formatYen} from '../../../money';
import {text} from '../../../text';
import type {Liability} from '../liability';
import {EXEMPTION_LIMIT_YEN, SMALL_PURCHASES} from '../rules';
import type {Hints, Interview} from './flow';

/** A year's amounts as the tests of later years count them. */
export type Turnover = {salesYen: number; firstHalfSalesYen: number; firstHalfWagesYen: number};

/** What a year hands on to the two after it. */
export type PastYear = {
  taxYear: number;
  /** Only a filed year's books are taken to be whole. */
  filed: boolean;
  liability: Liability;
  interview: Interview;
  /** Null when its books hold no sales. */
  turnover: Turnover | null;
};

export function hintsFrom(taxYear: number, past: readonly PastYear[]): Hints {
  const base = past.find(year => year.taxYear === taxYear - 2);
  const last = past.find(year => year.taxYear === taxYear - 1);
  return {
    ...(base && basePeriodHints(base)),
    ...(last && {...firstHalfHints(last), ...carriedAnswers(last), ...exemptionHints(last)}),
  };
}

/** Books with entries missing can show that a limit was passed, but not that it was kept. */
function overLimit(amountYen: number, limitYen: number, filed: boolean) {
  const value = amountYen > limitYen;
  return {value, certain: filed || value};
}

function basePeriodHints({taxYear, filed, turnover}: PastYear): Hints {
  if (!turnover) {
    return {};
  }
  const {salesYen} = turnover;
  const source = text(
    `${taxYear}年の帳簿では${formatYen(salesYen)}です`,
    `Your ${taxYear} books show ${formatYen(salesYen)}`,
  );
  return {
    basePeriodOverLimit: {...overLimit(salesYen, EXEMPTION_LIMIT_YEN, filed), source},
    basePeriodSalesYen: {value: Math.max(0, salesYen), certain: filed, source},
  };
}

function firstHalfHints({taxYear, filed, turnover}: PastYear): Hints {
  if (!turnover) {
    return {};
  }
  const tested = (amountYen: number, limitYen: number) => ({
    ...overLimit(amountYen, limitYen, filed),
    source: text(
      `${taxYear}年1月から6月の帳簿では${formatYen(amountYen)}です`,
      `Your books for January to June ${taxYear} show ${formatYen(amountYen)}`,
    ),
  });
  return {
    firstHalfSalesOverLimit: tested(turnover.firstHalfSalesYen, EXEMPTION_LIMIT_YEN),
    firstHalfWagesOverLimit: tested(turnover.firstHalfWagesYen, EXEMPTION_LIMIT_YEN),
    firstHalfSalesLarge: tested(turnover.firstHalfSalesYen, SMALL_PURCHASES.mostFirstHalfYen),
  };
}

/** Registrations and elections last until withdrawn, so a yes stands. A no may have changed. */
const STANDING = [
  'invoiceRegistered',
  'unusualCase',
  'electedTaxable',
  'shortenedPeriod',
  'simplifiedElected',
] as const;

function carriedAnswers({taxYear, interview: {answers}}: PastYear): Hints {
  const source = text(`${taxYear}年分の回答から`, `From your answers for ${taxYear}`);
  const hints: Hints = {};
  for (const key of STANDING) {
    const value = answers[key];
    if (value !== undefined) {
      hints[key] = {value, certain: value, source};
    }
  }
  if (answers.invoiceRegistered !== undefined) {
    hints.registeredThisYear = {value: !answers.invoiceRegistered, certain: true, source};
  }
  if (answers.businessType !== undefined) {
    hints.businessType = {value: answers.businessType, certain: true, source};
  }
  return hints;
}

function exemptionHints({taxYear, liability}: PastYear): Hints {
  switch (liability.status) {
    case 'unknown':
      return {};
    case 'liable': {
      const source = text(`${taxYear}年は課税事業者でした`, `You were liable in ${taxYear}`);
      return {exemptLastYear: {value: false, certain: true, source}};
    }
    case 'notLiable': {
      const source = text(`${taxYear}年は免税事業者でした`, `You were exempt in ${taxYear}`);
      return {
        exemptLastYear: {value: true, certain: true, source},
        interimAssessed: {value: false, certain: true, source},
      };
    }
  }
}
