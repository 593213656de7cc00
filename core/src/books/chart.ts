import type {LedgerAccount} from '../records/account';
import type {JournalLine, Side} from '../records/entry';
import {asWritten} from '../text';
import {BUILT_IN_ACCOUNTS, type BuiltInAccount, type BuiltInId} from './builtInAccounts';

export type Account = BuiltInAccount & {
  id: string;
  builtIn: boolean;
  archived: boolean;
  /** The built-in account that it counts as: itself, or the parent of one that the user added. */
  role: BuiltInId;
};

/** The built-in accounts and the user's own, in the order of the statements. */
export type Chart = {accounts: readonly Account[]; get(id: string): Account};

export function chartOf(own: readonly LedgerAccount[]): Chart {
  const accounts = (Object.keys(BUILT_IN_ACCOUNTS) as BuiltInId[]).flatMap((role): Account[] => {
    const parent = {...BUILT_IN_ACCOUNTS[role], id: role, role, builtIn: true, archived: false};
    const children = own
      .filter(account => account.parentId === role)
      .map(account => ({...parent, ...account, name: asWritten(account.name)}));
    return [parent, ...children];
  });
  const byId = new Map(accounts.map(account => [account.id, account]));
  return {
    accounts,
    get(id) {
      const account = byId.get(id);
      if (!account) {
        throw new Error('An entry refers to an account that is not in the chart');
      }
      return account;
    },
  };
}

/** The ids of those built-in accounts and of the user's own under them. */
export function idsInRoles(chart: Chart, roles: readonly BuiltInId[]): string[] {
  return chart.accounts.filter(({role}) => roles.includes(role)).map(({id}) => id);
}

/** The side on which the account grows. */
export function normalSide({kind, role}: Account): Side {
  const drawn = role === 'ownerDrawings' || role === 'withheldTax';
  return kind === 'asset' || kind === 'expense' || drawn ? 'debit' : 'credit';
}

/** How much a line adds to the account's balance; negative when it takes away. */
export function growthOf(account: Account, line: Pick<JournalLine, 'side' | 'amountYen'>): number {
  return line.side === normalSide(account) ? line.amountYen : -line.amountYen;
}

/** Assets and liabilities: the balances that pass from one year to the next. */
export function isCarried({kind}: Account): boolean {
  return kind === 'asset' || kind === 'liability';
}

export function affectsProfit({kind}: Account): boolean {
  return kind === 'revenue' || kind === 'expense';
}

/** The user's own accounts under a built-in one, such as their banks, or else that one itself. */
export function ownOrGeneral(chart: Chart, id: string): string[] {
  const own = chart.accounts.filter(each => each.role === id && !each.builtIn && !each.archived);
  return own.length > 0 ? own.map(each => each.id) : [id];
}
