import fc from 'fast-check';
import {expect, test} from 'vitest';
import {anEntry, credit, debit} from '../../../../test/support/records';
import {MODES} from '../../records/profile';
import {chartOf} from '../chart';
import {accountsFor, likelyAccounts} from './accountUses';
import {
  blankForm,
  formLines,
  nextLine,
  possibleWithholding,
  runsOnPrivateMoney,
  withAccount,
} from './form';
import {habitsOf, withUsualRates} from './habits';
import {finishedLines, formProblems} from './problems';
import {asShortcut, formOf} from './readLines';

const chart = chartOf([]);
const blank = blankForm('business');
const messages = (form, mode = 'business') =>
  Object.fromEntries(Object.entries(formProblems(form, mode)).map(([field, {en}]) => [field, en]));

test.each([
  ['expense', [debit('meetings', 540, {taxRate: 8, qualifiedInvoice: false}), credit('cash', 540)]],
  ['expense', [debit('equipment', 150_000), credit('card', 150_000)]],
  ['expense', [debit('card', 800), credit('supplies', 800)]],
  ['income', [debit('withheldTax', 1021), debit('receivable', 8979), credit('sales', 10_000)]],
  ['transfer', [debit('bank', 8539), debit('fees', 440), credit('receivable', 8979)]],
  ['owner', [debit('ownerDrawings', 5000), credit('bank', 5000)]],
  ['owner', [debit('cash', 5000), credit('ownerFunds', 5000)]],
  ['lines', [debit('supplies', 300), debit('supplies', 700, {taxRate: 8}), credit('cash', 1000)]],
  ['lines', [debit('bank', 90_000), credit('equipment', 90_000)]],
  ['lines', [debit('depreciation', 500), credit('equipment', 500)]],
])('saved lines open as %s, case %#', (expected, lines) => {
  const form = formOf(lines, 'business', chart);
  expect(form.lines ? 'lines' : form.shortcut).toBe(expected);
});

test('any entry that is opened and saved keeps its lines', () => {
  const common = [
    'cash',
    'bank',
    'sales',
    'supplies',
    'fees',
    'withheldTax',
    'ownerFunds',
    'ownerDrawings',
  ];
  const id = fc.oneof(
    fc.constantFrom(...common),
    fc.constantFrom(...chart.accounts.map(each => each.id)),
  );
  const tax = fc.constantFrom({}, {}, {taxRate: 8}, {qualifiedInvoice: false}, {businessType: 2});
  const debits = fc.array(fc.tuple(id, fc.integer({min: 1, max: 999}), tax), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(debits, id, tax, fc.constantFrom(...MODES), (parts, creditId, creditTax, mode) => {
      const totalYen = parts.reduce((sum, [, yen]) => sum + yen, 0);
      const lines = [credit(creditId, totalYen, creditTax), ...parts.map(part => debit(...part))];
      const shown = formLines(formOf(lines, mode, chart), chart);
      expect(shown).toHaveLength(lines.length);
      expect(shown).toEqual(expect.arrayContaining(lines));
    }),
    {numRuns: 600},
  );
});

test('a half-filled shortcut goes to its lines and comes back with what was changed there', () => {
  const form = {...blank, amountYen: 3300, expense: {...blank.expense, accountId: 'supplies'}};
  const lines = formLines(form, chart);
  expect(lines).toEqual([debit('supplies', 3300), credit('', 3300)]);
  expect(asShortcut({...form, lines}, chart)).toEqual(form);
  expect(asShortcut({...form, lines: [debit('books', 3300), lines[1]]}, chart)).toMatchObject({
    expense: {accountId: 'books', paidFromId: ''},
  });
  expect(asShortcut({...form, lines: [lines[0], credit('cash', 3000)]}, chart)).toBeNull();
});

test('a card line keeps its card when it turns out to be an expense', () => {
  const form = formOf([debit('ownerDrawings', 900), credit('card', 900)], 'sideJob', chart);
  const expense = withAccount(form.expense, 'books', chart);
  expect(runsOnPrivateMoney(form)).toBe(false);
  expect(finishedLines({...form, shortcut: 'expense', expense}, 'sideJob', chart)).toEqual([
    debit('books', 900),
    credit('card', 900),
  ]);
});

