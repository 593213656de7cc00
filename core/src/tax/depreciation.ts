import {type IsoDate, monthOf, yearOf} from '../dates';
import {formatYen, shareCeil, shareFloor} from '../money';
import {Refusal} from '../refusal';
import {type Text, text} from '../text';

export type Treatment = 'expense' | 'smallAsset' | 'pooled' | 'straight' | 'declining';

export const TREATMENT_NAMES: Record<Treatment, Text> = {
  expense: text('全額をその年の経費にする', 'Expense at once'),
  smallAsset: text('少額減価償却資産の特例', 'Small-asset write-off'),
  pooled: text('一括償却（3年均等）', 'One third a year'),
  straight: text('定額法', 'Straight line'),
  declining: text('定率法', 'Declining balance'),
};

export const TREATMENT_LAWS: Record<Treatment, string> = {
  expense: '所得税法施行令 第138条',
  smallAsset: '租税特別措置法 第28条の2',
  pooled: '所得税法施行令 第139条',
  straight: '所得税法施行令 第120条の2',
  declining: '所得税法施行令 第120条の2',
};

export type Purchase = {
  /** With consumption tax where the books include it, as every exempt business's do. */
  costYen: number;
  acquiredOn: IsoDate;
  /** 耐用年数. Only straight line and declining balance read it. */
  lifeYears: number;
  /**
   * Movable (tools, machines, vehicles) unless stated. Buildings, their fixtures and intangibles
   * take no declining balance, and an intangible such as software ends at ¥0, not ¥1.
   */
  nature?: 'movable' | 'building' | 'intangible';
};

export type DepreciableAsset = Purchase & {
  treatment: Treatment;
  inServiceOn: IsoDate;
  /** The last day of use. 一括償却 runs on regardless (所得税基本通達 49-40の2). */
  retiredOn?: IsoDate | null;
};

/** One row of 減価償却費の計算. The business-use share is applied to `amountYen` afterwards. */
export type DepreciationYear = {
  year: number;
  openingYen: number;
  /** 償却の基礎になる金額 */
  baseYen: number;
  /** 償却率 or 改定償却率 in thousandths. Null for 一括償却 (1/3) and for a write-off. */
  ratePerMille: number | null;
  /** 償却保証額, for declining balance. */
  guaranteeYen: number | null;
  /** Whether declining balance has switched to the revised rate. */
  revised: boolean;
  /** Months in use, a part month counting as one. Null where the amount is not split by month. */
  months: number | null;
  amountYen: number;
  /** 未償却残高 */
  closingYen: number;
};

/** From this cost an item is a fixed asset (所得税法施行令 第138条). */
export const ASSET_FROM_YEN = 100_000;
const POOLED_UNDER_YEN = 200_000;
const SMALL_ASSET_YEARLY_CAP_YEN = 3_000_000;

/** By the day of purchase (租税特別措置法 第28条の2; 令和8年法律第12号 附則第35条). */
const SMALL_ASSET_LIMITS = [
  {boughtBy: '2026-03-31', underYen: 300_000},
  {boughtBy: '2029-03-31', underYen: 400_000},
];

/** 耐用年数省令 別表第十 by life: 償却率 and 改定償却率 in thousandths, 保証率 in 100,000ths. */
const DECLINING_RATES: Record<number, readonly [number, number, number]> = {
  2: [1000, 1000, 0],
  3: [667, 1000, 11089],
  4: [500, 1000, 12499],
  5: [400, 500, 10800],
  6: [333, 334, 9911],
  7: [286, 334, 8680],
  8: [250, 334, 7909],
  9: [222, 250, 7126],
  10: [200, 250, 6552],
  11: [182, 200, 5992],
  12: [167, 200, 5566],
  13: [154, 167, 5180],
  14: [143, 167, 4854],
  15: [133, 143, 4565],
  16: [125, 143, 4294],
  17: [118, 125, 4038],
  18: [111, 112, 3884],
  19: [105, 112, 3693],
  20: [100, 112, 3486],
};

function onlyUnder(limitYen: number, costYen: number): Text | null {
  const limit = formatYen(limitYen);
  return costYen < limitYen
    ? null
    : text(
        `この方法は取得価額が${limit}未満のときに選べます`,
        `This method is for items costing under ${limit}`,
      );
}

