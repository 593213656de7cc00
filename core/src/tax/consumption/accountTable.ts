import type {BuiltInId} from '../../books/builtInAccounts';
import {type Account, type Chart, growthOf} from '../../books/chart';
import type {JournalFilter} from '../../books/journalFilter';
import type {LineTotal} from '../../books/totals';
import {endOfMonth, type IsoDate, isoDate} from '../../dates';
import type {Figure} from '../../figure';
import {groupBy, sortBy} from '../../lists';
import {formatYen, sumBy} from '../../money';
import type {Place} from '../../place';
import {type BusinessType, TAX_RATES, type TaxRate} from '../../records/entry';
import {type Text, text} from '../../text';
import {type Rate, rateOn} from './rates';
import {BUSINESS_TYPES, SMALL_PURCHASES, transitionalPercentOn} from './rules';

/** All that decides how a line is taxed. */
type Treatment = {
  taxRate: TaxRate;
  rate?: Rate;
  /** On a sale marked with a type of its own. */
  businessType?: BusinessType;
  /** On a purchase with no qualified invoice: how much of its tax counts. 100 under 少額特例. */
  uninvoicedPercent?: number;
};

export type Cell = Figure & {
  treatment: Treatment;
  /** What the entries at `origin` add up to, with any private share. */
  enteredYen: number;
  origin: Extract<Place, {at: 'journal'}>;
};
/** Returns and refunds are negative, so that a section adds up. */
export type AccountRow = {account: Account; totalYen: number; cells: readonly Cell[]};
/** 課税取引金額計算表: the business's amounts by account and tax treatment. */
export type AccountTable = Record<'sales' | 'costs' | 'assets', readonly AccountRow[]>;

type TableSettings = {
  taxYear: number;
  chart: Chart;
  /** The first day that the lines cover. */
  from: IsoDate;
  smallPurchaseRule: boolean;
  /** If so, a taxed credit to an asset is its book value leaving. If not, it is a refund. */
  soldAssets: boolean;
};

// prettier-ignore
const BOUGHT_ASSETS: readonly BuiltInId[] = ['buildings', 'fixtures', 'machinery', 'vehicles', 'equipment', 'land', 'pooledAssets', 'software', 'startupCosts'];
/** Year-end bookkeeping, with nobody on the other side. */
// prettier-ignore
const NOT_DEALINGS: readonly BuiltInId[] = ['openingStock', 'closingStock', 'depreciation', 'assetRetirement', 'reserveAdded', 'reserveReleased', 'familyDeduction'];

export function sectionOf({kind, role}: Account): keyof AccountTable | null {
  if (NOT_DEALINGS.includes(role)) {
    return null;
  }
  if (kind === 'revenue') {
    return 'sales';
  }
  if (kind === 'expense' || role === 'stock') {
    return 'costs';
  }
  return BOUGHT_ASSETS.includes(role) ? 'assets' : null;
}

/** `business` is `entered` with the private share of mixed costs and assets taken out. */
export function accountTable(
  lines: {entered: readonly LineTotal[]; business: readonly LineTotal[]},
  settings: TableSettings,
): AccountTable {
  const entered = groupsOf(lines.entered, settings);
  const groups = groupBy(groupsOf(lines.business, settings), ([, group]) => group.account.id);
  const rows = settings.chart.accounts.flatMap((account): AccountRow[] => {
    const own = groups.get(account.id) ?? [];
    const severalTypes = own.some(([, group]) => group.treatment.businessType);
    const cells = own
      .map(([key, group]) =>
        cellOf(group, filterFor(group, severalTypes, settings), entered.get(key)?.amountYen),
      )
      .filter(cell => cell.amountYen !== 0);
    const totalYen = sumBy(cells, cell => cell.amountYen);
    return cells.length > 0 ? [{account, totalYen, cells: sortBy(cells, cellOrder)}] : [];
  });
  const section = (name: keyof AccountTable) => rows.filter(row => sectionOf(row.account) === name);
  return {sales: section('sales'), costs: section('costs'), assets: section('assets')};
}

type Group = {account: Account; treatment: Treatment; amountYen: number; months: number[]};

function groupsOf(lines: readonly LineTotal[], settings: TableSettings): Map<string, Group> {
  const groups = new Map<string, Group>();
  const counted = lines.filter(line => isDealing(line, settings));
  const uninvoiced = counted.filter(line => !line.qualifiedInvoice && line.side === 'debit');
  for (const line of counted) {
    const account = settings.chart.get(line.accountId);
    const treatment = treatmentOf(line, uninvoiced, settings);
    const {taxRate, rate, businessType, uninvoicedPercent} = treatment;
    const key = [account.id, taxRate, rate?.key, businessType, uninvoicedPercent].join();
    const group = groups.get(key) ?? {account, treatment, amountYen: 0, months: []};
    group.amountYen += growthOf(account, line);
    group.months.push(line.month);
    groups.set(key, group);
  }
  return groups;
}

