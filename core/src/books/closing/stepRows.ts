import {sortBy} from '../../lists';
import {isAssetAccount} from '../../records/asset';
import type {OpeningBalance, PartyDetails, YearEnd} from '../../records/yearEnd';
import type {YearBooks} from '../books';
import type {BuiltInId} from '../builtInAccounts';
import {type Account, type Chart, growthOf, isCarried, ownOrGeneral} from '../chart';
import type {ClosedYear} from '../closeYear';
import {suits} from '../entryForm/accountUses';
import {growthIn} from '../statements/months';
import {blankParty, partyPrintedAs} from '../statements/parties';
import type {PayeeRow} from '../statements/payees';

/** An empty amount is ¥0. */
export type OpeningRow = Omit<OpeningBalance, 'amountYen'> & {amountYen: number | null};
/** An empty share is 100%. */
export type ShareRow = {accountId: string; percent: number | null};

const USUAL_BALANCES = ['cash', 'receivable', 'stock', 'loans'];
const NAMED_BALANCES = ['bank', 'card'];
const USUALLY_SHARED: readonly BuiltInId[] = ['rent', 'utilities', 'communication', 'vehicleCosts'];
const NEVER_SHARED: readonly BuiltInId[] = ['purchases', 'wages', 'familyWages'];

/** Fixed assets open at the register's value, so nobody types theirs. */
export function takesOpeningBalance(account: Account): boolean {
  return isCarried(account) && !isAssetAccount(account.role);
}

export function takesShare(account: Account): boolean {
  return (
    account.kind === 'expense' && suits(account, 'expense') && !NEVER_SHARED.includes(account.role)
  );
}

function carriedRows({derivedEntries, depreciation}: ClosedYear, chart: Chart): OpeningBalance[] {
  const workedOut = ['capital', ...depreciation.map(row => row.asset.accountId)];
  return derivedEntries
    .filter(entry => entry.adjustment === 'opening')
    .flatMap(({lines, counterparty}) =>
      lines
        .filter(line => !workedOut.includes(chart.get(line.accountId).role))
        .map(line => ({
          accountId: line.accountId,
          counterparty,
          amountYen: growthOf(chart.get(line.accountId), line),
        })),
    );
}

/** The balances known so far, with an empty row for each usual account and each that the year uses. */
export function openingRows(record: YearEnd, closed: ClosedYear, chart: Chart): OpeningRow[] {
  const known =
    closed.opening === 'carried' ? carriedRows(closed, chart) : (record.openingBalances ?? []);
  const likely = new Set([
    ...USUAL_BALANCES,
    ...NAMED_BALANCES.flatMap(id => ownOrGeneral(chart, id)),
    ...closed.trialBalance.map(row => row.accountId),
  ]);
  const empty = [...likely]
    .filter(id => takesOpeningBalance(chart.get(id)) && !known.some(row => row.accountId === id))
    .map(accountId => ({accountId, counterparty: '', amountYen: null}));
  return sortBy<OpeningRow>([...known, ...empty], row =>
    chart.accounts.indexOf(chart.get(row.accountId)),
  );
}

/** What the journal holds for an expense, before any private share is taken out. */
export function paidOn(accountId: string, {totals}: YearBooks, chart: Chart): number {
  const paid = totals.lines.filter(line => line.adjustment !== 'homeOffice');
  return growthIn(paid, chart, ({id}) => id === accountId);
}

/** The shares given so far, with an empty row for each cost of the year that is often partly private. */
export function shareRows({businessShares}: YearEnd, year: YearBooks, chart: Chart): ShareRow[] {
  return chart.accounts.flatMap(({id, role}): ShareRow[] => {
    const percent = businessShares.find(share => share.accountId === id)?.percent ?? null;
    const likely = USUALLY_SHARED.includes(role) && paidOn(id, year, chart) > 0;
    return likely || percent !== null ? [{accountId: id, percent}] : [];
  });
}

export const PARTY_KINDS = ['clients', 'suppliers', 'landlords', 'advisers', 'lenders'] as const;
export type PartyKind = (typeof PARTY_KINDS)[number];

/** `listed` is false for one that the statement leaves out unless the user ticks it. */
export type PartyRow = {index: number; amountYen: number; listed: boolean};

type PartyRows = {
  /** Those known already and those newly shown, each once though it may be of several kinds. */
  parties: PartyDetails[];
  rows: Record<PartyKind, PartyRow[]>;
};

/** The statements name the four largest clients and suppliers, and sum the rest. */
const NAMED_ROWS = 4;
const MOST_LISTED = 30;

/** Those whose addresses are printed. The return also names each client that withheld tax. */
export function partyRows(record: YearEnd, closed: ClosedYear): PartyRows {
  const parties = [...record.parties];
  function rowOf(name: string, amountYen: number, listed = true): PartyRow {
    const known = partyPrintedAs(name, parties);
    const index = known ? parties.indexOf(known) : parties.push(blankParty(name)) - 1;
    return {index, amountYen, listed};
  }
  const payees = (all: readonly PayeeRow[]) =>
    sortBy(all, row => Number(!row.listed))
      .filter(row => row.name)
      .slice(0, MOST_LISTED)
      .map(row => rowOf(row.name, row.paidYen, row.listed));
  const clients = closed.clients
    .filter(row => row.name && (row.salesYen > 0 || row.withheldYen > 0))
    .filter((row, place) => place < NAMED_ROWS || row.withheldYen > 0);
  const suppliers = closed.suppliers.filter(row => row.name);
  const rows = {
    clients: clients.slice(0, MOST_LISTED).map(row => rowOf(row.name, row.salesYen)),
    suppliers: suppliers.slice(0, NAMED_ROWS).map(row => rowOf(row.name, row.purchasesYen)),
    landlords: payees(closed.landlords),
    advisers: payees(closed.feePayees),
    lenders: payees(closed.lenders),
  };
  return {parties, rows};
}
