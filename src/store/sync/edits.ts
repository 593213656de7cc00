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
import {parse} from '@choba/core/validation';
import {v4 as uuid} from 'uuid';
import {type Data, type Patch, type Pending, type RecordRef, refKey} from '../replica/data';
import {localRecord} from '../replica/view';

/** `version` is that of the record that the user was looking at, or `NEW_RECORD`. */
export type Versioned<C extends Collection> = InputOf<C> & {id: string; version: number};

export type Edit = {
  [C in Collection]:
    {save: C; record: Versioned<C>} | {remove: C; record: {id: string; version: number}};
}[Collection];

/** Follows a version through this device's own sent changes, which are no conflict. */
export type Lineage = (ref: RecordRef, version: number) => number;

function requireOpenYears(
  data: Data,
  years: ReadonlySet<number>,
  opening: ReadonlySet<string>,
): void {
  for (const year of years) {
    const profile = localRecord(data, 'profiles', yearId(year));
    if (profile?.locked) {
      throw new Refusal('invalid', YEAR_LOCKED);
    }
    if (!profile && !opening.has(yearId(year))) {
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

/** Checks edits by the server's own rules and queues them, each for a different record. */
export function planEdits(data: Data, edits: readonly Edit[], lineage: Lineage): Patch {
  const chains = groupBy(data.outbox, refKey);
  const last = data.outbox.at(-1);
  const years = new Set<number>();
  const dropped: Pending[] = [];

  const queued = edits.map((edit, n): Pending => {
    const ref = {collection: 'save' in edit ? edit.save : edit.remove, id: edit.record.id};
    const record = 'save' in edit ? parse(schemaOf(ref.collection), edit.record) : null;
    const chain = chains.get(refKey(ref)) ?? [];
    const earlier = chain.at(-1);
    const before = earlier?.record ?? data.records[ref.collection].get(ref.id);
    yearsOf(ref.collection, before, record).forEach(year => years.add(year));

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
      record,
      problem: earlier?.problem?.kind === 'conflict' ? earlier.problem : undefined,
    };
  });

  const opening = queued.filter(pending => pending.collection === 'profiles');
  requireOpenYears(data, years, new Set(opening.map(pending => pending.id)));
  return {queued, dropped};
}
