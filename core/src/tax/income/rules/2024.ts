import {flat, rate} from './bands';
import {ALLOWANCES, INSURANCE, STANDING, stepped, UPPER_PAY_ROWS} from './standing';
import {RESIDENT} from './standingResident';
import type {IncomeTaxRules} from './types';

/** 令和6年分 */
export const RULES_2024: IncomeTaxRules = {
  ...STANDING,
  taxYear: 2024,
  employment: {
    law: '所得税法 第28条、別表第五',
    table: [
      [550_999, flat(0)],
      [1_618_999, rate(100, -550_000)],
      [1_619_999, flat(1_069_000)],
      [1_621_999, flat(1_070_000)],
      [1_623_999, flat(1_072_000)],
      [1_627_999, flat(1_074_000)],
      [1_799_999, stepped(60, 100_000)],
      ...UPPER_PAY_ROWS,
    ],
  },
  payAndPensionDeductionCapYen: null,
  // 租税特別措置法 第27条
  homeWorkerExpensesYen: 550_000,
  // 租税特別措置法 第25条の2; タックスアンサー No.2072
  blue: {
    eFiledWithRecordsYen: 650_000,
    eFiledYen: 650_000,
    paperWithRecordsYen: 650_000,
    paperYen: 550_000,
    lowestYen: 100_000,
    simpleBooksReceiptsLimitYen: null,
  },
  basicLaw: '所得税法 第86条',
  allowances: {
    ...ALLOWANCES,
    basic: [
      [24_000_000, 480_000],
      [24_500_000, 320_000],
      [25_000_000, 160_000],
      [Infinity, 0],
    ],
  },
  // 所得税法 第2条第1項第32号から第34号
  familyIncomeLimitYen: 480_000,
  student: {incomeLimitYen: 750_000, unearnedLimitYen: 100_000},
  specificRelativeLimitYen: null,
  insurance: INSURANCE,
  // 租税特別措置法 第41条の3の3
  fixedReduction: {perPersonYen: 30_000, incomeLimitYen: 18_050_000},
  resident: {
    ...RESIDENT,
    // 地方税法 第314条の6
    gaps: {
      ...RESIDENT.gaps,
      specialSpouse: [
        [499_999, [50_000, 40_000, 20_000]],
        [549_999, [30_000, 20_000, 10_000]],
        [Infinity, [0, 0, 0]],
      ],
    },
  },
};
