import type {Books} from '../../books/books';
import type {IsoDate} from '../../dates';
import {type Finding, isBlocking} from '../../finding';
import type {ConsumptionReturn} from '../../records/consumptionReturn';
import type {AccountTable} from './accountTable';
import {assessYear} from './assessment';
import {compareMethods, type Comparison} from './comparison';
import {type ConsumptionFiling, filingOf} from './filing';
import {BLOCKERS} from './findings/blockers';
import {NOTICES} from './findings/notices';
import {WARNINGS} from './findings/warnings';
import type {Liability} from './liability';
import type {Step} from './questions/flow';
import {YEAR_RULES} from './rules';

/** While any step is unanswered, the methods' figures are an estimate and `filing` is null. */
export type ConsumptionTax = Comparison & {
  steps: readonly Step[];
  liability: Liability;
  /** Until the answers settle it, this follows the profile. */
  presumedLiable: boolean;
  /** Null while a finding blocks, and when no return is due. */
  filing: ConsumptionFiling | null;
  /** A blocking one stops this return, not the income tax return. */
  findings: readonly Finding[];
  /** From the day that liability began. Empty for someone who is exempt. */
  table: AccountTable;
  /** To file and to pay. */
  deadline: IsoDate;
};

const CHECKS = [...BLOCKERS, ...WARNINGS, ...NOTICES];

/**
 * A year's consumption tax, from the books as they stand and the answers of all years. Each year's
 * journal must have been totalled with `cutDateOf` its record.
 */
export function prepareConsumptionTax(
  books: Books,
  records: readonly ConsumptionReturn[],
  taxYear: number,
): ConsumptionTax {
  const assessment = assessYear(books, records, taxYear);
  const comparison = compareMethods(assessment);
  const year = {...assessment, ...comparison};
  const findings = CHECKS.flatMap(check => check(year) || []);
  return {
    ...comparison,
    steps: year.interview.steps,
    liability: year.liability,
    presumedLiable: year.presumedLiable,
    filing: findings.some(isBlocking) ? null : filingOf(year),
    findings,
    table: year.table,
    deadline: YEAR_RULES[year.taxYear].deadline,
  };
}
