import type {Writable} from 'node:stream';
import {japanDate} from '@choba/core/dates';
import pLimit from 'p-limit';
import type {Services} from '../../services';
import {type Scope, withSnapshot} from '../../sync/write';
import {addCsvFiles} from './csvFiles';
import {addJsonFiles, FORMAT} from './jsonFiles';
import {listStoredFiles, type StoredFile} from './storedFiles';
import {type AddFile, writeZip} from './writeZip';

/** A snapshot holds a database connection at the client's pace, so few are open, and not for long. */
const twoAtATime = pLimit(2);
const SNAPSHOT_PATIENCE_MS = 5 * 60_000;

async function addRecords(services: Services, add: AddFile, scope: Scope) {
  const [account] = await scope.sql.rows(
    'SELECT id, email, created_at AS "createdAt" FROM users WHERE id = $1',
    [scope.userId],
  );
  const exportedAt = services.now();
  await addJsonFiles(add, scope);
  await addCsvFiles(add, scope, japanDate(exportedAt));
  return {exportedAt, account, stored: await listStoredFiles(services, scope)};
}

/** A file can have been deleted since the snapshot. That must not keep the user from the rest. */
async function addIfThere(add: AddFile, {documentId, path, read}: StoredFile) {
  const bytes = await read().catch(error =>
    ['ENOENT', 'notFound'].includes(error.code) ? null : Promise.reject(error),
  );
  if (bytes) {
    await add(path, [bytes], {store: true});
  }
  return {documentId, path, missing: !bytes};
}

/** Writes everything that the user has, as of one moment, as the ZIP of docs/export.md. */
export function exportAccount(services: Services, userId: string, out: Writable): Promise<void> {
  return writeZip(out, async add => {
    const {stored, ...about} = await twoAtATime(() => {
      const deadline = setTimeout(() => out.destroy(), SNAPSHOT_PATIENCE_MS);
      return withSnapshot(services, userId, scope => addRecords(services, add, scope)).finally(() =>
        clearTimeout(deadline),
      );
    });
    // Stored files never change, so they are read after the snapshot has been let go.
    const files = [];
    for (const file of stored) {
      files.push(await addIfThere(add, file));
    }
    await add('export.json', [JSON.stringify({...FORMAT, ...about, files}, null, 2)]);
  });
}
