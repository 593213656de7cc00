import type {Figure} from '../../../figure';
import {formatYen as yen, sumBy} from '../../../money';
import {text} from '../../../text';
import {
  adjusted,
  difference,
  type Heading,
  heading,
  line,
  none,
  steps,
  STOPS_AT_ZERO,
  total,
  yenOf,
} from '../explain';
import type {IncomeTaxFacts, Payment} from '../facts';
import type {Household} from '../household';
import type {IncomeTaxRules} from '../rules/types';
import {type ActivityIncomes, activityIncomes} from './activities';
import {
  ADJUSTMENT_LAW,
  employmentIncome,
  familyAdjustment,
  payAfterDeduction,
  pensionAdjustment,
} from './employment';
import {carryLosses, type Losses, type Offset, offsetLosses} from './losses';
import {pensionAfterDeduction, withinJointCap} from './pension';

const GROSS_PAY = heading('給与収入', 'Gross pay', '所得税法 第28条');
const ADJUSTMENT = heading('所得金額調整控除', 'Income adjustment', ADJUSTMENT_LAW);
const GROSS_PENSION = heading('公的年金等の収入', 'Gross public pension', '所得税法 第35条');
const DIVIDENDS = heading('配当所得', 'Dividend income', '所得税法 第24条');
const MISC = heading('雑所得（副業・年金など）', 'Miscellaneous income', '所得税法 第35条');
const HALVED = heading('一時所得の2分の1', 'Half of occasional income', '所得税法 第22条第2項');
const ABSORBED = heading('赤字と相殺した一時所得', 'Occasional income set against the loss');
const WITHOUT_PENSION = heading(
  '公的年金等以外の合計所得金額',
  'Income other than public pensions',
  '所得税法 第35条第4項',
);
const AGGREGATE = heading('合計所得金額', 'Income for the year', '所得税法 第22条、第69条');
const TOTAL = heading('総所得金額等', 'Total income', '所得税法 第22条、第70条');

const MISC_LOSS = text(
  '雑所得の赤字はほかの所得から引けないため、0円とします。',
  'A miscellaneous loss cannot reduce other income, so it counts as zero.',
);

export type Incomes = ActivityIncomes & {
  grossPay: Figure;
  employmentBeforeAdjustment: Figure;
  /** 所得金額調整控除. Which of its two kinds apply decides the 区分 box beside gross pay. */
  adjustment: Figure & {forFamilyYen: number; forPensionYen: number};
  employment: Figure;
  grossPension: Figure;
  pension: Figure;
  withoutPension: Figure;
  /** Pension, side work and other, netted and not below 0. */
  misc: Figure;
  dividends: Figure;
  /** What joins the total: half of what this year's losses leave. */
  occasionalHalved: Figure;
  offset: Offset;
  /** 合計所得金額: before losses brought forward. 0 in a year of net loss. */
  aggregate: Figure;
  losses: Losses;
  /** 総所得金額等: after them. */
  total: Figure;
};

function grossOf(head: Heading, payments: readonly Payment[] = []): Figure {
  const amounts = payments.map(payment => payment.gross);
  return total(head, amounts);
}

export function miscIncome(kinds: readonly Figure[]): Figure {
  const netted = total(MISC, kinds);
  return adjusted(netted, Math.max(0, netted.amountYen), MISC_LOSS);
}

function halved(occasional: Figure, {occasionalAfterYen, occasionalHalvedYen}: Offset): Figure {
  if (occasional.amountYen === 0) {
    return none(HALVED, occasional.how, occasional.parts);
  }
  const absorbedYen = occasional.amountYen - occasionalAfterYen;
  const how = steps(
    absorbedYen > 0 &&
      text(
        `先に赤字${yen(absorbedYen)}を引きます。`,
        `A loss of ${yen(absorbedYen)} comes off first.`,
      ),
    text('一時所得は半分だけが課税の対象です。', 'Only half of occasional income is taxed.'),
    `${yen(occasionalAfterYen)} ÷ 2 = ${yen(occasionalHalvedYen)}`,
  );
  return line(HALVED, occasionalHalvedYen, how, [occasional]);
}

/** Adds incomes up as 合計所得金額 does: losses offset, occasional income halved, not below 0. */
export function aggregateOf(
  head: Heading,
  ordinary: readonly Figure[],
  occasional: Figure,
): {aggregate: Figure; occasionalHalved: Figure; offset: Offset} {
  const offset = offsetLosses(sumBy(ordinary, yenOf), occasional.amountYen);
  const occasionalHalved = halved(occasional, offset);
  const absorbedYen = offset.occasionalYen - offset.occasionalAfterYen;
  const why = text(
    'ほかの所得で引ききれない赤字は、半分にする前の一時所得から引きます。',
    'A loss that other income cannot absorb comes off occasional income before that is halved.',
  );
  const absorbed = absorbedYen > 0 ? line(ABSORBED, absorbedYen, why, [occasional]) : null;
  const sum = total(head, [...ordinary, absorbed, occasionalHalved]);
  const aggregate = adjusted(sum, Math.max(0, offset.netYen), STOPS_AT_ZERO);
  return {aggregate, occasionalHalved, offset};
}

export function computeIncomes(
  facts: IncomeTaxFacts,
  household: Household,
  rules: IncomeTaxRules,
): Incomes {
  const grossPay = grossOf(GROSS_PAY, facts.pay);
  const pay = payAfterDeduction(grossPay, rules);
  const payDeductionYen = grossPay.amountYen - pay.amountYen;
  const forFamily = familyAdjustment(grossPay, household.earnsIncomeAdjustment, rules);
  const activities = activityIncomes(facts, payDeductionYen, rules);
  const {business, rental, sideWork, otherMisc, occasional} = activities;
  const dividends = grossOf(DIVIDENDS, facts.dividends);
  const addUp = (head: Heading, employment: Figure, misc: Figure) =>
    aggregateOf(head, [business, rental, dividends, employment, misc], occasional);

  // The pension's band looks at pay before the adjustment that itself depends on the pension, and
  // that adjustment looks at the pension before the cap that it shares with pay.
  const withoutPension = addUp(
    WITHOUT_PENSION,
    employmentIncome(pay, forFamily),
    miscIncome([sideWork, otherMisc]),
  ).aggregate;
  const grossPension = grossOf(GROSS_PENSION, facts.pensions);
  const uncapped = pensionAfterDeduction(grossPension, household.filerAge, withoutPension, rules);
  const forPension = pensionAdjustment(pay, uncapped, rules);
  const pensionDeductionYen = grossPension.amountYen - uncapped.amountYen;
  const pension = withinJointCap(uncapped, payDeductionYen + pensionDeductionYen, rules);

  const adjustment = total(ADJUSTMENT, [forFamily, forPension]);
  const employment = employmentIncome(pay, adjustment);
  const misc = miscIncome([pension, sideWork, otherMisc]);
  const year = addUp(AGGREGATE, employment, misc);
  const losses = carryLosses(facts, year.aggregate, year.offset, rules);
  return {
    ...activities,
    ...year,
    grossPay,
    employmentBeforeAdjustment: pay,
    adjustment: {...adjustment, forFamilyYen: yenOf(forFamily), forPensionYen: yenOf(forPension)},
    employment,
    grossPension,
    pension,
    withoutPension,
    misc,
    dividends,
    losses,
    total: difference(TOTAL, year.aggregate, [losses.deducted]),
  };
}
