import {businessLines} from '@choba/core/books/businessLines';
import {runsOnPrivateMoney} from '@choba/core/books/entryForm/form';
import {formOf} from '@choba/core/books/entryForm/readLines';
import {sumBy} from '@choba/core/money';
import {expect, test} from 'vitest';
import {booksFrom, closed} from '../../../test/support/books';
import {aProfile} from '../../../test/support/records';
import {designerBooks} from './designer';
import {BUILT_IN_CHART} from './sampleBooks';
import {shopBooks} from './shop';
import {sideJobBooks} from './sideJob';

const recordsOf = (sample, profile) => ({
  ...sample,
  yearEnds: [sample.yearEnd],
  profiles: [aProfile(profile)],
});
const designer = recordsOf(designerBooks, {});
const shop = recordsOf(shopBooks, {returnType: 'white'});
const sideJob = recordsOf(sideJobBooks, {mode: 'sideJob'});

const taxed = (records, wanted) =>
  sumBy(businessLines(booksFrom(records), 2026), line =>
    Object.keys(wanted).every(key => line[key] === wanted[key]) ? line.amountYen : 0,
  );

test('the designer makes ¥5,320,000, with December unpaid', () => {
  const {blue, figures, findings, landlords, unpaidSales} = closed(designer);
  expect(blue).toMatchObject({
    salesYen: 6_600_000,
    expenses: {
      rent: 360_000,
      utilities: 90_000,
      depreciation: 330_000,
      communication: 120_000,
      supplies: 240_000,
      travel: 140_000,
    },
    profitYen: 5_320_000,
    balanceSheet: {capital: {openingYen: 1_698_950, closingYen: 1_698_950}},
  });
  expect(figures).toMatchObject({
    withheld: {amountYen: 612_600},
    unpaidWithheld: {amountYen: 51_050},
  });
  expect(unpaidSales).toMatchObject([{date: '2026-12-31', owedYen: 498_950}]);
  expect(landlords).toMatchObject([
    {property: '自宅兼事務所', paidYen: 1_200_000, expenseYen: 360_000},
  ]);
  expect(findings).toEqual([]);
});

test("the designer's rent earns no credit, and electricity only its share", () => {
  expect(taxed(designer, {side: 'credit', taxRate: 10})).toBe(6_600_000);
  expect(taxed(designer, {side: 'debit', taxRate: 10})).toBe(90_000 + 330_000 + 500_000);
  expect(taxed(designer, {taxRate: 'exempt'})).toBe(360_000);
});

test('the shop makes ¥4,679,800', () => {
  const {white, reducedRate, suppliers, findings} = closed(shop);
  expect(white).toMatchObject({
    revenueYen: 16_300_000,
    costOfSales: {openingStockYen: 400_000, purchasesYen: 7_020_000, closingStockYen: 520_000},
    mainExpenses: {depreciation: 100_200, rent: 1_320_000, outsourcing: 550_000},
    otherExpenses: {packing: 2_200_000, utilities: 550_000},
    profitYen: 4_679_800,
  });
  expect(reducedRate).toEqual({salesYen: 10_800_000, purchasesYen: 7_020_000});
  expect(suppliers.map(row => row.purchasesYen)).toEqual([4_860_000, 2_160_000]);
  expect(findings).toEqual([]);
});

test("the shop's unregistered sellers fall either side of October", () => {
  const bought = {side: 'debit', taxRate: 10};
  expect(taxed(shop, {side: 'credit', taxRate: 10})).toBe(5_500_000);
  expect(taxed(shop, {...bought, qualifiedInvoice: true})).toBe(5_270_000);
  expect(taxed(shop, {...bought, qualifiedInvoice: false, month: 6})).toBe(220_000);
  expect(taxed(shop, {...bought, qualifiedInvoice: false, month: 11})).toBe(330_000);
});

test('the side job makes ¥600,000, all through the simple form', () => {
  const {figures, findings} = closed(sideJob);
  expect(figures).toMatchObject({
    revenue: {amountYen: 800_000},
    expenses: {amountYen: 200_000},
    profit: {amountYen: 600_000},
    withheld: {amountYen: 0},
  });
  expect(findings).toEqual([]);
  const forms = sideJob.entries.map(({lines}) => formOf(lines, 'sideJob', BUILT_IN_CHART));
  expect(forms.filter(form => !runsOnPrivateMoney(form))).toEqual([]);
});
