import {RULES_2024} from './2024';
import {flat, rate} from './bands';
import {ALLOWANCES, INSURANCE, STANDING, UPPER_PAY_ROWS} from './standing';
import {RESIDENT} from './standingResident';
import type {IncomeTaxRules} from './types';

/** 令和8年分 */
export const RULES_2026: IncomeTaxRules = {
  ...STANDING,
  taxYear: 2026,
  employment: {
    law: '所得税法 第28条、別表第五、租税特別措置法 第29条の4',
    table: [
      [740_999, flat(0)],
      [2_190_999, rate(100, -740_000)],
      [2_192_999, flat(1_451_000)],
      [2_195_999, flat(1_453_000)],
      [2_199_999, flat(1_456_000)],
      ...UPPER_PAY_ROWS,
    ],
  },
  payAndPensionDeductionCapYen: null,
  // 租税特別措置法 第27条; タックスアンサー No.1810
  homeWorkerExpensesYen: 690_000,
  blue: RULES_2024.blue,
  basicLaw: '所得税法 第86条、租税特別措置法 第41条の16の2',
  allowances: {
    ...ALLOWANCES,
    basic: [
      [4_890_000, 1_040_000],
      [6_550_000, 670_000],
      [23_500_000, 620_000],
      ...RULES_2024.allowances.basic,
    ],
  },
  // 所得税法 第2条第1項第32号から第34号, 第84条の2
  familyIncomeLimitYen: 620_000,
  student: {incomeLimitYen: 890_000, unearnedLimitYen: 100_000},
  specificRelativeLimitYen: 1_230_000,
  insurance: {
    ...INSURANCE,
    // 租税特別措置法 第41条の15の5
    raisedGeneral: {
      scale: [
        [30_000, rate(100)],
        [60_000, rate(50, 15_000)],
        [120_000, rate(25, 30_000)],
        [Infinity, flat(60_000)],
      ],
      classCapYen: 60_000,
    },
  },
  fixedReduction: null,
  resident: RESIDENT,
};
