import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {v4 as uuid} from 'uuid';
import {type Data, type Patch, type Pending, type RecordRef, refKey} from '../replica/data';
import {knownPart, withUnknownFields} from './unknownFields';

const ACCOUNT_IN_USE = text(
  'この勘定科目を使う未送信の記録があります。先にそちらを直すか破棄してください',
  'Unsent records use this account. Change or discard them first',
);
const YEAR_IN_USE = text(
  'この年分には未送信の記録があります。先にそちらを破棄してください',
  'This year has unsent records. Discard them first',
);

/** Tries refused changes again, or in a conflict, puts the user's copy over the other. */
export function planResend(data: Data, refs: readonly RecordRef[]): Patch {
  const chosen = new Set(refs.map(refKey));
  const dropped = data.outbox.filter(pending => pending.problem && chosen.has(refKey(pending)));
  const end = data.outbox.at(-1)?.order ?? 0;
  const queued = dropped.map(({problem, ...pending}, n): Pending => {
    // Last in the queue, and so behind whatever the user did to remove the cause.
    const again = {...pending, order: end + 1 + n};
    if (problem?.kind !== 'conflict') {
      return again;
    }
    const {collection, record} = pending;
    const {theirs} = problem;
    return {
      ...again,
      key: uuid(),
      basedOn: theirs.version,
      record: record && withUnknownFields(collection, knownPart(collection, record), theirs.record),
    };
  });
  return {dropped, queued};
}

function refersTo({record}: Pending, {collection, id}: RecordRef): boolean {
  return collection === 'profiles'
    ? record !== null && 'taxYear' in record && record.taxYear === Number(id)
    : JSON.stringify(record).includes(`"${id}"`);
}

function withoutDocument({problem, ...pending}: Pending): Pending {
  return {
    ...pending,
    key: uuid(),
    record: {...pending.record, documentId: null} as Pending['record'],
    problem: problem?.kind === 'conflict' ? problem : undefined,
  };
}

/**
 * Gives up this device's unsent changes to one record, which returns to the server's copy. What was
 * deleted in its favour comes back.
 */
export function planDiscard(data: Data, ref: RecordRef): Patch {
  const own = data.outbox.filter(pending => refKey(pending) === refKey(ref));
  const vanishes = !data.records[ref.collection].has(ref.id);
  const users = data.outbox.filter(
    pending => vanishes && !own.includes(pending) && refersTo(pending, ref),
  );
  if (ref.collection === 'documents') {
    return {dropped: [...own, ...users], queued: users.map(withoutDocument)};
  }
  if (users.length > 0 && (ref.collection === 'accounts' || ref.collection === 'profiles')) {
    throw new Refusal('invalid', ref.collection === 'accounts' ? ACCOUNT_IN_USE : YEAR_IN_USE);
  }
  const replaced = data.outbox.filter(({replacedBy}) => replacedBy?.includes(refKey(ref)));
  return {dropped: [...own, ...replaced]};
}
