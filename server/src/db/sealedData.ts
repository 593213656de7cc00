import type {Services} from '../services';

type Place = {table: string; column: string};

async function resealColumn({db, secrets}: Services, {table, column}: Place): Promise<number> {
  let count = 0;
  const owners = await db.rows<{id: string}>(`SELECT DISTINCT user_id AS id FROM ${table}`);
  for (const {id} of owners) {
    const rows = await db.rows<{sealed: Buffer}>(
      `SELECT ${column} AS sealed FROM ${table} WHERE user_id = $1 AND ${column} IS NOT NULL`,
      [id],
    );
    for (const {sealed} of rows) {
      // A value that a running process has replaced meanwhile no longer matches, and stays.
      await db.rows(`UPDATE ${table} SET ${column} = $3 WHERE user_id = $1 AND ${column} = $2`, [
        id,
        sealed,
        secrets.seal(id, secrets.open(id, sealed)),
      ]);
    }
    count += rows.length;
  }
  return count;
}

/** Seals the values of every column named `sealed…` under the current secret, and counts them. */
export async function reseal(services: Services): Promise<number> {
  const places = await services.db.rows<Place>(
    `SELECT quote_ident(table_name) AS table, quote_ident(column_name) AS column
     FROM information_schema.columns
     WHERE table_schema = current_schema() AND column_name LIKE 'sealed%'`,
  );
  let count = 0;
  for (const place of places) {
    count += await resealColumn(services, place);
  }
  return count;
}

/** A process with the wrong secret would seal new data that the right one could not open. */
export async function opensStoredData({db, secrets}: Services): Promise<boolean> {
  const sample = await db.rows<{userId: string; sealed: Buffer}>(
    'SELECT user_id AS "userId", sealed FROM my_numbers ORDER BY user_id, id LIMIT 1',
  );
  try {
    sample.forEach(({userId, sealed}) => secrets.open(userId, sealed));
    return true;
  } catch {
    return false;
  }
}
