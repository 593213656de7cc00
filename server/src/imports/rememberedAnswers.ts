import type {Scope, Write} from '../sync/write';
import type {RowSource} from './lines/sourceRow';

/** Answers hold for one account: two institutions' files without headings can look alike. */
type FileKind = Pick<RowSource, 'accountId' | 'origin'>;

export async function recallAnswers<Answers>(
  {sql, userId}: Scope,
  {accountId, origin}: FileKind,
): Promise<Answers | null> {
  const [row] = await sql.rows<{answers: Answers}>(
    `SELECT answers FROM remembered_answers
     WHERE user_id = $1 AND account_id = $2 AND layout = $3 AND answers <> '{}'`,
    [userId, accountId ?? '', origin],
  );
  return row?.answers ?? null;
}

export async function rememberAnswers(
  {sql, userId}: Write,
  {accountId, origin}: FileKind,
  answers: object,
): Promise<void> {
  await sql.rows(
    `INSERT INTO remembered_answers VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, account_id, layout) DO UPDATE SET answers = excluded.answers`,
    [userId, accountId ?? '', origin, JSON.stringify(answers)],
  );
}
