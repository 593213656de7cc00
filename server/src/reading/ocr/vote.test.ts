import {expect, test} from 'vitest';
import {japaneseSpelling} from './japaneseSpelling';
import {vote} from './vote';

const elect = (tries, first) =>
  vote(
    tries.map(text => ({text, confidence: 0.75})),
    {text: first, confidence: 0.95},
  ).text;

test('tries that each err in another place outvote one another', () => {
  expect(elect(['さくどら薬局', 'さくら薬居', 'きくら薬局'], '')).toBe('さくら薬局');
});

test('the first reading settles a kanji, but its look-alikes displace no kana', () => {
  expect(elect(['アオバ通則', 'アオバ通層', 'アオバ通坊'], '才八通信')).toBe('アオバ通信');
});

test('the first reading has no say on a kanji that it cannot write', () => {
  expect(elect(['駅前店'], '職前店')).toBe('駅前店');
});

test.each([
  ['合言十', '合計'],
  ['税达金额１０％对象', '税込金額10%対象'],
  ['今和8年', '令和8年'],
  ['登绿番号', '登録番号'],
])('%s was printed as %s', (read, printed) => expect(japaneseSpelling(read)).toBe(printed));
