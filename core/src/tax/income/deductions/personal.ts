import type {Figure} from '../../../figure';
import {clamp, formatYen as yen, sumBy} from '../../../money';
import {text} from '../../../text';
import {heading, line, none, steps, yenOf} from '../explain';
import type {Incomes} from '../incomes/incomes';
import {bandFor} from '../rules/bands';
import type {Allowances} from '../rules/types';
import type {Situation} from '../situation';
import {type FamilyDeductions, familyDeductions} from './family';

const WIDOW = heading('寡婦控除', 'Widow’s deduction', '所得税法 第80条');
const SINGLE_PARENT = heading('ひとり親控除', 'Single parent deduction', '所得税法 第81条');
const UNMARRIED = heading(
  '寡婦・ひとり親控除',
  'Widow’s or single parent deduction',
  '所得税法 第80条、第81条',
);
const STUDENT = heading('勤労学生控除', 'Working student deduction', '所得税法 第82条');

/** 人的控除 */
export type PersonalDeductions = FamilyDeductions & {
  basic: Figure;
  widowOrSingleParent: Figure;
  student: Figure;
};

function basicDeduction({incomes, rules}: Situation, allowances: Allowances): Figure {
  const {aggregate} = incomes;
  const {upToYen, value} = bandFor(allowances.basic, aggregate.amountYen);
  const [income, amount] = [yen(aggregate.amountYen), yen(value)];
  const how = steps(
    text(
      `所得に応じて決まる控除です。合計所得金額が${income}のときは${amount}です。`,
      `This is set by your income for the year. At ${income} it is ${amount}.`,
    ),
    upToYen < Infinity &&
      text(
        `所得が${yen(upToYen)}を超えると減ります。`,
        `It drops once income passes ${yen(upToYen)}.`,
      ),
  );
  return line(heading('基礎控除', 'Basic deduction', rules.basicLaw), value, how, [aggregate]);
}

function unmarriedDeduction({facts, incomes, rules}: Situation, allowances: Allowances): Figure {
  const standing = facts.filer?.unmarried;
  if (!standing) {
    return none(UNMARRIED);
  }
  const {aggregate} = incomes;
  const limitYen = rules.unmarriedIncomeLimitYen;
  const how = text(
    `合計所得金額が${yen(limitYen)}以下の人が対象で、あなたは${yen(aggregate.amountYen)}です。`,
    `It is for income up to ${yen(limitYen)}, and yours is ${yen(aggregate.amountYen)}.`,
  );
  const amountYen = aggregate.amountYen <= limitYen ? allowances.unmarried[standing] : 0;
  return line(standing === 'widow' ? WIDOW : SINGLE_PARENT, amountYen, how, [aggregate]);
}

/** Income that does not come from the filer's own work (所得税法 第2条第1項第32号). */
function unearnedYen(incomes: Incomes): number {
  const {rental, dividends, occasionalHalved, pension, otherMisc, misc} = incomes;
  const miscYen = clamp(pension.amountYen + otherMisc.amountYen, 0, misc.amountYen);
  return Math.max(0, rental.amountYen) + sumBy([dividends, occasionalHalved], yenOf) + miscYen;
}

function studentDeduction({facts, incomes, rules}: Situation, allowances: Allowances): Figure {
  if (!facts.filer?.student) {
    return none(STUDENT);
  }
  const {incomeLimitYen, unearnedLimitYen} = rules.student;
  const [incomeYen, notWorkedYen] = [incomes.aggregate.amountYen, unearnedYen(incomes)];
  const how = text(
    `合計所得金額が${yen(incomeLimitYen)}以下で、そのうち働いて得た以外の所得が${yen(unearnedLimitYen)}以下の学生が対象です。あなたはそれぞれ${yen(incomeYen)}と${yen(notWorkedYen)}です。`,
    `It is for students with income up to ${yen(incomeLimitYen)}, at most ${yen(unearnedLimitYen)} of it not from work. Yours are ${yen(incomeYen)} and ${yen(notWorkedYen)}.`,
  );
  const qualifies = incomeYen <= incomeLimitYen && notWorkedYen <= unearnedLimitYen;
  return line(STUDENT, qualifies ? allowances.student : 0, how, [incomes.aggregate]);
}

/** Who qualifies is the same for income tax and resident tax; only `allowances` differs. */
export function personalDeductions(
  situation: Situation,
  allowances: Allowances,
): PersonalDeductions {
  return {
    ...familyDeductions(situation, allowances),
    basic: basicDeduction(situation, allowances),
    widowOrSingleParent: unmarriedDeduction(situation, allowances),
    student: studentDeduction(situation, allowances),
  };
}

/** In the order of 第一表. */
export function personalLines(personal: PersonalDeductions): Figure[] {
  return [
    personal.widowOrSingleParent,
    personal.student,
    personal.disability,
    personal.spouse,
    personal.dependants,
    personal.specificRelatives,
    personal.basic,
  ];
}
