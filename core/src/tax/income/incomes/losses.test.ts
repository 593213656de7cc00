import {expect, test} from 'vitest';
import {earning, given, worked} from '../../../../../test/support/workedReturn';

const loss = (year, yen) => ({year, amount: given(yen)});
const carried = ({incomes}) =>
  incomes.losses.carriedForward.map(({year, amount}) => [year, amount.amountYen]);

test('a business loss goes against pay, then against occasional income before the halving', () => {
  const {incomes} = worked(2026, {
    business: {expenses: 1_000_000},
    salary: 1_140_000,
    occasional: {revenue: 1_500_000},
  });
  expect(incomes.offset).toMatchObject({ordinaryYen: -600_000, occasionalAfterYen: 400_000});
  expect(incomes.aggregate.amountYen).toBe(200_000);
});

test('only a blue filer carries a net loss forward', () => {
  const totals = {business: {revenue: 100_000, expenses: 900_000}, salary: 1_040_000};
  expect(carried(worked(2026, {...totals, blueTier: 650_000}))).toEqual([[2026, 500_000]]);
  const white = worked(2026, totals);
  expect(carried(white)).toEqual([]);
  expect(white.incomes).toMatchObject({
    total: {amountYen: 0},
    losses: {netLoss: {amountYen: 500_000}},
  });
});

test('the oldest loss is used first, even where deductions alone would remove the tax', () => {
  const lossesBroughtForward = [loss(2025, 500_000), loss(2023, 300_000), loss(2024, 400_000)];
  const result = worked(2026, earning(450_000), {lossesBroughtForward});
  expect(result.incomes.losses.table.map(row => row.used.amountYen)).toEqual([300_000, 150_000, 0]);
  expect(carried(result)).toEqual([
    [2024, 250_000],
    [2025, 500_000],
  ]);
});

test('a loss runs for three years, and what is then left lapses', () => {
  let result = worked(2024, {business: {expenses: 1_000_000}, blueTier: 650_000});
  for (const year of [2025, 2026, 2027]) {
    result = worked(year, earning(300_000), {
      lossesBroughtForward: result.incomes.losses.carriedForward,
    });
    expect(result.incomes.total.amountYen).toBe(0);
  }
  expect(carried(result)).toEqual([]);
  expect(result.findings.map(finding => finding.message.en)).toContain(
    '¥100,000 of the loss of 2024 is still unused, and cannot be carried any further.',
  );
});

test('a loss that is too old is left out, with a warning', () => {
  const result = worked(2026, earning(300_000), {lossesBroughtForward: [loss(2022, 100_000)]});
  expect(result.incomes.total.amountYen).toBe(300_000);
  expect(result.findings).toMatchObject([{id: 'incomeTax:lossOutsidePeriod', severity: 'warning'}]);
});

test('the basic deduction is judged before losses brought forward, the medical one after', () => {
  const totals = {...earning(5_000_000), lossBroughtForward: 4_000_000, medical: [{paid: 80_000}]};
  expect(worked(2026, totals).deductions).toMatchObject({
    basic: {amountYen: 670_000},
    medical: {amountYen: 30_000},
  });
});
