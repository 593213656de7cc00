import type {SlipMark, WithholdingSlip} from '../records/slip';
import {type Text, text} from '../text';

/** The paper is in Japanese, so the English keeps the printed name to find the box by. */
export type BoxName = Text & {gloss: string};

function box(printed: string, gloss: string): BoxName {
  return {...text(printed, `${printed} (${gloss})`), gloss};
}

export const SLIP_BOXES = {
  grossPayYen: box('支払金額', 'Gross pay'),
  employmentIncomeYen: box('給与所得控除後の金額', 'Employment income'),
  deductionsTotalYen: box('所得控除の額の合計額', 'Total deductions'),
  withheldTaxYen: box('源泉徴収税額', 'Tax withheld'),
  socialInsuranceYen: box('社会保険料等の金額', 'Social insurance'),
  mutualAidYen: box('社会保険料等の「内」', 'Of which iDeCo'),
  lifeDeductionYen: box('生命保険料の控除額', 'Life deduction'),
  earthquakeDeductionYen: box('地震保険料の控除額', 'Earthquake deduction'),
  newGeneralYen: box('新生命保険料の金額', 'New life premiums'),
  oldGeneralYen: box('旧生命保険料の金額', 'Old life premiums'),
  careYen: box('介護医療保険料の金額', 'Care premiums'),
  newAnnuityYen: box('新個人年金保険料の金額', 'New annuity premiums'),
  oldAnnuityYen: box('旧個人年金保険料の金額', 'Old annuity premiums'),
  nationalPensionYen: box('国民年金保険料等の金額', 'National pension'),
  oldLongTermYen: box('旧長期損害保険料の金額', 'Old long-term premiums'),
  spouseDeductionYen: box('配偶者(特別)控除の額', 'Spouse deduction'),
  specificRelativeDeductionYen: box('特定親族特別控除の額', 'Relatives aged 19 to 22'),
  housingCreditYen: box('住宅借入金等特別控除の額', 'Housing credit given'),
  housingCreditAvailableYen: box('住宅借入金等特別控除可能額', 'Housing credit available'),
  basicDeductionYen: box('基礎控除の額', 'Basic deduction'),
  incomeAdjustmentYen: box('所得金額調整控除額', 'Income adjustment'),
  unpaidPayYen: box('支払金額の「内」', 'Pay not yet paid'),
  unpaidTaxYen: box('源泉徴収税額の「内」', 'Tax not yet withheld'),
  flatCutGivenYen: box('所得税減税控除済額', 'Flat tax cut given'),
  flatCutUnusedYen: box('控除外額', 'Flat tax cut unused'),
} satisfies Partial<Record<keyof WithholdingSlip, BoxName>>;
export type SlipBox = keyof typeof SLIP_BOXES;

export const SPOUSE_INCOME_BOX = box('配偶者の合計所得', 'Spouse’s income');

export const COUNT_BOXES: Record<keyof WithholdingSlip['dependantCounts'], BoxName> = {
  specific: box('特定', 'Aged 19 to 22'),
  other: box('その他', 'Others from 16'),
  elderly: box('老人', 'Aged 70 or over'),
  elderlyAtHome: box('老人の「内」', 'Of whom parents at home'),
  under16: box('16歳未満扶養親族の数', 'Under 16'),
  specificRelative: box('特親', 'Earning, aged 19 to 22'),
  specialDisability: box('障害者の数：特別', 'Severely disabled'),
  specialDisabilityAtHome: box('特別の「内」', 'Of whom at home'),
  disability: box('障害者の数：その他', 'Otherwise disabled'),
  abroad: box('非居住者である親族の数', 'Living abroad'),
};

export const MARK_BOXES: Record<SlipMark, BoxName> = {
  secondJob: box('乙欄', 'Second job'),
  specialDisability: box('本人が障害者：特別', 'Severe disability'),
  disability: box('本人が障害者：その他', 'Other disability'),
  widow: box('寡婦', 'Widow'),
  singleParent: box('ひとり親', 'Single parent'),
  workingStudent: box('勤労学生', 'Working student'),
};
