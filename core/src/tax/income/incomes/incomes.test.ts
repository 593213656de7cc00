import {describe, expect, test} from 'vitest';
import {around, earning, given, worked} from '../../../../../test/support/workedReturn';
import {TAX_YEARS} from '../../../taxYears';

const OLD = '1950-06-01';
const YOUNG = '1970-06-01';
const CHILD = {birthDate: '2020-06-01'};

// The pay at which a row begins, then the income one yen below, on it and one yen above.
const LOW_PAY_2026 = [
  [741_000, 0, 1_000, 1_001],
  [2_191_000, 1_450_999, 1_451_000, 1_451_000],
  [2_193_000, 1_451_000, 1_453_000, 1_453_000],
  [2_196_000, 1_453_000, 1_456_000, 1_456_000],
  [2_200_000, 1_456_000, 1_460_000, 1_460_000],
];
const LOW_PAY = {
  2024: [
    [551_000, 0, 1_000, 1_001],
    [1_619_000, 1_068_999, 1_069_000, 1_069_000],
    [1_620_000, 1_069_000, 1_070_000, 1_070_000],
    [1_622_000, 1_070_000, 1_072_000, 1_072_000],
    [1_624_000, 1_072_000, 1_074_000, 1_074_000],
    [1_628_000, 1_074_000, 1_076_800, 1_076_800],
    [1_800_000, 1_177_600, 1_180_000, 1_180_000],
  ],
  2025: [
    [651_000, 0, 1_000, 1_001],
    [1_900_000, 1_249_999, 1_250_000, 1_250_000],
  ],
  2026: LOW_PAY_2026,
  2027: LOW_PAY_2026,
};
const HIGH_PAY = [
  [3_600_000, 2_437_200, 2_440_000, 2_440_000],
  [3_604_000, 2_440_000, 2_443_200, 2_443_200],
  [6_600_000, 4_836_800, 4_840_000, 4_840_000],
  [8_500_000, 6_549_999, 6_550_000, 6_550_001],
];