function straightProblem({acquiredOn, lifeYears}: Purchase): Text | null {
  if (acquiredOn < '2007-04-01') {
    return text(
      '2007年3月以前に取得した資産（旧定額法）には対応していません',
      'Choba does not depreciate items bought before April 2007',
    );
  }
  return Number.isInteger(lifeYears) && lifeYears >= 2 && lifeYears <= 50
    ? null
    : text('耐用年数は2年から50年で入力してください', 'Enter a useful life of 2 to 50 years');
}

function decliningProblem({acquiredOn, lifeYears, nature = 'movable'}: Purchase): Text | null {
  if (nature !== 'movable') {
    return text(
      '建物・附属設備・ソフトウェアは定額法で償却します',
      'Buildings, their fixtures and software are depreciated by straight line',
    );
  }
  return acquiredOn >= '2012-04-01' && lifeYears in DECLINING_RATES
    ? null
    : text(
        '定率法は、2012年4月以降に取得した耐用年数2年から20年の資産に対応しています',
        'Choba covers declining balance for items bought from April 2012 with a life of 2 to 20 years',
      );
}

function smallAssetProblem(purchase: Purchase, returnType: 'blue' | 'white'): Text | null {
  if (returnType !== 'blue') {
    return text('この特例は青色申告のときに選べます', 'This write-off needs a blue return');
  }
  const limit = SMALL_ASSET_LIMITS.find(({boughtBy}) => purchase.acquiredOn <= boughtBy);
  return limit
    ? onlyUnder(limit.underYen, purchase.costYen)
    : text('この特例の期限より後に取得した資産です', 'This was bought after the write-off ends');
}

/**
 * Why the purchase cannot take this treatment, or null if it can. `returnType` is that of the year
 * of first use. Declining balance also needs a notice to the tax office, which only the user knows.
 */
export function treatmentProblem(
  treatment: Treatment,
  purchase: Purchase,
  returnType: 'blue' | 'white',
): Text | null {
  if (treatment !== 'expense' && purchase.costYen < ASSET_FROM_YEN) {
    const limit = formatYen(ASSET_FROM_YEN);
    return text(
      `${limit}未満のものは、全額をその年の経費にします`,
      `An item under ${limit} is an ordinary expense`,
    );
  }
  switch (treatment) {
    case 'expense':
      return onlyUnder(ASSET_FROM_YEN, purchase.costYen);
    case 'smallAsset':
      return smallAssetProblem(purchase, returnType);
    case 'pooled':
      return onlyUnder(POOLED_UNDER_YEN, purchase.costYen);
    case 'straight':
      return straightProblem(purchase);
    case 'declining':
      return decliningProblem(purchase);
  }
}

/** The year's limit on small-asset write-offs, cut by months in an opening or closing year. */
export function smallAssetCapYen(monthsInBusiness = 12): number {
  return shareFloor(SMALL_ASSET_YEARLY_CAP_YEN, monthsInBusiness, 12);
}

/** Of one year's write-offs, taken in the order given, those that do not fit whole in the limit. */
export function smallAssetsOverCap<T extends {costYen: number}>(
  writeOffs: readonly T[],
  monthsInBusiness = 12,
): T[] {
  let roomYen = smallAssetCapYen(monthsInBusiness);
  const over: T[] = [];
  for (const asset of writeOffs) {
    if (asset.costYen <= roomYen) {
      roomYen -= asset.costYen;
    } else {
      over.push(asset);
    }
  }
  return over;
}

/** A second-hand item's life by the 簡便法: what is left, plus 20% of what has run (省令 第3条). */
export function usedAssetLife(statutoryYears: number, monthsUsed: number): number {
  const lifeMonths = statutoryYears * 12;
  const spentMonths = Math.min(monthsUsed, lifeMonths);
  const fifthsOfMonths = (lifeMonths - spentMonths) * 5 + spentMonths;
  return Math.max(2, Math.floor(fifthsOfMonths / (5 * 12)));
}

