import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import type {Figure} from '../../figure';
import type {BusinessType} from '../../records/entry';
import {TAX_YEARS} from '../../taxYears';
import {computeConsumptionTax, methodsOf} from './compute';
import {type Dealing, dealing, DEALING_LABELS, type DealingKind} from './dealings';
import type {Columns} from './forms/columns';
import type {GeneralSchedule} from './forms/generalSchedule';
import type {SimplifiedSchedule} from './forms/simplifiedSchedule';
import {BUSINESS_TYPE_NUMBERS, transitionalPercentOn} from './rules';

const at10 = (kind: DealingKind, yen: number, traits = {}) =>
  dealing(kind, yen, {rate: 'standard', ...traits});
const at8 = (kind: DealingKind, yen: number, traits = {}) =>
  dealing(kind, yen, {rate: 'reduced', ...traits});
const typed = (businessType: BusinessType, yen: number) => at10('sale', yen, {businessType});
const row = ({reduced, standard}: Columns) => [reduced.amountYen, standard.amountYen];

function general(...dealings: Dealing[]) {
  const {sales, schedule, settlement} = computeConsumptionTax(2026, 'general', dealings);
  return {...sales, ...(schedule as GeneralSchedule), ...settlement};
}
function simplified(...dealings: Dealing[]) {
  const {schedule, settlement} = computeConsumptionTax(2026, 'simplified', dealings);
  return {...(schedule as SimplifiedSchedule), ...settlement};
}
const credits = ({formulas}: SimplifiedSchedule) =>
  Object.fromEntries(formulas.map(formula => [formula.row, formula.credit.total.amountYen]));

describe("the National Tax Agency's worked examples", () => {
  test('a shop with stock from an exempt year (令和8年分 手引き 一般用)', () => {
    const tax = general(
      at8('sale', 13_110_000),
      at10('sale', 9_550_000),
      dealing('nonTaxableSale', 350_000),
      at8('purchase', 8_736_000),
      at10('purchase', 7_690_000),
      at10('openingStock', 1_741_000),
      at10('purchase', 1_375_100, {creditPercent: 80}),
      at10('purchase', 549_900, {creditPercent: 70}),
    );
    expect(row(tax.taxBase)).toEqual([12_138_000, 8_681_000]);
    expect(row(tax.salesTax)).toEqual([757_411, 677_118]);
    expect(tax.taxablePercent).toBe('98.34');
    expect(row(tax.transitionalPurchases)).toEqual([0, 1_925_000]);
    expect(row(tax.transitionalCredit)).toEqual([0, 105_300]);
    expect(row(tax.credit)).toEqual([504_746, 774_042]);
    expect([tax.national.due, tax.local.due, tax.payable].map(f => f.amountYen)).toEqual([
      155_700, 43_900, 199_600,
    ]);
  });

  test('returns, a bad debt, exports and interim tax (法人用 申告書の書き方)', () => {
    const unregistered = {creditPercent: 80};
    // prettier-ignore
    const tax = general(
      at8('sale', 203_878_000), at10('sale', 135_400_000),
      at8('salesReturn', 4_521_120), at10('salesReturn', 4_400_005),
      dealing('exportSale', 11_000_000), dealing('nonTaxableSale', 7_000_000),
      at8('purchase', 98_628_000), at10('purchase', 72_730_000),
      at8('purchaseReturn', 6_410_000), at10('purchaseReturn', 3_700_000),
      at8('purchase', 21_600_000, unregistered), at10('purchase', 22_000_000, unregistered),
      at8('purchaseReturn', 2_160_000, unregistered), at10('purchaseReturn', 2_200_000, unregistered),
      at10('badDebt', 1_230_000),
      dealing('interimNational', 5_460_300), dealing('interimLocal', 1_540_000),
    );
    expect(row(tax.invoicedPurchaseTax)).toEqual([5_328_151, 4_894_855]);
    expect(row(tax.transitionalCredit)).toEqual([898_560, 1_123_200]);
    expect(tax.deductions.total.amountYen).toBe(12_905_204);
    expect(tax.national.tax.amountYen).toBe(8_475_300);
    expect(tax.payable.amountYen).toBe(3_865_400);
  });

  test('a retailer who sold a van (令和7年分 手引き 簡易課税用)', () => {
    const tax = simplified(
      at8('sale', 10_240_000, {businessType: 2}),
      typed(2, 7_680_000),
      typed(4, 280_000),
    );
    expect(row(tax.formulas[0]!.credit)).toEqual([473_291, 447_554]);
    expect(row(tax.credit)).toEqual([473_291, 451_526]);
    expect(tax.types.map(type => type.salesPercent)).toEqual(['98.4', '1.5']);
    expect(tax.usesSeventyFivePercentRule).toBe(true);
    expect(tax.payable.amountYen).toBe(296_400);
  });

  test('2割特例 with returns (2割特例用 手引き)', () => {
    const dealings = [at10('sale', 6_609_330), at10('salesReturn', 192_900)];
    const {schedule, settlement} = computeConsumptionTax(2026, 'twentyPercent', dealings);
    expect(row(schedule.credit)).toEqual([0, 363_956]);
    expect(settlement.payable.amountYen).toBe(116_500);
  });
});

