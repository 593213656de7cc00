import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import type {Feature} from '../feature';

const NO_DATABASE = text('データベースに接続できません', 'The database cannot be reached');

export const health: Feature = {
  publicRoutes(router, {db}) {
    // Phones probe this one to learn whether they are online, and expect a 204.
    router.get('/health', (_req, res) => {
      res.status(204).end();
    });
    router.get('/health/ready', async (_req, res) => {
      await db.rows('SELECT').catch(() => {
        throw new Refusal('unavailable', NO_DATABASE);
      });
      res.status(204).end();
    });
  },
};
