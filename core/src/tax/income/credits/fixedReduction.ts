import type {Figure} from '../../../figure';
import {formatYen as yen} from '../../../money';
import {text} from '../../../text';
import {heading, line, none} from '../explain';
import type {Situation} from '../situation';

const REDUCTION = heading('定額減税', 'Flat tax cut', '租税特別措置法 第41条の3の3');

/** The entitlement, with its head count. The return refunds none that the tax cannot absorb. */
export type FixedReduction = Figure & {people: number};

export function fixedReduction({household, incomes, rules}: Situation): FixedReduction {
  if (!rules.fixedReduction) {
    return {...none(REDUCTION), people: 0};
  }
  const {perPersonYen, incomeLimitYen} = rules.fixedReduction;
  if (incomes.aggregate.amountYen > incomeLimitYen) {
    const why = text(
      `合計所得金額が${yen(incomeLimitYen)}を超えるため、対象になりません。`,
      `It is not given on income over ${yen(incomeLimitYen)}.`,
    );
    return {...none(REDUCTION, why, [incomes.aggregate]), people: 0};
  }
  const people = 1 + household.supported.filter(({person}) => !person.abroad).length;
  const how = text(
    `あなたと、国内に住む同一生計配偶者・扶養親族について、${yen(perPersonYen)} × ${people}人です。勤務先で受けていても、申告で計算し直します。`,
    `${yen(perPersonYen)} × ${people}: you and the family you support in Japan. The return counts it afresh even if your employer gave it.`,
  );
  return {...line(REDUCTION, perPersonYen * people, how), people};
}
