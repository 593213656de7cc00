import {z} from 'zod';
import {PRINTOUTS, TAXES} from '../filing/printouts';
import {refundAccountSchema} from '../return/inputs/filer';
import {bothLanguages, calendarDate, recordId, taxYear, words} from '../validation';

export const MAX_GATEWAY_MESSAGE = 2000;

/** How someone files without Choba's gateway: its saved .xtx, 確定申告書等作成コーナー, or paper. */
export const OWN_WAYS = ['file', 'agencySite', 'paper'] as const;
export type OwnWay = (typeof OWN_WAYS)[number];

/** 即時通知 comes with the receipt number. Only 受信通知 says whether the return was taken. */
export const NOTICES = ['immediateNotice', 'finalNotice'] as const;

/** What can be kept of a submission. */
const FILED_PARTS = [...PRINTOUTS, 'xtx', ...NOTICES] as const;
export type FiledPart = (typeof FILED_PARTS)[number];

/** One attempt to file one tax, and what it said at that moment. Only the server writes it. */
export const submissionSchema = z.object({
  id: recordId,
  taxYear,
  tax: z.enum(TAXES),
  /** Counts from 1 for each year and tax. */
  attempt: z.int().positive(),
  way: z.enum(['gateway', ...OWN_WAYS]),
  /** docs/services/gateway.md says what each means, and what may follow it. */
  state: z.enum([
    'authenticating',
    'sending',
    'received',
    'accepted',
    'rejected',
    'undelivered',
    'unconfirmed',
    'marked',
  ]),
  /** Of its e-Tax data, if it has any. */
  digest: z.string().nullable(),
  /** To pay, or refunded if negative. */
  balanceYen: z.int(),
  refundAccount: refundAccountSchema.nullable(),
  papersToPost: bothLanguages.nullable(),
  parts: z.array(z.enum(FILED_PARTS)),
  /** 受付番号 */
  receiptNo: z.string().nullable(),
  /** When e-Tax received it. */
  submittedAt: z.iso.datetime().nullable(),
  /** Set once it counts as filed: accepted, or marked so by the user. */
  filedOn: calendarDate.nullable(),
  /** The gateway's own words for a rejection. */
  message: words(MAX_GATEWAY_MESSAGE),
});
export type Submission = z.infer<typeof submissionSchema>;
export type SubmissionWay = Submission['way'];

/** It has left, or may have, and the final notice has not come. */
export function awaitsGateway({state}: Submission): boolean {
  return state === 'sending' || state === 'received';
}

export function isUnderWay(submission: Submission): boolean {
  return submission.state === 'authenticating' || awaitsGateway(submission);
}
