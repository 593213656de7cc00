import {describe, expect, test} from 'vitest';
import {anAsset} from '../../../../test/support/books';
import {
  ALL_NO,
  aPurchase,
  aSale,
  consumptionTaxOf,
  type GivenYear,
  LARGE_ISSUER,
  SMALL_ISSUER,
} from '../../../../test/support/consumptionTax';
import {anEntry, credit, debit} from '../../../../test/support/records';
import {chartOf} from '../../books/chart';
import {searchJournal} from '../../books/searchJournal';
import type {GeneralSchedule} from './forms/generalSchedule';
import {savingOf} from './outline';
import type {ConsumptionTax} from './prepare';

const SALE = aSale('2026-05-01', 11_000_000);
const NO_INVOICE = {qualifiedInvoice: false};

/** A year of ¥11,000,000 of sales on the general method, and whatever else is given. */
function general({entries = [], answers, ...rest}: GivenYear) {
  const tax = consumptionTaxOf({
    ...rest,
    entries: [SALE, ...entries],
    answers: {...LARGE_ISSUER, ...answers},
  });
  const {sales, schedule, settlement} = tax.chosen!;
  return {...tax, ...sales, ...(schedule as GeneralSchedule), ...settlement};
}
const cells = ({table}: ConsumptionTax) =>
  [...table.costs, ...table.assets].flatMap(row =>
    row.cells.map(cell => `${row.account.id}: ${cell.label.en}: ${cell.amountYen}`),
  );
const finding = ({findings}: ConsumptionTax, id: string) =>
  findings.find(each => each.id === `consumptionTax:${id}`);
const costs = ({methods}: ConsumptionTax) =>
  methods.map(({tax}) => tax?.settlement.payable.amountYen);
const aCar = (changes: object) =>
  anAsset({
    accountId: 'vehicles',
    costYen: 2_200_000,
    acquiredOn: '2026-04-01',
    businessPercent: 60,
    ...changes,
  });

describe('choosing a method', () => {
  const entries = [aSale('2026-05-01', 6_600_000), aPurchase('2026-05-02', 1_100_000)];

  test('a year of costs and no sales earns no credit, and is told the refund at stake', () => {
    const tax = consumptionTaxOf({entries: entries.slice(1), answers: SMALL_ISSUER});
    expect(costs(tax)).toEqual([0, 0, 0]);
    expect(finding(tax, 'proportionalCredit')?.message.en).toContain('up to about ¥100,000');
  });

  test('a low ratio goes unmentioned where the relief wins even against a full credit', () => {
    const mixed = [...entries, aSale('2026-06-01', 6_000_000, {taxRate: 'exempt'})];
    const on = answers =>
      finding(consumptionTaxOf({entries: mixed, answers}), 'proportionalCredit');
    expect(on(SMALL_ISSUER)).toBeUndefined();
    expect(on(LARGE_ISSUER)?.message.en).toContain('up to about ¥50,000');
  });

  test('the lowest open one is recommended, and a closed one is shown beside it', () => {
    const tax = consumptionTaxOf({entries, answers: SMALL_ISSUER});
    expect(costs(tax)).toEqual([120_000, 300_000, 500_000]);
    expect(tax.filing).toMatchObject({
      method: 'twentyPercent',
      form: 'general',
      refundStatement: null,
    });
    expect(tax.deadline).toBe('2027-03-31');
  });

  test('the filer may choose a dearer one, but not a closed one', () => {
    const dearer = consumptionTaxOf({entries, answers: SMALL_ISSUER, method: 'general'});
    expect(dearer.filing?.method).toBe('general');
    expect(finding(dearer, 'choiceCostsMore')?.message.en).toBe(
      'The 20% relief would save you ¥380,000',
    );
    const closed = consumptionTaxOf({entries, answers: SMALL_ISSUER, method: 'simplified'});
    expect(closed.filing?.method).toBe('twentyPercent');
    expect(finding(closed, 'choiceClosed')?.severity).toBe('warning');
  });

  test('someone who has outgrown the relief learns what a late election would save', () => {
    const tax = consumptionTaxOf({entries, answers: LARGE_ISSUER});
    expect(finding(tax, 'lateElection')?.message.en).toContain('would save you ¥200,000');
  });

  test('2027 is forecast under 3割特例 and cannot be filed', () => {
    const tax = consumptionTaxOf({
      taxYear: 2027,
      answers: SMALL_ISSUER,
      entries: [aSale('2027-01-05', 6_600_000)],
    });
    expect(tax.chosen).toMatchObject({
      method: 'thirtyPercent',
      settlement: {payable: {amountYen: 180_000}},
    });
    expect(tax.filing).toBeNull();
  });

  test('a large investment makes the general method a refund, with its statement', () => {
    const machine = aPurchase('2026-06-01', 8_800_000, {accountId: 'machinery'});
    const insurance = aPurchase('2026-06-01', 50_000, {accountId: 'insurance', taxRate: 'exempt'});
    const {filing} = consumptionTaxOf({
      entries: [...entries, machine, insurance],
      answers: SMALL_ISSUER,
    });
    expect(filing?.settlement.payable.amountYen).toBe(-300_000);
    expect(filing?.refundStatement).toMatchObject({
      reasons: {exports: false, investment: true},
      purchases: {total: {bookedYen: 9_950_000, untaxedYen: 50_000, taxedYen: 9_900_000}},
      purchaseTaxYen: 702_000,
    });
  });
});

