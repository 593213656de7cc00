import {describe, expect, test} from 'vitest';
import {around, earning, given, worked} from '../../../../../test/support/workedReturn';
import {TAX_YEARS} from '../../../taxYears';

const ADULT = '1980-06-01';
const LIMIT = {2024: 480_000, 2025: 580_000, 2026: 620_000, 2027: 620_000};

// Tables in thousands of yen: the amount that holds up to and including each income.
const TOP_BASIC = {24_000: 480, 24_500: 320, 25_000: 160};
const BASIC = {
  2024: TOP_BASIC,
  2025: {1_320: 950, 3_360: 880, 4_890: 680, 6_550: 630, 23_500: 580, ...TOP_BASIC},
  2026: {4_890: 1_040, 6_550: 670, 23_500: 620, ...TOP_BASIC},
  2027: {4_890: 1_040, 6_550: 670, 23_500: 620, ...TOP_BASIC},
};
const SPOUSE_INCOMES = [950, 1_000, 1_050, 1_100, 1_150, 1_200, 1_250, 1_300, 1_330];
const RELATIVE_INCOMES = [850, 900, 950, 1_000, 1_050, 1_100, 1_150, 1_200, 1_230];

function expectSteps(limits, amounts, measure) {
  const expected = amounts.map((amount, n) => [amount, amount, amounts[n + 1] ?? 0]);
  expect(limits.map(limit => around(limit * 1000, yen => measure(yen) / 1000))).toEqual(expected);
}

