import {z} from 'zod';
import {yearOf} from '../dates';
import {OUTSIDE_YEAR} from '../taxYears';
import {text} from '../text';
import {calendarDate, positiveYen, recordId, rule, taxYear, words, yen} from '../validation';

export const ITEM_SOURCES = ['upload', 'portal', 'hometownSite', 'manual'] as const;

export const PREMIUM_KINDS = [
  'socialInsurance',
  'mutualAid',
  'newGeneral',
  'oldGeneral',
  'care',
  'newAnnuity',
  'oldAnnuity',
  'earthquake',
  'oldLongTerm',
] as const;
export type PremiumKind = (typeof PREMIUM_KINDS)[number];

export const ITEM_KINDS = ['medical', 'selfMedication', 'donation', ...PREMIUM_KINDS] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** The four tick boxes of the 医療費控除の明細書. */
export const MEDICAL_KINDS = ['treatment', 'medicine', 'careService', 'other'] as const;

/** The last three may be taken as a tax credit instead of a deduction. */
export const DONATION_KINDS = ['hometown', 'other', 'publicInterest', 'npo', 'political'] as const;
export type DonationKind = (typeof DONATION_KINDS)[number];

/** One payment that earns a deduction: a bill, a gift or a premium. */
export const deductionItemSchema = z
  .object({
    id: recordId,
    taxYear,
    kind: z.enum(ITEM_KINDS),
    /** The clinic, shop, municipality, insurer or scheme that was paid. */
    payee: words(100).min(1),
    amountYen: positiveYen,
    reimbursedYen: yen.default(0),
    patient: words(30).default(''),
    medicalKind: z.enum(MEDICAL_KINDS).nullable().default(null),
    /** When a bill was paid. */
    paidDate: calendarDate.nullable().default(null),
    donationKind: z.enum(DONATION_KINDS).nullable().default(null),
    donationDate: calendarDate.nullable().default(null),
    source: z.enum(ITEM_SOURCES),
    documentId: recordId.nullable().default(null),
  })
  .refine(
    item => item.kind !== 'donation' || item.donationKind !== null,
    rule(text('寄附先の種類を選んでください', 'Choose the kind of donation'), 'donationKind'),
  )
  .refine(
    item => !item.paidDate || yearOf(item.paidDate) === item.taxYear,
    rule(OUTSIDE_YEAR, 'paidDate'),
  )
  .refine(
    item => !item.donationDate || yearOf(item.donationDate) === item.taxYear,
    rule(OUTSIDE_YEAR, 'donationDate'),
  );
export type DeductionItem = z.infer<typeof deductionItemSchema>;
