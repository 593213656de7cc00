import type {Submission} from '@choba/core/records/submission';
import {tableStore} from '../sync/tableStore';
import type {Scope} from '../sync/write';

export const submissionStore = tableStore('submissions', 'submissions');

export async function findSubmission(scope: Scope, id: string): Promise<Submission | undefined> {
  const [submission] = await submissionStore.read(scope, [id]);
  return submission;
}
