import {type Collection, COLLECTION_NAMES, COLLECTIONS} from '@choba/core/api/collections';
import type {VersionGap} from '@choba/core/api/sync';
import {sortBy} from '@choba/core/lists';
import {v4 as uuid} from 'uuid';
import {
  type Data,
  isRefused,
  type Patch,
  type Pending,
  type RecordRef,
  refKey,
} from '../replica/data';
import {withoutStamp} from './unknownFields';

/** What other records refer to. */
const SENT_FIRST: readonly Collection[] = ['profiles', 'accounts', 'documents'];

/**
 * After the server was restored from a backup, this device may hold the only copy of what was
 * saved since. That goes back in the outbox, ahead of the rest, and everything is pulled again.
 */
export function planRecovery(
  data: Data,
  gaps: readonly VersionGap[],
  filesHeld: ReadonlySet<string>,
): Patch {
  const lost = COLLECTION_NAMES.flatMap(collection =>
    [...data.records[collection].values()]
      .filter(({version}) => gaps.some(gap => version > gap.keptThrough && version < gap.resumedAt))
      .map(record => ({collection, id: record.id, version: record.version, record})),
  );
  const waiting = new Set(data.outbox.map(refKey));
  const canSend = ({collection, id}: RecordRef) =>
    collection === 'documents'
      ? filesHeld.has(id)
      : COLLECTIONS[collection].writes.some(write => write === 'save');
  const resent = lost
    .filter(change => canSend(change) && !waiting.has(refKey(change)))
    .map(({collection, id, version, record}): Pending => {
      // A lock that went up first would refuse the rest of its year.
      const content = withoutStamp('locked' in record ? {...record, locked: false} : record);
      return {collection, id, key: uuid(), order: 0, basedOn: version, record: content};
    });

  const queue = sortBy([...resent, ...data.outbox], ({collection, record}) =>
    record && SENT_FIRST.includes(collection) ? 0 : 1,
  );
  return {
    changes: lost.map(change => ({...change, record: null})),
    dropped: data.outbox,
    queued: queue.map((pending, order) => ({
      ...pending,
      order,
      problem: isRefused(pending) ? undefined : pending.problem,
    })),
    marks: {
      ...data.marks,
      cursor: 0,
      complete: false,
      recoveredThrough: Math.max(...gaps.map(gap => gap.resumedAt)),
    },
  };
}
