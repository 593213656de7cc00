import {groupBy} from '@choba/core/lists';
import {refuseField} from '@choba/core/refusal';
import {FILER_ID, WORKER_ID_PREFIX} from '@choba/core/return/myNumber';
import {text} from '@choba/core/text';
import type {Secrets} from '../support/secrets';
import {tableStore} from '../sync/tableStore';
import {putRecords, type RecordStore, removeRecords, type Scope, type Write} from '../sync/write';

const NOT_ON_RETURN = text('この人は申告書に載っていません', 'This person is not on the return');
const SHARED = text(
  '同じ番号がほかの人にも入力されています',
  'The same number is entered for someone else',
);

/** Devices learn only whose number is held. `saveMyNumbers` writes the rows themselves. */
export const numberHolderStore: RecordStore<'numberHolders'> = {
  ...tableStore('numberHolders', 'my_numbers'),
  upsert: async () => {},
};

/** The whole numbers by each person's id, for the e-Tax data. Anything shown takes `maskMyNumber`. */
export async function readMyNumbers(
  {sql, userId}: Scope,
  secrets: Secrets,
): Promise<Map<string, string>> {
  const rows = await sql.rows<{id: string; sealed: Buffer}>(
    'SELECT id, sealed FROM my_numbers WHERE user_id = $1',
    [userId],
  );
  return new Map(rows.map(({id, sealed}) => [id, secrets.open(userId, sealed).toString()]));
}

/** `holderIds` are the people on the return that the numbers were entered for. */
export async function saveMyNumbers(
  write: Write,
  secrets: Secrets,
  holderIds: readonly string[],
  numbers: ReadonlyMap<string, string>,
): Promise<void> {
  const held = await readMyNumbers(write, secrets);
  const byNumber = groupBy(holderIds, id => numbers.get(id) ?? held.get(id));
  for (const [id, number] of numbers) {
    if (!holderIds.includes(id)) {
      throw refuseField(`numbers.${id}`, NOT_ON_RETURN);
    }
    if (byNumber.get(number)?.length !== 1) {
      throw refuseField(`numbers.${id}`, SHARED);
    }
    await write.sql.rows(
      `INSERT INTO my_numbers (user_id, id, sealed) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, id) DO UPDATE SET sealed = excluded.sealed`,
      [write.userId, id, secrets.seal(write.userId, number)],
    );
    await putRecords(write, numberHolderStore, [{id}]);
  }
}

/** A number is kept no longer than some year's return or books name its holder. */
export async function forgetUnneededNumbers(write: Write): Promise<void> {
  const unneeded = await write.sql.rows<{id: string}>(
    `SELECT id FROM my_numbers held
     WHERE user_id = $1 AND id <> $2
       AND NOT EXISTS (
         SELECT FROM tax_returns
         WHERE user_id = $1 AND (
           spouse ->> 'id' = held.id OR
           relatives @> jsonb_build_array(jsonb_build_object('id', held.id))
         )
       )
       AND NOT EXISTS (
         SELECT FROM year_ends, jsonb_array_elements(family_workers) AS worker
         WHERE user_id = $1 AND starts_with(held.id, $3 || (worker ->> 'birthDate'))
       )`,
    [write.userId, FILER_ID, WORKER_ID_PREFIX],
  );
  if (unneeded.length > 0) {
    const ids = unneeded.map(({id}) => id);
    await removeRecords(write, numberHolderStore, ids);
  }
}
