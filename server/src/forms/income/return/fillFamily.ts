import type {IsoDate} from '@choba/core/dates';
import {isAdjustedAbroad} from '@choba/core/filing/attachments';
import {RELATION_NAMES} from '@choba/core/return/inputs/familyMember';
import type {FamilyLine} from '@choba/core/return/particulars';
import type {WorkedReturn} from '@choba/core/return/worked';
import type {ReturnSource} from '../../source';
import type {MyNumber} from '../../taxpayer';
import {eitherOrBoth} from './lines';

type Person = {
  name: string;
  myNumber: MyNumber | null;
  relation: string;
  birthDate: IsoDate | null;
};

/** A row of 配偶者や親族に関する事項. */
export type RelativeRow = Person & {
  disability: FamilyLine['disability'];
  /** 国外: which of the five grounds applies, or 0 for a resident. */
  abroad: number;
  /** 年調 */
  abroadAdjusted: boolean;
  /** 特親: their 特定親族特別控除 in units of ¥10,000. */
  specificDeduction: number;
  /** 同一 for a spouse who earns no deduction, and 16 for a child: both count for resident tax. */
  residentTaxOnly: boolean;
  livesApart: boolean;
  /**
   * その他. In 2024, 2 marks 定額減税. For someone whom another taxpayer claims, 1 is a ground of
   * 所得金額調整控除 and, from 2026, 2 of the raised life insurance scale.
   */
  other: number;
};

/** A row of 事業専従者に関する事項. */
export type WorkerRow = Person & {work: string; deductedYen: number};

export type FamilyRows = {
  spouse: RelativeRow | null;
  relatives: RelativeRow[];
  workers: WorkerRow[];
  /** The one line for everyone above who lives elsewhere. */
  apart: {name: string; address: string; abroad: boolean} | null;
};

function abroadGroundOf({home, age, abroadGround, disability}: FamilyLine): number {
  const outsideWorkingAge = age !== null && (age < 30 || age >= 70);
  const grounds = [
    outsideWorkingAge,
    abroadGround === 'study',
    disability !== 'none',
    abroadGround === 'support',
    true,
  ];
  return home === 'abroad' ? grounds.indexOf(true) + 1 : 0;
}

function otherCodeOf(person: FamilyLine, {computed}: WorkedReturn): number {
  if (person.supported) {
    return computed.tax.fixedReduction.people > 0 && person.home !== 'abroad' ? 2 : 0;
  }
  return eitherOrBoth(
    person.groundsAdjustment && computed.incomes.adjustment.forFamilyYen > 0,
    person.youngDependant && computed.deductions.life.raised,
  );
}

/** Naming someone whom another taxpayer claims, with no reason given, would read as a second claim. */
function belongsOnReturn(person: FamilyLine, worked: WorkedReturn): boolean {
  return person.supported || person.deductionYen > 0 || otherCodeOf(person, worked) > 0;
}

export function fillFamily({worked, myNumbers}: ReturnSource): FamilyRows {
  const {spouse, relatives} = worked.particulars.family;
  const everyone = spouse ? [spouse, ...relatives] : relatives;
  const named = everyone.filter(person => belongsOnReturn(person, worked));
  const rowOf = (person: FamilyLine): RelativeRow => ({
    name: person.name,
    myNumber: myNumbers.get(person.id) ?? null,
    relation: person.relation ? RELATION_NAMES[person.relation].ja : '',
    birthDate: person.birthDate,
    disability: person.supported || person.groundsAdjustment ? person.disability : 'none',
    abroad: abroadGroundOf(person),
    abroadAdjusted: person.home === 'abroad' && isAdjustedAbroad(worked),
    specificDeduction: person.status === 'specificRelative' ? person.deductionYen / 10_000 : 0,
    residentTaxOnly:
      person === spouse
        ? person.supported && person.deductionYen === 0
        : person.status === 'under16',
    livesApart: person.home !== 'together',
    other: otherCodeOf(person, worked),
  });
  const apart = everyone.filter(
    person => person.home !== 'together' && (person.worker || named.includes(person)),
  );
  return {
    spouse: spouse && named.includes(spouse) ? rowOf(spouse) : null,
    relatives: named.filter(person => person !== spouse).map(rowOf),
    workers: everyone.flatMap(({id, worker}) =>
      worker
        ? {
            ...worker,
            myNumber: myNumbers.get(id) ?? null,
            work: `${worker.months}か月 ${worker.duties}`.trim(),
          }
        : [],
    ),
    apart:
      apart.length > 0
        ? {
            name: apart.map(person => person.name).join('、'),
            address: [...new Set(apart.map(person => person.address))].join('、'),
            abroad: apart.some(({home}) => home === 'abroad'),
          }
        : null,
  };
}
