import {groupBy} from '../../lists';
import {type FileableYear, formYearOf, requireTaxYear} from '../../taxYears';
import type {Account} from '../chart';
import type {AdjustedYear} from '../closing/adjustYear';
import {type Columns, columnTotals} from './balanceSheet';
import {
  BLUE_ASSETS,
  BLUE_EXPENSES,
  BLUE_LIABILITIES,
  type Boxes,
  boxesOf,
  eachBox,
  fitExpenses,
  fitRows,
  type SpareExpense,
  type SpareRow,
} from './boxes';
import {growthIn, MONTHS} from './months';
import {type CostOfSales, costOfSalesOf} from './profitAndLoss';
import {closingIn} from './trialBalance';

export type BlueBalanceSheet = {
  assets: Record<(typeof BLUE_ASSETS)[number], Columns>;
  spareAssets: SpareRow[];
  ownerDrawingsYen: number;
  liabilities: Record<(typeof BLUE_LIABILITIES)[number], Columns>;
  spareLiabilities: SpareRow[];
  ownerFundsYen: number;
  capital: Columns;
  /** The same on both sides. */
  total: Columns;
};

/** The boxes of 青色申告決算書（一般用）, down to the profit before the blue deduction. */
export type BlueStatement = {
  salesYen: number;
  costOfSales: CostOfSales;
  grossProfitYen: number;
  expenses: Record<(typeof BLUE_EXPENSES)[number], number>;
  spareExpenses: SpareExpense[];
  expensesYen: number;
  operatingProfitYen: number;
  reserveReleasedYen: number;
  familyWagesYen: number;
  reserveAddedYen: number;
  profitYen: number;
  /** 月別売上（収入）金額及び仕入金額. With the two rows below, the sales add up to `salesYen`. */
  months: {month: number; salesYen: number; purchasesYen: number}[];
  ownUseYen: number;
  otherIncomeYen: number;
  balanceSheet: BlueBalanceSheet;
};

const SPARE_EXPENSE_ROWS = 6;
export const SPARE_LIABILITY_ROWS = 7;
const SPARE_ASSET_ROWS: Record<FileableYear, number> = {2024: 7, 2025: 7, 2026: 5};

/** How many unnamed rows the year's balance sheet has among the assets. */
export function spareAssetRows(taxYear: number): number {
  return SPARE_ASSET_ROWS[formYearOf(requireTaxYear(taxYear))];
}

const isSales = ({role}: Account): boolean => role === 'sales' || role === 'salesReturns';
export const isPurchases = ({role}: Account): boolean =>
  role === 'purchases' || role === 'purchaseReturns';

function balanceSheet(boxes: Boxes, taxYear: number, profitYen: number): BlueBalanceSheet {
  const assets = eachBox(BLUE_ASSETS, boxes.columns);
  const spareAssets = fitRows(boxes.spare('asset'), spareAssetRows(taxYear));
  const liabilities = eachBox(BLUE_LIABILITIES, boxes.columns);
  const spareLiabilities = fitRows(boxes.spare('liability'), SPARE_LIABILITY_ROWS);
  const owned = columnTotals([...Object.values(assets), ...spareAssets]);
  const owed = columnTotals([...Object.values(liabilities), ...spareLiabilities]);
  // The form has no opening box for the owner's accounts: whatever opened in them is 元入金.
  const during = ({openingYen, closingYen}: Columns) => closingYen - openingYen;
  const ownerDrawingsYen = during(boxes.columns('ownerDrawings'));
  const ownerFundsYen = during(boxes.columns('ownerFunds'));
  const total = {openingYen: owned.openingYen, closingYen: owned.closingYen + ownerDrawingsYen};
  const capital = {
    openingYen: total.openingYen - owed.openingYen,
    closingYen: total.closingYen - owed.closingYen - ownerFundsYen - profitYen,
  };
  return {
    assets,
    spareAssets,
    ownerDrawingsYen,
    liabilities,
    spareLiabilities,
    ownerFundsYen,
    capital,
    total,
  };
}

export function blueStatementOf({balances, postings, chart, taxYear}: AdjustedYear): BlueStatement {
  const boxes = boxesOf(balances, chart, 'blue');
  const salesYen = boxes.amount('sales');
  const costOfSales = costOfSalesOf(balances);
  const grossProfitYen = salesYen - costOfSales.costYen;
  const expenses = fitExpenses(boxes, BLUE_EXPENSES, SPARE_EXPENSE_ROWS);
  const operatingProfitYen = grossProfitYen - expenses.totalYen;
  const reserveReleasedYen = boxes.amount('reserveReleased');
  const familyWagesYen = boxes.amount('familyWages');
  const reserveAddedYen = boxes.amount('reserveAdded');
  const profitYen = operatingProfitYen + reserveReleasedYen - familyWagesYen - reserveAddedYen;
  const byMonth = groupBy(postings, posting => posting.month);
  return {
    salesYen,
    costOfSales,
    grossProfitYen,
    expenses: expenses.printed,
    spareExpenses: expenses.spare,
    expensesYen: expenses.totalYen,
    operatingProfitYen,
    reserveReleasedYen,
    familyWagesYen,
    reserveAddedYen,
    profitYen,
    months: MONTHS.map(month => ({
      month,
      salesYen: growthIn(byMonth.get(month) ?? [], chart, isSales),
      purchasesYen: growthIn(byMonth.get(month) ?? [], chart, isPurchases),
    })),
    ownUseYen: closingIn(balances, 'ownUse'),
    otherIncomeYen: closingIn(balances, 'otherIncome'),
    balanceSheet: balanceSheet(boxes, taxYear, profitYen),
  };
}
