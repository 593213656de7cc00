import {chunk} from '@choba/core/lists';
import type {JournalEntry} from '@choba/core/records/entry';
import {entryStore} from '../../journal/entryStore';
import {putRecords, removeRecords, type Write} from '../../sync/write';
import {loadSuggester} from '../loadChoices';
import {newEntry, revisedEntry} from './lineEntries';
import {insertLines, replaceLines} from './lineTable';
import type {ObstacleOn} from './openYears';
import type {HeldLine} from './sourceRow';

/** Few enough for PostgreSQL to hold in memory, and for other requests to be served in between. */
const LINES_AT_A_TIME = 1_000;

/** Keeps lines that have not been seen before, and gives each booked one its entry. */
export async function bookNewLines(write: Write, lines: readonly HeldLine[]): Promise<void> {
  if (lines.length === 0) {
    return;
  }
  const suggest = await loadSuggester(write);
  const book = async (batch: readonly HeldLine[]) => {
    const booked = batch.filter(line => line.state === 'booked');
    await putRecords(
      write,
      entryStore,
      booked.map(line => newEntry(line, suggest)),
    );
  };
  for (const batch of chunk(lines, LINES_AT_A_TIME)) {
    // PostgreSQL stores the lines while their suggestions are worked out here.
    await Promise.all([insertLines(write, batch), book(batch)]);
  }
}

/**
 * Makes the journal agree with lines that are already held: each gets its entry, or its entry
 * takes over the institution's change. One that its tax year does not allow is set aside.
 */
export async function bookHeldLines(
  write: Write,
  lines: readonly HeldLine[],
  obstacleOn: ObstacleOn,
): Promise<void> {
  if (lines.length === 0) {
    return;
  }
  const suggest = await loadSuggester(write);
  const existing = await entryStore.read(
    write,
    lines.map(line => line.id),
  );
  const entryOf = new Map(existing.map(entry => [entry.id, entry]));
  const saved: JournalEntry[] = [];
  const dropped: string[] = [];

  const settled = lines.map((line): HeldLine => {
    const entry = entryOf.get(line.id);
    if (entry && obstacleOn(entry.date)) {
      return {...line, state: 'setAside'};
    }
    const next = entry
      ? revisedEntry(entry, line, line.was ?? line, suggest)
      : newEntry(line, suggest);
    const cancelled = line.amountYen === 0;
    const waits = !cancelled && obstacleOn(next.date) !== null;
    if (!cancelled && !waits) {
      saved.push(next);
    } else if (entry) {
      dropped.push(entry.id);
    }
    return {...line, state: waits ? 'setAside' : 'booked', was: entry ? line.was : null};
  });

  await replaceLines(write, settled);
  await removeRecords(write, entryStore, dropped);
  await putRecords(write, entryStore, saved);
}
