import {headed, type Text} from '../../text';
import type {Circumstances} from '../circumstances';
import type {Answers} from '../inputs/answers';
import {blueQuestions} from './blue';
import {deductionQuestions} from './deductions';
import {earlierYearQuestions} from './earlierYears';
import {familyQuestions} from './family';
import {incomeQuestions} from './income';
import type {Detail, Question} from './question';
import {rareQuestions} from './rare';

export type QuestionSection = 'income' | 'rare' | 'blue' | 'family' | 'deductions';

/** A question as it is put to the filer. */
export type Step = Pick<Question, 'key' | 'ask' | 'help' | 'settledAs' | 'deliberate'> & {
  section: QuestionSection;
  answer: boolean | undefined;
  /** Where the answer came from, while it is not the filer's own. */
  source?: Text;
  /** Only after a yes. */
  detail?: Detail;
  /** What a yes still lacks. */
  gap?: Text;
  /** Why this answer stops Choba from filing. */
  blocked?: Question['blocks'];
};

export type Interview = {
  /** The questions that the records and the answers so far call for, in order. */
  steps: Step[];
  /** The answers to those questions, and to no others. */
  answers: Answers;
};

export function questionsOf(year: Circumstances): [QuestionSection, Question[]][] {
  // Prepaid tax and losses are everyday matters for a business, and rare for anyone else.
  const inBusiness = year.profile.mode === 'business';
  const fromEarlier = earlierYearQuestions(year);
  return [
    ['income', [...incomeQuestions(year), ...(inBusiness ? fromEarlier : [])]],
    ['rare', [...rareQuestions(year), ...(inBusiness ? [] : fromEarlier)]],
    ['blue', blueQuestions(year)],
    ['family', familyQuestions(year)],
    ['deductions', deductionQuestions(year)],
  ];
}

function gapIn({rows, needed}: Detail): Text | undefined {
  const {title, gap} = rows.find(row => row.gap) ?? {};
  if (title && gap) {
    return headed(title, gap);
  }
  return rows.length === 0 ? needed : undefined;
}

function stepOf(question: Question, section: QuestionSection, own: boolean | undefined): Step {
  const {key, ask, help, settledAs, deliberate, known, blocks} = question;
  const answer = settledAs ? true : (own ?? known?.answer);
  const detail = answer ? question.detail : undefined;
  return {
    ...{key, ask, help, settledAs, deliberate, section, answer, detail},
    source: settledAs || own !== undefined ? undefined : known?.source,
    gap: detail && gapIn(detail),
    blocked: blocks && blocks.on === answer ? blocks : undefined,
  };
}

export function interview(year: Circumstances): Interview {
  const steps: Step[] = [];
  const answers: Answers = {};
  for (const [section, questions] of questionsOf(year)) {
    for (const question of questions) {
      if (!question.when || question.when(answers)) {
        const step = stepOf(question, section, year.record.answers[question.key]);
        steps.push(step);
        if (step.answer !== undefined) {
          answers[step.key] = step.answer;
        }
      }
    }
  }
  return {steps, answers};
}

export function isOpen(step: Step): boolean {
  return step.answer === undefined || (step.gap !== undefined && !step.blocked);
}

/** A no for each of these that is unanswered, apart from those that need a moment's thought. */
export function noToTheRest(steps: readonly Step[]): Answers {
  const rest = steps.filter(step => step.answer === undefined && !step.deliberate);
  return Object.fromEntries(rest.map(step => [step.key, false]));
}
