import {randomUUID} from 'node:crypto';
import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

export const REQUEST_ID = 'X-Request-Id';

/** Logs the route's pattern and never its URL, whose query can hold a consent code. */
export function logRequests(log: Logger): RequestHandler {
  return (req, res, next) => {
    const requestId = randomUUID();
    const started = performance.now();
    res.set(REQUEST_ID, requestId).on('close', () => {
      const ms = Math.round(performance.now() - started);
      const status = res.writableFinished ? res.statusCode : 'broken off';
      log.info({requestId, method: req.method, route: req.route?.path, status, ms});
    });
    next();
  };
}
