import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {ConsentEnded, type Grant} from '../consent/outsideService';
import {revokeGrant} from '../consent/revocation';
import type {Services} from '../services';
import {enqueue} from '../support/jobs';
import type {Write} from '../sync/write';
import {type Deadline, requireAggregator, type Session} from './aggregator';

type GrantKey = [userId: string, grantId: string];

/** Longer than a call may take, so that the turn passes on only if its process has died. */
const REFRESH_TURN_SECONDS = 15;
const TURN_POLL_MS = 100;

const THE_GRANT = 'user_id = $1 AND id = $2';

function sealed({secrets}: Services, userId: string, grant: Grant): Buffer {
  return secrets.seal(userId, JSON.stringify(grant));
}

export async function saveGrant(
  services: Services,
  {sql, userId}: Write,
  grant: Grant,
): Promise<string> {
  const id = randomUUID();
  await sql.rows('INSERT INTO aggregator_grants VALUES ($1, $2, $3)', [
    userId,
    id,
    sealed(services, userId, grant),
  ]);
  return id;
}

async function readGrant({db, secrets}: Services, key: GrantKey): Promise<Grant | null> {
  const [row] = await db.rows<{tokens: Buffer}>(
    `SELECT sealed_tokens AS tokens FROM aggregator_grants WHERE ${THE_GRANT}`,
    key,
  );
  return row ? JSON.parse(secrets.open(key[0], row.tokens).toString()) : null;
}

async function liveGrant(services: Services, key: GrantKey): Promise<Grant> {
  return (await readGrant(services, key)) ?? Promise.reject(new ConsentEnded());
}

/** Takes turns by a column, since a lock would hold a database connection through an outside call. */
async function inRefreshTurn<T>(
  services: Services,
  key: GrantKey,
  work: () => Promise<T>,
): Promise<T> {
  const {db} = services;
  const takeTurn = `UPDATE aggregator_grants SET refreshing_until = now() + $3 * interval '1 second'
    WHERE ${THE_GRANT} AND refreshing_until < now() RETURNING id`;
  while ((await db.rows(takeTurn, [...key, REFRESH_TURN_SECONDS])).length === 0) {
    await liveGrant(services, key);
    await sleep(TURN_POLL_MS);
  }
  try {
    return await work();
  } finally {
    await db.rows(
      `UPDATE aggregator_grants SET refreshing_until = DEFAULT WHERE ${THE_GRANT}`,
      key,
    );
  }
}

function renewedGrant(services: Services, key: GrantKey, refused: Grant): Promise<Grant> {
  return inRefreshTurn(services, key, async () => {
    const held = await liveGrant(services, key);
    if (held.accessToken !== refused.accessToken || !held.refreshToken) {
      return held;
    }
    const grant = await requireAggregator(services).refresh(held.refreshToken);
    await services.db.rows(`UPDATE aggregator_grants SET sealed_tokens = $3 WHERE ${THE_GRANT}`, [
      ...key,
      sealed(services, key[0], grant),
    ]);
    return grant;
  });
}

/** Calls under a stored grant. They reject with `ConsentEnded` once a fresh token is refused too. */
export function sessionOf(services: Services, key: GrantKey, deadline: Deadline): Session {
  async function attempt({accessToken}: Grant, path: string): Promise<Response | null> {
    const reply = await requireAggregator(services).request(accessToken, path);
    if (reply.status !== 401) {
      return reply;
    }
    await reply.body?.cancel();
    return null;
  }
  return {
    deadline,
    async get(path) {
      const grant = await liveGrant(services, key);
      return (
        (await attempt(grant, path)) ??
        (await attempt(await renewedGrant(services, key, grant), path)) ??
        Promise.reject(new ConsentEnded())
      );
    },
  };
}

async function revokeWhere(services: Services, userId: string, condition: string): Promise<void> {
  const {db} = services;
  const grants = await db.rows<{id: string}>(
    `SELECT id FROM aggregator_grants AS held WHERE user_id = $1 AND ${condition}`,
    [userId],
  );
  const outcomes = await Promise.allSettled(
    grants.map(async ({id}) => {
      const grant = await readGrant(services, [userId, id]);
      if (grant) {
        await revokeGrant(requireAggregator(services), grant);
        await db.rows(`DELETE FROM aggregator_grants WHERE ${THE_GRANT}`, [userId, id]);
      }
    }),
  );
  const failed = outcomes.find(outcome => outcome.status === 'rejected');
  if (failed) {
    throw failed.reason;
  }
}

/** Revokes each consent that no connection uses any more. */
export function revokeSpareGrants(services: Services, userId: string): Promise<void> {
  return revokeWhere(
    services,
    userId,
    'NOT EXISTS (SELECT FROM connections WHERE user_id = $1 AND grant_id = held.id)',
  );
}

/** A job does it, so that an aggregator that is down is asked again until it answers. */
export function queueRevocation({sql, userId}: Write): Promise<void> {
  return enqueue(sql, 'revokeSpareGrants', {userId}, {key: `revoke ${userId}`});
}

/**
 * For deleting an account: call it first, outside any write. It never rejects. If the aggregator
 * can't be reached the deletion still goes ahead, and erases the only copy of the tokens.
 */
export async function revokeAllConsents(services: Services, userId: string): Promise<void> {
  await revokeWhere(services, userId, 'true').catch((err: unknown) =>
    services.log.warn({err}, 'consent not revoked'),
  );
}
