import type {Sql} from '../db/database';
import type {Services} from '../services';
import {storageKey} from '../support/fileStore';
import {enqueue} from '../support/jobs';
import {withWrite} from '../sync/write';
import {documentTable} from './documentTable';

type Removal = {userId: string; ids: readonly string[]};

/** Longer than any write waits for its user's lock. */
const WRITE_OVER_MS = 15 * 60_000;

/** A job, so that the files go only if their deletion commits, and go even if the process then dies. */
export function queueFileRemoval(sql: Sql, removal: Removal, delayMs = 0): Promise<void> {
  return enqueue(sql, 'removeDocumentFiles', removal, {delayMs});
}

/** Call it before the write that stores these documents. A file does not roll back with its row. */
export function removeFilesUnlessStored({db}: Services, removal: Removal): Promise<void> {
  return queueFileRemoval(db, removal, WRITE_OVER_MS);
}

/** Spares each file that has a document. The lock keeps out an upload that is being sent again. */
export function removeDocumentFiles(services: Services, {userId, ids}: Removal): Promise<void> {
  return withWrite(services, userId, async write => {
    const stored = new Set((await documentTable.read(write, ids)).map(({id}) => id));
    for (const id of ids.filter(each => !stored.has(each))) {
      await services.files.remove(storageKey(userId, id));
    }
  });
}
