import {monthOf, yearOf} from '../../dates';
import {sortBy} from '../../lists';
import {clamp, shareCeil, shareFloor} from '../../money';
import {asDepreciable, type FixedAsset} from '../../records/asset';
import {
  type DepreciableAsset,
  depreciationInYear,
  depreciationSchedule,
  type DepreciationYear,
} from '../../tax/depreciation';

/** An asset's row in a year's 減価償却費の計算. */
export type AssetYear = DepreciationYear & {
  asset: FixedAsset;
  businessPercent: number;
  /** 必要経費算入額: the business share of `amountYen`. */
  expenseYen: number;
  /** The value that left the books with it, in the year that it was retired. */
  retiredYen: number;
};

/** 開業費 is spread over 60 months unless the filer chooses otherwise (所得税法施行令 第137条). */
const STARTUP_MONTHS = 60;

export function businessPart(yen: number, percent: number): number {
  return shareFloor(yen, percent, 100);
}

export function firstYearOnBooks({broughtIn, acquiredOn}: FixedAsset): number {
  return broughtIn?.taxYear ?? yearOf(acquiredOn);
}

export function businessPercentIn(asset: FixedAsset, year: number): number {
  const shares = sortBy(asset.laterShares, share => share.fromYear);
  return shares.findLast(share => share.fromYear <= year)?.percent ?? asset.businessPercent;
}

function uncharged({costYen}: FixedAsset, year: number, valueYen: number): DepreciationYear {
  return {
    year,
    openingYen: valueYen,
    baseYen: costYen,
    ratePerMille: null,
    guaranteeYen: null,
    revised: false,
    months: null,
    amountYen: 0,
    closingYen: valueYen,
  };
}

function startupRow(asset: FixedAsset, year: number): DepreciationYear {
  const {costYen, inServiceOn, broughtIn} = asset;
  const isFirst = year === yearOf(inServiceOn);
  const statedYen = broughtIn?.taxYear === year ? broughtIn.bookValueYen : null;
  const openingYen = statedYen ?? (isFirst ? costYen : startupRow(asset, year - 1).closingYen);
  const months = isFirst ? 13 - monthOf(inServiceOn) : 12;
  const chosenYen = asset.chosenCharges.find(charge => charge.taxYear === year)?.amountYen;
  const amountYen = Math.min(openingYen, chosenYen ?? shareCeil(costYen, months, STARTUP_MONTHS));
  return {
    ...uncharged(asset, year, openingYen),
    ...(chosenYen === undefined && {months, ratePerMille: 12_000 / STARTUP_MONTHS}),
    amountYen,
    closingYen: openingYen - amountYen,
  };
}

/** The scheduled row, moved by however much the value brought in differs from the schedule's. */
function scheduledRow(
  item: DepreciableAsset,
  broughtIn: FixedAsset['broughtIn'],
  year: number,
): DepreciationYear | null {
  const row = depreciationInYear(item, year);
  if (!row || !broughtIn?.bookValueYen) {
    return row;
  }
  const dueYen = depreciationInYear(item, broughtIn.taxYear)?.openingYen ?? item.costYen;
  const gapYen = broughtIn.bookValueYen - dueYen;
  const keptYen = depreciationSchedule({...item, retiredOn: null}).at(-1)?.closingYen ?? 0;
  const openingYen = Math.max(keptYen, row.openingYen + (row.amountYen > 0 ? gapYen : 0));
  const closingYen =
    row.closingYen === keptYen ? keptYen : clamp(row.closingYen + gapYen, keptYen, openingYen);
  return {...row, openingYen, amountYen: openingYen - closingYen, closingYen};
}

function rowOf(asset: FixedAsset, year: number): DepreciationYear | null {
  const {treatment, broughtIn} = asset;
  if (year < yearOf(asset.inServiceOn)) {
    return uncharged(asset, year, broughtIn?.bookValueYen ?? asset.costYen);
  }
  return treatment === 'startup'
    ? startupRow(asset, year)
    : scheduledRow(asDepreciable(asset, treatment), broughtIn, year);
}

/** Null in a year when the asset is not on the books. */
export function assetYear(asset: FixedAsset, year: number): AssetYear | null {
  // 一括償却 runs its three years whatever becomes of the item.
  const {retirement, treatment} = asset;
  const lastYear = retirement && treatment !== 'pooled' ? yearOf(retirement.date) : Infinity;
  const row = year >= firstYearOnBooks(asset) && year <= lastYear ? rowOf(asset, year) : null;
  if (!row?.openingYen) {
    return null;
  }
  const businessPercent = businessPercentIn(asset, year);
  const retiredYen = year === lastYear ? row.closingYen : 0;
  return {
    ...row,
    asset,
    businessPercent,
    expenseYen: businessPart(row.amountYen, businessPercent),
    retiredYen,
    closingYen: row.closingYen - retiredYen,
  };
}

/** Each year from its first on the books, until it is retired or only its last yen is left. */
export function scheduleOf(asset: FixedAsset): AssetYear[] {
  const rows: AssetYear[] = [];
  let row = assetYear(asset, firstYearOnBooks(asset));
  while (row && (row.amountYen > 0 || row.openingYen > 1)) {
    rows.push(row);
    row = assetYear(asset, row.year + 1);
  }
  return rows;
}

/** The year's depreciation with the loss on scrapping, each at the business share. */
export function expensedYen({asset, expenseYen, retiredYen, businessPercent}: AssetYear): number {
  const scrapped = asset.retirement?.how === 'scrapped';
  return expenseYen + (scrapped ? businessPart(retiredYen, businessPercent) : 0);
}

export function registerOf(assets: readonly FixedAsset[], year: number): AssetYear[] {
  return assets.flatMap(asset => assetYear(asset, year) ?? []);
}
