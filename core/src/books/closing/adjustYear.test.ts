import {describe, expect, test} from 'vitest';
import {aYearEnd, booksFrom, closed} from '../../../../test/support/books';
import {anEntry, aProfile, credit, debit} from '../../../../test/support/records';
import {businessLines} from '../businessLines';

const move = (yen, from, to, changes = {}) =>
  anEntry({lines: [debit(to, yen), credit(from, yen)], ...changes});
const found = (year, id) => year.findings.find(finding => finding.id === id);
const white = [aProfile({returnType: 'white'})];

describe('opening balances', () => {
  const profiles = [aProfile({taxYear: 2025}), aProfile()];
  const typed = aYearEnd({
    openingBalances: [
      {accountId: 'bank', amountYen: 900},
      {accountId: 'loans', amountYen: 200},
    ],
  });
  const lastYear = [move(500, 'sales', 'bank', {date: '2025-12-01'})];

  test('元入金 is assets less liabilities, and an empty earlier year takes nothing away', () => {
    const year = closed({profiles, yearEnds: [typed]});
    expect(year.blue.balanceSheet.capital).toEqual({openingYen: 700, closingYen: 700});
    expect(found(year, 'openingDiffers')).toBeUndefined();
  });

  test("typed figures stand, with a warning if last year's books end otherwise", () => {
    const year = closed({profiles, yearEnds: [typed], entries: lastYear});
    expect(year.blue.balanceSheet.assets.bank.openingYen).toBe(900);
    expect(found(year, 'openingDiffers').message.en).toContain('Bank account, Loans');
  });

  test('a carried opening needs no answer', () => {
    expect(found(closed({profiles}), 'yearEnd:opening').severity).toBe('blocking');
    expect(found(closed({profiles, entries: lastYear}), 'yearEnd:opening')).toBeUndefined();
  });
});

test.each([
  [{}, 0, true],
  [{checklist: {stock: 'done'}}, 0, true],
  [{checklist: {stock: 'done'}, closingStockYen: 150}, 250, false],
  [{checklist: {stock: 'none'}, closingStockYen: 150}, 400, false],
])('uncounted stock is not no stock: %j', (answers, costYen, blocked) => {
  const year = closed({
    yearEnds: [aYearEnd({...answers, openingBalances: [{accountId: 'stock', amountYen: 400}]})],
  });
  expect([year.costOfSales.costYen, !!found(year, 'yearEnd:stock')]).toEqual([costYen, blocked]);
});

test.each([
  [500, undefined],
  [501, 'warning'],
])('stock of ¥%i left from ¥500 of purchases', (closingStockYen, severity) => {
  const year = closed({
    entries: [move(500, 'bank', 'purchases')],
    yearEnds: [aYearEnd({closingStockYen})],
  });
  expect(found(year, 'stockOverBought')?.severity).toBe(severity);
});

describe('home-office shares', () => {
  const yearEnds = [
    aYearEnd({
      businessShares: [
        {accountId: 'rent', percent: 30},
        {accountId: 'utilities', percent: 30},
      ],
    }),
  ];
  const costs = [move(100_000, 'bank', 'rent'), move(9_999, 'bank', 'utilities')];

  test('an imported split stands in for that account alone', () => {
    const records = {
      yearEnds,
      entries: [...costs, move(60_000, 'rent', 'ownerDrawings', {adjustment: 'homeOffice'})],
    };
    expect(closed(records).blue.expenses).toMatchObject({rent: 40_000, utilities: 2_999});
    expect(businessLines(booksFrom(records), 2026)).toContainEqual(
      expect.objectContaining({accountId: 'rent', amountYen: 40_000}),
    );
  });

  test('the figure shows its working and leads to the entries', () => {
    expect(closed({yearEnds, entries: costs}).figures.expenses.parts.at(-1)).toMatchObject({
      amountYen: 30_000,
      how: {en: '¥100,000 × 30% business use'},
      origin: {at: 'journal', filter: {accountIds: ['rent']}},
    });
  });

  test("next year's figures use them, but filing waits for an answer", () => {
    const profiles = [aProfile(), aProfile({taxYear: 2027})];
    const next = closed(
      {profiles, yearEnds, entries: [move(1000, 'bank', 'rent', {date: '2027-01-05'})]},
      2027,
    );
    expect([next.blue.expenses.rent, found(next, 'yearEnd:homeOffice').severity]).toEqual([
      300,
      'blocking',
    ]);
  });
});

