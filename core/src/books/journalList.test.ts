import {expect, test} from 'vitest';
import {anEntry, credit, debit} from '../../../test/support/records';
import {chartOf} from './chart';
import {byDay} from './journalDays';
import {briefYen, firstMonthShown, listerFor, nearestDayIn, partOfSum} from './journalList';

const march = anEntry({id: 'a', date: '2026-03-05'});
const alsoMarch = anEntry({id: 'b', date: '2026-03-05'});
const june = anEntry({id: 'c', date: '2026-06-01'});

test('entries are listed newest first, however they were stored', () => {
  const listed = [june, alsoMarch, march];
  const list = listerFor({}, chartOf([]));
  expect(list(byDay([march, june, alsoMarch])).entries).toEqual(listed);
  expect(list(byDay([alsoMarch, march, june])).entries).toEqual(listed);
});

test('listing again follows an edit, a move and a deletion', () => {
  const list = listerFor({text: 'こぴー'}, chartOf([]));
  expect(list(byDay([march, alsoMarch, june]))).toMatchObject({
    count: 3,
    sumYen: 3300,
    expenseYen: 3300,
  });
  const renamed = {...march, description: '切手'};
  const moved = {...june, date: '2026-03-05', lines: [debit('supplies', 500), credit('cash', 500)]};
  expect(list(byDay([renamed, moved]))).toMatchObject({
    entries: [moved],
    count: 1,
    sumYen: 500,
  });
});

test('the calendar opens on this month, or where last year leaves off', () => {
  expect(firstMonthShown(byDay([march, june]), 2026, '2026-09-10')).toBe(9);
  expect(firstMonthShown(byDay([june, march]), 2026, '2027-01-08')).toBe(6);
  expect(firstMonthShown([], 2026, '2027-01-08')).toBe(12);
  expect(nearestDayIn(2027, '2026-12-20')).toBe('2027-01-01');
});

test('a split purchase adds only its own line to a category', () => {
  const split = anEntry({
    lines: [debit('supplies', 300), debit('books', 700), credit('cash', 1000)],
  });
  expect(partOfSum(split, {accountIds: ['books']}, chartOf([]))).toBe(700);
});

test.each([
  [99_999, '+99,999', '+99,999'],
  [-123_456, '−12.3万', '−123k'],
  [1_290_000, '+129万', '+1.2M'],
  [250_000_000, '+2.5億', '+250M'],
])('%d is short enough for a day', (yen, ja, en) => {
  expect(briefYen(yen)).toEqual({ja, en});
});
