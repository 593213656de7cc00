import type {IsoDate} from '../dates';
import {SCHEME_NAMES} from '../deductions/itemNames';
import {slipPremiums} from '../deductions/slipOverlap';
import {groupBy} from '../lists';
import {sumBy} from '../money';
import {type DeductionItem, PREMIUM_KINDS, type PremiumKind} from '../records/deductionItem';
import type {IncomeTax} from '../tax/income/compute';
import {yenOf} from '../tax/income/explain';
import type {IncomeTaxFacts} from '../tax/income/facts';
import type {Member, RelativeStatus, SpouseStatus} from '../tax/income/household';
import type {Circumstances} from './circumstances';
import {slipCreditYen} from './facts/housingFacts';
import {blueFilingOf} from './facts/incomeFacts';
import {type Family, type Kin, kinOf} from './family';
import type {CasualtyDetails, HealthCheck} from './inputs/amounts';
import type {Answers} from './inputs/answers';
import type {FilerDetails, RefundAccount} from './inputs/filer';
import {type TaxOffice, taxOfficeOf} from './taxOffices';

/** Their `income` is the 合計所得金額 that was worked out from what the filer entered. */
export type FamilyLine = Omit<Kin, 'income'> &
  Omit<Member, 'person' | 'status'> & {
    status: SpouseStatus | RelativeStatus;
    deductionYen: number;
    /** Whether they belong under 配偶者や親族に関する事項. A `worker` goes under 事業専従者 instead. */
    listed: boolean;
  };

/** 支払保険料等の計, and うち年末調整等以外: the part that is on no slip. */
export type PremiumLine = {paidYen: number; offSlipYen: number};

/** What the forms print besides the computed lines. */
export type Particulars = {
  fullName: string;
  taxOffice: TaxOffice | null;
  filer: FilerDetails | null;
  /** Null unless there is a refund. */
  refundAccount: RefundAccount | null;
  /** Which statement must go with the return: 青色申告決算書 or 収支内訳書. */
  attachedStatement: 'blue' | 'white' | null;
  /** For the 区分 beside business revenue. */
  bookkeeping: 'qualifyingRecords' | 'doubleEntry' | 'simple';
  family: Family<FamilyLine>;
  premiums: Record<PremiumKind, PremiumLine>;
  /** The rows of 保険料等の種類. */
  schemes: (PremiumLine & {kind: 'socialInsurance' | 'mutualAid'; name: string})[];
  /** 未納付の源泉徴収税額. The forms give it only with a refund. */
  unpaidWithheldYen: number;
  widowCause: 'died' | 'divorced' | 'missing' | null;
  /** 年調以外かつ専修学校等 */
  studentCertificate: boolean;
  /** `adjusted` is a credit already given in the year-end adjustment, which needs no worksheet. */
  housing: {movedInDate: IsoDate | null; adjusted: boolean} | null;
  casualty: CasualtyDetails | null;
  healthCheck: HealthCheck | null;
  /** 住民税に関する事項 */
  residentTax: {
    collection: 'self' | 'payroll' | null;
    hometownYen: number;
    communityChestYen: number;
    prefectureYen: number;
    municipalityYen: number;
    /** 配当割額控除額 */
    dividendTaxYen: number;
  };
};

const ON_SLIP = '源泉徴収票のとおり';

function familyLines(year: Circumstances, answers: Answers, tax: IncomeTax): Family<FamilyLine> {
  const kin = kinOf(year.family, answers, year.workers);
  const lineOf = (
    person: Kin,
    {person: _, ...classed}: Member & Pick<FamilyLine, 'status'>,
    deductionYen: number,
  ): FamilyLine => ({
    ...person,
    ...classed,
    deductionYen,
    listed: deductionYen > 0 || classed.supported || classed.groundsAdjustment,
  });
  const {spouse} = tax.household;
  return {
    spouse: kin.spouse && spouse && lineOf(kin.spouse, spouse, yenOf(tax.deductions.spouse)),
    relatives: tax.deductions.byRelative.map(({deduction, ...classed}, n) =>
      lineOf(kin.relatives[n]!, classed, deduction.amountYen),
    ),
  };
}

