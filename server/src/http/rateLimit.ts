import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import type {Services} from '../services';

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
    throw new Refusal(
      'tooMany',
      text(
        `回数が多すぎます。${over.wait}分後にもう一度お試しください`,
        `Too many tries. Try again in ${over.wait} min`,
      ),
    );
  }
}
