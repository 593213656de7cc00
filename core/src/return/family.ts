import type {FamilyRow} from '../books/closing/familyDeduction';
import {takeMatch} from '../deductions/likeness';
import type {WithholdingSlip} from '../records/slip';
import type {TaxReturn} from '../records/taxReturn';
import {searchKey} from '../text';
import type {Answers} from './inputs/answers';
import {
  diedBy,
  type FamilyMember,
  MAX_RELATIVES,
  newMember,
  NO_INCOME,
} from './inputs/familyMember';
import {WORKER_ID_PREFIX} from './myNumber';

export type Family<Member = FamilyMember> = {spouse: Member | null; relatives: Member[]};

/** `worker` is their row in the books, if they work in the business. */
export type Kin = FamilyMember & {worker: FamilyRow | null};

function spouseOn({taxYear, spouse, spouseDeductionYen}: WithholdingSlip): FamilyMember | null {
  if (!spouse && spouseDeductionYen === 0) {
    return null;
  }
  return newMember(`slip-${taxYear}-spouse`, {
    name: spouse?.name ?? '',
    relation: 'spouse',
    presumedAge: spouse?.elderly ? 70 : null,
    income: spouse && {...NO_INCOME, otherYen: spouse.incomeYen},
  });
}

/** A slip counts dependants by age band and names up to four of each half, in no set order. */
export function relativesOn(slip: WithholdingSlip): FamilyMember[] {
  const {specific, specificRelative, elderly, other, under16} = slip.dependantCounts;
  const aged = (age: number, count: number) => Array<number>(count).fill(age);
  const half = (young: boolean, ages: number[]) => {
    const named = slip.dependants.filter(dependant => dependant.under16 === young);
    return Array.from({length: Math.max(named.length, ages.length)}, (_, n) => ({
      name: named[n]?.name ?? '',
      presumedAge: young ? 10 : ages[n],
      income: young ? NO_INCOME : null,
    }));
  };
  const older = [aged(20, specific + specificRelative), aged(70, elderly), aged(30, other)].flat();
  return [...half(false, older), ...half(true, aged(10, under16))]
    .slice(0, MAX_RELATIVES)
    .map((known, n) => newMember(`slip-${slip.taxYear}-${n}`, known));
}

/** Everything but their income usually stays the same. */
function carried(members: readonly (FamilyMember | null)[], taxYear: number): FamilyMember[] {
  return members.flatMap(each =>
    each && !diedBy(each, taxYear - 1) ? {...each, income: null} : [],
  );
}

/** The family as the filer entered it or, until then, as last year's return or the slips give it. */
export function familyOf(
  record: TaxReturn,
  last: TaxReturn | undefined,
  slips: readonly WithholdingSlip[],
): Family {
  const {taxYear} = record;
  const spouses = last && last.answers.spouse !== false ? carried([last.spouse], taxYear) : [];
  const relatives =
    last && last.answers.dependants !== false ? carried(last.relatives ?? [], taxYear) : [];
  return {
    spouse: [record.spouse, ...spouses, ...slips.map(spouseOn)].find(Boolean) ?? null,
    relatives:
      record.relatives ?? [relatives, ...slips.map(relativesOn)].find(list => list.length) ?? [],
  };
}

/**
 * Those whom the answers keep, joined by the books' family workers. A worker who is also entered as
 * family is one person, so that they cannot earn a spouse's or dependant's deduction as well.
 */
export function kinOf(
  family: Family,
  answers: Answers,
  workers: readonly FamilyRow[],
): Family<Kin> {
  const spouses = answers.spouse && family.spouse ? [family.spouse] : [];
  const relatives = answers.dependants ? family.relatives : [];
  const kin = [...spouses, ...relatives].map((each): Kin => ({...each, worker: null}));
  const unmatched = [...workers];
  const tests: ((person: Kin, worker: FamilyRow) => boolean)[] = [
    (person, worker) => person.relation === 'spouse' && worker.spouse,
    (person, worker) => searchKey(person.name) === searchKey(worker.name),
    (person, worker) => person.birthDate === worker.birthDate,
  ];
  for (const isSame of tests) {
    for (const person of kin) {
      person.worker ??= takeMatch(unmatched, worker => isSame(person, worker)) ?? null;
    }
  }
  for (const worker of unmatched) {
    const {name, birthDate} = worker;
    const twin = unmatched.filter(each => each.birthDate === birthDate).indexOf(worker);
    const id = `${WORKER_ID_PREFIX}${birthDate}-${twin}`;
    const relation = worker.spouse ? 'spouse' : 'other';
    kin.push({...newMember(id, {name, birthDate, relation, income: NO_INCOME}), worker});
  }
  const spouse = (spouses.length ? kin[0] : kin.find(each => each.worker?.spouse)) ?? null;
  return {spouse, relatives: kin.filter(each => each !== spouse)};
}
