import type {Figure} from '../../../figure';
import {floorTo, formatYen as yen, shareCeil} from '../../../money';
import {text} from '../../../text';
import {difference, heading, line, none, steps} from '../explain';
import {applyFormula, lookUp, writeFormula} from '../rules/bands';
import type {IncomeTaxRules} from '../rules/types';

export const ADJUSTMENT_LAW = '租税特別措置法 第41条の3の11';
const EMPLOYMENT = heading('給与所得', 'Employment income', '所得税法 第28条');
const FOR_FAMILY = heading(
  '子ども・特別障害者がいる場合の調整',
  'Adjustment for a child or severe disability',
  ADJUSTMENT_LAW,
);
const FOR_PENSION = heading(
  '給与と年金がある場合の調整',
  'Adjustment for having both pay and a pension',
  ADJUSTMENT_LAW,
);

/** Pay less 給与所得控除. The table is applied once, to the pay of all employers together. */
export function payAfterDeduction(grossPay: Figure, rules: IncomeTaxRules): Figure {
  const {law, table} = rules.employment;
  const head = heading('給与所得控除後の金額', 'Pay after the employment deduction', law);
  const payYen = grossPay.amountYen;
  if (payYen === 0) {
    return none(head);
  }
  const formula = lookUp(table, payYen);
  const {stepYen = 1} = formula;
  const steppedYen = floorTo(payYen, stepYen);
  const incomeYen = applyFormula(formula, steppedYen);
  const [pay, deduction] = [yen(payYen), yen(payYen - incomeYen)];
  const how = steps(
    text(
      `給与収入${pay}から、経費の代わりとなる給与所得控除${deduction}を引きます。`,
      `Pay of ${pay} is reduced by ${deduction}, a set allowance in place of expenses.`,
    ),
    steppedYen !== payYen &&
      text(
        `収入は${yen(stepYen)}単位に切り捨てて計算します。`,
        `The official table first rounds pay down to a multiple of ${yen(stepYen)}.`,
      ),
    formula.percent > 0 && `${writeFormula(formula, steppedYen)} = ${yen(incomeYen)}`,
  );
  return line(head, incomeYen, how, [grossPay]);
}

export function familyAdjustment(
  grossPay: Figure,
  qualifies: boolean,
  rules: IncomeTaxRules,
): Figure {
  const {payOverYen, payUpToYen, percent} = rules.adjustment;
  if (!qualifies || grossPay.amountYen <= payOverYen) {
    return none(FOR_FAMILY);
  }
  const countedYen = Math.min(grossPay.amountYen, payUpToYen);
  const amountYen = shareCeil(countedYen - payOverYen, percent, 100);
  const how = steps(
    text(
      `23歳未満の扶養親族か特別障害者がいるため、給与収入（${yen(payUpToYen)}まで）に応じて所得を減らします。`,
      `With a dependant under 23 or a severe disability in the family, income is reduced by a share of pay up to ${yen(payUpToYen)}.`,
    ),
    `(${yen(countedYen)} − ${yen(payOverYen)}) × ${percent}% = ${yen(amountYen)}`,
  );
  return line(FOR_FAMILY, amountYen, how, [grossPay]);
}

export function pensionAdjustment(pay: Figure, pension: Figure, rules: IncomeTaxRules): Figure {
  const limitYen = rules.adjustment.withPensionYen;
  const payYen = Math.min(pay.amountYen, limitYen);
  const pensionYen = Math.min(pension.amountYen, limitYen);
  const amountYen = payYen + pensionYen - limitYen;
  if (amountYen <= 0) {
    return none(FOR_PENSION);
  }
  const how = steps(
    text(
      `給与と年金の所得を、それぞれ${yen(limitYen)}まで数えます。`,
      `Income from pay and from the pension each count up to ${yen(limitYen)}.`,
    ),
    `${yen(payYen)} + ${yen(pensionYen)} − ${yen(limitYen)} = ${yen(amountYen)}`,
  );
  return line(FOR_PENSION, amountYen, how, [pay, pension]);
}

/** With no adjustment, the table's own working is shown at once instead of one tap further down. */
export function employmentIncome(pay: Figure, adjustment: Figure): Figure {
  return adjustment.amountYen === 0
    ? {...pay, label: EMPLOYMENT.label}
    : difference(EMPLOYMENT, pay, [adjustment]);
}
