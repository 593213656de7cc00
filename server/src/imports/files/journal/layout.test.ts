import {expect, test} from 'vitest';
import {csv, TODAY} from '../../../../../test/support/statementFiles';
import {readJournal} from '../readJournal';

const accountsIn = content =>
  readJournal(csv(content), TODAY).entries.map(({lines}) => lines.map(line => line.builtInId));

test('an account’s name is taken before its code', () => {
  const content = `日付,借方科目,借方科目名称,貸方勘定科目,貸方科目名,金額
    20260302,8621,消耗品費,1111,現金,1100`;
  expect(accountsIn(content)).toEqual([['supplies', 'cash']]);
});

test('a slip holds its lines together, though each has a number of its own', () => {
  const content = `日付,伝票No.,借方勘定科目,借方金額,貸方勘定科目,貸方金額,仕訳番号
    2026/3/5,2,普通預金,9000,売掛金,10000,7
    2026/3/5,2,支払手数料,1000,,,8`;
  expect(accountsIn(content).map(accounts => accounts.length)).toEqual([3]);
});
