import type {Figure} from '../figure';
import {floorTo, formatYen as yen, shareFloor, sumBy} from '../money';
import {PREMIUM_KINDS} from '../records/deductionItem';
import type {SlipMark, WithholdingSlip} from '../records/slip';
import {lifeDeduction} from '../tax/income/deductions/insurance';
import {familyAdjustment, payAfterDeduction} from '../tax/income/incomes/employment';
import {applyFormula, lookUp} from '../tax/income/rules/bands';
import {rulesFor} from '../tax/income/rules/byYear';
import type {IncomeTaxRules} from '../tax/income/rules/types';
import {isTaxYear} from '../taxYears';
import {type Text, text} from '../text';
import {SLIP_BOXES, type SlipBox} from './slipBoxes';
import {slipPremiums} from './slipOverlap';

/** A box that the slip's other boxes do not bear out. */
export type SlipDoubt = {
  box: SlipBox;
  /** What they come to. Null where they only set a limit. */
  expectedYen: number | null;
  /** The boxes that it was worked from, any of which may be the wrong one instead. */
  from: SlipBox[];
  message: Text;
};

/** The law that the employer may have used, the year's own first. */
type Laws = readonly [IncomeTaxRules, ...IncomeTaxRules[]];
type Check = (slip: WithholdingSlip, laws: Laws) => SlipDoubt | null;

/** These years' reforms took effect on 1 December. An adjustment before then used the old figures. */
const REFORMED_IN_DECEMBER = [2025, 2026];
const LARGEST_HOUSEHOLD = 9;
const LIFE_PREMIUMS: SlipBox[] = [
  'newGeneralYen',
  'oldGeneralYen',
  'careYen',
  'newAnnuityYen',
  'oldAnnuityYen',
];

const figure = (amountYen: number): Figure => ({label: text('', ''), amountYen});

const withinPay =
  (box: 'withheldTaxYen' | 'socialInsuranceYen'): Check =>
  slip => {
    const {ja, en} = SLIP_BOXES[box];
    const message = text(
      `「${ja}」が「支払金額」を超えています。2つの欄を確かめてください`,
      `${en} is more than the gross pay. Check both boxes`,
    );
    return slip[box] > slip.grossPayYen
      ? {box, expectedYen: null, from: ['grossPayYen'], message}
      : null;
  };

const incomeFollowsFromPay: Check = (slip, laws) => {
  const pay = figure(slip.grossPayYen);
  const possible = laws.flatMap(rules => {
    const {amountYen} = payAfterDeduction(pay, rules);
    const adjustments = [slip.incomeAdjustmentYen, familyAdjustment(pay, true, rules).amountYen];
    return adjustments.map(adjustmentYen => amountYen - adjustmentYen);
  });
  if (slip.employmentIncomeYen === null || possible.includes(slip.employmentIncomeYen)) {
    return null;
  }
  const expectedYen = possible[0]!;
  const message = text(
    `「支払金額」から計算すると「給与所得控除後の金額」は${yen(expectedYen)}です。2つの欄を確かめてください`,
    `On this gross pay, ${SLIP_BOXES.employmentIncomeYen.en} would be ${yen(expectedYen)}. Check both boxes`,
  );
  return {box: 'employmentIncomeYen', expectedYen, from: ['grossPayYen'], message};
};

/** 2024's 定額減税 is only in the remarks. Where it was not copied, any household's would do. */
function flatCuts({flatCutGivenYen}: WithholdingSlip, {fixedReduction}: IncomeTaxRules): number[] {
  if (!fixedReduction || flatCutGivenYen > 0) {
    return [flatCutGivenYen];
  }
  const heads = Array.from({length: LARGEST_HOUSEHOLD}, (_, n) => n + 1);
  return [...heads, 0].map(count => count * fixedReduction.perPersonYen);
}

/** 算出所得税額, or null while a box that it needs is blank. */
function taxBeforeCredits(
  {employmentIncomeYen, deductionsTotalYen}: WithholdingSlip,
  rules: IncomeTaxRules,
): number | null {
  if (employmentIncomeYen === null || deductionsTotalYen === null) {
    return null;
  }
  const taxableYen = floorTo(Math.max(0, employmentIncomeYen - deductionsTotalYen), 1000);
  return applyFormula(lookUp(rules.rates, taxableYen), taxableYen);
}

/** An employer gives no more than the tax, and prints the whole credit in a box of its own. */
const housingCreditIsWhole: Check = (slip, [rules]) => {
  const {ja, en} = SLIP_BOXES.housingCreditAvailableYen;
  const message = text(
    `住宅ローン控除で税額が0円になっています。「${ja}」に記載があれば入力してください`,
    `The housing loan credit took all of the tax. Copy ${en} too, if it is filled in`,
  );
  const tookAll =
    slip.housingCreditYen > 0 && slip.housingCreditYen === taxBeforeCredits(slip, rules);
  return tookAll && slip.housingCreditAvailableYen === 0
    ? {box: 'housingCreditAvailableYen', expectedYen: null, from: [], message}
    : null;
};

