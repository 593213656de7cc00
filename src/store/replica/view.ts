import type {Collection, RecordOf} from '@choba/core/api/collections';
import {rememberingEach} from '@choba/core/remembering';
import type {Data, Pending} from './data';

/** A record as the user sees it. Saving it back with its `version` lets conflicts be noticed. */
export type Local<C extends Collection> = RecordOf<C> & {version: number};

/** A change always shows as the same object, so that what was worked out from it can be kept. */
const viewOf = rememberingEach(({record, basedOn}: Pending) => ({...record, version: basedOn}));

function shown<C extends Collection>(change: Pending): Local<C> | undefined {
  return change.record ? (viewOf(change) as Local<C>) : undefined;
}

/** What each changed record has become, by its id. A deleted one is undefined. */
export function latestChanges<C extends Collection>(
  pending: readonly Pending[],
): Map<string, Local<C> | undefined> {
  return new Map(pending.map(change => [change.id, shown<C>(change)]));
}

/** One collection's records with its pending changes laid over them. */
export function overlay<C extends Collection>(
  records: ReadonlyMap<string, Local<C>>,
  pending: readonly Pending[],
): Local<C>[] {
  const changed = latestChanges<C>(pending);
  const all: (Local<C> | undefined)[] = [];
  records.forEach((record, id) => all.push(changed.has(id) ? changed.get(id) : record));
  changed.forEach((record, id) => all.push(records.has(id) ? undefined : record));
  return all.filter(record => record !== undefined);
}

export function localRecord<C extends Collection>(
  data: Data,
  collection: C,
  id: string,
): Local<C> | undefined {
  const latest = data.outbox.findLast(each => each.id === id && each.collection === collection);
  return latest ? shown<C>(latest) : data.records[collection].get(id);
}
