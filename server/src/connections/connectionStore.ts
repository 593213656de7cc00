import {tableStore} from '../sync/tableStore';

export const connectionStore = tableStore('connections', 'connections');
