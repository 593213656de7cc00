import type {Sql} from '@choba/server/db/database';

/** Every table in the database, the job queue's too, with its rows that hold any of those strings. */
export async function rowsMentioning(
  sql: Sql,
  ...strings: string[]
): Promise<Record<string, string[]>> {
  const tables = await sql.rows<{name: string}>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const columns = tables.map(
    ({name}) =>
      `array(SELECT held::text FROM ${name} AS held WHERE held::text LIKE ANY($1) ORDER BY 1) AS "${name}"`,
  );
  const patterns = strings.map(string => `%${string}%`);
  const [found] = await sql.rows<Record<string, string[]>>(`SELECT ${columns}`, [patterns]);
  return found!;
}
