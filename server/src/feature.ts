import type {Router} from 'express';
import type {Services} from './services';

/** What one folder of the server adds to the API and to the worker. */
export type Feature = {
  /** Routes that answer without a token. */
  publicRoutes?(router: Router, services: Services): void;
  /** Routes behind the token check; `callerOf(res)` says whose request it is. */
  routes?(router: Router, services: Services): void;
  /** Jobs by name. Each declares the payload that its own `enqueue` call gives it. */
  tasks?: Record<string, (services: Services, payload: never) => Promise<void>>;
  /** Lines in graphile-worker's crontab form, in UTC. */
  schedule?: readonly string[];
};
