import {describe, expect, test} from 'vitest';
import {aYearEnd} from '../../../test/support/books';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {aLine, Desk} from '../../../test/support/reviewing';
import {confirmSuggested} from './lines';

const CONFIRMED = {status: 'confirmed'};

describe('transfers', () => {
  const topUp = (date, changes?) => [
    aLine('visa', date, -3000, 'ツバメIC チャージ', changes),
    aLine('transit', date, 3000, 'チャージ', changes),
  ];

  test.each([undefined, CONFIRMED])('a top-up becomes one entry (%o)', changes => {
    const desk = new Desk(topUp('2026-03-10', changes));
    expect(desk.review()).toMatchObject({matches: [{kind: 'transfer', sure: true}], lines: []});
    desk.acceptAll();
    expect(desk.entries).toMatchObject([{source: 'card', status: 'confirmed'}]);
    expect(desk.balances()).toEqual({transit: 3000, visa: -3000});
  });

  test('a matched transfer takes in no second line, unless its first is restored', () => {
    const [paid, received] = topUp('2026-03-10');
    const desk = new Desk([paid, received]);
    desk.acceptAll();
    desk.entries.push(aLine('transit', '2026-03-11', 3000, 'チャージ'));
    expect(desk.review().matches).toEqual([]);
    desk.entries.push(received);
    expect(desk.review().matches).toMatchObject([{rows: [{}, {entry: {id: received.id}}]}]);
  });

  test("a bank transfer in the user's own name is offered, and Ignore is remembered", () => {
    const desk = new Desk([
      aLine('mainBank', '2026-05-01', -50_000, '振込 ﾁﾖｳﾊﾞ ﾊﾅｺ'),
      aLine('savings', '2026-05-02', 50_000, '振込 ﾁﾖｳﾊﾞ ﾊﾅｺ'),
    ]);
    const [pair] = desk.review().matches;
    expect(pair).toMatchObject({kind: 'transfer', sure: false});
    desk.decide(pair.reject);
    expect(desk.review()).toMatchObject({matches: [], lines: {length: 2}});
  });

  test("a transfer booked straight to the other bank takes in that bank's line", () => {
    const lines = [debit('savings', 50_000), credit('mainBank', 50_000)];
    const desk = new Desk([
      aLine('mainBank', '2026-05-01', -50_000, '振替', {...CONFIRMED, lines}),
      aLine('savings', '2026-05-01', 50_000, '振替'),
    ]);
    desk.acceptAll();
    expect(desk.entries).toHaveLength(1);
    expect(desk.balances()).toEqual({savings: 50_000, mainBank: -50_000});
  });

  test('a purchase and a deposit of one amount are no transfer', () => {
    const desk = new Desk([
      aLine('visa', '2026-05-01', -10_000, 'ヤマネコ商会'),
      aLine('mainBank', '2026-05-01', 10_000, 'ATM 預入'),
      aLine('savings', '2026-05-01', 10_000, '振込 ｶ)ﾂｷｱｶﾘ'),
    ]);
    expect(desk.review().matches).toEqual([]);
  });

  test('a lone card bill reaches its card, and a repayment line that comes later adds nothing', () => {
    const desk = new Desk([
      aLine('mainBank', '2026-03-27', -13_980, 'ﾅｷﾞｻｶ-ﾄﾞ', CONFIRMED),
      aLine('mainBank', '2026-04-27', -1340, 'ﾅｷﾞｻｶ-ﾄﾞ'),
    ]);
    expect(desk.review()).toMatchObject({
      matches: [{kind: 'cardBill', sure: true}],
      lines: [{sure: true}],
    });
    desk.decide(confirmSuggested(desk.review().lines));
    desk.entries.push(aLine('visa', '2026-04-28', 1340, '口座振替'));
    desk.acceptAll();
    expect(desk.entries).toHaveLength(2);
    expect(desk.balances()).toEqual({visa: 15_320, mainBank: -15_320});
  });

  test('a bill and a repayment line too far apart to match still pay the card once', () => {
    const desk = new Desk([
      aLine('mainBank', '2026-04-27', -1340, 'ﾅｷﾞｻｶ-ﾄﾞ'),
      aLine('visa', '2026-05-07', 1340, '口座振替'),
    ]);
    desk.decide(confirmSuggested(desk.review().lines));
    desk.acceptAll();
    expect(desk.balances()).toEqual({visa: 1340, mainBank: -1340});
  });

  test('the bill of a card by another name is not sure', () => {
    const desk = new Desk([aLine('mainBank', '2026-03-27', -9000, 'ﾗｸﾃﾝｶ-ﾄﾞ')]);
    expect(desk.groups()).toMatchObject([{sure: false, posting: {accountId: 'visa'}}]);
  });
});

