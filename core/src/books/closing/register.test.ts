import {expect, test} from 'vitest';
import {anAsset, aYearEnd, booksFrom, closed} from '../../../../test/support/books';
import {anEntry, aProfile, credit, debit} from '../../../../test/support/records';
import {assetSchema} from '../../records/asset';
import {check} from '../../validation';
import {businessLines} from '../businessLines';
import {treatmentChoices} from '../treatments';
import {assetYear} from './register';

const purchaseOf = ({accountId, costYen, acquiredOn}) =>
  anEntry({date: acquiredOn, lines: [debit(accountId, costYen), credit('ownerFunds', costYen)]});
const bought = (...assets) => ({assets, entries: assets.map(purchaseOf)});
const charges = (asset, from, count) =>
  Array.from({length: count}, (_, n) => assetYear(asset, from + n)?.amountYen ?? null);
const problems = year =>
  year.findings.map(({id}) => id).filter(id => !/^(yearEnd|emptyMonths)/.test(id));

test('the private share of depreciation is drawings, and earns no consumption tax credit', () => {
  const records = bought(anAsset({businessPercent: 60}));
  expect(closed(records).derivedEntries[0].lines).toMatchObject([
    {accountId: 'depreciation', amountYen: 72_000},
    {accountId: 'ownerDrawings', amountYen: 48_000},
    {accountId: 'equipment', amountYen: 120_000, side: 'credit'},
  ]);
  expect(businessLines(booksFrom(records), 2026)).toContainEqual(
    expect.objectContaining({accountId: 'equipment', amountYen: 288_000}),
  );
});

test('an asset from an earlier year opens at its book value, once', () => {
  const year = closed({
    assets: [anAsset({acquiredOn: '2024-07-01'})],
    yearEnds: [aYearEnd({openingBalances: [{accountId: 'equipment', amountYen: 300_000}]})],
  });
  expect(year.blue.balanceSheet.assets.equipment).toEqual({
    openingYen: 300_000,
    closingYen: 180_000,
  });
  expect(problems(year)).toEqual([]);
});

test.each([
  [300_002, [null, 120_000, 120_000, 60_001, 0]],
  [150_000, [null, 120_000, 29_999, 0, 0]],
])('brought in at ¥%i, it runs down to ¥1 from there', (bookValueYen, expected) => {
  const asset = anAsset({acquiredOn: '2024-07-01', broughtIn: {taxYear: 2026, bookValueYen}});
  expect(charges(asset, 2025, 5)).toEqual(expected);
  expect(assetYear(asset, 2030).closingYen).toBe(1);
});

test('nothing is charged until it is in use', () => {
  const asset = anAsset({acquiredOn: '2026-12-20', inServiceOn: '2027-02-01'});
  expect(charges(asset, 2026, 2)).toEqual([0, 110_000]);
  expect(problems(closed(bought(asset)))).toEqual([]);
});

test.each([
  ['scrapped', -240_000],
  ['sold', -30_000],
  ['private', -30_000],
])('half for business and %s in June, it gives a profit of %i', (how, profitYen) => {
  const year = closed(
    bought(anAsset({businessPercent: 50, retirement: {date: '2026-06-15', how, priceYen: 0}})),
  );
  expect(year.profitAndLoss.profitYen).toBe(profitYen);
  expect(year.blue.balanceSheet.assets.equipment.closingYen).toBe(0);
});

test.each([
  [920_000, []],
  [920_001, ['sale:pc']],
])('a sale for ¥%i blocks filing only if the gain is taxed', (priceYen, expected) => {
  const asset = anAsset({id: 'pc', retirement: {date: '2026-06-15', how: 'sold', priceYen}});
  expect(problems(closed(bought(asset)))).toEqual(expected);
});

test('a pooled asset runs its three years even if it is scrapped', () => {
  const retirement = {date: '2026-06-15', how: 'scrapped', priceYen: 0};
  expect(charges(anAsset({costYen: 180_000, treatment: 'pooled', retirement}), 2026, 4)).toEqual([
    60_000,
    60_000,
    60_000,
    null,
  ]);
});

