import {COLLECTION_NAMES, COLLECTIONS, schemaOf} from '@choba/core/api/collections';
import type {Change, VersionGap} from '@choba/core/api/sync';
import {v4 as uuid} from 'uuid';
import {type Data, type Patch, type Pending, refKey} from '../replica/data';
import {withoutDocument} from './decisions';

/**
 * After the server was restored from a backup, this device may hold the only copy of what was
 * saved since. That goes back in the outbox, ahead of the rest, and everything is pulled again.
 */
export function planRecovery(data: Data, gaps: readonly VersionGap[]): Patch {
  const lost = COLLECTION_NAMES.flatMap(collection =>
    [...data.records[collection].values()]
      .filter(({version}) => gaps.some(gap => version > gap.keptThrough && version < gap.resumedAt))
      .map((record): Change => ({collection, id: record.id, version: record.version, record})),
  );
  const waiting = new Set(data.outbox.map(refKey));
  const lostDocuments = new Set(
    lost.filter(each => each.collection === 'documents').map(each => each.id),
  );
  const resent = lost
    .filter(change => !waiting.has(refKey(change)))
    .filter(change => COLLECTIONS[change.collection].writes.some(write => write === 'save'))
    .map(({collection, id, version, record}): Pending => {
      // A lock that went up first would refuse the rest of its year.
      const content = schemaOf(collection).parse({...record, locked: false});
      return {collection, id, key: uuid(), order: 0, basedOn: version, record: content};
    });

  const isFoundation = ({collection}: Pending) =>
    collection === 'profiles' || collection === 'accounts';
  const all = [...resent, ...data.outbox];
  const queued = [...all.filter(isFoundation), ...all.filter(each => !isFoundation(each))].map(
    (pending, order) => {
      const {record, problem} = pending;
      const next = {...pending, order, problem: problem?.kind === 'conflict' ? problem : undefined};
      const orphaned =
        record && 'documentId' in record && lostDocuments.has(record.documentId ?? '');
      return orphaned ? withoutDocument(next) : next;
    },
  );
  return {
    changes: lost.map(change => ({...change, record: null})),
    dropped: data.outbox,
    queued,
    marks: {
      cursor: 0,
      complete: false,
      recoveredThrough: Math.max(...gaps.map(gap => gap.resumedAt)),
    },
  };
}
