import express, {type Express, Router} from 'express';
import helmet from 'helmet';
import {requireCaller} from './auth/caller';
import {FEATURES} from './features';
import {answerError, notFound} from './http/errors';
import {logRequests} from './http/requestLog';
import type {Services} from './services';

const MAX_PUBLIC_BODY = '4kb';
const MAX_BODY = '256kb';

export function createApp(services: Services): Express {
  const open = Router();
  const guarded = Router();
  for (const feature of FEATURES) {
    feature.publicRoutes?.(open, services);
    feature.routes?.(guarded, services);
  }
  return express()
    .set('trust proxy', services.trustedProxies)
    .set('etag', false)
    .use(logRequests(services.log), helmet(), (_req, res, next) => {
      res.set('Cache-Control', 'no-store');
      next();
    })
    .use('/auth', express.json({limit: MAX_PUBLIC_BODY}))
    .use(open)
    .use(requireCaller(services), express.json({limit: MAX_BODY}), guarded)
    .use(() => {
      throw notFound();
    })
    .use(answerError(services.log));
}
