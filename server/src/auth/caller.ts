import type {VersionGap} from '@choba/core/api/sync';
import type {RequestHandler, Response} from 'express';
import {prepared} from '../db/database';
import {signedOut} from '../http/errors';
import type {Services} from '../services';
import {readToken} from './tokens';

type Caller = {
  userId: string;
  sessionId: string;
  /** The last two let a pull that has nothing to fetch, the commonest request, need no other query. */
  latestVersion: number;
  gaps: VersionGap[];
};

const USE_SESSION = prepared(
  `WITH noted AS (
     UPDATE sessions SET first_used_at = $3
     WHERE id = $1 AND generation = $2 AND first_used_at IS NULL
   )
   SELECT user_id AS "userId", sessions.id AS "sessionId", change_counter AS "latestVersion",
     version_gaps AS gaps
   FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1`,
);

/** Asks the database for every request, so that signing out takes effect at once. */
export function requireCaller(services: Services): RequestHandler {
  const {db, now} = services;
  return async (req, res, next) => {
    const token = req.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    const {sessionId, generation} = await readToken(services, 'access', token);
    const [caller] = await db.rows<Caller>(USE_SESSION, [sessionId, generation, now()]);
    if (!caller) {
      throw signedOut();
    }
    res.locals.caller = caller;
    next();
  };
}

export function callerOf(res: Response): Caller {
  return res.locals.caller;
}
