import type {IsoDate} from '../dates';
import {groupBy, sortBy} from '../lists';
import type {JournalEntry} from '../records/entry';

export type Day<Entry = JournalEntry> = {
  date: IsoDate;
  /** At least one, in no set order. */
  entries: readonly Entry[];
  toReview: number;
};

/** A journal as it is listed, the newest day first. */
export type Days<Entry = JournalEntry> = readonly Day<Entry>[];

const dateOf = ({date}: {date: IsoDate}) => date;

/** A day that gains and loses nothing stays the same object, so what was worked out from it holds. */
export function amendDays<Entry extends JournalEntry>(
  days: Days<Entry>,
  added: readonly Entry[],
  removed: readonly Entry[] = [],
): Days<Entry> {
  if (added.length + removed.length === 0) {
    return days;
  }
  const arriving = groupBy(added, dateOf);
  const leaving = new Set(removed);
  const touched = new Set([...arriving.keys(), ...removed.map(dateOf)]);
  const amended = Array.from(touched, date => {
    const staying = days.find(day => day.date === date)?.entries.filter(one => !leaving.has(one));
    const entries = (staying ?? []).concat(arriving.get(date) ?? []);
    return {date, entries, toReview: entries.filter(({status}) => status === 'toReview').length};
  });
  const all = [...days.filter(({date}) => !touched.has(date)), ...amended];
  return sortBy(all, dateOf)
    .filter(day => day.entries.length > 0)
    .reverse();
}

export function byDay<Entry extends JournalEntry>(entries: readonly Entry[]): Days<Entry> {
  return amendDays([], entries);
}