describe('purchases with no invoice', () => {
  test('earn 80% until 30 September 2026, then 70%, and everything under ¥10,000', () => {
    const tax = general({
      entries: [
        aPurchase('2026-09-30', 100_000, NO_INVOICE),
        aPurchase('2026-10-01', 110_000, NO_INVOICE),
        aPurchase('2026-02-01', 9_999, NO_INVOICE),
        aPurchase('2026-02-01', 10_000, NO_INVOICE),
      ],
    });
    expect(cells(tax)).toEqual([
      'purchases: Taxed at 10%, no invoice (under ¥10,000): 9999',
      'purchases: Taxed at 10%, no invoice (80% credit): 110000',
      'purchases: Taxed at 10%, no invoice (70% credit): 110000',
    ]);
    expect(tax.invoicedPurchases.total.amountYen).toBe(9_999);
    expect(tax.transitionalCredit.total.amountYen).toBe(6_240 + 5_460);
  });

  test('the ¥10,000 is tested on the whole receipt', () => {
    const lines = [
      debit('supplies', 6_000, NO_INVOICE),
      debit('books', 5_000, NO_INVOICE),
      credit('cash', 11_000),
    ];
    expect(general({entries: [anEntry({lines})]}).transitionalPurchases.total.amountYen).toBe(
      11_000,
    );
  });

  test.each([
    [100_000_000, true, 390],
    [100_000_001, false, 390],
    [100_000_001, true, 312],
  ])(
    'with base sales of %i and a large first half %s, ¥5,500 earns %i',
    (basePeriodSalesYen, firstHalfSalesLarge, yen) => {
      const tax = general({
        entries: [aPurchase('2026-02-01', 5_500, NO_INVOICE)],
        answers: {basePeriodSalesYen, firstHalfSalesLarge},
      });
      expect(tax.credit.total.amountYen).toBe(yen);
    },
  );

  test("a small refund in November takes back June's 80%", () => {
    const refund = aSale('2026-11-01', 5_500, {accountId: 'purchaseReturns', ...NO_INVOICE});
    const tax = general({entries: [aPurchase('2026-06-01', 115_500, NO_INVOICE), refund]});
    expect(tax.credit.total.amountYen).toBe(6_240);
  });
});

