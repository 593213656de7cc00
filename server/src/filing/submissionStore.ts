import {tableStore} from '../sync/tableStore';

export const submissionStore = tableStore('submissions', 'submissions');
