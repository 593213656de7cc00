import {addDays} from '../../dates';
import {sortBy} from '../../lists';
import type {JournalEntry} from '../../records/entry';
import type {Chart} from '../chart';

/** What the user has booked lately, the most frequent first. */
export type Habits = {accountIds: string[]; clients: string[]};

const RECENT_DAYS = 90;

type Counts = Map<string, number>;

const count = (counts: Counts, key: string) => counts.set(key, (counts.get(key) ?? 0) + 1);
const ranked = (counts: Counts) => sortBy(counts.keys(), key => -counts.get(key)!);

/** "Lately" runs back from the last entry, since books are often kept months behind. */
export function habitsOf(entries: readonly JournalEntry[], chart: Chart): Habits {
  const own = entries.filter(({status, adjustment}) => status === 'confirmed' && !adjustment);
  const last = own.reduce((latest, {date}) => (date > latest ? date : latest), '');
  const since = last && addDays(last, -RECENT_DAYS);
  const accounts: Counts = new Map();
  const clients: Counts = new Map();
  for (const {lines, counterparty} of own.filter(({date}) => date >= since)) {
    for (const {accountId} of lines) {
      count(accounts, accountId);
      if (counterparty && chart.get(accountId).kind === 'revenue') {
        count(clients, counterparty);
      }
    }
  }
  return {accountIds: ranked(accounts), clients: ranked(clients)};
}
