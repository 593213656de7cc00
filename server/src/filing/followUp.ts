import {japanDate} from '@choba/core/dates';
import {clamp} from '@choba/core/money';
import {CONSENT_MINUTES} from '../consent/consents';
import type {Services} from '../services';
import {
  claimResend,
  type Delivery,
  endDelivery,
  findDelivery,
  listDeliveries,
  queueFollowUp,
  type SubmissionRef,
} from './deliveries';
import {readFiledFile} from './filedFiles';
import {askAbout, closeReference, type GatewayAnswer, gatewayOf, sendReturn} from './gateway';
import {outcomeOf, recordOutcome} from './outcome';
import {dropUnsigned} from './withdraw';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
export const FIRST_FOLLOW_UP_MS = 1000;
/** Longer than a call to the gateway can take, so the last send is over, however it ended. */
const SEND_OVER_MS = 20_000;
const MAX_SENDS = 3;
const RESEND_WITHIN_MS = 30 * MINUTE_MS;
const UNCONFIRMED_AFTER_MS = DAY_MS;
const STOP_ASKING_MS = 30 * DAY_MS;

const msSince = ({now}: Services, instant: string) => now().getTime() - Date.parse(instant);

async function upload(services: Services, delivery: Delivery): Promise<GatewayAnswer> {
  const {db, secrets} = services;
  const {userId, id, sealedToken} = delivery;
  const xtx = await readFiledFile({sql: db, userId}, secrets, id, 'xtx');
  return sendReturn(gatewayOf(services), id, secrets.open(userId, sealedToken!).toString(), xtx);
}

/** Never on a later day: past a deadline, the frozen figures would be wrong. */
function mayResend(services: Services, {begunAt, sends}: Delivery): boolean {
  return (
    sends < MAX_SENDS &&
    msSince(services, begunAt) < RESEND_WITHIN_MS &&
    japanDate(new Date(begunAt)) === japanDate(services.now())
  );
}

/** Asks first, and sends again only if the gateway says that nothing arrived. */
async function inquire(services: Services, delivery: Delivery): Promise<GatewayAnswer> {
  const gateway = gatewayOf(services);
  const idle = delivery.sealedToken && msSince(services, delivery.sentAt) > SEND_OVER_MS;
  const answer = await askAbout(gateway, delivery.id);
  if (answer.status !== 'unknown' || !idle) {
    return answer;
  }
  if (!mayResend(services, delivery)) {
    return closeReference(gateway, delivery.id);
  }
  const claimed = await claimResend(services.db, delivery, services.now());
  return claimed ? upload(services, delivery) : answer;
}

/** A call that fails leaves the submission as it is, for the next follow-up. */
async function learnFrom(
  services: Services,
  ref: SubmissionRef,
  call: Promise<GatewayAnswer>,
): Promise<void> {
  const outcome = await call.then(outcomeOf, (err: unknown) => {
    services.log.warn({err}, 'gateway call failed');
    return null;
  });
  if (outcome) {
    await recordOutcome(services, ref, outcome);
  }
}

export function sendFirst(services: Services, delivery: Delivery): Promise<void> {
  return learnFrom(services, delivery, upload(services, delivery));
}

/** Takes a submission one step towards its end, from whatever state a process left it in. */
export async function followUpSubmission(services: Services, ref: SubmissionRef): Promise<void> {
  const delivery = await findDelivery(services.db, ref);
  if (!delivery) {
    return;
  }
  const ageMs = msSince(services, delivery.begunAt);
  if (delivery.sentAt === null) {
    if (ageMs > CONSENT_MINUTES * MINUTE_MS) {
      await dropUnsigned(services, ref);
    }
    return;
  }
  await learnFrom(services, ref, inquire(services, delivery));
  if (ageMs > UNCONFIRMED_AFTER_MS) {
    await recordOutcome(services, ref, {state: 'unconfirmed'});
  }
  if (ageMs > STOP_ASKING_MS) {
    await endDelivery({sql: services.db, userId: ref.userId}, ref.id);
  } else if (await findDelivery(services.db, ref)) {
    await queueFollowUp(services.db, ref, clamp(ageMs / 2, FIRST_FOLLOW_UP_MS, MINUTE_MS));
  }
}

/** Runs every minute, since the jobs of a killed worker stay locked for four hours. */
export async function resumeSubmissions({db}: Services): Promise<void> {
  for (const ref of await listDeliveries(db)) {
    await queueFollowUp(db, ref);
  }
}