function premiumLines(
  {slips, record}: Circumstances,
  {premiums}: IncomeTaxFacts,
  {deductions: {earthquake}}: IncomeTax,
): Particulars['premiums'] {
  const paid = {
    ...premiums,
    earthquake: earthquake.earthquakePaid,
    oldLongTerm: earthquake.oldLongTermPaid,
  };
  const pensions = record.incomes.filter(income => income.kind === 'pension');
  const lineOf = (kind: PremiumKind): PremiumLine => {
    const onSlipsYen =
      sumBy(slips, slip => slipPremiums(slip)[kind]) +
      (kind === 'socialInsurance' ? sumBy(pensions, pension => pension.socialInsuranceYen) : 0);
    return {paidYen: yenOf(paid[kind]), offSlipYen: yenOf(paid[kind]) - onSlipsYen};
  };
  const lines = PREMIUM_KINDS.map(kind => [kind, lineOf(kind)]);
  return Object.fromEntries(lines);
}

function schemeLines(
  items: readonly DeductionItem[],
  premiums: Particulars['premiums'],
): Particulars['schemes'] {
  return (['socialInsurance', 'mutualAid'] as const).flatMap(kind => {
    const byName = groupBy(
      items.filter(item => item.kind === kind),
      item => (item.scheme ? SCHEME_NAMES[item.scheme].ja : item.payee),
    );
    const {paidYen, offSlipYen} = premiums[kind];
    return [
      {kind, name: ON_SLIP, paidYen: paidYen - offSlipYen, offSlipYen: 0},
      ...Array.from(byName, ([name, own]) => {
        const ownYen = sumBy(own, item => item.amountYen);
        return {kind, name, paidYen: ownYen, offSlipYen: ownYen};
      }),
    ].filter(row => row.paidYen > 0);
  });
}

function residentTaxOf(
  {items, record}: Circumstances,
  {payResidentTaxSelf}: Answers,
): Particulars['residentTax'] {
  const gifts = groupBy(
    items.filter(item => item.kind === 'donation'),
    item => (item.donationKind === 'hometown' ? 'hometown' : item.residentCredit),
  );
  const given = (to: Parameters<typeof gifts.get>[0]) =>
    sumBy(gifts.get(to) ?? [], item => item.amountYen);
  const chosen = payResidentTaxSelf ? 'self' : 'payroll';
  const dividends = record.incomes.filter(income => income.kind === 'dividends');
  return {
    collection: payResidentTaxSelf === undefined ? null : chosen,
    hometownYen: given('hometown'),
    communityChestYen: given('communityChest'),
    prefectureYen: given('prefecture') + given('both'),
    municipalityYen: given('municipality') + given('both'),
    dividendTaxYen: sumBy(dividends, income => income.residentWithheldYen),
  };
}

function widowCauseOf({widow, husbandMissing, divorced}: Answers): Particulars['widowCause'] {
  if (widow) {
    return husbandMissing ? 'missing' : 'died';
  }
  return divorced ? 'divorced' : null;
}

function housingOf({record, slips}: Circumstances, facts: IncomeTaxFacts): Particulars['housing'] {
  const slip = slips.find(slipCreditYen);
  const loan = record.housingLoan ?? slip?.housingLoans[0];
  return facts.housingLoan
    ? {movedInDate: loan?.movedInDate ?? null, adjusted: facts.housingLoan.from === 'slip'}
    : null;
}

export function particularsOf(
  year: Circumstances,
  answers: Answers,
  facts: IncomeTaxFacts,
  tax: IncomeTax,
): Particulars {
  const {profile, record, slips, books} = year;
  const premiums = premiumLines(year, facts, tax);
  const unpaidYen = sumBy(slips, slip => slip.unpaidTaxYen) + yenOf(books.figures.unpaidWithheld);
  const kept = blueFilingOf(year, answers)?.books === 'simple' ? 'simple' : 'doubleEntry';
  const adjustedAsStudent = slips.some(
    slip => slip.yearEndAdjusted && slip.marks.includes('workingStudent'),
  );
  return {
    fullName: profile.fullName,
    taxOffice: taxOfficeOf(profile.taxOffice),
    filer: record.filer,
    refundAccount: tax.tax.balance.amountYen < 0 ? record.refundAccount : null,
    attachedStatement:
      profile.mode === 'business' || answers.sideReceiptsLarge ? profile.returnType : null,
    bookkeeping: answers.qualifyingRecords ? 'qualifyingRecords' : kept,
    family: familyLines(year, answers, tax),
    premiums,
    schemes: schemeLines(year.items, premiums),
    unpaidWithheldYen: tax.tax.declared.amountYen < 0 ? unpaidYen : 0,
    widowCause: widowCauseOf(answers),
    studentCertificate: answers.vocationalSchool === true && !adjustedAsStudent,
    housing: housingOf(year, facts),
    casualty: answers.casualty ? record.casualty : null,
    healthCheck: answers.healthCheck ? record.healthCheck : null,
    residentTax: residentTaxOf(year, answers),
  };
}
