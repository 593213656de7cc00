import {flat, rate} from './bands';
import {ALLOWANCES} from './standing';
import type {ResidentRules} from './types';

/** At the standard rates, prefecture and municipality together. */
export const RESIDENT: ResidentRules = {
  // 地方税法 第314条の2
  allowances: {
    basic: [
      [24_000_000, 430_000],
      [24_500_000, 290_000],
      [25_000_000, 150_000],
      [Infinity, 0],
    ],
    spouse: [330_000, 220_000, 110_000],
    elderlySpouse: [380_000, 260_000, 130_000],
    specialSpouse: [
      [1_000_000, [330_000, 220_000, 110_000]],
      ...ALLOWANCES.specialSpouse.filter(([upToYen]) => upToYen > 1_000_000),
    ],
    dependant: {general: 330_000, age19to22: 450_000, elderly: 380_000, parentAtHome: 450_000},
    specificRelative: [
      [950_000, 450_000],
      ...ALLOWANCES.specificRelative.filter(([upToYen]) => upToYen > 950_000),
    ],
    disability: {general: 260_000, special: 300_000, specialCohabiting: 530_000},
    unmarried: {singleMother: 300_000, singleFather: 300_000, widow: 260_000},
    student: 260_000,
  },
  insurance: {
    newPolicy: {
      scale: [
        [12_000, rate(100)],
        [32_000, rate(50, 6_000)],
        [56_000, rate(25, 14_000)],
        [Infinity, flat(28_000)],
      ],
      classCapYen: 28_000,
    },
    raisedGeneral: null,
    oldPolicy: [
      [15_000, rate(100)],
      [40_000, rate(50, 7_500)],
      [70_000, rate(25, 17_500)],
      [Infinity, flat(35_000)],
    ],
    lifeCapYen: 70_000,
    earthquake: [[Infinity, rate(50)]],
    oldLongTerm: [
      [5_000, rate(100)],
      [15_000, rate(50, 2_500)],
      [Infinity, flat(10_000)],
    ],
    earthquakeCapYen: 25_000,
  },
  // 地方税法 第314条の6
  gaps: {
    basic: [[Infinity, 50_000]],
    spouse: [50_000, 40_000, 20_000],
    elderlySpouse: [100_000, 60_000, 30_000],
    specialSpouse: [[Infinity, [0, 0, 0]]],
    dependant: {general: 50_000, age19to22: 180_000, elderly: 100_000, parentAtHome: 130_000},
    specificRelative: [[Infinity, 0]],
    disability: {general: 10_000, special: 100_000, specialCohabiting: 220_000},
    unmarried: {singleMother: 50_000, singleFather: 10_000, widow: 10_000},
    student: 10_000,
  },
  adjustment: {percent: 5, pivotYen: 2_000_000, leastBaseYen: 50_000, incomeLimitYen: 25_000_000},
  // 地方税法 第35条, 第38条, 第310条, 第314条の3, 附則第3条の3; 森林環境税法 第5条
  levyPercent: 10,
  flatLevyYen: 5_000,
  exemption: {aloneYen: 450_000, perPersonYen: 350_000, withFamilyYen: 420_000},
  // 地方税法 第314条の7, 附則第5条の6
  hometown: {
    incomePercent: 30,
    levyPercent: 20,
    ratios: [
      [-1, 90_000],
      [1_950_000, 84_895],
      [3_300_000, 79_790],
      [6_950_000, 69_580],
      [9_000_000, 66_517],
      [18_000_000, 56_307],
      [40_000_000, 49_160],
      [Infinity, 44_055],
    ],
  },
  hometownSpecialCapYen: null,
  formerBasicYen: 480_000,
};
