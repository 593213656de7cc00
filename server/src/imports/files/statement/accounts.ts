import type {StatementChoices} from '@choba/core/imports/statementFile';
import {fitWords} from '@choba/core/validation';
import {cellAt, hasDigits} from '../cells';
import type {Columns} from './columns';
import type {Section} from './layout';
import {whichAccount} from './questions';

export function accountsOn(cells: string[], columns: Columns): string[] {
  return columns.accounts.map(column => fitWords(cellAt(cells, column), 100));
}

/** The one account that every transaction names, or else the user's choice. */
export function accountToRead(
  {columns, lines}: Section,
  {account}: StatementChoices,
): string | undefined {
  if (columns.accounts.length === 0) {
    return undefined;
  }
  const named = lines
    .filter(({cells}) => hasDigits(cellAt(cells, columns.date[0])))
    .map(({cells}) => accountsOn(cells, columns).filter(Boolean))
    .filter(names => names.length > 0);
  const accounts = [...new Set(named.flat())];
  if (account && accounts.includes(account)) {
    return account;
  }
  const onEveryLine = [...new Set(named[0])].filter(name =>
    named.every(names => names.includes(name)),
  );
  if (accounts.length > 0 && onEveryLine.length !== 1) {
    throw whichAccount(accounts);
  }
  return onEveryLine[0];
}
