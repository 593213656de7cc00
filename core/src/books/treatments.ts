import {yearOf} from '../dates';
import {sumBy} from '../money';
import {
  asDepreciable,
  type AssetAccount,
  bookValueProblem,
  type FixedAsset,
  isAssetAccount,
} from '../records/asset';
import type {JournalLine} from '../records/entry';
import {
  ASSET_FROM_YEN,
  smallAssetsOverCap,
  TREATMENT_LAWS,
  TREATMENT_NAMES,
  treatmentProblem,
} from '../tax/depreciation';
import {type Text, text} from '../text';
import {type Books, periodOf} from './books';
import type {Chart} from './chart';
import {overCapReason} from './closing/assetFindings';
import {expensedYen, scheduleOf} from './closing/register';

/** Statutory lives of what sole proprietors most often buy (耐用年数省令 別表第一). */
export const COMMON_ASSETS: readonly {name: Text; accountId: AssetAccount; lifeYears: number}[] = [
  {name: text('パソコン', 'Computer'), accountId: 'equipment', lifeYears: 4},
  {name: text('サーバー、コピー機', 'Server or copier'), accountId: 'equipment', lifeYears: 5},
  {name: text('カメラ', 'Camera'), accountId: 'equipment', lifeYears: 5},
  {
    name: text('エアコン、冷蔵庫', 'Air conditioner or fridge'),
    accountId: 'equipment',
    lifeYears: 6,
  },
  {name: text('机、いす（金属製）', 'Metal desk or chair'), accountId: 'equipment', lifeYears: 15},
  {name: text('机、いす（その他）', 'Other desk or chair'), accountId: 'equipment', lifeYears: 8},
  {name: text('普通自動車', 'Car'), accountId: 'vehicles', lifeYears: 6},
  {name: text('軽自動車', 'Kei car'), accountId: 'vehicles', lifeYears: 4},
  {name: text('バイク', 'Motorcycle'), accountId: 'vehicles', lifeYears: 3},
  {name: text('自転車', 'Bicycle'), accountId: 'vehicles', lifeYears: 2},
];

const NOTES = {
  smallAsset: text(
    '使い始めた年に全額を経費にします',
    'The whole cost is an expense in the year of first use',
  ),
  pooled: text(
    '買った月に関係なく、3年で均等に経費にします',
    'Three equal years, whichever month you bought it in',
  ),
  straight: text(
    '耐用年数にわたり毎年同じ額を経費にします',
    'The same amount each year of its useful life',
  ),
  declining: text(
    'はじめの年ほど多く経費にします。税務署への届出が必要です',
    'More in the early years. You must have notified the tax office',
  ),
};
type Choosable = keyof typeof NOTES;

export type TreatmentChoice = {
  treatment: Choosable;
  name: Text;
  note: Text;
  law: string;
  /** Why it is closed to this purchase, or null if it is open. */
  problem: Text | null;
  /** The expense that it gives each year, from the first. Empty if it is closed. */
  years: {year: number; expenseYen: number}[];
};

/** The line of an entry that looks like equipment of ¥100,000 or more, if any does. */
export function likelyAssetLine(
  lines: readonly JournalLine[],
  chart: Chart,
): JournalLine | undefined {
  return lines.find(({accountId, side, amountYen}) => {
    const {role} = chart.get(accountId);
    return (
      side === 'debit' &&
      amountYen >= ASSET_FROM_YEN &&
      (role === 'supplies' || isAssetAccount(role))
    );
  });
}

/** Each way to expense a purchase, quickest first. It may be in the register already. */
export function treatmentChoices(
  purchase: Omit<FixedAsset, 'treatment'>,
  {assets, years}: Books,
): TreatmentChoice[] {
  const firstYear = yearOf(purchase.inServiceOn);
  // Of a year that is not kept here we know nothing that would rule the write-off out.
  const kept = years.find(year => year.taxYear === firstYear);
  const returnType = kept?.profile.returnType ?? 'blue';
  const months = kept ? periodOf(kept.yearEnd).months : 12;
  const writtenOff = assets.filter(
    ({id, treatment, inServiceOn}) =>
      id !== purchase.id && treatment === 'smallAsset' && yearOf(inServiceOn) === firstYear,
  );
  const overCap = smallAssetsOverCap([...writtenOff, purchase], months).includes(purchase);

  return (Object.keys(NOTES) as Choosable[]).map(treatment => {
    const item = asDepreciable(purchase, treatment);
    const problem =
      treatmentProblem(treatment, item, returnType) ??
      bookValueProblem({...purchase, treatment}) ??
      (treatment === 'smallAsset' && overCap ? overCapReason(months) : null);
    return {
      treatment,
      name: TREATMENT_NAMES[treatment],
      note: NOTES[treatment],
      law: TREATMENT_LAWS[treatment],
      problem,
      years: (problem ? [] : scheduleOf({...purchase, treatment})).map(row => ({
        year: row.year,
        expenseYen: expensedYen(row),
      })),
    };
  });
}

/** What a choice makes an expense in that year, and in all the years after it. */
export function nowAndLater(
  {years}: TreatmentChoice,
  taxYear: number,
): {nowYen: number; laterYen: number; lastYear: number} {
  return {
    nowYen: sumBy(years, ({year, expenseYen}) => (year === taxYear ? expenseYen : 0)),
    laterYen: sumBy(years, ({year, expenseYen}) => (year > taxYear ? expenseYen : 0)),
    lastYear: years.at(-1)?.year ?? taxYear,
  };
}
