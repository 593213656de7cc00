import {floorTo, shareFloor} from '@choba/core/money';
import {type Content, type Elements, eraYear, evenZero, ref, ticked} from '../../etax/elements';
import {notBelowZero, type Sum} from '../../etax/sums';
import type {FormSource} from '../../source';
import type {FirstPage} from './fillFirstPage';
import {hasLine, type Line, SHOWN_AT_ZERO} from './lines';

type Box = (line: Line) => Content;

const paidInHundreds = (yen: number): number => (yen > 0 ? floorTo(yen, 100) : yen);

/** The formulas of the agency's 帳票フィールド仕様書. */
export const FIRST_PAGE_SUMS: readonly Sum[] = [
  {total: 'ABB01130', of: ['ABB01060', 'ABB01090', 'ABB01120'], rounded: notBelowZero},
  {
    total: 'ABB00555',
    of: [
      'ABB00450',
      'ABB00460',
      'ABB00470',
      'ABB00480',
      'ABB00500',
      'ABB00510',
      'ABB00520',
      'ABB00540',
      'ABB00548',
      'ABB00550',
    ],
  },
  {total: 'ABB00560', of: ['ABB00430', 'ABB00440', 'ABB00490', 'ABB00555']},
  {
    total: 'ABB00670',
    of: ['ABB00590'],
    less: ['ABB00600', 'ABB00650', 'ABB00660'],
    rounded: notBelowZero,
  },
  {total: 'ABB01010', of: ['ABB00670'], less: ['ABB00688'], rounded: notBelowZero},
  {total: 'ABB01020', of: ['ABB01010'], rounded: yen => shareFloor(yen, 21, 1000)},
  {total: 'ABB01030', of: ['ABB01010', 'ABB01020']},
  {total: 'ABB00720', of: ['ABB01030'], less: ['ABB00710'], rounded: paidInHundreds},
  {
    total: 'ABB00750',
    of: ['ABB00720'],
    less: ['ABB00730'],
    rounded: yen => notBelowZero(paidInHundreds(yen)),
  },
  {total: 'ABB00760', of: ['ABB00730'], less: ['ABB00720'], rounded: notBelowZero},
];

function heading({taxYear}: FormSource, {blue, carriesLoss}: FirstPage): Elements {
  return {
    ABA00010: ref('NENBUN'),
    ABA00020: ref('SHINKOKU_KBN'),
    ABA00030: ref('ZEIMUSHO'),
    ABA00040: ref('TEISYUTSU_DAY'),
    ABA00050: {
      ABA00060: {ABA00080: ref('NOZEISHA_ZIP'), ABA00090: ref('NOZEISHA_ADR')},
      ABA00100: {ABA00110: eraYear(taxYear + 1), ABA00120: ref('ICHIGATSUIPPI_ADR')},
      ABA00125: ref('NOZEISHA_BANGO'),
      ABA00130: ref('NOZEISHA_NM_KN'),
      ABA00140: ref('NOZEISHA_NM'),
      ABA00160: ref('SHOKUGYO'),
      ABA00170: ref('NOZEISHA_YAGO'),
      ABA00180: ref('SETAINUSHI_NM'),
      ABA00190: ref('SETAINUSHI_ZOKU'),
      ABA00200: ref('BIRTHDAY'),
      ABA00220: ref('NOZEISHA_TEL'),
      ABA00230: {ABA00240: ticked(blue), ABA00253: ticked(carriesLoss)},
    },
  };
}

function incomes(box: Box, {classes}: FirstPage): Elements {
  return {
    ABB00010: {
      ABB00020: {ABB00025: classes.bookkeeping, ABB00030: box('businessRevenue')},
      ABB00050: box('rentalRevenue'),
      ABB00070: box('grossDividends'),
      ABB00075: classes.payAdjustment,
      ABB00080: box('grossPay'),
      ABB00090: {
        ABB00100: box('grossPension'),
        ABB00105: box('sideWorkRevenue'),
        ABB00107: classes.miscSource,
        ABB00110: box('otherMiscRevenue'),
      },
      ABB00230: box('occasionalGains'),
    },
    ABB00270: {
      ABB00280: {ABB00300: box('business')},
      ABB00340: box('rental'),
      ABB00360: box('dividends'),
      ABB00370: box('employment'),
      ABB01050: {
        ABB01060: box('pension'),
        ABB01070: {ABB01090: box('sideWork')},
        ABB01100: {ABB01120: box('otherMisc')},
        ABB01130: box('misc'),
      },
      ABB00400: box('occasional'),
      ABB00410: box('totalIncome'),
    },
  };
}

function deductions(box: Box, {classes}: FirstPage): Elements {
  return {
    ABB00430: box('casualty'),
    ABB00435: classes.selfMedication,
    ABB00440: box('medical'),
    ABB00450: box('socialInsurance'),
    ABB00460: box('mutualAid'),
    ABB00470: box('life'),
    ABB00480: box('earthquake'),
    ABB00490: box('donation'),
    ABB00495: classes.singleParent,
    ABB00500: box('widowOrSingleParent'),
    ABB00510: box('studentOrDisabled'),
    ABB00515: classes.specialSpouse,
    ABB00517: classes.spouseAbroad,
    ABB00520: box('spouse'),
    ABB00535: classes.dependantsAbroad,
    ABB00540: box('dependants'),
    ABB00542: {
      ABB00544: classes.specificAbroad,
      ABB00546: classes.specificCount,
      ABB00548: box('specificRelatives'),
    },
    ABB00550: box('basic'),
    ABB00555: box('subtotal'),
    ABB00560: box('totalDeductions'),
  };
}

function tax(box: Box, {classes}: FirstPage): Elements {
  return {
    ABB00580: box('taxableIncome'),
    ABB00590: box('computedTax'),
    ABB00600: box('dividendCredit'),
    ABB00647: classes.housingAdjusted,
    ABB00650: box('housingCredit'),
    ABB00660: box('donationCredits'),
    ABB00670: box('afterCredits'),
    ABB00682: box('beforeFlatCut'),
    ABB00684: {ABB00686: classes.flatCutPeople, ABB00688: box('flatCut')},
    ABB01010: box('baseTax'),
    ABB01020: box('surtax'),
    ABB01030: box('totalTax'),
    ABB00710: box('withheld'),
    ABB00720: box('declared'),
    ABB00730: box('prepaid'),
    ABB00740: {ABB00750: box('payable'), ABB00760: box('refund')},
  };
}

export function firstPageElements(source: FormSource, page: FirstPage): Elements {
  const box: Box = line => {
    const yen = hasLine(source.taxYear, line) && page.amounts[line];
    return yen === 0 && SHOWN_AT_ZERO.includes(line) ? evenZero(yen) : yen;
  };
  return {
    '@page': 1,
    ABA00000: heading(source, page),
    ABB00000: {
      ...incomes(box, page),
      ABB00420: deductions(box, page),
      ABB00570: tax(box, page),
      ABB00770: {
        ABB00775: box('withoutPension'),
        ABB00780: box('spouseIncome'),
        ABB00790: box('familyWages'),
        ABB00800: box('blueDeduction'),
        ABB00810: box('miscWithheld'),
        ABB00820: box('unpaidWithheld'),
        ABB00830: box('lossesDeducted'),
      },
      ABB00940: {ABB00950: ref('KANPU_KINYUKIKAN')},
    },
    ABZ40000: ticked(source.taxpayer.refundAccount?.to === 'registered'),
  };
}
