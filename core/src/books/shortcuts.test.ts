import {expect, test} from 'vitest';
import {anEntry, credit, debit} from '../../../test/support/records';
import {entrySchema} from '../records/entry';
import {chartOf} from './chart';
import {headlineOf} from './headline';
import {expenseLines, ownerLines, saleLines, settlementLines, transferLines} from './shortcuts';

const chart = chartOf([]);

// prettier-ignore
const SHORTCUTS = [
  [expenseLines, {accountId: 'meetings', amountYen: 540, paidFromId: 'ownerFunds', taxRate: 8, qualifiedInvoice: false},
    [debit('meetings', 540, {taxRate: 8, qualifiedInvoice: false}), credit('ownerFunds', 540)], ['expense', -540, 'meetings']],
  [saleLines, {amountYen: 110_000, withheldYen: 10_210, receivedInId: 'receivable'},
    [debit('receivable', 99_790), debit('withheldTax', 10_210), credit('sales', 110_000)], ['income', 110_000, 'sales']],
  [settlementLines, {receivedInId: 'bank', settledYen: 99_790, chargeYen: 440},
    [debit('bank', 99_350), debit('fees', 440), credit('receivable', 99_790)], ['money', 99_350, 'receivable']],
  [transferLines, {fromId: 'bank', toId: 'cash', amountYen: 30_000, chargeYen: 220},
    [debit('cash', 30_000), debit('fees', 220), credit('bank', 30_220)], ['transfer', 30_000, 'cash']],
  [ownerLines, {direction: 'takenOut', accountId: 'bank', amountYen: 5000},
    [debit('ownerDrawings', 5000), credit('bank', 5000)], ['money', -5000, 'ownerDrawings']],
  [ownerLines, {direction: 'paidIn', accountId: 'cash', amountYen: 5000},
    [debit('cash', 5000), credit('ownerFunds', 5000)], ['money', 5000, 'ownerFunds']],
];

test.each(SHORTCUTS)(
  'shortcut %# makes its lines and its headline',
  (linesOf, form, lines, [kind, amountYen, accountId]) => {
    expect(linesOf(form, chart)).toStrictEqual(lines);
    expect(headlineOf({lines}, chart)).toEqual({kind, amountYen, accountId});
  },
);

test('a refund is an expense that comes back', () => {
  const lines = [debit('card', 800), credit('supplies', 800)];
  expect(headlineOf({lines}, chart)).toMatchObject({kind: 'expense', amountYen: 800});
});

test('withholding more than the fee makes no valid entry', () => {
  const lines = saleLines({amountYen: 1000, withheldYen: 1001, receivedInId: 'bank'}, chart);
  expect(entrySchema.safeParse(anEntry({lines})).success).toBe(false);
});
