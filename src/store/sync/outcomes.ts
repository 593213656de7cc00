import {schemaOf} from '@choba/core/api/collections';
import type {Change} from '@choba/core/api/sync';
import {groupBy} from '@choba/core/lists';
import isEqual from 'fast-deep-equal';
import {type Data, type Patch, type Pending, type Problem, refKey} from '../replica/data';

/** What came of sending one pending change. */
export type Outcome = {sent: Pending} & ({taken: Change} | {rebaseOn: number} | {problem: Problem});

const BATCH_SIZE = 50;

/** The next changes to send, in order. A record's second change waits for its first's version. */
export function nextBatch(outbox: readonly Pending[]): Pending[] {
  const batch = new Map<string, Pending>();
  for (const pending of outbox) {
    if (batch.size === BATCH_SIZE || batch.has(refKey(pending))) {
      break;
    }
    if (!pending.problem) {
      batch.set(refKey(pending), pending);
    }
  }
  return [...batch.values()];
}

/** Only a real disagreement between two edits is left for the user. */
export function judgeConflict(sent: Pending, theirs: Change): Outcome {
  const content = (record: unknown) =>
    record &&
    JSON.parse(JSON.stringify(schemaOf(sent.collection).safeParse(record).data ?? record));
  if (isEqual(content(sent.record), content(theirs.record))) {
    return {sent, taken: theirs};
  }
  const serverWasRestored = theirs.version < sent.basedOn;
  // No one edits a document: its version moves when the server finishes reading it.
  const onlyReadSince = sent.collection === 'documents' && !sent.record;
  return serverWasRestored || onlyReadSince
    ? {sent, rebaseOn: theirs.version}
    : {sent, problem: {kind: 'conflict', theirs}};
}

export function planOutcomes(data: Data, outcomes: readonly Outcome[]): Patch {
  const chains = groupBy(data.outbox, refKey);
  const changes: Change[] = [];
  const queued: Pending[] = [];
  const dropped: Pending[] = [];
  for (const outcome of outcomes) {
    // A version at or below the cursor is an old answer repeated; the feed has told us more since.
    if ('taken' in outcome && outcome.taken.version > data.marks.cursor) {
      changes.push(outcome.taken);
    }
    const [first, ...later] = chains.get(refKey(outcome.sent)) ?? [];
    if (first?.key !== outcome.sent.key) {
      continue;
    }
    if ('rebaseOn' in outcome) {
      queued.push(...[first, ...later].map(each => ({...each, basedOn: outcome.rebaseOn})));
    } else if ('taken' in outcome) {
      dropped.push(first);
      queued.push(...later.map(each => ({...each, basedOn: outcome.taken.version})));
    } else if (later.length > 0) {
      // A record travels whole, so the next change stands in for this one and gets its own answer.
      dropped.push(first);
    } else {
      queued.push({...first, problem: outcome.problem});
    }
  }
  return {changes, queued, dropped};
}