test('each problem is named at its field', () => {
  expect(messages(blank)).toEqual({
    amountYen: 'Enter an amount greater than 0',
    accountId: 'Choose a category',
    paidFromId: 'Choose how you paid',
  });
  const income = {accountId: 'sales', receivedInId: 'bank', withheldYen: 1000};
  expect(messages({...blank, shortcut: 'income', amountYen: 1000, income})).toEqual({
    withheldYen: 'Tax withheld must be less than the amount',
  });
  const transfer = {fromId: 'bank', toId: 'bank', chargeYen: null};
  expect(messages({...blank, shortcut: 'transfer', amountYen: 1, transfer})).toEqual({
    toId: 'Choose two different accounts',
  });
  expect(messages({...blank, lines: [debit('books', NaN), credit('', 2)]})).toEqual({
    'lines.0.amountYen': 'Enter a whole number',
    'lines.1.accountId': 'Choose an account',
  });
  expect(messages({...blank, lines: [debit('books', 1), credit('cash', 2)]}, 'sideJob')).toEqual({
    lines: 'The two totals must match',
  });
});

test('a new line takes the amount that its side lacks', () => {
  const lines = [debit('supplies', 3300), credit('cash', 3000)];
  expect(nextLine(lines, 'credit').amountYen).toBe(300);
  expect(nextLine(lines, 'debit').amountYen).toBeNull();
});

test('a tax treatment outlasts only a move to a like account', () => {
  const lunch = debit('supplies', 540, {taxRate: 8, qualifiedInvoice: false});
  expect(withAccount(lunch, 'meetings', chart)).toEqual({...lunch, accountId: 'meetings'});
  expect(withAccount(lunch, 'insurance', chart)).toEqual(debit('insurance', 540));
  expect(withAccount(lunch, 'sales', chart)).toEqual(debit('sales', 540));
});

test('tax withheld is worked out with and without consumption tax', () => {
  const withheld = form => possibleWithholding(form, chart).map(each => each.withheldYen);
  expect(withheld({...blank, amountYen: 110_000})).toEqual([10_210, 11_231]);
  expect(withheld({...blank, amountYen: 1_500_000, income: {...blank.income, taxRate: 0}})).toEqual(
    [204_200],
  );
  expect(withheld({...blank, amountYen: NaN})).toEqual([]);
});

test('chips follow recent habits, and leave out archived accounts', () => {
  const old = {
    id: 'old',
    name: '旧サーバー',
    kind: 'expense',
    parentId: 'communication',
    archived: true,
  };
  const own = chartOf([old]);
  const spent = (id, date) => anEntry({date, lines: [debit(id, 1), credit('cash', 1)]});
  const sale = anEntry({
    date: '2026-12-01',
    counterparty: 'あおば企画',
    lines: [debit('bank', 1), credit('sales', 1)],
  });
  const habits = habitsOf(
    [
      spent('lease', '2026-01-05'),
      spent('packing', '2026-11-05'),
      spent('old', '2026-11-06'),
      sale,
    ],
    own,
  );
  const offered = likelyAccounts('expense', own, habits.accountIds).map(({id}) => id);
  expect(offered).toEqual([
    'supplies',
    'travel',
    'communication',
    'meetings',
    'books',
    'entertainment',
    'packing',
  ]);
  expect(accountsFor('expense', own, 'old')).toContain(own.get('old'));
  expect(habits.clients).toEqual(['あおば企画']);
});

test('sales, purchases and rent start at their usual rate, which stays with them', () => {
  const booked = (id, ...rates) =>
    rates.map(taxRate => anEntry({lines: [debit(id, 1, {taxRate}), credit('cash', 1)]}));
  const entries = [booked('purchases', 8, 10, 8), booked('sales', 8, 10), booked('meetings', 8)];
  const usual = withUsualRates(chart, habitsOf(entries.flat(), chart));
  const rateAfter = (...ids) =>
    ids.reduce((part, id) => withAccount(part, id, usual), {accountId: ''}).taxRate;
  expect(['purchases', 'sales', 'meetings'].map(id => rateAfter(id))).toEqual([8, 10, 10]);
  expect(rateAfter('purchases', 'supplies')).toBe(10);
  expect(withAccount({accountId: 'rent', taxRate: 'exempt'}, 'utilities', chart).taxRate).toBe(10);
});
