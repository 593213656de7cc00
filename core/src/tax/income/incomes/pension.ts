import type {Figure} from '../../../figure';
import {formatYen as yen} from '../../../money';
import {text} from '../../../text';
import {adjusted, heading, line, none, steps, STOPS_AT_ZERO} from '../explain';
import {applyFormula, lookUp, rate, writeFormula} from '../rules/bands';
import type {IncomeTaxRules} from '../rules/types';

const PENSION = heading('公的年金等の雑所得', 'Public pension income', '所得税法 第35条');

/** Pensions less 公的年金等控除, which shrinks when the filer's other income is high. */
export function pensionAfterDeduction(
  gross: Figure,
  age: number | null,
  otherIncome: Figure,
  rules: IncomeTaxRules,
): Figure {
  if (gross.amountYen === 0) {
    return none(PENSION);
  }
  const from65 = age !== null && age >= 65;
  const row = lookUp(from65 ? rules.pension.from65 : rules.pension.under65, gross.amountYen);
  const cutYen = lookUp(rules.pension.cutByOtherIncome, otherIncome.amountYen);
  const formula = rate(row.percent, row.plusYen + cutYen);
  const incomeYen = applyFormula(formula, gross.amountYen);
  const how = steps(
    text(
      `年金収入から、${from65 ? '65歳以上' : '65歳未満'}の人の公的年金等控除を引きます。`,
      `Pensions are reduced by the allowance for people ${from65 ? 'aged 65 or over' : 'under 65'}.`,
    ),
    cutYen > 0 &&
      text(
        `年金以外の所得が${yen(otherIncome.amountYen)}あるため、控除が${yen(cutYen)}減ります。`,
        `Your other income of ${yen(otherIncome.amountYen)} cuts the allowance by ${yen(cutYen)}.`,
      ),
    `${writeFormula(formula, gross.amountYen)} = ${yen(incomeYen)}`,
    incomeYen < 0 && STOPS_AT_ZERO,
  );
  return line(PENSION, Math.max(0, incomeYen), how, [gross, cutYen > 0 ? otherIncome : null]);
}

/** What the employment and pension deductions together pass the year's cap by is added back. */
export function withinJointCap(
  pension: Figure,
  bothDeductionsYen: number,
  rules: IncomeTaxRules,
): Figure {
  const capYen = rules.payAndPensionDeductionCapYen;
  if (capYen === null || bothDeductionsYen <= capYen) {
    return pension;
  }
  const excessYen = bothDeductionsYen - capYen;
  const why = text(
    `給与所得控除との合計が上限の${yen(capYen)}を超えるため、超えた${yen(excessYen)}を所得に戻します。`,
    `With the allowance on pay it passes the cap of ${yen(capYen)}, so ${yen(excessYen)} is added back.`,
  );
  return adjusted(pension, pension.amountYen + excessYen, why);
}
