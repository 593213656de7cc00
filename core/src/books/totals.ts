import {type IsoDate, monthOf} from '../dates';
import {sumBy} from '../money';
import {
  type AdjustmentKind,
  type BusinessType,
  type JournalEntry,
  type JournalLine,
  netDebit,
  type Side,
  type TaxRate,
} from '../records/entry';
import {type Chart, idsInRoles} from './chart';

/** The sum of a year's confirmed lines that agree in everything but their amount. */
export type LineTotal = {
  accountId: string;
  side: Side;
  taxRate: TaxRate;
  qualifiedInvoice: boolean;
  /** Null is the filer's usual type. */
  businessType: BusinessType | null;
  /** See `isSmallPurchase`. */
  smallPurchase: boolean;
  adjustment: AdjustmentKind | null;
  /** 1 to 12. */
  month: number;
  /** Dated before the cut date that the caller gave. False when none was given. */
  beforeCut: boolean;
  amountYen: number;
  /** The largest single line. */
  largestYen: number;
};

/** Debits less credits with one client, supplier or other payee, adjustments left out. */
export type PartyTotal = {counterparty: string; accountId: string; netDebitYen: number};

/** What one entry did to receivables: a sale on credit adds to them and a deposit takes away. */
export type ReceivableMove = {
  entryId: string;
  date: IsoDate;
  counterparty: string;
  opening: boolean;
  netDebitYen: number;
  /** The tax withheld that the same entry books. */
  withheldYen: number;
};

export type CashDay = {accountId: string; date: IsoDate; netDebitYen: number};

/**
 * All that the statements and the returns know of a year's journal, each list in no set order.
 * A device makes it with `totalEntries`; the server has PostgreSQL make the same.
 */
export type YearTotals = {
  lines: LineTotal[];
  parties: PartyTotal[];
  receivables: ReceivableMove[];
  cashDays: CashDay[];
};

/** Where an adviser's fee may be booked. */
export const FEE_ROLES = ['fees', 'outsourcing', 'misc'] as const;

type WatchedAccounts = Record<'byParty' | 'receivable' | 'withheld' | 'cash', Set<string>>;

/** The accounts that `YearTotals` follows more closely than by month. */
export function watchedAccounts(chart: Chart): WatchedAccounts {
  return {
    byParty: new Set([
      ...idsInRoles(chart, ['sales', 'salesReturns', 'otherIncome', 'withheldTax']),
      ...idsInRoles(chart, ['purchases', 'purchaseReturns', 'rent', 'interest', ...FEE_ROLES]),
    ]),
    receivable: new Set(idsInRoles(chart, ['receivable'])),
    withheld: new Set(idsInRoles(chart, ['withheldTax'])),
    cash: new Set(idsInRoles(chart, ['cash'])),
  };
}

const SMALL_PURCHASE_LIMIT_YEN = 10_000;

const isTaxed = ({taxRate}: JournalLine) => taxRate === 10 || taxRate === 8;

/**
 * Whether the line is taxed but has no qualified invoice, and its entry's taxed lines on that side
 * come to under ¥10,000. Consumption tax's 少額特例 tests the whole transaction, not each item.
 */
export function isSmallPurchase(line: JournalLine, {lines}: JournalEntry): boolean {
  const together = (other: JournalLine) =>
    other.side === line.side && isTaxed(other) ? other.amountYen : 0;
  return (
    line.qualifiedInvoice === false &&
    isTaxed(line) &&
    sumBy(lines, together) < SMALL_PURCHASE_LIMIT_YEN
  );
}

/** Net debits by account, and then by party or date. */
type Sums = Map<string, Map<string, number>>;

const sumsFor = (accountIds: Set<string>): Sums =>
  new Map(Array.from(accountIds, id => [id, new Map()]));

/** Does nothing for an account that is not watched. */
function addTo(sums: Sums, accountId: string, key: string, yen: number): void {
  const own = sums.get(accountId);
  own?.set(key, (own.get(key) ?? 0) + yen);
}

function rowsOf<Row>(
  sums: Sums,
  rowOf: (accountId: string, key: string, yen: number) => Row,
): Row[] {
  const rows: Row[] = [];
  sums.forEach((own, accountId) =>
    own.forEach((yen, key) => rows.push(rowOf(accountId, key, yen))),
  );
  return rows;
}

/** By account and month, where so few totals are left that a search beats making a key. */
type LineTotals = Map<string, LineTotal[][]>;

function addLine(
  totals: LineTotals,
  line: JournalLine,
  entry: JournalEntry,
  month: number,
  beforeCut: boolean,
): void {
  const {accountId, side, amountYen, taxRate, qualifiedInvoice = true, businessType = null} = line;
  const {adjustment} = entry;
  const smallPurchase = isSmallPurchase(line, entry);
  const months = totals.get(accountId) ?? totals.set(accountId, []).get(accountId)!;
  const ofMonth = (months[month] ??= []);
  const total = ofMonth.find(
    each =>
      each.side === side &&
      each.taxRate === taxRate &&
      each.qualifiedInvoice === qualifiedInvoice &&
      each.businessType === businessType &&
      each.smallPurchase === smallPurchase &&
      each.adjustment === adjustment &&
      each.beforeCut === beforeCut,
  );
  if (total) {
    total.amountYen += amountYen;
    total.largestYen = Math.max(total.largestYen, amountYen);
  } else {
    const tax = {taxRate, qualifiedInvoice, businessType, smallPurchase};
    ofMonth.push({
      accountId,
      side,
      ...tax,
      adjustment,
      month,
      beforeCut,
      amountYen,
      largestYen: amountYen,
    });
  }
}

/**
 * Totals one year's entries in one pass. Only confirmed ones count. `cutDate` splits its month in
 * two, for a filer who became an invoice issuer on that day.
 */
export function totalEntries(
  entries: Iterable<JournalEntry>,
  chart: Chart,
  cutDate: IsoDate | null = null,
): YearTotals {
  const watched = watchedAccounts(chart);
  const lines: LineTotals = new Map();
  const parties = sumsFor(watched.byParty);
  const cashDays = sumsFor(watched.cash);
  const receivables: ReceivableMove[] = [];

  for (const entry of entries) {
    if (entry.status !== 'confirmed') {
      continue;
    }
    const {id: entryId, date, counterparty, adjustment} = entry;
    const month = monthOf(date);
    let netDebitYen = 0;
    let withheldYen = 0;
    for (const line of entry.lines) {
      const {accountId} = line;
      const yen = netDebit(line);
      addLine(lines, line, entry, month, cutDate !== null && date < cutDate);
      addTo(cashDays, accountId, date, yen);
      if (!adjustment) {
        addTo(parties, accountId, counterparty, yen);
      }
      netDebitYen += watched.receivable.has(accountId) ? yen : 0;
      withheldYen += watched.withheld.has(accountId) ? yen : 0;
    }
    if (netDebitYen !== 0) {
      const opening = adjustment === 'opening';
      receivables.push({entryId, date, counterparty, opening, netDebitYen, withheldYen});
    }
  }
  return {
    lines: [...lines.values()].flat(2),
    parties: rowsOf(parties, (accountId, counterparty, netDebitYen) => ({
      counterparty,
      accountId,
      netDebitYen,
    })),
    receivables,
    cashDays: rowsOf(cashDays, (accountId, date, netDebitYen) => ({accountId, date, netDebitYen})),
  };
}