test('start-up costs take sixty months, or whatever the filer chooses', () => {
  const costs = {
    accountId: 'startupCosts',
    treatment: 'startup',
    costYen: 300_000,
    acquiredOn: '2026-04-01',
    broughtIn: {taxYear: 2026, bookValueYen: null},
  };
  expect(charges(anAsset(costs), 2026, 7)).toEqual([
    45_000,
    60_000,
    60_000,
    60_000,
    60_000,
    15_000,
    null,
  ]);
  const chosenCharges = [
    {taxYear: 2026, amountYen: 0},
    {taxYear: 2027, amountYen: 999_999},
  ];
  expect(charges(anAsset({...costs, chosenCharges}), 2026, 3)).toEqual([0, 300_000, null]);
  expect(closed({assets: [anAsset(costs)]}).blue.balanceSheet).toMatchObject({
    spareAssets: [{closingYen: 255_000}],
    ownerFundsYen: 300_000,
  });
});

test("write-offs stop at the year's cap, and need a blue return", () => {
  const writeOff = id =>
    anAsset({id, costYen: 390_000, acquiredOn: '2026-10-05', treatment: 'smallAsset'});
  const records = bought(writeOff('a'), writeOff('b'));
  expect(problems(closed(records))).toEqual([]);
  expect(problems(closed({...records, yearEnds: [aYearEnd({openedOn: '2026-10-01'})]}))).toEqual([
    'writeOff:b',
  ]);
  expect(problems(closed({...records, profiles: [aProfile({returnType: 'white'})]}))).toEqual([
    'writeOff:a',
    'writeOff:b',
  ]);
});

test('the books and the register are checked against each other', () => {
  const asset = anAsset();
  const expensed = purchaseOf({...asset, accountId: 'supplies'});
  const byHand = yen => anEntry({lines: [debit('depreciation', yen), credit('equipment', yen)]});
  const beside = (...entries) => problems(closed({assets: [asset], entries}));
  expect(problems(closed({entries: [purchaseOf(asset)]}))).toEqual(['register:equipment']);
  expect(beside(expensed)).toEqual(['register:equipment', 'costlyItem']);
  expect(beside(purchaseOf(asset), byHand(120_000))).toEqual([]);
  expect(beside(purchaseOf(asset), byHand(60_000))).toContain('depreciationDiffers');
});

test.each([
  [199_999, '2026-03-31', 'blue', [199_999, 66_667, 41_667, 83_333]],
  [300_000, '2026-03-31', 'blue', [null, null, 62_500, 125_000]],
  [300_000, '2026-04-01', 'blue', [300_000, null, 56_250, 112_500]],
  [300_000, '2026-04-01', 'white', [null, null, 56_250, 112_500]],
])("each treatment's first year for ¥%i on %s, %s", (costYen, acquiredOn, returnType, expected) => {
  const choices = treatmentChoices(
    anAsset({costYen, acquiredOn}),
    booksFrom({profiles: [aProfile({returnType})]}),
  );
  expect(choices.map(({problem, years}) => (problem ? null : years[0].expenseYen))).toEqual(
    expected,
  );
});

test.each([
  [{inServiceOn: '2026-01-09'}, 'inServiceOn'],
  [{treatment: 'pooled'}, 'treatment'],
  [{treatment: 'startup'}, 'treatment'],
  [{accountId: 'software', treatment: 'declining'}, 'treatment'],
  [{retirement: {date: '2025-01-01', how: 'sold', priceYen: 0}}, 'retirement.date'],
  [{broughtIn: {taxYear: 2027, bookValueYen: 400_000}}, 'broughtIn.bookValueYen'],
  [{lifeYears: 0, broughtIn: {taxYear: 2027, bookValueYen: 1}}, 'lifeYears'],
])('an asset with %j is refused at its field', (changes, field) => {
  expect(Object.keys(check(assetSchema, {...anAsset(), ...changes}).fields)).toEqual([field]);
});
