import {addDays, type IsoDate, yearOf} from '../../dates';
import type {Figure} from '../../figure';
import {heading, total} from './explain';
import type {Disability, IncomeTaxFacts, Person, Relative} from './facts';
import {employmentIncome, payAfterDeduction, pensionAdjustment} from './incomes/employment';
import {pensionAfterDeduction} from './incomes/pension';
import type {DependantClass, IncomeTaxRules} from './rules/types';

/** Why someone earns nothing on this return, whatever their income. */
type Exclusion = 'outsideYear' | 'familyWorker' | 'claimedByOther';

/** The first two are 同一生計配偶者. One who is `overLimit` may still earn 配偶者特別控除. */
export type SpouseStatus = 'spouse' | 'elderlySpouse' | 'overLimit' | Exclusion;

/** `under16` and `abroadUnqualified` are dependants (扶養親族) who earn no 扶養控除. */
export type RelativeStatus =
  DependantClass | 'under16' | 'abroadUnqualified' | 'specificRelative' | 'overLimit' | Exclusion;

export type Member<P extends Person = Person, Status = unknown> = {
  person: P;
  /** Null without a birth date. */
  age: number | null;
  /** Their 合計所得金額. */
  income: Figure;
  status: Status;
  /** A 同一生計配偶者 or 扶養親族 whom this filer claims. */
  supported: boolean;
  /** A dependant under 23, whoever claims them. */
  youngDependant: boolean;
  /** A ground for 所得金額調整控除, which both parents may take for the same person. */
  groundsAdjustment: boolean;
};

/** The family as the law classes it. Nothing here depends on the filer's own income. */
export type Household = {
  filerAge: number | null;
  spouse: Member<Person, SpouseStatus> | null;
  relatives: Member<Relative, RelativeStatus>[];
  /** The spouse and relatives who are `supported`. */
  supported: Member[];
  hasYoungDependant: boolean;
  /** A child such as ひとり親控除 needs. Unlike a dependant, they may work in the business. */
  hasQualifyingChild: boolean;
  earnsIncomeAdjustment: boolean;
};

/** A person ages on the day before the birthday (年齢計算ニ関スル法律), so 1 January counts. */
function ageOn(day: IsoDate, birthDate: IsoDate): number {
  const next = addDays(day, 1);
  return yearOf(next) - yearOf(birthDate) - (next.slice(5) < birthDate.slice(5) ? 1 : 0);
}

function ageIn(year: number, person: Pick<Person, 'birthDate' | 'diedOn'>): number | null {
  const {birthDate, diedOn} = person;
  const day = diedOn && yearOf(diedOn) === year ? diedOn : `${year}-12-31`;
  return birthDate ? ageOn(day, birthDate) : null;
}

function exclusionOf(person: Person, year: number): Exclusion | null {
  const {birthDate, diedOn} = person;
  if ((birthDate && yearOf(birthDate) > year) || (diedOn && yearOf(diedOn) < year)) {
    return 'outsideYear';
  }
  if (person.familyWorker) {
    return 'familyWorker';
  }
  return person.claimedByOther ? 'claimedByOther' : null;
}

function isAged(age: number | null, from: number, to = Infinity): boolean {
  return age !== null && age >= from && age <= to;
}

function isSevere(disability: Disability | undefined): boolean {
  return disability === 'special' || disability === 'specialCohabiting';
}

type Classify<P, Status> = (
  person: P,
  age: number | null,
  incomeYen: number,
  rules: IncomeTaxRules,
) => Status;

const classifySpouse: Classify<Person, SpouseStatus> = (_, age, incomeYen, rules) => {
  if (incomeYen > rules.familyIncomeLimitYen) {
    return 'overLimit';
  }
  return isAged(age, 70) ? 'elderlySpouse' : 'spouse';
};

const classifyRelative: Classify<Relative, RelativeStatus> = (relative, age, incomeYen, rules) => {
  if (incomeYen > rules.familyIncomeLimitYen) {
    const tapered = isAged(age, 19, 22) && incomeYen <= (rules.specificRelativeLimitYen ?? 0);
    return tapered ? 'specificRelative' : 'overLimit';
  }
  if (isAged(age, 0, 15)) {
    return 'under16';
  }
  if (isAged(age, 19, 22)) {
    return 'age19to22';
  }
  if (isAged(age, 70)) {
    return relative.parentAtHome ? 'parentAtHome' : 'elderly';
  }
  const hasGround = relative.abroadGround || relative.disability;
  return relative.abroad && isAged(age, 30, 69) && !hasGround ? 'abroadUnqualified' : 'general';
};

function incomeOf(person: Person, age: number | null, rules: IncomeTaxRules): Figure {
  const {name, otherIncome} = person;
  const head = heading(`${name}の合計所得金額`, `Income of ${name}`, '所得税法 第2条');
  const pay = person.pay && payAfterDeduction(person.pay, rules);
  const withoutPension = total(head, [pay, otherIncome]);
  if (!person.pension?.amountYen) {
    return withoutPension;
  }
  const pension = pensionAfterDeduction(person.pension, age, withoutPension, rules);
  const employment = pay && employmentIncome(pay, pensionAdjustment(pay, pension, rules));
  return total(head, [employment, pension, otherIncome]);
}

function memberOf<P extends Person, Status>(
  person: P,
  classify: Classify<P, Status>,
  isSpouse: boolean,
  rules: IncomeTaxRules,
): Member<P, Status | Exclusion> {
  const age = ageIn(rules.taxYear, person);
  const income = incomeOf(person, age, rules);
  const exclusion = exclusionOf(person, rules.taxYear);
  const eligible =
    income.amountYen <= rules.familyIncomeLimitYen &&
    (exclusion === null || exclusion === 'claimedByOther');
  const youngDependant = eligible && !isSpouse && isAged(age, 0, 22);
  return {
    person,
    age,
    income,
    status: exclusion ?? classify(person, age, income.amountYen, rules),
    supported: eligible && exclusion === null,
    youngDependant,
    groundsAdjustment: youngDependant || (eligible && isSevere(person.disability)),
  };
}

export function householdOf(facts: IncomeTaxFacts, rules: IncomeTaxRules): Household {
  const spouse = facts.spouse ? memberOf(facts.spouse, classifySpouse, true, rules) : null;
  const relatives = (facts.relatives ?? []).map(relative =>
    memberOf(relative, classifyRelative, false, rules),
  );
  const members: Member[] = spouse ? [spouse, ...relatives] : relatives;
  return {
    filerAge: ageIn(rules.taxYear, facts.filer ?? {}),
    spouse,
    relatives,
    supported: members.filter(member => member.supported),
    hasYoungDependant: members.some(member => member.youngDependant),
    hasQualifyingChild: relatives.some(
      ({person, supported, status, income}) =>
        !person.notChild &&
        (supported ||
          (status === 'familyWorker' && income.amountYen <= rules.familyIncomeLimitYen)),
    ),
    earnsIncomeAdjustment:
      isSevere(facts.filer?.disability) || members.some(member => member.groundsAdjustment),
  };
}
