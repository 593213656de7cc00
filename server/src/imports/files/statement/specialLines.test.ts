import {needsAttention} from '@choba/core/imports/statementFile';
import {describe, expect, test} from 'vitest';
import {questionIn, rowsIn, summaryOf} from '../../../../../test/support/statementFiles';

const yenOf = (...given) => rowsIn(...given).rows.map(row => row.inYen - row.outYen);
const reasonsOf = (...given) => rowsIn(...given).leftOut.map(line => line.reason);

describe('fixed-length 全銀協 records', () => {
  const digits = (value, width) => String(value).padStart(width, '0');
  const header = number =>
    `10300804010803010803310999${'ﾐﾅﾄ'.padEnd(15)}001${'ﾎﾝﾃﾝ'.padEnd(15)}0001${digits(number, 10)}`;
  const data = (direction, yen, payer, detail) =>
    `200000001080302080302${direction}11${digits(yen, 12)}${digits(0, 12)}`.padEnd(81) +
    payer.padEnd(78) +
    detail;
  const file = (records, lineEnd) =>
    Buffer.from(records.map(record => record.padEnd(200) + lineEnd).join(''));

  test.each(['\r\n', ''])('with %j after each', lineEnd => {
    const bills = Array(150).fill(data(2, 7200, '', 'ﾃﾞﾝｷ'));
    const bytes = file([header(1), data(1, 50_000, 'ｱｵﾊﾞ,INC', ''), ...bills, '8', '9'], lineEnd);
    expect(summaryOf('bank', bytes)).toEqual([
      '2026-03-02 アオバ,INC 50000',
      ...Array(150).fill('2026-03-02 デンキ -7200'),
    ]);
    expect(reasonsOf('bank', bytes)).toEqual(['heading', 'total', 'total']);
  });

  test('two accounts in one file are kept apart', () => {
    const first = [header(1), data(1, 100, 'A', ''), '8'];
    const bytes = file([...first, header(2), data(1, 200, 'B', ''), '8', '9'], '\n');
    const [, second] = questionIn('bank', bytes).options;
    expect(second.label.ja).toBe('ミナト ホンテン 0000000002');
    expect(yenOf('bank', bytes, second.answer)).toEqual([200]);
  });
});

describe('accounts', () => {
  const bank = '照会口座,勘定日,出金,入金\n普通 1,2026/3/2,,500\n合計,,0,500';

  test('a bank’s file of several is asked about', () => {
    expect(yenOf('bank', bank)).toEqual([500]);
    expect(questionIn('bank', `${bank}\n当座 2,2026/3/3,90,`).about).toBe('account');
  });

  test('the one that every line names needs no question', () => {
    const content = `日付,支払元,入金先,収入,支出,振替
      2026-03-02,-,港銀行,5000,0,0
      2026-03-04,港銀行,財布,0,0,2000`;
    expect(yenOf('bank', content)).toEqual([5000, -2000]);
  });
});

test.each([
  ['in the same column', '取引区分,明細区分,出金,入金', '出金,,500,', '出金,取消,500,'],
  ['under the same word', '取引名,明細区分,金額', '出金,,500', '出金,取消,500'],
  ['as a deposit', '取引名,明細区分,金額,残高', '出金,,500,100', '入金,取消,500,600'],
])('a bank cancels a withdrawal %s', (_, headings, made, cancelled) => {
  const content = `日付,${headings}\n2026/3/2,${made}\n2026/3/3,${cancelled}`;
  expect(yenOf('bank', content)).toEqual([-500, 500]);
});

describe('a fee beside an amount', () => {
  test.each(['-360', '360'])('of %s is taken out of the net', fee => {
    const content = `日付,名前,合計,手数料,正味,残高,取引ID\n2026/3/2,アオバ,10000,${fee},9640,9640,AB12345678`;
    expect(rowsIn('emoney', content).rows).toMatchObject([
      {description: 'アオバ', inYen: 10_000, balanceYen: null, sourceId: 'AB12345678'},
      {description: '決済手数料', outYen: 360, balanceYen: 9640, sourceId: null},
    ]);
  });

  test.each([
    [3800, [5000, -1000, -200]],
    [4000, [5000, -1000]],
  ])('counts as the balance %i says', (balance, expected) => {
    const content = `Date,Amount,Fee,Balance\n2026-03-02,5000,0,5000\n2026-03-03,-1000,200,${balance}`;
    expect(yenOf('bank', content)).toEqual(expected);
  });
});

