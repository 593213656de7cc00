import fc from 'fast-check';
import {expect, test} from 'vitest';
import {anEntry} from '../../../test/support/records';
import {amendDays, byDay} from './journalDays';

test('amended days are those of the amended journal, and the others are left alone', () => {
  const change = fc.record({
    day: fc.integer({min: 1, max: 6}),
    status: fc.constantFrom('confirmed', 'toReview'),
    fate: fc.constantFrom('kept', 'added', 'removed'),
  });
  fc.assert(
    fc.property(fc.array(change), changes => {
      const entries = changes.map(({day, status}, n) =>
        anEntry({id: `e${n}`, date: `2026-03-0${day}`, status}),
      );
      const [kept, added, removed] = ['kept', 'added', 'removed'].map(fate =>
        entries.filter((_, n) => changes[n].fate === fate),
      );
      const before = byDay([...kept, ...removed]);
      const after = amendDays(before, added, removed);
      expect(after).toEqual(byDay([...kept, ...added]));
      const touched = [...added, ...removed].map(({date}) => date);
      expect(after.filter(day => !before.includes(day) && !touched.includes(day.date))).toEqual([]);
    }),
  );
});
