import {describe, expect, test} from 'vitest';
import {LARGE_ISSUER} from '../../../test/support/consumptionTax';
import {filingYearOf} from '../../../test/support/filingYear';
import {anEntry, credit, debit} from '../../../test/support/records';
import {isBlocking} from '../finding';
import {awaitsFiler} from '../tax/consumption/findings/blockers';
import {accountName, paymentOf} from './payment';
import {precheck} from './precheck';
import {unsettledTaxes} from './standing';
import {taxFilingsOf} from './status';

const factsOf = (changes = {}, year = {}) => ({
  ...filingYearOf(year),
  ...{submissions: [], drafts: [], unsynced: 0},
  ...changes,
});
const blockers = (facts, way = 'gateway') =>
  precheck(facts, 'incomeTax', way)
    .filter(isBlocking)
    .map(({id, fix}) => `${id} ${fix?.at ?? ''}`.trim());
const attempts = (...states) =>
  states.map((state, n) => ({
    ...{taxYear: 2026, tax: 'incomeTax', attempt: n + 1, state, balanceYen: 0},
    filedOn: ['accepted', 'marked'].includes(state) ? '2027-02-18' : null,
  }));

describe('the pre-check', () => {
  test('blocks on what only the phone has, and on papers that wait', () => {
    const drafts = [
      {kind: 'receipt', taxYear: 2027, date: '2026-12-30'},
      {kind: 'medical', taxYear: 2026, date: null},
    ];
    expect(blockers(factsOf({drafts, unsynced: 2}))).toEqual([
      'unsynced sync',
      'scanDrafts review',
      'paperDrafts deductions',
    ]);
  });

  test('is not held up by a receipt of the new year', () => {
    const drafts = [{kind: 'receipt', taxYear: 2026, date: '2027-01-05'}];
    expect(blockers(factsOf({drafts}))).toEqual([]);
  });

  test('only warns of likely mistakes', () => {
    const entries = [anEntry({lines: [debit('supplies', 480_000), credit('cash', 480_000)]})];
    const facts = factsOf({}, {profile: {mode: 'business'}, entries});
    expect(blockers(facts)).toEqual([]);
    expect(precheck(facts, 'incomeTax', 'gateway').map(({id}) => id)).toEqual(
      expect.arrayContaining(['negativeCash:cash', 'costlyItem']),
    );
  });

  test('warns before income tax alone locks a year whose answers show consumption tax is due', () => {
    const year = {profile: {mode: 'business'}, consumption: {answers: LARGE_ISSUER}};
    expect(precheck(factsOf({}, year), 'incomeTax', 'gateway')).toContainEqual(
      expect.objectContaining({id: 'consumptionTax:profileDisagrees', severity: 'warning'}),
    );
    expect(precheck(factsOf(), 'incomeTax', 'gateway').filter(awaitsFiler)).toEqual([]);
  });

  test('lets figures go only the way that they were worked out for', () => {
    const onPaper = factsOf({}, {taxReturn: {choices: {filingWay: 'paper'}}});
    expect(blockers(factsOf(), 'paper')).toEqual(['otherWayChosen wizard']);
    expect(blockers(factsOf(), 'agencySite')).toEqual([]);
    expect(blockers(onPaper, 'paper')).toEqual([]);
    expect(blockers(onPaper, 'agencySite')).toEqual(['otherWayChosen wizard']);
    expect(blockers(onPaper, 'file')).toEqual(['etax:paper wizard']);
  });

  test('leaves the agency’s site open to a name that the e-Tax data cannot spell', () => {
    const facts = factsOf({}, {profile: {fullName: '𠮷田 花子'}});
    expect(blockers(facts, 'file')).toHaveLength(1);
    expect(blockers(facts, 'agencySite')).toEqual([]);
  });
});

test.each([
  [[], 'ready', false],
  [['authenticating'], 'submitting', false],
  [['received'], 'submitting', false],
  [['rejected'], 'rejected', false],
  [['undelivered'], 'ready', false],
  [['unconfirmed'], 'submitting', false],
  [['unconfirmed', 'marked'], 'submitted', true],
  [['rejected', 'accepted'], 'submitted', true],
  [['accepted', 'sending'], 'submitting', false],
  [['accepted', 'rejected'], 'rejected', true],
  [['marked'], 'submitted', true],
])('after %j the return is %s, and settled: %s', (states, status, settled) => {
  const facts = factsOf({submissions: attempts(...states)});
  expect(taxFilingsOf(facts).map(filing => filing.status)).toEqual([status]);
  expect(unsettledTaxes(facts)).toEqual(settled ? [] : ['incomeTax']);
});

describe('paying', () => {
  const methods = (yen, filedOn = '2027-03-15') => paymentOf(yen, filedOn, '2027-03-15').methods;

  test('offers only the ways that take the amount', () => {
    expect(methods(300_000)).toHaveLength(6);
    expect(methods(300_100)).toEqual(['directDebit', 'onlineBanking', 'card', 'counter']);
    expect(methods(10_000_000)).toEqual(['directDebit', 'onlineBanking', 'counter']);
  });

  test('a late return is due the day that it is filed, and is not debited', () => {
    expect(paymentOf(1000, '2027-02-20', '2027-03-15').dueOn).toBe('2027-03-15');
    expect(paymentOf(1000, '2027-03-16', '2027-03-15').dueOn).toBe('2027-03-16');
    expect(methods(1000, '2027-03-16')).not.toContain('directDebit');
  });

  test('a refund account shows only its last digits', () => {
    const account = {kind: 'postBank', symbol: '17400', number: '12345671'};
    expect(accountName(account).ja).toBe('ゆうちょ銀行 ••••671');
  });
});
