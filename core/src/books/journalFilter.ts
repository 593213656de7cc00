import type {IsoDate} from '../dates';
import type {BusinessType, JournalEntry, TaxRate} from '../records/entry';
import type {AccountKind} from './builtInAccounts';

/** What the Journal shows of a year. An entry must meet every part that is given. */
export type JournalFilter = {
  /** It has a line in one of these accounts… */
  accountIds?: readonly string[];
  /** …of this kind… */
  accountKind?: AccountKind;
  /** …with this tax treatment, as a `LineTotal` describes it. */
  taxRate?: TaxRate;
  qualifiedInvoice?: boolean;
  businessType?: BusinessType | null;
  smallPurchase?: boolean;
  status?: JournalEntry['status'];
  /** 1 to 12. */
  month?: number;
  from?: IsoDate;
  to?: IsoDate;
  text?: string;
  counterparty?: string;
  minYen?: number;
  maxYen?: number;
};

/**
 * Whether opening balances and year-end adjustments belong in its sum. An account's total for the
 * year holds them; a month's figures and those of consumption tax do not.
 */
export function takesAdjustments({
  accountIds,
  accountKind,
  month,
  taxRate,
}: JournalFilter): boolean {
  return Boolean(accountIds ?? accountKind) && month === undefined && taxRate === undefined;
}

export function isNarrowed(filter: JournalFilter): boolean {
  return Object.values(filter).some(part => part !== undefined && part !== '');
}

/** Whether the filter's sum is that of certain lines, and not of whole entries. */
export function sumsLines({accountIds, accountKind, taxRate}: JournalFilter): boolean {
  return (accountIds ?? accountKind ?? taxRate) !== undefined;
}
