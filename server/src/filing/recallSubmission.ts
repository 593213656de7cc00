import type {Change} from '@choba/core/api/sync';
import {yearOf} from '@choba/core/dates';
import {sortBy} from '@choba/core/lists';
import {YEAR_NOT_OPEN} from '@choba/core/records/profile';
import {isUnderWay, type Submission, submissionSchema} from '@choba/core/records/submission';
import {Refusal, refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {parse} from '@choba/core/validation';
import {wasEverRestored} from '../account/lostAccounts';
import {profileStore} from '../profiles/profileStore';
import type {Services} from '../services';
import {currentState} from '../sync/changes';
import {putRecords, withWrite, type Write} from '../sync/write';
import {endDelivery} from './deliveries';
import {settleYear} from './settleYear';
import {findSubmission, submissionStore} from './submissionStore';

const NOTHING_LOST = text(
  'サーバーの復元で失われた提出記録ではありません',
  'This filing is not one that a restore of the server lost',
);

const MAX_ATTEMPT = 10_000;

const recalledSchema = submissionSchema.refine(
  ({taxYear, attempt, state, filedOn, submittedAt}) =>
    attempt <= MAX_ATTEMPT &&
    (filedOn !== null) === (state === 'accepted' || state === 'marked') &&
    [filedOn, submittedAt].every(day => day === null || yearOf(day) > taxYear),
);

/** Attempts that were made since the restore came after the lost one, and may have taken its number. */
async function makeRoomFor(write: Write, {taxYear, tax, attempt}: Submission): Promise<void> {
  const later = (await submissionStore.list(write, taxYear)).filter(
    each => each.tax === tax && each.attempt >= attempt,
  );
  if (later.some(each => each.attempt === attempt)) {
    for (const moved of sortBy(later, each => -each.attempt)) {
      await putRecords(write, submissionStore, [{...moved, attempt: moved.attempt + 1}]);
    }
  }
}

async function takeBack(
  services: Services,
  write: Write,
  given: Submission,
  held: Submission | undefined,
): Promise<void> {
  if (!(await wasEverRestored(write.sql))) {
    throw new Refusal('invalid', NOTHING_LOST);
  }
  if ((await profileStore.list(write, given.taxYear)).length === 0) {
    throw refuseField('taxYear', YEAR_NOT_OPEN);
  }
  const {state, receiptNo, submittedAt, filedOn, message} = given;
  const submission = held
    ? {...held, state, receiptNo, submittedAt, filedOn, message}
    : {...given, parts: []};
  await (held ? endDelivery(write, held.id) : makeRoomFor(write, submission));
  await putRecords(write, submissionStore, [submission]);
  if (filedOn) {
    await settleYear(services, write, submission.taxYear);
  }
}

/**
 * Takes a device's word for a submission that a restore from backup lost, so that its receipt stays
 * and the return is not sent twice. Its files are gone. Where the server knows more, its copy stands.
 */
export function recallSubmission(
  services: Services,
  userId: string,
  body: unknown,
): Promise<Change['record']> {
  const sent = parse(recalledSchema, body);
  const given: Submission = isUnderWay(sent) ? {...sent, state: 'unconfirmed'} : sent;
  return withWrite(services, userId, async write => {
    const held = await findSubmission(write, given.id);
    const knowsNoMore = !held || held.state === 'authenticating' || held.state === 'unconfirmed';
    if (knowsNoMore && held?.state !== given.state) {
      await takeBack(services, write, given, held);
    }
    return (await currentState(write, 'submissions', given.id)).record;
  });
}
