import {linkRequestSchema} from '@choba/core/api/connections';
import {consentResultSchema} from '@choba/core/api/consent';
import {parse, recordId} from '@choba/core/validation';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {type Limit, spend} from '../http/rateLimit';
import {withWrite} from '../sync/write';
import {deadlineIn, noAnswer, requireAggregator} from './aggregator';
import {revokeSpareGrants} from './grants';
import {beginLink, finishLink, unlink} from './linking';
import {queueDailySyncs, REQUEST_PATIENCE_MS, syncInBackground, syncNow} from './syncJobs';

/** All users share the aggregator's own limit, so no one of them may use it up. */
const AGGREGATOR_USE: Limit = {name: 'aggregator', most: 60, minutes: 10};

export const connections: Feature = {
  routes(router, services) {
    router.post('/connections/link', async (req, res) => {
      const {userId} = callerOf(res);
      await spend(services, AGGREGATOR_USE, userId);
      res.json(await beginLink(services, userId, parse(linkRequestSchema, req.body ?? {})));
    });

    router.post('/connections/link/finish', async (req, res) => {
      const result = parse(consentResultSchema, req.body);
      res.json(await finishLink(services, callerOf(res).userId, result));
    });

    router.post('/connections/:id/sync', async (req, res) => {
      const target = {userId: callerOf(res).userId, connectionId: parse(recordId, req.params.id)};
      requireAggregator(services);
      await spend(services, AGGREGATOR_USE, target.userId);
      const result = await syncNow(services, target, deadlineIn(services, REQUEST_PATIENCE_MS));
      if (result.connection.status === 'error') {
        throw noAnswer();
      }
      res.json(result);
    });

    router.post('/connections/:id/unlink', async (req, res) => {
      const id = parse(recordId, req.params.id);
      res.json(await withWrite(services, callerOf(res).userId, write => unlink(write, id)));
    });
  },

  tasks: {
    queueDailySyncs,
    syncConnection: syncInBackground,
    revokeSpareGrants: (services, {userId}: {userId: string}) =>
      revokeSpareGrants(services, userId),
  },
  // 04:00 in Japan.
  schedule: ['0 19 * * * queueDailySyncs ?fill=12h'],
};
