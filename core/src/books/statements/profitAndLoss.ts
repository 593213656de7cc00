import {sortBy} from '../../lists';
import {sumBy} from '../../money';
import type {TaxProfile} from '../../records/profile';
import type {BuiltInId} from '../builtInAccounts';
import {type Account, affectsProfit, type Chart} from '../chart';
import {type AccountBalance, closingIn} from './trialBalance';

export type Section = {rows: {accountId: string; amountYen: number}[]; totalYen: number};

type SectionName = 'revenue' | 'costOfSales' | 'expenses' | 'familyDeduction';

export type ProfitAndLoss = Record<SectionName, Section> & {
  grossProfitYen: number;
  /** Before the blue deduction. */
  profitYen: number;
};

export type CostOfSales = {
  openingStockYen: number;
  purchasesYen: number;
  subtotalYen: number;
  closingStockYen: number;
  costYen: number;
};

export const COST_OF_SALES_ROLES: readonly BuiltInId[] = [
  'openingStock',
  'purchases',
  'purchaseReturns',
  'closingStock',
];

export function profitOf(
  balances: readonly AccountBalance[],
  chart: Chart,
  column: 'openingYen' | 'closingYen' = 'closingYen',
): number {
  const total = (kind: Account['kind']) =>
    sumBy(balances, balance => (chart.get(balance.accountId).kind === kind ? balance[column] : 0));
  return total('revenue') - total('expense');
}

export function costOfSalesOf(balances: readonly AccountBalance[]): CostOfSales {
  const openingStockYen = closingIn(balances, 'openingStock');
  const purchasesYen = closingIn(balances, 'purchases', 'purchaseReturns');
  const closingStockYen = 0 - closingIn(balances, 'closingStock');
  const subtotalYen = openingStockYen + purchasesYen;
  const costYen = subtotalYen - closingStockYen;
  return {openingStockYen, purchasesYen, subtotalYen, closingStockYen, costYen};
}

function sectionOf({kind, role}: Account, {returnType}: TaxProfile): SectionName {
  if (kind === 'revenue') {
    // The blue statement nets a released reserve against expenses, so it is not in 収入金額.
    return role === 'reserveReleased' && returnType === 'blue' ? 'expenses' : 'revenue';
  }
  if (role === 'familyDeduction') {
    return role;
  }
  return COST_OF_SALES_ROLES.includes(role) ? 'costOfSales' : 'expenses';
}

export function profitAndLossOf(
  balances: readonly AccountBalance[],
  chart: Chart,
  profile: TaxProfile,
): ProfitAndLoss {
  const inPrintedOrder = sortBy(balances, ({role}) => COST_OF_SALES_ROLES.indexOf(role));
  function section(name: SectionName): Section {
    const rows = inPrintedOrder.flatMap(({accountId, closingYen}) => {
      const account = chart.get(accountId);
      if (closingYen === 0 || !affectsProfit(account) || sectionOf(account, profile) !== name) {
        return [];
      }
      const opposed = account.kind === 'revenue' && name !== 'revenue';
      return {accountId, amountYen: opposed ? -closingYen : closingYen};
    });
    return {rows, totalYen: sumBy(rows, row => row.amountYen)};
  }
  const revenue = section('revenue');
  const costOfSales = section('costOfSales');
  return {
    revenue,
    costOfSales,
    grossProfitYen: revenue.totalYen - costOfSales.totalYen,
    expenses: section('expenses'),
    familyDeduction: section('familyDeduction'),
    profitYen: profitOf(balances, chart),
  };
}
