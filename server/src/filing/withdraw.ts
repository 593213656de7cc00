import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {notFound} from '../http/errors';
import type {Services} from '../services';
import {removeRecords, withWrite} from '../sync/write';
import type {SubmissionRef} from './deliveries';
import {settleYear} from './settleYear';
import {findSubmission, submissionStore} from './submissionStore';

const ALREADY_SENT = text(
  'この申告は送信済みのため、取り消せません',
  'This return has been sent, and cannot be taken back',
);

/** Frees the return if the card never signed it. Nothing was sent, so nothing is kept. */
export function dropUnsigned(services: Services, {userId, id}: SubmissionRef): Promise<void> {
  return withWrite(services, userId, async write => {
    if ((await findSubmission(write, id))?.state === 'authenticating') {
      await removeRecords(write, submissionStore, [id]);
    }
  });
}

/** Takes back what never left Choba: an unfinished authentication, or a mistaken "mark as filed". */
export function withdraw(services: Services, {userId, id}: SubmissionRef): Promise<void> {
  return withWrite(services, userId, async write => {
    const submission = await findSubmission(write, id);
    if (!submission) {
      throw notFound();
    }
    if (submission.state !== 'authenticating' && submission.state !== 'marked') {
      throw new Refusal('conflict', ALREADY_SENT);
    }
    await removeRecords(write, submissionStore, [id]);
    if (submission.filedOn) {
      await settleYear(services, write, submission.taxYear);
    }
  });
}
