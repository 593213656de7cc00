import type {Change} from '@choba/core/api/sync';
import {groupBy} from '@choba/core/lists';
import isEqual from 'fast-deep-equal/es6';
import {type Data, type Patch, type Pending, type Problem, refKey} from '../replica/data';
import {knownPart} from './unknownFields';

/** What came of sending one pending change. */
export type Outcome = {sent: Pending} & ({taken: Change} | {rebaseOn: number} | {problem: Problem});

const BATCH_SIZE = 50;

/** The next changes to send, in order. It ends before one that needs the answer to another in it. */
export function nextBatch(outbox: readonly Pending[]): Pending[] {
  const latest = new Map(outbox.map(pending => [refKey(pending), pending]));
  const batch = new Map<string, Pending>();
  for (const pending of outbox) {
    const own = refKey(pending);
    // A deletion that was undone waits for nothing, or two records could wait for each other.
    const awaited = (latest.get(own) === pending && pending.replacedBy) || [];
    if (batch.size === BATCH_SIZE || [own, ...awaited].some(key => batch.has(key))) {
      break;
    }
    if (!pending.problem && !awaited.some(key => latest.has(key))) {
      batch.set(own, pending);
    }
  }
  return [...batch.values()];
}

function agree({collection, record}: Pending, theirs: Change): boolean {
  // Through JSON, in which a field that is undefined and one that is absent are the same.
  const [a, b] = [record, theirs.record].map(
    each => each && JSON.parse(JSON.stringify(knownPart(collection, each))),
  );
  return isEqual(a, b);
}

/** Only a real disagreement between two edits is left for the user. */
export function judgeConflict(sent: Pending, theirs: Change): Outcome {
  // An upload is stale only if it arrived before, and the user has since deleted that very file.
  const uploadedBefore = sent.collection === 'documents' && sent.record !== null;
  if (uploadedBefore || agree(sent, theirs)) {
    return {sent, taken: theirs};
  }
  const serverWasRestored = theirs.version < sent.basedOn;
  // A draft's version also moves when the server finishes reading it, which is nobody's edit.
  const onlyReadSince =
    theirs.record !== null && 'awaitingReview' in theirs.record && theirs.record.awaitingReview;
  return serverWasRestored || onlyReadSince
    ? {sent, rebaseOn: theirs.version}
    : {sent, problem: {kind: 'conflict', theirs}};
}

/** Takes in the feed's changes. An open conflict follows them, so that the user chooses from the latest. */
export function planPulled(data: Data, changes: readonly Change[]): Patch {
  const latest = new Map(changes.map(change => [refKey(change), change]));
  const queued: Pending[] = [];
  const dropped: Pending[] = [];
  for (const pending of data.outbox) {
    const theirs = latest.get(refKey(pending));
    if (theirs && pending.problem?.kind === 'conflict') {
      if (agree(pending, theirs)) {
        dropped.push(pending);
      } else {
        queued.push({...pending, problem: {kind: 'conflict', theirs}});
      }
    }
  }
  return {changes, queued, dropped};
}

export function planOutcomes(data: Data, outcomes: readonly Outcome[]): Patch {
  const chains = groupBy(data.outbox, refKey);
  const changes: Change[] = [];
  const queued: Pending[] = [];
  const dropped: Pending[] = [];
  // A version at or below the cursor is an old answer repeated, unless a restore has set it back.
  const isNews = ({version}: Change, {basedOn}: Pending) =>
    version > data.marks.cursor || version < basedOn;
  for (const outcome of outcomes) {
    if ('taken' in outcome && isNews(outcome.taken, outcome.sent)) {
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
