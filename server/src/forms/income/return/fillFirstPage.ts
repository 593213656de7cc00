import {isAdjustedAbroad} from '@choba/core/filing/attachments';
import {sumBy} from '@choba/core/money';
import type {FamilyLine} from '@choba/core/return/particulars';
import type {WorkedReturn} from '@choba/core/return/worked';
import {yenOf} from '@choba/core/tax/income/explain';
import {eitherOrBoth, type Line} from './lines';

type Amounts = Partial<Record<Line, number>>;

/** The small 区分 and 人数 boxes. 0 is blank. */
type Classes = Record<
  | 'bookkeeping'
  | 'payAdjustment'
  | 'miscSource'
  | 'singleParent'
  | 'specialSpouse'
  | 'spouseAbroad'
  | 'dependantsAbroad'
  | 'specificAbroad'
  | 'specificCount'
  | 'selfMedication'
  | 'housingAdjusted'
  | 'flatCutPeople',
  number
>;

/** 第一表 */
export type FirstPage = {blue: boolean; carriesLoss: boolean; amounts: Amounts; classes: Classes};

/** 優良な電子帳簿 is 1. Any other books kept in accounting software are 2. */
const BOOKKEEPING = {qualifyingRecords: 1, doubleEntry: 2, simple: 2};

function carriesLoss({computed}: WorkedReturn): boolean {
  return computed.incomes.losses.carriedForward.length > 0;
}

function incomeAmounts(worked: WorkedReturn): Amounts {
  const {
    facts,
    computed: {incomes},
  } = worked;
  return {
    businessRevenue: yenOf(facts.business?.revenue),
    rentalRevenue: yenOf(facts.rental?.revenue),
    grossDividends: yenOf(incomes.dividends),
    grossPay: yenOf(incomes.grossPay),
    grossPension: yenOf(incomes.grossPension),
    sideWorkRevenue: yenOf(facts.sideWork?.revenue),
    otherMiscRevenue: yenOf(facts.otherMisc?.revenue),
    business: yenOf(incomes.business),
    rental: yenOf(incomes.rental),
    dividends: yenOf(incomes.dividends),
    employment: yenOf(incomes.employment),
    pension: yenOf(incomes.pension),
    sideWork: yenOf(incomes.sideWork),
    otherMisc: yenOf(incomes.otherMisc),
    misc: yenOf(incomes.misc),
    withoutPension: yenOf(incomes.grossPension) && yenOf(incomes.withoutPension),
    blueDeduction: yenOf(incomes.blueDeduction),
    familyWages: sumBy(worked.books.familyWorkers, worker => worker.deductedYen),
  };
}

/** ㋚, ⑪, ⑫, taxable income and earlier losses. 第四表 takes their place (手引き 損失申告用). */
function totalAmounts({computed: {incomes, tax}}: WorkedReturn): Amounts {
  const lossesDeducted = yenOf(incomes.losses.deducted);
  return {
    occasionalGains: incomes.offset.occasionalAfterYen,
    occasional: yenOf(incomes.occasionalHalved),
    totalIncome: incomes.offset.netYen - lossesDeducted,
    taxableIncome: yenOf(tax.taxableIncome),
    lossesDeducted,
  };
}

/** 配偶者特別控除, as against 配偶者控除. */
function isSpecialSpouse(spouse: FamilyLine | null): boolean {
  return spouse?.status === 'overLimit' && spouse.deductionYen > 0;
}

