import type {Collection, RecordOf} from '@choba/core/api/collections';
import type {Data, Pending} from './data';

/** A record as the user sees it. Saving it back with its `version` lets conflicts be noticed. */
export type Local<C extends Collection> = RecordOf<C> & {version: number};

/** A change always shows as the same object, so that what was worked out from it can be kept. */
const views = new WeakMap<Pending, object>();

function shown<C extends Collection>(change: Pending): Local<C> | undefined {
  if (change.record && !views.has(change)) {
    views.set(change, {...change.record, version: change.basedOn});
  }
  return views.get(change) as Local<C> | undefined;
}

/** One collection's records with its pending changes laid over them. */
export function overlay<C extends Collection>(
  records: ReadonlyMap<string, Local<C>>,
  pending: readonly Pending[],
): Local<C>[] {
  const changed = new Map(pending.map(change => [change.id, shown<C>(change)]));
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
