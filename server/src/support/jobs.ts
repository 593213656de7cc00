import {randomUUID} from 'node:crypto';
import type {Sql} from '../db/database';

type JobOptions = {
  delayMs?: number;
  maxAttempts?: number;
  /** A waiting job with the same key is replaced. It holds the user's id, for `cancelJobsOf`. */
  key?: string;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
};

/** Queues a job in the caller's transaction, so that it commits or rolls back with the data. */
export async function enqueue<Payload extends {userId: string}>(
  sql: Sql,
  task: string,
  payload: Payload,
  {delayMs = 0, maxAttempts, key = `${payload.userId} ${randomUUID()}`, priority}: JobOptions = {},
): Promise<void> {
  await sql.rows(
    `SELECT FROM graphile_worker.add_job($1, $2::json,
       run_at => now() + $3 * interval '1 millisecond', max_attempts => $4, job_key => $5,
       priority => $6)`,
    [task, JSON.stringify(payload), delayMs, maxAttempts, key, priority],
  );
}

/** Drops a user's waiting jobs. One that is already running ends by itself. */
export async function cancelJobsOf(sql: Sql, userId: string): Promise<void> {
  await sql.rows(
    `SELECT FROM graphile_worker.complete_jobs(
       array(SELECT id FROM graphile_worker.jobs WHERE strpos(key, $1) > 0))`,
    [userId],
  );
}
