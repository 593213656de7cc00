import {type Collection, COLLECTION_NAMES, type RecordOf} from '@choba/core/api/collections';
import type {Change, Stored} from '@choba/core/api/sync';
import {groupBy} from '@choba/core/lists';
import type {FieldErrors} from '@choba/core/refusal';
import type {Text} from '@choba/core/text';

export type RecordRef = {collection: Collection; id: string};

export type Problem =
  {kind: 'conflict'; theirs: Change} | {kind: 'refused'; reason: Text; fields: FieldErrors};

/** A change that is saved on this device and that the server has not yet taken. */
export type Pending = RecordRef & {
  /** The idempotency key. Content that may have been sent never changes under the same key. */
  key: string;
  order: number;
  basedOn: number;
  /** Null deletes. */
  record: RecordOf<Collection> | null;
  /** On a deletion: the `refKey`s of the records that take its place, which must arrive first. */
  replacedBy?: readonly string[];
  /** Set while it waits for the user. A record with a problem has no other pending change. */
  problem?: Problem;
};

export type Marks = {
  cursor: number;
  /** Whether the device has had everything once. Until then, no figure can be trusted. */
  complete: boolean;
  /** The `resumedAt` of the latest server restore that this device has made up for. */
  recoveredThrough: number;
  /** When a round last finished, by the device's clock. It is only shown, and orders nothing. */
  syncedAt: string | null;
};

/** One user's data on this device: the server's records, and the outbox that lies over them. */
export type Data = {
  records: {readonly [C in Collection]: ReadonlyMap<string, Stored<C>>};
  outbox: readonly Pending[];
  marks: Marks;
};

/** One all-or-nothing step from one `Data` to the next. */
export type Patch = {
  changes?: readonly Change[];
  /** Added to the outbox, or replacing what has the same key. */
  queued?: readonly Pending[];
  dropped?: readonly Pending[];
  marks?: Marks;
};

export const EMPTY_DATA: Data = {
  records: Object.fromEntries(COLLECTION_NAMES.map(name => [name, new Map()])) as never,
  outbox: [],
  marks: {cursor: 0, complete: false, recoveredThrough: 0, syncedAt: null},
};

export function refKey({collection, id}: RecordRef): string {
  return `${collection}/${id}`;
}

export function isRefused({problem}: Pending): boolean {
  return problem?.kind === 'refused';
}

/** The documents that the server has, and those on their way to it. */
export function documentIdsIn({records, outbox}: Data): Set<string> {
  const unsent = outbox.filter(({collection}) => collection === 'documents').map(({id}) => id);
  return new Set([...records.documents.keys(), ...unsent]);
}

export function isEmpty({changes = [], queued = [], dropped = [], marks}: Patch): boolean {
  return changes.length + queued.length + dropped.length === 0 && !marks;
}

export function applyPatch(
  data: Data,
  {changes = [], queued = [], dropped = [], marks}: Patch,
): Data {
  let {records, outbox} = data;
  for (const [collection, group] of groupBy(changes, change => change.collection)) {
    const next = new Map<string, Stored<Collection>>(records[collection]);
    for (const {id, record} of group) {
      if (record) {
        next.set(id, record);
      } else {
        next.delete(id);
      }
    }
    records = {...records, [collection]: next};
  }
  if (queued.length + dropped.length > 0) {
    const leaving = new Set([...queued, ...dropped].map(pending => pending.key));
    outbox = [...outbox.filter(({key}) => !leaving.has(key)), ...queued].sort(
      (a, b) => a.order - b.order,
    );
  }
  return {records, outbox, marks: marks ?? data.marks};
}
