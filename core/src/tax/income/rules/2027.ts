import {heading} from '../explain';
import {RULES_2026} from './2026';
import {RESIDENT} from './standingResident';
import type {IncomeTaxRules} from './types';

/** 令和9年分 as 令和8年法律第12号 left it, which set 2026 and 2027 together. */
export const RULES_2027: IncomeTaxRules = {
  ...RULES_2026,
  taxYear: 2027,
  // 所得税法 第35条第5項
  payAndPensionDeductionCapYen: 2_800_000,
  // 租税特別措置法 第25条の2
  blue: {
    eFiledWithRecordsYen: 750_000,
    eFiledYen: 650_000,
    paperWithRecordsYen: 100_000,
    paperYen: 100_000,
    lowestYen: 100_000,
    simpleBooksReceiptsLimitYen: 10_000_000,
  },
  // 所得税法 第81条
  allowances: {
    ...RULES_2026.allowances,
    unmarried: {singleMother: 380_000, singleFather: 380_000, widow: 270_000},
  },
  // 1.1% and 1%, rounded once on their sum. The year's form may yet round each by itself.
  surtax: {
    ...heading(
      '復興特別所得税・防衛特別所得税',
      'Reconstruction and defence surtaxes',
      '復興財源確保法 第13条、防衛財源確保法 第5条の9',
    ),
    perMille: 21,
  },
  // 地方税法 第314条の2, 第314条の7
  resident: {
    ...RESIDENT,
    allowances: {
      ...RESIDENT.allowances,
      unmarried: {singleMother: 330_000, singleFather: 330_000, widow: 260_000},
    },
    hometownSpecialCapYen: 1_930_000,
  },
};
