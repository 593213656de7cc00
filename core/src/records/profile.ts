import {z} from 'zod';
import {isTaxYear, UNSUPPORTED_YEAR} from '../taxYears';
import {text} from '../text';
import {recordId, rule, taxYear, words} from '../validation';

export const MODES = ['business', 'sideJob', 'deductionsOnly'] as const;
export type Mode = (typeof MODES)[number];

/** The Mode Finder's answers. Null is a question that was not asked. */
const finderAnswersSchema = z.object({
  businessIncome: z.boolean().nullable(),
  employmentIncome: z.boolean().nullable(),
  sideIncome: z.boolean().nullable(),
  sideIncomeOverLimit: z.boolean().nullable(),
  consumptionTaxLiable: z.boolean().nullable(),
  blueApprovalFiled: z.boolean().nullable(),
});
export type FinderAnswers = z.infer<typeof finderAnswersSchema>;

/**
 * The id of a record that exists once a year. Two devices that both start a year then meet on
 * the same record, and the user settles any difference, instead of making two.
 */
export function yearId(year: number): string {
  return String(year);
}

export const oncePerYear = z.refine<{id: string; taxYear: number}>(
  record => record.id === yearId(record.taxYear),
  rule(text('IDには年分を指定してください', 'The id must be the tax year'), 'id'),
);

export const profileSchema = z
  .object({
    id: recordId,
    taxYear: taxYear.refine((year): boolean => isTaxYear(year), rule(UNSUPPORTED_YEAR)),
    mode: z.enum(MODES),
    returnType: z.enum(['blue', 'white']),
    consumptionTaxLiable: z.boolean(),
    /** The tier that the filer's books aim at. The return lowers it for paper or late filing. */
    blueDeductionTier: z.enum(['650k', '550k', '100k', 'none']),
    fullName: words(30).min(1),
    /** The office's five-digit e-Tax code; empty until chosen. */
    taxOffice: z.string().regex(/^(\d{5})?$/),
    finderAnswers: finderAnswersSchema,
    /** Set by filing. A locked year takes no change until the user unlocks it. */
    locked: z.boolean(),
  })
  .check(oncePerYear)
  .refine(
    profile => profile.returnType === 'white' || profile.mode === 'business',
    rule(text('青色申告は事業モードで選べます', 'A blue return needs Business mode'), 'returnType'),
  )
  .refine(
    profile => (profile.returnType === 'white') === (profile.blueDeductionTier === 'none'),
    rule(
      text('青色申告特別控除は青色申告のときに選びます', 'Only a blue return has a blue deduction'),
      'blueDeductionTier',
    ),
  );
export type TaxProfile = z.infer<typeof profileSchema>;

export const YEAR_LOCKED = text(
  'この年分は申告済みのためロックされています。変更するにはロックを解除してください',
  'This year is filed and locked. Unlock it to make changes',
);
export const YEAR_NOT_OPEN = text('先にその年分を開いてください', 'Open that tax year first');
