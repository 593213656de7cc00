import type {Figure} from '../figure';
import {formatYen, sumBy} from '../money';
import type {DeductionItem} from '../records/deductionItem';
import type {WithholdingSlip} from '../records/slip';
import type {WorkedReturn} from '../return/worked';
import {medicalOptions} from '../tax/income/choices';
import {computeIncomeTax, type IncomeTax} from '../tax/income/compute';
import {donationDeduction, giftsToDeduct} from '../tax/income/deductions/donation';
import {medicalDeduction, selfMedicationDeduction} from '../tax/income/deductions/medical';
import {heading, total, yenOf} from '../tax/income/explain';
import type {IncomeTaxFacts, MedicalClaim} from '../tax/income/facts';
import {rulesFor} from '../tax/income/rules/byYear';
import {type Text, text} from '../text';
import {medicinesAsBills} from './medicines';
import {slipPremiums} from './slipOverlap';
import type {ItemTopic} from './topics';

const PREMIUMS = heading('保険料・年金の控除', 'Insurance and pension deductions');

type Saving = {incomeTaxYen: number; residentTaxYen: number};

export type TopicFigures = {
  /** After reimbursements, and with nothing counted twice. */
  paidYen: number;
  thresholdYen: number | null;
  deduction: Figure;
  /** False for whichever of medical and self-medication is not claimed. */
  applied: boolean;
  /** It depends on an income that is not yet known. */
  provisional: boolean;
  /** Against the same return without it. Null while income is unknown, or if not applied. */
  saving: Saving | null;
  /** What the three figures leave unsaid. */
  remarks: Text[];
};

type DeductionFigures = {
  /** No income is known yet, so the limits that depend on it are left out. */
  provisional: boolean;
  pay: {grossYen: number; incomeYen: number; withheldYen: number};
  topics: Record<ItemTopic, TopicFigures>;
  medicalClaim: MedicalClaim;
  /** The claim that is worth more, and by how much tax or, while provisional, deduction. */
  betterClaim: {claim: MedicalClaim; byYen: number} | null;
  /** What medical costs and gifts save together: the part that no employer can give. */
  savingByFiling: Saving | null;
};

const NO_BILLS = {medicalBills: [], selfMedication: []};
const NO_GIFTS = {gifts: {}};
const NO_PREMIUMS = {premiums: {}, combinedQuakeContract: undefined};

function lead(medicalYen: number, selfMedicationYen: number): DeductionFigures['betterClaim'] {
  const byYen = medicalYen - selfMedicationYen;
  return byYen ? {claim: byYen > 0 ? 'medical' : 'selfMedication', byYen: Math.abs(byYen)} : null;
}

function cheaperClaim(facts: IncomeTaxFacts): DeductionFigures['betterClaim'] {
  const [best, other] = medicalOptions(facts);
  return best && other?.extraYen ? {claim: best.choice, byYen: other.extraYen} : null;
}

/** Nothing is said of ¥0. */
function remarkOn(amountYen: number, words: (amount: string) => Text): Text[] {
  return amountYen > 0 ? [words(formatYen(amountYen))] : [];
}

function giftRemarks({gifts}: IncomeTaxFacts, {tax, residentTax}: IncomeTax): Text[] {
  const ceilingYen = yenOf(gifts?.hometown) && yenOf(residentTax.hometown.ceiling);
  return [
    ...remarkOn(yenOf(tax.donationCredits), amount =>
      text(
        `このほか、税額控除で所得税から${amount}を引きます。`,
        `A credit of ${amount} also comes straight off your tax.`,
      ),
    ),
    ...remarkOn(ceilingYen, amount =>
      text(
        `ふるさと納税の上限の目安は${amount}です。`,
        `Your hometown donation ceiling is about ${amount}.`,
      ),
    ),
  ];
}

function premiumRemarks(slips: readonly WithholdingSlip[]): Text[] {
  const premiumsOn = (slip: WithholdingSlip) =>
    sumBy(Object.values(slipPremiums(slip)), yen => yen);
  const adjusted = slips.filter(slip => slip.yearEndAdjusted);
  return [
    ...remarkOn(sumBy(slips, premiumsOn), amount =>
      text(
        `源泉徴収票に載っている${amount}を含みます。`,
        `This includes the ${amount} on your slips.`,
      ),
    ),
    ...remarkOn(sumBy(adjusted, premiumsOn), () =>
      text(
        '年末調整で済んだ分は、申告してもあらためて戻りません。',
        'What the year-end adjustment already saved is not refunded again.',
      ),
    ),
  ];
}

