import {z} from 'zod';
import {type PaperReading, paperReadingSchema} from '../documents/paperReading';
import {type ScanReading, scanReadingSchema} from '../documents/scanReading';
import {text} from '../text';
import {bothLanguages, calendarDate, taxYear, words} from '../validation';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const FILE_TOO_LARGE = text('ファイルは10MBまでです', 'A file can be at most 10 MB');

/** These become journal entries. */
const SCAN_KINDS = ['receipt', 'invoice', 'bill'] as const;
type ScanKind = (typeof SCAN_KINDS)[number];

/** These become deduction items and slips. */
const PAPER_KINDS = [
  'medical',
  'selfMedication',
  'donationCert',
  'withholdingSlip',
  'premiumCert',
] as const;
export type PaperKind = (typeof PAPER_KINDS)[number];

const DOCUMENT_KINDS = [...SCAN_KINDS, ...PAPER_KINDS] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export function isScanKind(kind: DocumentKind): kind is ScanKind {
  return SCAN_KINDS.some(each => each === kind);
}

/** The fields sent beside the file in `POST /documents`. */
export const uploadSchema = z.object({
  id: z.uuid(),
  /** The year that was open when it was added. */
  taxYear,
  kind: z.enum(DOCUMENT_KINDS),
  /**
   * A draft, which the server reads; an attachment is never read. The server clears this for good
   * once an entry, item or slip links to the document.
   */
  awaitingReview: z.boolean(),
});
export type Upload = z.infer<typeof uploadSchema>;

/** What a document is searched by: first as it was read, then as the user confirmed it. */
const particularsSchema = z.object({
  date: calendarDate.nullable(),
  amountYen: z.int().positive().nullable(),
  vendor: words(100),
});
export type Particulars = z.infer<typeof particularsSchema>;

export const documentSchema = uploadSchema.extend({
  fileName: words(200),
  mime: z.string(),
  /** This and `contentHash` are null until the server has the file. */
  addedAt: z.iso.datetime().nullable(),
  contentHash: z.string().nullable(),
  extractStatus: z.enum(['pending', 'done', 'failed']),
  extracted: z.union([scanReadingSchema, paperReadingSchema]).nullable(),
  /** Why the reading failed. */
  failure: bothLanguages.nullable(),
  ...particularsSchema.shape,
});
export type StoredDocument = z.infer<typeof documentSchema>;

/** A document as it stands when it has just been added. */
export function newDocument(upload: Upload, fileName: string, mime: string): StoredDocument {
  return {
    ...upload,
    fileName,
    mime,
    addedAt: null,
    contentHash: null,
    extractStatus: upload.awaitingReview ? 'pending' : 'done',
    extracted: null,
    failure: null,
    date: null,
    amountYen: null,
    vendor: '',
  };
}

export function scanReadingOf({extracted}: StoredDocument): ScanReading | null {
  return extracted && 'account' in extracted ? extracted : null;
}

export function paperReadingOf({extracted}: StoredDocument): PaperReading | null {
  return extracted && 'items' in extracted ? extracted : null;
}
