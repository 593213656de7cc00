import {expect, test} from 'vitest';
import {anEntry, credit, debit} from '../../../test/support/records';
import {chartOf} from '../books/chart';
import {isFed, statementAccounts, statementTypeNamed, takesFiles} from './statementAccounts';

const own = (id, parentId, archived = false) => ({
  id,
  name: id,
  parentId,
  archived,
  builtIn: false,
});

const accounts = statementAccounts(
  chartOf([
    own('visa', 'card'),
    own('main', 'bank'),
    own('spare', 'bank'),
    own('old', 'bank', true),
  ]),
  {
    connections: [
      {accountId: 'main', status: 'active'},
      {accountId: 'old', status: 'unlinked'},
    ],
    imports: [
      {accountId: 'visa', importedAt: '2027-01-05T00:00:00Z'},
      {accountId: 'visa', importedAt: '2027-01-02T00:00:00Z'},
    ],
  },
  [
    anEntry({adjustment: 'opening', lines: [debit('main', 50_000), credit('capital', 50_000)]}),
    anEntry({source: 'bank', status: 'toReview', lines: [debit('card', 900), credit('main', 900)]}),
    anEntry({source: 'card', lines: [debit('supplies', 1100), credit('visa', 1100)]}),
    anEntry({lines: [debit('travel', 200), credit('emoney', 200)]}),
  ],
);

test('each fed account has its balance, with the entries that wait for review', () => {
  expect(accounts.filter(isFed)).toMatchObject([
    {account: {id: 'main'}, balanceYen: 49_100, toReviewCount: 1, lastImportAt: null},
    {
      account: {id: 'visa'},
      balanceYen: 1100,
      toReviewCount: 0,
      lastImportAt: '2027-01-05T00:00:00Z',
    },
  ]);
});

test('files go to an account of your own, or to a built-in one that you already use', () => {
  expect(accounts.filter(takesFiles).map(({account}) => account.id)).toEqual([
    'main',
    'spare',
    'visa',
    'emoney',
  ]);
});

test.each([
  ['みなと銀行（API）', 'bank'],
  ['ＰａｙＰａｙカード', 'card'],
  ['モバイルSuica', 'emoney'],
  ['銀行手数料', undefined],
  ['カード年会費', undefined],
  ['銀行借入金', undefined],
])('a journal’s account %s is taken for %s', (name, type) => {
  expect(statementTypeNamed(name)).toBe(type);
});
