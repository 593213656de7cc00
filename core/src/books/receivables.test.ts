import {expect, test} from 'vitest';
import {aYearEnd, closed} from '../../../test/support/books';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {chartOf} from './chart';
import {saleLines, settlementLines} from './shortcuts';

const chart = chartOf([]);
const profiles = [aProfile(), aProfile({taxYear: 2027})];
const sale = (date, counterparty, amountYen, withheldYen = 0) =>
  anEntry({
    date,
    counterparty,
    lines: saleLines({amountYen, withheldYen, receivedInId: 'receivable'}, chart),
  });
const deposit = (date, counterparty, settledYen, chargeYen = 0) =>
  anEntry({
    date,
    counterparty,
    lines: settlementLines({receivedInId: 'bank', settledYen, chargeYen}, chart),
  });
const owed = year => year.unpaidSales.map(({date, owedYen}) => [date, owedYen]);

const FEES = [
  sale('2026-11-30', '株式会社青空', 100_000, 10_210),
  sale('2026-12-31', '㈱青空', 200_000, 20_420),
];

test.each([
  ['nothing is paid', [], 30_630],
  ['the older fee is paid, less a charge', [deposit('2026-12-28', '青空', 89_790, 440)], 20_420],
  ['the newer fee is paid first', [deposit('2027-01-20', '青空', 179_580)], 10_210],
  [
    'half of the newer fee is left',
    [deposit('2026-12-28', '青空', 89_790), deposit('2027-01-20', '青空', 89_790)],
    10_210,
  ],
  ['both are paid together next year', [deposit('2027-01-20', '青空', 269_370)], 0],
  ["the deposit has the bank's spelling", [deposit('2027-01-20', 'ｶ)ｱｵｿﾞﾗ', 179_580)], 10_210],
])('tax withheld on unpaid fees, when %s', (_, deposits, unpaidWithheldYen) => {
  expect(closed({profiles, entries: [...FEES, ...deposits]}).clients).toMatchObject([
    {name: '株式会社青空', salesYen: 300_000, withheldYen: 30_630, unpaidWithheldYen},
  ]);
});

test("next year's deposit leaves the closing receivable alone, and the client carries over", () => {
  const records = {profiles, entries: [...FEES, deposit('2027-01-20', '青空', 89_790)]};
  expect(closed(records).clients[0].receivableYen).toBe(269_370);
  const next = closed(records, 2027);
  expect(next.derivedEntries).toContainEqual(
    expect.objectContaining({
      counterparty: '株式会社青空',
      lines: [debit('receivable', 269_370), credit('capital', 269_370)],
    }),
  );
  expect(owed(next)).toEqual([['2026-12-31', 179_580]]);
  expect(next.figures.unpaidWithheld.amountYen).toBe(0);
});

test('tax withheld that is booked with the deposit goes to the year of the sale', () => {
  const lines = [
    debit('bank', 89_790),
    debit('withheldTax', 10_210),
    credit('receivable', 100_000),
  ];
  const entries = [
    sale('2026-12-31', '青空', 100_000),
    anEntry({date: '2027-01-31', counterparty: '青空', lines}),
  ];
  const withheldIn = year => closed({profiles, entries}, year).figures.withheld.amountYen;
  expect([withheldIn(2026), withheldIn(2027)]).toEqual([10_210, 0]);
});

test("January's deposit pays an opening balance that names no client, not that day's sale", () => {
  const year = closed({
    yearEnds: [aYearEnd({openingBalances: [{accountId: 'receivable', amountYen: 100_000}]})],
    entries: [sale('2026-01-31', '青空', 100_000), deposit('2026-01-31', '青空', 100_000)],
  });
  expect(owed(year)).toEqual([['2026-01-31', 100_000]]);
});

test("an overpayment goes to that client's next sale, not to another client's", () => {
  const entries = [
    sale('2026-02-01', '海風堂', 5000),
    sale('2026-03-01', '青空', 1000),
    deposit('2026-03-31', '青空', 3000),
    sale('2026-04-01', '青空', 2500),
  ];
  expect(owed(closed({entries}))).toEqual([
    ['2026-02-01', 5000],
    ['2026-04-01', 500],
  ]);
});
