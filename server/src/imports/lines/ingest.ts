import {randomUUID} from 'node:crypto';
import type {SourceFacts} from '@choba/core/api/imports';
import {EMPTY_TALLY, type Tally} from '@choba/core/records/statementImport';
import {entryStore} from '../../journal/entryStore';
import {removeRecords, type Scope, type Write} from '../../sync/write';
import {bookHeldLines, bookNewLines} from './bookLines';
import {journalTwins, statementTwins} from './journalTwins';
import {filesNear, linesNear, replaceLines} from './lineTable';
import {matchRows} from './matchRows';
import {loadObstacles, type ObstacleOn} from './openYears';
import {type Restated, restatedLines} from './restatedLines';
import {type Batch, type HeldLine, isBookedElsewhere, type SourceRow} from './sourceRow';

type Step = {
  line: HeldLine;
  /** `note` saves what the source now says, `revise` passes it on to an entry that is still there. */
  action: 'insert' | 'book' | 'revise' | 'note' | 'none';
  counts: keyof Tally;
  /** Lines of statements that still waited for review, and give way to this row of a journal. */
  displaces?: HeldLine[];
};

type IngestPlan = {steps: Step[]; tally: Tally; obstacleOn: ObstacleOn};

/** UUIDs that count up in their last digits, so that a day's entries sort as their source has them. */
function idSequence(): (place: number) => string {
  const prefix = randomUUID().slice(0, -6);
  return place => prefix + place.toString(16).padStart(6, '0');
}

function factsOf({date, description, amountYen, pending}: SourceRow): HeldLine['was'] {
  return {date, description, amountYen, pending};
}

function differs(a: SourceFacts, b: SourceFacts): boolean {
  return a.date !== b.date || a.amountYen !== b.amountYen || a.description !== b.description;
}

function stepForKnown(
  row: SourceRow,
  {line: held, isNewer}: Restated,
  origin: string,
  obstacleOn: ObstacleOn,
): Step {
  // A feed takes a line over from a file or an earlier consent, to know it by its id from now on.
  const fed = row.externalId !== null;
  const supersedes = held.externalId === null ? isNewer : row.externalId === held.externalId;
  const takesOver = fed || supersedes || (held.pending && !row.pending);
  const line = takesOver
    ? {...held, ...row, fundedBy: row.fundedBy ?? held.fundedBy, origin}
    : held;
  const action = takesOver ? 'note' : 'none';
  if (held.state === 'setAside') {
    return isBookedElsewhere(line) || obstacleOn(line.date)
      ? {line, action, counts: 'setAside'}
      : {line, action: 'book', counts: 'added'};
  }
  if (supersedes && differs(row, held)) {
    return {line: {...line, was: factsOf(held)}, action: 'revise', counts: 'changed'};
  }
  return {line, action, counts: 'known'};
}

/** Of a journal's new row and a statement's line for one payment, the books keep the user's latest work. */
async function againstStatements(
  scope: Scope,
  batch: Batch,
  steps: Step[],
  held: readonly HeldLine[],
): Promise<Step[]> {
  const takenIds = new Set(held.map(line => line.twinId).concat(steps.map(step => step.line.id)));
  const takeTwins = await statementTwins(scope, batch, takenIds);
  return steps.map((step): Step => {
    const twins = step.action === 'insert' ? takeTwins(step.line) : [];
    const kept = twins.find(({untouched}) => !untouched || step.counts === 'setAside');
    const asideFor = (line: HeldLine, {id}: HeldLine): HeldLine => ({
      ...line,
      state: 'setAside',
      twinId: id,
    });
    return kept
      ? {line: asideFor(step.line, kept.line), action: 'insert', counts: 'setAside'}
      : {...step, displaces: twins.map(({line}) => asideFor(line, step.line))};
  });
}

/** Works out what a batch would do, and changes nothing. `alsoHeld` counts as imported already. */
export async function planIngest(
  scope: Scope,
  batch: Batch,
  alsoHeld: readonly HeldLine[] = [],
): Promise<IngestPlan> {
  const {source, accountId, origin, rows} = batch;
  const obstacleOn = await loadObstacles(scope);
  const near = await linesNear(scope, batch);
  const matches = matchRows(batch, near.concat(alsoHeld));
  const restated =
    source === 'card' ? restatedLines(rows, near, matches, await filesNear(scope, batch)) : null;
  const takeTwin = await journalTwins(scope, batch, near);
  const idAt = idSequence();
  const own = rows
    .filter(row => row.amountYen !== 0 || matches.has(row))
    .map((row, place): Step => {
      const held = matches.get(row);
      const known = held ? {line: held, isNewer: false} : restated?.get(row);
      if (known) {
        return stepForKnown(row, known, origin, obstacleOn);
      }
      const twinId = takeTwin(row);
      const waits =
        isBookedElsewhere({fundedBy: row.fundedBy, twinId}) || obstacleOn(row.date) !== null;
      const state = waits ? 'setAside' : 'booked';
      return {
        line: {id: idAt(place), source, accountId, origin, state, was: null, twinId, ...row},
        action: 'insert',
        counts: waits ? 'setAside' : 'added',
      };
    });
  const steps = source === 'journalFile' ? await againstStatements(scope, batch, own, near) : own;
  const tally = {...EMPTY_TALLY};
  steps.forEach(step => tally[step.counts]++);
  return {steps, tally, obstacleOn};
}

export function bringsAnythingNew({steps}: IngestPlan): boolean {
  return steps.some(({action}) => action === 'insert' || action === 'revise');
}

/** The one way into the books for feeds and files. The plan must come from the same write. */
export async function carryOut(write: Write, {steps, obstacleOn}: IngestPlan): Promise<void> {
  const linesTo = (action: Step['action']) =>
    steps.filter(step => step.action === action).map(step => step.line);

  const revised = linesTo('revise');
  const entries = await entryStore.read(
    write,
    revised.map(line => line.id),
  );
  const stillBooked = new Set(entries.map(entry => entry.id));
  await replaceLines(write, [
    ...linesTo('note'),
    ...revised.filter(({id}) => !stillBooked.has(id)),
  ]);
  await bookHeldLines(
    write,
    [...linesTo('book'), ...revised.filter(({id}) => stillBooked.has(id))],
    obstacleOn,
  );

  const displaced = steps.flatMap(step => step.displaces ?? []);
  await replaceLines(write, displaced);
  await removeRecords(
    write,
    entryStore,
    displaced.map(line => line.id),
  );
  await bookNewLines(write, linesTo('insert'));
}
