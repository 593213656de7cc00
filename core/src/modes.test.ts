import {expect, test} from 'vitest';
import {followFinder, NO_FINDER_ANSWERS, recommendMode} from './modes';

const EMPLOYEE = {
  ...NO_FINDER_ANSWERS,
  businessIncome: false,
  employmentIncome: true,
  sideIncome: false,
};
const SIDE = {
  ...EMPLOYEE,
  sideIncome: true,
  sideIncomeOverLimit: false,
  consumptionTaxLiable: true,
};

test.each([
  [EMPLOYEE, 'deductionsOnly'],
  [SIDE, 'sideJob'],
  [{...SIDE, businessIncome: true, blueApprovalFiled: false}, 'business'],
  [{...EMPLOYEE, sideIncome: null}, undefined],
])('%j leads to %s', (answers, mode) => {
  expect(recommendMode(answers)?.mode).toBe(mode);
});

test('changing an answer drops those that hung on it', () => {
  expect(followFinder({...SIDE, sideIncome: false}).answers).toEqual(EMPLOYEE);
});
