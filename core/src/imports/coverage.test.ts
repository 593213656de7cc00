import {expect, test} from 'vitest';
import {coverageOf} from './coverage';

const from = (first, last) => ({firstDate: `2026-${first}`, lastDate: `2026-${last}`});

test('a month that no file reaches is missing, once it has ended', () => {
  const periods = [from('03-02', '04-30'), from('01-05', '01-31')];
  expect(coverageOf(periods, 2026, '2026-06-15').missingMonths).toEqual([2, 5]);
});

test('a missing card statement shows though it straddles two months', () => {
  const periods = [from('01-01', '03-15'), from('04-16', '12-28'), from('02-01', '02-10')];
  expect(coverageOf(periods, 2026, '2027-01-08')).toEqual({
    missingMonths: [],
    partialMonths: [3, 4],
  });
});
