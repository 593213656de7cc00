import {sumBy} from '../../money';
import type {AdjustedYear} from '../closing/adjustYear';
import {
  boxesOf,
  eachBox,
  fitExpenses,
  type SpareExpense,
  WHITE_MAIN_EXPENSES,
  WHITE_OTHER_EXPENSES,
} from './boxes';
import {type CostOfSales, costOfSalesOf} from './profitAndLoss';

/** The boxes of 収支内訳書（一般用）. */
export type WhiteStatement = {
  salesYen: number;
  ownUseYen: number;
  otherIncomeYen: number;
  revenueYen: number;
  costOfSales: CostOfSales;
  grossProfitYen: number;
  mainExpenses: Record<(typeof WHITE_MAIN_EXPENSES)[number], number>;
  otherExpenses: Record<(typeof WHITE_OTHER_EXPENSES)[number], number>;
  spareExpenses: SpareExpense[];
  /** その他の経費の小計, with the spare rows. */
  otherExpensesYen: number;
  expensesYen: number;
  profitBeforeFamilyYen: number;
  familyDeductionYen: number;
  profitYen: number;
};

const SPARE_EXPENSE_ROWS = 5;

export function whiteStatementOf({balances, chart}: AdjustedYear): WhiteStatement {
  const boxes = boxesOf(balances, chart, 'white');
  const salesYen = boxes.amount('sales');
  const ownUseYen = boxes.amount('ownUse');
  const otherIncomeYen = boxes.amount('otherIncome');
  const revenueYen = salesYen + ownUseYen + otherIncomeYen;
  const costOfSales = costOfSalesOf(balances);
  const grossProfitYen = revenueYen - costOfSales.costYen;
  const others = fitExpenses(boxes, WHITE_OTHER_EXPENSES, SPARE_EXPENSE_ROWS);
  const expensesYen = sumBy(WHITE_MAIN_EXPENSES, boxes.amount) + others.totalYen;
  const profitBeforeFamilyYen = grossProfitYen - expensesYen;
  const familyDeductionYen = boxes.amount('familyDeduction');
  return {
    salesYen,
    ownUseYen,
    otherIncomeYen,
    revenueYen,
    costOfSales,
    grossProfitYen,
    mainExpenses: eachBox(WHITE_MAIN_EXPENSES, boxes.amount),
    otherExpenses: others.printed,
    spareExpenses: others.spare,
    otherExpensesYen: others.totalYen,
    expensesYen,
    profitBeforeFamilyYen,
    familyDeductionYen,
    profitYen: profitBeforeFamilyYen - familyDeductionYen,
  };
}