function medicineRemarks(items: readonly DeductionItem[]): Text[] {
  return remarkOn(
    sumBy(medicinesAsBills(items), item => item.amountYen - item.reimbursedYen),
    amount =>
      text(
        `治療のために買った市販薬${amount}を含みます。`,
        `This includes ${amount} of medicines bought for treatment.`,
      ),
  );
}

/** The figures of the Deductions cards. */
export function summariseDeductions({
  facts,
  computed,
  hasIncome,
  slips,
  items,
  answers,
}: Pick<
  WorkedReturn,
  'facts' | 'computed' | 'hasIncome' | 'slips' | 'items' | 'answers'
>): DeductionFigures {
  const rules = rulesFor(facts.taxYear);
  const provisional = !hasIncome;
  const income = provisional ? null : computed.incomes.total;

  function savingOver(without: Partial<IncomeTaxFacts>, paidYen: number): Saving | null {
    if (provisional || paidYen === 0) {
      return null;
    }
    const other = computeIncomeTax({...facts, ...without});
    return {
      incomeTaxYen: yenOf(other.tax.balance) - yenOf(computed.tax.balance),
      residentTaxYen: yenOf(other.residentTax.total) - yenOf(computed.residentTax.total),
    };
  }

  const bills = {
    medical: medicalDeduction(facts.medicalBills ?? [], income, rules),
    selfMedication: selfMedicationDeduction(facts.selfMedication ?? [], rules),
  };
  const larger = lead(yenOf(bills.medical), yenOf(bills.selfMedication));
  const medicalClaim = facts.medicalClaim ?? larger?.claim ?? 'medical';
  const billFigures = (claim: MedicalClaim): TopicFigures => {
    const deduction = bills[claim];
    const {netYen: paidYen, thresholdYen} = deduction;
    const applied = claim === medicalClaim;
    const saving = applied ? savingOver(NO_BILLS, paidYen) : null;
    return {
      paidYen,
      thresholdYen,
      deduction,
      applied,
      provisional: provisional && claim === 'medical',
      saving,
      remarks: claim === 'medical' && answers.medicinesForTreatment ? medicineRemarks(items) : [],
    };
  };

  const giftsYen = sumBy(Object.values(facts.gifts ?? {}), yenOf);
  const premiums = [facts.premiums, facts.combinedQuakeContract];
  const premiumsYen = sumBy(
    premiums.flatMap(paid => Object.values<Figure>(paid ?? {})),
    yenOf,
  );
  const {socialInsurance, mutualAid, life, earthquake} = computed.deductions;
  return {
    provisional,
    pay: {
      grossYen: sumBy(facts.pay ?? [], ({gross}) => gross.amountYen),
      incomeYen: yenOf(computed.incomes.employment),
      withheldYen: sumBy(facts.pay ?? [], ({withheld}) => withheld.amountYen),
    },
    topics: {
      medical: billFigures('medical'),
      selfMedication: billFigures('selfMedication'),
      donation: {
        paidYen: giftsYen,
        thresholdYen: rules.donation.floorYen,
        deduction: donationDeduction(giftsToDeduct(facts), income, rules),
        applied: true,
        provisional,
        saving: savingOver(NO_GIFTS, giftsYen),
        remarks: provisional ? [] : giftRemarks(facts, computed),
      },
      premiums: {
        paidYen: premiumsYen,
        thresholdYen: null,
        deduction: total(PREMIUMS, [socialInsurance, mutualAid, life, earthquake]),
        applied: true,
        provisional: false,
        saving: savingOver(NO_PREMIUMS, premiumsYen),
        remarks: premiumRemarks(slips),
      },
    },
    medicalClaim,
    betterClaim: provisional || !larger ? larger : cheaperClaim(facts),
    savingByFiling: savingOver({...NO_BILLS, ...NO_GIFTS}, giftsYen + bills[medicalClaim].netYen),
  };
}
