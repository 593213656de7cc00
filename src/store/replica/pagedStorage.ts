import {chunk} from '@choba/core/lists';
import type {Storage} from '../../services/device';

/**
 * In UTF-16 units. Far below Android's 2 MB for one value, quick to rewrite on every save, and under
 * the 64 KB past which a browser reads a value three times as slowly.
 */
const PAGE_SIZE = 30_000;
/** `getMany` binds all its keys in one SQL statement. */
const KEYS_PER_CALL = 200;

export type Items = ReadonlyMap<string, unknown>;
type Page = Map<string, unknown>;

export type PagedStorage = {
  /** What was stored when it was opened. */
  items: Items;
  /** Stores all of the changes or none; null removes an item. One call at a time. */
  write(changes: Items): Promise<void>;
};

/** As pairs, which parse far quicker than an object with a hundred keys that no other has. */
const jsonOf = (page: Page) => JSON.stringify([...page]);

export async function removeStored(storage: Storage, prefix: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  // Emptied in one step first, so that a failure half way cannot leave part of the books behind.
  await storage.setMany(Object.fromEntries(keys.map(key => [key, jsonOf(new Map())])));
  for (const some of chunk(keys, KEYS_PER_CALL)) {
    await storage.removeMany(some);
  }
}

async function readPages(storage: Storage, prefix: string): Promise<Map<string, Page>> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  const pages = new Map<string, Page>();
  for (const some of chunk(keys, KEYS_PER_CALL)) {
    for (const [key, json] of Object.entries(await storage.getMany(some))) {
      if (json === null) {
        throw new Error('A stored page could not be read');
      }
      pages.set(key, new Map(JSON.parse(json)));
    }
  }
  return pages;
}

function split(page: Page): Page[] {
  const parts: Page[] = [];
  let room = 0;
  for (const [name, value] of page) {
    const size = name.length + JSON.stringify(value).length;
    if (size > room) {
      parts.push(new Map());
      // Leaves space for edits, which would otherwise split the page again.
      room = PAGE_SIZE * 0.9;
    }
    parts.at(-1)!.set(name, value);
    room -= size;
  }
  return parts;
}

/**
 * Many small items, packed into a few values of bounded size. An item's name is `group/rest`, and
 * each group has pages of its own. There is no way to write without having read successfully.
 */
export async function openPagedStorage(storage: Storage, prefix: string): Promise<PagedStorage> {
  const pages = await readPages(storage, prefix);
  const items = new Map<string, unknown>();
  const homes = new Map<string, string>();
  /** Each group's highest page number: the page that takes new items. */
  const tails = new Map<string, number>();
  /** Pages of a write that failed. It may have landed after all, so they are written again. */
  const doubtful = new Set<string>();

  for (const [key, page] of pages) {
    const [group = '', number] = key.slice(prefix.length).split('/');
    tails.set(group, Math.max(tails.get(group) ?? 0, Number(number)));
    page.forEach((value, name) => {
      items.set(name, value);
      homes.set(name, key);
    });
  }

  function tailFor(name: string, step = 0): string {
    const group = name.slice(0, name.indexOf('/'));
    tails.set(group, (tails.get(group) ?? 0) + step);
    return `${prefix}${group}/${tails.get(group)}`;
  }

  async function write(changes: Items): Promise<void> {
    const drafts = new Map([...doubtful].map(key => [key, new Map(pages.get(key))]));
    for (const [name, value] of changes) {
      const key = homes.get(name) ?? tailFor(name);
      const draft = drafts.get(key) ?? new Map(pages.get(key));
      drafts.set(key, draft);
      if (value === null) {
        draft.delete(name);
      } else {
        draft.set(name, value);
      }
    }
    if (drafts.size === 0) {
      return;
    }
    const values: Record<string, string> = {};
    for (const [key, draft] of [...drafts]) {
      values[key] = jsonOf(draft);
      if (values[key].length > PAGE_SIZE) {
        split(draft).forEach((part, n) => {
          const partKey = n === 0 ? key : tailFor(key.slice(prefix.length), 1);
          drafts.set(partKey, part);
          values[partKey] = jsonOf(part);
        });
      }
    }

    drafts.forEach((_, key) => doubtful.add(key));
    await storage.setMany(values);
    doubtful.clear();
    changes.forEach((_, name) => homes.delete(name));
    for (const [key, page] of drafts) {
      pages.set(key, page);
      page.forEach((_, name) => homes.set(name, key));
    }
  }

  return {items, write};
}
