import type {Stored} from '@choba/core/api/sync';
import {type StoredDocument, uploadSchema} from '@choba/core/records/document';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {v4 as uuid} from 'uuid';
import type {Api} from '../services/api';
import type {Files, LocalFile} from '../services/device';
import {NOT_STORED} from './replica/replica';

export type TemporaryFile = LocalFile & {remove(): Promise<void>};

/** One user's files on the device. All of them go when the user signs out. */
export type DocumentFiles = {
  keep(id: string, file: LocalFile): Promise<void>;
  upload(document: StoredDocument): Promise<Stored<'documents'>>;
  /** The document's file, fetched first if the device doesn't have it. */
  uriOf(id: string): Promise<string>;
  /** The ids of the documents whose files are here. */
  held(): Promise<string[]>;
  /**
   * Removes the files of documents that have gone since the last call. The first call removes all
   * others too, such as one that was staged for a save that never happened.
   */
  follow(documentIds: ReadonlySet<string>): void;
  /** Fetches something that the server makes, such as a PDF, to show or share and then remove. */
  fetchTemporary(url: string, name: string, mime: string): Promise<TemporaryFile>;
  close(): void;
};

const FILE_GONE = text(
  'この端末にファイルが残っていません。破棄して、もう一度追加してください',
  'The file is no longer on this device. Discard this and add it again',
);

const shelfIn = (folder: string) => `${folder}documents/`;

/** Copies one account's files to another's folder, and gives their ids. */
export async function copyDocumentFiles(files: Files, from: string, to: string): Promise<string[]> {
  const ids = await files.list(shelfIn(from));
  for (const id of ids) {
    const uri = await files.uriOf(shelfIn(from) + id);
    await files.keep({uri: uri!, name: id, mime: ''}, shelfIn(to) + id);
  }
  return ids;
}

export function documentFiles(files: Files, api: Api, folder: string): DocumentFiles {
  const shelf = shelfIn(folder);
  const pathOf = (id: string) => shelf + id;
  const held = () => files.list(shelf);
  const fetching = new Map<string, Promise<string>>();
  let followed: ReadonlySet<string> | null = null;
  let closed = false;
  // It starts with what a killed app left behind. If tidying fails, the next launch tries again.
  let tidied = files.remove(`${folder}temporary/`).catch(() => {});

  async function download(url: string, path: string): Promise<string> {
    await tidied;
    const uri = await api.download(url, path);
    if (closed) {
      // It arrived after the user signed out.
      await files.remove(path);
    }
    return uri;
  }

  return {
    held,
    keep: (id, file) =>
      tidied
        .then(() => files.keep(file, pathOf(id)))
        .catch(() => Promise.reject(new Refusal('unavailable', NOT_STORED))),
    async upload(document) {
      const uri = await files.uriOf(pathOf(document.id));
      if (!uri) {
        throw new Refusal('invalid', FILE_GONE);
      }
      const file = {uri, name: document.fileName, mime: document.mime};
      return api.upload('/documents', uploadSchema.parse(document), file);
    },
    uriOf(id) {
      const uri =
        fetching.get(id) ??
        files
          .uriOf(pathOf(id))
          .then(here => here ?? download(`/documents/${id}/file`, pathOf(id)))
          .finally(() => fetching.delete(id));
      fetching.set(id, uri);
      return uri;
    },
    follow(documentIds) {
      const before = followed;
      followed = documentIds;
      const removeGone = async () => {
        const gone = [...(before ?? (await held()))].filter(id => !documentIds.has(id));
        await Promise.all(gone.map(id => files.remove(pathOf(id))));
      };
      tidied = tidied.then(removeGone).catch(() => {});
    },
    async fetchTemporary(url, name, mime) {
      const own = `${folder}temporary/${uuid()}/`;
      return {
        uri: await download(url, own + name),
        name,
        mime,
        remove: () => files.remove(own),
      };
    },
    close() {
      closed = true;
    },
  };
}
