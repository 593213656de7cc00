import {describe, expect, test} from 'vitest';
import {around, earning, given, worked} from '../../../../../test/support/workedReturn';
import {TAX_YEARS} from '../../../taxYears';

const BASIC = 430_000;

describe.each(TAX_YEARS)('on the income of %i', year => {
  const resident = (yen, totals, facts) =>
    worked(year, {...earning(yen), ...totals}, facts).residentTax;
  const aged = (age, rest) => ({birthDate: `${year - age}-06-01`, ...rest});

  // The deduction and the gap that each adds to the basic ones, in thousands.
  test.each([
    [{spouse: aged(40)}, 330, 50],
    [{spouse: aged(70)}, 380, 100],
    [{spouse: aged(40, {income: 1_000_000})}, 330, 0],
    [{spouse: aged(40, {income: 1_000_001})}, 310, 0],
    [{relatives: [aged(10, {disability: 'specialCohabiting'})]}, 530, 220],
    [{relatives: [aged(17)]}, 330, 50],
    [{relatives: [aged(20)]}, 450, 180],
    [{relatives: [aged(70)]}, 380, 100],
    [{relatives: [aged(70, {cohabitingParent: true})]}, 450, 130],
    [{relatives: [aged(20, {income: 950_000})]}, year === 2024 ? 0 : 450, 0],
    [{relatives: [aged(20, {income: 950_001})]}, year === 2024 ? 0 : 410, 0],
    [{self: {disability: 'general'}}, 260, 10],
    [{self: {disability: 'special'}}, 300, 100],
    [{self: {widow: true}}, 260, 10],
    [{self: {singleParent: 'mother'}}, year === 2027 ? 330 : 300, 50],
    [{self: {singleParent: 'father'}}, year === 2027 ? 330 : 300, 10],
    [{life: {newGeneral: 120_000}, relatives: [aged(3)]}, 28, 0],
    [{life: {care: 32_000, newAnnuity: 40_000}}, 22 + 24, 0],
    [{life: {oldGeneral: 35_000, oldAnnuity: 50_000}}, 25 + 30, 0],
    [{life: {oldGeneral: 90_000, care: 90_000, newAnnuity: 90_000}}, 70, 0],
    [{earthquake: {earthquake: 20_000, oldLongTerm: 11_000}}, 10 + 8, 0],
    [{earthquake: {earthquake: 40_000, oldLongTerm: 30_000}}, 25, 0],
    [{medical: [{paid: 150_000}], furusato: 30_000}, 50, 0],
  ])('%j', (totals, deduction, gap) => {
    expect(resident(4_000_000, totals)).toMatchObject({
      deductions: {amountYen: BASIC + deduction * 1000},
      personalGap: {amountYen: 50_000 + gap * 1000},
    });
  });

  test('a low income bears no income levy', () => {
    const levy = totals => yen => resident(yen, totals).incomeLevy.amountYen;
    expect(around(450_000, levy({}))).toEqual([0, 0, 1_000]);
    expect(around(1_120_000, levy({relatives: [aged(3)]}))).toEqual([0, 0, 66_500]);
    expect(around(450_000, yen => resident(yen).total.amountYen)).toEqual([0, 0, 6_000]);
  });

  test('調整控除 shrinks above ¥2m of taxable income and ends over ¥25m of income', () => {
    const credit = yen =>
      resident(yen + BASIC + 450_000, {relatives: [aged(20)]}).adjustmentCredit.amountYen;
    expect([2_000_999, 2_001_000, 2_180_000, 3_000_000].map(credit)).toEqual([
      11_500, 11_450, 2_500, 2_500,
    ]);
    expect(around(25_000_000, yen => resident(yen).adjustmentCredit.amountYen)).toEqual([
      2_500, 2_500, 0,
    ]);
  });

  test.each([
    [-1_000, 90, 84.895],
    [1_950_000, 84.895, 79.79],
    [3_300_000, 79.79, 69.58],
    [6_950_000, 69.58, 66.517],
    [9_000_000, 66.517, 56.307],
    [18_000_000, 56.307, 49.16],
    [40_000_000, 49.16, 44.055],
  ])('the special credit’s ratio changes above %i', (edge, ...ratios) => {
    const ratio = yen =>
      resident(50_050_000, {socialInsurance: 50_000_000 - yen}).hometown.specialRatioPercent;
    expect([edge + 999, edge + 1000].map(ratio)).toEqual(ratios);
  });

  test('giving up to the ceiling costs about ¥2,000, and more beyond it', () => {
    const spent = furusato => {
      const {tax, residentTax} = worked(year, {
        salary: 8_000_000,
        socialInsurance: 1_100_000,
        furusato,
      });
      return furusato + tax.total.amountYen + residentTax.total.amountYen;
    };
    const {ceiling, roomLeft} = resident(0, {
      salary: 8_000_000,
      socialInsurance: 1_100_000,
      furusato: 30_000,
    }).hometown;
    // (4,570,000 × 10% − 2,500) × 20% ÷ 69.58% + 2,000
    expect([ceiling.amountYen, roomLeft.amountYen]).toEqual([132_640, 102_640]);
    expect(Math.abs(spent(132_000) - spent(0) - 2_000)).toBeLessThan(200);
    expect(spent(142_000) - spent(0)).toBeGreaterThan(8_000);
  });
});

test('from 2027 the special credit stops at ¥1.93m', () => {
  const credit = year =>
    worked(year, {...earning(200_000_000), furusato: 20_000_000}).residentTax.hometown.specialCredit
      .amountYen;
  expect([2026, 2027].map(credit)).toEqual([4_000_000, 1_930_000]);
});

test('in 2024 a spouse just over the limit still leaves a gap', () => {
  const gap = income => worked(2024, {spouse: {income}}).residentTax.personalGap.amountYen - 50_000;
  expect([499_999, 500_000, 549_999, 550_000].map(gap)).toEqual([50_000, 30_000, 30_000, 0]);
});

test.each([
  [{movedInYear: 2026}, 2_040_000, 50_000],
  [{movedInYear: 2025}, 2_040_000, 78_000],
  [{movedInYear: 2025}, 2_940_000, 97_500],
  [{movedInYear: 2020, purchase: 'taxed'}, 2_040_000, 109_200],
  [{movedInYear: 2020, purchase: 'taxed'}, 2_940_000, 136_500],
  [{movedInYear: 2025}, 4_340_000, 67_500],
])('unused housing credit for %j on %i moves to resident tax', (home, incomeYen, movedYen) => {
  const housingLoan = {from: 'slip', credit: given(300_000), ...home};
  expect(worked(2027, earning(incomeYen), {housingLoan}).residentTax.housingCredit.amountYen).toBe(
    movedYen,
  );
});
