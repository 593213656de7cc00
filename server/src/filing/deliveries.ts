import type {Sql} from '../db/database';
import {enqueue} from '../support/jobs';
import type {Scope, Write} from '../sync/write';

export type SubmissionRef = {userId: string; id: string};

/** A submission that the card has signed. */
export type Delivery = SubmissionRef & {
  begunAt: string;
  sentAt: string;
  sends: number;
  /** Null once the gateway has the return, which is then never sent again. */
  sealedToken: Buffer | null;
};
type Unsigned = SubmissionRef & {begunAt: string; sentAt: null};

const COLUMNS = `user_id AS "userId", submission_id AS id, begun_at AS "begunAt",
  sent_at AS "sentAt", sends, sealed_token AS "sealedToken"`;
const ONE = 'user_id = $1 AND submission_id = $2';

export async function openDelivery({sql, userId, now}: Write, id: string): Promise<void> {
  await sql.rows('INSERT INTO deliveries VALUES ($1, $2, $3)', [userId, id, now]);
}

/** Keeps the card's token, and counts the first send before it is made. */
export async function signDelivery(
  {sql, userId, now}: Write,
  id: string,
  sealedToken: Buffer,
): Promise<Delivery> {
  const [delivery] = await sql.rows<Delivery>(
    `UPDATE deliveries SET sealed_token = $3, begun_at = $4, sent_at = $4, sends = 1
     WHERE ${ONE} RETURNING ${COLUMNS}`,
    [userId, id, sealedToken, now],
  );
  return delivery!;
}

/** True for only one of the processes that read the delivery in this state. */
export async function claimResend(sql: Sql, delivery: Delivery, now: Date): Promise<boolean> {
  const claimed = await sql.rows(
    `UPDATE deliveries SET sends = sends + 1, sent_at = $4
     WHERE ${ONE} AND sends = $3 AND sealed_token IS NOT NULL RETURNING sends`,
    [delivery.userId, delivery.id, delivery.sends, now],
  );
  return claimed.length > 0;
}

export async function forgetToken({sql, userId}: Write, id: string): Promise<void> {
  await sql.rows(`UPDATE deliveries SET sealed_token = NULL WHERE ${ONE}`, [userId, id]);
}

export async function endDelivery({sql, userId}: Scope, id: string): Promise<void> {
  await sql.rows(`DELETE FROM deliveries WHERE ${ONE}`, [userId, id]);
}

export async function findDelivery(
  sql: Sql,
  {userId, id}: SubmissionRef,
): Promise<Delivery | Unsigned | undefined> {
  const [delivery] = await sql.rows<Delivery | Unsigned>(
    `SELECT ${COLUMNS} FROM deliveries WHERE ${ONE}`,
    [userId, id],
  );
  return delivery;
}

/** Of all users. */
export function listDeliveries(sql: Sql): Promise<SubmissionRef[]> {
  return sql.rows('SELECT user_id AS "userId", submission_id AS id FROM deliveries');
}

export function queueFollowUp(sql: Sql, {userId, id}: SubmissionRef, delayMs = 0): Promise<void> {
  return enqueue(sql, 'followUpSubmission', {userId, id}, {key: `file ${userId} ${id}`, delayMs});
}
