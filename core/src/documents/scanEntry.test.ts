import {describe, expect, test} from 'vitest';
import {anEntry, credit, debit} from '../../../test/support/records';
import {chartOf} from '../books/chart';
import {entrySchema} from '../records/entry';
import type {Refusal} from '../refusal';
import {text} from '../text';
import {scanEntry} from './scanEntry';
import {openDraft, type ScanContext, type ScanForm, withIssued} from './scanForm';
import type {ScanReading} from './scanReading';

const chart = chartOf([]);
const NUMBER = 'T7123456789012';

function draftOf(changes: Partial<ScanReading>, context: Partial<ScanContext> = {}) {
  const reading: ScanReading = {
    looksLike: 'receipt',
    vendor: '青空商店',
    printedVendor: '青空商店',
    vendorCandidates: ['青空商店'],
    addressee: null,
    registrationNo: NUMBER,
    phone: null,
    date: '2026-03-05',
    total: 1640,
    withheldTaxYen: null,
    taxRate: 10,
    rates: [],
    paidBy: null,
    account: 'supplies',
    accountReason: text('', ''),
    unsure: [],
    ...changes,
  };
  const profile = {mode: 'business', fullName: '帳場 花子'} as const;
  return openDraft(reading, {chart, profile, booked: [], ...context});
}

const linesOf = (form: ScanForm) =>
  entrySchema
    .parse(scanEntry(form, 'paper', chart))
    .lines.map(({side, accountId, amountYen, taxRate}) =>
      `${side} ${accountId} ${amountYen} ${taxRate}`.replace(' outOfScope', ''),
    );

function problemsOf(form: ScanForm) {
  try {
    return scanEntry(form, 'paper', chart) && {};
  } catch (error) {
    return Object.fromEntries(
      Object.entries((error as Refusal).fields).map(([name, {en}]) => [name, en]),
    );
  }
}

test('a receipt is paid as it says, from the account last used for that way', () => {
  const earlier = (paidBy, from) => ({
    paidBy,
    entry: anEntry({lines: [debit('supplies', 500), credit(from, 500)]}),
  });
  const paidFrom = (paidBy, ...booked) => draftOf({paidBy}, {booked}).form.moneyAccountId;
  expect(paidFrom('card', earlier('cash', 'cash'))).toBe('card');
  expect(paidFrom('card', earlier('cash', 'cash'), earlier('card', 'ownerFunds'))).toBe(
    'ownerFunds',
  );
  expect(paidFrom(null, earlier('card', 'card'))).toBe('card');
});

describe('a receipt', () => {
  const at = (taxRate: 10 | 8, amountYen: number | null) => ({taxRate, amountYen});
  test.each<[string, Partial<ScanReading>, string[]]>([
    ['at one rate', {rates: [at(10, 1640)]}, ['debit supplies 1640 10']],
    [
      'at both',
      {rates: [at(10, 1100), at(8, 540)]},
      ['debit supplies 1100 10', 'debit supplies 540 8'],
    ],
    [
      'with one part unread',
      {rates: [at(10, 1100), at(8, null)]},
      ['debit supplies 1100 10', 'debit supplies 540 8'],
    ],
    [
      'with a revenue stamp',
      {rates: [at(10, 1440)]},
      ['debit supplies 1440 10', 'debit supplies 200'],
    ],
    [
      'with no rate, by its account',
      {taxRate: null, account: 'insurance'},
      ['debit insurance 1640 exempt'],
    ],
    [
      'that is private',
      {rates: [at(10, 1100), at(8, 540)], account: 'ownerDrawings'},
      ['debit ownerDrawings 1640'],
    ],
  ])('%s', (_, reading, debits) => {
    expect(linesOf(draftOf(reading).form)).toEqual([...debits, 'credit cash 1640']);
  });

  test('is a qualified invoice if it has a registration number, unless the user says otherwise', () => {
    const status = (changes: Partial<ScanForm>) =>
      scanEntry({...draftOf({}).form, ...changes}, 'paper', chart).lines[0]?.qualifiedInvoice;
    expect([
      status({registrationNo: 'ｔ７-１２３４-５６７８-９０１２'}),
      status({registrationNo: ''}),
      status({registrationNo: '', qualifiedInvoice: true}),
    ]).toEqual([true, false, true]);
  });

  test('is paid with private money in Side Job mode', () => {
    const {form} = draftOf({}, {profile: {mode: 'sideJob', fullName: '帳場 花子'}});
    expect(linesOf(form).at(-1)).toBe('credit ownerFunds 1640');
  });

  test("follows the vendor's last entry, but not a purchase of equipment", () => {
    const after = (accountId: string) => {
      const entry = anEntry({
        counterparty: 'あおぞら',
        lines: [debit(accountId, 9), credit('card', 9)],
      });
      return draftOf(
        {},
        {booked: [{registrationNo: NUMBER, phone: null, printedVendor: null, entry}]},
      ).form;
    };
    expect(after('books')).toMatchObject({
      vendor: 'あおぞら',
      accountId: 'books',
      moneyAccountId: 'card',
    });
    expect(after('equipment').accountId).toBe('supplies');
  });

  test('names each field at fault', () => {
    const {form} = draftOf({rates: [at(10, null), at(8, null)]});
    expect(problemsOf({...form, date: null, accountId: '', registrationNo: 'T123'})).toEqual({
      date: 'Fill this in',
      reducedYen: 'Enter the part at 8% or the part with no tax',
      accountId: 'Choose one',
      registrationNo: 'Check the registration number: T and 13 digits',
    });
    expect(problemsOf({...form, reducedYen: 1641, withheldYen: 1640})).toEqual({
      reducedYen: 'The parts come to more than the total',
      withheldYen: 'Tax withheld must be less than the total',
    });
  });
});

describe('an invoice', () => {
  const invoice = {looksLike: 'invoice', addressee: '株式会社みなと', total: 110_000} as const;

  test('asks both questions, unless it names the user', () => {
    expect(problemsOf(draftOf(invoice).form)).toEqual({issued: 'Choose one', paid: 'Choose one'});
    expect(draftOf({...invoice, addressee: '帳場花子'}).form).toMatchObject({
      issued: false,
      paid: null,
    });
    expect(draftOf({...invoice, vendorCandidates: ['帳場　花子']}).form).toMatchObject({
      issued: true,
      vendor: '株式会社みなと',
    });
  });

  test.each<[boolean, boolean, Partial<ScanReading>, string[]]>([
    [
      true,
      false,
      {withheldTaxYen: 10_210},
      ['debit receivable 99790', 'debit withheldTax 10210', 'credit sales 110000 10'],
    ],
    [true, true, {}, ['debit bank 110000', 'credit sales 110000 10']],
    [false, false, {}, ['debit supplies 110000 10', 'credit accrued 110000']],
    [false, false, {account: 'purchases'}, ['debit purchases 110000 10', 'credit payable 110000']],
    [
      false,
      true,
      {withheldTaxYen: 10_210},
      ['debit supplies 110000 10', 'credit bank 99790', 'credit depositsReceived 10210'],
    ],
  ])('issued: %s, paid: %s, %o', (issued, paid, reading, lines) => {
    const form = withIssued(draftOf({...invoice, ...reading}), issued, 'business');
    expect(linesOf({...form, paid})).toEqual(lines);
  });
});
