import {z} from 'zod';
import {yearOf} from '../dates';
import {MAX_YEN} from '../money';
import {isRegistrationNumber, parseRegistrationNumber} from '../registrationNumber';
import {OUTSIDE_YEAR} from '../taxYears';
import {text} from '../text';
import {calendarDate, recordId, rule, taxYear, words, yen} from '../validation';
import {oncePerYear, yearId} from './profile';

export const YEAR_END_STEPS = [
  'opening',
  'unpaid',
  'stock',
  'homeOffice',
  'assets',
  'family',
  'details',
] as const;
export type YearEndStep = (typeof YEAR_END_STEPS)[number];

/** An asset or a liability on 1 January. 元入金 is what balances them, so it is never typed. */
const openingBalanceSchema = z.object({
  accountId: recordId,
  /** The client, on a receivable. */
  counterparty: words(100).default(''),
  amountYen: z.int().min(-MAX_YEN).max(MAX_YEN),
});
export type OpeningBalance = z.infer<typeof openingBalanceSchema>;

export const MAX_FAMILY_WORKERS = 8;
export const MAX_STAFF = 200;

const workerSchema = z.object({
  name: words(30).min(1),
  birthDate: calendarDate,
  months: z.int().min(1).max(12),
  payYen: yen.default(0),
  bonusYen: yen.default(0),
  withheldYen: yen.default(0),
});
export type Worker = z.infer<typeof workerSchema>;

const familyWorkerSchema = workerSchema.extend({
  spouse: z.boolean(),
  /** 続柄 as the forms print it, such as 妻 or 長男. */
  relation: words(5).min(1),
  /** 従事の程度・仕事の内容 */
  duties: words(30).default(''),
});
export type FamilyWorker = z.infer<typeof familyWorkerSchema>;

/** What the statements ask about a client, supplier or other payee that the journal does not hold. */
const partySchema = z.object({
  /** As the journal spells it, and as the forms should where that differs. */
  name: words(100).min(1),
  printedName: words(100).default(''),
  address: words(100).default(''),
  registrationNo: z
    .string()
    .overwrite(typed => parseRegistrationNumber(typed) ?? typed)
    .refine(
      typed => !typed || isRegistrationNumber(typed),
      rule(text('Tと13桁の数字を確認してください', 'Check the number: T and 13 digits')),
    )
    .default(''),
  /** 賃借物件: what a landlord lets. */
  property: words(14).default(''),
  /** The parts of the year's rent that were 権利金 and 更新料. */
  keyMoneyYen: yen.default(0),
  renewalYen: yen.default(0),
  /** Whether the statement lists it as a tax accountant, lawyer or the like. Null goes by its name. */
  adviser: z.boolean().nullable().default(null),
  /** The income tax kept back from an adviser's fees. */
  withheldYen: yen.default(0),
  /** Whether it is listed as a lender that is no financial institution. Null goes by its name. */
  privateLender: z.boolean().nullable().default(null),
  /** What such a lender is still owed on 31 December. */
  owedYen: yen.default(0),
});
export type PartyDetails = z.infer<typeof partySchema>;

const businessShareSchema = z.object({accountId: recordId, percent: z.int().min(0).max(100)});
export type BusinessShare = z.infer<typeof businessShareSchema>;

/** The user's answers for closing a year. The entries that follow from them are never stored. */
export const yearEndSchema = z
  .object({
    id: recordId,
    taxYear,
    /** A step that is absent is unanswered. `none` sets its figures aside without losing them. */
    checklist: z.partialRecord(z.enum(YEAR_END_STEPS), z.enum(['done', 'none'])).default({}),
    /** Set when the business began or ended during the year. */
    openedOn: calendarDate.nullable().default(null),
    closedOn: calendarDate.nullable().default(null),
    /** Null carries last year's closing balances forward. */
    openingBalances: z.array(openingBalanceSchema).max(500).nullable().default(null),
    closingStockYen: yen.nullable().default(null),
    /** 家事按分: how much of an expense account was for the business. */
    businessShares: z
      .array(businessShareSchema)
      .max(100)
      .refine(
        shares => new Set(shares.map(share => share.accountId)).size === shares.length,
        rule(text('同じ科目が2回あります', 'An account is listed twice')),
      )
      .default([]),
    familyWorkers: z.array(familyWorkerSchema).max(MAX_FAMILY_WORKERS).default([]),
    staff: z.array(workerSchema).max(MAX_STAFF).default([]),
    parties: z.array(partySchema).max(200).default([]),
    /** 本年中における特殊事情 */
    remarks: words(275).default(''),
  })
  .check(oncePerYear)
  .refine(
    end => !end.openedOn || yearOf(end.openedOn) === end.taxYear,
    rule(OUTSIDE_YEAR, 'openedOn'),
  )
  .refine(
    end => !end.closedOn || yearOf(end.closedOn) === end.taxYear,
    rule(OUTSIDE_YEAR, 'closedOn'),
  )
  .refine(
    ({openedOn, closedOn}) => !openedOn || !closedOn || openedOn <= closedOn,
    rule(text('開業日以降の日付にしてください', 'This is before the business opened'), 'closedOn'),
  );
export type YearEnd = z.infer<typeof yearEndSchema>;

/** A year's unanswered record, filled in with what usually stays the same from the last. */
export function newYearEnd(year: number, last?: YearEnd): YearEnd {
  return yearEndSchema.parse({
    id: yearId(year),
    taxYear: year,
    businessShares: last?.businessShares,
    familyWorkers: last?.familyWorkers.map(worker => ({
      ...worker,
      payYen: 0,
      bonusYen: 0,
      withheldYen: 0,
    })),
    parties: last?.parties.map(party => ({
      ...party,
      keyMoneyYen: 0,
      renewalYen: 0,
      withheldYen: 0,
      owedYen: 0,
    })),
  });
}
