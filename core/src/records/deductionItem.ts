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
export type MedicalKind = (typeof MEDICAL_KINDS)[number];

/** The last three may be taken as a tax credit instead of a deduction. */
export const DONATION_KINDS = ['hometown', 'other', 'publicInterest', 'npo', 'political'] as const;
export type DonationKind = (typeof DONATION_KINDS)[number];

/** Why a gift other than a hometown donation also lowers resident tax (第二表 住民税に関する事項). */
export const RESIDENT_CREDITS = ['communityChest', 'prefecture', 'municipality', 'both'] as const;

export const SOCIAL_INSURANCE_SCHEMES = [
  'nationalPension',
  'pensionFund',
  'nationalHealth',
  'longTermCare',
  'elderlyHealth',
] as const;
/** The three kinds of 小規模企業共済等掛金 (所得税法 第75条第2項), which the forms list apart. */
export const MUTUAL_AID_SCHEMES = ['smallBusiness', 'ideco', 'disabilityAid'] as const;
const SCHEMES = [...SOCIAL_INSURANCE_SCHEMES, ...MUTUAL_AID_SCHEMES] as const;
export type Scheme = (typeof SCHEMES)[number];

/** A line of the health insurer's notice (医療費通知), which sums one month at one provider. */
const noticeLineSchema = z.object({
  /** The month of treatment. */
  month: z.int().min(1).max(12).nullable(),
  /** What the notice prints. The item's amount is the part of it really paid in the year. */
  listedYen: positiveYen,
});

/**
 * Names what a certificate certified, such as one policy's premium, so that a later import knows
 * the record again after the user has edited it. Null for what was typed or photographed.
 */
export const importKey = recordId.nullable().default(null);

/** One payment that earns a deduction: a bill, a gift or a premium. */
export const deductionItemSchema = z
  .object({
    id: recordId,
    taxYear,
    kind: z.enum(ITEM_KINDS),
    /** The clinic, shop, municipality, insurer or scheme that was paid. */
    payee: words(100).min(1),
    payeeAddress: words(100).default(''),
    amountYen: positiveYen,
    reimbursedYen: yen.default(0),
    patient: words(30).default(''),
    medicalKind: z.enum(MEDICAL_KINDS).nullable().default(null),
    /** When a bill was paid. */
    paidDate: calendarDate.nullable().default(null),
    /** Set when the bill comes from the insurer's notice instead of a receipt. */
    notice: noticeLineSchema.nullable().default(null),
    /** 医薬品の名称, for self-medication. */
    medicines: words(100).default(''),
    donationKind: z.enum(DONATION_KINDS).nullable().default(null),
    donationDate: calendarDate.nullable().default(null),
    residentCredit: z.enum(RESIDENT_CREDITS).nullable().default(null),
    /** Mutual aid needs one. Social insurance without one goes on the forms under `payee`. */
    scheme: z.enum(SCHEMES).nullable().default(null),
    /** The user's word that no notice, certificate or slip includes this, however alike they look. */
    countSeparately: z.boolean().default(false),
    source: z.enum(ITEM_SOURCES),
    importKey,
    documentId: recordId.nullable().default(null),
  })
  .refine(
    item => item.kind !== 'donation' || item.donationKind !== null,
    rule(text('寄附先の種類を選んでください', 'Choose the kind of donation'), 'donationKind'),
  )
  .refine(
    item => item.kind !== 'mutualAid' || MUTUAL_AID_SCHEMES.some(scheme => scheme === item.scheme),
    rule(text('掛金の種類を選んでください', 'Choose the kind of plan'), 'scheme'),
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
