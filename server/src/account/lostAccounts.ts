import type {Sql} from '../db/database';

const hashOf = (words: string) => `sha256(convert_to(${words}, 'UTF8'))`;

/**
 * An id is random, so its hash says nothing to anyone who does not hold the id already. That of the
 * account which this one replaced is hashed with the address, since only a device vouched for it.
 */
export async function noteDeleted(sql: Sql, userId: string): Promise<void> {
  await sql.rows(
    `INSERT INTO deleted_accounts
     SELECT ${hashOf('$1::uuid::text')}
     UNION SELECT ${hashOf('replaces || email')} FROM users WHERE id = $1 AND replaces IS NOT NULL
     ON CONFLICT DO NOTHING`,
    [userId],
  );
}

export async function wasEverRestored(sql: Sql): Promise<boolean> {
  return (await sql.rows('SELECT FROM restores LIMIT 1')).length > 0;
}

/** Puts an account in the place of an earlier one, if a restore took that one and not its owner. */
export async function replaceIfLost(sql: Sql, userId: string, earlierId: string): Promise<boolean> {
  const replacing = await sql.rows(
    `UPDATE users SET replaces = $2::uuid
     WHERE id = $1 AND EXISTS (SELECT FROM restores) AND NOT EXISTS (
       SELECT FROM deleted_accounts
       WHERE id_hash IN (${hashOf('$2::uuid::text')}, ${hashOf('$2::uuid || email')}))
     RETURNING id`,
    [userId, earlierId],
  );
  return replacing.length > 0;
}