describe('from the books', () => {
  test('returns, bad debts, exports and non-taxable sales reach their own lines', () => {
    const tax = general({
      entries: [
        aPurchase('2026-06-01', 110_000, {accountId: 'salesReturns'}),
        aPurchase('2026-12-01', 220_000, {accountId: 'badDebts'}),
        aSale('2026-07-01', 2_000_000, {taxRate: 0}),
        aSale('2026-07-01', 100_000, {taxRate: 'exempt'}),
        aSale('2026-07-01', 5_000_000, {accountId: 'otherIncome', taxRate: 'outOfScope'}),
        {...aSale('2026-08-01', 990_000), status: 'toReview'},
      ],
    });
    expect(tax.salesTax.total.amountYen).toBe(780_000);
    expect(tax.returnsTax.total.amountYen).toBe(7_800);
    expect(tax.badDebtTax.total.amountYen).toBe(15_600);
    expect(tax.credit.total.amountYen).toBe(0);
    expect([tax.taxableSales.amountYen, tax.allSales.amountYen]).toEqual([11_900_000, 12_000_000]);
  });

  test('only the business share of a mixed cost or asset earns credit', () => {
    const tax = general({
      entries: [
        aPurchase('2026-03-01', 330_000, {accountId: 'utilities'}),
        aPurchase('2026-04-01', 2_200_000, {accountId: 'vehicles'}),
      ],
      yearEnd: {businessShares: [{accountId: 'utilities', percent: 30}]},
      assets: [aCar({})],
    });
    expect(cells(tax)).toEqual([
      'utilities: Taxed at 10%: 99000',
      'vehicles: Taxed at 10%: 1320000',
    ]);
    expect(tax.table.costs[0]?.cells[0]?.how?.en).toBe(
      'The business share of the ¥330,000 entered',
    );
    expect(tax.credit.total.amountYen).toBe(100_620);
  });

  test('a sold asset is a type 4 sale at the business share of its price, not of its book value', () => {
    const tax = general({
      entries: [aSale('2026-12-01', 1_900_000, {accountId: 'vehicles'})],
      assets: [aCar({retirement: {date: '2026-12-01', how: 'sold', priceYen: 1_100_000}})],
      answers: {soldAssets: true, assetSalesYen: 55_000},
    });
    expect(tax.netSales.total.amountYen).toBe(10_650_000);
    expect(tax.purchaseTax.total.amountYen).toBe(0);
    expect(tax.methods[1]?.tax?.schedule).toMatchObject({
      types: [
        {type: 4, salesThousandYen: 650},
        {type: 5, salesThousandYen: 10_000},
      ],
    });
  });

  test('registration in mid-month counts from its day, unless sales made the whole year taxable', () => {
    const entries = [
      aSale('2026-04-14', 1_100_000),
      aSale('2026-04-15', 2_200_000),
      aPurchase('2026-04-14', 550_000),
      aPurchase('2026-04-15', 110_000),
    ];
    const answers = {
      ...SMALL_ISSUER,
      registeredThisYear: true,
      registeredOn: '2026-04-15',
      openingStockYen: {standard: 330_000, reduced: 0},
    };
    const tax = consumptionTaxOf({entries, answers});
    expect(tax.liability).toMatchObject({from: '2026-04-15'});
    expect(costs(tax)).toEqual([40_000, 100_000, 160_000]);
    const large = consumptionTaxOf({
      entries,
      answers: {...answers, basePeriodSalesYen: 12_000_000},
    });
    expect(large.filing?.settlement.payable.amountYen).toBe(240_000);
  });

  test('the stock adjustment cannot exceed the stock in the books', () => {
    const yearEnd = {openingBalances: [{accountId: 'stock', counterparty: '', amountYen: 218_000}]};
    const withStock = (standard: number) =>
      general({
        yearEnd,
        answers: {exemptLastYear: true, openingStockYen: {standard, reduced: 108_000}},
      });
    expect(withStock(110_000).filing?.schedule.credit.total.amountYen).toBe(7_800 + 6_240);
    expect(finding(withStock(110_001), 'openingStockYen')?.severity).toBe('blocking');
  });

  test('customs tax, recovered debts and interim tax come from the answers', () => {
    const tax = general({
      answers: {
        importedGoods: true,
        importTaxYen: {standard: 85_800, reduced: 0},
        recoveredDebts: true,
        recoveredDebtsYen: {standard: 110_000, reduced: 0},
        interimAssessed: true,
        interimNationalYen: 390_000,
        interimLocalYen: 110_000,
      },
    });
    expect([tax.forYear.amountYen, tax.payable.amountYen]).toEqual([900_000, 400_000]);
    expect(tax.national.interim.origin).toEqual({at: 'consumptionTax', step: 'interimNationalYen'});
  });

  test('the reverse charge matters only under 95%, and blocks only when no other method is open', () => {
    const entries = [SALE, aSale('2026-05-01', 1_000_000, {taxRate: 'exempt'})];
    const reverseCharge = true;
    expect(general({answers: {reverseCharge}}).filing?.method).toBe('general');
    expect(
      consumptionTaxOf({entries, answers: {...SMALL_ISSUER, reverseCharge}}).filing?.method,
    ).toBe('twentyPercent');
    const stuck = consumptionTaxOf({entries, answers: {...LARGE_ISSUER, reverseCharge}});
    expect(stuck.chosen).toBeNull();
    expect(finding(stuck, 'unsupportedMethod')?.severity).toBe('blocking');
  });
});

