import {tableStore} from '../sync/tableStore';

export const importStore = tableStore('imports', 'statement_imports');
