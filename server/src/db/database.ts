import {createHash} from 'node:crypto';
import pg from 'pg';
import type {Logger} from 'pino';

type Statement = string | {name: string; text: string};

/**
 * Runs parameterised SQL, on the pool or inside a transaction. There, statements given to
 * `Promise.all` are sent at once and run in order. Give it single statements only: a longer chain
 * could go on after another's failure has ended the transaction.
 */
export type Sql = {
  rows<Row = Record<string, unknown>>(
    statement: Statement,
    values?: readonly unknown[],
  ): Promise<Row[]>;
};

export type Database = Sql & {
  pool: pg.Pool;
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Reads that must agree with each other: all see the same moment. */
  snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
};

/** The connection failed and the statement is not at fault, so the same request may work later. */
export class DatabaseUnavailable extends Error {
  override readonly name = 'DatabaseUnavailable';
  readonly code: string | undefined;

  constructor(cause: Error & {code?: string}) {
    super(cause.message, {cause});
    this.code = cause.code;
  }
}

const CONNECT_TIMEOUT_MS = 10_000;
/** Frees the locks of a process whose machine vanished without closing its connections. */
const IDLE_TRANSACTION_MS = 10 * 60_000;
/** The SQLSTATE classes of a broken connection, exhausted resources and a shutdown. */
const SERVER_TROUBLE = /^(08|53|57P)/;

/**
 * A statement that each connection plans once. Keep it for those that every request runs and that
 * have one sensible plan: a plan made while a table was small is kept as it grows.
 */
export function prepared(text: string): Statement {
  return {name: createHash('sha256').update(text).digest('base64url'), text};
}

function rethrow(error: Error): never {
  const blamesStatement =
    error instanceof pg.DatabaseError && !SERVER_TROUBLE.test(error.code ?? '');
  throw blamesStatement || error instanceof TypeError ? error : new DatabaseUnavailable(error);
}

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
  return {
    async rows(statement, values = []) {
      const query = typeof statement === 'string' ? {text: statement} : statement;
      return (await client.query({...query, values: [...values]}).catch(rethrow)).rows;
    },
  };
}

export function openDatabase(url: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    types: typeParsers(),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
    keepAlive: true,
    pipeline: true,
  });
  // A dropped connection fails the query that was using it. Unheard, it would end the process.
  const noteDrop = (err: Error) => log.warn({err}, 'database connection lost');
  pool.on('error', noteDrop);
  pool.on('connect', client => client.on('error', noteDrop));

  async function within<T>(begin: string, work: (sql: Sql) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch(rethrow);
    let broken = false;
    try {
      await client.query(begin).catch(rethrow);
      const result = await work(sqlOn(client));
      // After a failed statement PostgreSQL answers COMMIT with ROLLBACK, and reports no error.
      const {command} = await client.query('COMMIT').catch(rethrow);
      if (command !== 'COMMIT') {
        throw new Error('The transaction was rolled back');
      }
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
