import {z} from 'zod';
import {positiveYen, recordId, taxYear, words, yen} from '../validation';
import {ITEM_SOURCES} from './deductionItem';

const blankOrYen = yen.default(0);

/** 給与所得の源泉徴収票, box by box. A blank box is 0, or null where blank itself says something. */
export const slipSchema = z.object({
  id: recordId,
  taxYear,
  payer: words(100).min(1),
  payerAddress: words(100).default(''),
  /** 支払金額 */
  grossPayYen: positiveYen,
  /** 給与所得控除後の金額. Blank without a year-end adjustment; the return works from gross pay. */
  employmentIncomeYen: yen.nullable().default(null),
  /** 所得控除の額の合計額 */
  deductionsTotalYen: yen.nullable().default(null),
  /** 源泉徴収税額 */
  withheldTaxYen: yen,
  /** 社会保険料等の金額, which includes `mutualAidYen`. */
  socialInsuranceYen: blankOrYen,
  /** The small inner figure (内書) of the social insurance box: 小規模企業共済等掛金. */
  mutualAidYen: blankOrYen,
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
  source: z.enum(ITEM_SOURCES),
  documentId: recordId.nullable().default(null),
});
export type WithholdingSlip = z.infer<typeof slipSchema>;
