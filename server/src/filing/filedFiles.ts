import {filedPartFile} from '@choba/core/api/filing';
import {PRINTOUT_SLUGS} from '@choba/core/api/forms';
import type {FiledPart} from '@choba/core/records/submission';
import {notFound} from '../http/errors';
import type {Services} from '../services';
import type {Secrets} from '../support/secrets';
import type {Scope, Write} from '../sync/write';
import {submissionStore} from './submissionStore';

export type FiledFile = {part: FiledPart; bytes: Buffer};

/** A part that is already kept stays as it is. */
export async function keepFiledFiles(
  {sql, userId}: Write,
  secrets: Secrets,
  submissionId: string,
  files: readonly FiledFile[],
): Promise<void> {
  for (const {part, bytes} of files) {
    await sql.rows('INSERT INTO submission_files VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING', [
      userId,
      submissionId,
      part,
      secrets.seal(userId, bytes),
    ]);
  }
}

export async function readFiledFile(
  {sql, userId}: Scope,
  secrets: Secrets,
  submissionId: string,
  part: FiledPart,
): Promise<Buffer> {
  const [file] = await sql.rows<{sealed: Buffer}>(
    'SELECT sealed FROM submission_files WHERE user_id = $1 AND submission_id = $2 AND part = $3',
    [userId, submissionId, part],
  );
  if (!file) {
    throw notFound();
  }
  return secrets.open(userId, file.sealed);
}

/**
 * The files of every return that was sent or marked as filed, for the data export, named as
 * `2026-income-tax-1-accepted/2026-income-tax.pdf`.
 */
export async function listFiledFiles(
  {db, secrets}: Services,
  scope: Scope,
): Promise<{name: string; read(): Promise<Buffer>}[]> {
  const sent = (await submissionStore.list(scope)).filter(({state}) => state !== 'authenticating');
  return sent.flatMap(submission => {
    const {id, taxYear, tax, attempt, state, parts} = submission;
    const folder = `${taxYear}-${PRINTOUT_SLUGS[tax]}-${attempt}-${state}`;
    return parts.map(part => ({
      name: `${folder}/${filedPartFile(submission, part).name}`,
      read: () => readFiledFile({sql: db, userId: scope.userId}, secrets, id, part),
    }));
  });
}