describe('the general method', () => {
  const trade = [at10('sale', 10_450_000), at10('purchase', 1_100_000)];

  test.each([
    [500_000, '95.00', 'full', 78_000],
    [500_001, '94.99', 'proportional', 74_099],
    [9_500_000, '50.00', 'proportional', 39_000],
  ])('non-taxable sales of %i give a ratio of %s', (yen, percent, allocation, creditYen) => {
    expect(general(...trade, dealing('nonTaxableSale', yen))).toMatchObject({
      taxablePercent: percent,
      allocation,
      credit: {total: {amountYen: creditYen}},
    });
  });

  test('taxable sales over ¥500,000,000 end the full credit', () => {
    expect(general(dealing('exportSale', 500_000_000)).allocation).toBe('full');
    expect(general(dealing('exportSale', 500_000_001)).allocation).toBe('proportional');
  });

  test('a refund is not rounded to ¥100, and interim tax comes back with it', () => {
    const tax = general(
      at10('sale', 1_234_567),
      at8('purchase', 54_321),
      at10('purchase', 3_456_789),
      dealing('interimNational', 250_000),
      dealing('interimLocal', 70_500),
    );
    expect(tax.national).toMatchObject({
      refund: {amountYen: 160_739},
      tax: {amountYen: 0},
      interimRefund: {amountYen: 250_000},
    });
    expect(tax.local.refund.amountYen).toBe(45_336);
    expect(tax.payable).toMatchObject({label: {en: 'Consumption tax refund'}, amountYen: -526_575});
  });

  test('stock left on becoming exempt is paid back when it exceeds the credit', () => {
    const tax = general(
      at10('sale', 1_100_000),
      at10('purchase', 110_000),
      at10('closingStock', 330_000),
    );
    expect(row(tax.stockAdjustment)).toEqual([0, -23_400]);
    expect(row(tax.credit)).toEqual([0, 0]);
    expect(row(tax.additions)).toEqual([0, 15_600]);
    expect(tax.national.tax.amountYen).toBe(93_600);
  });

  test.each([
    ['2026-09-30', 80],
    ['2026-10-01', 70],
    ['2028-09-30', 70],
    ['2028-10-01', 50],
    ['2030-10-01', 30],
    ['2031-10-01', 0],
  ])('a purchase with no invoice on %s earns %i%%', (date, percent) => {
    expect(transitionalPercentOn(date)).toBe(percent);
  });
});

