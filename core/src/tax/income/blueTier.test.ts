import {expect, test} from 'vitest';
import {TAX_YEARS} from '../../taxYears';
import {blueTier} from './blueTier';

test.each([
  [{qualifyingRecords: true}, 650_000, 750_000],
  [{}, 650_000, 650_000],
  [{eFiled: false, qualifyingRecords: true}, 650_000, 100_000],
  [{eFiled: false}, 550_000, 100_000],
  [{onTime: false, qualifyingRecords: true}, 100_000, 100_000],
  [{books: 'simple', receiptsTwoYearsAgoYen: 10_000_000}, 100_000, 100_000],
  [{books: 'simple', receiptsTwoYearsAgoYen: 10_000_001}, 100_000, 0],
  [{onTime: false, receiptsTwoYearsAgoYen: 10_000_001}, 100_000, 100_000],
  [{books: 'cashBasis'}, 100_000, 100_000],
])('on-time e-filed double entry but for %j earns %i, and %i from 2027', (changes, early, late) => {
  const filing = {books: 'doubleEntry', eFiled: true, onTime: true, ...changes};
  expect(TAX_YEARS.map(year => blueTier(year, filing).amountYen)).toEqual([
    early,
    early,
    early,
    late,
  ]);
});
