import type {Sql} from '../db/database';

type JobOptions = {
  delayMs?: number;
  maxAttempts?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
};

/** Queues a job in the caller's transaction, so that it commits or rolls back with the data. */
export async function enqueue(
  sql: Sql,
  task: string,
  payload: object,
  {delayMs = 0, maxAttempts, key, priority}: JobOptions = {},
): Promise<void> {
  await sql.rows(
    `SELECT FROM graphile_worker.add_job($1, $2::json,
       run_at => now() + $3 * interval '1 millisecond', max_attempts => $4, job_key => $5,
       priority => $6)`,
    [task, JSON.stringify(payload), delayMs, maxAttempts, key, priority],
  );
}