describe('family workers', () => {
  const wife = {
    name: '花子',
    spouse: true,
    relation: '妻',
    birthDate: '1980-01-01',
    months: 12,
    payYen: 1_200_000,
  };
  const son = {...wife, name: '一郎', spouse: false, relation: '子', payYen: 0};
  const records = (salesYen, familyWorkers) => ({
    entries: [move(salesYen, 'sales', 'bank'), move(1_200_000, 'bank', 'familyWages')],
    yearEnds: [aYearEnd({familyWorkers})],
  });

  test.each([
    [5_000_000, [wife, son], 1_360_000],
    [1_800_002, [wife, son], 1_100_000],
    [1_000_001, [wife], 500_000],
    [5_000_000, [{...wife, months: 6}], 0],
    [5_000_000, [{...son, birthDate: '2012-01-01'}], 500_000],
    [5_000_000, [{...son, birthDate: '2012-01-02'}], 0],
  ])(
    'a white return deducts the fixed amount and not their pay, case %#',
    (salesYen, workers, familyDeductionYen) => {
      expect(closed({...records(salesYen, workers), profiles: white}).white).toMatchObject({
        profitBeforeFamilyYen: salesYen,
        familyDeductionYen,
      });
    },
  );

  test('a blue return deducts their pay, and must say who got it', () => {
    const year = closed(records(5_000_000, [wife]));
    expect([year.blue.profitYen, found(year, 'payDiffers:familyWages')]).toEqual([
      3_800_000,
      undefined,
    ]);
    expect(found(closed(records(5_000_000, [])), 'payDiffers:familyWages').severity).toBe(
      'blocking',
    );
  });

  test('side work deducts neither', () => {
    const year = closed({...records(5_000_000, [wife]), profiles: [aProfile({mode: 'sideJob'})]});
    expect(year.profitAndLoss.profitYen).toBe(5_000_000);
  });
});

test('the largest unlisted expenses take the spare rows, and the rest join 雑費', () => {
  const unlisted = [
    'misc',
    'fees',
    'books',
    'meetings',
    'vehicleCosts',
    'training',
    'lease',
    'assetRetirement',
  ];
  const year = closed({entries: unlisted.map((id, n) => move((n + 1) * 100, 'bank', id))});
  expect(year.blue.spareExpenses.map(row => row.amountYen)).toEqual([800, 700, 600, 500, 400, 300]);
  expect([year.blue.expenses.misc, year.white.otherExpenses.misc]).toEqual([300, 600]);
});

test("the balance sheet's last spare row takes the assets that do not fit", () => {
  const unlisted = [
    'emoney',
    'otherReceivable',
    'suspensePaid',
    'software',
    'deposits',
    'startupCosts',
  ];
  const {spareAssets} = closed({entries: unlisted.map((id, n) => move((n + 1) * 100, 'bank', id))})
    .blue.balanceSheet;
  expect(spareAssets.slice(3)).toMatchObject([
    {name: {ja: '仮払金・立替金'}},
    {name: {ja: 'その他'}, closingYen: 300},
  ]);
});

test('cash that dips below zero for a day is found', () => {
  const entries = [
    move(700, 'cash', 'travel', {date: '2026-05-10'}),
    move(5000, 'bank', 'cash', {date: '2026-05-11'}),
  ];
  const opening = amountYen =>
    closed({entries, yearEnds: [aYearEnd({openingBalances: [{accountId: 'cash', amountYen}]})]});
  expect(found(opening(699), 'negativeCash:cash').message.en).toContain(
    'Cash falls to −¥1 on 10 May',
  );
  expect(found(opening(700), 'negativeCash:cash')).toBeUndefined();
  const imported = move(699, 'capital', 'cash', {date: '2026-01-01', adjustment: 'opening'});
  expect(found(closed({entries: [imported, ...entries]}), 'negativeCash:cash')).toBeDefined();
});

test('only months in business that have ended can be empty', () => {
  const records = {
    profiles: [aProfile(), aProfile({taxYear: 2027})],
    yearEnds: [aYearEnd({openedOn: '2026-09-15'})],
    entries: [anEntry({date: '2026-09-20'}), anEntry({date: '2026-11-20'})],
  };
  expect(found(closed(records), 'emptyMonths').message.en).toContain('in Oct, Dec.');
  expect(found(closed(records, 2027), 'emptyMonths').message.en).toContain('in Jan.');
});
