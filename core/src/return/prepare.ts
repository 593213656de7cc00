import type {IsoDate} from '../dates';
import {type Finding, isBlocking} from '../finding';
import {sortBy} from '../lists';
import {blankReturn, type TaxReturn} from '../records/taxReturn';
import {computeIncomeTax} from '../tax/income/compute';
import {rulesFor} from '../tax/income/rules/byYear';
import {INCOME_TAX_DEADLINES} from '../taxYears';
import {asWritten} from '../text';
import {settleChoices} from './choices';
import type {Circumstances} from './circumstances';
import {factsOf, soFar} from './facts/factsOf';
import {filingWayOf} from './facts/incomeFacts';
import {familyOf} from './family';
import {withFamilyVerdicts} from './familyVerdicts';
import {ADVICE} from './findings/advice';
import {BLOCKERS} from './findings/blockers';
import {missingDetails, missingNumbers} from './findings/missingDetails';
import {nameOf} from './inputs/familyMember';
import {FILER_ID} from './myNumber';
import {type NextStep, nextStepOf} from './nextStep';
import {booksIncome, type Papers, papersOfYear} from './papers';
import {type Particulars, particularsOf} from './particulars';
import {interview} from './questions/interview';
import {type Section, sectionsOf} from './sections';
import type {NumberHolder, WorkedReturn} from './worked';

type ReturnRecords = {
  /** From `gatherPapers`, for the year to prepare. */
  papers: Papers;
  /** Those of all years. */
  returns: readonly TaxReturn[];
  entriesToReview: number;
  /** The ids of those whose My Number the server holds. */
  numbersHeld: readonly string[];
};

export type PreparedReturn = WorkedReturn & {
  sections: Section[];
  /** The blocking ones first. */
  findings: Finding[];
  /** Nothing blocks: the figures are the return, and no longer an estimate. */
  ready: boolean;
  next: NextStep | null;
};

const CHECKS = [...BLOCKERS, missingDetails, missingNumbers, ...ADVICE];
const SEVERITIES: Finding['severity'][] = ['blocking', 'warning', 'notice'];

export function circumstancesOf(
  papers: Papers,
  returns: readonly TaxReturn[],
  today: IsoDate,
): Circumstances {
  const rules = rulesFor(papers.profile.taxYear);
  const {taxYear} = rules;
  const record = returns.find(each => each.taxYear === taxYear) ?? blankReturn(taxYear);
  const last = sortBy(returns, each => -each.taxYear).find(each => each.taxYear < taxYear);
  const lastPapers = papersOfYear(papers, taxYear - 1);
  const lastYear = lastPapers && circumstancesOf(lastPapers, returns, today);
  return {
    ...papers,
    ...{taxYear, rules, today, record, last},
    deadline: INCOME_TAX_DEADLINES[taxYear],
    family: familyOf(record, last, papers.slips),
    carried: lastYear && {
      losses: soFar(lastYear, interview(lastYear).answers).incomes.losses.carriedForward,
      filed: lastYear.profile.locked || lastYear.record.filedOn !== null,
    },
  };
}

/** Someone whom only a slip names is asked for a number once the filer has entered them. */
function holdersOf({fullName, family}: Particulars, held: readonly string[]): NumberHolder[] {
  const others = [family.spouse, ...family.relatives].flatMap(person =>
    person?.birthDate && (person.listed || person.worker)
      ? {id: person.id, name: nameOf(person)}
      : [],
  );
  return [{id: FILER_ID, name: asWritten(fullName)}, ...others].map(holder => ({
    ...holder,
    held: held.includes(holder.id),
  }));
}

/**
 * A year's income tax return from the user's records as they stand. The phone runs it for live
 * figures, and the server again on its own data for documents and filing.
 */
export function prepareReturn(records: ReturnRecords, today: IsoDate): PreparedReturn {
  const year = circumstancesOf(records.papers, records.returns, today);
  const {steps, answers} = interview(year);
  const {facts, choices} = settleChoices(year, answers, factsOf(year, answers));
  const computed = computeIncomeTax(facts);
  const particulars = particularsOf(year, answers, facts, computed);
  const hasSales = booksIncome(year) !== null && year.books.figures.revenue.amountYen > 0;
  const worked: WorkedReturn = {
    ...year,
    ...{answers, facts, choices, computed, particulars},
    steps: withFamilyVerdicts(steps, particulars.family),
    hasIncome: hasSales || year.slips.length + year.record.incomes.length > 0,
    filingWay: filingWayOf(year),
    numberHolders: holdersOf(particulars, records.numbersHeld),
    entriesToReview: records.entriesToReview,
  };
  const sections = sectionsOf(worked);
  const findings = sortBy(
    CHECKS.flatMap(check => check(worked) || []),
    finding => SEVERITIES.indexOf(finding.severity),
  );
  return {
    ...worked,
    sections,
    findings,
    ready: !findings.some(isBlocking),
    next: nextStepOf(worked, sections, findings),
  };
}
