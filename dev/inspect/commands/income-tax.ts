import type {Figure} from '@choba/core/figure';
import {floorTo} from '@choba/core/money';
import {depreciationSchedule} from '@choba/core/tax/depreciation';
import {feeWithholding} from '@choba/core/tax/feeWithholding';
import {computeIncomeTax, type IncomeTax} from '@choba/core/tax/income/compute';
import {rulesFor} from '@choba/core/tax/income/rules/byYear';
import {taxByRateTable} from '@choba/core/tax/income/tax';
import type {Subcommand} from '../../subcommands';
import {eachCase} from '../eachInput';
import {factsOf, given, payment, type ReturnInputs} from '../incomeTaxFacts';

const METHODS = {straight: 'straight', declining200: 'declining', pooled3: 'pooled'} as const;

/** For a filing-duty case that names no pay: enough to bear tax, and under every limit on pay. */
const ORDINARY_PAY_YEN = 5_000_000;

type ResidentInputs = ReturnInputs & {otherResidentDeductions?: number};
type DutyInputs = ReturnInputs & {
  employers?: number;
  yearEndAdjusted?: boolean;
  sideProfitBeforeBlue?: number;
};
type AssetInputs = {method: keyof typeof METHODS; cost: number; life?: number; inService?: string};

type Case = {id: string; taxYear: number} & (
  | {kind: 'return'; inputs: ReturnInputs}
  | {kind: 'residentTax'; inputs: ResidentInputs}
  | {kind: 'filingDuty'; inputs: DutyInputs}
  | {kind: 'rate'; inputs: {taxableIncome?: number}}
  | {kind: 'feeWithholding'; inputs: {fee?: number}}
  | {kind: 'depreciation'; inputs: AssetInputs}
);

function amounts(figures: Record<string, Figure | null | undefined>): Record<string, number> {
  return Object.fromEntries(
    Object.entries(figures).map(([key, figure]) => [key, figure?.amountYen ?? 0]),
  );
}

function returnLines({household, incomes, deductions, tax}: IncomeTax): object {
  return amounts({
    salaryIncomeBeforeAdjustment: incomes.employmentBeforeAdjustment,
    incomeAdjustment: incomes.adjustment,
    salaryIncome: incomes.employment,
    businessIncome: incomes.business,
    realEstateIncome: incomes.rental,
    blueDeduction: incomes.blueDeduction,
    dividendIncome: incomes.dividends,
    pensionIncome: incomes.pension,
    miscIncome: incomes.misc,
    occasionalIncomeHalved: incomes.occasionalHalved,
    aggregateIncome: incomes.aggregate,
    netLoss: incomes.losses.netLoss,
    totalIncome: incomes.total,
    spouseIncome: household.spouse?.income,
    socialInsuranceDeduction: deductions.socialInsurance,
    mutualAidDeduction: deductions.mutualAid,
    lifeDeduction: deductions.life,
    earthquakeDeduction: deductions.earthquake,
    widowOrSingleParentDeduction: deductions.widowOrSingleParent,
    workingStudentDeduction: deductions.student,
    disabilityDeduction: deductions.disability,
    spouseDeduction: deductions.spouse,
    dependantsDeduction: deductions.dependants,
    specificRelativeDeduction: deductions.specificRelatives,
    basicDeduction: deductions.basic,
    casualtyDeduction: deductions.casualty,
    medicalDeduction: deductions.medical,
    donationDeduction: deductions.donation,
    totalDeductions: deductions.total,
    taxableIncome: tax.taxableIncome,
    computedTax: tax.computed,
    dividendCredit: tax.dividendCredit,
    housingLoanCredit: tax.housingCredit,
    donationCredits: tax.donationCredits,
    taxAfterCredits: tax.afterCredits,
    fixedReduction: tax.fixedReduction,
    baseTax: tax.base,
    surtax: tax.surtax,
    totalTax: tax.total,
    withheld: tax.withheld,
    declaredTax: tax.declared,
    prepaid: tax.prepaid,
    balance: tax.balance,
  });
}

function residentTax(taxYear: number, inputs: ResidentInputs): object {
  // A lump of unnamed deductions goes in as one that is deducted in full.
  const mutualAid = (inputs.mutualAid ?? 0) + (inputs.otherResidentDeductions ?? 0);
  const resident = computeIncomeTax(factsOf(taxYear, {...inputs, mutualAid})).residentTax;
  const {hometown} = resident;
  return {
    ...returnLines(computeIncomeTax(factsOf(taxYear, inputs))),
    ...amounts({
      residentDeductions: resident.deductions,
      residentTaxable: resident.taxableIncome,
      personalGap: resident.personalGap,
      adjustmentCredit: resident.adjustmentCredit,
      incomeLevy: resident.incomeLevy,
      basicDonationCredit: hometown.basicCredit,
      specialDonationCredit: hometown.specialCredit,
      furusatoCeiling: hometown.ceiling,
      residentTax: resident.total,
    }),
    bandIncome: hometown.bandIncomeYen,
    specialRatioPercent: hometown.specialRatioPercent,
  };
}

function filingDuty(taxYear: number, inputs: DutyInputs): object {
  const {employers = 1, yearEndAdjusted = true, sideProfitBeforeBlue: profit} = inputs;
  const business = profit === undefined ? inputs.business : {revenue: profit};
  const pay = Array.from({length: employers}, (_, n) =>
    n === 0
      ? {...payment(inputs.salary ?? ORDINARY_PAY_YEN), yearEndAdjusted}
      : {...payment(0), yearEndAdjusted: false},
  );
  const duty = computeIncomeTax({...factsOf(taxYear, {...inputs, business}), pay}).filingDuty;
  return {...amounts({testedAmount: duty.tested}), mustFile: duty.mustFile};
}

function depreciation(taxYear: number, {method, cost, life = 0, inService}: AssetInputs): object {
  const day = `${(inService ?? `${taxYear}-01`).slice(0, 7)}-01`;
  const rows = depreciationSchedule({
    treatment: METHODS[method],
    costYen: cost,
    lifeYears: life,
    acquiredOn: day,
    inServiceOn: day,
  });
  return {schedule: rows.map(row => row.amountYen), closingValue: rows[0]?.closingYen ?? cost};
}

function solve({kind, taxYear, inputs}: Case): object {
  switch (kind) {
    case 'return':
      return returnLines(computeIncomeTax(factsOf(taxYear, inputs)));
    case 'residentTax':
      return residentTax(taxYear, inputs);
    case 'filingDuty':
      return filingDuty(taxYear, inputs);
    case 'rate': {
      const taxable = given(floorTo(inputs.taxableIncome ?? 0, 1000));
      return amounts({computedTax: taxByRateTable(taxable, rulesFor(taxYear))});
    }
    case 'feeWithholding':
      return {withheld: feeWithholding(inputs.fee ?? 0)};
    case 'depreciation':
      return depreciation(taxYear, inputs);
  }
}

/** `inspect income-tax FILE`: works each `{id, taxYear, kind, inputs}` of a JSON array. */
export const run: Subcommand = ([file = '']) => eachCase(file, solve);
