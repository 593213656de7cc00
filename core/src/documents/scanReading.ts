import {z} from 'zod';
import {bothLanguages, recordId} from '../validation';
import {RECEIPT_FIELDS, receiptReadingSchema} from './receiptReading';

const SCAN_FIELDS = [...RECEIPT_FIELDS, 'account'] as const;
export type ScanField = (typeof SCAN_FIELDS)[number];

/** A receipt, invoice or bill as it was read, with what the user's own books add to that. */
export const scanReadingSchema = receiptReadingSchema.extend({
  /** The name as it was read. `vendor` differs where the user has corrected that name before. */
  printedVendor: receiptReadingSchema.shape.vendor,
  /** The id of the suggested account. */
  account: recordId,
  accountReason: bothLanguages,
  unsure: z.array(z.enum(SCAN_FIELDS)),
});
export type ScanReading = z.infer<typeof scanReadingSchema>;