type Charge = Omit<DepreciationYear, 'year' | 'openingYen' | 'closingYen'>;

function unrated(baseYen: number, amountYen: number): Charge {
  return {baseYen, ratePerMille: null, guaranteeYen: null, revised: false, months: null, amountYen};
}

/** No statute fixes the rounding; the tax agency's own software rounds up. */
function rated(baseYen: number, ratePerMille: number, months: number): Charge {
  const amountYen = shareCeil(baseYen, ratePerMille * months, 1000 * 12);
  return {...unrated(baseYen, amountYen), ratePerMille, months};
}

function monthsInUse({inServiceOn, retiredOn}: DepreciableAsset, year: number): number {
  const first = year === yearOf(inServiceOn) ? monthOf(inServiceOn) : 1;
  const last = retiredOn && year === yearOf(retiredOn) ? monthOf(retiredOn) : 12;
  return Math.max(0, last - first + 1);
}

function refuseIf(problem: Text | null): void {
  if (problem) {
    throw new Refusal('invalid', problem);
  }
}

function decliningCharge(asset: DepreciableAsset, months: number, last?: DepreciationYear): Charge {
  refuseIf(decliningProblem(asset));
  const [rate, revisedRate, guaranteeRate] = DECLINING_RATES[asset.lifeYears]!;
  const guaranteeYen = shareCeil(asset.costYen, guaranteeRate, 100_000);
  const baseYen = last?.revised ? last.baseYen : (last?.closingYen ?? asset.costYen);
  // The test is on a whole year's charge, before any rounding or split by month.
  const revised = baseYen * rate * 100 < asset.costYen * guaranteeRate;
  return {...rated(baseYen, revised ? revisedRate : rate, months), guaranteeYen, revised};
}

function chargeFor(asset: DepreciableAsset, year: number, last?: DepreciationYear): Charge {
  const {costYen} = asset;
  switch (asset.treatment) {
    case 'expense':
    case 'smallAsset':
      return unrated(costYen, costYen);
    case 'pooled':
      return unrated(costYen, shareCeil(costYen, 1, 3));
    case 'straight':
      refuseIf(straightProblem(asset));
      // Up to 50 years, 耐用年数省令 別表第八 is 1 ÷ life rounded up to three places.
      return rated(costYen, Math.ceil(1000 / asset.lifeYears), monthsInUse(asset, year));
    case 'declining':
      return decliningCharge(asset, monthsInUse(asset, year), last);
  }
}

function isOverLife({treatment}: DepreciableAsset): boolean {
  return treatment === 'straight' || treatment === 'declining';
}

function lastYearHeld(asset: DepreciableAsset): number {
  return asset.retiredOn && isOverLife(asset) ? yearOf(asset.retiredOn) : Infinity;
}

/**
 * Each year from first use until the asset is written down or retired. Throws a `Refusal` where we
 * hold no rate for it; whether the treatment is lawful is `treatmentProblem`'s question.
 */
export function depreciationSchedule(asset: DepreciableAsset): DepreciationYear[] {
  const keptYen = isOverLife(asset) && asset.nature !== 'intangible' ? 1 : 0;
  const rows: DepreciationYear[] = [];
  let openingYen = asset.costYen;
  let year = yearOf(asset.inServiceOn);
  while (openingYen > keptYen && year <= lastYearHeld(asset)) {
    const charge = chargeFor(asset, year, rows.at(-1));
    const amountYen = Math.min(charge.amountYen, openingYen - keptYen);
    rows.push({...charge, year, openingYen, amountYen, closingYen: openingYen - amountYen});
    openingYen -= amountYen;
    year += 1;
  }
  return rows;
}

/** The year's row, or null if the asset is not on the books. One kept at ¥1 has a row of ¥0. */
export function depreciationInYear(asset: DepreciableAsset, year: number): DepreciationYear | null {
  const latest = depreciationSchedule(asset).findLast(row => row.year <= year);
  if (latest?.year === year) {
    return latest;
  }
  if (!latest?.closingYen || year > lastYearHeld(asset)) {
    return null;
  }
  const months = monthsInUse(asset, year);
  return {...latest, year, openingYen: latest.closingYen, months, amountYen: 0};
}
