import {COLLECTIONS} from '@choba/core/api/collections';
import type {Change, ChangePage} from '@choba/core/api/sync';
import type {Api} from '../../services/api';
import type {Replica} from '../replica/replica';
import {planRecovery} from './recovery';

export type Progress = {received: number; remaining: number};

/**
 * Fetches what changed after the cursor. A first sync stores each page, so that it can resume.
 * A later one stores all its pages together, so that screens never show half of the changes.
 */
export async function pull(
  replica: Replica,
  api: Api,
  onProgress: (progress: Progress) => void,
): Promise<void> {
  const {marks} = replica.data();
  let {cursor} = marks;
  let received = 0;
  let changes: Change[] = [];
  for (let remaining = Infinity; remaining > 0;) {
    const page = await api.get<ChangePage>('/sync', {after: cursor});
    const gaps = page.gaps.filter(gap => gap.resumedAt > marks.recoveredThrough);
    if (gaps.length > 0) {
      await replica.commit(data => planRecovery(data, gaps));
      return pull(replica, api, onProgress);
    }
    ({cursor, remaining} = page);
    received += page.changes.length;
    // A newer server may have kinds of record that this app does not know.
    changes = changes.concat(page.changes.filter(change => change.collection in COLLECTIONS));
    if (!marks.complete || (remaining === 0 && cursor !== marks.cursor)) {
      const patch = {changes, marks: {...marks, cursor, complete: remaining === 0}};
      await replica.commit(() => patch);
      changes = [];
      onProgress({received, remaining});
    }
  }
}
