import type {JournalLine, Side} from '../records/entry';
import type {BuiltInId} from './builtInAccounts';
import type {Account, Chart} from './chart';

/** The built-in account behind each way of paying. */
export const WAYS_TO_PAY = {
  cash: 'cash',
  bank: 'bank',
  card: 'card',
  emoney: 'emoney',
  private: 'ownerFunds',
  unpaid: 'accrued',
} as const satisfies Record<string, BuiltInId>;

export const WAYS_TO_BE_PAID = {
  unpaid: 'receivable',
  bank: 'bank',
  cash: 'cash',
  emoney: 'emoney',
  private: 'ownerDrawings',
} as const satisfies Record<string, BuiltInId>;

const MONEY_ROLES: readonly BuiltInId[] = [
  'cash',
  'bank',
  'checking',
  'timeDeposit',
  'emoney',
  'card',
];

export function holdsMoney({role}: Account): boolean {
  return MONEY_ROLES.includes(role);
}

/** What consumption tax asks of a line. The rate defaults to the account's. */
export type TaxDetails = Partial<
  Pick<JournalLine, 'taxRate' | 'qualifiedInvoice' | 'businessType'>
>;

type Part = [side: Side, accountId: string, amountYen: number, tax?: TaxDetails];

/** A part of ¥0 makes no line. A negative one is kept, for `entrySchema` to refuse. */
function linesOf(chart: Chart, ...parts: Part[]): JournalLine[] {
  return parts
    .filter(([, , amountYen]) => amountYen !== 0)
    .map(([side, accountId, amountYen, {taxRate, qualifiedInvoice, businessType} = {}]) => ({
      accountId,
      side,
      amountYen,
      taxRate: taxRate ?? chart.get(accountId).defaultTaxRate,
      ...(qualifiedInvoice !== undefined && {qualifiedInvoice}),
      ...(businessType !== undefined && {businessType}),
    }));
}

type Expense = TaxDetails & {accountId: string; amountYen: number; paidFromId: string};

export function expenseLines(expense: Expense, chart: Chart): JournalLine[] {
  const {accountId, amountYen, paidFromId} = expense;
  return linesOf(
    chart,
    ['debit', accountId, amountYen, expense],
    ['credit', paidFromId, amountYen],
  );
}

type Sale = TaxDetails & {
  accountId?: string;
  /** Gross: before any tax is withheld. */
  amountYen: number;
  withheldYen?: number;
  receivedInId: string;
};

export function saleLines(sale: Sale, chart: Chart): JournalLine[] {
  const {accountId = 'sales', amountYen, withheldYen = 0, receivedInId} = sale;
  return linesOf(
    chart,
    ['debit', receivedInId, amountYen - withheldYen],
    ['debit', 'withheldTax', withheldYen],
    ['credit', accountId, amountYen, sale],
  );
}

/** `amountYen` arrives; a charge leaves the first account on top of it. */
type Transfer = {fromId: string; toId: string; amountYen: number; chargeYen?: number};

export function transferLines(
  {fromId, toId, amountYen, chargeYen = 0}: Transfer,
  chart: Chart,
): JournalLine[] {
  return linesOf(
    chart,
    ['debit', toId, amountYen],
    ['debit', 'fees', chargeYen],
    ['credit', fromId, amountYen + chargeYen],
  );
}

export type OwnerMoney = {direction: 'paidIn' | 'takenOut'; accountId: string; amountYen: number};

export function ownerLines(
  {direction, accountId, amountYen}: OwnerMoney,
  chart: Chart,
): JournalLine[] {
  const [fromId, toId] =
    direction === 'paidIn' ? ['ownerFunds', accountId] : [accountId, 'ownerDrawings'];
  return transferLines({fromId, toId, amountYen}, chart);
}

/** `settledYen` of what is owed is cleared, and arrives less the bank's charge and any tax withheld. */
type Settlement = {
  receivedInId: string;
  settledYen: number;
  chargeYen?: number;
  /** Only what the sale did not book already. */
  withheldYen?: number;
  receivableId?: string;
};

/** The entry must name the client, which is how it finds the sales that it pays. */
export function settlementLines(
  {
    receivedInId,
    settledYen,
    chargeYen = 0,
    withheldYen = 0,
    receivableId = 'receivable',
  }: Settlement,
  chart: Chart,
): JournalLine[] {
  return linesOf(
    chart,
    ['debit', receivedInId, settledYen - chargeYen - withheldYen],
    ['debit', 'fees', chargeYen],
    ['debit', 'withheldTax', withheldYen],
    ['credit', receivableId, settledYen],
  );
}
