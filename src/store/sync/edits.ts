import {
  type Collection,
  type InputOf,
  type RecordOf,
  schemaOf,
  YEAR_COLLECTIONS,
} from '@choba/core/api/collections';
import {groupBy} from '@choba/core/lists';
import {YEAR_LOCKED, YEAR_NOT_OPEN, yearId} from '@choba/core/records/profile';
import {Refusal, refuseField} from '@choba/core/refusal';
import {type Text, text} from '@choba/core/text';
import {parse} from '@choba/core/validation';
import {v4 as uuid} from 'uuid';
import {
  type Data,
  isRefused,
  type Patch,
  type Pending,
  type RecordRef,
  refKey,
} from '../replica/data';
import {localRecord} from '../replica/view';
import {withUnknownFields} from './unknownFields';

/** `version` is that of the record that the user was looking at, or `NEW_RECORD`. */
export type Versioned<C extends Collection> = InputOf<C> & {id: string; version: number};

export type Edit = {
  [C in Collection]:
    {save: C; record: Versioned<C>} | {remove: C; record: {id: string; version: number}};
}[Collection];

/** Follows a version through this device's own sent changes, which are no conflict. */
export type Lineage = (ref: RecordRef, version: number) => number;

/** Documents are listed across all years, so this one says which. */
function documentLocked(year: number): Text {
  return text(
    `この書類は申告済みの${year}年分で使われています。削除するには${year}年分のロックを解除してください`,
    `This document is used in ${year}, which is filed and locked. Unlock that year to delete it`,
  );
}

function requireOpenYears(
  data: Data,
  years: ReadonlySet<number>,
  queued: readonly Pending[],
): void {
  for (const year of years) {
    const profile = localRecord(data, 'profiles', yearId(year));
    if (profile?.locked) {
      const unlinking = queued.some(
        ({collection, record}) => collection === 'documents' && !record,
      );
      throw new Refusal('invalid', unlinking ? documentLocked(year) : YEAR_LOCKED);
    }
    const opensIt = ({collection, id}: Pending) => collection === 'profiles' && id === yearId(year);
    if (!profile && !queued.some(opensIt)) {
      throw refuseField('taxYear', YEAR_NOT_OPEN);
    }
  }
}

function yearsOf(
  collection: Collection,
  ...records: (RecordOf<Collection> | null | undefined)[]
): number[] {
  return YEAR_COLLECTIONS.some(name => name === collection)
    ? records.flatMap(record => (record && 'taxYear' in record ? record.taxYear : []))
    : [];
}

const refOf = (edit: Edit): RecordRef => ({
  collection: 'save' in edit ? edit.save : edit.remove,
  id: edit.record.id,
});

/** For each deletion, the records of its kind among the saves that come just before it. */
function replacementsIn(edits: readonly Edit[]): (string[] | undefined)[] {
  let saves: RecordRef[] = [];
  return edits.map((edit, n) => {
    if ('save' in edit) {
      saves = n > 0 && 'save' in edits[n - 1]! ? saves : [];
      saves.push(refOf(edit));
      return undefined;
    }
    const alike = saves.filter(({collection}) => collection === edit.remove);
    return alike.length > 0 ? alike.map(refKey) : undefined;
  });
}

/** Checks edits by the server's own rules and queues them, each for a different record. */
export function planEdits(data: Data, edits: readonly Edit[], lineage: Lineage): Patch {
  const chains = groupBy(data.outbox, refKey);
  const last = data.outbox.at(-1);
  const replacements = replacementsIn(edits);
  const years = new Set<number>();
  const dropped: Pending[] = [];

  const queued = edits.map((edit, n): Pending => {
    const ref = refOf(edit);
    const record = 'save' in edit ? parse(schemaOf(ref.collection), edit.record) : null;
    const chain = chains.get(refKey(ref)) ?? [];
    const earlier = chain.at(-1);
    const held = data.records[ref.collection].get(ref.id);
    const before = earlier?.record ?? held;
    // A refused change never entered its year, so it may leave one that is locked.
    const leaving = earlier && isRefused(earlier) ? held : before;
    yearsOf(ref.collection, leaving, record).forEach(year => years.add(year));

    // Only the first of a chain can be on its way. A later one may be replaced, as long as nothing
    // is queued behind it that could depend on it.
    if (earlier && (earlier.problem || (chain.length > 1 && earlier === last))) {
      dropped.push(earlier);
    }
    return {
      ...ref,
      key: uuid(),
      order: (last?.order ?? 0) + 1 + n,
      basedOn: earlier?.basedOn ?? lineage(ref, edit.record.version),
      record: record && withUnknownFields(ref.collection, record, before),
      replacedBy: replacements[n],
      problem: earlier?.problem?.kind === 'conflict' ? earlier.problem : undefined,
    };
  });

  requireOpenYears(data, years, queued);
  return {queued, dropped};
}
