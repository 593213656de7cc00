import {japanDate} from '@choba/core/dates';
import {awaitsGateway, NOTICES, type Submission} from '@choba/core/records/submission';
import type {Services} from '../services';
import {enqueue} from '../support/jobs';
import {putRecords, withWrite} from '../sync/write';
import {endDelivery, forgetToken, type SubmissionRef} from './deliveries';
import {type FiledFile, keepFiledFiles} from './filedFiles';
import type {GatewayAnswer} from './gateway';
import {settleYear} from './settleYear';
import {findSubmission, submissionStore} from './submissionStore';

/** What has been learnt of a submission. */
type Outcome = Pick<Submission, 'state'> & Partial<Submission> & {notices?: FiledFile[]};

/** Null if the answer tells nothing new. */
export function outcomeOf(answer: GatewayAnswer): Outcome | null {
  if (answer.status === 'unknown') {
    return null;
  }
  if (answer.status === 'closed') {
    return {state: 'undelivered'};
  }
  return {
    state: answer.status,
    ...(answer.receiptNo && {receiptNo: answer.receiptNo}),
    ...(answer.receivedAt && {submittedAt: answer.receivedAt}),
    // A return is filed when it reaches e-Tax, however long its final notice then takes.
    filedOn: answer.status === 'accepted' ? japanDate(new Date(answer.receivedAt)) : null,
    message: answer.status === 'rejected' ? answer.message : '',
    notices: NOTICES.flatMap(part => {
      const words = answer[part];
      return words ? {part, bytes: Buffer.from(words)} : [];
    }),
  };
}

function isUndecided(submission: Submission): boolean {
  return awaitsGateway(submission) || submission.state === 'unconfirmed';
}

/** Once a user has been told to look for themselves, only a final answer is news. */
function isNews(held: Submission, learnt: Submission): boolean {
  return held.state === 'unconfirmed'
    ? !isUndecided(learnt)
    : awaitsGateway(held) && held.state !== learnt.state;
}

/** Safe to repeat, and a slow answer never undoes a final one. */
export function recordOutcome(
  services: Services,
  {userId, id}: SubmissionRef,
  {notices = [], ...changes}: Outcome,
): Promise<void> {
  return withWrite(services, userId, async write => {
    const held = await findSubmission(write, id);
    if (!held || !isNews(held, {...held, ...changes})) {
      return;
    }
    const parts = [...new Set([...held.parts, ...notices.map(({part}) => part)])];
    const submission = {...held, ...changes, parts};
    await putRecords(write, submissionStore, [submission]);
    await keepFiledFiles(write, services.secrets, id, notices);
    if (!isUndecided(submission)) {
      await endDelivery(write, id);
    } else if (submission.state === 'received') {
      await forgetToken(write, id);
    }
    if (submission.filedOn) {
      await settleYear(services, write, submission.taxYear);
    } else if (!awaitsGateway(submission)) {
      await enqueue(write.sql, 'mailFilingFailure', {userId, id});
    }
  });
}