describe('deposits', () => {
  const CLIENT = '株式会社月あかり';
  const sale = (date, yen, withheldYen = 0) =>
    anEntry({
      date,
      counterparty: CLIENT,
      lines: [
        debit('receivable', yen - withheldYen),
        debit('withheldTax', withheldYen),
        credit('sales', yen),
      ].filter(line => line.amountYen),
    });
  const deposit = (date, yen, changes?) => aLine('mainBank', date, yen, '振込 ｶ)ﾂｷｱｶﾘ', changes);

  // 10.21% of ¥110,000 is ¥11,231, and of the ¥100,000 before consumption tax ¥10,210.
  test.each([
    [0, 110_000, {}],
    [0, 109_560, {fees: 440}],
    [0, 98_769, {withheldTax: 11_231}],
    [0, 99_790, {withheldTax: 10_210}],
    [0, 99_130, {withheldTax: 10_210, fees: 660}],
    [10_210, 99_790, {withheldTax: 10_210}],
    [10_210, 99_570, {withheldTax: 10_210, fees: 220}],
  ])('a ¥110,000 sale booked with %i withheld is settled by %i', (withheldYen, yen, rest) => {
    const desk = new Desk([sale('2026-01-31', 110_000, withheldYen), deposit('2026-02-27', yen)]);
    desk.acceptAll();
    expect(desk.balances()).toEqual({sales: -110_000, mainBank: yen, ...rest});
    expect(desk.entries[1].counterparty).toBe(CLIENT);
  });

  test('a deposit before the sale, a salary and an unexplained amount settle nothing', () => {
    const desk = new Desk([
      sale('2026-01-31', 110_000),
      deposit('2026-01-30', 110_000),
      deposit('2026-02-27', 105_000),
      aLine('mainBank', '2026-02-25', 110_000, '給与'),
    ]);
    expect(desk.review().matches).toEqual([]);
  });

  test("last December's sale is settled, whether that year is filed here or typed as an opening balance", () => {
    const filed = new Desk([sale('2025-12-26', 110_000), deposit('2026-01-30', 99_790)], {
      profiles: [aProfile({taxYear: 2025, locked: true}), aProfile()],
    });
    const openingBalances = [{accountId: 'receivable', counterparty: CLIENT, amountYen: 110_000}];
    const typed = new Desk([deposit('2026-01-30', 99_790)], {
      yearEnds: [aYearEnd({openingBalances})],
    });
    for (const desk of [filed, typed]) {
      desk.acceptAll();
      expect(desk.entries.at(-1).lines).toEqual([
        debit('mainBank', 99_790),
        debit('withheldTax', 10_210),
        credit('receivable', 110_000),
      ]);
    }
  });

  test('once the payer is known, one deposit can pay several sales', () => {
    const desk = new Desk([
      sale('2026-01-31', 110_000),
      deposit('2026-02-27', 110_000),
      sale('2026-03-10', 33_000),
      sale('2026-03-20', 22_000),
      deposit('2026-04-30', 54_780),
    ]);
    desk.acceptAll();
    expect(desk.review().matches).toMatchObject([{sure: true, rows: {length: 3}}]);
    desk.acceptAll();
    expect(desk.balances()).toEqual({sales: -165_000, mainBank: 164_780, fees: 220});
  });

  test.each([undefined, CONFIRMED])('equal deposits can be matched in any order (%o)', changes => {
    const desk = new Desk([
      sale('2026-01-31', 110_000),
      deposit('2026-02-25', 99_790, changes),
      sale('2026-02-28', 110_000),
      deposit('2026-03-25', 99_790, changes),
    ]);
    desk.decide(desk.review().matches[1].accept);
    desk.acceptAll();
    expect(desk.balances()).toEqual({sales: -220_000, mainBank: 199_580, withheldTax: 20_420});
  });

  test('a deposit from before the first invoice stays a sale of its own', () => {
    const desk = new Desk([
      deposit('2026-01-25', 110_000, CONFIRMED),
      sale('2026-01-31', 110_000),
      sale('2026-02-20', 110_000),
      deposit('2026-02-25', 110_000),
    ]);
    desk.acceptAll();
    expect(desk.review().matches).toEqual([]);
  });

  test('a deposit already confirmed as a second sale is put right', () => {
    const desk = new Desk([sale('2026-01-31', 110_000), deposit('2026-02-27', 110_000, CONFIRMED)]);
    expect(desk.review()).toMatchObject({matches: [{kind: 'sale', sure: false}], duplicates: []});
    desk.acceptAll();
    expect(desk.balances()).toEqual({sales: -110_000, mainBank: 110_000});
  });
});

test('a bill booked as not paid yet is paid once', () => {
  const lines = [debit('outsourcing', 55_000), credit('accrued', 55_000)];
  const desk = new Desk([
    anEntry({date: '2026-03-31', counterparty: '緑工房', lines}),
    aLine('mainBank', '2026-04-30', -55_000, '振込 ﾐﾄﾞﾘｺｳﾎﾞｳ'),
    aLine('mainBank', '2026-05-29', -55_000, '振込 ﾐﾄﾞﾘｺｳﾎﾞｳ'),
  ]);
  desk.acceptAll();
  expect(desk.balances()).toEqual({outsourcing: 55_000, mainBank: -55_000});
  expect(desk.review()).toMatchObject({matches: [], lines: [{sure: false}]});
});

describe('refunds', () => {
  const bought = (date, ...costs) => {
    const yen = costs.reduce((sum, cost) => sum + cost.amountYen, 0);
    return aLine('visa', date, -yen, 'ヤマネコ商会', {
      ...CONFIRMED,
      lines: [...costs, credit('visa', yen)],
    });
  };

  test('a whole refund reverses the purchase of its amount, rate by rate', () => {
    const reduced = {taxRate: 8, qualifiedInvoice: false};
    const desk = new Desk([
      bought('2026-02-01', debit('meetings', 1080, reduced), debit('books', 550)),
      bought('2026-02-10', debit('supplies', 9000)),
      aLine('visa', '2026-02-18', 1630, 'ヤマネコ商会'),
    ]);
    desk.acceptAll();
    expect(desk.entries[2].lines).toEqual([
      debit('visa', 1630),
      credit('meetings', 1080, reduced),
      credit('books', 550),
    ]);
  });

  test('a part refund comes off the latest purchase that is large enough', () => {
    const desk = new Desk([
      bought('2026-01-10', debit('supplies', 9000)),
      bought('2026-02-01', debit('books', 5000)),
      bought('2026-02-10', debit('supplies', 300)),
      aLine('visa', '2026-02-18', 1000, 'ヤマネコ商会 返品'),
    ]);
    desk.acceptAll();
    expect(desk.balances()).toEqual({supplies: 9300, books: 4000, visa: -13_300});
  });
});
