import {expect, test} from 'vitest';
import {anEntry, credit, debit} from '../../../../test/support/records';
import {chartOf} from '../chart';
import {asHomeRent} from './homeRent';

const chart = chartOf([]);
const billed = anEntry({
  lines: [
    debit('rent', 100_000, {qualifiedInvoice: false}),
    debit('utilities', 5_500),
    credit('bank', 105_500),
  ],
});
const marked = anEntry({lines: [debit('rent', 1, {taxRate: 'exempt'}), credit('bank', 1)]});
const linesAt = percent =>
  asHomeRent(
    [billed, marked],
    [
      {accountId: 'rent', percent},
      {accountId: 'utilities', percent: 30},
    ],
    chart,
  ).map(entry => entry.lines);

test('only the taxed rent of a home loses its tax', () => {
  expect(linesAt(30)).toEqual([
    [
      debit('rent', 100_000, {taxRate: 'exempt'}),
      debit('utilities', 5_500),
      credit('bank', 105_500),
    ],
  ]);
});

test.each([100, null])('rent with a business share of %s is left alone', percent => {
  expect(linesAt(percent)).toEqual([]);
});
