import {randomUUID} from 'node:crypto';
import {BUILT_IN_ACCOUNTS, type BuiltInId} from '@choba/core/books/builtInAccounts';
import type {LedgerAccount} from '@choba/core/records/account';
import {fitWords} from '@choba/core/validation';

export function accountName(name: string): string {
  return fitWords(name, 30);
}

export function newAccount(name: string, parentId: BuiltInId): LedgerAccount {
  const {code, kind, defaultTaxRate} = BUILT_IN_ACCOUNTS[parentId];
  return {
    id: randomUUID(),
    code,
    name: accountName(name),
    kind,
    builtIn: false,
    parentId,
    defaultTaxRate,
    archived: false,
  };
}
