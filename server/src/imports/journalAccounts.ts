import type {JournalOptions} from '@choba/core/api/imports';
import type {BuiltInId} from '@choba/core/books/builtInAccounts';
import {chartOf} from '@choba/core/books/chart';
import type {JournalFileLine, JournalReading} from '@choba/core/imports/statementFile';
import {groupBy} from '@choba/core/lists';
import type {LedgerAccount} from '@choba/core/records/account';
import {refuseField} from '@choba/core/refusal';
import {searchKey, text} from '@choba/core/text';
import {accountName, newAccount} from './newAccount';

type Target = Pick<LedgerAccount, 'id' | 'defaultTaxRate'>;

export type AccountFinder = {
  /** Null for a name that the user has yet to map. */
  find(line: JournalFileLine): Target | null;
  /** The accounts that `find` has had to make up so far. */
  added: LedgerAccount[];
};

const MAX_NEW_ACCOUNTS = 500;
const TOO_MANY_ACCOUNTS = text(
  `1つのファイルから追加できる勘定科目は${MAX_NEW_ACCOUNTS}件までです`,
  `One file can add at most ${MAX_NEW_ACCOUNTS} accounts`,
);

/** Finds the user's account for each account that a journal file names. */
export function accountFinder(
  own: readonly LedgerAccount[],
  format: JournalReading['format'],
  mapping: JournalOptions['accounts'],
): AccountFinder {
  const byId = new Map(chartOf(own).accounts.map(account => [account.id, account]));
  const byName = groupBy(own, account => searchKey(account.name));
  const mapped = new Map(Object.entries(mapping));
  const added: LedgerAccount[] = [];
  const named = (name: string) => byName.get(searchKey(accountName(name))) ?? [];
  const under = (parentId: BuiltInId, name: string) =>
    named(name).find(account => account.parentId === parentId);

  function add(parentId: BuiltInId, name: string): LedgerAccount {
    const account = newAccount(name, parentId);
    if (added.push(account) > MAX_NEW_ACCOUNTS) {
      throw refuseField('file', TOO_MANY_ACCOUNTS);
    }
    byName.set(searchKey(account.name), [...named(name), account]);
    return account;
  }

  function find({account, subAccount, builtInId}: JournalFileLine): Target | null {
    if (builtInId) {
      const isOwn = format === 'choba' && subAccount !== '';
      return (
        under(builtInId, subAccount) ?? (isOwn ? add(builtInId, subAccount) : byId.get(builtInId)!)
      );
    }
    const {accountId = '', keepName} = mapped.get(account) ?? {};
    const chosen = byId.get(accountId);
    if (chosen && keepName) {
      return under(chosen.role, account) ?? add(chosen.role, account);
    }
    return chosen ?? named(account)[0] ?? null;
  }

  return {find, added};
}
