import {subtle} from 'node:crypto';
import type {Stored} from '@choba/core/api/sync';
import {newDocument, type StoredDocument, type Upload} from '@choba/core/records/document';
import {StaleVersion} from '../http/errors';
import type {Received} from '../http/upload';
import type {Services} from '../services';
import {storageKey} from '../support/fileStore';
import {currentState} from '../sync/changes';
import {putRecords, withWrite, type Write} from '../sync/write';
import {checkUpload} from './checkUpload';
import {claimRoom} from './claimRoom';
import {documentTable} from './documentTable';
import {queueReading} from './readingQueue';
import {removeFilesUnlessStored} from './removeFiles';

/** Call `removeFilesUnlessStored` before the write begins. */
export async function storeDocument(
  {files}: Services,
  write: Write,
  added: StoredDocument,
  bytes: Buffer,
): Promise<Stored<'documents'>> {
  const addedAt = write.now.toISOString();
  const contentHash = Buffer.from(await subtle.digest('SHA-256', new Uint8Array(bytes))).toString(
    'base64url',
  );
  const document = {...added, addedAt, contentHash};
  const version = await putRecords(write, documentTable, [document]);
  await claimRoom(write, document.id, bytes.length);
  // Under the user's lock, so that a file cannot land after the account has been deleted.
  await files.put(storageKey(write.userId, document.id), bytes);
  return {...document, version, updatedAt: addedAt};
}

/** Stores a file under the id that the device gave it. Sending it again changes nothing. */
export async function addDocument(
  services: Services,
  userId: string,
  {details, fileName, bytes}: Received<Upload>,
): Promise<Stored<'documents'>> {
  const document = newDocument(details, fileName, await checkUpload(bytes));
  await removeFilesUnlessStored(services, {userId, ids: [document.id]});
  return withWrite(services, userId, async write => {
    const held = await currentState(write, 'documents', document.id);
    if (held.record) {
      return held.record as Stored<'documents'>;
    }
    if (held.version) {
      throw new StaleVersion(held);
    }
    if (document.extractStatus === 'pending') {
      await queueReading(write, document.id);
    }
    return storeDocument(services, write, document, bytes);
  });
}