function deductionAmounts({computed: {deductions}, particulars}: WorkedReturn): Amounts {
  const {spouse} = particulars.family;
  return {
    socialInsurance: yenOf(deductions.socialInsurance),
    mutualAid: yenOf(deductions.mutualAid),
    life: yenOf(deductions.life),
    earthquake: yenOf(deductions.earthquake),
    widowOrSingleParent: yenOf(deductions.widowOrSingleParent),
    studentOrDisabled: yenOf(deductions.student) + yenOf(deductions.disability),
    spouse: yenOf(deductions.spouse),
    dependants: yenOf(deductions.dependants),
    specificRelatives: yenOf(deductions.specificRelatives),
    basic: yenOf(deductions.basic),
    subtotal: deductions.subtotalYen,
    casualty: yenOf(deductions.casualty),
    medical: yenOf(deductions.medical),
    donation: yenOf(deductions.donation),
    totalDeductions: yenOf(deductions.total),
    spouseIncome: isSpecialSpouse(spouse) ? yenOf(spouse?.income) : 0,
  };
}

function taxAmounts({computed: {tax}, particulars}: WorkedReturn): Amounts {
  const balanceYen = yenOf(tax.balance);
  return {
    computedTax: yenOf(tax.computed),
    dividendCredit: yenOf(tax.dividendCredit),
    housingCredit: yenOf(tax.housingCredit),
    donationCredits: yenOf(tax.donationCredits),
    afterCredits: yenOf(tax.afterCredits),
    beforeFlatCut: yenOf(tax.afterCredits),
    flatCut: yenOf(tax.fixedReduction),
    baseTax: yenOf(tax.base),
    surtax: yenOf(tax.surtax),
    totalTax: yenOf(tax.total),
    withheld: yenOf(tax.withheld),
    declared: yenOf(tax.declared),
    prepaid: yenOf(tax.prepaid),
    ...(balanceYen < 0 ? {refund: -balanceYen} : {payable: balanceYen}),
    miscWithheld: tax.withheld.miscAndOccasionalYen,
    unpaidWithheld: particulars.unpaidWithheldYen,
  };
}

function classesOf(worked: WorkedReturn): Classes {
  const {facts, record, particulars} = worked;
  const {incomes, deductions, tax} = worked.computed;
  const {spouse, relatives} = particulars.family;
  const earning = relatives.filter(relative => relative.deductionYen > 0);
  const specific = earning.filter(({status}) => status === 'specificRelative');
  const hasMisc = (source: string) =>
    record.incomes.some(({kind, miscSource}) => kind === 'otherMisc' && miscSource === source);
  // 2 if the employer has seen the proof for everyone abroad, and 1 if it goes with the return.
  const abroad = (people: FamilyLine[]) =>
    people.some(({home}) => home === 'abroad') ? 1 + Number(isAdjustedAbroad(worked)) : 0;
  return {
    bookkeeping: facts.business ? BOOKKEEPING[particulars.bookkeeping] : 0,
    payAdjustment: eitherOrBoth(incomes.adjustment.forFamilyYen, incomes.adjustment.forPensionYen),
    miscSource: eitherOrBoth(hasMisc('annuity'), hasMisc('crypto')),
    singleParent: Number(
      yenOf(deductions.widowOrSingleParent) > 0 && facts.filer?.unmarried !== 'widow',
    ),
    specialSpouse: Number(isSpecialSpouse(spouse)),
    spouseAbroad: abroad(spouse?.deductionYen ? [spouse] : []),
    dependantsAbroad: abroad(earning.filter(relative => !specific.includes(relative))),
    specificAbroad: abroad(specific),
    specificCount: specific.length,
    selfMedication: Number(
      yenOf(deductions.medical) > 0 && deductions.medical.claim === 'selfMedication',
    ),
    housingAdjusted: Number(yenOf(tax.housingCredit) > 0 && particulars.housing?.adjusted === true),
    flatCutPeople: tax.fixedReduction.people,
  };
}

export function fillFirstPage(worked: WorkedReturn): FirstPage {
  return {
    blue: worked.profile.returnType === 'blue',
    carriesLoss: carriesLoss(worked),
    amounts: {
      ...incomeAmounts(worked),
      ...(!carriesLoss(worked) && totalAmounts(worked)),
      ...deductionAmounts(worked),
      ...taxAmounts(worked),
    },
    classes: classesOf(worked),
  };
}
