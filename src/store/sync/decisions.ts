import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {v4 as uuid} from 'uuid';
import {type Data, type Patch, type Pending, type RecordRef, refKey} from '../replica/data';

const STILL_USED = text(
  'この勘定科目を使う未送信の記録があります。先にそちらを直すか破棄してください',
  'Unsent records use this account. Change or discard them first',
);

function pendingFor(data: Data, ref: RecordRef): Pending[] {
  return data.outbox.filter(pending => refKey(pending) === refKey(ref));
}

/** Tries a refused change again, or in a conflict, puts the user's copy over the other. */
export function planResend(data: Data, ref: RecordRef): Patch {
  const dropped = pendingFor(data, ref).filter(pending => pending.problem);
  const queued = dropped.map(({problem, ...pending}) =>
    problem?.kind === 'conflict'
      ? {...pending, key: uuid(), basedOn: problem.theirs.version}
      : pending,
  );
  return {dropped, queued};
}

/** Gives up this device's unsent changes to one record, which returns to the server's copy. */
export function planDiscard(data: Data, ref: RecordRef): Patch {
  const own = pendingFor(data, ref);
  const vanishes = !data.records[ref.collection].has(ref.id);
  const users = data.outbox.filter(
    pending =>
      vanishes && !own.includes(pending) && JSON.stringify(pending.record).includes(`"${ref.id}"`),
  );
  if (ref.collection === 'accounts' && users.length > 0) {
    throw new Refusal('invalid', STILL_USED);
  }
  if (ref.collection !== 'documents') {
    return {dropped: own};
  }
  return {dropped: [...own, ...users], queued: users.map(withoutDocument)};
}

export function withoutDocument({problem, ...pending}: Pending): Pending {
  const record = {...pending.record, documentId: null} as Pending['record'];
  return {
    ...pending,
    key: uuid(),
    record,
    problem: problem?.kind === 'conflict' ? problem : undefined,
  };
}
