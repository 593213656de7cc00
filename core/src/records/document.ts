import {z} from 'zod';
import {text} from '../text';
import {taxYear, words} from '../validation';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const FILE_TOO_LARGE = text('ファイルは10MBまでです', 'A file can be at most 10 MB');

export const DOCUMENT_KINDS = [
  'receipt',
  'invoice',
  'bill',
  'medical',
  'selfMedication',
  'donationCert',
  'withholdingSlip',
  'premiumCert',
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** The fields sent beside the file in `POST /documents`. */
export const uploadSchema = z.object({
  id: z.uuid(),
  /** The year that was open when it was added. */
  taxYear,
  kind: z.enum(DOCUMENT_KINDS),
  /** True until the user has dealt with what was read from it. An attachment is never read. */
  awaitingReview: z.boolean(),
});
export type Upload = z.infer<typeof uploadSchema>;

export const documentSchema = uploadSchema.extend({
  fileName: words(200),
  mime: z.string(),
  extractStatus: z.enum(['pending', 'done', 'failed']),
  extracted: z.json().nullable(),
});
export type StoredDocument = z.infer<typeof documentSchema>;

/** A document as it stands when it has just been added, on the device and on the server alike. */
export function newDocument(upload: Upload, fileName: string, mime: string): StoredDocument {
  const extractStatus = upload.awaitingReview ? 'pending' : 'done';
  return {...upload, fileName, mime, extractStatus, extracted: null};
}
