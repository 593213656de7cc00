import {expect, test} from 'vitest';
import {printable} from './font';

test.each([
  ['𠮷田 髙﨑 ｱﾏｿﾞﾝ ㈱ ①\n★', '𠮷田 髙﨑 ｱﾏｿﾞﾝ ㈱ ①\n★'],
  ['打合せ🍰', '打合せ〓'],
  ['👨‍👩‍👧と🇯🇵👍🏽', '〓と〓〓'],
  ['葛\u{e0100}城 1️⃣', '葛城 1'],
  ['a\tb\r\nc', 'a b\nc'],
])('%j is printed as %j', (typed, printed) => {
  expect(printable(typed)).toBe(printed);
});
