import {tableStore} from '../sync/tableStore';

export const accountStore = tableStore('accounts', 'ledger_accounts');
