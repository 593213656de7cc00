import {needsAttention} from '@choba/core/imports/statementFile';
import {describe, expect, test} from 'vitest';
import {questionIn, rowsIn, summaryOf} from '../../../../../test/support/statementFiles';

const reported = (...given) =>
  rowsIn(...given)
    .leftOut.filter(needsAttention)
    .map(({line, reason}) => `${line} ${reason}`);

describe('contents settle only what the headings leave open', () => {
  test.each([
    ['a number is never the amount', '日付,内容,おつかい,承認番号', '青葉書店,1200,481516'],
    ['a word for money marks the amount', '日付,内容,車種,通行料金', '青葉書店,700,1200'],
    [
      'the price before a discount is not it',
      '日付,内容,割引前料金,割引額,通行料金',
      '青葉書店,1500,300,1200',
    ],
    ['unknown words describe the row', '日付,行き先,利用金額', '青葉書店,1200'],
    ['only the date has no known heading', 'いつ,利用先,現地通貨額,利用金額', '青葉書店,8,1200'],
  ])('%s', (_, headings, cells) => {
    for (const type of ['card', 'emoney']) {
      expect(summaryOf(type, `${headings}\n2026/3/2,${cells}`)).toEqual([
        '2026-03-02 青葉書店 -1200',
      ]);
    }
  });

  test('a table with nothing but a number for an amount is refused', () => {
    expect(() => rowsIn('emoney', '日付,内容,外貨金額,承認番号\n2026/3/2,A,8,481516')).toThrow(
      'No lines with a date and a yen amount',
    );
  });

  test('two possible amounts are asked about, even under a summary that has a known one', () => {
    const content =
      'お支払日,ご請求金額\n2026/4/27,900\n利用日,利用先,基本料,追加料\n2026/3/2,A,700,200';
    expect(questionIn('card', content).about).toBe('amountColumn');
  });

  test('unknown words stand in for an empty description, and brackets can give the direction', () => {
    const content = `日付,文言,金額(出金),金額(入金),摘要
      2026/3/2,給与,,50000.000000,
      2026/3/5,電気料,7200.000000,,デンキ`;
    expect(summaryOf('bank', content)).toEqual([
      '2026-03-02 給与 50000',
      '2026-03-05 デンキ -7200',
    ]);
  });

  test('a journey with no start takes the day of its end', () => {
    const content = `利用日(自),利用日(至),入口,出口,通行料金
      2026/3/2,2026/3/2,青葉,港北,900
      ,2026/3/9,,港本線,320`;
    expect(summaryOf('card', content)).toEqual([
      '2026-03-02 青葉 港北 -900',
      '2026-03-09 港本線 -320',
    ]);
  });

  test('with no headings, the holder is not the payee', () => {
    expect(summaryOf('card', 'ご本人,ショッピング,2026/3/2,1200,港堂')).toEqual([
      '2026-03-02 港堂 -1200',
    ]);
  });

  test('with no headings, a long remark is not the payee', () => {
    const content = '2026/3/2,港堂,1200,1,1,1200,ポイント付与の対象外となるご利用です';
    expect(summaryOf('card', content)).toEqual(['2026-03-02 港堂 -1200']);
  });

  test('a title that names the period is no table', () => {
    const content =
      '取引日,2026/3/1〜2026/3/31,全件\n口座番号,1234567\n日付,摘要,出金\n2026/3/2,A,100';
    expect(reported('bank', content)).toEqual([]);
  });

  test('a wallet in English', () => {
    const content = `Date & Time,Amount Outgoing (Yen),Amount Incoming (Yen),Amount Outgoing Overseas,Business Name,Method
      2026/3/2 9:00,900,-,6.00,Aoba,"Point (100yen), Credit 1234 (800yen)"`;
    expect(rowsIn('emoney', content).rows).toMatchObject([
      {outYen: 900, fundedBy: 'card', pointsYen: 100},
    ]);
  });
});