function isDealing(line: LineTotal, {chart, soldAssets}: TableSettings): boolean {
  const account = chart.get(line.accountId);
  const section = sectionOf(account);
  if (section === 'assets' && line.side === 'credit') {
    return bearsTax(line) && !soldAssets;
  }
  // Stock bears tax only where a purchase was booked straight to it.
  return account.role === 'stock' ? bearsTax(line) : section !== null;
}

export function bearsTax({taxRate}: LineTotal): boolean {
  return taxRate === 10 || taxRate === 8;
}

function treatmentOf(
  line: LineTotal,
  uninvoiced: readonly LineTotal[],
  {taxYear, chart, smallPurchaseRule}: TableSettings,
): Treatment {
  // Rates and percentages change on the first of a month, so a line's month settles them.
  const dateOf = ({month}: LineTotal) => isoDate(taxYear, month, 1);
  const {taxRate} = line;
  const rate = rateOn(dateOf(line), taxRate);
  if (rate && chart.get(line.accountId).kind === 'revenue') {
    return {taxRate, rate, businessType: line.businessType ?? undefined};
  }
  if (!rate || line.qualifiedInvoice) {
    return {taxRate, rate};
  }
  const purchase = line.side === 'credit' ? refundedPurchase(line, uninvoiced, chart) : line;
  const small =
    smallPurchaseRule && purchase.smallPurchase && dateOf(purchase) <= SMALL_PURCHASES.until;
  return {taxRate, rate, uninvoicedPercent: small ? 100 : transitionalPercentOn(dateOf(purchase))};
}

/**
 * A refund takes back the credit that its purchase earned, whatever its own date and size. The
 * books do not link the two, so this finds the latest purchase of the kind that is large enough.
 */
function refundedPurchase(
  refund: LineTotal,
  uninvoiced: readonly LineTotal[],
  chart: Chart,
): LineTotal {
  const ofGoods = chart.get(refund.accountId).role === 'purchaseReturns';
  const candidates = uninvoiced.filter(
    ({accountId, taxRate, month, largestYen}) =>
      (ofGoods ? chart.get(accountId).role === 'purchases' : accountId === refund.accountId) &&
      taxRate === refund.taxRate &&
      month <= refund.month &&
      largestYen >= refund.largestYen,
  );
  const likeliness = ({month, smallPurchase}: LineTotal) => month * 2 + Number(smallPurchase);
  return sortBy(candidates, likeliness).at(-1) ?? refund;
}

function cellOf(group: Group, filter: JournalFilter, enteredYen = group.amountYen): Cell {
  const {treatment, amountYen} = group;
  const whole = formatYen(enteredYen);
  return {
    label: treatmentName(treatment),
    amountYen,
    how:
      enteredYen === amountYen
        ? text('確定した仕訳の合計です', 'The total of your confirmed entries')
        : text(`記帳した${whole}のうち事業の分です`, `The business share of the ${whole} entered`),
    treatment,
    enteredYen,
    origin: {at: 'journal', filter},
  };
}

function filterFor(
  {account, treatment, months}: Group,
  severalTypes: boolean,
  settings: TableSettings,
): JournalFilter {
  const {taxYear, from, smallPurchaseRule} = settings;
  const {taxRate, rate, uninvoicedPercent} = treatment;
  const filter: JournalFilter = {accountIds: [account.id], taxRate, status: 'confirmed'};
  if (from > isoDate(taxYear, 1, 1)) {
    filter.from = from;
  }
  if (rate && severalTypes) {
    filter.businessType = treatment.businessType ?? null;
  }
  if (rate && account.kind !== 'revenue') {
    filter.qualifiedInvoice = uninvoicedPercent === undefined;
  }
  if (uninvoicedPercent !== undefined) {
    const first = isoDate(taxYear, Math.min(...months), 1);
    filter.from = first > from ? first : from;
    filter.to = endOfMonth(taxYear, Math.max(...months));
    if (smallPurchaseRule) {
      filter.smallPurchase = uninvoicedPercent === 100;
    }
  }
  return filter;
}

function cellOrder({treatment: {taxRate, businessType, uninvoicedPercent = 101}}: Cell): number {
  return TAX_RATES.indexOf(taxRate) * 1000 + (businessType ?? 0) - uninvoicedPercent;
}

function treatmentName({taxRate, rate, businessType, uninvoicedPercent}: Treatment): Text {
  if (!rate) {
    if (taxRate === 0) {
      return text('免税（輸出）', 'Export');
    }
    return taxRate === 'exempt' ? text('非課税', 'Non-taxable') : text('不課税', 'Out of scope');
  }
  const taxed = text(`課税${rate.percent}%`, `Taxed at ${rate.percent}%`);
  const noting = ({ja, en}: Text) => text(`${taxed.ja}・${ja}`, `${taxed.en}, ${en}`);
  if (uninvoicedPercent === 100) {
    return noting(text('インボイスなし（1万円未満）', 'no invoice (under ¥10,000)'));
  }
  if (uninvoicedPercent !== undefined) {
    const percent = uninvoicedPercent;
    return noting(text(`インボイスなし（${percent}%控除）`, `no invoice (${percent}% credit)`));
  }
  return businessType ? noting(BUSINESS_TYPES[businessType].name) : taxed;
}
