import {z} from 'zod';
import {yearOf} from '../dates';
import {formatYen} from '../money';
import {
  type DepreciableAsset,
  depreciationInYear,
  type Treatment,
  treatmentProblem,
} from '../tax/depreciation';
import {type Text, text} from '../text';
import {calendarDate, positiveYen, recordId, taxYear, words, yen} from '../validation';

/** The accounts whose balances the register of fixed assets explains. */
export const ASSET_ACCOUNTS = [
  'equipment',
  'vehicles',
  'machinery',
  'software',
  'fixtures',
  'buildings',
  'pooledAssets',
  'startupCosts',
] as const;
export type AssetAccount = (typeof ASSET_ACCOUNTS)[number];

export function isAssetAccount(id: string): id is AssetAccount {
  return ASSET_ACCOUNTS.includes(id as AssetAccount);
}

const percent = z.int().min(1).max(100);

/** Each field by itself. `assetSchema` also checks them against each other and the law. */
export const assetFields = z.object({
  id: recordId,
  name: words(50).min(1),
  accountId: z.enum(ASSET_ACCOUNTS),
  /** 面積又は数量, such as 1台. */
  quantity: words(13).default(''),
  costYen: positiveYen,
  acquiredOn: calendarDate,
  inServiceOn: calendarDate,
  /** `startup` is for 開業費: five even years, or any amount that `chosenCharges` names. */
  treatment: z.enum(['smallAsset', 'pooled', 'straight', 'declining', 'startup']),
  lifeYears: z.int().min(2).max(50),
  businessPercent: percent,
  /** A share that changed later on, so that earlier years stay as they were filed. */
  laterShares: z
    .array(z.object({fromYear: taxYear, percent}))
    .max(50)
    .default([]),
  chosenCharges: z
    .array(z.object({taxYear, amountYen: yen}))
    .max(50)
    .default([]),
  /** The entry that booked the purchase, if it was registered from one. */
  entryId: recordId.nullable().default(null),
  /**
   * For an asset whose purchase is in no journal here: owned privately before, or on other books.
   * It counts from this year, at the value given or else at the one that its schedule reaches.
   */
  broughtIn: z.object({taxYear, bookValueYen: positiveYen.nullable()}).nullable().default(null),
  retirement: z
    .object({date: calendarDate, how: z.enum(['scrapped', 'sold', 'private']), priceYen: yen})
    .nullable()
    .default(null),
});
export type FixedAsset = z.infer<typeof assetFields>;

type AssetFacts = Pick<
  FixedAsset,
  'accountId' | 'costYen' | 'acquiredOn' | 'inServiceOn' | 'lifeYears'
> &
  Partial<Pick<FixedAsset, 'retirement'>>;

const NATURES: Partial<Record<AssetAccount, DepreciableAsset['nature']>> = {
  buildings: 'building',
  fixtures: 'building',
  software: 'intangible',
};

export function asDepreciable(asset: AssetFacts, treatment: Treatment): DepreciableAsset {
  const {costYen, acquiredOn, inServiceOn, lifeYears} = asset;
  const nature = NATURES[asset.accountId] ?? 'movable';
  const retiredOn = asset.retirement?.date;
  return {costYen, acquiredOn, inServiceOn, lifeYears, nature, treatment, retiredOn};
}

/** Other books may have rounded the other way: a yen a year, over the longest life. */
const ROUNDING_SLACK_YEN = 50;

export function bookValueProblem(asset: FixedAsset): Text | null {
  const {broughtIn, treatment, costYen} = asset;
  if (!broughtIn?.bookValueYen) {
    return null;
  }
  const dueYen =
    treatment === 'startup' || broughtIn.taxYear < yearOf(asset.inServiceOn)
      ? costYen
      : (depreciationInYear(asDepreciable(asset, treatment), broughtIn.taxYear)?.openingYen ?? 0);
  // An individual cannot put depreciation off (所得税法 第49条), so the value is never higher.
  const mostYen = Math.min(costYen, dueYen + ROUNDING_SLACK_YEN);
  const leastYen = treatment === 'declining' ? dueYen - ROUNDING_SLACK_YEN : 0;
  return broughtIn.bookValueYen >= leastYen && broughtIn.bookValueYen <= mostYen
    ? null
    : text(
        `取得価額、日付、耐用年数から計算した残高は${formatYen(dueYen)}です。入力を確認してください`,
        `Its cost, dates and life give a value of ${formatYen(dueYen)}. Check what you entered`,
      );
}

/** The first field at fault. Whether the year's return is blue is checked when it is closed. */
function problemWith(asset: FixedAsset): [path: string, reason: Text | null] {
  const {treatment, retirement, broughtIn} = asset;
  if (asset.inServiceOn < asset.acquiredOn) {
    return [
      'inServiceOn',
      text('取得日以降の日付にしてください', 'Use cannot begin before the purchase'),
    ];
  }
  if (retirement && retirement.date < asset.inServiceOn) {
    return [
      'retirement.date',
      text('使い始めた日以降の日付にしてください', 'Use cannot end before it began'),
    ];
  }
  if (broughtIn && broughtIn.taxYear < yearOf(asset.acquiredOn)) {
    return [
      'broughtIn.taxYear',
      text('取得した年以降にしてください', 'This is before the purchase'),
    ];
  }
  if ((treatment === 'startup') !== (asset.accountId === 'startupCosts')) {
    return [
      'treatment',
      text('この科目には選べない方法です', 'This method does not suit the account'),
    ];
  }
  const unlawful =
    treatment !== 'startup' && treatmentProblem(treatment, asDepreciable(asset, treatment), 'blue');
  return unlawful ? ['treatment', unlawful] : ['broughtIn.bookValueYen', bookValueProblem(asset)];
}

export const assetSchema = assetFields.superRefine(
  (asset, context) => {
    const [path, reason] = problemWith(asset);
    if (reason) {
      context.addIssue({
        code: 'custom',
        message: reason.en,
        params: {reason},
        path: path.split('.'),
      });
    }
  },
  {when: ({issues}) => issues.length === 0},
);
