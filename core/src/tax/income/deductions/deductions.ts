import type {Figure} from '../../../figure';
import {formatYen as yen, sumBy} from '../../../money';
import {text} from '../../../text';
import {type Heading, heading, line, none, total, yenOf} from '../explain';
import type {MedicalClaim} from '../facts';
import type {Situation} from '../situation';
import {casualtyDeduction} from './casualty';
import {type DonationDeduction, donationDeduction, giftsToDeduct} from './donation';
import {
  type EarthquakeDeduction,
  earthquakeDeduction,
  type LifeDeduction,
  lifeDeduction,
} from './insurance';
import {
  type BillsDeduction,
  type MedicalDeduction,
  medicalDeduction,
  selfMedicationDeduction,
} from './medical';
import {type PersonalDeductions, personalDeductions, personalLines} from './personal';

const SOCIAL = heading('社会保険料控除', 'Social insurance deduction', '所得税法 第74条');
const MUTUAL_AID = heading(
  '小規模企業共済等掛金控除',
  'iDeCo and mutual aid deduction',
  '所得税法 第75条',
);
const TOTAL = heading('所得控除の合計', 'Total deductions', '所得税法 第87条');

type ClaimedMedical =
  (MedicalDeduction & {claim: 'medical'}) | (BillsDeduction & {claim: 'selfMedication'});

/** 所得控除 */
export type Deductions = PersonalDeductions & {
  socialInsurance: Figure;
  mutualAid: Figure;
  life: LifeDeduction;
  earthquake: EarthquakeDeduction;
  /** The form's subtotal: all but casualty, medical and donation, which no employer can give. */
  subtotalYen: number;
  casualty: Figure;
  medical: ClaimedMedical;
  donation: DonationDeduction;
  total: Figure;
};

function inFull(head: Heading, paid: Figure | undefined): Figure {
  if (!paid?.amountYen) {
    return none(head);
  }
  const amount = yen(paid.amountYen);
  const how = text(
    `この年に支払った${amount}の全額です。`,
    `All of the ${amount} paid in the year.`,
  );
  return line(head, paid.amountYen, how, [paid]);
}

function claimedMedical({facts, incomes, rules}: Situation): ClaimedMedical {
  const medical = medicalDeduction(facts.medicalBills ?? [], incomes.total, rules);
  const selfMedication = selfMedicationDeduction(facts.selfMedication ?? [], rules);
  const larger: MedicalClaim =
    yenOf(selfMedication) > yenOf(medical) ? 'selfMedication' : 'medical';
  const claim = facts.medicalClaim ?? larger;
  return claim === 'medical' ? {...medical, claim} : {...selfMedication, claim};
}

export function computeDeductions(situation: Situation): Deductions {
  const {facts, household, incomes, rules} = situation;
  const premiums = facts.premiums ?? {};
  const personal = personalDeductions(situation, rules.allowances);
  const forPremiums = {
    socialInsurance: inFull(SOCIAL, premiums.socialInsurance),
    mutualAid: inFull(MUTUAL_AID, premiums.mutualAid),
    life: lifeDeduction(premiums, household.hasYoungDependant, rules.insurance),
    earthquake: earthquakeDeduction(facts, rules.insurance),
  };
  const onReturnOnly = {
    casualty: casualtyDeduction(situation),
    medical: claimedMedical(situation),
    donation: donationDeduction(giftsToDeduct(facts), incomes.total, rules),
  };
  const aboveSubtotal = [...Object.values(forPremiums), ...personalLines(personal)];
  return {
    ...personal,
    ...forPremiums,
    ...onReturnOnly,
    subtotalYen: sumBy(aboveSubtotal, yenOf),
    total: total(TOTAL, [...aboveSubtotal, ...Object.values(onReturnOnly)]),
  };
}
