import {expect, test} from 'vitest';
import {aYearEnd} from '../../../test/support/books';
import {anEntry, credit, debit} from '../../../test/support/records';
import {aLine, Desk} from '../../../test/support/reviewing';
import {chartOf} from '../books/chart';
import {endOfMonth} from '../dates';
import {countedTwice} from './countedTwice';
import {likelyFee} from './fees';
import {confirmAs, confirmPrivate, confirmSuggested} from './lines';

const deposit = (date, yen) => aLine('mainBank', date, yen, '振込 ｶ)ｱｵｿﾞﾗｷｶｸ');

test.each([
  [498_950, {grossYen: 550_000, withheldYen: 51_050, chargeYen: 0}],
  [498_510, {grossYen: 550_000, withheldYen: 51_050, chargeYen: 440}],
  [493_845, {grossYen: 550_000, withheldYen: 56_155, chargeYen: 0}],
  [26_937, {grossYen: 30_000, withheldYen: 3063, chargeYen: 0}],
  [1_445_800, {grossYen: 1_650_000, withheldYen: 204_200, chargeYen: 0}],
])('a deposit of %i is a fee less tax', (yen, fee) => expect(likelyFee(yen)).toMatchObject(fee));

test('a round invoice paid in full, or less a bank charge, is taken as it is', () => {
  const invoices = Array.from({length: 100}, (_, n) => [(n + 1) * 10_000, (n + 1) * 11_000]).flat();
  const paid = invoices.flatMap(yen => [yen / 10, yen, yen - 220, yen - 440, yen - 660]);
  expect(paid.filter(likelyFee)).toEqual([]);
});

test('the user can say that tax was withheld, or that it was not', () => {
  const booked = (yen, decide) => {
    const desk = new Desk([deposit('2026-03-31', yen)]);
    desk.decide(decide(desk.review().lines));
    return desk.balances();
  };
  const asSale = basis => lines =>
    confirmAs(lines, {accountId: 'sales', taxRate: 10}, chartOf([]), basis);
  // 10.21% of ¥43,210 is ¥4,411.
  expect(booked(38_799, asSale('whole'))).toEqual({
    mainBank: 38_799,
    withheldTax: 4411,
    sales: -43_210,
  });
  expect(booked(99_790, asSale(null))).toEqual({mainBank: 99_790, sales: -99_790});
  expect(booked(99_790, confirmPrivate)).toEqual({mainBank: 99_790, ownerFunds: -99_790});
});

test("a year of net deposits, last December's fee and this December's make twelve gross sales", () => {
  const counterparty = '株式会社あおぞら企画';
  const records = {yearEnds: []};
  const desk = new Desk(
    Array.from({length: 12}, (_, n) => deposit(endOfMonth(2026, n + 1), 498_950)),
    records,
  );
  expect(desk.groups()).toMatchObject([{sure: false, lines: {length: 12}}]);
  desk.decide(confirmSuggested(desk.review().lines));

  records.yearEnds.push(
    aYearEnd({openingBalances: [{accountId: 'receivable', counterparty, amountYen: 498_950}]}),
  );
  const lines = [
    debit('receivable', 498_950),
    debit('withheldTax', 51_050),
    credit('sales', 550_000),
  ];
  desk.entries.push(anEntry({date: '2026-12-31', counterparty, lines}));
  expect(countedTwice(desk.review(), 2026)).toMatchObject([
    {
      severity: 'blocking',
      message: {en: '¥498,950 of sales or costs seems to be counted twice. Check the pair'},
    },
  ]);

  desk.acceptAll();
  expect(desk.review().matches).toEqual([]);
  expect(desk.balances()).toEqual({mainBank: 5_987_400, sales: -6_600_000, withheldTax: 612_600});
});
