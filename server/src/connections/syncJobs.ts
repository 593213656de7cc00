import type {SyncResult} from '@choba/core/api/connections';
import {Refusal} from '@choba/core/refusal';
import type {Services} from '../services';
import {enqueue} from '../support/jobs';
import {type Deadline, deadlineIn, noAnswer} from './aggregator';
import {syncConnection, type SyncTarget} from './syncConnection';

/** A call begun at the last moment may take 12 seconds, and the app gives up at 20. */
export const REQUEST_PATIENCE_MS = 7_000;
const JOB_PATIENCE_MS = 300_000;
const JOB_ATTEMPTS = 8;
const RETRY_DELAY_MS = 30_000;
const FOLLOW_UP_MS = 300_000;
const DAILY_SPREAD_MS = 2 * 3_600_000;

function queueSync({db}: Services, target: SyncTarget, delayMs: number): Promise<void> {
  const key = `sync ${target.connectionId}`;
  return enqueue(db, 'syncConnection', target, {key, delayMs, maxAttempts: JOB_ATTEMPTS});
}

/** Syncs while the user waits. What fails or takes too long is left to a job. */
export async function syncNow(
  services: Services,
  target: SyncTarget,
  deadline: Deadline,
): Promise<SyncResult> {
  const result = await syncConnection(services, target, deadline);
  if (result.connection.status === 'error') {
    await queueSync(services, target, RETRY_DELAY_MS);
  }
  return result;
}

/** The aggregator may still be reading a newly linked account, so a second sync follows soon. */
export async function firstSync(
  services: Services,
  target: SyncTarget,
  deadline: Deadline,
): Promise<SyncResult> {
  await queueSync(services, target, FOLLOW_UP_MS);
  return syncNow(services, target, deadline);
}

export async function syncInBackground(services: Services, target: SyncTarget): Promise<void> {
  const result = await syncConnection(
    services,
    target,
    deadlineIn(services, JOB_PATIENCE_MS),
  ).catch((error: unknown) => {
    const userIsGone = error instanceof Refusal && error.code === 'notFound';
    return userIsGone ? null : Promise.reject(error);
  });
  if (result?.connection.status === 'error') {
    throw noAnswer();
  }
}

/** Spreads the day's syncs out, to stay under the aggregator's rate limit. */
export async function queueDailySyncs(services: Services): Promise<void> {
  if (!services.aggregator) {
    return;
  }
  const targets = await services.db.rows<SyncTarget>(
    `SELECT user_id AS "userId", id AS "connectionId" FROM connections
     WHERE status IN ('active', 'error')`,
  );
  for (const [place, target] of targets.entries()) {
    await queueSync(services, target, Math.floor((DAILY_SPREAD_MS * place) / targets.length));
  }
}
