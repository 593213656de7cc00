import type {IsoDate} from '../dates';
import type {Finding} from '../finding';
import type {Worker} from '../records/yearEnd';
import {type Books, type Period, periodOf, yearIn} from './books';
import {type AdjustedYear, adjustYear} from './closing/adjustYear';
import {answerFindings} from './closing/answerFindings';
import {assetFindings} from './closing/assetFindings';
import {bookFindings} from './closing/bookFindings';
import {checklistOf, type ChecklistStep} from './closing/checklist';
import type {DerivedEntry} from './closing/derivedEntry';
import {type FamilyRow, familyRows} from './closing/familyDeduction';
import type {OpeningSource} from './closing/opening';
import type {AssetYear} from './closing/register';
import {reserveFindings} from './closing/reserveFindings';
import {type OpenSale, receivablesOf} from './receivables';
import {type BalanceSheet, balanceSheetOf} from './statements/balanceSheet';
import {type BlueStatement, blueStatementOf, isPurchases} from './statements/blueStatement';
import {type BookFigures, figuresOf} from './statements/figures';
import {growthIn, type MonthlyFigures, monthlyFiguresOf} from './statements/months';
import {type ClientRow, clientRows, type SupplierRow, supplierRows} from './statements/parties';
import {feePayeeRows, landlordRows, lenderRows, type PayeeRow} from './statements/payees';
import {type CostOfSales, type ProfitAndLoss, profitAndLossOf} from './statements/profitAndLoss';
import type {AccountBalance} from './statements/trialBalance';
import {type WhiteStatement, whiteStatementOf} from './statements/whiteStatement';

/** A year's statements. Plain data, so it is also what `GET /years/:taxYear/statements` sends. */
export type ClosedYear = {
  taxYear: number;
  period: Period;
  opening: OpeningSource;
  /** Opening balances and adjustments. With the confirmed entries, they make the whole journal. */
  derivedEntries: DerivedEntry[];
  trialBalance: AccountBalance[];
  profitAndLoss: ProfitAndLoss;
  costOfSales: CostOfSales;
  balanceSheet: BalanceSheet;
  monthly: MonthlyFigures;
  blue: BlueStatement;
  white: WhiteStatement;
  /** うち軽減税率対象, on either statement. */
  reducedRate: {salesYen: number; purchasesYen: number};
  /** The lists below are whole; a form sums or continues the rows that it has no room for. */
  depreciation: AssetYear[];
  clients: ClientRow[];
  unpaidSales: OpenSale[];
  suppliers: SupplierRow[];
  landlords: PayeeRow[];
  lenders: PayeeRow[];
  feePayees: PayeeRow[];
  staff: Worker[];
  familyWorkers: FamilyRow[];
  remarks: string;
  figures: BookFigures;
  checklist: ChecklistStep[];
  findings: Finding[];
};

function reducedRateOf({postings, chart}: AdjustedYear): ClosedYear['reducedRate'] {
  const reduced = postings.filter(posting => posting.taxRate === 8);
  return {
    salesYen: growthIn(reduced, chart, ({kind}) => kind === 'revenue'),
    purchasesYen: growthIn(reduced, chart, isPurchases),
  };
}

/** Works out a year from its books as they stand. It stores nothing, so it suits an unfinished year too. */
export function closeYear(books: Books, taxYear: number, today: IsoDate): ClosedYear {
  const receivables = receivablesOf(books, taxYear);
  const owing = receivables.clients.map(({name, openingYen}) => ({
    counterparty: name,
    amountYen: openingYen,
  }));
  const year = adjustYear(books, yearIn(books, taxYear), owing);
  const {chart, balances, profile, yearEnd} = year;
  const profitAndLoss = profitAndLossOf(balances, chart, profile);
  const white = whiteStatementOf(year);
  const clients = clientRows(year, receivables);
  const landlords = landlordRows(year);
  const checklist = checklistOf(year);
  return {
    taxYear,
    period: periodOf(yearEnd),
    opening: year.opening,
    derivedEntries: year.derived,
    trialBalance: balances,
    profitAndLoss,
    costOfSales: white.costOfSales,
    balanceSheet: balanceSheetOf(balances, chart),
    monthly: monthlyFiguresOf(year.postings, chart),
    blue: blueStatementOf(year),
    white,
    reducedRate: reducedRateOf(year),
    depreciation: year.register,
    clients,
    unpaidSales: receivables.unpaid,
    suppliers: supplierRows(year),
    landlords,
    lenders: lenderRows(year),
    feePayees: feePayeeRows(year),
    staff: yearEnd.staff,
    familyWorkers: familyRows(yearEnd.familyWorkers, profile, white.profitBeforeFamilyYen),
    remarks: yearEnd.remarks,
    figures: figuresOf(year, profitAndLoss, clients),
    checklist,
    findings: [
      ...answerFindings(year, checklist, landlords),
      ...assetFindings(year, books.assets),
      ...reserveFindings(year),
      ...bookFindings(year, receivables, today),
    ],
  };
}
