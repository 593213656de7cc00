import {expect, test} from 'vitest';
import {pickRates} from './rates';

function pick(text, total) {
  const {rates, ...rest} = pickRates([text.replaceAll('|', '\t').split(' / ')], total);
  return {...rest, parts: Object.fromEntries(rates.map(each => [each.taxRate, each.amountYen]))};
}

test.each([
  ['parts with tax', '(10%対象|¥515) / (8%対象|¥329)', 844, {10: 515, 8: 329}],
  ['parts before tax', '小計(税抜8%)|¥138 / 小計(税抜10%)|¥236', 408, {10: 259, 8: 149}],
  ['one illegible rate', '(10%対象|¥515) / (B%対象|¥329)', 844, {10: 515, 8: 329}],
  ['a footnote', '(10%対象|¥1,100) / ※は軽減税率8%対象商品です', 1100, {10: 1100}],
  ['an unused rate', '10%対象|¥0 / 8%対象|¥540', 540, {8: 540}],
  ['an unused rate above its zero', '8%対象 / ¥0 / 10%対象 / ¥1,100', 1100, {10: 1100}],
  ['a footnote with both rates', '内消費税|¥40 / ※は軽減税率8%、無印は10%です', 540, {8: 540}],
  ['a table', '税率|税抜|消費税 / 10%|¥1,000|¥100 / 8%|¥500|¥40', 1640, {10: 1100, 8: 540}],
  ['a discount', '割引 10%|-60 / 8%対象|¥540', 540, {8: 540}],
  ['a misread percent sign', '¥2,070(消費税等込み)|税106', 2070, {10: 2070}],
  ['a lost percent sign', '内税|10|¥130', 1430, {10: 1430}],
])('%s', (_, text, total, parts) => {
  expect(pick(text, total)).toEqual({parts, sure: true, taxRate: expect.any(Number)});
});

test('the main rate is the one on more of the total', () => {
  expect(pick('(10%対象|¥3) / (8%対象|¥748)', 751).taxRate).toBe(8);
});

test('a rate that only the tax implies is suggested, and left in doubt', () => {
  expect(pick('合計|¥1,080 / 内消費税|¥80', 1080)).toEqual({taxRate: 8, parts: {}, sure: false});
});

test('parts that do not make up the total are not guessed', () => {
  expect(pick('(10%対象|¥515) / (8%対象|¥829)', 844)).toMatchObject({
    parts: {10: null, 8: null},
    sure: false,
  });
});

test.each([
  ['a drink’s strength', 'サワー ALC8%|¥220 / 内消費税|¥20'],
  ['a zero read as a letter', '(8%対象|¥O) / 内消費税|¥20'],
])('the tax outweighs %s', (_, text) => {
  expect(pick(text, 220)).toEqual({taxRate: 10, parts: {10: 220}, sure: false});
});

test('a rate that would apply in another case is not charged', () => {
  expect(pick('店内飲食の場合は消費税10%です', 540)).toMatchObject({taxRate: null, sure: false});
});

test.each([
  ['茶|¥183 / 紙|¥1,530 / (内消費税 8%|¥13) / (内消費税 10%|¥139)', 1713, {10: 1530, 8: 183}],
  ['消費税(10%)|40 / 消費税(8%)|12', 602, {10: 440, 8: 162}],
])('parts are worked back from the two taxes in %s, and left in doubt', (text, total, parts) => {
  expect(pick(text, total)).toMatchObject({parts, sure: false});
});