test.each([
  [ALL_NO, 10_000_000, undefined],
  [ALL_NO, 10_000_001, '¥10,000,001'],
  [SMALL_ISSUER, 11_000_001, undefined],
  [SMALL_ISSUER, 11_000_002, '¥10,000,001'],
])(
  'the ¥10,000,000 notice takes the tax out only for someone liable (%#)',
  (answers, yen, shown) => {
    const tax = consumptionTaxOf({answers, entries: [aSale('2026-09-01', yen)]});
    expect(finding(tax, 'salesOverLimit')?.message.en).toBe(
      shown &&
        `Your taxable sales in 2026 (${shown}) have passed ¥10,000,000. You must file consumption tax for 2028, without the 20% or 30% relief. To use the simplified method then, elect it by 31 December 2027`,
    );
  },
);

test('sales of two business types in one account each open their own entries', () => {
  const entries = [SALE, aSale('2026-06-01', 550_000, {businessType: 2})];
  const {table} = consumptionTaxOf({answers: SMALL_ISSUER, entries});
  const opened = table.sales[0]!.cells.map(
    ({origin}) => searchJournal(entries, origin.filter, chartOf([])).sumYen,
  );
  expect(opened).toEqual([11_000_000, 550_000]);
});

test('a saving is claimed only against an open method that costs more', () => {
  const year = {entries: [SALE], answers: {...SMALL_ISSUER, simplifiedElected: true}};
  expect(savingOf(consumptionTaxOf(year))).toMatchObject({
    against: {ja: '簡易課税'},
    yen: 300_000,
  });
  expect(savingOf(consumptionTaxOf({...year, method: 'simplified'}))).toBeNull();
  expect(savingOf(consumptionTaxOf({...year, answers: LARGE_ISSUER}))).toBeNull();
});

test.each([
  [10, 30, 'warning'],
  [10, 100, undefined],
  ['exempt', 30, undefined],
])('rent at the rate %s that is %i percent for work gives %s', (taxRate, percent, severity) => {
  const lines = [debit('rent', 110_000, {taxRate}), credit('bank', 110_000)];
  const yearEnd = {businessShares: [{accountId: 'rent', percent}]};
  const tax = general({entries: [anEntry({lines})], yearEnd});
  expect(finding(tax, 'homeRentCredited')?.severity).toBe(severity);
});
