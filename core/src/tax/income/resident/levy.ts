import type {Figure} from '../../../figure';
import {formatYen as yen, shareFloor} from '../../../money';
import {text} from '../../../text';
import type {Deductions} from '../deductions/deductions';
import {earthquakeDeduction, lifeDeduction} from '../deductions/insurance';
import {personalDeductions, personalLines} from '../deductions/personal';
import {heading, line, none, steps, total} from '../explain';
import type {Situation} from '../situation';
import {taxableIncomeOf} from '../tax';

const DEDUCTIONS_LAW = '地方税法 第314条の2';
const DEDUCTIONS = heading('住民税の所得控除', 'Resident-tax deductions', DEDUCTIONS_LAW);
const TAXABLE = heading(
  '住民税の課税所得',
  'Income taxable for resident tax',
  '地方税法 第314条の3',
);
const GAP = heading('人的控除の差', 'Gap in personal deductions', '地方税法 第314条の6');
const ADJUSTMENT = heading('調整控除', 'Adjustment credit', '地方税法 第314条の6');
const LEVY = heading('所得割（所得に応じた分）', 'Income levy', '地方税法 第35条、第314条の3');

const SET_GAP = text(
  '所得税と住民税の控除額の差として、法律で決まっている金額です。',
  'The amount that the law sets as the gap between the two taxes’ deductions.',
);

export type Levy = {
  deductions: Figure;
  taxableIncome: Figure;
  personalGap: Figure;
  adjustmentCredit: Figure;
  /** 所得割, after 調整控除 and before other credits. */
  incomeLevy: Figure;
};

function residentDeductions(situation: Situation, national: Deductions): Figure {
  const {facts, rules} = situation;
  const {allowances, insurance} = rules.resident;
  // Resident tax is assessed from the return, so a combined contract counts as it did there.
  const {earthquakePaid: earthquake, oldLongTermPaid: oldLongTerm} = national.earthquake;
  const lines = [
    national.socialInsurance,
    national.mutualAid,
    lifeDeduction(facts.premiums ?? {}, false, insurance),
    earthquakeDeduction({premiums: {earthquake, oldLongTerm}}, insurance),
    ...personalLines(personalDeductions(situation, allowances)),
    national.casualty,
    national.medical,
  ].map(({label, amountYen, how, parts}) => ({label, amountYen, how, law: DEDUCTIONS_LAW, parts}));
  return total(DEDUCTIONS, lines);
}

function personalGapOf(situation: Situation): Figure {
  const gaps = personalLines(personalDeductions(situation, situation.rules.resident.gaps)).map(
    ({label, amountYen}) => line({label}, amountYen, SET_GAP),
  );
  return total(GAP, gaps);
}

function adjustmentCreditOf({incomes, rules}: Situation, taxable: Figure, gap: Figure): Figure {
  const {percent, pivotYen, leastBaseYen, incomeLimitYen} = rules.resident.adjustment;
  if (incomes.aggregate.amountYen > incomeLimitYen) {
    const limit = yen(incomeLimitYen);
    return none(
      ADJUSTMENT,
      text(
        `合計所得金額が${limit}を超えると受けられません。`,
        `It is not given on income over ${limit}.`,
      ),
    );
  }
  const overYen = taxable.amountYen - pivotYen;
  const baseYen =
    overYen > 0
      ? Math.max(gap.amountYen - overYen, leastBaseYen)
      : Math.min(gap.amountYen, taxable.amountYen);
  const amountYen = shareFloor(baseYen, percent, 100);
  const how = steps(
    overYen > 0
      ? text(
          `人的控除の差から、課税所得のうち${yen(pivotYen)}を超える分を引いた額（最低${yen(leastBaseYen)}）がもとになります。`,
          `It is based on the gap in deductions, less taxable income over ${yen(pivotYen)}, and on at least ${yen(leastBaseYen)}.`,
        )
      : text(
          '人的控除の差と課税所得の、少ないほうがもとになります。',
          'It is based on the lower of the gap in deductions and taxable income.',
        ),
    `${yen(baseYen)} × ${percent}% = ${yen(amountYen)}`,
  );
  return line(ADJUSTMENT, amountYen, how, [gap, taxable]);
}

function incomeLevyOf(situation: Situation, taxable: Figure, adjustment: Figure): Figure {
  const {household, incomes, rules} = situation;
  const {exemption, levyPercent} = rules.resident;
  const family = household.supported.length;
  const exemptYen =
    family === 0
      ? exemption.aloneYen
      : exemption.perPersonYen * (family + 1) + exemption.withFamilyYen;
  if (incomes.total.amountYen <= exemptYen) {
    const why = text(
      `総所得金額等が${yen(exemptYen)}以下のため、所得割はかかりません。`,
      `There is no income levy, since your total income is within ${yen(exemptYen)}.`,
    );
    return none(LEVY, why, [incomes.total]);
  }
  const amountYen = shareFloor(taxable.amountYen, levyPercent, 100) - adjustment.amountYen;
  const [income, credit, levy] = [taxable.amountYen, adjustment.amountYen, amountYen].map(yen);
  const how = text(
    `課税所得 ${income} × ${levyPercent}% − 調整控除 ${credit} = ${levy}`,
    `Taxable income ${income} × ${levyPercent}% − Adjustment credit ${credit} = ${levy}`,
  );
  return line(LEVY, amountYen, how, [taxable, adjustment]);
}

export function computeLevy(situation: Situation, national: Deductions): Levy {
  const deductions = residentDeductions(situation, national);
  const taxableIncome = taxableIncomeOf(TAXABLE, situation.incomes.total, deductions);
  const personalGap = personalGapOf(situation);
  const adjustmentCredit = adjustmentCreditOf(situation, taxableIncome, personalGap);
  const incomeLevy = incomeLevyOf(situation, taxableIncome, adjustmentCredit);
  return {deductions, taxableIncome, personalGap, adjustmentCredit, incomeLevy};
}
