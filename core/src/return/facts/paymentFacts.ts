import {shortDate} from '../../dateWords';
import {dateOf, nameKey, sameName} from '../../deductions/likeness';
import {medicinesAsBills} from '../../deductions/medicines';
import {slipPremiums} from '../../deductions/slipOverlap';
import type {Figure} from '../../figure';
import {
  type DeductionItem,
  DONATION_KINDS,
  type DonationKind,
  type ItemKind,
  PREMIUM_KINDS,
  type PremiumKind,
} from '../../records/deductionItem';
import {total} from '../../tax/income/explain';
import type {Bill, IncomeTaxFacts} from '../../tax/income/facts';
import {asWritten, type Text, text} from '../../text';
import type {Circumstances} from '../circumstances';
import type {Answers} from '../inputs/answers';
import {atQuestion, entered, labelled} from './figures';

const PREMIUMS: Record<PremiumKind, Text> = {
  socialInsurance: text('支払った社会保険料', 'Social insurance paid'),
  mutualAid: text('支払った掛金', 'Contributions paid'),
  newGeneral: text('新生命保険料', 'New life premiums'),
  oldGeneral: text('旧生命保険料', 'Old life premiums'),
  care: text('介護医療保険料', 'Care and medical premiums'),
  newAnnuity: text('新個人年金保険料', 'New annuity premiums'),
  oldAnnuity: text('旧個人年金保険料', 'Old annuity premiums'),
  earthquake: text('支払った地震保険料', 'Earthquake premiums paid'),
  oldLongTerm: text('支払った旧長期損害保険料', 'Old long-term premiums paid'),
};

export const GIFTS: Record<DonationKind, Text> = {
  hometown: text('ふるさと納税', 'Hometown donations'),
  other: text('その他の寄附', 'Other gifts'),
  publicInterest: text('公益法人などへの寄附', 'Gifts to public-interest bodies'),
  npo: text('認定NPO法人への寄附', 'Gifts to certified NPOs'),
  political: text('政党などへの寄附', 'Gifts to political parties'),
};

const ON_SLIP = text('源泉徴収票', 'Withholding slip');
const FROM_PENSION = text('年金から天引き', 'Taken from the pension');

function itemFigure(item: DeductionItem): Figure {
  const {id, payee, amountYen} = item;
  const date = dateOf(item);
  const label = date ? labelled(payee, shortDate(date)) : asWritten(payee);
  return entered(label, amountYen, {at: 'deductionItem', id});
}

/** Premiums of both kinds paid to one insurer, which may be for a single contract. */
export function quakePair(
  items: readonly DeductionItem[],
): [earthquake: DeductionItem, oldLongTerm: DeductionItem] | undefined {
  for (const old of items.filter(item => item.kind === 'oldLongTerm')) {
    const earthquake = items.find(
      item => item.kind === 'earthquake' && sameName(nameKey(item.payee), nameKey(old.payee)),
    );
    if (earthquake) {
      return [earthquake, old];
    }
  }
  return undefined;
}

function premiumsOf(
  {slips, record}: Circumstances,
  items: readonly DeductionItem[],
  kind: PremiumKind,
): Figure {
  const pensions = record.incomes.filter(income => income.kind === 'pension');
  return total({label: PREMIUMS[kind]}, [
    ...slips.map(slip =>
      entered(labelled(slip.payer, ON_SLIP), slipPremiums(slip)[kind], {at: 'slip', id: slip.id}),
    ),
    ...(kind === 'socialInsurance' ? pensions : []).map(({payer, socialInsuranceYen}) =>
      entered(labelled(payer, FROM_PENSION), socialInsuranceYen, atQuestion('pension')),
    ),
    ...items.filter(item => item.kind === kind).map(itemFigure),
  ]);
}

function casualtyOf({record: {casualty}}: Circumstances): IncomeTaxFacts['casualty'] {
  if (!casualty) {
    return undefined;
  }
  const amount = (ja: string, en: string, yen: number) =>
    entered(text(ja, en), yen, atQuestion('casualty'));
  return {
    loss: amount('損害金額', 'Loss', casualty.lossYen),
    reimbursed: amount('保険金など', 'Insurance received', casualty.reimbursedYen),
    disasterSpending: amount('災害関連支出', 'Disaster spending', casualty.disasterSpendingYen),
  };
}

export function billOf(item: DeductionItem): Bill {
  return {paid: itemFigure(item), reimbursedYen: item.reimbursedYen};
}

/** All that counts toward the ordinary medical deduction. */
export function medicalItems(items: readonly DeductionItem[], answers: Answers): DeductionItem[] {
  const bills = items.filter(item => item.kind === 'medical');
  return answers.medicinesForTreatment ? [...bills, ...medicinesAsBills(items)] : bills;
}

/** What the filer paid that earns a deduction. */
export function paymentFacts(year: Circumstances, answers: Answers): Partial<IncomeTaxFacts> {
  const contract = answers.sameQuakeContract ? quakePair(year.items) : undefined;
  const items = year.items.filter(item => !contract?.includes(item));
  const ofKind = (kind: ItemKind) => items.filter(item => item.kind === kind);
  const giftsTo = (kind: DonationKind) =>
    ofKind('donation')
      .filter(item => item.donationKind === kind)
      .map(itemFigure);
  const qualifies = answers.healthCheck !== false;
  return {
    premiums: Object.fromEntries(PREMIUM_KINDS.map(kind => [kind, premiumsOf(year, items, kind)])),
    combinedQuakeContract: contract && {
      earthquake: itemFigure(contract[0]),
      oldLongTerm: itemFigure(contract[1]),
    },
    medicalBills: medicalItems(items, answers).map(billOf),
    selfMedication: qualifies ? ofKind('selfMedication').map(billOf) : [],
    medicalClaim: qualifies ? (year.record.choices.medicalClaim ?? undefined) : 'medical',
    gifts: Object.fromEntries(
      DONATION_KINDS.map(kind => [kind, total({label: GIFTS[kind]}, giftsTo(kind))]),
    ),
    casualty: answers.casualty ? casualtyOf(year) : undefined,
  };
}
