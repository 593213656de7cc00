import {randomUUID} from 'node:crypto';
import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

export const REQUEST_ID = 'X-Request-Id';

/** Logs the route's pattern and never its URL, whose query can hold a consent code. */
export function logRequests(log: Logger): RequestHandler {
  return (req, res, next) => {
    const requestId = randomUUID();
    const started = performance.now();
    res.set(REQUEST_ID, requestId).on('finish', () => {
      const ms = Math.round(performance.now() - started);
      log.info({requestId, method: req.method, route: req.route?.path, status: res.statusCode, ms});
    });
    next();
  };
}
