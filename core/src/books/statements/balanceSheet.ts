import {sumBy} from '../../money';
import type {Side} from '../../records/entry';
import {affectsProfit, type Chart, normalSide} from '../chart';
import {profitOf} from './profitAndLoss';
import type {AccountBalance} from './trialBalance';

export type Columns = {openingYen: number; closingYen: number};

/** As a sole proprietor's is drawn: what the owner took out stands with the assets. */
export type BalanceSheet = {
  assets: AccountBalance[];
  assetsTotal: Columns;
  liabilitiesAndCapital: AccountBalance[];
  profit: Columns;
  /** With the profit. */
  liabilitiesAndCapitalTotal: Columns;
};

export function columnTotals(rows: readonly Columns[]): Columns {
  return {
    openingYen: sumBy(rows, row => row.openingYen),
    closingYen: sumBy(rows, row => row.closingYen),
  };
}

export function balanceSheetOf(balances: readonly AccountBalance[], chart: Chart): BalanceSheet {
  const on = (side: Side) =>
    balances.filter(({accountId, openingYen, closingYen}) => {
      const account = chart.get(accountId);
      return (openingYen || closingYen) && !affectsProfit(account) && normalSide(account) === side;
    });
  const assets = on('debit');
  const liabilitiesAndCapital = on('credit');
  // A journal that was imported in mid-year may open with the profit made until then.
  const profit = {
    openingYen: profitOf(balances, chart, 'openingYen'),
    closingYen: profitOf(balances, chart),
  };
  return {
    assets,
    assetsTotal: columnTotals(assets),
    liabilitiesAndCapital,
    profit,
    liabilitiesAndCapitalTotal: columnTotals([...liabilitiesAndCapital, profit]),
  };
}