test.each([
  ['General Authorization,Pending', 'notCompleted'],
  ['Card Payment,REVERTED', 'notCompleted'],
  ['ポイントダウンロード,完了', 'points'],
])('%s moves no e-money', (cells, reason) => {
  const content = `Date,Type,Status,Amount\n2026/3/2,${cells},300`;
  expect(reasonsOf('emoney', content)).toEqual(['heading', reason]);
});

test.each([
  ['口座振替によるお支払い', true],
  ['お振込でのご返済', true],
  ['港ガス 前月分ご請求', false],
])('%s is the card’s own bill: %s', (words, isBill) => {
  const reasons = reasonsOf('card', `利用日,利用先,利用金額\n2026/3/2,${words},4100`);
  expect(reasons.includes('cardBill')).toBe(isBill);
});

test('an amount that follows another currency is not yen', () => {
  const both = `1,お取引日,お取引内容,お取引通貨,お取引金額,ご利用通貨,ご利用金額
    2,2026/03/02,EXAMPLE,JPY,3140.00,USD,20.00`;
  expect(yenOf('card', both)).toEqual([-3140]);
  expect(rowsIn('card', both).leftOut.filter(needsAttention)).toEqual([]);
  expect(() => rowsIn('card', '利用日,利用通貨,利用金額\n2026/3/2,USD,20.00')).toThrow('as yen');
});

test('a time under a heading in UTC falls on Japan’s day', () => {
  const content = 'Created (UTC),Description,Net\n2026-12-31 16:00,A,500';
  expect(summaryOf('emoney', content)).toEqual(['2027-01-01 A 500']);
});

test('a train ride is a payment without asking', () => {
  const content = '利用日,種別,利用額\n2026/3/2,鉄道,330\n2026/3/3,オートチャージ,2000';
  expect(yenOf('emoney', content)).toEqual([-330, 2000]);
});

test.each([
  ['gives back a purchase that counts', ['1200,確定', '-1200,取消'], [-1200, 1200]],
  ['gives back one that is cancelled too', ['1200,確定', '1200,取消', '-1200,取消'], [-1200]],
])('a cancelled line that %s', (_, lines, expected) => {
  const content = ['利用日,利用先,利用金額,状態', ...lines.map(line => `2026/3/2,A,${line}`)];
  expect(yenOf('card', content.join('\n'))).toEqual(expected);
});

test('the payment of a bill shows the sign of purchases', () => {
  const content =
    '利用日,内容,金額\n2026/3/2,A,900\n2026/3/3,B,-300\n2026/3/9,前回分口座振替金額,-40';
  expect(yenOf('card', content)).toEqual([-900, 300]);
});

test('a shop’s name is no top-up', () => {
  const content = `日付,内容,金額
    2026/3/2,山田さんから,500
    2026/3/3,チャージスタンド,330
    2026/3/4,青葉自動車販売,100`;
  expect(yenOf('emoney', content)).toEqual([500, -330, -100]);
});

test('with no headings, a column of zeros is the side on which nothing moved', () => {
  expect(yenOf('bank', '2026/3/2,A,300,0,9700\n2026/3/3,B,500,0,9200')).toEqual([-300, -500]);
});

test('with no headings, a foreign amount and its rate are not the price', () => {
  expect(yenOf('card', '2026/3/2,A,16500,,100.00,USD,165.000')).toEqual([-16_500]);
});

test('a month and a day may have no mark between them', () => {
  expect(summaryOf('bank', '月日,摘要,出金\n0302,A,100', {year: 2026})).toEqual([
    '2026-03-02 A -100',
  ]);
});
