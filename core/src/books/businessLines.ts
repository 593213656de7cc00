import {monthOf, yearOf} from '../dates';
import {groupBy, sortBy} from '../lists';
import {shareFloor, sumBy} from '../money';
import type {FixedAsset} from '../records/asset';
import {netDebit} from '../records/entry';
import {type Books, type YearBooks, yearIn} from './books';
import type {Chart} from './chart';
import {shareToApply} from './closing/adjustments';
import {businessPart, businessPercentIn} from './closing/register';
import type {LineTotal} from './totals';

/**
 * Keeps `kept` ÷ `whole` of each line. Rounding the running total makes the lines of one tax
 * treatment add up to the share of their sum, as the profit and loss statement has it.
 */
function scaled(lines: readonly LineTotal[], kept: number, whole: number): LineTotal[] {
  if (kept === whole || whole === 0) {
    return [...lines];
  }
  const inOrder = sortBy(lines, line =>
    [
      line.taxRate,
      line.qualifiedInvoice,
      line.side,
      line.smallPurchase,
      line.month,
      line.beforeCut,
      line.businessType,
      line.accountId,
    ].join(),
  );
  let paidYen = 0;
  let keptYen = 0;
  return inOrder.map(line => {
    paidYen += netDebit(line);
    const stepYen = shareFloor(paidYen, kept, whole) - keptYen;
    keptYen += stepYen;
    return {...line, amountYen: Math.abs(stepYen)};
  });
}

function withoutPrivateCosts(year: YearBooks, accountId: string, lines: LineTotal[]): LineTotal[] {
  const share = shareToApply(year, accountId);
  if (share) {
    return scaled(lines, share.percent, 100);
  }
  const paidYen = sumBy(lines, netDebit);
  const importedYen = sumBy(year.totals.lines, line =>
    line.adjustment === 'homeOffice' && line.accountId === accountId ? netDebit(line) : 0,
  );
  return scaled(lines, paidYen + importedYen, paidYen);
}

/** An asset's private share comes off its account's purchases in its month, or else in the year. */
function withoutPrivatePart(lines: LineTotal[], asset: FixedAsset, chart: Chart): LineTotal[] {
  const percent = businessPercentIn(asset, yearOf(asset.acquiredOn));
  const inAccount = lines.filter(
    line => line.side === 'debit' && chart.get(line.accountId).role === asset.accountId,
  );
  const inMonth = inAccount.filter(line => line.month === monthOf(asset.acquiredOn));
  const exact = inMonth.filter(line => line.largestYen === asset.costYen);
  const bought = [exact, inMonth].find(found => found.length > 0) ?? inAccount;
  const paidYen = sumBy(bought, line => line.amountYen);
  const privateYen = asset.costYen - businessPart(asset.costYen, percent);
  return [
    ...lines.filter(line => !bought.includes(line)),
    ...scaled(bought, Math.max(0, paidYen - privateYen), paidYen),
  ];
}

/**
 * The year's dealings as consumption tax sees them: no opening balances or adjustments, and only the
 * business share of mixed costs and of assets bought in the year (消費税法基本通達 11-1-4).
 */
export function businessLines(books: Books, taxYear: number): LineTotal[] {
  const {chart, assets} = books;
  const year = yearIn(books, taxYear);
  const dealings = year.totals.lines.filter(line => !line.adjustment);
  const lines = [...groupBy(dealings, line => line.accountId)].flatMap(([accountId, own]) =>
    chart.get(accountId).kind === 'expense' ? withoutPrivateCosts(year, accountId, own) : own,
  );
  return assets
    .filter(asset => yearOf(asset.acquiredOn) === taxYear && !asset.broughtIn)
    .reduce((rest, asset) => withoutPrivatePart(rest, asset, chart), lines)
    .filter(line => line.amountYen > 0);
}
