import type {Session} from '@choba/core/api/auth';
import {signedOut} from '../http/errors';
import type {Services} from '../services';
import {type Claims, readToken, signToken, TOKEN_SECONDS} from './tokens';

/** A copy of a refresh request can be held up in the network and arrive after its retry. */
const STRAGGLER_SECONDS = 60;

type SessionRow = Claims & {userId: string; email: string};

async function issue(services: Services, row: SessionRow | undefined): Promise<Session> {
  if (!row) {
    throw signedOut();
  }
  const {userId, email, ...claims} = row;
  return {
    user: {id: userId, email},
    accessToken: await signToken(services, 'access', claims),
    refreshToken: await signToken(services, 'refresh', claims),
  };
}

/** Signs in a proven address, giving it an empty account if it has none. */
export async function startSession(services: Services, email: string): Promise<Session> {
  const [row] = await services.db.rows<SessionRow>(
    `WITH owner AS (
       INSERT INTO users (auth_subject, email, created_at) VALUES ('email:' || $1, $1, $2)
       ON CONFLICT (auth_subject) DO UPDATE SET email = excluded.email
       RETURNING id
     )
     INSERT INTO sessions (user_id, expires_at)
     SELECT id, $2::timestamptz + $3 * interval '1 second' FROM owner
     RETURNING id AS "sessionId", generation, user_id AS "userId", $1 AS email`,
    [email, services.now(), TOKEN_SECONDS.refresh],
  );
  return issue(services, row);
}

/**
 * Rotates a refresh token. The one before the current is still answered while its successor is
 * unused, since that is what a lost reply looks like. Any other old token ends the family.
 */
export async function refreshSession(services: Services, token: string): Promise<Session> {
  const {sessionId, generation} = await readToken(services, 'refresh', token);
  const [row] = await services.db.rows<SessionRow>(
    `UPDATE sessions SET
       generation = $2 + 1,
       first_used_at = CASE WHEN generation > $2 THEN first_used_at END,
       expires_at = $3::timestamptz + $4 * interval '1 second'
     FROM users
     WHERE sessions.id = $1 AND users.id = user_id AND (
       generation = $2 OR
       generation = $2 + 1 AND coalesce(first_used_at > $3::timestamptz - $5 * interval '1 second', true)
     )
     RETURNING sessions.id AS "sessionId", generation, user_id AS "userId", email`,
    [sessionId, generation, services.now(), TOKEN_SECONDS.refresh, STRAGGLER_SECONDS],
  );
  if (!row) {
    await endSession(services, sessionId);
  }
  return issue(services, row);
}

export async function endSession({db}: Services, sessionId: string): Promise<void> {
  await db.rows('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function endAllSessions({db}: Services, userId: string): Promise<void> {
  await db.rows('DELETE FROM sessions WHERE user_id = $1', [userId]);
}
