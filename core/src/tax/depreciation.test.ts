import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isoDate} from '../dates';
import {sumBy} from '../money';
import {
  depreciationInYear,
  depreciationSchedule,
  smallAssetsOverCap,
  TREATMENT_NAMES,
  treatmentProblem,
  usedAssetLife,
} from './depreciation';

const asset = changes => ({
  treatment: 'straight',
  costYen: 1_000_000,
  lifeYears: 10,
  acquiredOn: '2026-01-05',
  inServiceOn: '2026-01-05',
  ...changes,
});
const amounts = changes => depreciationSchedule(asset(changes)).map(row => row.amountYen);

test('straight line stops at ¥1 (タックスアンサー No.2106)', () => {
  expect(amounts({})).toEqual([...Array(9).fill(100_000), 99_999]);
});

test('declining balance switches to the revised rate (タックスアンサー No.2106)', () => {
  expect(amounts({treatment: 'declining'})).toEqual([
    200_000, 160_000, 128_000, 102_400, 81_920, 65_536, 65_536, 65_536, 65_536, 65_535,
  ]);
  expect(depreciationInYear(asset({treatment: 'declining'}), 2033)).toMatchObject({
    baseYen: 262_144,
    ratePerMille: 250,
    guaranteeYen: 65_520,
    revised: true,
  });
});

test('a short first year does not set off the revised rate', () => {
  const late = {treatment: 'declining', inServiceOn: '2026-12-31'};
  expect(amounts(late).slice(0, 2)).toEqual([16_667, 196_667]);
});

test('a part month counts as a month, and a fraction of a yen rounds up', () => {
  const fridge = asset({costYen: 1_200_001, lifeYears: 6, inServiceOn: '2026-07-31'});
  expect(depreciationInYear(fridge, 2026)).toMatchObject({
    ratePerMille: 167,
    months: 6,
    amountYen: 100_201,
    closingYen: 1_099_800,
  });
});

test('一括償却 ignores months and retirement, and ends at 0', () => {
  const dates = {inServiceOn: '2026-12-01', retiredOn: '2027-01-31'};
  expect(amounts({treatment: 'pooled', costYen: 100_000, ...dates})).toEqual([
    33_334, 33_334, 33_332,
  ]);
});

test('software ends at 0', () => {
  expect(amounts({nature: 'intangible', lifeYears: 5})).toEqual(Array(5).fill(200_000));
});

test('an asset is on the books from first use until it is retired', () => {
  expect(depreciationInYear(asset({}), 2025)).toBeNull();
  expect(depreciationInYear(asset({}), 2040)).toMatchObject({amountYen: 0, closingYen: 1});
  expect(depreciationInYear(asset({treatment: 'smallAsset'}), 2027)).toBeNull();
  expect(amounts({retiredOn: '2027-03-02'})).toEqual([100_000, 25_000]);
  expect(depreciationInYear(asset({retiredOn: '2027-03-02'}), 2028)).toBeNull();
});

test.each([
  [{treatment: 'declining', lifeYears: 21}, '2 to 20 years'],
  [{treatment: 'declining', acquiredOn: '2012-03-31'}, 'from April 2012'],
  [{treatment: 'declining', nature: 'building'}, 'straight line'],
  [{lifeYears: 1}, '2 to 50 years'],
  [{lifeYears: 51}, '2 to 50 years'],
  [{acquiredOn: '2007-03-31'}, 'before April 2007'],
])('%j is refused, not guessed', (changes, reason) => {
  expect(() => amounts(changes)).toThrow(reason);
});

test.each([
  [99_999, '2026-03-31', 'blue', 'expense'],
  [100_000, '2026-03-31', 'blue', 'smallAsset pooled straight declining'],
  [199_999, '2026-03-31', 'white', 'pooled straight declining'],
  [200_000, '2026-03-31', 'white', 'straight declining'],
  [299_999, '2026-03-31', 'blue', 'smallAsset straight declining'],
  [300_000, '2026-03-31', 'blue', 'straight declining'],
  [399_999, '2026-04-01', 'blue', 'smallAsset straight declining'],
  [400_000, '2026-04-01', 'blue', 'straight declining'],
  [250_000, '2029-04-01', 'blue', 'straight declining'],
])('%i bought on %s by a %s filer may take: %s', (costYen, acquiredOn, returnType, choices) => {
  const purchase = {costYen, acquiredOn, lifeYears: 4};
  const open = Object.keys(TREATMENT_NAMES).filter(
    each => !treatmentProblem(each, purchase, returnType),
  );
  expect(open.join(' ')).toBe(choices);
});

test('write-offs fit whole within ¥3,000,000, cut by months in an opening year', () => {
  const items = costs => costs.map(costYen => ({costYen}));
  expect(smallAssetsOverCap(items(Array(12).fill(250_000)))).toEqual([]);
  expect(smallAssetsOverCap(items([...Array(11).fill(250_000), 250_001]))).toEqual(
    items([250_001]),
  );
  expect(smallAssetsOverCap(items([290_000, 280_000, 210_000]), 2)).toEqual(items([280_000]));
});

test.each([
  [6, 0, 6],
  [6, 15, 5],
  [6, 16, 4],
  [6, 45, 3],
  [6, 46, 2],
  [4, 120, 2],
  [22, 400, 4],
  [30, 120, 22],
])('a %i-year item bought after %i months of use lasts %i years', (years, months, life) => {
  expect(usedAssetLife(years, months)).toBe(life);
});

test('every schedule charges all but ¥1, within a year of its life', () => {
  const assets = fc.record({
    treatment: fc.constantFrom('straight', 'declining'),
    costYen: fc.integer({min: 100_000, max: 9_999_999_999}),
    lifeYears: fc.integer({min: 2, max: 20}),
    inServiceOn: fc.integer({min: 1, max: 12}).map(month => isoDate(2026, month, 15)),
  });
  fc.assert(
    fc.property(assets, changes => {
      const charged = amounts(changes);
      expect(sumBy(charged, yen => yen)).toBe(changes.costYen - 1);
      expect(Math.abs(charged.length - changes.lifeYears)).toBeLessThanOrEqual(1);
    }),
    {numRuns: 1000},
  );
});