describe('lines under a card’s purchases', () => {
  const under = lines => `利用日,利用先,利用金額,支払金額\n2026/3/2,青葉書店,1200,1200\n${lines}`;

  test.each([
    ['a holder’s subtotal', ',帳場 花子 様,,1200'],
    ['a holder’s name in place of the price', ',,＜帳場 花子 様,1200'],
    ['the tax within the bill', ',10%消費税額,,20'],
    ['a fee within the price', ',（内海外事務手数料）,26,'],
    [
      'a summary with figures under the dates',
      '元金,内容,利率,回数\n45000,分割,15,3\n新規,,9000,0',
    ],
    ['a table of points', '日付,内容,獲得ポイント\n2026/3/31,通常,120'],
  ])('%s is no purchase', (_, lines) => {
    expect(summaryOf('card', under(lines))).toEqual(['2026-03-02 青葉書店 -1200']);
    expect(reported('card', under(lines))).toEqual([]);
  });

  test.each([
    ['an undated amount after the total', ',合計,,1200\n,ご利用可能枠,500000,', '4 badDate'],
    ['a table with no known amount', '利用日,内容,返済元金\n2026/2/9,借入,9000', '4 otherTable'],
    ['a table that may be a summary', '振替日,摘要,金額\n2026/3/9,年会費,1100', '4 otherTable'],
  ])('%s is reported', (_, lines, fault) => {
    expect(summaryOf('card', under(lines))).toHaveLength(1);
    expect(reported('card', under(lines))).toEqual([fault]);
  });

  test('the issuer’s own fee counts, though it has no date or price', () => {
    expect(summaryOf('card', under(',小計,,1200\n,明細書発行手数料,***,110'))[1]).toBe(
      '2026-03-02 明細書発行手数料 -110',
    );
  });

  test('an undated credit counts, even after a subtotal', () => {
    expect(summaryOf('card', under(',小計,,1200\n,ポイント充当,,-500'))[1]).toBe(
      '2026-03-02 ポイント充当 500',
    );
  });

  test('a difference has the sign of a purchase, whichever table has the oldest row', () => {
    const content = under('差額発生日,利用先,差額\n2026/3/1,港電機,-300');
    expect(summaryOf('card', `${content}\n2026/3/3,港売店,40`)).toEqual([
      '2026-03-01 港電機 300',
      '2026-03-02 青葉書店 -1200',
      '2026-03-03 港売店 -40',
    ]);
  });
});

test('a discount is a row of its own where the bill shows that it is not yet off the price', () => {
  const content = `利用日,利用先,利用金額,割引額,請求金額
    2026/3/2,青葉書店,1200,12,1188
    2026/3/3,港売店,990,10,990
    2026/3/4,青葉書店,-500,-5,-495`;
  expect(summaryOf('card', content)).toEqual([
    '2026-03-02 青葉書店 -1200',
    '2026-03-02 請求時割引 12',
    '2026-03-03 港売店 -990',
    '2026-03-04 青葉書店 500',
    '2026-03-04 請求時割引 -5',
  ]);
});

test('a fee that no balance or net amount explains is reported', () => {
  expect(reported('emoney', '日付,内容,利用額,海外事務手数料\n2026/3/2,A,3000,122')).toEqual([
    '2 interest',
  ]);
});

test.each(['決済不可', '否認', '期限切れ', 'Rejected'])(
  'a payment marked %s is left out',
  status => {
    const content = `利用日,利用先,金額,取引結果\n2026/3/2,A,100,未確定\n2026/3/3,B,200,${status}`;
    expect(summaryOf('card', content)).toEqual(['2026-03-02 A -100']);
  },
);

test('a lone heading for one direction gives way to lines that name both', () => {
  const content = '日付,種別,支払金額\n2026/3/2,チャージ,3000\n2026/3/3,支払い,800';
  expect(summaryOf('emoney', content)).toEqual([
    '2026-03-02 チャージ 3000',
    '2026-03-03 支払い -800',
  ]);
});

test('a currency is known by its codes', () => {
  const content = `完了日,内容,種類,受取額,単位
    2026/3/2,A,IN,5000,JPY
    2026/3/3,B,OUT,800,JPY
    2026/3/4,C,OUT,88.00,MXN`;
  expect(summaryOf('bank', content)).toEqual(['2026-03-02 A 5000', '2026-03-03 B -800']);
  expect(reported('bank', content)).toEqual(['4 badAmount']);
});

test('a list of sales is not taken for spending', () => {
  const content = '取引日,商品名,決済金額,販売手数料\n2026/3/2,古本,2500,250';
  expect(() => rowsIn('emoney', content)).toThrow('This is a list of sales');
});

test('a later instalment is reported, and not taken for a purchase', () => {
  const content =
    '利用日,内容,支払回数,新規利用額,今回請求額\n2025/4/3,A,12/24回目,0,3115\n2026/3/2,B,,90,90';
  expect(summaryOf('card', content)).toEqual(['2026-03-02 B -90']);
  expect(reported('card', content)).toEqual(['2 laterInstalment']);
});

test('beside plain deposits, a line of another kind is asked about', () => {
  const content = '取引日,区分,入出金額\n2026/3/2,入金,500\n2026/3/5,振替,70';
  expect(questionIn('bank', content).about).toBe('directions');
});

test('a wallet’s payment counts in full, whatever was left to pay', () => {
  const content =
    '日時,店舗,決済総額,キャッシュ,お支払金額\n2026/3/2,A,1200,0,1000\n2026/3/4,B,300,300,0';
  expect(summaryOf('emoney', content)).toEqual(['2026-03-02 A -1200', '2026-03-04 B -300']);
});

test.each(['0000000055', '55,1,1,55'])('with no headings, %s is 55 yen', cells => {
  expect(summaryOf('card', `20260302,A,${cells}`)).toEqual(['2026-03-02 A -55']);
});
