import {z} from 'zod';
import {type Printout, TAXES, type TaxKind} from '../filing/printouts';
import {type FiledPart, NOTICES, OWN_WAYS, type Submission} from '../records/submission';
import {calendarDate, recordId, words} from '../validation';
import type {ConsentStart} from './consent';
import {formFileName, PRINTOUT_SLUGS} from './forms';

const tax = z.enum(TAXES);
const digest = words(100).min(1);
/** A corrected return names the filed submission that it replaces, so that none is sent unawares. */
const replaces = recordId.nullable().default(null);

export const previewSchema = z.object({tax});
export const previewPdfSchema = z.object({digest});

/** What would be sent now. */
export type FilingPreview = {
  digest: string;
  balanceYen: number;
  printouts: Printout[];
  /** False on a server with no gateway. */
  canSend: boolean;
};

/** `GET` gives a `FilingPreview`, or a refusal whose `fields` hold each reason that blocks. */
export function previewPath(taxYear: number, kind: TaxKind): string {
  return `/returns/${taxYear}/preview?tax=${kind}`;
}

/** `GET` gives one PDF of that very preview, or a 409 if the return has changed since. */
export function previewPdfPath(taxYear: number, printout: Printout, of: FilingPreview): string {
  return `/returns/${taxYear}/preview/${printout}?digest=${of.digest}`;
}

/** `POST /returns/:id/submit` freezes the return and answers with a `SubmissionStart`. */
export const submitSchema = z.object({tax, digest, replaces});
export type SubmitRequest = z.infer<typeof submitSchema>;

/** The result of the card authentication goes to `POST /submissions/:id/send`. */
export type SubmissionStart = ConsentStart & {submissionId: string};

/** That route's answer. There is no submission if the user declined. */
export type SendResult = {submission: Submission | null};

/** `POST /returns/:id/mark-filed` answers with the `Submission`. */
export const markFiledSchema = z.object({
  tax,
  way: z.enum(OWN_WAYS),
  filedOn: calendarDate,
  replaces,
});
export type MarkFiledRequest = z.infer<typeof markFiledSchema>;

export function filedPartPath({id}: Submission, part: FiledPart): string {
  return `/submissions/${id}/files/${part}`;
}

export type NoticeText = {text: string};

/** `GET` gives a `NoticeText`. Null for a part that is not a notice. */
export function noticePath({id}: Submission, part: FiledPart): string | null {
  return NOTICES.some(notice => notice === part) ? `/submissions/${id}/notices/${part}` : null;
}

export const PDF_MIME = 'application/pdf';
export const XTX_MIME = 'application/xml';
const NOTICE_MIME = 'text/plain';

export function filedPartFile(
  {taxYear, tax: kind}: Submission,
  part: FiledPart,
): {name: string; mime: string} {
  const notice = (which: string) => `${taxYear}-${PRINTOUT_SLUGS[kind]}-${which}-notice.txt`;
  switch (part) {
    case 'immediateNotice':
      return {name: notice('immediate'), mime: NOTICE_MIME};
    case 'finalNotice':
      return {name: notice('final'), mime: NOTICE_MIME};
    case 'xtx':
      return {name: formFileName(taxYear, kind, 'xtx'), mime: XTX_MIME};
    default:
      return {name: formFileName(taxYear, part, 'pdf'), mime: PDF_MIME};
  }
}
