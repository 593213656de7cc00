import {canEFileCredit} from '../filing/formVersions';
import {sortBy} from '../lists';
import type {ReturnChoices} from '../records/taxReturn';
import {donationOptions, filingOptions, medicalOptions, type Option} from '../tax/income/choices';
import {
  CREDITABLE_GIFTS,
  type CreditableGift,
  type IncomeTaxFacts,
  type MedicalClaim,
} from '../tax/income/facts';
import {isFileable} from '../taxYears';
import {commaList, headed, type Text, text} from '../text';
import type {Circumstances} from './circumstances';
import {blueFilingOf, filingWayOf} from './facts/incomeFacts';
import {GIFTS} from './facts/paymentFacts';
import type {Answers} from './inputs/answers';

export type ChoiceOption = Omit<Option<unknown>, 'choice'> & {
  key: string;
  label: Text;
  chosen: boolean;
  /** The cheapest in income and resident tax, of those with no caveat. `extraYen` is counted from it. */
  recommended: boolean;
  caveat?: Text;
  /** What to merge into the record's `choices` to take it. */
  change: Partial<ReturnChoices>;
};

/** Lawful ways to file the same year. The options keep their order whichever is the cheapest. */
export type Choice = {id: keyof ReturnChoices; title: Text; options: ChoiceOption[]};

export const CHOICE_TITLES: Record<Choice['id'], Text> = {
  medicalClaim: text('医療費の控除の受け方', 'Medical costs or self-medication'),
  giftsAsCredit: text('寄附の控除の受け方', 'Donations: deduction or credit'),
  filingWay: text('提出方法', 'How you file'),
};

export const OPTION_NAMES = {
  medical: text('医療費控除', 'Medical costs'),
  selfMedication: text('セルフメディケーション税制', 'Self-medication'),
  eFiling: text('e-Taxで送信', 'E-filing'),
  paper: text('紙で提出', 'On paper'),
};

export function creditName(kinds: readonly CreditableGift[]): Text {
  const names = kinds.map(kind => GIFTS[kind]);
  return kinds.length === 0
    ? text('すべて所得控除', 'All as a deduction')
    : headed(text('税額控除', 'As a tax credit'), commaList(names));
}

type Caveat<Value> = (value: Value) => Text | undefined;

/** With nothing `wanted`, the recommended option is the one in force. */
function decide<Id extends Choice['id'], Value extends NonNullable<ReturnChoices[Id]>>(
  id: Id,
  cheapestFirst: readonly Option<Value>[],
  wanted: Value | null | undefined,
  nameOf: (value: Value) => Text,
  caveatOf?: Caveat<Value>,
): {inForce: Value; choice: Choice} {
  const best = cheapestFirst.find(({choice}) => !caveatOf?.(choice))!;
  const inForce = wanted ?? best.choice;
  const options = cheapestFirst.map(({choice, extraYen, ...outcome}) => ({
    ...outcome,
    extraYen: extraYen - best.extraYen,
    key: String(choice),
    label: nameOf(choice),
    caveat: caveatOf?.(choice),
    chosen: String(choice) === String(inForce),
    recommended: choice === best.choice,
    change: {[id]: choice},
  }));
  return {
    inForce,
    choice: {id, title: CHOICE_TITLES[id], options: sortBy(options, ({key}) => key)},
  };
}

function creditCaveat(year: Circumstances): Caveat<CreditableGift[]> {
  const caveat = text(
    `${year.taxYear}年分の税額控除は、帳場からe-Taxで送信できません。紙か国税庁のサイトでの提出になります`,
    `Choba cannot e-file this credit for ${year.taxYear}. You would file on paper or on the tax agency’s site`,
  );
  const isBarred = (kind: CreditableGift) =>
    filingWayOf(year) === 'eFiling' &&
    isFileable(year.taxYear) &&
    !canEFileCredit(kind, year.taxYear);
  return kinds => (kinds.some(isBarred) ? caveat : undefined);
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
    const picked = year.record.choices.giftsAsCredit;
    const wanted = picked && gifts.filter(kind => picked.includes(kind));
    const options = donationOptions(facts);
    const {inForce, choice} = decide(
      'giftsAsCredit',
      options,
      wanted,
      creditName,
      creditCaveat(year),
    );
    facts.giftsAsCredit = inForce;
    choices.push(choice);
  }

  const {medicalBills = [], selfMedication = [], medicalClaim} = facts;
  const isInPlay = (claim: MedicalClaim, bills: readonly unknown[]) =>
    bills.length > 0 || claim === medicalClaim;
  if (isInPlay('medical', medicalBills) && isInPlay('selfMedication', selfMedication)) {
    const options = medicalOptions(facts);
    const {inForce, choice} = decide(
      'medicalClaim',
      options,
      medicalClaim,
      claim => OPTION_NAMES[claim],
    );
    facts.medicalClaim = inForce;
    choices.unshift(choice);
  }

  const blue = blueFilingOf(year, answers);
  if (blue) {
    const options = filingOptions(facts, blue);
    choices.push(decide('filingWay', options, filingWayOf(year), way => OPTION_NAMES[way]).choice);
  }
  return {facts, choices};
}
