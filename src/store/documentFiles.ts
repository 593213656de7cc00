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
  forget(id: string): Promise<void>;
  /** Fetches something that the server makes, such as a PDF, to show or share and then remove. */
  fetchTemporary(url: string, name: string, mime: string): Promise<TemporaryFile>;
};

const FILE_GONE = text(
  'この端末にファイルが残っていません。破棄して、もう一度追加してください',
  'The file is no longer on this device. Discard this and add it again',
);

export function documentFiles(files: Files, api: Api, folder: string): DocumentFiles {
  const pathOf = (id: string) => `${folder}documents/${id}`;
  const fetching = new Map<string, Promise<string>>();
  // What a killed app left behind. If that fails, the next launch tries again.
  const swept = files.remove(`${folder}temporary/`).catch(() => {});

  return {
    keep: (id, file) =>
      files
        .keep(file, pathOf(id))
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
          .then(held => held ?? api.download(`/documents/${id}/file`, pathOf(id)))
          .finally(() => fetching.delete(id));
      fetching.set(id, uri);
      return uri;
    },
    forget: id => files.remove(pathOf(id)),
    async fetchTemporary(url, name, mime) {
      await swept;
      const own = `${folder}temporary/${uuid()}/`;
      return {
        uri: await api.download(url, own + name),
        name,
        mime,
        remove: () => files.remove(own),
      };
    },
  };
}
