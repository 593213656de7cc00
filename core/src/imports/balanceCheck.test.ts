import {expect, test} from 'vitest';
import {checkBalance} from './balanceCheck';

const move = (id, day, amountYen, balanceYen = null) => ({
  id,
  date: `2026-03-0${day}`,
  description: '',
  amountYen,
  balanceYen,
});
const source = [
  move('a', 1, -100, 900),
  move('c', 3, -200, 500),
  move('b', 3, -200, 700),
  move('d', 5, 50, 550),
];
const [a, c, b, d] = source;

test("the order of a day's lines does not matter, nor does an entry dated a little early", () => {
  expect(checkBalance(1000, source, [a, b, c, {...d, date: '2026-03-03'}])).toMatchObject({
    status: 'agrees',
    sourceYen: 550,
  });
});

test.each([
  ['a wrong opening balance', 0, source, source, '01', {kind: 'opening', openingYen: 1000}],
  ['a deleted line', 1000, source, [a, c, d], '03', {kind: 'lineNotBooked', move: b}],
  [
    'an entry typed twice',
    1000,
    source,
    [...source, move('x', 2, -200)],
    '03',
    {kind: 'entryNotOnStatement', move: {id: 'x'}},
  ],
  [
    'an edited amount',
    1000,
    source,
    [a, b, c, {...d, amountYen: 5}],
    '05',
    {kind: 'entryEdited', move: {id: 'd'}},
  ],
  ['a gap between files', 1000, [a, d], [a, d], '05', {kind: 'linesMissing', after: '2026-03-01'}],
])('finds %s', (_name, openingYen, lines, books, day, cause) => {
  expect(checkBalance(openingYen, lines, books)).toMatchObject({
    status: 'differs',
    date: `2026-03-${day}`,
    cause,
  });
});

test('a source without balances is not said to agree', () => {
  expect(checkBalance(0, [move('a', 1, -100)], [a])).toEqual({status: 'noBalances'});
});
