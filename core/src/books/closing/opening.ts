import {yearOf} from '../../dates';
import {groupBy} from '../../lists';
import {sumBy} from '../../money';
import type {OpeningBalance} from '../../records/yearEnd';
import {text} from '../../text';
import type {Books, YearBooks} from '../books';
import {type Chart, isCarried, normalSide} from '../chart';
import type {AccountBalance} from '../statements/trialBalance';
import {derivedEntries, type DerivedEntry, moveOf} from './derivedEntry';
import {type AssetYear, firstYearOnBooks} from './register';

/**
 * Where a year's opening balances come from, the first that applies: entries of an imported journal,
 * figures that the user typed, last year's closing, or nothing but the register of fixed assets.
 */
export type OpeningSource = 'imported' | 'typed' | 'carried' | 'none';

export function yearBefore({years}: Books, {taxYear}: YearBooks): YearBooks | undefined {
  return years.find(year => year.taxYear === taxYear - 1);
}

/** A year opened only to claim deductions has no closing balances to hand on. */
export function hasBooks(books: Books, year: YearBooks): boolean {
  return year.totals.lines.length > 0 || openingSource(books, year) !== 'none';
}

export function openingSource(books: Books, year: YearBooks): OpeningSource {
  if (year.totals.lines.some(line => line.adjustment === 'opening')) {
    return 'imported';
  }
  if (year.yearEnd.openingBalances) {
    return 'typed';
  }
  const last = yearBefore(books, year);
  return last && hasBooks(books, last) ? 'carried' : 'none';
}

/** Whether the asset is among the opening balances, or else joins the books during the year. */
export function isHeldAtOpening({asset, year}: AssetYear, source: OpeningSource): boolean {
  return (
    firstYearOnBooks(asset) < year || (source !== 'carried' && yearOf(asset.inServiceOn) < year)
  );
}

export function carriedBalances(
  closing: readonly AccountBalance[],
  chart: Chart,
): OpeningBalance[] {
  return closing
    .filter(({accountId, closingYen}) => closingYen !== 0 && isCarried(chart.get(accountId)))
    .map(({accountId, closingYen}) => ({accountId, counterparty: '', amountYen: closingYen}));
}

/** The typed balances. Where the register holds an account's assets, its value stands instead. */
export function typedBalances(
  {yearEnd}: YearBooks,
  register: readonly AssetYear[],
  chart: Chart,
): OpeningBalance[] {
  const held = groupBy<AssetYear, string>(
    register.filter(row => isHeldAtOpening(row, 'typed')),
    row => row.asset.accountId,
  );
  return [
    ...(yearEnd.openingBalances ?? []).filter(
      ({accountId}) => !held.has(chart.get(accountId).role),
    ),
    ...Array.from(held, ([accountId, rows]) => ({
      accountId,
      counterparty: '',
      amountYen: sumBy(rows, row => row.openingYen),
    })),
  ];
}

/** One entry to a balance, each against 元入金, so that a receivable keeps its client's name. */
export function openingEntries(
  taxYear: number,
  balances: readonly OpeningBalance[],
  chart: Chart,
): DerivedEntry[] {
  const drafts = balances.map(({accountId, counterparty, amountYen}) => {
    const account = chart.get(accountId);
    const debitYen = normalSide(account) === 'debit' ? amountYen : -amountYen;
    return {
      label: text(`期首残高（${account.name.ja}）`, `Opening balance: ${account.name.en}`),
      moves: moveOf(debitYen, {from: 'capital', to: accountId}),
      counterparty,
    };
  });
  return derivedEntries(taxYear, 'opening', drafts);
}
