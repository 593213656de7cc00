import {expect, test} from 'vitest';
import {around, earning, given, worked} from '../../../../../test/support/workedReturn';
import {housingCredit} from './housingLoan';

const HOME = {
  from: 'certificate',
  movedInYear: 2023,
  condition: 'new',
  grade: 'other',
  balance: given(90_000_000),
  cost: given(100_000_000),
};
const result = (changes, year = 2026, incomeYen = 8_000_000) =>
  worked(year, earning(incomeYen), {housingLoan: {...HOME, ...changes}});
const credit = (...args) => result(...args).tax.housingCredit.amountYen;

test.each([
  [{movedInYear: 2021}, [300, 200, 200, 200]],
  [{movedInYear: 2021, purchase: 'taxed'}, [500, 400, 400, 400]],
  [{movedInYear: 2022, purchase: 'extended'}, [500, 400, 400, 400]],
  [{movedInYear: 2022, purchase: 'taxed'}, [350, 315, 280, 210]],
  [{movedInYear: 2023, youngHousehold: true}, [350, 315, 280, 210]],
  [{movedInYear: 2024}, [315, 245, 210, 0]],
  [{movedInYear: 2025, youngHousehold: true, earlyPermit: true}, [350, 315, 280, 140]],
  [{movedInYear: 2026}, [315, 245, 140, 0]],
  [{movedInYear: 2026, youngHousehold: true}, [350, 315, 210, 0]],
  [{movedInYear: 2025, condition: 'used', youngHousehold: true}, [210, 210, 210, 140]],
  [{movedInYear: 2026, condition: 'used'}, [245, 245, 140, 140]],
  [{movedInYear: 2026, condition: 'used', youngHousehold: true}, [315, 315, 210, 140]],
])('the ceilings for %j, in thousands', (home, ceilings) => {
  const grades = ['certified', 'zeh', 'energySaving', 'other'];
  expect(grades.map(grade => credit({...home, grade}, 2027) / 1000)).toEqual(ceilings);
});

test('the credit is on the lower of balance and cost, down to ¥100', () => {
  expect(around(20_000_000, yen => credit({balance: given(yen)}))).toEqual([
    139_900, 140_000, 140_000,
  ]);
  expect(credit({cost: given(10_000_000)})).toBe(70_000);
});

test('a shared debt and business use scale the base', () => {
  const shares = {
    balance: given(40_000_000),
    debtShareBasisPoints: 5_000,
    livingShareBasisPoints: 7_000,
  };
  expect(result(shares).tax.housingCredit).toMatchObject({
    amountYen: 98_000,
    worksheet: {ownDebtYen: 20_000_000, baseYen: 14_000_000},
  });
});

test('it ends after its last year', () => {
  expect([2025, 2026, 2027].map(year => credit({movedInYear: 2017}, year))).toEqual([
    200_000, 200_000, 0,
  ]);
});

test.each([
  [{}, 20_000_000, 210_000],
  [{smallHome: true}, 10_000_000, 210_000],
  [{movedInYear: 2020}, 30_000_000, 200_000],
  [{from: 'slip', credit: given(123_400)}, 20_000_000, 123_400],
])('with %j it is lost over %i of income', (home, limit, amount) => {
  expect(around(limit, yen => credit(home, 2026, yen))).toEqual([amount, amount, 0]);
});

test('years 11 to 13 of a 1% credit give back only 2% of the building’s price', () => {
  const inYear = (taxYear, priceYen = 20_000_000) => {
    const housingLoan = {
      ...HOME,
      movedInYear: 2020,
      purchase: 'extended',
      buildingPrice: given(priceYen),
    };
    return housingCredit({facts: {housingLoan}, incomes: {aggregate: given(0)}, rules: {taxYear}})
      .amountYen;
  };
  expect([2029, 2030, 2032, 2033].map(year => inYear(year))).toEqual([
    400_000, 133_300, 133_300, 0,
  ]);
  expect(inYear(2030, 60_000_000)).toBe(266_600);
});

test('the first year is estimated but blocks filing', () => {
  expect(result({movedInYear: 2026, grade: 'zeh'})).toMatchObject({
    tax: {housingCredit: {amountYen: 245_000}},
    findings: [{id: 'incomeTax:housingFirstYear', severity: 'blocking'}],
  });
});

test('a slip’s credit needs the year of moving in only where the income limit turns on it', () => {
  const slip = {from: 'slip', credit: given(100_000), movedInYear: undefined};
  expect(around(20_000_000, yen => result(slip, 2026, yen).findings.length)).toEqual([0, 0, 1]);
});
