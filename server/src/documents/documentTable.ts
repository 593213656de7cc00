import {tableStore} from '../sync/tableStore';

/** The rows alone. Deleting goes through `documentStore`, which also sees to links and files. */
export const documentTable = tableStore('documents', 'documents');
