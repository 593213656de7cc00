import {expect, test} from 'vitest';
import {z} from 'zod';
import {searchKey} from './text';
import {check, fitWords, positiveYen, words} from './validation';

const form = z.object({name: words(5).min(1), amountYen: positiveYen});

test.each([
  [{name: ' ', amountYen: 0}, 'Fill this in', 'Enter an amount greater than 0'],
  [{name: 'abcdef', amountYen: 1.5}, 'Use at most 5 characters', 'Enter a whole number'],
  [{amountYen: NaN}, 'Fill this in', 'Enter a whole number'],
  [
    {name: 'a\0', amountYen: null},
    'This contains a character that cannot be stored',
    'Fill this in',
  ],
])('each field of %j gets a message of its own', (input, name, amount) => {
  expect(check(form, input).fields).toMatchObject({name: {en: name}, amountYen: {en: amount}});
});

test('rare kanji are kept, and cutting never leaves half of one', () => {
  expect(check(words(5), '𠮷田')).toEqual({ok: true, value: '𠮷田'});
  expect(fitWords('a\0b𠮷', 4)).toBe('ab');
});

test('search ignores width, case, kana type and loose voicing marks', () => {
  expect(new Set(['ｱﾏｿﾞﾝ JP', 'あまぞんjp', 'アマソ゛ン　ＪＰ'].map(searchKey)).size).toBe(1);
});
