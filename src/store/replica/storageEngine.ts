import {type Collection, COLLECTION_NAMES} from '@choba/core/api/collections';
import type {Stored} from '@choba/core/api/sync';
import type {Storage as Engine} from 'redux-persist';
import type {Storage} from '../../services/device';
import {applyPatch, type Data, EMPTY_DATA, type Marks, type Pending} from './data';
import {migrate} from './migrations';
import {type Items, openPagedStorage, removeStored} from './pagedStorage';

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

const byKey = ({outbox}: Data): Items => new Map(outbox.map(pending => [pending.key, pending]));

function changesBetween(before: Data, after: Data): Items {
  const changes = new Map<string, unknown>();
  function compare(group: string, old: Items, next: Items) {
    old.forEach((_, id) => next.has(id) || changes.set(`${group}/${id}`, null));
    next.forEach((value, id) => old.get(id) === value || changes.set(`${group}/${id}`, value));
  }
  for (const name of COLLECTION_NAMES) {
    if (before.records[name] !== after.records[name]) {
      compare(name, before.records[name], after.records[name]);
    }
  }
  if (before.outbox !== after.outbox) {
    compare('outbox', byKey(before), byKey(after));
  }
  return before.marks === after.marks ? changes : changes.set(MARKS, after.marks);
}

/**
 * Where redux-persist keeps a `Data`, unserialised: in pages, of which a write touches only those
 * that differ. It exists only once everything has been read, since redux-persist would answer a
 * failed read by storing its initial state.
 */
export async function openStorageEngine(storage: Storage, prefix: string): Promise<Engine> {
  const pages = await openPagedStorage(storage, prefix);
  let stored = dataFrom(await migrate(pages));
  return {
    getItem: async () => stored,
    async setItem(_key, {records, outbox, marks}: Data) {
      const next = {records, outbox, marks};
      await pages.write(changesBetween(stored, next));
      stored = next;
    },
    removeItem: () => removeStored(storage, prefix),
  };
}
