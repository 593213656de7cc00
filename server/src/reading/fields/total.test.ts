import {describe, expect, test} from 'vitest';
import {amountsIn} from './amounts';
import {addBackWithholding, pickTotal} from './total';

const rows = text => text.split(' / ').map(row => row.replaceAll('|', '\t'));
const pick = (...passes) => pickTotal(passes.map(rows));

describe('amounts', () => {
  test.each([
    ['合計|¥1,650', 1650],
    ['合計|¥1。650', 1650],
    ['合計|¥2:640', 2640],
    ['合計|¥1, 045', 1045],
    ['合計|¥ 7 , 8 0 0', 7800],
    ['合計|¥4 2 0', 420],
    ['合計|1,234,567円', 1234567],
    ['合計|¥980-', 980],
    ['合計|220F9', 220],
    ['合計|4点¥3,135', 3135],
    ['乗車券|金800月', 800],
    ['Total|¥1,240.00', 1240],
  ])('%s is ¥%i', (row, yen) => {
    expect(amountsIn(rows(row)).map(amount => amount.yen)).toEqual([yen]);
  });

  test.each([
    '2026年3月5日 14:05',
    '2026/03/0514:05:09',
    'TEL 03-5550-0123',
    '4901234567894',
    '合計点数|1,070点',
    '税率|10.00%',
    '電力量料金|7,695.42円',
  ])('%s holds none', row => expect(amountsIn(rows(row))).toEqual([]));
});

describe('a total that the paper proves', () => {
  test.each([
    ['tax on top', '小計|¥1,000 / 消費税|¥100 / ¥1,100 / 預|¥1,100 / 釣|¥0', 1100],
    ['only a card payment', '内税対象計|¥2,640 / 内税|10%|(¥240) / 信用|¥2,640', 2640],
    ['no yen signs', '本体合計|573 / 消費税|45 / 総合計|618', 618],
    ['lost thousands', '合計|340 / (10%対象|¥4,340) / (内消費税等|¥394) / 支払|¥4,340', 4340],
    ['お預り合計 read as 合計', '合計|¥751 / (8%対象|¥751) / 書合計|¥1,001 / 釣|¥250', 751],
    ['illegible cash and change', '計|¥844 / 書|¥1,044 / 書|¥200', 844],
    ['a sum of taxes', '合計|¥495 / (税合計|¥45) / クレジット|¥495', 495],
    ['a member’s purchases this year', '合計|¥980 / 現金|¥980 / 年間お買上合計|¥23,400', 980],
    [
      'a card slip for what a voucher left',
      '合計|¥4,620 / (10%対象|¥4,620) / 商品券|¥3,050 / クレジット|¥1,570 / (内消費税|¥420) / 合計金額|¥1,570',
      4620,
    ],
    [
      'a table by rate',
      '合計|¥1,640 / 税率|税抜|消費税|税込 / 10%|¥1,000|¥100|¥1,100 / 8%|¥500|¥40|¥540',
      1640,
    ],
    [
      'points that look like change',
      '小計|¥1,000 / 外10%|¥88 / 外8%|¥9 / 合計|¥1,097 / 利用|¥97 / 現金|¥1,000',
      1097,
    ],
    ['a larger balance', '合計|¥300 / 交通系支払|¥300 / 交通系残高|¥9,120', 300],
  ])('%s', (_, text, value) => expect(pick(text)).toEqual({value, sure: true}));
});

describe('a total in doubt', () => {
  test.each([
    ['the payment differs by a digit', '合計|¥1,724 / クレジット|¥1,424'],
    ['the change says otherwise', '合計|¥640 / お預り|¥1,000 / お釣り|¥160'],
    ['the tax does not fit', '合計|¥4,980 / (内消費税|¥89)'],
    ['a larger amount is unexplained', '小計|¥1,700 / 合計|¥1,700 / ¥1,870'],
    ['it is in dollars', 'Subtotal|$120.00 / Total|$120.00 / Amount paid|$120.00'],
    ['it is a refund', '合計|-¥1,100 / クレジット|-¥1,100'],
    ['it is in whole dollars', 'Subtotal|$200 / Total|$200 / Amount paid|$200'],
    ['it is in won', 'Subtotal|₩15,000 / Total|₩15,000'],
    ['it is a return', '小計|-2,990 / 合計金額|-¥2,990'],
    ['it cancels a card sale', '取引内容|取消 / 金額|¥5,500 / 合計金額|¥5,500'],
    ['it may be the cash tendered', '小計|¥780 / 10%対象|¥780 / 合計|¥1,000 / 現金|¥1,000'],
    ['¥ may have been read as 4', '金額|47,800'],
  ])('%s', (_, text) => expect(pick(text, text).sure).toBe(false));

  test('a lone amount is sure only once a second pass reads it alike', () => {
    const slip = '(金)|¥1,000 / 残額|¥1,120';
    expect(pick(slip)).toEqual({value: 1000, sure: false});
    expect(pick(slip, slip)).toEqual({value: 1000, sure: true});
    expect(pick(slip, slip.replace('1,000', '7,000')).sure).toBe(false);
  });

  test('an illegible total is worked out from both rates, and left in doubt', () => {
    const text = '10%対象(税抜)|¥2,000 / 消費税|¥200 / 8%対象(税抜)|¥1,000 / 消費税|¥80';
    expect(pick(text, text)).toEqual({value: 3280, sure: false});
  });

  test('the cost before insurance is not what a patient paid', () => {
    expect(pick('医療費総額|7,100円 / 患者負担金|2,130円').value).toBe(2130);
  });

  test('a paper with no amount has no total', () => {
    expect(pick('ありがとうございました')).toEqual({value: null, sure: false});
  });
});

test.each([99790, 110000])(
  'an invoice that shows %i as its total gives the fee before withholding',
  yen => {
    const invoice = rows(`小計|100,000 / 消費税|10,000 / 源泉所得税|-10,210 / 合計|¥${yen}`);
    expect(addBackWithholding(invoice, yen)).toEqual({total: 110000, withheldTaxYen: 10210});
  },
);
