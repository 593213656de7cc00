import {expect, test} from 'vitest';
import {anEntry, credit, debit} from '../../../test/support/records';
import {chartOf} from './chart';
import {entryTotals} from './headline';
import {byDay} from './journalDays';
import {journalBook, ledgerOf} from './ledger';
import {searchJournal} from './searchJournal';

const chart = chartOf([]);
// prettier-ignore
const entries = [
  anEntry({id: 'order', date: '2026-03-05', counterparty: 'ｱﾏｿﾞﾝ', description: 'USBケーブルと本', lines: [debit('supplies', 1100), debit('books', 2000, {qualifiedInvoice: false}), credit('card', 3100)]}),
  anEntry({id: 'fee', date: '2026-03-05', counterparty: '株式会社青空', description: '輸出', lines: [debit('bank', 50_000), credit('sales', 50_000, {taxRate: 0})]}),
  anEntry({id: 'refund', date: '2026-04-01', counterparty: 'アマゾン', description: '返品', lines: [debit('card', 400), credit('supplies', 400)]}),
  anEntry({id: 'fare', date: '2026-04-01', description: '電車', status: 'toReview', lines: [debit('travel', 200), credit('card', 200)]}),
];

test.each([
  [{}, 'order fee refund fare', 53_700],
  [{accountIds: ['supplies']}, 'order refund', 700],
  [{accountKind: 'expense', status: 'confirmed'}, 'order refund', 2700],
  [{taxRate: 0}, 'fee', 50_000],
  [{accountIds: ['card'], taxRate: 10}, '', 0],
  [{qualifiedInvoice: false, smallPurchase: true}, 'order', 2000],
  [{accountKind: 'revenue', businessType: null}, 'fee', 50_000],
  [{businessType: 5}, '', 0],
  [{month: 4}, 'refund fare', 600],
  [{from: '2026-03-05', to: '2026-03-31', maxYen: 3100}, 'order', 3100],
  [{minYen: 3101}, 'fee', 50_000],
  [{text: 'あまぞん'}, 'order refund', 3500],
  [{text: 'あまぞん　ｕｓｂ'}, 'order', 3100],
  [{text: '交通費'}, 'fare', 200],
  [{text: '２，０００円'}, 'order', 3100],
  [{counterparty: '㈱青空'}, 'fee', 50_000],
])('%j finds "%s"', (filter, ids, sumYen) => {
  const found = searchJournal(entries, filter, chart);
  expect([found.entries.map(entry => entry.id).join(' '), found.sumYen]).toEqual([ids, sumYen]);
});

test("a day's amounts leave out what is still to review", () => {
  const totals = byDay(entries).map(day => [day.date, entryTotals(day.entries, chart)]);
  expect(Object.fromEntries(totals)).toEqual({
    '2026-03-05': {count: 2, toReview: 0, incomeYen: 50_000, expenseYen: 3100},
    '2026-04-01': {count: 2, toReview: 1, incomeYen: 0, expenseYen: -400},
  });
});

test('a ledger names the other account, unless there are several', () => {
  expect(ledgerOf(chart.get('card'), journalBook(entries.toReversed(), []))).toMatchObject([
    {otherAccountId: null, balanceYen: 3100},
    {otherAccountId: 'supplies', balanceYen: 2700},
  ]);
});

test("an adjustment is in an account's total for the year, but in no month's", () => {
  const lines = [debit('depreciation', 9000), credit('equipment', 9000)];
  const adjusted = [anEntry({date: '2026-12-31', adjustment: 'depreciation', lines})];
  const found = filter => searchJournal(adjusted, filter, chart);
  expect(found({accountKind: 'expense'}).sumYen).toBe(9000);
  expect(found({accountKind: 'expense', month: 12}).count).toBe(0);
  expect(found({accountIds: ['equipment'], taxRate: 'outOfScope'}).count).toBe(0);
  expect(found({month: 12})).toMatchObject({count: 1, expenseYen: 0});
});
