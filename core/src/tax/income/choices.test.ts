import {expect, test} from 'vitest';
import {earning, factsOf} from '../../../../test/support/workedReturn';
import {donationOptions, filingOptions, medicalOptions} from './choices';

test('e-filing beats paper by the tax on ¥100,000', () => {
  const facts = factsOf(2026, {
    ...earning(5_320_000),
    socialInsurance: 700_000,
    mutualAid: 276_000,
    withheld: 612_600,
  });
  expect(filingOptions(facts, {books: 'doubleEntry', onTime: true})).toMatchObject([
    {choice: 'eFiling', balanceYen: -441_175, extraYen: 0},
    {choice: 'paper', balanceYen: -430_965, extraYen: 10_210 + 10_000},
  ]);
});

test('the larger of the two medical deductions comes first', () => {
  const facts = factsOf(2026, {
    ...earning(2_500_000),
    medical: [{paid: 110_000}],
    selfMedication: 62_000,
    withheld: 90_000,
  });
  expect(medicalOptions(facts)).toMatchObject([
    {choice: 'selfMedication', extraYen: 0},
    {choice: 'medical', extraYen: 2_042 + 4_000},
  ]);
});

test('a credit beats the deduction until the tax rate passes the credit’s', () => {
  const donations = {npoCredit: 100_000, politicalCredit: 100_000};
  const best = yen => donationOptions(factsOf(2026, {...earning(yen), donations}))[0].choice;
  expect([6_000_000, 15_000_000, 60_000_000].map(best)).toEqual([
    ['npo', 'political'],
    ['npo'],
    [],
  ]);
});

test('hometown donations leave nothing to choose', () => {
  expect(donationOptions(factsOf(2026, {...earning(6_000_000), furusato: 50_000}))).toHaveLength(1);
});
