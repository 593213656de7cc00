import {TAX_NAMES} from '@choba/core/filing/printouts';
import {emailOf} from '../account/emailOf';
import type {Services} from '../services';
import type {SubmissionRef} from './deliveries';
import {findSubmission} from './submissionStore';

/** Someone who closed the app at the receipt number would otherwise believe that they had filed. */
export async function mailFilingFailure(
  services: Services,
  {userId, id}: SubmissionRef,
): Promise<void> {
  const to = await emailOf(services, userId);
  const submission = await findSubmission({sql: services.db, userId}, id);
  if (!submission) {
    return;
  }
  const {taxYear} = submission;
  const {ja, en} = TAX_NAMES[submission.tax];
  await services.mailer.send({
    to,
    subject: '【帳場】申告の送信結果を確認してください / Check your tax return',
    text: [
      `${taxYear}年分の${ja}の申告を送信しましたが、受け付けられたことを確認できていません。帳場の「申告」→「提出」を開いて、理由と次の手順を確認してください。`,
      `The ${en.toLowerCase()} return that you sent for ${taxYear} has not been confirmed as accepted. Open Return, then Filing, in Choba to see why and what to do.`,
    ].join('\n\n'),
  });
}
