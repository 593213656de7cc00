import type {AnswerKey, ConsumptionAnswers} from '../../../records/consumptionReturn';
import type {Text} from '../../../text';
import {groundOf, overInBasePeriod} from '../liability';
import {SIMPLIFIED_LIMIT_YEN, SMALL_PURCHASES} from '../rules';
import {WORDING, type Wording} from './wording';

type Answer<Key extends AnswerKey> = NonNullable<ConsumptionAnswers[Key]>;

/** What earlier years say about a question. */
type Hint<Key extends AnswerKey> = {
  value: Answer<Key>;
  /** A certain hint is the answer until the filer changes it. Any other is only offered. */
  certain: boolean;
  source: Text;
};
export type Hints = {[Key in AnswerKey]?: Hint<Key>};

/** What the year's books say about which questions are worth asking. */
type Situation = {
  taxYear: number;
  hints: Hints;
  hasOpeningStock: boolean;
  hasClosingStock: boolean;
  buysGoods: boolean;
  /** Whether over 5% of sales are non-taxable. */
  partlyNonTaxable(answers: ConsumptionAnswers): boolean;
};

export type Section = 'liability' | 'method' | 'adjustments';

/** A question as it is put to the filer. Switch on `kind` to learn the type of `answer`. */
export type Step = {
  [Key in AnswerKey]: Wording<Key> & {
    key: Key;
    section: Section;
    answer: Answer<Key> | undefined;
    hint: Hint<Key> | undefined;
  };
}[AnswerKey];

export type Interview = {
  /** The questions that the answers so far call for, in order. */
  steps: readonly Step[];
  /** The answers to those questions, and to no others. */
  answers: ConsumptionAnswers;
  /** Whether every question on liability is answered. */
  liabilitySettled: boolean;
};

type Condition = (earlier: ConsumptionAnswers, situation: Situation) => boolean | undefined;

const liableBySales = (a: ConsumptionAnswers) =>
  groundOf(a) === 'basePeriod' || groundOf(a) === 'firstHalf';
/** Liable, in a way for which Choba prepares the return. */
export const files = (a: ConsumptionAnswers): boolean =>
  groundOf(a) !== undefined && !a.inheritedBusiness && !a.shortenedPeriod;
const overInBase = (a: ConsumptionAnswers, limitYen: number) =>
  a.basePeriodSalesYen !== undefined && a.basePeriodSalesYen > limitYen;
const couldSimplify = (a: ConsumptionAnswers) => files(a) && !overInBase(a, SIMPLIFIED_LIMIT_YEN);
const generalOpen = (a: ConsumptionAnswers) =>
  files(a) && (a.simplifiedElected === false || overInBase(a, SIMPLIFIED_LIMIT_YEN));

/** A condition sees only the answers above it. A question listed twice is asked at most once. */
const FLOW: Record<Section, [AnswerKey, Condition][]> = {
  liability: [
    ['invoiceRegistered', () => true],
    ['basePeriodOverLimit', a => !a.invoiceRegistered],
    ['basePeriodSalesYen', files],
    ['firstHalfSalesOverLimit', a => !overInBasePeriod(a)],
    ['firstHalfWagesOverLimit', a => a.firstHalfSalesOverLimit],
    ['unusualCase', a => !liableBySales(a)],
    ['electedTaxable', a => a.unusualCase],
    ['inheritedBusiness', a => a.unusualCase],
    ['costlyAsset', a => a.unusualCase],
    ['basePeriodSalesYen', files],
    ['shortenedPeriod', a => files(a) && (a.unusualCase || liableBySales(a))],
    ['registeredThisYear', a => files(a) && groundOf(a) === 'registered'],
    ['registeredOn', a => a.registeredThisYear],
  ],
  method: [
    ['simplifiedElected', couldSimplify],
    ['businessType', couldSimplify],
    ['firstHalfSalesLarge', a => files(a) && overInBase(a, SMALL_PURCHASES.mostBasePeriodYen)],
  ],
  adjustments: [
    ['soldAssets', files],
    ['assetSalesYen', a => a.soldAssets],
    ['exemptLastYear', (a, s) => generalOpen(a) && !registeredMidYear(a) && s.hasOpeningStock],
    [
      'openingStockYen',
      (a, s) =>
        a.exemptLastYear ||
        (generalOpen(a) && registeredMidYear(a) && (s.hasOpeningStock || s.buysGoods)),
    ],
    ['exemptNextYear', (a, s) => generalOpen(a) && s.hasClosingStock],
    ['closingStockYen', a => a.exemptNextYear],
    ['importedGoods', generalOpen],
    ['importTaxYen', a => a.importedGoods],
    ['reverseCharge', (a, s) => generalOpen(a) && s.partlyNonTaxable(a)],
    ['recoveredDebts', files],
    ['recoveredDebtsYen', a => a.recoveredDebts],
    ['interimAssessed', a => files(a) && !a.exemptLastYear],
    ['interimNationalYen', a => a.interimAssessed],
    ['interimLocalYen', a => a.interimAssessed],
  ],
};

/** Whether the filer was exempt for the first part of the year. */
function registeredMidYear({registeredOn}: ConsumptionAnswers): boolean {
  return registeredOn !== undefined && !registeredOn.endsWith('-01-01');
}

export function interview(stored: ConsumptionAnswers, situation: Situation): Interview {
  const steps: Step[] = [];
  let answers: ConsumptionAnswers = {};
  for (const section of Object.keys(FLOW) as Section[]) {
    for (const [key, isCalledFor] of FLOW[section]) {
      if (steps.some(step => step.key === key) || !isCalledFor(answers, situation)) {
        continue;
      }
      const hint = situation.hints[key];
      const answer = stored[key] ?? (hint?.certain ? hint.value : undefined);
      steps.push({key, section, answer, hint, ...WORDING[key](situation.taxYear)} as Step);
      if (answer !== undefined) {
        answers = {...answers, [key]: answer};
      }
    }
  }
  const liabilitySettled = steps.every(
    step => step.section !== 'liability' || step.answer !== undefined,
  );
  return {steps, answers, liabilitySettled};
}
