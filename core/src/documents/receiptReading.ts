import {z} from 'zod';
import {registrationNumber} from '../registrationNumber';
import {calendarDate, positiveYen, words} from '../validation';

export const MAX_NAME_LENGTH = 60;
export const MAX_VENDOR_CANDIDATES = 4;

const name = words(MAX_NAME_LENGTH).min(1);
const chargedRate = z.literal([10, 8]);
export type ChargedRate = z.infer<typeof chargedRate>;

export const RECEIPT_FIELDS = ['vendor', 'date', 'total', 'taxRate', 'registrationNo'] as const;

/** What the server read from a receipt, an invoice or a bill. Null is "not found". */
export const receiptReadingSchema = z.object({
  /** An invoice (請求書) or a bill (払込票, 検針票) may not have been paid yet. */
  looksLike: z.enum(['receipt', 'invoice', 'bill']),
  /** Who issued it. On an invoice that the user sent, this is the user. */
  vendor: name.nullable(),
  /** Names to offer, the likeliest first. The first is `vendor`. */
  vendorCandidates: z.array(name).max(MAX_VENDOR_CANDIDATES),
  /** Whom it is made out to (宛名), without 御中 or 様. */
  addressee: name.nullable(),
  registrationNo: registrationNumber.nullable(),
  /** The issuer's, in digits alone. */
  phone: z
    .string()
    .regex(/^0\d{9,10}$/)
    .nullable(),
  date: calendarDate.nullable(),
  /** In yen, with consumption tax, and before any withholding. */
  total: positiveYen.nullable(),
  /** Income tax that an invoice takes off its total (源泉徴収税額). */
  withheldTaxYen: positiveYen.nullable(),
  /** The rate on most of the total: as printed, or else as the printed tax implies. */
  taxRate: chargedRate.nullable(),
  /**
   * The rates printed as charged, each with its part of the total, tax included. The parts fall
   * short of the total where some of it bears no consumption tax, such as stamps or bath tax.
   */
  rates: z.array(z.object({taxRate: chargedRate, amountYen: positiveYen.nullable()})).max(2),
  /** How the paper says that it was paid. */
  paidBy: z.enum(['cash', 'card', 'emoney']).nullable(),
  /** The fields that the draft asks the user to check. */
  unsure: z.array(z.enum(RECEIPT_FIELDS)),
});
export type ReceiptReading = z.infer<typeof receiptReadingSchema>;