describe.each(TAX_YEARS)('in %i', year => {
  const incomes = (totals, facts) => worked(year, totals, facts).incomes;

  test.each([...LOW_PAY[year], ...HIGH_PAY])('income from pay around %i', (pay, ...expected) => {
    expect(around(pay, salary => incomes({salary}).employment.amountYen)).toEqual(expected);
  });

  test('the adjustment for a child runs from ¥8.5m to ¥10m of pay and rounds up', () => {
    const adjustment = salary => incomes({salary, relatives: [CHILD]}).adjustment.amountYen;
    expect(around(8_500_000, adjustment)).toEqual([0, 0, 1]);
    expect(around(9_999_990, adjustment)).toEqual([149_999, 149_999, 150_000]);
    expect(adjustment(10_000_001)).toBe(150_000);
  });

  test.each([
    [{}, 0],
    [{filer: {disability: 'special'}}, 50_000],
    [{filer: {disability: 'general'}}, 0],
    [{spouse: {name: '花', disability: 'special'}}, 50_000],
    [{spouse: {name: '花', disability: 'special', otherIncome: given(700_000)}}, 0],
    [{spouse: {name: '花', birthDate: '2005-06-01'}}, 0],
    [{relatives: [{name: '空', ...CHILD, claimedByOther: true}]}, 50_000],
    [{relatives: [{name: '空', birthDate: '2005-06-01', otherIncome: given(700_000)}]}, 0],
    [{relatives: [{name: '空', birthDate: `${year - 22}-01-01`}]}, 0],
    [{relatives: [{name: '空', birthDate: `${year - 22}-01-02`}]}, 50_000],
  ])('the adjustment for household %#', (household, expected) => {
    expect(incomes({salary: 9_000_000}, household).adjustment.amountYen).toBe(expected);
  });

  test.each([
    [YOUNG, 600_000, 0, 0, 1],
    [YOUNG, 1_300_000, 699_999, 700_000, 700_000],
    [OLD, 1_100_000, 0, 0, 1],
    [OLD, 3_300_000, 2_199_999, 2_200_000, 2_200_000],
    [OLD, 4_100_000, 2_799_999, 2_800_000, 2_800_000],
    [OLD, 7_700_000, 5_859_999, 5_860_000, 5_860_000],
    [YOUNG, 10_000_000, 8_044_999, 8_045_000, 8_045_001],
  ])('income from a pension, born %s, around %i', (birthDate, gross, ...expected) => {
    expect(around(gross, pension => incomes({birthDate, pension}).pension.amountYen)).toEqual(
      expected,
    );
  });

  test('someone who turns 65 on 1 January has the higher pension allowance', () => {
    const income = birthDate => incomes({birthDate, pension: 1_200_000}).pension.amountYen;
    expect([`${year - 64}-01-01`, `${year - 64}-01-02`].map(income)).toEqual([100_000, 600_000]);
  });

  test('high other income cuts the pension allowance', () => {
    const income = yen =>
      incomes({...earning(yen), birthDate: OLD, pension: 2_000_000}).pension.amountYen;
    expect(around(10_000_000, income)).toEqual([900_000, 900_000, 1_000_000]);
    expect(around(20_000_000, income)).toEqual([1_000_000, 1_000_000, 1_100_000]);
  });

  test('that test takes pay after the adjustment for a child, not the one for a pension', () => {
    const totals = {birthDate: OLD, salary: 12_100_001, pension: 2_000_000, relatives: [CHILD]};
    expect(incomes(totals)).toMatchObject({
      withoutPension: {amountYen: 10_000_001},
      adjustment: {forFamilyYen: 150_000, forPensionYen: 100_000},
    });
  });

  test('the adjustment for a pension follows pension income up to ¥100,000', () => {
    const adjustment = pension =>
      incomes({birthDate: OLD, salary: 3_000_000, pension}).adjustment.amountYen;
    expect(around(1_100_000, adjustment)).toEqual([0, 0, 1]);
    expect(around(1_200_000, adjustment)).toEqual([99_999, 100_000, 100_000]);
  });

  test('a side-work loss nets against a pension but never against pay', () => {
    const totals = {birthDate: OLD, salary: 4_000_000, miscWork: {expenses: 300_000}};
    expect(incomes(totals).total.amountYen).toBe(2_760_000);
    expect(incomes({...totals, pension: 1_500_000}).misc.amountYen).toBe(100_000);
  });

  test('occasional income has ¥500,000 off, and half of the rest counts', () => {
    const of = revenue => incomes({occasional: {revenue, expenses: 100_000}});
    expect(around(600_000, yen => of(yen).occasional.amountYen)).toEqual([0, 0, 1]);
    expect(around(600_002, yen => of(yen).total.amountYen)).toEqual([0, 1, 1]);
    expect(incomes({...earning(500), occasional: {expenses: 400}}).total.amountYen).toBe(500);
  });

  test('the blue deduction stops at profit, and goes against rent first', () => {
    const blue = (yen, realEstate) => incomes({...earning(yen), realEstate, blueTier: 650_000});
    expect(around(650_000, yen => blue(yen).blueDeduction.amountYen)).toEqual([
      649_999, 650_000, 650_000,
    ]);
    expect(blue(1_000_000, {revenue: 200_000})).toMatchObject({
      rental: {amountYen: 0},
      business: {amountYen: 550_000},
      blueDeduction: {amountYen: 650_000, fromRentalYen: 200_000, fromBusinessYen: 450_000},
    });
    expect(blue(700_000, {expenses: 300_000}).business.amountYen).toBe(50_000);
  });

  test('a white filer deducts for family workers, who then earn nothing else', () => {
    const family = {
      spouse: {name: '花', birthDate: YOUNG, familyWorker: true},
      relatives: [{name: '空', birthDate: '2000-06-01', familyWorker: true}],
    };
    const amountOf = n => yen =>
      incomes(earning(yen), family).familyWorkerDeduction.workers[n].deduction.amountYen;
    expect(around(2_580_000, amountOf(0))).toEqual([859_999, 860_000, 860_000]);
    expect(around(1_500_000, amountOf(1))).toEqual([499_999, 500_000, 500_000]);
    expect(worked(year, earning(5_000_000), family)).toMatchObject({
      incomes: {business: {amountYen: 3_640_000}},
      deductions: {spouse: {amountYen: 0}, dependants: {amountYen: 0}},
    });
    expect(incomes({business: {expenses: 9}}, family).business.amountYen).toBe(-9);
    expect(incomes({...earning(5_000_000), blueTier: 100_000}, family).business.amountYen).toBe(
      4_900_000,
    );
  });

  test('a home worker’s expenses are topped up to the year’s minimum', () => {
    const minimum = {2024: 550_000, 2025: 650_000, 2026: 690_000, 2027: 690_000}[year];
    const income = (revenue, salary) =>
      incomes({salary, miscWork: {revenue, expenses: 50_000}}, {homeWorker: true}).misc.amountYen;
    expect(around(minimum, yen => income(yen, 0))).toEqual([0, 0, 1]);
    expect(income(minimum, 200_000)).toBe(200_000);
    expect(income(800_000, 3_000_000)).toBe(750_000);
  });
});

test('pay from several slips is added before the table is applied', () => {
  const slip = yen => ({payer: 'A', gross: given(yen), withheld: given(0), yearEndAdjusted: false});
  const {incomes} = worked(2026, {}, {pay: [slip(1_500_000), slip(900_000)]});
  expect(incomes.employment.amountYen).toBe(1_600_000);
});

test('from 2027 the allowances on pay and pension stop at ¥2.8m together', () => {
  const income = year => pension =>
    worked(year, {birthDate: OLD, salary: 9_000_000, pension}).incomes;
  expect(around(850_000, income(2027)).map(each => each.pension.amountYen)).toEqual([0, 0, 1]);
  expect(income(2026)(1_000_000).pension.amountYen).toBe(0);
  expect(income(2027)(1_000_000)).toMatchObject({
    pension: {amountYen: 150_000},
    adjustment: {amountYen: 0},
  });
});
