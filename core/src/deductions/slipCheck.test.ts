import {expect, test} from 'vitest';
import {aSlip} from '../../../test/certificates/records';
import {checkSlip} from './slipCheck';

const EMPLOYEE = {
  employmentIncomeYen: 3_560_000,
  deductionsTotalYen: 2_250_000,
  spouseDeductionYen: 380_000,
  lifeDeductionYen: 80_000,
  newGeneralYen: 90_000,
  careYen: 85_000,
};

// 国税庁 令和8年分 年末調整のしかた, 設例 (pp. 57-59).
const AGENCY_EXAMPLE = {
  grossPayYen: 8_970_000,
  employmentIncomeYen: 6_973_000,
  incomeAdjustmentYen: 47_000,
  deductionsTotalYen: 4_826_102,
  withheldTaxYen: 41_400,
  socialInsuranceYen: 1_386_102,
  lifeDeductionYen: 120_000,
  newGeneralYen: 80_000,
  oldGeneralYen: 35_000,
  careYen: 80_000,
  newAnnuityYen: 30_000,
  oldAnnuityYen: 90_000,
  earthquakeDeductionYen: 50_000,
  spouseDeductionYen: 380_000,
  specificRelativeDeductionYen: 410_000,
  dependantCounts: {other: 1, specific: 1, elderly: 1, elderlyAtHome: 1, disability: 1},
  housingCreditYen: 76_500,
};

const mainBoxes = (
  taxYear,
  grossPayYen,
  employmentIncomeYen,
  deductionsTotalYen,
  withheldTaxYen,
) => ({
  taxYear,
  grossPayYen,
  employmentIncomeYen,
  deductionsTotalYen,
  withheldTaxYen,
  socialInsuranceYen: 0,
});

test.each([
  ['an employee with a spouse', EMPLOYEE],
  ['the agency’s example', AGENCY_EXAMPLE],
  ['the same, with the income adjustment not copied', {...AGENCY_EXAMPLE, incomeAdjustmentYen: 0}],
  ['2026, adjusted in December', mainBoxes(2026, 1_800_000, 1_060_000, 1_040_000, 1_000)],
  [
    '2026, adjusted under the previous rules',
    mainBoxes(2026, 1_800_000, 1_150_000, 950_000, 10_200),
  ],
  ['2025, adjusted under the previous rules', mainBoxes(2025, 1_500_000, 950_000, 480_000, 23_900)],
  ['2024, with the flat cut not copied', mainBoxes(2024, 3_000_000, 2_020_000, 480_000, 47_900)],
  ['a slip with no adjustment', {yearEndAdjusted: false}],
])('%s adds up', (_, boxes) => {
  expect(checkSlip(aSlip(boxes))).toEqual([]);
});

test.each([
  [{grossPayYen: 500_000}, 'employmentIncomeYen', 0],
  [{withheldTaxYen: 68_600}, 'withheldTaxYen', 66_800],
  [{socialInsuranceYen: 75_000}, 'deductionsTotalYen', 1_575_000],
  [{careYen: 0}, 'lifeDeductionYen', 40_000],
  [mainBoxes(2026, 40_000, null, null, 900_000), 'withheldTaxYen', null],
])('%j is noticed at %s', (slipUp, box, expectedYen) => {
  expect(checkSlip(aSlip({...EMPLOYEE, ...slipUp}))).toMatchObject([{box, expectedYen}]);
});

test('the previous rules pass only in a year that was reformed in December', () => {
  const slip = aSlip(mainBoxes(2027, 1_800_000, 1_150_000, 950_000, 10_200));
  expect(checkSlip(slip).map(doubt => doubt.expectedYen)).toEqual([1_060_000, 1_040_000]);
});

test('boxes that were not copied are asked for', () => {
  const [doubt] = checkSlip(aSlip({...EMPLOYEE, spouseDeductionYen: 0}));
  expect(doubt.message.en).toBe(
    '¥380,000 of 所得控除の額の合計額 (Total deductions) is not accounted for. Copy any insurance and family boxes too',
  );
});

test('a housing credit that took all of the tax asks for the whole credit', () => {
  const boxes = {...AGENCY_EXAMPLE, taxYear: 2026, withheldTaxYen: 0, housingCreditYen: 117_100};
  expect(checkSlip(aSlip(boxes))).toMatchObject([{box: 'housingCreditAvailableYen'}]);
  expect(checkSlip(aSlip({...boxes, housingCreditAvailableYen: 210_000}))).toEqual([]);
});
