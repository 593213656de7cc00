import {createHash} from 'node:crypto';
import type {ConsentResult} from '@choba/core/api/consent';
import type {SubmissionStart, SubmitRequest} from '@choba/core/api/filing';
import type {Submission} from '@choba/core/records/submission';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {beginConsent, type ConsentFlow, finishConsent} from '../consent/consents';
import {discardGrant} from '../consent/revocation';
import type {Services} from '../services';
import {putRecords} from '../sync/write';
import {
  type Delivery,
  openDelivery,
  queueFollowUp,
  signDelivery,
  type SubmissionRef,
} from './deliveries';
import {FIRST_FOLLOW_UP_MS, sendFirst} from './followUp';
import {freeze} from './freeze';
import {gatewayOf} from './gateway';
import {withFiling} from './loadFiling';
import {requirePreviewed} from './preview';
import {requireUpToDate} from './requirements';
import {findSubmission, submissionStore} from './submissionStore';
import {dropUnsigned} from './withdraw';

const CANCELLED = text(
  'この提出は取り消されています。何も送信していません',
  'This submission was cancelled. Nothing was sent',
);

function flowFor(services: Services, {userId, id}: SubmissionRef): ConsentFlow {
  return {service: gatewayOf(services), userId, purpose: `filing:${id}`};
}

/** Freezes the previewed return, and starts the card authentication for exactly those bytes. */
export async function beginSubmission(
  services: Services,
  userId: string,
  taxYear: number,
  {tax, digest, replaces}: SubmitRequest,
): Promise<SubmissionStart> {
  // Refuses before anything is frozen.
  gatewayOf(services);
  const {id, xtx} = await withFiling(services, userId, taxYear, async (write, filing) => {
    requireUpToDate(filing, tax, replaces);
    const data = requirePreviewed(services, filing, {tax, digest});
    const attempt = {tax, way: 'gateway', state: 'authenticating', filedOn: null, data} as const;
    const submission = await freeze(services, write, filing, attempt);
    await openDelivery(write, submission.id);
    return {id: submission.id, xtx: data.xtx};
  });
  const sha256 = createHash('sha256').update(xtx).digest('hex');
  const query = {scope: 'sign', reference: id, sha256};
  const start = await beginConsent(services, flowFor(services, {userId, id}), query);
  return {...start, submissionId: id};
}

function requireUnsigned(submission: Submission | undefined): Submission {
  if (submission?.state !== 'authenticating') {
    throw new Refusal('invalid', CANCELLED);
  }
  return submission;
}

/** The point of no return. The records or the deadline may have moved while the card was out. */
async function commitToSending(
  services: Services,
  ref: SubmissionRef,
  cardToken: string,
): Promise<Delivery> {
  const {userId, id} = ref;
  const {taxYear} = requireUnsigned(await findSubmission({sql: services.db, userId}, id));
  return withFiling(services, userId, taxYear, async (write, filing) => {
    const submission = requireUnsigned(filing.submissions.find(each => each.id === id));
    const others = filing.submissions.filter(each => each.id !== id);
    requirePreviewed(services, {...filing, submissions: others}, submission);

    await putRecords(write, submissionStore, [{...submission, state: 'sending'}]);
    await queueFollowUp(write.sql, ref, FIRST_FOLLOW_UP_MS);
    return signDelivery(write, id, services.secrets.seal(userId, cardToken));
  });
}

/** Ends the card authentication: sends the frozen return, or frees it if the user declined. */
export async function finishSubmission(
  services: Services,
  ref: SubmissionRef,
  result: ConsentResult,
): Promise<void> {
  const grant = await finishConsent(services, flowFor(services, ref), result);
  if (!grant) {
    return dropUnsigned(services, ref);
  }
  const delivery = await commitToSending(services, ref, grant.accessToken).catch(async error => {
    discardGrant(services, gatewayOf(services), grant);
    await dropUnsigned(services, ref);
    throw error;
  });
  await sendFirst(services, delivery);
}