describe.each(TAX_YEARS)('in %i', year => {
  const deductions = (totals, facts) => worked(year, totals, facts).deductions;
  const aged = age => `${year - age}-06-01`;

  test('the basic deduction drops at each cliff', () => {
    const basic = yen => deductions(earning(yen)).basic.amountYen;
    expectSteps(Object.keys(BASIC[year]), Object.values(BASIC[year]), basic);
  });

  test.each([
    [9_000_000, [380, 360, 310, 260, 210, 160, 110, 60, 30]],
    [9_500_000, [260, 240, 210, 180, 140, 110, 80, 40, 20]],
    [10_000_000, [130, 120, 110, 90, 70, 60, 40, 20, 10]],
  ])('the spouse deduction of a filer on %i tapers', (filerYen, amounts) => {
    const spouse = income => deductions({...earning(filerYen), spouse: {income}}).spouse.amountYen;
    expectSteps(SPOUSE_INCOMES, amounts, spouse);
  });

  test.each([
    [`${year - 69}-01-02`, [380, 260, 130]],
    [`${year - 69}-01-01`, [480, 320, 160]],
  ])('for a spouse born %s it falls with the filer’s income', (birthDate, amounts) => {
    const spouse = yen => deductions({...earning(yen), spouse: {birthDate}}).spouse.amountYen;
    expectSteps([9_000, 9_500, 10_000], amounts, spouse);
  });

  test('age and disability count only for a spouse within the limit', () => {
    const of = income => deductions({spouse: {birthDate: aged(75), income, disability: 'general'}});
    const results = around(LIMIT[year], of);
    expect(results.map(each => each.spouse.amountYen)).toEqual([480_000, 480_000, 380_000]);
    expect(results.map(each => each.disability.amountYen)).toEqual([270_000, 270_000, 0]);
  });

  test('a relative is a dependant only within the limit', () => {
    const statuses = age =>
      around(
        LIMIT[year],
        income => deductions({relatives: [{birthDate: aged(age), income}]}).byRelative[0].status,
      );
    expect(statuses(40)).toEqual(['general', 'general', 'overLimit']);
    expect(statuses(20)).toEqual([
      'age19to22',
      'age19to22',
      year === 2024 ? 'overLimit' : 'specificRelative',
    ]);
  });

  test('特定親族特別控除 tapers, from 2025', () => {
    const amounts = [630, 610, 510, 410, 310, 210, 110, 60, 30].map(k => (year === 2024 ? 0 : k));
    const specific = income =>
      deductions({relatives: [{birthDate: aged(20), income}]}).specificRelatives.amountYen;
    expectSteps(RELATIVE_INCOMES, amounts, specific);
  });

  test.each([
    [16, 0, 380_000],
    [19, 380_000, 630_000],
    [23, 630_000, 380_000],
    [70, 380_000, 480_000],
  ])('a dependant who turns %i on 1 January counts as that age', (age, younger, older) => {
    const bornOn = day =>
      deductions({relatives: [{birthDate: `${year + 1 - age}-${day}`}]}).dependants.amountYen;
    expect(['01-02', '01-01'].map(bornOn)).toEqual([younger, older]);
  });

  test.each([
    [{birthDate: aged(70), parentAtHome: true}, 'parentAtHome', 580_000],
    [{birthDate: aged(69), parentAtHome: true}, 'general', 380_000],
    [{birthDate: aged(70), diedOn: `${year}-05-30`}, 'general', 380_000],
    [{birthDate: aged(70), diedOn: `${year}-05-31`}, 'elderly', 480_000],
    [{birthDate: aged(80), diedOn: `${year - 1}-12-31`}, 'outsideYear', 0],
    [{birthDate: `${year + 1}-01-01`}, 'outsideYear', 0],
    [{birthDate: aged(29), abroad: true}, 'general', 380_000],
    [{birthDate: aged(30), abroad: true}, 'abroadUnqualified', 0],
    [{birthDate: aged(69), abroad: true, abroadGround: 'support'}, 'general', 380_000],
    [{birthDate: aged(69), abroad: true, disability: 'general'}, 'general', 380_000],
    [{birthDate: aged(70), abroad: true}, 'elderly', 480_000],
    [{birthDate: aged(20), claimedByOther: true}, 'claimedByOther', 0],
  ])('a relative with %j is %s', (relative, status, amountYen) => {
    const {byRelative} = deductions({}, {relatives: [{name: '空', ...relative}]});
    expect(byRelative).toMatchObject([{status, deduction: {amountYen}}]);
  });

  test('disability counts per person, for a small child and a high earner’s spouse too', () => {
    const {disability} = deductions({
      ...earning(12_000_000),
      self: {disability: 'special'},
      spouse: {birthDate: ADULT, disability: 'general'},
      relatives: [
        {birthDate: aged(3), disability: 'specialCohabiting'},
        {birthDate: aged(20), disability: 'special', income: 700_000},
      ],
    });
    expect(disability.amountYen).toBe(400_000 + 270_000 + 750_000);
  });

  test.each([
    ['singleMother', year === 2027 ? 380_000 : 350_000],
    ['singleFather', year === 2027 ? 380_000 : 350_000],
    ['widow', 270_000],
  ])('a %s has a deduction up to ¥5m of income', (unmarried, amount) => {
    const of = yen => deductions(earning(yen), {filer: {unmarried}}).widowOrSingleParent.amountYen;
    expect(around(5_000_000, of)).toEqual([amount, amount, 0]);
  });

  test('a working student has a limit on all income and on income not from work', () => {
    const limit = {2024: 750_000, 2025: 850_000, 2026: 890_000, 2027: 890_000}[year];
    const student = totals => deductions(totals, {filer: {student: true}}).student.amountYen;
    expect(around(limit, yen => student(earning(yen)))).toEqual([270_000, 270_000, 0]);
    expect(around(100_000, dividends => student({dividends}))).toEqual([270_000, 270_000, 0]);
  });

  test('a relative’s pay goes through the year’s own table', () => {
    const pay = {2024: 1_030_000, 2025: 1_230_000, 2026: 1_360_000, 2027: 1_360_000}[year];
    const of = yen =>
      deductions({}, {relatives: [{name: '空', birthDate: ADULT, pay: given(yen)}]});
    expect(around(pay, yen => of(yen).dependants.amountYen)).toEqual([380_000, 380_000, 0]);
  });
});
