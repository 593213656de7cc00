import {codeRequestSchema, refreshSchema, signInSchema, signOutSchema} from '@choba/core/api/auth';
import {parse} from '@choba/core/validation';
import type {RequestHandler} from 'express';
import type {Feature} from '../feature';
import {networkOf, spend} from '../http/rateLimit';
import type {Services} from '../services';
import {callerOf} from './caller';
import {redeemCode, sendCode} from './codes';
import {endAllSessions, endSession, refreshSession, startSession} from './sessions';

function limitByIp(services: Services): RequestHandler {
  const limit = {name: 'sign-in requests', most: services.signInRequestsPerIpHour, minutes: 60};
  return async (req, _res, next) => {
    await spend(services, limit, networkOf(req));
    next();
  };
}

export const auth: Feature = {
  publicRoutes(router, services) {
    router.post('/auth/code', limitByIp(services), async (req, res) => {
      const {email, language} = parse(codeRequestSchema, req.body);
      await sendCode(services, 'signIn', email, language);
      res.status(204).end();
    });
    // The two answer alike, so that neither tells who has an account.
    for (const path of ['/auth/signup', '/auth/signin']) {
      router.post(path, limitByIp(services), async (req, res) => {
        const {email, code} = parse(signInSchema, req.body);
        await redeemCode(services, 'signIn', email, code);
        res.json(await startSession(services, email));
      });
    }
    router.post('/auth/refresh', async (req, res) => {
      res.json(await refreshSession(services, parse(refreshSchema, req.body).refreshToken));
    });
  },

  routes(router, services) {
    router.post('/auth/signout', async (req, res) => {
      const {userId, sessionId} = callerOf(res);
      const {everywhere} = parse(signOutSchema, req.body ?? {});
      await (everywhere ? endAllSessions(services, userId) : endSession(services, sessionId));
      res.status(204).end();
    });
  },

  tasks: {
    async forgetExpiredSignIns({db, now}) {
      await db.rows('DELETE FROM sessions WHERE expires_at < $1', [now()]);
      await db.rows('DELETE FROM mailed_codes WHERE expires_at < $1', [now()]);
      await db.rows('DELETE FROM rate_limits WHERE resets_at < $1', [now()]);
    },
  },
  schedule: ['10 * * * * forgetExpiredSignIns'],
};
