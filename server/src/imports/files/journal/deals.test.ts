import {expect, test} from 'vitest';
import {csv, TODAY} from '../../../../../test/support/statementFiles';
import {readJournal} from '../readJournal';

const HEADINGS =
  '収支区分,発生日,取引先,勘定科目,税区分,金額,税計算区分,税額,決済日,決済口座,決済金額';
const read = lines => readJournal(csv(`${HEADINGS}\n${lines}`), TODAY);
const summaryOf = ({date, lines}) =>
  [date, ...lines.map(line => `${line.side} ${line.account} ${line.amountYen}`)].join(', ');

test.each([
  [
    'paid on the day',
    '支出,2026/3/2,,消耗品費,課対仕入10%,3300,内税,300,2026/3/2,現金,3300',
    ['2026-03-02, debit 消耗品費 3300, credit 現金 3300'],
  ],
  [
    'unpaid, with the tax on top',
    '支出,2026/3/2,,仕入高,課対仕入10%,3000,外税,300,,,',
    ['2026-03-02, debit 仕入高 3300, credit 買掛金 3300'],
  ],
  [
    'marked 外税, though the payment shows that the tax is in it',
    '支出,2026/3/2,,雑費,課対仕入10%,3300,外税,300,2026/3/2,現金,3300',
    ['2026-03-02, debit 雑費 3300, credit 現金 3300'],
  ],
  [
    'less tax withheld, and settled in two parts',
    `収入,2026/12/20,青葉出版,売上高,課税売上10%,110000,内税,10000,2026/12/20,現金,9790
    ,,,事業主貸,対象外,-10210,内税,0,,,
    ,,,,,,,,2027/1/5,港銀行,90000`,
    [
      '2026-12-20, credit 売上高 110000, debit 事業主貸 10210, debit 売掛金 90000, debit 現金 9790',
      '2027-01-05, debit 港銀行 90000, credit 売掛金 90000',
    ],
  ],
])('a deal %s', (_, lines, expected) => {
  expect(read(lines).entries.map(summaryOf)).toEqual(expected);
});

test('a deal with no amount or no direction is reported, and a total is not', () => {
  const {entries, leftOut} = read(`支出,2026/3/2,港商店,雑費,,100,,,,,
    支出,2026/3/3,,雑費,,,,,2026/3/3,現金,200
    振替,2026/3/4,,雑費,,300,,,,,
    合計,,,,,400,,,,,200`);
  expect(entries).toMatchObject([{line: 2, counterparty: '港商店'}]);
  expect(leftOut.map(({line, reason}) => `${line} ${reason}`)).toEqual([
    '1 heading',
    '3 badAmount',
    '4 unbalanced',
    '5 total',
  ]);
  expect(leftOut[1].content).toBe('支出, 2026/3/3, 雑費, 2026/3/3, 現金, 200');
});

test('the reading tells a list of deals from a whole journal', () => {
  expect(read('支出,2026/3/2,,雑費,,100,,,,,').dealsOnly).toBe(true);
  const journal = '日付,借方勘定科目,貸方勘定科目,金額\n2026/3/2,雑費,現金,100';
  expect(readJournal(csv(journal), TODAY).dealsOnly).toBe(false);
});
