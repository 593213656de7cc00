import type {Services} from '../services';

type Place = {table: string; column: string};

const sealedColumns = ({db}: Services) =>
  db.rows<Place>(
    `SELECT quote_ident(table_name) AS table, quote_ident(column_name) AS column
     FROM information_schema.columns
     WHERE table_schema = current_schema() AND column_name LIKE 'sealed%'`,
  );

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

/** Seals every stored value under the current secret, and counts them. */
export async function reseal(services: Services): Promise<number> {
  let count = 0;
  for (const place of await sealedColumns(services)) {
    count += await resealColumn(services, place);
  }
  return count;
}

/** A process with the wrong secret would seal new data that the right one could not open. */
export async function opensStoredData(services: Services): Promise<boolean> {
  const oneFromEach = (await sealedColumns(services)).map(
    ({table, column}) =>
      `(SELECT user_id AS id, ${column} AS sealed FROM ${table} WHERE ${column} IS NOT NULL LIMIT 1)`,
  );
  const samples = await services.db.rows<{id: string; sealed: Buffer}>(
    oneFromEach.join(' UNION ALL '),
  );
  try {
    samples.forEach(({id, sealed}) => services.secrets.open(id, sealed));
    return true;
  } catch {
    return false;
  }
}
