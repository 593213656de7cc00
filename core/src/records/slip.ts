import {z} from 'zod';
import {sumBy} from '../money';
import {text} from '../text';
import {calendarDate, positiveYen, recordId, rule, taxYear, words, yen} from '../validation';
import {importKey, ITEM_SOURCES} from './deductionItem';

const blankOrYen = yen.default(0);
const people = z.int().min(0).max(99).default(0);

/** The ticks about the employee: 乙欄, 本人が障害者 (特別, その他), 寡婦, ひとり親, 勤労学生. */
export const SLIP_MARKS = [
  'secondJob',
  'specialDisability',
  'disability',
  'widow',
  'singleParent',
  'workingStudent',
] as const;
export type SlipMark = (typeof SLIP_MARKS)[number];

export const MAX_FORMER_JOBS = 10;
/** The slip has room for four names of each age group, and for two loans. */
export const MAX_DEPENDANTS = 8;
export const MAX_HOUSING_LOANS = 2;

const relativeSchema = z.object({name: words(30).default(''), kana: words(60).default('')});

const spouseSchema = relativeSchema.extend({
  /** 配偶者の合計所得 */
  incomeYen: blankOrYen,
  /** 老人: 70 or over. */
  elderly: z.boolean().default(false),
});

/** 控除対象扶養親族等の数, 16歳未満扶養親族の数 and 障害者の数. */
const dependantCountsSchema = z.object({
  /** 特定: 19 to 22. */
  specific: people,
  /** 老人, which includes its inner figure, the parents who live with the employee. */
  elderly: people,
  elderlyAtHome: people,
  other: people,
  /** 特親, from 2025. */
  specificRelative: people,
  under16: people,
  /** 特別障害者, which includes its inner figure, those who live with the employee. */
  specialDisability: people,
  specialDisabilityAtHome: people,
  disability: people,
  /** 非居住者である親族の数 */
  abroad: people,
});

const housingLoanSchema = z.object({
  /** 居住開始年月日 */
  movedInDate: calendarDate.nullable().default(null),
  /** 住宅借入金等特別控除区分, as the paper prints it, such as 住(特), or as the XML's two-digit code. */
  category: words(10).default(''),
  /** 住宅借入金等年末残高 */
  balanceYen: blankOrYen,
});

const formerJobSchema = z.object({
  payer: words(100).default(''),
  grossPayYen: positiveYen,
  withheldTaxYen: blankOrYen,
  socialInsuranceYen: blankOrYen,
});
export type FormerJob = z.infer<typeof formerJobSchema>;

const PART_OVER_WHOLE = text(
  '内訳の金額が合計を超えています',
  'This part is more than the total that includes it',
);

/** 給与所得の源泉徴収票, box by box. A blank box is 0, or null where blank itself says something. */
export const slipSchema = z
  .object({
    id: recordId,
    taxYear,
    payer: words(100).min(1),
    payerAddress: words(100).default(''),
    /** 種別, such as 給与・賞与. */
    payKind: words(10).default(''),
    /** 支払金額, which includes `unpaidPayYen` and the pay of `formerJobs`. */
    grossPayYen: positiveYen,
    /** The small inner figure (内書) of the pay box: not yet paid when the slip was made. */
    unpaidPayYen: blankOrYen,
    /** 給与所得控除後の金額. Blank without a year-end adjustment; the return works from gross pay. */
    employmentIncomeYen: yen.nullable().default(null),
    /** 所得金額調整控除額, already taken off `employmentIncomeYen`. */
    incomeAdjustmentYen: blankOrYen,
    /** 所得控除の額の合計額 */
    deductionsTotalYen: yen.nullable().default(null),
    /** 基礎控除の額. Up to 2024 it is left blank for the usual ¥480,000. */
    basicDeductionYen: yen.nullable().default(null),
    /** 源泉徴収税額, which includes `unpaidTaxYen`. */
    withheldTaxYen: yen,
    /** The inner figure of the tax box, which is the return's 未納付の源泉徴収税額. */
    unpaidTaxYen: blankOrYen,
    /** 社会保険料等の金額, which includes `mutualAidYen` and `nationalPensionYen`. */
    socialInsuranceYen: blankOrYen,
    /** The inner figure of the social insurance box: 小規模企業共済等掛金. */
    mutualAidYen: blankOrYen,
    /** 国民年金保険料等の金額 */
    nationalPensionYen: blankOrYen,
    yearEndAdjusted: z.boolean(),
    /** 生命保険料の控除額 */
    lifeDeductionYen: blankOrYen,
    newGeneralYen: blankOrYen,
    oldGeneralYen: blankOrYen,
    careYen: blankOrYen,
    newAnnuityYen: blankOrYen,
    oldAnnuityYen: blankOrYen,
    /** 地震保険料の控除額 */
    earthquakeDeductionYen: blankOrYen,
    oldLongTermYen: blankOrYen,
    /** 住宅借入金等特別控除の額 */
    housingCreditYen: blankOrYen,
    /** 住宅借入金等特別控除可能額 */
    housingCreditAvailableYen: blankOrYen,
    housingLoans: z.array(housingLoanSchema).max(MAX_HOUSING_LOANS).default([]),
    /** (源泉・特別)控除対象配偶者 */
    spouse: spouseSchema.nullable().default(null),
    /** 配偶者(特別)控除の額 */
    spouseDeductionYen: blankOrYen,
    /** 特定親族特別控除の額, from 2025. */
    specificRelativeDeductionYen: blankOrYen,
    dependantCounts: dependantCountsSchema.prefault({}),
    dependants: z
      .array(relativeSchema.extend({under16: z.boolean()}))
      .max(MAX_DEPENDANTS)
      .default([]),
    marks: z.array(z.enum(SLIP_MARKS)).max(SLIP_MARKS.length).default([]),
    /** 受給者生年月日 */
    birthDate: calendarDate.nullable().default(null),
    /** 摘要 */
    remarks: words(300).default(''),
    /** 前職分, from the remarks: earlier jobs of the year whose figures this slip's totals include. */
    formerJobs: z.array(formerJobSchema).max(MAX_FORMER_JOBS).default([]),
    /** 2024's 定額減税, from the remarks: 源泉徴収時所得税減税控除済額 and 控除外額. */
    flatCutGivenYen: blankOrYen,
    flatCutUnusedYen: blankOrYen,
    source: z.enum(ITEM_SOURCES),
    importKey,
    documentId: recordId.nullable().default(null),
  })
  .refine(slip => slip.unpaidPayYen <= slip.grossPayYen, rule(PART_OVER_WHOLE, 'unpaidPayYen'))
  .refine(slip => slip.unpaidTaxYen <= slip.withheldTaxYen, rule(PART_OVER_WHOLE, 'unpaidTaxYen'))
  .refine(
    slip => slip.mutualAidYen <= slip.socialInsuranceYen,
    rule(PART_OVER_WHOLE, 'mutualAidYen'),
  )
  .refine(
    slip => sumBy(slip.formerJobs, job => job.grossPayYen) <= slip.grossPayYen,
    rule(PART_OVER_WHOLE, 'formerJobs'),
  );
export type WithholdingSlip = z.infer<typeof slipSchema>;
