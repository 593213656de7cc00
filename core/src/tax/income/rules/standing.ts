import {heading} from '../explain';
import {type Bands, flat, type Formula, rate} from './bands';
import type {Allowances, IncomeTaxRules, InsuranceRules, PayFormula} from './types';

// What several years' tables share. A year that changes one of these states its own value.

export function stepped(percent: number, plusYen: number): PayFormula {
  return {percent, plusYen, stepYen: 4_000};
}

/** 所得税法 第28条, 別表第五 */
export const UPPER_PAY_ROWS: Bands<PayFormula> = [
  [3_599_999, stepped(70, -80_000)],
  [6_599_999, stepped(80, -440_000)],
  [8_499_999, rate(90, -1_100_000)],
  [Infinity, rate(100, -1_950_000)],
];

const UPPER_PENSION_ROWS: Bands<Formula> = [
  [4_099_999, rate(75, -275_000)],
  [7_699_999, rate(85, -685_000)],
  [9_999_999, rate(95, -1_455_000)],
  [Infinity, rate(100, -1_955_000)],
];

/** 所得税法 第79条から第84条の2; タックスアンサー No.1160, 1171, 1177, 1180, 1191, 1195 */
export const ALLOWANCES: Omit<Allowances, 'basic'> = {
  spouse: [380_000, 260_000, 130_000],
  elderlySpouse: [480_000, 320_000, 160_000],
  specialSpouse: [
    [950_000, [380_000, 260_000, 130_000]],
    [1_000_000, [360_000, 240_000, 120_000]],
    [1_050_000, [310_000, 210_000, 110_000]],
    [1_100_000, [260_000, 180_000, 90_000]],
    [1_150_000, [210_000, 140_000, 70_000]],
    [1_200_000, [160_000, 110_000, 60_000]],
    [1_250_000, [110_000, 80_000, 40_000]],
    [1_300_000, [60_000, 40_000, 20_000]],
    [1_330_000, [30_000, 20_000, 10_000]],
    [Infinity, [0, 0, 0]],
  ],
  dependant: {general: 380_000, age19to22: 630_000, elderly: 480_000, parentAtHome: 580_000},
  specificRelative: [
    [850_000, 630_000],
    [900_000, 610_000],
    [950_000, 510_000],
    [1_000_000, 410_000],
    [1_050_000, 310_000],
    [1_100_000, 210_000],
    [1_150_000, 110_000],
    [1_200_000, 60_000],
    [1_230_000, 30_000],
    [Infinity, 0],
  ],
  disability: {general: 270_000, special: 400_000, specialCohabiting: 750_000},
  unmarried: {singleMother: 350_000, singleFather: 350_000, widow: 270_000},
  student: 270_000,
};

/** 所得税法 第76条, 第77条; タックスアンサー No.1140, 1145 */
export const INSURANCE: InsuranceRules = {
  newPolicy: {
    scale: [
      [20_000, rate(100)],
      [40_000, rate(50, 10_000)],
      [80_000, rate(25, 20_000)],
      [Infinity, flat(40_000)],
    ],
    classCapYen: 40_000,
  },
  raisedGeneral: null,
  oldPolicy: [
    [25_000, rate(100)],
    [50_000, rate(50, 12_500)],
    [100_000, rate(25, 25_000)],
    [Infinity, flat(50_000)],
  ],
  lifeCapYen: 120_000,
  earthquake: [[Infinity, rate(100)]],
  oldLongTerm: [
    [10_000, rate(100)],
    [20_000, rate(50, 5_000)],
    [Infinity, flat(15_000)],
  ],
  earthquakeCapYen: 50_000,
};

export const STANDING = {
  // 租税特別措置法 第41条の3の11; タックスアンサー No.1411
  adjustment: {payOverYen: 8_500_000, payUpToYen: 10_000_000, percent: 10, withPensionYen: 100_000},
  // 所得税法 第35条, 租税特別措置法 第41条の15の3; タックスアンサー No.1600
  pension: {
    under65: [[1_299_999, rate(100, -600_000)], ...UPPER_PENSION_ROWS],
    from65: [[3_299_999, rate(100, -1_100_000)], ...UPPER_PENSION_ROWS],
    cutByOtherIncome: [
      [10_000_000, 0],
      [20_000_000, 100_000],
      [Infinity, 200_000],
    ],
  },
  // 所得税法 第34条, 第57条, 第70条
  occasionalAllowanceYen: 500_000,
  familyWorker: {spouseYen: 860_000, otherYen: 500_000},
  lossCarryYears: 3,
  // 所得税法 第2条, 第83条, 第83条の2
  spouseFilerBands: [
    [9_000_000, 0],
    [9_500_000, 1],
    [10_000_000, 2],
    [Infinity, null],
  ],
  unmarriedIncomeLimitYen: 5_000_000,
  // 所得税法 第72条, 第73条; 租税特別措置法 第41条の17
  casualty: {incomePercent: 10, spendingThresholdYen: 50_000},
  medical: {thresholdYen: 100_000, thresholdPercent: 5, capYen: 2_000_000},
  selfMedication: {thresholdYen: 12_000, capYen: 88_000},
  // 所得税法 第78条; 租税特別措置法 第41条の18から第41条の18の3
  donation: {
    floorYen: 2_000,
    incomePercent: 40,
    creditPercent: {publicInterest: 40, npo: 40, political: 30},
    taxPercent: 25,
  },
  // 所得税法 第89条; タックスアンサー No.2260
  rates: [
    [1_949_999, rate(5)],
    [3_299_999, rate(10, -97_500)],
    [6_949_999, rate(20, -427_500)],
    [8_999_999, rate(23, -636_000)],
    [17_999_999, rate(33, -1_536_000)],
    [39_999_999, rate(40, -2_796_000)],
    [Infinity, rate(45, -4_796_000)],
  ],
  // 所得税法 第92条
  dividendCredit: {percent: 10, upperPercent: 5, upperFromYen: 10_000_000},
  surtax: {
    ...heading('復興特別所得税', 'Reconstruction surtax', '復興財源確保法 第13条'),
    perMille: 21,
  },
  // 所得税法 第121条; タックスアンサー No.1600, 1900
  filingDuty: {
    payLimitYen: 20_000_000,
    otherIncomeLimitYen: 200_000,
    smallPayYen: 1_500_000,
    pensionLimitYen: 4_000_000,
  },
} satisfies Partial<IncomeTaxRules>;
