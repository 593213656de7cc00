import type {Feature} from '../feature';

export const health: Feature = {
  publicRoutes(router, {db}) {
    // Phones probe this one to learn whether they are online, and expect a 204.
    router.get('/health', (_req, res) => {
      res.status(204).end();
    });
    router.get('/health/ready', async (_req, res) => {
      await db.rows('SELECT');
      res.status(204).end();
    });
  },
};
