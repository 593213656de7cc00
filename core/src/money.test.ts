import {expect, test} from 'vitest';
import {floorTo, formatYen, parseYen, shareCeil, shareFloor} from './money';

test.each([
  ['１，０００', 1000],
  ['¥1,000', 1000],
  ['￥ 1,000', 1000],
  ['\\1,000', 1000],
  ['1000円', 1000],
  ['1、000', 1000],
  ['1000.00', 1000],
  ['▲500', -500],
  ['¥-500', -500],
  ['+500', 500],
  ['-0', 0],
  ['1.000', null],
  ['10.5', null],
  ['1,00', null],
  ['', null],
  ['9'.repeat(20), null],
])('the typed amount %j reads as %j', (typed, yen) => {
  expect(parseYen(typed)).toBe(yen);
});

test('shares are exact where floating point is not', () => {
  expect(shareFloor(9_999_999_999, 9_999_999_998, 9_999_999_999)).toBe(9_999_999_998);
  expect(shareFloor(79_500, 21, 1000)).toBe(1669);
  expect(shareCeil(79_500, 21, 1000)).toBe(1670);
  expect(shareFloor(-7, 1, 2)).toBe(-4);
  expect(shareCeil(0, 1, 2)).toBe(0);
});

test('rounding to a unit goes down', () => {
  expect([1999, 2000, 0, -1].map(yen => floorTo(yen, 1000))).toEqual([1000, 2000, 0, -1000]);
});

test('amounts print with a yen sign and commas', () => {
  expect([0, 999, 1234567, -1000].map(formatYen)).toEqual(['¥0', '¥999', '¥1,234,567', '−¥1,000']);
});
