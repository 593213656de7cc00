import type {RequestHandler} from 'express';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {type Limit, spend} from './rateLimit';

/** Room for a year's receipts that were queued offline. */
export const UPLOADS: Limit = {name: 'documents', most: 1_000, minutes: 60};
/** Room for a year of monthly files from ten accounts, each previewed several times. */
export const IMPORTS: Limit = {name: 'imports', most: 600, minutes: 60};
export const EXPORTS: Limit = {name: 'exports', most: 10, minutes: 60};

/** Counts these requests for each user, before any file that they carry is read. */
export const costlyRoutes: Feature = {
  routes(router, services) {
    const within =
      (limit: Limit): RequestHandler =>
      async (_req, res, next) => {
        await spend(services, limit, callerOf(res).userId);
        next();
      };
    router.post('/documents', within(UPLOADS));
    router.post('/imports/preview', within(IMPORTS));
    router.post('/imports', within(IMPORTS));
    router.get('/account/export', within(EXPORTS));
  },
};
