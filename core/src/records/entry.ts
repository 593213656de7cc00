import {z} from 'zod';
import {yearOf} from '../dates';
import {sumBy} from '../money';
import {OUTSIDE_YEAR} from '../taxYears';
import {text} from '../text';
import {calendarDate, positiveYen, recordId, rule, taxYear, words} from '../validation';

/**
 * A line's consumption-tax treatment: the standard rate, the reduced rate, an export (免税),
 * non-taxable (非課税) or outside the tax (不課税). Amounts always include the tax.
 */
export const TAX_RATES = [10, 8, 0, 'exempt', 'outOfScope'] as const;
export const taxRateSchema = z.literal(TAX_RATES);
export type TaxRate = z.infer<typeof taxRateSchema>;

export const MAX_LINES = 100;

const lineSchema = z.object({
  accountId: recordId,
  side: z.enum(['debit', 'credit']),
  amountYen: positiveYen,
  taxRate: taxRateSchema,
  /** On a purchase: whether a qualified invoice (適格請求書) backs it. Absent means that one does. */
  qualifiedInvoice: z.boolean().optional(),
  /** On a sale: its type under the simplified method (事業区分). Absent means the filer's usual one. */
  businessType: z.literal([1, 2, 3, 4, 5, 6]).optional(),
});
export type JournalLine = z.infer<typeof lineSchema>;
export type Side = JournalLine['side'];
export type BusinessType = NonNullable<JournalLine['businessType']>;

export function sideTotal(
  lines: readonly Pick<JournalLine, 'side' | 'amountYen'>[],
  side: Side,
): number {
  return sumBy(lines, line => (line.side === side ? line.amountYen : 0));
}

/** A debit as a positive amount and a credit as a negative one. */
export function netDebit({side, amountYen}: Pick<JournalLine, 'side' | 'amountYen'>): number {
  return side === 'debit' ? amountYen : -amountYen;
}

/**
 * Choba derives opening balances and year-end adjustments instead of storing them. A journal from
 * another product brings its own as entries, marked with one of these so that none is added twice.
 */
export const ADJUSTMENT_KINDS = [
  'opening',
  'stock',
  'depreciation',
  'homeOffice',
  'family',
] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

export const entrySchema = z
  .object({
    id: recordId,
    taxYear,
    date: calendarDate,
    description: words(200),
    /** The client, payer or shop. */
    counterparty: words(100).default(''),
    source: z.enum(['manual', 'scan', 'bank', 'card', 'emoney', 'journalFile']),
    status: z.enum(['toReview', 'confirmed']),
    adjustment: z.enum(ADJUSTMENT_KINDS).nullable().default(null),
    externalTxnId: words(200).nullable().default(null),
    documentId: recordId.nullable().default(null),
    lines: z.array(lineSchema).min(2).max(MAX_LINES),
  })
  .refine(
    ({lines}) => sideTotal(lines, 'debit') === sideTotal(lines, 'credit'),
    rule(text('借方と貸方の金額が一致しません', 'Debits and credits must match'), 'lines'),
  )
  .refine(entry => yearOf(entry.date) === entry.taxYear, rule(OUTSIDE_YEAR, 'date'));
export type JournalEntry = z.infer<typeof entrySchema>;

/** For `sort`: oldest first, in an order that every device agrees on. */
export function byDateAndId(a: JournalEntry, b: JournalEntry): number {
  return (a.date === b.date ? a.id < b.id : a.date < b.date) ? -1 : 1;
}
