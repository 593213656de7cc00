import type {IsoDate} from '../../dates';
import type {Finding} from '../../finding';
import {
  type PartyDetails,
  type YearEnd,
  yearEndSchema,
  type YearEndStep,
} from '../../records/yearEnd';
import {check, parse} from '../../validation';
import {type Books, withYearEnd} from '../books';
import {type ClosedYear, closeYear} from '../closeYear';
import {isReminder} from './answerFindings';

/** The fields that one step's form replaces, as typed and not yet checked. */
export type Answers = Partial<Record<keyof YearEnd, unknown>>;

function hasDetails({name: _, ...details}: PartyDetails): boolean {
  return Object.values(details).some(detail => detail || detail === false);
}

// Rows that say nothing go only after the check, so that an error names the row that the form shows.
const answeredSchema = yearEndSchema.transform((end): YearEnd => ({
  ...end,
  openingBalances: end.openingBalances?.filter(row => row.amountYen !== 0) ?? null,
  businessShares: end.businessShares.filter(share => share.percent < 100),
  parties: end.parties.filter(hasDetails),
}));

function merged(record: YearEnd, step: YearEndStep, answers: Answers): Answers {
  return {...record, ...answers, checklist: {...record.checklist, [step]: 'done'}};
}

/** The record with that step done. Throws a `Refusal` that names each field at fault. */
export function answerStep(record: YearEnd, step: YearEndStep, answers: Answers): YearEnd {
  return parse(answeredSchema, merged(record, step, answers));
}

export function skipStep(record: YearEnd, step: YearEndStep): YearEnd {
  return {...record, checklist: {...record.checklist, [step]: 'none'}};
}

/** The year as it would close with these answers. Null while they could not be saved. */
export function previewStep(
  {books, record, today}: {books: Books; record: YearEnd; today: IsoDate},
  step: YearEndStep,
  answers: Answers,
): ClosedYear | null {
  const checked = check(answeredSchema, merged(record, step, answers));
  return checked.ok ? closeYear(withYearEnd(books, checked.value), record.taxYear, today) : null;
}

/** What to show on a step's own page. Those that are put right on it lead nowhere else. */
export function findingsAt(step: YearEndStep, {findings}: ClosedYear): Finding[] {
  return findings.flatMap(({fix, ...finding}): Finding[] => {
    if (fix?.at === 'asset') {
      return step === 'assets' ? [{...finding, fix}] : [];
    }
    return fix?.at === 'yearEnd' && fix.step === step && !isReminder(finding) ? [finding] : [];
  });
}
