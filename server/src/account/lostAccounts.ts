import type {Sql} from '../db/database';

/** An id is random, so its hash says nothing to anyone who does not hold the id already. */
export async function noteDeleted(sql: Sql, userId: string): Promise<void> {
  await sql.rows(
    'INSERT INTO deleted_accounts VALUES (sha256(uuid_send($1))) ON CONFLICT DO NOTHING',
    [userId],
  );
}

export async function wasEverRestored(sql: Sql): Promise<boolean> {
  return (await sql.rows('SELECT FROM restores LIMIT 1')).length > 0;
}

/** Of an account that is gone: whether a restore took it, and not its owner. */
export async function wasLost(sql: Sql, userId: string): Promise<boolean> {
  const [deleted] = await sql.rows(
    'SELECT FROM deleted_accounts WHERE id_hash = sha256(uuid_send($1))',
    [userId],
  );
  return !deleted && wasEverRestored(sql);
}
