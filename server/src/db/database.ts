import pg from 'pg';
import type {Logger} from 'pino';

/** Runs parameterised SQL, on the pool or inside a transaction. */
export type Sql = {
  rows<Row = Record<string, unknown>>(text: string, values?: readonly unknown[]): Promise<Row[]>;
};

export type Database = Sql & {
  pool: pg.Pool;
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Reads that must agree with each other: all see the same moment. */
  snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
};

const CONNECT_TIMEOUT_MS = 10_000;

function typeParsers(): pg.TypeOverrides {
  const {INT8, DATE, TIMESTAMPTZ} = pg.types.builtins;
  const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  // By default a date becomes local midnight, which in Japan serialises as the day before.
  types.setTypeParser(DATE, date => date);
  types.setTypeParser(TIMESTAMPTZ, instant => parseInstant(instant).toISOString());
  return types;
}

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  return {rows: async (text, values = []) => (await client.query(text, [...values])).rows};
}

export function openDatabase(url: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    types: typeParsers(),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A dropped connection fails the query that was using it. Unheard, it would end the process.
  const noteDrop = (err: Error) => log.warn({err}, 'database connection lost');
  pool.on('error', noteDrop);
  pool.on('connect', client => client.on('error', noteDrop));

  async function within<T>(begin: string, work: (sql: Sql) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    let broken = false;
    try {
      await client.query(begin);
      const result = await work(sqlOn(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    ...sqlOn(pool),
    pool,
    transaction: work => within('BEGIN', work),
    snapshot: work => within('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work),
    close: () => pool.end(),
  };
}
