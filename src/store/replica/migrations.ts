import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import type {Items, PagedStorage} from './pagedStorage';

/** Gives the items that change from one format to the next; null removes one. */
type Migration = (items: Items) => Items;

/** The first entry takes format 1 to 2, and so on. A change to a stored record's shape adds one. */
const MIGRATIONS: readonly Migration[] = [];

const FORMAT = 'meta/format';
const TOO_NEW = text(
  'この端末のデータは新しい版の帳場で保存されています。アプリを更新してください',
  'The data on this device is from a newer Choba. Update the app',
);

/** Brings stored items up to the current format in one write, so a failure leaves the old one whole. */
export async function migrate(stored: PagedStorage, migrations = MIGRATIONS): Promise<Items> {
  const current = migrations.length + 1;
  const found = stored.items.get(FORMAT) as number | undefined;
  if (found === current) {
    return stored.items;
  }
  if (found !== undefined && found > current) {
    throw new Refusal('unavailable', TOO_NEW);
  }
  const changes = new Map<string, unknown>([[FORMAT, current]]);
  const migrated = () =>
    new Map([...new Map([...stored.items, ...changes])].filter(([, value]) => value !== null));
  for (const step of migrations.slice((found ?? current) - 1)) {
    step(migrated()).forEach((value, name) => changes.set(name, value));
  }
  await stored.write(changes);
  return migrated();
}
