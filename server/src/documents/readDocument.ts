import {particularsRead} from '@choba/core/documents/particulars';
import type {StoredDocument} from '@choba/core/records/document';
import {Refusal} from '@choba/core/refusal';
import {type Text, text} from '@choba/core/text';
import pLimit from 'p-limit';
import type {Services} from '../services';
import {putRecords, withSnapshot, withWrite} from '../sync/write';
import {documentTable} from './documentTable';
import {extract, type Extraction} from './extract';
import {personalise} from './personalise';
import {queueRereading, type ReadingJob} from './readingQueue';

type Outcome = Pick<StoredDocument, 'extractStatus' | 'extracted' | 'failure'>;

const MAX_READINGS = 3;
const NOT_READ = text('この書類は読み取れませんでした', 'This document could not be read');

/** A job that is waiting its turn has not begun, so it is not blamed if the process dies. */
const oneAtATime = pLimit(1);

const failed = (failure: Text): Outcome => ({extractStatus: 'failed', extracted: null, failure});

/** A fault in the file is final. Null is trouble with the disk or the reader, which may pass. */
async function attempt(
  services: Services,
  userId: string,
  document: StoredDocument,
): Promise<Outcome | null> {
  let read: Extraction;
  try {
    read = await extract(services, userId, document);
  } catch (err) {
    if (err instanceof Refusal) {
      return failed(err.reason);
    }
    services.log.error({err}, 'reading failed');
    return null;
  }
  const extracted =
    'items' in read
      ? read
      : await withSnapshot(services, userId, scope => personalise(scope, read));
  return {extractStatus: 'done', extracted, failure: null};
}

function withOutcome(document: StoredDocument, outcome: Outcome): StoredDocument {
  // The user may have typed it in without waiting, and their word stands.
  const particulars =
    document.awaitingReview && outcome.extracted && particularsRead(outcome.extracted);
  return {...document, ...outcome, ...particulars};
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
  const outcome = begun.count > MAX_READINGS ? null : await attempt(services, userId, document);
  if (!outcome && begun.count < MAX_READINGS) {
    return queueRereading(services.db, {userId, id});
  }
  await withWrite(services, userId, async write => {
    const [latest] = await documentTable.read(write, [id]);
    if (latest?.extractStatus === 'pending') {
      await putRecords(write, documentTable, [withOutcome(latest, outcome ?? failed(NOT_READ))]);
    }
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
