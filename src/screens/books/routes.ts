import type {OpenSale} from '@choba/core/books/receivables';
import {booksWords} from '../../i18n/catalogs/books';
import {journalWords} from '../../i18n/catalogs/journal';
import type {Screens} from '../../navigation/routes';
import {AssetScreen} from './assets/AssetScreen';
import {DepositScreen} from './receivables/DepositScreen';
import {ReceivablesScreen} from './receivables/ReceivablesScreen';
import {LedgerScreen} from './reports/LedgerScreen';
import {ReportsScreen} from './reports/ReportsScreen';
import {YearEndScreen} from './yearEnd/YearEndScreen';

declare module '../../navigation/routes' {
  interface Routes {
    /** `dueYen` is what is left of that sale, or of all its client's sales from it on. */
    Deposit: {sale: OpenSale; dueYen: number};
    Ledger: {accountId: string};
  }
}

export const booksScreens: Screens = {
  YearEnd: {title: journalWords.page_YearEnd, component: YearEndScreen},
  Asset: {title: booksWords.asset, component: AssetScreen},
  Receivables: {title: journalWords.page_Receivables, component: ReceivablesScreen},
  Deposit: {title: booksWords.recordDeposit, component: DepositScreen},
  Reports: {title: journalWords.page_Reports, component: ReportsScreen},
  Ledger: {title: booksWords.ledger, component: LedgerScreen},
};