describe('the simplified method', () => {
  test('one type at exactly 75% covers everything, and one yen less does not', () => {
    expect(credits(simplified(typed(1, 8_250_000), typed(5, 2_750_000)))).toEqual({
      20: 624_000,
      21: 702_000,
      25: 624_000,
    });
    expect(credits(simplified(typed(1, 8_249_999), typed(5, 2_750_000)))).not.toHaveProperty('21');
  });

  test('two types at 75% lend the lower of their percentages to the rest', () => {
    const tax = simplified(typed(1, 4_400_000), typed(2, 4_400_000), typed(6, 2_200_000));
    expect(credits(tax)).toEqual({20: 592_800, 22: 655_200});
    expect(tax.credit.total.amountYen).toBe(655_200);
  });

  test('the weighted average stands when a 75% rule would cost more', () => {
    const tax = simplified(typed(1, 2_200_000), typed(5, 8_800_000));
    expect(tax.credit.total.amountYen).toBe(452_400);
    expect(tax.usesSeventyFivePercentRule).toBe(false);
  });

  test('sales with no type take the lowest percentage', () => {
    const sorted = simplified(typed(1, 1_100_000), typed(5, 2_200_000));
    const unsorted = simplified(typed(1, 1_100_000), typed(5, 1_100_000), at10('sale', 1_100_000));
    expect(credits(unsorted)).toEqual(credits(sorted));
  });

  test('purchases are ignored, but bad debts and recovered ones count', () => {
    const tax = simplified(
      typed(5, 5_500_000),
      at10('purchase', 9_900_000),
      at10('badDebt', 110_000),
      at10('recoveredDebt', 220_000),
    );
    expect(tax.basis.total.amountYen).toBe(405_600);
    expect(tax.national.tax.amountYen).toBe(195_000);
  });
});

test('each relief covers its own years', () => {
  const sales = [at10('sale', 6_543_210)];
  expect(computeConsumptionTax(2027, 'thirtyPercent', sales).settlement.payable.amountYen).toBe(
    178_300,
  );
  expect(() => computeConsumptionTax(2027, 'twentyPercent', sales)).toThrow(
    'There is no 20% relief for 2027',
  );
  expect(() => computeConsumptionTax(2026, 'thirtyPercent', sales)).toThrow(
    'There is no 30% relief for 2026',
  );
});

test("a figure explains itself with the filer's numbers, down to the sales", () => {
  const {payable} = computeConsumptionTax(2026, 'twentyPercent', [
    at10('sale', 6_600_000),
  ]).settlement;
  const trail = (figure?: Figure): string[] =>
    figure?.how ? [figure.how.en, ...trail(figure.parts?.[0])] : [];
  expect(trail(payable)).toEqual([
    'National and local tax together: ¥93,600 + ¥26,400',
    'Tax on sales, less what comes off it: ¥468,000 − ¥374,400, rounded down to ¥100',
    'The national part of the 10% rate: ¥6,000,000 × 7.8%, rounded down',
    'The amount that the rate applies to: ¥6,000,000, rounded down to ¥1,000',
    'The tax is taken out of your sales: ¥6,600,000 × 100/110, rounded down',
  ]);
  expect(payable.parts?.[1]?.how?.ja).toBe(
    '地方の分は国税の額から求めます。¥93,600 × 22/78（100円未満切捨て）',
  );
});

test("any dealings give whole yen in every box, and ㉖ obeys the form's own formula", () => {
  const anyDealing = fc
    .tuple(
      fc.constantFrom(...(Object.keys(DEALING_LABELS) as DealingKind[])),
      fc.nat(900_000_000),
      fc.record({
        rate: fc.constantFrom('standard', 'reduced'),
        businessType: fc.constantFrom(...BUSINESS_TYPE_NUMBERS),
        creditPercent: fc.constantFrom(100, 80, 70),
      }),
    )
    .map(given => dealing(...given));
  const boxesOf = (node: object): number[] =>
    'amountYen' in node
      ? [node.amountYen as number]
      : Object.values(node).flatMap(child => (typeof child === 'object' ? boxesOf(child) : []));

  fc.assert(
    fc.property(
      fc.constantFrom(...TAX_YEARS),
      fc.array(anyDealing, {minLength: 1, maxLength: 25}),
      (year, dealings) => {
        for (const method of methodsOf(year)) {
          const tax = computeConsumptionTax(year, method, dealings);
          const {national, local, payable} = tax.settlement;
          const [nationalYen, localYen] = [national, local].map(
            ({due, refund, interimRefund}) =>
              due.amountYen - refund.amountYen - interimRefund.amountYen,
          );
          expect(payable.amountYen).toBe(nationalYen! + localYen!);
          expect(
            boxesOf(tax).filter(yen => !Number.isSafeInteger(yen) || Object.is(yen, -0)),
          ).toEqual([]);
        }
      },
    ),
  );
});
