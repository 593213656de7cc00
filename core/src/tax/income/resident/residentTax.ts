import type {Figure} from '../../../figure';
import {floorTo, formatYen as yen, shareFloor} from '../../../money';
import {text} from '../../../text';
import type {Deductions} from '../deductions/deductions';
import {
  adjusted,
  capped,
  DOWN_TO_100,
  heading,
  line,
  none,
  remainder,
  total,
  yenOf,
} from '../explain';
import {residentHousingTerms} from '../rules/housingLoan';
import type {Situation} from '../situation';
import type {Tax} from '../tax';
import {computeHometown, type Hometown} from './hometown';
import {computeLevy, type Levy} from './levy';

const HOUSING = heading(
  '住民税から引く住宅ローン控除',
  'Housing loan credit moved to resident tax',
  '地方税法 附則第5条の4',
);
const AFTER_CREDITS = heading(
  '税額控除後の所得割',
  'Income levy after credits',
  '地方税法 第314条の3',
);
const FLAT = heading(
  '均等割と森林環境税（定額の分）',
  'Flat levy and forest tax',
  '地方税法 第38条、第310条',
);
const TOTAL = heading(
  '翌年度の住民税の目安',
  'Next year’s resident tax (estimate)',
  '地方税法 第24条、第294条',
);

/** An estimate, at the standard rates, of what is billed next year on this year's income. */
export type ResidentTax = Levy & {
  housingCredit: Figure;
  hometown: Hometown;
  flatLevy: Figure;
  total: Figure;
};

function movedHousingCredit({facts}: Situation, tax: Tax, basicRiseYen: number): Figure {
  const usableYen = Math.max(0, yenOf(tax.computed) - yenOf(tax.dividendCredit));
  const unusedYen = yenOf(tax.housingCredit) - usableYen;
  if (!facts.housingLoan || unusedYen <= 0) {
    return none(HOUSING);
  }
  const {percent, capYen, addsBackBasicRise} = residentHousingTerms(facts.housingLoan);
  const incomeYen = yenOf(tax.taxableIncome) + (addsBackBasicRise ? basicRiseYen : 0);
  const how = text(
    `所得税から引ききれなかった${yen(unusedYen)}を、課税所得に応じた限度まで住民税から引きます。`,
    `The ${yen(unusedYen)} that income tax could not absorb comes off resident tax, up to a limit set by your taxable income.`,
  );
  const limitYen = Math.min(shareFloor(incomeYen, percent, 100), capYen);
  return capped(line(HOUSING, unusedYen, how, [tax.housingCredit]), limitYen);
}

function flatLevyOf({incomes, rules}: Situation): Figure {
  const {flatLevyYen, exemption} = rules.resident;
  if (incomes.aggregate.amountYen <= exemption.aloneYen) {
    return none(
      FLAT,
      text(
        '所得が少ないため、かからない見込みです。',
        'On so low an income it is unlikely to be charged.',
      ),
    );
  }
  const how = text(
    '定額の部分です。金額や非課税になる所得は、自治体によって少し違います。',
    'The fixed part. Its amount, and the income below which it is waived, differ a little by place.',
  );
  return line(FLAT, flatLevyYen, how);
}

export function estimateResidentTax(
  situation: Situation,
  deductions: Deductions,
  tax: Tax,
): ResidentTax {
  const levy = computeLevy(situation, deductions);
  const {formerBasicYen} = situation.rules.resident;
  const basicRiseYen = Math.max(0, deductions.basic.amountYen - formerBasicYen);
  const housingCredit = movedHousingCredit(situation, tax, basicRiseYen);
  const hometown = computeHometown(situation, levy, basicRiseYen);
  const credits = [housingCredit, hometown.basicCredit, hometown.specialCredit];
  const left = remainder(AFTER_CREDITS, levy.incomeLevy, credits);
  const afterCredits = adjusted(left, floorTo(left.amountYen, 100), DOWN_TO_100);
  const flatLevy = flatLevyOf(situation);
  return {
    ...levy,
    housingCredit,
    hometown,
    flatLevy,
    total: total(TOTAL, [afterCredits, flatLevy]),
  };
}
