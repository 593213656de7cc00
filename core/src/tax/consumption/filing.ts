import {COST_OF_SALES_ROLES} from '../../books/statements/profitAndLoss';
import {shareFloor, sumBy} from '../../money';
import type {AccountRow} from './accountTable';
import type {Assessment} from './assessment';
import type {Comparison} from './comparison';
import type {ComputedTax} from './compute';

/** (イ) 決算額, (ロ) 課税仕入れにならないもの, and 課税仕入高. */
export type PurchaseRow = {bookedYen: number; untaxedYen: number; taxedYen: number};

/** 還付申告に関する明細書. Its lists of clients, suppliers and assets come from the journal. */
export type RefundStatement = {
  /** 1 還付申告となった主な理由. With neither, it is that purchases exceeded sales. */
  reasons: {exports: boolean; investment: boolean};
  /** 3 (1) 仕入金額等の明細. */
  purchases: Record<'goods' | 'expenses' | 'assets' | 'total', PurchaseRow>;
  /** 課税仕入れ等の税額の合計額. */
  purchaseTaxYen: number;
};

/** A finished return: the chosen method's lines, and the rest of what the forms print. */
export type ConsumptionFiling = ComputedTax & {
  /** Which 第一表. A relief goes on the form of the method that would apply without it. */
  form: 'general' | 'simplified';
  /** The simplified form's ⑯. */
  basePeriodSalesYen: number;
  /** The same in the general form's 参考事項. */
  basePeriodThousandYen: number;
  /** Attached when the general method gives a refund at ⑧. */
  refundStatement: RefundStatement | null;
};

export function formOf(methods: Comparison['methods']): ConsumptionFiling['form'] {
  const simplified = methods.find(({method}) => method === 'simplified');
  return simplified?.status === 'open' ? 'simplified' : 'general';
}

export function filingOf(year: Assessment & Comparison): ConsumptionFiling | null {
  const {chosen, methods} = year;
  const {basePeriodSalesYen} = year.interview.answers;
  if (!chosen || basePeriodSalesYen === undefined) {
    return null;
  }
  return {
    ...chosen,
    form: formOf(methods),
    basePeriodSalesYen,
    basePeriodThousandYen: shareFloor(basePeriodSalesYen, 1, 1000),
    refundStatement: refundStatementOf(year, chosen),
  };
}

function refundStatementOf(
  {books, table}: Assessment,
  {sales, schedule, settlement}: ComputedTax,
): RefundStatement | null {
  if (schedule.kind !== 'general' || settlement.national.refund.amountYen === 0) {
    return null;
  }
  const isGoods = ({account: {role}}: AccountRow) =>
    role === 'stock' || COST_OF_SALES_ROLES.includes(role);
  const costs = table.costs.filter(row => row.account.role !== 'badDebts');
  const expenses = costs.filter(row => !isGoods(row));
  const assets = purchaseRow(
    sumBy(table.assets, row => row.totalYen),
    table.assets,
  );
  const bookedYen = books.purchasesYen + books.expensesYen + assets.bookedYen;
  return {
    reasons: {exports: sales.exportSales.amountYen > 0, investment: assets.taxedYen > 0},
    purchases: {
      goods: purchaseRow(books.purchasesYen, costs.filter(isGoods)),
      expenses: purchaseRow(books.expensesYen, expenses),
      assets,
      total: purchaseRow(bookedYen, [...costs, ...table.assets]),
    },
    purchaseTaxYen: schedule.purchaseTax.total.amountYen,
  };
}

function purchaseRow(bookedYen: number, rows: readonly AccountRow[]): PurchaseRow {
  const cells = rows.flatMap(row => row.cells);
  const taxedYen = sumBy(cells, cell => (cell.treatment.rate ? cell.amountYen : 0));
  return {bookedYen, untaxedYen: bookedYen - taxedYen, taxedYen};
}
