import type {Request} from 'express';
import ipaddr from 'ipaddr.js';
import type {Services} from '../services';
import {TooMany} from './errors';

export type Limit = {name: string; most: number; minutes: number};

/** Counts one use by `who` in PostgreSQL, so that the limit holds across processes. */
export async function spend(
  {db, now, secrets}: Services,
  limit: Limit,
  who: string,
): Promise<void> {
  const [over] = await db.rows<{wait: number}>(
    `WITH counted AS (
       INSERT INTO rate_limits AS held (subject, hits, resets_at)
       VALUES ($1, 1, $2::timestamptz + $3 * interval '1 minute')
       ON CONFLICT (subject) DO UPDATE SET
         hits = CASE WHEN held.resets_at <= $2 THEN 1 ELSE held.hits + 1 END,
         resets_at = CASE WHEN held.resets_at <= $2 THEN excluded.resets_at ELSE held.resets_at END
       RETURNING hits, resets_at
     )
     SELECT ceil(extract(epoch FROM resets_at - $2) / 60)::int AS wait FROM counted WHERE hits > $4`,
    [secrets.digest(limit.name, who), now(), limit.minutes, limit.most],
  );
  if (over) {
    throw new TooMany(over.wait);
  }
}

/** A subscriber holds at least a /64 of IPv6, and can send from any address in it. */
const PREFIX_BYTES = 8;

/** Whom to count a request against when no one is signed in: its IPv4 address or IPv6 prefix. */
export function networkOf({ip = ''}: Request): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, PREFIX_BYTES).join() : '';
}
