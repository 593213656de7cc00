import {COLLECTION_NAMES} from '@choba/core/api/collections';
import type {ChangePage} from '@choba/core/api/sync';
import {parse} from '@choba/core/validation';
import {z} from 'zod';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {changesAfter} from './changes';
import {addRecordRoutes, pageLimit} from './recordRoutes';
import {withSnapshot} from './write';

const feedQuery = z.object({after: z.coerce.number().int().min(0).default(0), limit: pageLimit});

/** A repeat that comes later still does no harm: its version is stale, so it gets a 409. */
const KEY_DAYS = 90;

export const sync: Feature = {
  routes(router, services) {
    router.get('/sync', async (req, res) => {
      const {after, limit} = parse(feedQuery, req.query);
      const {userId, latestVersion, gaps} = callerOf(res);
      const page =
        after < latestVersion
          ? await withSnapshot(services, userId, scope => changesAfter(scope, after, limit))
          : {changes: [], cursor: after, remaining: 0};
      res.json({...page, gaps} satisfies ChangePage);
    });
    for (const collection of COLLECTION_NAMES) {
      addRecordRoutes(router, services, collection);
    }
  },

  tasks: {
    async forgetOldWriteKeys({db, now}) {
      await db.rows(
        "DELETE FROM applied_writes WHERE updated_at < $1::timestamptz - $2 * interval '1 day'",
        [now(), KEY_DAYS],
      );
    },
  },
  schedule: ['20 18 * * * forgetOldWriteKeys'],
};
