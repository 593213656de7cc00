import {expect, test} from 'vitest';
import {monthLater, withYear} from './entryDate';

test.each([
  ['1/31', '2026-01-31'],
  ['３月５日', '2026-03-05'],
  ['2027-01-05', '2027-01-05'],
  ['2/30', '2/30'],
  [null, null],
])('%s typed in 2026 is %s', (typed, date) => expect(withYear(typed, 2026)).toBe(date));

test.each([
  ['2026-01-25', '2026-02-25'],
  ['2026-01-30', '2026-02-28'],
  ['2026-02-28', '2026-03-31'],
  ['2026-12-25', '2026-12-25'],
])('a copy of %s starts on %s', (date, next) => expect(monthLater(date)).toBe(next));
