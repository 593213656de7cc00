import {expect, test} from 'vitest';
import {defaultTaxYear, requireTaxYear} from './taxYears';

test('the default year is last year until the deadline has passed', () => {
  const days = ['2026-12-31', '2027-01-08', '2027-03-15', '2027-03-16'];
  expect(days.map(defaultTaxYear)).toEqual([2026, 2026, 2026, 2027]);
});

test.each([2023, 2028])('%i is refused', year => {
  expect(() => requireTaxYear(year)).toThrow('Choba covers the tax years 2024 to 2027');
});
