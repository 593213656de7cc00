import type {Figure} from '../../figure';
import {formatYen as yen} from '../../money';
import {type Text, text} from '../../text';
import type {Deductions} from './deductions/deductions';
import {heading, line, steps, total} from './explain';
import {aggregateOf, miscIncome} from './incomes/incomes';
import type {Situation} from './situation';

const LAW = '所得税法 第121条';
const BESIDES_PAY = heading('給与以外の所得', 'Income other than pay', LAW);
const BESIDES_PENSION = heading('年金以外の所得', 'Income other than pensions', LAW);
const UNADJUSTED_PAY = heading('年末調整されていない給与', 'Pay with no year-end adjustment', LAW);
const WITH_UNADJUSTED_PAY = heading(
  '年末調整されていない給与と給与以外の所得',
  'Unadjusted pay plus other income',
  LAW,
);
const BLUE_ADDED_BACK = heading(
  '申告しないと受けられない青色申告特別控除',
  'Blue deduction given only on filing',
);

const EXCUSED = text(
  'ほかに所得がなければ、所得税の確定申告はしなくてもかまいません。その場合も、住民税の申告は必要なことがあります。還付などのために申告するときは、この金額も含めます。',
  'If that is all of it, you need not file an income tax return, though you may still have to file for resident tax. If you do file, even just for a refund, this income must be included.',
);
const NO_TAX_TO_PAY = text(
  'この内容で申告すれば、納める税金はありません。還付や、申告が条件の控除、損失の繰越しを受けるには申告が必要です。',
  'Filed like this, there is no tax to pay. You still need to file to get a refund, to take deductions that only a return gives, or to carry a loss forward.',
);
const TAX_TO_PAY = text(
  '納める税金があるため、確定申告が必要です。',
  'You have tax to pay, so you must file.',
);

export type FilingDuty = {
  /** There is tax to pay, and the ¥200,000 rule does not excuse it. */
  mustFile: boolean;
  /** The ¥200,000 rule for an employee or pensioner is met, whatever the balance. */
  excused: boolean;
  /** What is held against the ¥200,000. Null for a filer with neither pay nor a pension. */
  tested: Figure | null;
  reason: Text;
};

/** `excuse` is why the test is met, or null if it is not. */
type Test = {tested: Figure; excuse: Text | null};

/** The test allows only the lowest blue tier, since the higher ones are earned by filing. */
function sideIncomes({incomes, rules}: Situation): Figure[] {
  const {lowestYen} = rules.blue;
  const addedBackYen = incomes.blueDeduction.amountYen - lowestYen;
  const listed = [incomes.business, incomes.rental, incomes.dividends];
  if (addedBackYen <= 0) {
    return listed;
  }
  const how = text(
    `この判定で引ける青色申告特別控除は${yen(lowestYen)}までです。`,
    `This test allows a blue deduction of only ${yen(lowestYen)}.`,
  );
  return [...listed, line(BLUE_ADDED_BACK, addedBackYen, how, [incomes.blueDeduction])];
}

function compared({label, amountYen}: Figure, limitYen: number): Text {
  const [amount, limit] = [yen(amountYen), yen(limitYen)];
  return amountYen <= limitYen
    ? text(
        `${label.ja}は${amount}で、${limit}以下です。`,
        `${label.en} is ${amount}, within ${limit}.`,
      )
    : text(
        `${label.ja}は${amount}で、${limit}を超えます。`,
        `${label.en} is ${amount}, over ${limit}.`,
      );
}

function against(tested: Figure, limitYen: number): Test {
  return {tested, excuse: tested.amountYen <= limitYen ? compared(tested, limitYen) : null};
}

function employeeTest(situation: Situation, deductions: Deductions): Test | null {
  const {facts, incomes, rules} = situation;
  const {payLimitYen, otherIncomeLimitYen: limitYen, smallPayYen} = rules.filingDuty;
  const slips = facts.pay ?? [];
  if (incomes.grossPay.amountYen === 0) {
    return null;
  }
  const ordinary = [...sideIncomes(situation), incomes.misc];
  const other = aggregateOf(BESIDES_PAY, ordinary, incomes.occasional).aggregate;
  if (incomes.grossPay.amountYen > payLimitYen) {
    return {tested: other, excuse: null};
  }
  if (slips.length === 1) {
    return against(other, limitYen);
  }
  const unadjusted = slips.filter(slip => !slip.yearEndAdjusted).map(slip => slip.gross);
  const tested = total(WITH_UNADJUSTED_PAY, [total(UNADJUSTED_PAY, unadjusted), other]);
  const deductedYen = deductions.subtotalYen - deductions.basic.amountYen;
  if (incomes.grossPay.amountYen - deductedYen > smallPayYen || other.amountYen > limitYen) {
    return against(tested, limitYen);
  }
  const smallPay = text(
    `給与の合計から社会保険料などの控除を引くと、${yen(smallPayYen)}以下です。`,
    `Your pay, less social insurance and similar deductions, is within ${yen(smallPayYen)}.`,
  );
  return {tested, excuse: steps(smallPay, compared(other, limitYen))};
}

function pensionerTest(situation: Situation): Test | null {
  const {grossPension, employment, sideWork, otherMisc, occasional} = situation.incomes;
  const {pensionLimitYen, otherIncomeLimitYen} = situation.rules.filingDuty;
  if (grossPension.amountYen === 0) {
    return null;
  }
  const ordinary = [...sideIncomes(situation), employment, miscIncome([sideWork, otherMisc])];
  const tested = aggregateOf(BESIDES_PENSION, ordinary, occasional).aggregate;
  return grossPension.amountYen > pensionLimitYen
    ? {tested, excuse: null}
    : against(tested, otherIncomeLimitYen);
}

function whyRequired({incomes, rules}: Situation, tested: Figure | null): Text {
  const {payLimitYen, pensionLimitYen, otherIncomeLimitYen} = rules.filingDuty;
  const ifOver = (figure: Figure | null, limitYen: number) =>
    figure && figure.amountYen > limitYen && compared(figure, limitYen);
  return steps(
    ifOver(incomes.grossPay, payLimitYen),
    ifOver(incomes.grossPension, pensionLimitYen),
    ifOver(tested, otherIncomeLimitYen),
    TAX_TO_PAY,
  );
}

/** Assumes that all pay and pensions were subject to withholding in Japan. */
export function filingDuty(
  situation: Situation,
  deductions: Deductions,
  balanceYen: number,
): FilingDuty {
  const tests = [employeeTest(situation, deductions), pensionerTest(situation)];
  const {tested = null, excuse = null} =
    tests.find(test => test?.excuse) ?? tests.find(Boolean) ?? {};
  if (excuse) {
    return {mustFile: false, excused: true, tested, reason: steps(excuse, EXCUSED)};
  }
  const mustFile = balanceYen > 0;
  const reason = mustFile ? whyRequired(situation, tested) : NO_TAX_TO_PAY;
  return {mustFile, excused: false, tested, reason};
}
