import {expect, test} from 'vitest';
import {anAsset, aYearEnd, closed} from '../../../test/support/books';
import {aSale} from '../../../test/support/consumptionTax';
import {anEntry, credit, debit} from '../../../test/support/records';
import {chartOf} from '../books/chart';
import {searchJournal} from '../books/searchJournal';
import {sumBy} from '../money';
import {earningsOf} from './earnings';

const chart = chartOf([]);
const spent = (account, yen) => anEntry({lines: [debit(account, yen), credit('bank', yen)]});
const refunded = (account, yen) => anEntry({lines: [debit('bank', yen), credit(account, yen)]});

test('every figure agrees with the entries that it opens, adjustments included', () => {
  const small = ['travel', 'supplies', 'packing', 'utilities', 'repairs', 'fees'];
  const entries = [
    aSale('2026-05-01', 3_000_000),
    spent('purchases', 900_000),
    spent('rent', 1_000_000),
    ...small.map((account, n) => spent(account, 6_000 - n * 1_000)),
    {...spent('rent', 77), status: 'toReview'},
  ];
  const yearEnd = aYearEnd({
    closingStockYen: 100_000,
    businessShares: [{accountId: 'rent', percent: 30}],
  });
  const year = closed({entries, assets: [anAsset()], yearEnds: [yearEnd]});
  const {total, months, categories, profit} = earningsOf(year, chart);
  const opened = filter => searchJournal([...entries, ...year.derivedEntries], filter, chart);

  expect(categories.map(({name, amountYen}) => [name.en, amountYen])).toEqual([
    ['Cost of sales', 800_000],
    ['Rent', 300_000],
    ['Depreciation', 120_000],
    ['Travel', 6_000],
    ['Supplies', 5_000],
    ['Packing and freight', 4_000],
    ['Utilities', 3_000],
    ['Other', 3_000],
  ]);
  for (const {filter, amountYen} of categories) {
    expect(opened(filter).sumYen).toBe(amountYen);
  }
  expect(sumBy(categories, ({share}) => share)).toBeCloseTo(1);
  expect(total).toEqual({revenueYen: 3_000_000, expensesYen: 1_241_000, profitYen: 1_759_000});
  expect(opened({accountKind: 'expense', status: 'confirmed'}).sumYen).toBe(1_241_000);
  expect(profit.amountYen).toBe(1_759_000);
  expect(months[2].profitYen).toBe(-opened({month: 3, status: 'confirmed'}).expenseYen);
});

test('a category that was only refunded is listed, and takes no share', () => {
  const year = closed({entries: [spent('rent', 5_000), refunded('travel', 800)]});
  expect(earningsOf(year, chart).categories).toMatchObject([
    {amountYen: 5_000, share: 1},
    {amountYen: -800, share: 0},
  ]);
});

test('entries that wait for review chart nothing', () => {
  expect(earningsOf(closed({entries: [anEntry({status: 'toReview'})]}), chart)).toBeNull();
});
