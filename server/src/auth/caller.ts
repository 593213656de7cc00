import type {RequestHandler, Response} from 'express';
import type {Services} from '../services';
import {sessionOwner} from './sessions';
import {readToken} from './tokens';

export type Caller = {userId: string; sessionId: string};

export function requireCaller(services: Services): RequestHandler {
  return async (req, res, next) => {
    const token = req.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    const claims = await readToken(services, 'access', token);
    const userId = await sessionOwner(services, claims);
    res.locals.caller = {userId, sessionId: claims.sessionId} satisfies Caller;
    next();
  };
}

export function callerOf(res: Response): Caller {
  return res.locals.caller;
}
