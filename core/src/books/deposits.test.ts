import {expect, test} from 'vitest';
import {booksFrom, closed} from '../../../test/support/books';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {depositEntry, likelyCharge, receivableIdOf} from './deposits';

const own = {
  id: '00000000-0000-4000-8000-000000000001',
  code: '',
  name: '売掛金（青空）',
  kind: 'asset',
  builtIn: false,
  parentId: 'receivable',
  defaultTaxRate: 'outOfScope',
  archived: false,
};
const billed = anEntry({
  date: '2026-12-20',
  counterparty: '青空',
  lines: [debit(own.id, 110_000), credit('sales', 110_000)],
});
const records = {
  profiles: [aProfile(), aProfile({taxYear: 2027})],
  accounts: [own],
  entries: [billed],
};
const books = booksFrom(records);
const [sale] = closed(records).unpaidSales;
const claim = {
  sale,
  clientOwesYen: 110_000,
  taxYear: 2026,
  receivableId: receivableIdOf(sale, billed, books),
};
const form = {
  date: '2027-01-31',
  depositYen: 99_350,
  chargeYen: 440,
  withheldYen: 10_210,
  receivedInId: 'bank',
};
const deposit = changes =>
  depositEntry({...form, ...changes}, claim, {id: 'deposit', description: ''}, books.chart);

test("next year's payment clears the sale's own account, and its tax withheld stays with the sale", () => {
  const entry = deposit({});
  expect(entry).toMatchObject({
    taxYear: 2027,
    lines: [
      debit('bank', 99_350),
      debit('fees', 440),
      debit('withheldTax', 10_210),
      credit(own.id, 110_000),
    ],
  });
  expect(closed({...records, entries: [billed, entry]})).toMatchObject({
    unpaidSales: [],
    figures: {profit: {amountYen: 110_000}, withheld: {amountYen: 10_210}},
  });
});

test.each([
  [{depositYen: 99_351}, 'With what was taken off, this is more than the ¥110,000 owed'],
  [{date: '2026-12-19'}, 'Enter 20 Dec 2026 or later'],
  [{date: '2031-01-01'}, 'Choba covers the tax years'],
  [{chargeYen: NaN}, 'Enter a whole number'],
])('a payment with %j is refused', (changes, message) => {
  expect(() => deposit(changes)).toThrow(message);
});

test('only a small shortfall is taken for a bank charge', () => {
  const short = yen =>
    likelyCharge({...form, depositYen: 110_000 - yen, chargeYen: null, withheldYen: null}, 110_000);
  expect([0, 440, 10_000].map(short)).toEqual([null, 440, null]);
});
