import {describe, expect, test} from 'vitest';
import {around, earning, payment, worked} from '../../../../test/support/workedReturn';
import {TAX_YEARS} from '../../taxYears';

const OVER_ONLY = [false, false, true];
const slip = (yen, yearEndAdjusted) => ({...payment(yen), yearEndAdjusted});

describe.each(TAX_YEARS)('in %i', year => {
  const duty = (totals, facts) => worked(year, totals, facts).filingDuty;
  const mustFile = (totals, facts) => duty(totals, facts).mustFile;

  test('an employee must file on side profit over ¥200,000', () => {
    const of = yen =>
      mustFile({salary: 5_000_000, miscWork: {revenue: yen + 90_000, expenses: 90_000}});
    expect(around(200_000, of)).toEqual(OVER_ONLY);
  });

  test('or on pay over ¥20m', () => {
    expect(around(20_000_000, salary => mustFile({salary}))).toEqual(OVER_ONLY);
  });

  test('only ¥100,000 of the blue deduction counts in the test', () => {
    const of = yen => mustFile({...earning(yen), salary: 5_000_000, blueTier: 650_000});
    expect(around(300_000, of)).toEqual(OVER_ONLY);
  });

  test('a second employer’s gross pay is added to the side income', () => {
    const of = yen => mustFile(earning(50_000), {pay: [slip(5_000_000, true), slip(yen, false)]});
    expect(around(150_000, of)).toEqual(OVER_ONLY);
  });

  test('unless all pay less deductions is within ¥1.5m', () => {
    const totals = {socialInsurance: 200_000, medical: [{paid: 300_000}]};
    const of = yen => duty(totals, {pay: [slip(1_000_000, true), slip(yen, false)]}).excused;
    expect(around(700_000, of)).toEqual([true, true, false]);
  });

  test('a pensioner is excused up to ¥4m of pensions and ¥200,000 of other income', () => {
    const of = (pension, yen) => mustFile({...earning(yen), birthDate: '1950-06-01', pension});
    expect(around(4_000_000, yen => of(yen, 0))).toEqual(OVER_ONLY);
    expect(around(200_000, yen => of(3_500_000, yen))).toEqual(OVER_ONLY);
  });

  test('a freelancer has no such excuse, but need not file with no tax to pay', () => {
    expect(duty(earning(2_000_000))).toMatchObject({mustFile: true, excused: false, tested: null});
    expect(duty({...earning(2_000_000), withheld: 204_200})).toMatchObject({
      mustFile: false,
      excused: false,
    });
  });
});
