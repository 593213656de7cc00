import type {CreditableGift} from '../tax/income/facts';
import {type FileableYear, isFileable, type TaxYear} from '../taxYears';
import {type Text, text} from '../text';

/** Every official form that Choba fills, by its e-Tax code, in the order that the schemas demand. */
export const FORM_NAMES = {
  KOA020: text('確定申告書', 'Income tax return'),
  KOA110: text('収支内訳書', 'Income and expense statement'),
  KOA210: text('青色申告決算書', 'Blue return financial statement'),
  KOB060: text('所得の内訳書', 'Schedule of payers'),
  KOB130: text('住宅借入金等特別控除額の計算明細書', 'Housing loan credit worksheet'),
  KOB140: text('家内労働者等の必要経費の額の計算書', 'Home worker’s expenses worksheet'),
  KOB200: text('政党等寄附金特別控除額の計算明細書', 'Political donation credit worksheet'),
  KOB560: text('医療費控除の明細書', 'Medical expenses schedule'),
  KOB565: text('医療費控除の明細書（次葉）', 'Medical expenses schedule, continued'),
  KOB570: text('セルフメディケーション税制の明細書', 'Self-medication schedule'),
  KOB575: text('セルフメディケーション税制の明細書（次葉）', 'Self-medication schedule, continued'),
  KOB920: text('認定ＮＰＯ法人等寄附金特別控除額の計算明細書', 'NPO donation credit worksheet'),
  KOB930: text(
    '公益社団法人等寄附金特別控除額の計算明細書',
    'Public-interest donation credit worksheet',
  ),
  KOE040: text('社会保険料等に係る控除証明書等の記載事項', 'Details of premium certificates'),
  KOE070: text('寄附金の受領証等の記載事項', 'Details of donation receipts'),
  SHA010: text('消費税及び地方消費税の申告書（一般用）', 'Consumption tax return, general'),
  SHA020: text('消費税及び地方消費税の申告書（簡易課税用）', 'Consumption tax return, simplified'),
  SHB017: text('付表1-3', 'Schedule 1-3'),
  SHB033: text('付表2-3', 'Schedule 2-3'),
  SHB047: text('付表4-3', 'Schedule 4-3'),
  SHB067: text('付表5-3', 'Schedule 5-3'),
  SHB070: text('付表6', 'Schedule 6'),
  SHC025: text('消費税の還付申告に関する明細書', 'Consumption tax refund schedule'),
} satisfies Record<string, Text>;
export type FormCode = keyof typeof FORM_NAMES;

/** 手続: income tax, and consumption tax by the general and the simplified method. */
export type Procedure = 'RKO0010' | 'RSH0010' | 'RSH0030';

/** A year can be filed without these. `etaxFindings` stops the returns that need one that it lacks. */
type Worksheet = 'KOB130' | 'KOB140' | 'KOB200' | 'KOB920' | 'KOB930';

type Versions = {[Code in FormCode | Procedure]: Code extends Worksheet ? string | null : string};

const SINCE_2024 = {
  KOB060: '6.0',
  KOB570: '6.0',
  KOB575: '6.0',
  KOE040: '3.0',
  KOE070: '5.0',

  RSH0010: '23.2.0',
  RSH0030: '23.2.0',
  SHA010: '10.0',
  SHA020: '9.0',
  SHB017: '2.0',
  SHB033: '2.0',
  SHB047: '1.0',
  SHB067: '1.0',
  SHB070: '1.0',
  SHC025: '2.0',
};

/** Null is a version that we don't have. It is never guessed. */
const VERSIONS: Record<FileableYear, Versions> = {
  2024: {
    ...SINCE_2024,
    RKO0010: '24.0.1',
    KOA020: '22.0',
    KOA110: '12.0',
    KOA210: '11.0',
    KOB130: '20.0',
    KOB140: '5.0',
    KOB200: '16.0',
    KOB560: '17.0',
    KOB565: '17.0',
    KOB920: '8.0',
    KOB930: '9.0',
  },
  2025: {
    ...SINCE_2024,
    RKO0010: '25.0.1',
    KOA020: '23.0',
    KOA110: '12.0',
    KOA210: '11.0',
    KOB130: '21.0',
    KOB140: '6.0',
    KOB200: '17.0',
    KOB560: '18.0',
    KOB565: '18.0',
    KOB920: '9.0',
    KOB930: '10.0',
  },
  2026: {
    ...SINCE_2024,
    RKO0010: '26.0.0',
    KOA020: '24.0',
    KOA110: '13.0',
    KOA210: '12.0',
    KOB130: null,
    KOB140: null,
    KOB200: null,
    KOB560: '18.0',
    KOB565: '18.0',
    KOB920: null,
    KOB930: null,
  },
};

/** Which of these e-Tax wants for 2026's consumption tax is unsettled, so the operator chooses. */
export const CONSUMPTION_VERSIONS_2026 = ['23.2.0', '26.0.0'] as const;
export type ConsumptionVersion = (typeof CONSUMPTION_VERSIONS_2026)[number];

/** The `VR` that e-Tax expects of a form or procedure in that year. */
export function versionOf(code: FormCode | Procedure, taxYear: TaxYear): string | null {
  return isFileable(taxYear) ? VERSIONS[taxYear][code] : null;
}

export const GIFT_WORKSHEETS = {
  political: 'KOB200',
  npo: 'KOB920',
  publicInterest: 'KOB930',
} as const satisfies Record<CreditableGift, FormCode>;

export function canEFileCredit(kind: CreditableGift, taxYear: TaxYear): boolean {
  return versionOf(GIFT_WORKSHEETS[kind], taxYear) !== null;
}
