import {z} from 'zod';
import {type IsoDate, yearOf} from '../dates';
import {OUTSIDE_YEAR} from '../taxYears';
import {text} from '../text';
import {calendarDate, recordId, rule, taxYear, yen} from '../validation';
import {oncePerYear, yearId} from './profile';

/** 一般課税, 簡易課税, 2割特例 and 3割特例. */
export const METHODS = ['general', 'simplified', 'twentyPercent', 'thirtyPercent'] as const;
export type Method = (typeof METHODS)[number];

const yenByRate = z.object({standard: yen, reduced: yen});
const interimYen = yen.refine(
  amount => amount % 100 === 0,
  rule(
    text(
      '中間納付額は100円単位です。通知書の金額を確認してください',
      'Interim tax is a multiple of ¥100. Check the amount on the notice',
    ),
  ),
);

/**
 * An absent answer is unanswered, never "no". An answer stays stored when a change to an earlier
 * one takes its question away, and counts only while the question is asked.
 * `tax/consumption/questions/wording.ts` has the question behind each.
 */
const answersSchema = z
  .object({
    invoiceRegistered: z.boolean(),
    basePeriodOverLimit: z.boolean(),
    basePeriodSalesYen: yen,
    firstHalfSalesOverLimit: z.boolean(),
    firstHalfWagesOverLimit: z.boolean(),
    unusualCase: z.boolean(),
    electedTaxable: z.boolean(),
    inheritedBusiness: z.boolean(),
    costlyAsset: z.boolean(),
    shortenedPeriod: z.boolean(),
    registeredThisYear: z.boolean(),
    registeredOn: calendarDate,
    simplifiedElected: z.boolean(),
    businessType: z.literal([1, 2, 3, 4, 5, 6]),
    firstHalfSalesLarge: z.boolean(),
    soldAssets: z.boolean(),
    assetSalesYen: yen,
    exemptLastYear: z.boolean(),
    openingStockYen: yenByRate,
    exemptNextYear: z.boolean(),
    closingStockYen: yenByRate,
    importedGoods: z.boolean(),
    importTaxYen: yenByRate,
    reverseCharge: z.boolean(),
    recoveredDebts: z.boolean(),
    recoveredDebtsYen: yenByRate,
    interimAssessed: z.boolean(),
    interimNationalYen: interimYen,
    interimLocalYen: interimYen,
  })
  .partial();
export type ConsumptionAnswers = z.infer<typeof answersSchema>;
export type AnswerKey = keyof ConsumptionAnswers;

export const consumptionReturnSchema = z
  .object({
    id: recordId,
    taxYear,
    answers: answersSchema,
    /** The filer's own choice. Null follows the recommendation as the books change. */
    method: z.enum(METHODS).nullable(),
  })
  .check(oncePerYear)
  .refine(
    ({answers: {registeredOn}, taxYear: year}) => !registeredOn || yearOf(registeredOn) === year,
    rule(OUTSIDE_YEAR, 'answers', 'registeredOn'),
  );
export type ConsumptionReturn = z.infer<typeof consumptionReturnSchema>;

export function blankConsumptionReturn(year: number): ConsumptionReturn {
  return {id: yearId(year), taxYear: year, answers: {}, method: null};
}

/** The cut date that the year's journal must be totalled with. */
export function cutDateOf(record: ConsumptionReturn | undefined): IsoDate | null {
  return record?.answers.registeredOn ?? null;
}
