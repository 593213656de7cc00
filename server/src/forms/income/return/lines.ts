import {type FileableYear, formYearOf, type TaxYear} from '@choba/core/taxYears';

/** 収入金額等, boxes ア to サ. */
const RECEIPTS = [
  'businessRevenue',
  'farmRevenue',
  'rentalRevenue',
  'grossDividends',
  'grossPay',
  'grossPension',
  'sideWorkRevenue',
  'otherMiscRevenue',
  'shortTermGains',
  'longTermGains',
  'occasionalGains',
] as const;

/** The numbered lines of 第一表, in printed order. */
// prettier-ignore
const NUMBERED = [
  // 所得金額等
  'business', 'farm', 'rental', 'interest', 'dividends', 'employment', 'pension', 'sideWork',
  'otherMisc', 'misc', 'occasional', 'totalIncome',
  // 所得から差し引かれる金額
  'socialInsurance', 'mutualAid', 'life', 'earthquake', 'widowOrSingleParent', 'studentOrDisabled',
  'spouse', 'dependants', 'specificRelatives', 'basic', 'subtotal', 'casualty', 'medical',
  'donation', 'totalDeductions',
  // 税金の計算
  'taxableIncome', 'computedTax', 'dividendCredit', 'otherCredit', 'housingCredit',
  'donationCredits', 'refitCredits', 'afterCredits', 'disasterRelief', 'beforeFlatCut', 'flatCut',
  'baseTax', 'surtax', 'totalTax', 'foreignTax', 'withheld', 'declared', 'prepaid', 'payable',
  'refund',
  // 修正申告, その他 and 延納の届出
  'beforeAmendment', 'increase', 'withoutPension', 'spouseIncome', 'familyWages', 'blueDeduction',
  'miscWithheld', 'unpaidWithheld', 'lossesDeducted', 'averaged', 'fluctuating', 'dueByDeadline',
  'deferred',
] as const;

export type NumberedLine = (typeof NUMBERED)[number];
export type Line = (typeof RECEIPTS)[number] | NumberedLine;

/** Lines that take up more than one number, such as ㊱～㊳. */
export const SPANS: Partial<Record<Line, number>> = {
  widowOrSingleParent: 2,
  studentOrDisabled: 2,
  spouse: 2,
  donationCredits: 3,
  refitCredits: 3,
  foreignTax: 2,
};

/** The lines that a year's form lacks. Those after them move up. */
const ABSENT: Record<FileableYear, readonly Line[]> = {
  2024: ['specificRelatives'],
  2025: ['beforeFlatCut', 'flatCut'],
  2026: ['beforeFlatCut', 'flatCut'],
};

/** Written as 0 where any other line is left blank. */
export const SHOWN_AT_ZERO: readonly Line[] = [
  'totalIncome',
  'taxableIncome',
  'computedTax',
  'totalTax',
  'declared',
  'payable',
];

export function hasLine(taxYear: TaxYear, line: Line): boolean {
  return !ABSENT[formYearOf(taxYear)].includes(line);
}

/** A line's circled number in that year; the first, if it has several. */
export function numberOf(taxYear: TaxYear, line: NumberedLine): number {
  const above = NUMBERED.slice(0, NUMBERED.indexOf(line)).filter(each => hasLine(taxYear, each));
  return above.reduce((number, each) => number + (SPANS[each] ?? 1), 1);
}

export function isNumbered(line: Line): line is NumberedLine {
  return NUMBERED.some(each => each === line);
}

export function kanaOf(line: Exclude<Line, NumberedLine>): string {
  return 'アイウエオカキクケコサ'.charAt(RECEIPTS.indexOf(line));
}

const OUT_OF_SEQUENCE: Partial<Record<Line, string>> = {
  specificRelatives: 'G110',
  beforeFlatCut: '',
  flatCut: '',
};
const IN_SEQUENCE = [...RECEIPTS, ...NUMBERED].filter(line => !(line in OUT_OF_SEQUENCE));

/** The code that the paper form prints beside an amount. They run on from G28. */
export function fieldCodeOf(line: Line): string {
  return OUT_OF_SEQUENCE[line] ?? `G${28 + IN_SEQUENCE.indexOf(line)}`;
}

/** How the form codes two grounds in one box: 1 for the first, 2 for the second and 3 for both. */
export function eitherOrBoth(first: unknown, second: unknown): number {
  return (first ? 1 : 0) + (second ? 2 : 0);
}
