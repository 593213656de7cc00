import {tableStore} from '../sync/tableStore';

export const dismissalStore = tableStore('dismissals', 'dismissals');
