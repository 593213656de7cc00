import {z} from 'zod';
import {isRealDate, yearOf} from '../../dates';
import {type Text, text} from '../../text';
import {calendarDate, positiveYen, recordId, rule, taxYear, words, yen} from '../../validation';

/** The incomes that come from neither the books nor a withholding slip. */
export const TYPED_INCOMES = [
  'sideWork',
  'pension',
  'dividends',
  'occasional',
  'otherMisc',
  'rental',
] as const;
export type TypedIncomeKind = (typeof TYPED_INCOMES)[number];

export const INCOME_NAMES: Record<TypedIncomeKind, Text> = {
  sideWork: text('副業の収入', 'Side income'),
  pension: text('公的年金', 'Public pension'),
  dividends: text('配当', 'Dividends'),
  occasional: text('一時的な収入', 'One-off income'),
  otherMisc: text('その他の収入', 'Other income'),
  rental: text('家賃収入', 'Rental income'),
};

export const MISC_SOURCES = ['annuity', 'crypto', 'other'] as const;
export const MISC_SOURCE_NAMES: Record<(typeof MISC_SOURCES)[number], Text> = {
  annuity: text('個人年金保険', 'Private annuity'),
  crypto: text('暗号資産', 'Crypto-assets'),
  other: text('その他', 'Other'),
};

/** What one payer paid in the year. */
export const incomeSchema = z
  .object({
    id: recordId,
    kind: z.enum(TYPED_INCOMES),
    payer: words(30).min(1),
    payerAddress: words(100).default(''),
    /** 種目, such as 原稿料. */
    category: words(10).default(''),
    grossYen: positiveYen,
    /** Not for a pension or dividends. */
    expensesYen: yen.default(0),
    withheldYen: yen.default(0),
    /** Premiums taken out of a pension. */
    socialInsuranceYen: yen.default(0),
    /** 配当割額: resident tax taken out of dividends on listed shares. */
    residentWithheldYen: yen.default(0),
    /** For `otherMisc`, whose 区分 box asks. */
    miscSource: z.enum(MISC_SOURCES).default('other'),
  })
  .refine(
    income => income.withheldYen <= income.grossYen,
    rule(text('収入金額を超えています', 'This is more than the amount paid'), 'withheldYen'),
  );
export type TypedIncome = z.infer<typeof incomeSchema>;

export const lossSchema = z.object({year: taxYear, amountYen: yen});

export const casualtySchema = z.object({
  cause: words(15).min(1),
  date: calendarDate,
  property: words(30).min(1),
  lossYen: positiveYen,
  reimbursedYen: yen.default(0),
  disasterSpendingYen: yen.default(0),
});
export type CasualtyDetails = z.infer<typeof casualtySchema>;

export const HEALTH_CHECKS = [
  'workplace',
  'checkup',
  'metabolic',
  'cancer',
  'vaccination',
] as const;
export const HEALTH_CHECK_NAMES: Record<(typeof HEALTH_CHECKS)[number], Text> = {
  workplace: text('勤務先の定期健康診断', 'Workplace check-up'),
  checkup: text('健康診査・人間ドック', 'Other check-up'),
  metabolic: text('特定健康診査（メタボ健診）', 'Metabolic check-up'),
  cancer: text('がん検診', 'Cancer screening'),
  vaccination: text('予防接種', 'Vaccination'),
};

/** The 取組 that the self-medication schedule names, and who issued its paper. */
export const healthCheckSchema = z.object({kind: z.enum(HEALTH_CHECKS), issuer: words(30).min(1)});
export type HealthCheck = z.infer<typeof healthCheckSchema>;

const PERCENTAGE = text(
  '0より大きく100以下の数を、小数第2位までで入力してください',
  'Enter a percentage above 0 and up to 100, with at most two decimals',
);

/** Kept as the certificate prints it, such as 66.67. */
const percentage = z
  .string()
  .overwrite(typed => typed.normalize('NFKC').replace(/[\s%]/g, ''))
  .refine(typed => /^(100(\.00?)?|\d\d?(\.\d\d?)?)$/.test(typed) && +typed > 0, rule(PERCENTAGE))
  .default('100');

export const HOME_PURCHASES = ['plain', 'taxed', 'extended'] as const;
export const HOME_GRADES = ['other', 'energySaving', 'zeh', 'certified'] as const;

/** `HousingCertificate` in `tax/income/facts.ts` says what each of these means. */
export const housingLoanSchema = z.object({
  movedInDate: calendarDate,
  balanceYen: positiveYen,
  costYen: positiveYen,
  condition: z.enum(['new', 'used']),
  grade: z.enum(HOME_GRADES),
  purchase: z.enum(HOME_PURCHASES),
  smallHome: z.boolean().default(false),
  youngHousehold: z.boolean().default(false),
  earlyPermit: z.boolean().default(false),
  debtPercent: percentage,
  /** From 90%, the whole house counts as lived in (租税特別措置法通達 41-29). */
  livingPercent: percentage.overwrite(typed => (+typed >= 90 && +typed < 100 ? '100' : typed)),
  buildingPriceYen: positiveYen.nullable().default(null),
});
export type HousingLoanDetails = z.infer<typeof housingLoanSchema>;

/** Which of the certificate's particulars can change the credit, for a move on that day. */
export function housingBoxes(
  movedInDate: string | null,
): Record<'purchase' | 'youngHousehold' | 'earlyPermit', boolean> {
  const year = movedInDate && isRealDate(movedInDate) ? yearOf(movedInDate) : NaN;
  return {purchase: year <= 2022, youngHousehold: year >= 2024, earlyPermit: year >= 2024};
}
