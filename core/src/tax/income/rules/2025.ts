import {RULES_2024} from './2024';
import {flat, rate} from './bands';
import {ALLOWANCES, INSURANCE, STANDING, UPPER_PAY_ROWS} from './standing';
import {RESIDENT} from './standingResident';
import type {IncomeTaxRules} from './types';

/** 令和7年分 */
export const RULES_2025: IncomeTaxRules = {
  ...STANDING,
  taxYear: 2025,
  employment: {
    law: '所得税法 第28条、別表第五',
    table: [[650_999, flat(0)], [1_899_999, rate(100, -650_000)], ...UPPER_PAY_ROWS],
  },
  payAndPensionDeductionCapYen: null,
  // 租税特別措置法 第27条
  homeWorkerExpensesYen: 650_000,
  blue: RULES_2024.blue,
  basicLaw: '所得税法 第86条、租税特別措置法 第41条の16の2',
  allowances: {
    ...ALLOWANCES,
    basic: [
      [1_320_000, 950_000],
      [3_360_000, 880_000],
      [4_890_000, 680_000],
      [6_550_000, 630_000],
      [23_500_000, 580_000],
      ...RULES_2024.allowances.basic,
    ],
  },
  // 所得税法 第2条第1項第32号から第34号, 第84条の2
  familyIncomeLimitYen: 580_000,
  student: {incomeLimitYen: 850_000, unearnedLimitYen: 100_000},
  specificRelativeLimitYen: 1_230_000,
  insurance: INSURANCE,
  fixedReduction: null,
  resident: RESIDENT,
};
