import {isoDate} from '../../dates';
import type {Filer, IncomeTaxFacts, Relative} from '../../tax/income/facts';
import {type Text, text} from '../../text';
import type {Circumstances} from '../circumstances';
import {type Kin, kinOf} from '../family';
import type {Answers} from '../inputs/answers';
import {ANCESTORS, nameOf, NO_INCOME} from '../inputs/familyMember';
import {atQuestion, entered, labelled} from './figures';

function disabilityOf({disability, home}: Kin): Relative['disability'] {
  if (disability === 'special' && (home === 'together' || home === 'withFamily')) {
    return 'specialCohabiting';
  }
  return disability === 'none' ? undefined : disability;
}

function personOf(kin: Kin, taxYear: number): Relative {
  const {relation, home, presumedAge, abroadGround} = kin;
  const {payYen, pensionYen, otherYen} = kin.income ?? NO_INCOME;
  const origin = atQuestion(relation === 'spouse' ? 'spouse' : 'dependants');
  const amount = (what: Text, yen: number) => entered(labelled(kin.name, what), yen, origin);
  const presumedBirth = presumedAge === null ? undefined : isoDate(taxYear - presumedAge, 7, 1);
  return {
    name: nameOf(kin).ja,
    birthDate: kin.birthDate ?? presumedBirth,
    diedOn: kin.diedOn ?? undefined,
    pay: amount(text('給与収入', 'Gross pay'), payYen),
    pension: amount(text('年金収入', 'Gross pension'), pensionYen),
    otherIncome: amount(text('その他の所得', 'Other income'), otherYen),
    disability: disabilityOf(kin),
    abroad: home === 'abroad',
    abroadGround: abroadGround === 'none' ? undefined : abroadGround,
    notChild: relation !== null && relation !== 'child',
    parentAtHome: home === 'together' && ANCESTORS.includes(relation),
    familyWorker: kin.worker !== null,
    claimedByOther: kin.claimedByOther,
  };
}

function unmarriedOf({singleParent, mother, widow, divorced}: Answers): Filer['unmarried'] {
  if (singleParent) {
    return mother ? 'singleMother' : 'singleFather';
  }
  return widow || divorced ? 'widow' : undefined;
}

export function familyFacts(
  {taxYear, record, last, slips, family, workers}: Circumstances,
  answers: Answers,
): Pick<IncomeTaxFacts, 'filer' | 'spouse' | 'relatives'> {
  const {spouse, relatives} = kinOf(family, answers, workers);
  const dated = [record.filer, last?.filer, ...slips].find(source => source?.birthDate);
  const degree = answers.severelyDisabled ? 'special' : 'general';
  return {
    filer: {
      birthDate: dated?.birthDate ?? undefined,
      disability: answers.disabled ? degree : undefined,
      unmarried: unmarriedOf(answers),
      student: answers.student,
    },
    spouse: spouse ? personOf(spouse, taxYear) : undefined,
    relatives: relatives.map(relative => personOf(relative, taxYear)),
  };
}
