import {COLLECTION_NAMES, COLLECTIONS} from '@choba/core/api/collections';
import type {Change, ChangePage} from '@choba/core/api/sync';
import {sumBy} from '@choba/core/money';
import type {Api} from '../../services/api';
import type {DocumentFiles} from '../documentFiles';
import type {Data} from '../replica/data';
import type {Replica} from '../replica/replica';
import {planPulled} from './outcomes';
import {recover} from './recovery';

export type Progress = {received: number; remaining: number};

/** Counted from what is stored, so that a resumed sync shows how far the last one got. */
function receivedSoFar({records, marks}: Data): number {
  return sumBy(COLLECTION_NAMES, name =>
    sumBy<{version: number}>(records[name].values(), ({version}) =>
      Number(version <= marks.cursor),
    ),
  );
}

/**
 * Fetches what changed after the cursor. A first sync stores each page, so that it can resume.
 * A later one stores all its pages together, so that screens never show half of the changes.
 */
export async function pull(
  replica: Replica,
  api: Api,
  files: DocumentFiles,
  onProgress: (progress: Progress) => void,
): Promise<void> {
  const {marks} = replica.data();
  let {cursor} = marks;
  let changes: Change[] = [];
  for (let remaining = Infinity; remaining > 0;) {
    const page = await api.get<ChangePage>('/sync', {after: cursor});
    if (page.gaps.some(gap => gap.resumedAt > marks.recoveredThrough)) {
      await recover(replica, api, files, page.gaps);
      return pull(replica, api, files, onProgress);
    }
    ({cursor, remaining} = page);
    // A newer server may have kinds of record that this app does not know.
    changes = changes.concat(page.changes.filter(change => change.collection in COLLECTIONS));
    if (!marks.complete || (remaining === 0 && cursor !== marks.cursor)) {
      const [pulled, next] = [changes, {...marks, cursor, complete: remaining === 0}];
      await replica.commit(data => ({...planPulled(data, pulled), marks: next}));
      changes = [];
    }
    if (!marks.complete) {
      onProgress({received: receivedSoFar(replica.data()), remaining});
    }
  }
}
