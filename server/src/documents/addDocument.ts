import type {Stored} from '@choba/core/api/sync';
import {newDocument, type StoredDocument, type Upload} from '@choba/core/records/document';
import {StaleVersion} from '../http/errors';
import type {Received} from '../http/upload';
import type {Services} from '../services';
import {storageKey} from '../support/fileStore';
import {currentState} from '../sync/changes';
import {putRecords, withWrite, type Write} from '../sync/write';
import {acceptedMime} from './acceptedMime';
import {documentStore} from './documentStore';

export async function storeDocument(
  {files}: Services,
  write: Write,
  document: StoredDocument,
  bytes: Buffer,
): Promise<Stored<'documents'>> {
  const version = await putRecords(write, documentStore, [document]);
  // Under the user's lock, so that a file cannot land after the account has been deleted.
  await files.put(storageKey(write.userId, document.id), bytes);
  return {...document, version, updatedAt: write.now.toISOString()};
}

/** Stores a file under the id that the device gave it. Sending it again changes nothing. */
export async function addDocument(
  services: Services,
  userId: string,
  {details, fileName, bytes}: Received<Upload>,
): Promise<Stored<'documents'>> {
  const document = newDocument(details, fileName, await acceptedMime(bytes));
  return withWrite(services, userId, async write => {
    const held = await currentState(write, 'documents', document.id);
    if (held.record) {
      return held.record as Stored<'documents'>;
    }
    if (held.version) {
      throw new StaleVersion(held);
    }
    return storeDocument(services, write, document, bytes);
  });
}
