import type {Collection} from '@choba/core/api/collections';
import type {Stored} from '@choba/core/api/sync';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import type {Storage} from '../../services/device';
import {
  applyPatch,
  type Data,
  EMPTY_DATA,
  type Marks,
  type Patch,
  type Pending,
  refKey,
} from './data';
import {migrate} from './migrations';
import {type Items, openPagedStorage} from './pagedStorage';

export type Replica = {
  data(): Data;
  /** Plans a step on the latest data, stores it, and only then shows it. Steps run in turn. */
  commit(plan: (data: Data) => Patch): Promise<void>;
  /** Waits for the step under way, and refuses later ones. */
  close(): Promise<void>;
};

export const NOT_STORED = text(
  'この端末に保存できませんでした。空き容量を確かめて、もう一度お試しください',
  'This could not be saved on the device. Check its free space and try again',
);

const MARKS = 'meta/marks';

function dataFrom(items: Items): Data {
  const records: Record<string, Map<string, unknown>> = {};
  const queued: Pending[] = [];
  items.forEach((value, name) => {
    const group = name.slice(0, name.indexOf('/'));
    if (group === 'outbox') {
      queued.push(value as Pending);
    } else if (group !== 'meta') {
      (records[group] ??= new Map()).set((value as Stored<Collection>).id, value);
    }
  });
  return applyPatch(
    {...EMPTY_DATA, records: {...EMPTY_DATA.records, ...records}},
    {queued, marks: items.get(MARKS) as Marks | undefined},
  );
}

function itemsFrom({changes, queued, dropped, marks}: Patch): Items {
  const items = new Map<string, unknown>(marks && [[MARKS, marks]]);
  changes?.forEach(change => items.set(refKey(change), change.record));
  dropped?.forEach(pending => items.set(`outbox/${pending.key}`, null));
  queued?.forEach(pending => items.set(`outbox/${pending.key}`, pending));
  return items;
}

export async function openReplica(
  storage: Storage,
  prefix: string,
  onChange: (data: Data) => void = () => {},
): Promise<Replica> {
  const stored = await openPagedStorage(storage, prefix);
  let data = dataFrom(await migrate(stored));
  let idle = Promise.resolve();
  let closed = false;

  async function step(plan: (data: Data) => Patch): Promise<void> {
    const patch = plan(data);
    const items = itemsFrom(patch);
    if (items.size > 0) {
      await stored.write(items).catch(() => Promise.reject(new Refusal('unavailable', NOT_STORED)));
      data = applyPatch(data, patch);
      onChange(data);
    }
  }

  return {
    data: () => data,
    commit(plan) {
      const done = closed
        ? Promise.reject(new Refusal('unavailable', NOT_STORED))
        : idle.then(() => step(plan));
      idle = done.catch(() => {});
      return done;
    },
    close() {
      closed = true;
      return idle;
    },
  };
}
