import type {Collection, InputOf} from '@choba/core/api/collections';
import {NEW_RECORD} from '@choba/core/api/sync';
import {
  FILE_TOO_LARGE,
  MAX_UPLOAD_BYTES,
  newDocument,
  type Upload,
} from '@choba/core/records/document';
import {Refusal} from '@choba/core/refusal';
import {fitWords} from '@choba/core/validation';
import {v7 as uuid} from 'uuid';
import type {Api} from '../services/api';
import type {Credentials} from '../services/credentials';
import type {PickedFile, Platform} from '../services/device';
import {type DocumentFiles, documentFiles} from './documentFiles';
import {type Data, documentIdsIn, type Patch, type RecordRef} from './replica/data';
import {ownerFolder} from './replica/ownerFolder';
import {openReplica} from './replica/replica';
import {type Local, localRecord} from './replica/view';
import {planDiscard, planResend} from './sync/decisions';
import {type Edit, planEdits, type Versioned} from './sync/edits';
import {pull} from './sync/pull';
import {createPusher} from './sync/push';
import {startScheduler, type SyncStatus} from './sync/scheduler';

/**
 * What a signed-in user can do. Each change resolves once it is stored on the device, online or
 * not, and throws a `Refusal` if it breaks a rule or cannot be stored.
 */
export type Workspace = {
  save<C extends Collection>(collection: C, record: Versioned<C>): Promise<void>;
  remove(collection: Collection, record: {id: string; version: number}): Promise<void>;
  /**
   * Several edits, all stored or none, and sent in this order. A deletion that follows saves of its
   * own kind, as in a merge, waits until the server has taken them, and is discarded with them.
   */
  apply(edits: readonly Edit[]): Promise<void>;
  /** Saves a change worked out from the record's very latest state, so quick taps lose nothing. */
  update<C extends Collection>(
    collection: C,
    id: string,
    change: (held?: Local<C>) => InputOf<C>,
  ): Promise<void>;
  /** Copies a picked file in, and gives the edit that adds it as a document. */
  stageDocument(file: PickedFile, details: Omit<Upload, 'id'>): Promise<Edit>;
  /** Tries refused changes again, or settles a conflict for this device's copy. */
  resend(...refs: RecordRef[]): Promise<void>;
  /** Gives up this device's unsent changes to the record, which settles a conflict for the other copy. */
  discard(ref: RecordRef): Promise<void>;
  /** Sends what waits and fetches what changed. Call it around a request that reads or writes records. */
  sync(): Promise<void>;
  api: Api;
  files: Pick<DocumentFiles, 'uriOf' | 'fetchTemporary'>;
  close(): Promise<void>;
};

type WorkspaceEvents = {
  onData(data: Data): void;
  onStatus(status: Partial<SyncStatus>): void;
};

/** Ids rise with time, so that a day's entries are listed in the order that they were typed. */
export function newRecord(): {id: string; version: number} {
  return {id: uuid(), version: NEW_RECORD};
}

export async function openWorkspace(
  platform: Platform,
  credentials: Credentials,
  api: Api,
  {onData, onStatus}: WorkspaceEvents,
): Promise<Workspace> {
  const folder = ownerFolder(credentials);
  const files = documentFiles(platform.files, api, folder);
  const show = (data: Data) => {
    files.follow(documentIdsIn(data));
    onData(data);
  };
  const replica = await openReplica(platform.storage, folder, show);
  const {push, lineage} = createPusher(replica, api, files);
  show(replica.data());

  async function round(): Promise<void> {
    await push();
    await pull(replica, api, files, progress => onStatus({progress}));
    // Making up for a restored server queues more.
    await push();
    const syncedAt = platform.now().toISOString();
    // The round did its work even if a full disk cannot take the time.
    await replica.commit(({marks}) => ({marks: {...marks, syncedAt}})).catch(() => {});
  }
  const scheduler = startScheduler(platform, credentials.serverUrl, round, onStatus);
  scheduler.soon();

  async function commit(plan: (data: Data) => Patch): Promise<void> {
    await replica.commit(plan);
    platform.afterDrawing(scheduler.soon);
  }
  const apply = (edits: readonly Edit[]) => commit(data => planEdits(data, edits, lineage));

  return {
    apply,
    save: (collection, record) => apply([{save: collection, record} as Edit]),
    remove: (collection, record) => apply([{remove: collection, record}]),
    update: (collection, id, change) =>
      commit(data => {
        const held = localRecord(data, collection, id);
        const record = {...change(held), version: held?.version ?? NEW_RECORD};
        return planEdits(data, [{save: collection, record} as Edit], lineage);
      }),
    async stageDocument(file, details) {
      if (file.size > MAX_UPLOAD_BYTES) {
        throw new Refusal('tooLarge', FILE_TOO_LARGE);
      }
      const {id, version} = newRecord();
      await files.keep(id, file);
      const document = newDocument({...details, id}, fitWords(file.name, 200), file.mime);
      return {save: 'documents', record: {...document, version}};
    },
    resend: (...refs) => commit(data => planResend(data, refs)),
    discard: ref => commit(data => planDiscard(data, ref)),
    sync: scheduler.now,
    api,
    files,
    close() {
      scheduler.stop();
      files.close();
      return replica.close();
    },
  };
}
