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
  const found: Record<string, string[]> = {};
  for (const {name} of tables) {
    const rows = await sql.rows<{whole: string}>(
      `SELECT held::text AS whole FROM ${name} AS held WHERE held::text LIKE ANY($1) ORDER BY 1`,
      [strings.map(string => `%${string}%`)],
    );
    found[name] = rows.map(row => row.whole);
  }
  return found;
}
