import {type Collection, COLLECTION_NAMES, COLLECTIONS} from '@choba/core/api/collections';
import {type Change, type ChangePage, NEW_RECORD, type VersionGap} from '@choba/core/api/sync';
import {sortBy} from '@choba/core/lists';
import {v4 as uuid} from 'uuid';
import type {Api} from '../../services/api';
import type {DocumentFiles} from '../documentFiles';
import {
  type Data,
  isRefused,
  type Patch,
  type Pending,
  type RecordRef,
  refKey,
} from '../replica/data';
import type {Replica} from '../replica/replica';
import {withoutStamp} from './unknownFields';

// After the server was restored from a backup, a device may hold the only trace of what was done since.

/** What other records refer to. */
const SENT_FIRST: readonly Collection[] = ['profiles', 'accounts', 'documents'];

const allowing = (write: string) =>
  COLLECTION_NAMES.filter(name => COLLECTIONS[name].writes.some(each => each === write));
const GIVEN_BACK: readonly Collection[] = [...allowing('save'), 'submissions'];
const DELETABLE = allowing('delete');

function heldIn({records}: Data): Change[] {
  return COLLECTION_NAMES.flatMap(collection =>
    Array.from<NonNullable<Change['record']>, Change>(records[collection].values(), record => ({
      collection,
      id: record.id,
      version: record.version,
      record,
    })),
  );
}

function pendingOf({collection, id, version, record}: Change): Pending {
  // The server takes a submission only as a new record.
  const basedOn = collection === 'submissions' ? NEW_RECORD : version;
  return {collection, id, key: uuid(), order: 0, basedOn, record: record && withoutStamp(record)};
}

const isLock = ({record}: Pending) => record !== null && 'locked' in record && record.locked;

/** The outbox with those changes made again, in an order that the server can take. */
function outboxWith(
  {outbox}: Data,
  changes: readonly Change[],
  filesHeld: ReadonlySet<string>,
): Pending[] {
  const waiting = new Set(outbox.map(refKey));
  const canSave = ({collection, id}: RecordRef) =>
    collection === 'documents' ? filesHeld.has(id) : GIVEN_BACK.includes(collection);
  const again = changes
    .filter(change => (!change.record || canSave(change)) && !waiting.has(refKey(change)))
    .map(pendingOf);
  // A lock would refuse the rest of its year, so the year goes up open and is locked at the end.
  const opened = again.map(pending =>
    isLock(pending)
      ? ({...pending, key: uuid(), record: {...pending.record, locked: false}} as Pending)
      : pending,
  );
  function turnOf({collection, record}: Pending): number {
    if (SENT_FIRST.includes(collection)) {
      return record ? 0 : 2;
    }
    return collection === 'submissions' ? 3 : 1;
  }
  return [...sortBy([...opened, ...outbox], turnOf), ...again.filter(isLock)];
}

/** Queues what the gaps swallowed, and `deletions`, and has everything pulled again. */
export function planRecovery(
  data: Data,
  gaps: readonly VersionGap[],
  filesHeld: ReadonlySet<string>,
  deletions: readonly Change[],
): Patch {
  const lost = heldIn(data).filter(({version}) =>
    gaps.some(gap => version > gap.keptThrough && version < gap.resumedAt),
  );
  return {
    changes: lost.map(change => ({...change, record: null})),
    dropped: data.outbox,
    queued: outboxWith(data, [...lost, ...deletions], filesHeld).map((pending, order) => ({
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

/** Queues all that the device holds of an account that was lost whole, for the one that replaces it. */
export function planAdoption({outbox}: Data, lost: Data, filesHeld: ReadonlySet<string>): Patch {
  const end = outbox.at(-1)?.order ?? 0;
  return {
    queued: outboxWith(lost, heldIn(lost), filesHeld).map((pending, n) => ({
      ...pending,
      order: end + 1 + n,
      basedOn: NEW_RECORD,
      problem: undefined,
    })),
  };
}

/** The device has seen every record up to its cursor, so one that it lacks has been deleted since. */
async function lostDeletions(
  {records, marks}: Data,
  api: Api,
  gaps: readonly VersionGap[],
): Promise<Change[]> {
  // Not so if it last caught up with an older backup than this one, which had fewer records.
  const sameHistory = [0, ...gaps.map(gap => gap.resumedAt)].includes(marks.recoveredThrough);
  const deletions: Change[] = [];
  for (let after = 0, more = marks.complete && sameHistory; more;) {
    const page = await api.get<ChangePage>('/sync', {after});
    for (const {collection, id, version, record} of page.changes) {
      const wasSeen = record && version <= marks.cursor && DELETABLE.includes(collection);
      if (wasSeen && !records[collection].has(id)) {
        deletions.push({collection, id, version, record: null});
      }
    }
    after = page.cursor;
    more = page.remaining > 0 && after < marks.cursor;
  }
  return deletions;
}

export async function recover(
  replica: Replica,
  api: Api,
  files: DocumentFiles,
  gaps: readonly VersionGap[],
): Promise<void> {
  const deletions = await lostDeletions(replica.data(), api, gaps);
  const filesHeld = new Set(await files.held());
  await replica.commit(data => planRecovery(data, gaps, filesHeld, deletions));
}
