import type {Sql} from '../db/database';

type JobOptions = {
  delayMs?: number;
  maxAttempts?: number;
  /** A waiting job with the same key is replaced, whoever's it is. */
  key?: string;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
};

/**
 * Queues a job in the caller's transaction, so that it commits or rolls back with the data. It
 * queues nothing for an account that has been deleted, or is being deleted.
 */
export async function enqueue<Payload extends {userId: string}>(
  sql: Sql,
  task: string,
  payload: Payload,
  {delayMs = 0, maxAttempts, key, priority}: JobOptions = {},
): Promise<void> {
  // The queue's public view has no payloads, so a flag says whose job it is.
  await sql.rows(
    `WITH owner AS MATERIALIZED (SELECT id FROM users WHERE id = $7 FOR KEY SHARE)
     SELECT FROM owner, graphile_worker.add_job($1, $2::json,
       run_at => now() + $3 * interval '1 millisecond', max_attempts => $4, job_key => $5,
       priority => $6, flags => ARRAY[owner.id::text])`,
    [task, JSON.stringify(payload), delayMs, maxAttempts, key, priority, payload.userId],
  );
}

/** Drops a user's waiting jobs. One that is already running ends by itself. */
export async function cancelJobsOf(sql: Sql, userId: string): Promise<void> {
  await sql.rows(
    `SELECT FROM graphile_worker.complete_jobs(
       array(SELECT id FROM graphile_worker.jobs WHERE flags ? $1))`,
    [userId],
  );
}

/** The queue would keep a job that has run out of attempts for ever, and its user's id with it. */
export async function forgetSpentJobs(sql: Sql): Promise<void> {
  await sql.rows(
    `SELECT FROM graphile_worker.complete_jobs(
       array(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`,
  );
}
