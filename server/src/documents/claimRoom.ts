import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import type {Write} from '../sync/write';

const MAX_ACCOUNT_BYTES = 10 * 1024 ** 3;
const MAX_ACCOUNT_FILES = 50_000;

const FULL = text(
  '保存できる書類は合計10GB、5万件までです。不要な書類を削除してから、もう一度お試しください',
  'An account can store 10 GB in 50,000 documents. Delete some that you do not need, then try again',
);

/** Counts a new document's file against its account. A refusal undoes the whole write. */
export async function claimRoom({sql, userId}: Write, id: string, bytes: number): Promise<void> {
  await sql.rows('UPDATE documents SET size_bytes = $3 WHERE user_id = $1 AND id = $2', [
    userId,
    id,
    bytes,
  ]);
  const [isFull] = await sql.rows(
    'SELECT FROM documents WHERE user_id = $1 HAVING sum(size_bytes) > $2 OR count(*) > $3',
    [userId, MAX_ACCOUNT_BYTES, MAX_ACCOUNT_FILES],
  );
  if (isFull) {
    throw new Refusal('tooLarge', FULL);
  }
}
