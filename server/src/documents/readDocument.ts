import {particularsRead} from '@choba/core/documents/particulars';
import type {StoredDocument} from '@choba/core/records/document';
import {Refusal} from '@choba/core/refusal';
import {type Text, text} from '@choba/core/text';
import pLimit from 'p-limit';
import type {Services} from '../services';
import {putRecords, withWrite, type Write} from '../sync/write';
import {documentTable} from './documentTable';
import {extract, type Extraction} from './extract';
import {personalise} from './personalise';
import type {ReadingJob} from './readingQueue';

type Outcome = Extraction | {failure: Text};

const MAX_READINGS = 3;
const NOT_READ = text('この書類は読み取れませんでした', 'This document could not be read');

/** A job that is waiting its turn has not begun, so it is not blamed if the process dies. */
const oneAtATime = pLimit(1);

async function attempt(
  services: Services,
  userId: string,
  document: StoredDocument,
): Promise<Outcome> {
  try {
    return await extract(services, userId, document);
  } catch (err) {
    if (err instanceof Refusal) {
      return {failure: err.reason};
    }
    services.log.error({err}, 'reading failed');
    return {failure: NOT_READ};
  }
}

async function withOutcome(
  write: Write,
  document: StoredDocument,
  outcome: Outcome,
): Promise<StoredDocument> {
  if ('failure' in outcome) {
    return {...document, extractStatus: 'failed', failure: outcome.failure};
  }
  const extracted = 'paper' in outcome ? outcome.paper : await personalise(write, outcome.receipt);
  // The user may have typed it in without waiting, and their word stands.
  const particulars = document.awaitingReview && particularsRead(extracted);
  return {...document, ...particulars, extractStatus: 'done', extracted};
}

async function readIfUnread(services: Services, {userId, id}: ReadingJob): Promise<void> {
  const [begun] = await services.db.rows<{count: number}>(
    `UPDATE documents SET readings_begun = readings_begun + 1
     WHERE user_id = $1 AND id = $2 AND extract_status = 'pending'
     RETURNING readings_begun AS count`,
    [userId, id],
  );
  const [document] = await documentTable.read({sql: services.db, userId}, [id]);
  if (!begun || !document) {
    return;
  }
  const outcome =
    begun.count > MAX_READINGS ? {failure: NOT_READ} : await attempt(services, userId, document);
  await withWrite(services, userId, async write => {
    const [latest] = await documentTable.read(write, [id]);
    if (latest?.extractStatus === 'pending') {
      await putRecords(write, documentTable, [await withOutcome(write, latest, outcome)]);
    }
  }).catch((error: unknown) => {
    const userIsGone = error instanceof Refusal && error.code === 'signedOut';
    return userIsGone || Promise.reject(error);
  });
}

/** The lock keeps other workers off the document, and PostgreSQL frees it if this one dies. */
export function readDocument(services: Services, job: ReadingJob): Promise<void> {
  return oneAtATime(() =>
    services.db.transaction(async sql => {
      const [lock] = await sql.rows<{taken: boolean}>(
        'SELECT pg_try_advisory_xact_lock(hashtext($1), hashtext($2)) AS taken',
        [job.userId, job.id],
      );
      if (lock!.taken) {
        await readIfUnread(services, job);
      }
    }),
  );
}
