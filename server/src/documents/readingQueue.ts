import type {Sql} from '../db/database';
import type {Services} from '../services';
import {enqueue} from '../support/jobs';
import type {Write} from '../sync/write';

export type ReadingJob = {userId: string; id: string};

/** graphile-worker keeps a priority in a smallint. */
const LAST_PRIORITY = 32_767;
/** Short, since someone is watching the progress. */
const REREAD_DELAY_MS = 1000;

/** Users take turns: one user's first paper is read before another's fiftieth. */
function queue(sql: Sql, job: ReadingJob, papersAhead: number, delayMs = 0): Promise<void> {
  return enqueue(sql, 'readDocument', job, {
    key: `read ${job.userId} ${job.id}`,
    priority: Math.min(papersAhead, LAST_PRIORITY),
    delayMs,
  });
}

export async function queueReading({sql, userId}: Write, id: string): Promise<void> {
  const [unread] = await sql.rows<{count: number}>(
    `SELECT count(*) FROM documents WHERE user_id = $1 AND extract_status = 'pending'`,
    [userId],
  );
  await queue(sql, {userId, id}, unread!.count);
}

export function queueRereading(sql: Sql, job: ReadingJob): Promise<void> {
  return queue(sql, job, 0, REREAD_DELAY_MS);
}

/**
 * Queues every unread document again, since the jobs of a killed worker stay locked for four hours.
 * The new job replaces one that waits, and does nothing beside one that is still alive.
 */
export async function resumeReadings({db}: Services): Promise<void> {
  const unread = await db.rows<ReadingJob & {ahead: number}>(
    `SELECT user_id AS "userId", id,
       row_number() OVER (PARTITION BY user_id ORDER BY added_at) - 1 AS ahead
     FROM documents WHERE extract_status = 'pending'`,
  );
  for (const {ahead, ...job} of unread) {
    await queue(db, job, ahead);
  }
}
