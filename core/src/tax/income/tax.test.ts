import {describe, expect, test} from 'vitest';
import {around, earning, given, payment, worked} from '../../../../test/support/workedReturn';
import {TAX_YEARS} from '../../taxYears';

// On this income no year gives a basic deduction, so social insurance alone sets what is taxable.
const INCOME = 50_000_000;

describe.each(TAX_YEARS)('in %i', year => {
  const taxOn = (taxableYen, totals = {}) =>
    worked(year, {
      ...earning(INCOME - (totals.dividends ?? 0)),
      socialInsurance: INCOME - taxableYen,
      ...totals,
    }).tax;

  test.each([
    [1_000, 0, 50, 100],
    [1_950_000, 97_450, 97_500, 97_600],
    [3_300_000, 232_400, 232_500, 232_700],
    [6_950_000, 962_300, 962_500, 962_730],
    [9_000_000, 1_433_770, 1_434_000, 1_434_330],
    [18_000_000, 4_403_670, 4_404_000, 4_404_400],
    [40_000_000, 13_203_600, 13_204_000, 13_204_450],
  ])('the rate table at %i', (edge, below, on, nextThousand) => {
    expect(around(edge, yen => taxOn(yen).computed.amountYen)).toEqual([below, on, on]);
    expect(taxOn(edge + 1000).computed.amountYen).toBe(nextThousand);
  });

  test('tax to pay drops to ¥100, and a refund is kept to the yen', () => {
    const balance = withheld => taxOn(1_001_000, {withheld}).balance.amountYen;
    expect(taxOn(1_001_000).total.amountYen).toBe(50_050 + 1_051);
    expect(around(51_001, balance)).toEqual([100, 100, 0]);
    expect(around(51_101, balance)).toEqual([0, 0, -1]);
    expect(taxOn(1_001_000, {prepaid: 100_000}).balance.amountYen).toBe(-48_900);
  });

  test('the dividend credit halves above ¥10m of taxable income', () => {
    const credit = yen => taxOn(yen, {dividends: 500_000}).dividendCredit.amountYen;
    expect([10_000_999, 10_001_000, 10_499_999, 10_500_000, 11_000_000].map(credit)).toEqual([
      50_000, 49_950, 25_050, 25_000, 25_000,
    ]);
  });

  test('credits never make the tax negative', () => {
    expect(taxOn(1_000_000, {housingLoanCredit: 200_000, withheld: 700}).balance.amountYen).toBe(
      -700,
    );
  });

  describe('donation credits', () => {
    const credits = (taxableYen, donations) =>
      taxOn(taxableYen, {donations}).donationCredits.worksheets.map(
        sheet => sheet.credit.amountYen,
      );

    test('drop to ¥100', () => {
      expect(around(2_250, npoCredit => credits(3_000_000, {npoCredit})[0])).toEqual([0, 100, 100]);
    });

    test('share one ¥2,000 floor, which deducted gifts use first', () => {
      const gifts = {publicInterestCredit: 10_000, npoCredit: 10_000, politicalCredit: 10_000};
      expect(credits(3_000_000, gifts)).toEqual([3_200, 4_000, 3_000]);
      expect(credits(3_000_000, {...gifts, asDeduction: 1_500})).toEqual([3_800, 4_000, 3_000]);
    });

    test('share 25% of the tax, but for political gifts, which have their own', () => {
      const gifts = {publicInterestCredit: 22_000, npoCredit: 100_000, politicalCredit: 100_000};
      expect(credits(1_001_000, gifts)).toEqual([8_000, 4_500, 12_500]);
    });

    test('share 40% of income', () => {
      const gifts = {asDeduction: 19_900_000, npoCredit: 60_000, politicalCredit: 60_000};
      expect(credits(INCOME, gifts)).toEqual([24_000, 12_000]);
    });
  });
});

describe('定額減税', () => {
  const family = {
    spouse: {birthDate: '1985-06-01', income: 480_000},
    relatives: [
      {birthDate: '2020-06-01'},
      {birthDate: '2004-06-01', nonResident: true},
      {birthDate: '2000-06-01', income: 480_001},
    ],
  };
  const taxOf = (year, yen) => worked(year, {...earning(yen), ...family}).tax;

  test('is ¥30,000 for each supported resident, up to ¥18.05m of income', () => {
    expect(around(18_050_000, yen => taxOf(2024, yen).fixedReduction.amountYen)).toEqual([
      90_000, 90_000, 0,
    ]);
  });

  test('is for 2024 only, and its excess is not refunded', () => {
    expect(TAX_YEARS.map(year => taxOf(year, 2_000_000).fixedReduction.people)).toEqual([
      3, 0, 0, 0,
    ]);
    expect(taxOf(2024, 2_000_000)).toMatchObject({
      afterCredits: {amountYen: 25_500},
      balance: {amountYen: 0},
    });
  });
});

test('tax withheld is listed by payer', () => {
  const paidBy = (...payers) => ({revenue: given(900_000), expenses: given(0), payers});
  const facts = {
    pay: [{...payment(3_000_000, 50_000), yearEndAdjusted: true}],
    pensions: [],
    dividends: [],
    business: paidBy(payment(500_000, 51_050), payment(100_000, 10_210)),
    sideWork: paidBy(payment(10_000, 1_021)),
  };
  const {withheld} = worked(2026, {}, facts).tax;
  expect(withheld).toMatchObject({amountYen: 112_281, miscAndOccasionalYen: 1_021});
  expect(withheld.byPayer.map(row => row.kind)).toEqual([
    'business',
    'business',
    'pay',
    'sideWork',
  ]);
});
