import {fileURLToPath} from 'node:url';
import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import type {Logger} from 'pino';
import {jobLogger} from '../support/log';
import type {Database} from './database';

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export async function migrate(db: Database, log: Logger): Promise<void> {
  const client = await db.pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('choba migrations'))");
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: message => log.debug(message),
    });
    await runMigrations({pgPool: db.pool, logger: jobLogger(log)});
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
