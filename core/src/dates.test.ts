import {expect, test} from 'vitest';
import {addDays, daysBetween, eraYearOf, japanDate, parseDate} from './dates';

test('the year turns at midnight in Japan', () => {
  expect(japanDate(new Date('2026-12-31T14:59:59Z'))).toBe('2026-12-31');
  expect(japanDate(new Date('2026-12-31T15:00:00Z'))).toBe('2027-01-01');
});

test.each([
  ['2026/3/5', '2026-03-05'],
  ['２０２６年３月５日', '2026-03-05'],
  ['20260305', '2026-03-05'],
  ['2026.03.05', '2026-03-05'],
  ['令和8年3月5日', '2026-03-05'],
  ['令和元年12月4日', '2019-12-04'],
  ['r8.3.5', '2026-03-05'],
  ['H.31/02/01', '2019-02-01'],
  ['昭50.6.10', '1975-06-10'],
  ['2024/2/29', '2024-02-29'],
  ['2026/2/29', null],
  ['3/5/2026', null],
  ['26/3/5', null],
  ['', null],
])('the typed date %j reads as %j', (typed, date) => {
  expect(parseDate(typed)).toBe(date);
});

test('an era starts on its own day, not on 1 January', () => {
  expect(eraYearOf('1989-01-07')).toMatchObject({era: {name: '昭和'}, year: 64});
  expect(eraYearOf('1989-01-08')).toMatchObject({era: {name: '平成'}, year: 1});
});

test('day arithmetic crosses months and years', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
  expect(daysBetween('2024-03-01', '2024-02-28')).toBe(-2);
});
