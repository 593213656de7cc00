import {z} from 'zod';
import {yearOf} from '../dates';
import {
  casualtySchema,
  healthCheckSchema,
  housingLoanSchema,
  incomeSchema,
  lossSchema,
} from '../return/inputs/amounts';
import {QUESTION_KEYS} from '../return/inputs/answers';
import {familyMemberSchema, MAX_RELATIVES} from '../return/inputs/familyMember';
import {filerSchema, PAYMENT_METHODS, refundAccountSchema} from '../return/inputs/filer';
import {CREDITABLE_GIFTS} from '../tax/income/facts';
import {text} from '../text';
import {calendarDate, positiveYen, recordId, rule, taxYear} from '../validation';
import {oncePerYear, yearId} from './profile';

const AFTER_YEAR = text(
  'その年の末日までの日付にしてください',
  'This is after the end of the tax year',
);
const isAfter = (date: string | undefined, year: number) => !!date && yearOf(date) > year;

const prepaidYen = positiveYen.refine(
  amount => amount % 100 === 0,
  rule(
    text(
      '予定納税額は100円単位です。通知書の金額を確認してください',
      'Prepaid tax is a multiple of ¥100. Check the amount on the notice',
    ),
  ),
);

/** What the law lets the filer choose. Null follows the recommendation as the figures change. */
const choicesSchema = z.object({
  medicalClaim: z.enum(['medical', 'selfMedication']).nullable().default(null),
  giftsAsCredit: z.array(z.enum(CREDITABLE_GIFTS)).max(3).nullable().default(null),
  filingWay: z.enum(['eFiling', 'paper']).nullable().default(null),
});
export type ReturnChoices = z.infer<typeof choicesSchema>;
export type FilingWay = NonNullable<ReturnChoices['filingWay']>;

/** What only the filer can tell of a year. The figures are worked out from it, and never stored. */
export const taxReturnSchema = z
  .object({
    id: recordId,
    taxYear,
    /** An absent answer is unanswered. One counts only while its question is asked. */
    answers: z.partialRecord(z.enum(QUESTION_KEYS), z.boolean()).default({}),
    choices: choicesSchema.prefault({}),
    incomes: z.array(incomeSchema).max(100).default([]),
    prepaidYen: prepaidYen.nullable().default(null),
    casualty: casualtySchema.nullable().default(null),
    healthCheck: healthCheckSchema.nullable().default(null),
    /** While one of these four is null, last year's return or this year's slip stands in for it. */
    spouse: familyMemberSchema.nullable().default(null),
    relatives: z.array(familyMemberSchema).max(MAX_RELATIVES).nullable().default(null),
    housingLoan: housingLoanSchema.nullable().default(null),
    losses: z.array(lossSchema).max(3).nullable().default(null),
    /** The name and the tax office are in the year's profile. */
    filer: filerSchema.nullable().default(null),
    refundAccount: refundAccountSchema.nullable().default(null),
    paymentMethod: z.enum(PAYMENT_METHODS).nullable().default(null),
    /** The day it was first filed, which filing sets. It keeps a return filed on time on time. */
    filedOn: calendarDate.nullable().default(null),
  })
  .check(oncePerYear)
  .refine(
    record => !isAfter(record.housingLoan?.movedInDate, record.taxYear),
    rule(AFTER_YEAR, 'housingLoan', 'movedInDate'),
  )
  .refine(
    record => !isAfter(record.casualty?.date, record.taxYear),
    rule(AFTER_YEAR, 'casualty', 'date'),
  )
  .refine(
    record => !isAfter(record.filer?.birthDate, record.taxYear),
    rule(AFTER_YEAR, 'filer', 'birthDate'),
  );
export type TaxReturn = z.infer<typeof taxReturnSchema>;

export function blankReturn(year: number): TaxReturn {
  return taxReturnSchema.parse({id: yearId(year), taxYear: year});
}
