import {accountsWords} from '../../i18n/catalogs/accounts';
import type {Screens} from '../../navigation/routes';
import {AccountsScreen} from './AccountsScreen';
import {JournalImportScreen} from './import/JournalImportScreen';
import {StatementImportScreen} from './import/StatementImportScreen';
import {RemovedLinesScreen} from './lines/RemovedLinesScreen';
import {SetAsideLinesScreen} from './lines/SetAsideLinesScreen';
import {PastImportsScreen} from './PastImportsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    StatementImport: {accountId?: string} | undefined;
    JournalImport: undefined;
    PastImports: undefined;
    SetAsideLines: undefined;
    RemovedLines: undefined;
  }
}

export const accountsScreens: Screens = {
  Accounts: {title: accountsWords.accounts, component: AccountsScreen},
  StatementImport: {title: accountsWords.importStatements, component: StatementImportScreen},
  JournalImport: {title: accountsWords.importJournal, component: JournalImportScreen},
  PastImports: {title: accountsWords.pastImports, component: PastImportsScreen},
  SetAsideLines: {title: accountsWords.setAsideLines, component: SetAsideLinesScreen},
  RemovedLines: {title: accountsWords.removedLines, component: RemovedLinesScreen},
};