/** 年調年税額, which unlike the return's is cut to ¥100. */
const taxFollowsFromIncome: Check = (slip, [rules]) => {
  const computedYen = taxBeforeCredits(slip, rules);
  if (computedYen === null) {
    return null;
  }
  const taxYen = computedYen - slip.housingCreditYen;
  const possible = flatCuts(slip, rules).map(cutYen =>
    floorTo(shareFloor(Math.max(0, taxYen - cutYen), 1000 + rules.surtax.perMille, 1000), 100),
  );
  if (possible.includes(slip.withheldTaxYen)) {
    return null;
  }
  const expectedYen = possible[0]!;
  const advice =
    slip.withheldTaxYen < expectedYen
      ? text(
          '住宅ローン控除の欄もあわせて確かめてください',
          'Check it, and any housing loan credit on the slip',
        )
      : text('上の4つの欄を確かめてください', 'Check the four main boxes');
  const message = text(
    `ほかの欄から計算すると「源泉徴収税額」は${yen(expectedYen)}です。${advice.ja}`,
    `By the other boxes, ${SLIP_BOXES.withheldTaxYen.en} would be ${yen(expectedYen)}. ${advice.en}`,
  );
  const from: SlipBox[] = ['employmentIncomeYen', 'deductionsTotalYen', 'housingCreditYen'];
  return {box: 'withheldTaxYen', expectedYen, from, message};
};

const lifeFollowsFromPremiums: Check = (slip, [rules]) => {
  const paid = slipPremiums(slip);
  const premiums = Object.fromEntries(PREMIUM_KINDS.map(kind => [kind, figure(paid[kind])]));
  const possible = [false, true].map(
    hasYoungDependant => lifeDeduction(premiums, hasYoungDependant, rules.insurance).amountYen,
  );
  if (possible.includes(slip.lifeDeductionYen)) {
    return null;
  }
  const expectedYen = possible[0]!;
  const message = text(
    `保険料の金額から計算すると「生命保険料の控除額」は${yen(expectedYen)}です。申告には保険料の金額を使うので、5つの欄を確かめてください`,
    `By the premiums, ${SLIP_BOXES.lifeDeductionYen.en} would be ${yen(expectedYen)}. The return works from the premiums, so check those five boxes`,
  );
  return {box: 'lifeDeductionYen', expectedYen, from: LIFE_PREMIUMS, message};
};

/** The deductions that a slip shows only as head counts and ticks. */
function personalYen(slip: WithholdingSlip, {allowances}: IncomeTaxRules): number {
  const {dependant, disability, unmarried, student} = allowances;
  const counts = slip.dependantCounts;
  const byMark: Record<SlipMark, number> = {
    secondJob: 0,
    specialDisability: disability.special,
    disability: disability.general,
    widow: unmarried.widow,
    singleParent: unmarried.singleMother,
    workingStudent: student,
  };
  return (
    counts.other * dependant.general +
    counts.specific * dependant.age19to22 +
    (counts.elderly - counts.elderlyAtHome) * dependant.elderly +
    counts.elderlyAtHome * dependant.parentAtHome +
    counts.disability * disability.general +
    (counts.specialDisability - counts.specialDisabilityAtHome) * disability.special +
    counts.specialDisabilityAtHome * disability.specialCohabiting +
    sumBy(slip.marks, mark => byMark[mark])
  );
}

const DEDUCTION_BOXES = [
  'socialInsuranceYen',
  'lifeDeductionYen',
  'earthquakeDeductionYen',
  'spouseDeductionYen',
  'specificRelativeDeductionYen',
] as const;

const deductionsAddUp: Check = (slip, laws) => {
  const possible = laws.map(rules => {
    const incomeYen =
      slip.employmentIncomeYen ?? payAfterDeduction(figure(slip.grossPayYen), rules).amountYen;
    const basicYen = slip.basicDeductionYen || lookUp(rules.allowances.basic, incomeYen);
    return basicYen + personalYen(slip, rules) + sumBy(DEDUCTION_BOXES, box => slip[box]);
  });
  if (slip.deductionsTotalYen === null || possible.includes(slip.deductionsTotalYen)) {
    return null;
  }
  const expectedYen = possible[0]!;
  const missingYen = slip.deductionsTotalYen - expectedYen;
  const {ja, en} = SLIP_BOXES.deductionsTotalYen;
  const message =
    missingYen > 0
      ? text(
          `「${ja}」のうち${yen(missingYen)}の内訳が足りません。保険料や家族の欄に記載があれば入力してください`,
          `${yen(missingYen)} of ${en} is not accounted for. Copy any insurance and family boxes too`,
        )
      : text(
          `控除の欄を足すと「${ja}」は${yen(expectedYen)}です。それぞれの欄を確かめてください`,
          `By the deductions entered, ${en} would be ${yen(expectedYen)}. Check each of them`,
        );
  return {box: 'deductionsTotalYen', expectedYen, from: [...DEDUCTION_BOXES], message};
};

const PLAIN_SLIP = [withinPay('withheldTaxYen'), withinPay('socialInsuranceYen')];
const ADJUSTED_SLIP = [
  incomeFollowsFromPay,
  taxFollowsFromIncome,
  housingCreditIsWhole,
  lifeFollowsFromPremiums,
  deductionsAddUp,
];

/** Works the employer's year-end adjustment again from the slip's own boxes. Empty if it adds up. */
export function checkSlip(slip: WithholdingSlip): SlipDoubt[] {
  const {taxYear} = slip;
  if (!isTaxYear(taxYear)) {
    return [];
  }
  const earlier = REFORMED_IN_DECEMBER.includes(taxYear) ? [rulesFor(taxYear - 1)] : [];
  const laws: Laws = [rulesFor(taxYear), ...earlier];
  const checks = showsAdjustment(slip) ? ADJUSTED_SLIP : PLAIN_SLIP;
  return checks.flatMap(check => check(slip, laws) ?? []);
}

/** An employer fills the two middle boxes only in a year-end adjustment. Some print 0 for blank. */
export function showsAdjustment(
  slip: Pick<WithholdingSlip, 'employmentIncomeYen' | 'deductionsTotalYen'>,
): boolean {
  return Boolean(slip.employmentIncomeYen || slip.deductionsTotalYen);
}
