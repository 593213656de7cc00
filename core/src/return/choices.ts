import {sortBy} from '../lists';
import type {ReturnChoices} from '../records/taxReturn';
import {donationOptions, filingOptions, medicalOptions, type Option} from '../tax/income/choices';
import {
  CREDITABLE_GIFTS,
  type CreditableGift,
  type IncomeTaxFacts,
  type MedicalClaim,
} from '../tax/income/facts';
import {type Text, text} from '../text';
import type {Circumstances} from './circumstances';
import {blueFilingOf, filingWayOf} from './facts/incomeFacts';
import {GIFTS} from './facts/paymentFacts';
import type {Answers} from './inputs/answers';

export type ChoiceOption = Omit<Option<unknown>, 'choice'> & {
  key: string;
  label: Text;
  chosen: boolean;
  /** The lowest income tax and resident tax together. */
  recommended: boolean;
  /** What to merge into the record's `choices` to take it. */
  change: Partial<ReturnChoices>;
};

/** Lawful ways to file the same year. The options keep their order whichever is the cheapest. */
export type Choice = {id: keyof ReturnChoices; title: Text; options: ChoiceOption[]};

const TITLES: Record<Choice['id'], Text> = {
  medicalClaim: text('医療費控除とセルフメディケーション', 'Medical costs or self-medication'),
  giftsAsCredit: text('寄附の控除の受け方', 'Donations: deduction or credit'),
  filingWay: text('提出方法', 'How you file'),
};

const NAMES = {
  medical: text('医療費控除', 'Medical costs'),
  selfMedication: text('セルフメディケーション税制', 'Self-medication'),
  eFiling: text('e-Taxで送信', 'E-filing'),
  paper: text('紙で提出', 'On paper'),
};

function creditName(kinds: readonly CreditableGift[]): Text {
  const names = kinds.map(kind => GIFTS[kind]);
  return kinds.length === 0
    ? text('すべて所得控除', 'All as a deduction')
    : text(
        `税額控除：${names.map(name => name.ja).join('、')}`,
        `As a tax credit: ${names.map(name => name.en).join(', ')}`,
      );
}

function choiceOf<Id extends Choice['id'], Value extends NonNullable<ReturnChoices[Id]>>(
  id: Id,
  cheapestFirst: readonly Option<Value>[],
  inForce: Value,
  nameOf: (value: Value) => Text,
): Choice {
  const options = cheapestFirst.map(({choice, ...outcome}, rank) => ({
    ...outcome,
    key: String(choice),
    label: nameOf(choice),
    chosen: String(choice) === String(inForce),
    recommended: rank === 0,
    change: {[id]: choice},
  }));
  return {id, title: TITLES[id], options: sortBy(options, option => option.key)};
}

/** The choices that this year offers, and the facts with each one made, by the filer or for them. */
export function settleChoices(
  year: Circumstances,
  answers: Answers,
  given: IncomeTaxFacts,
): {facts: IncomeTaxFacts; choices: Choice[]} {
  const facts = {...given};
  const choices: Choice[] = [];

  const gifts = CREDITABLE_GIFTS.filter(kind => facts.gifts?.[kind]?.amountYen);
  if (gifts.length > 0) {
    const options = donationOptions(facts);
    const wanted = year.record.choices.giftsAsCredit;
    const inForce = wanted ? gifts.filter(kind => wanted.includes(kind)) : options[0]!.choice;
    facts.giftsAsCredit = inForce;
    choices.push(choiceOf('giftsAsCredit', options, inForce, creditName));
  }

  const {medicalBills = [], selfMedication = [], medicalClaim} = facts;
  const isInPlay = (claim: MedicalClaim, bills: readonly unknown[]) =>
    bills.length > 0 || claim === medicalClaim;
  if (isInPlay('medical', medicalBills) && isInPlay('selfMedication', selfMedication)) {
    const options = medicalOptions(facts);
    facts.medicalClaim ??= options[0]!.choice;
    choices.unshift(choiceOf('medicalClaim', options, facts.medicalClaim, claim => NAMES[claim]));
  }

  const blue = blueFilingOf(year, answers);
  if (blue) {
    const options = filingOptions(facts, blue);
    choices.push(choiceOf('filingWay', options, filingWayOf(year), way => NAMES[way]));
  }
  return {facts, choices};
}
