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
): ReadonlyMap<string, Local<C>> {
  if (pending.length === 0) {
    return records;
  }
  const view = new Map(records);
  for (const change of pending) {
    const record = shown<C>(change);
    if (record) {
      view.set(change.id, record);
    } else {
      view.delete(change.id);
    }
  }
  return view;
}

export function localRecord<C extends Collection>(
  data: Data,
  collection: C,
  id: string,
): Local<C> | undefined {
  const latest = data.outbox.findLast(each => each.id === id && each.collection === collection);
  return latest ? shown<C>(latest) : data.records[collection].get(id);
}
