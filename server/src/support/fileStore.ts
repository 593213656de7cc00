import {randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {mkdir, open, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {Readable} from 'node:stream';

export type FileStore = {
  /** Resolves once the whole file is on disk. A reader never sees part of one. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer>;
  stream(key: string): Readable;
  /** Removes one file, or with a user's id as the key, all of theirs. */
  remove(key: string): Promise<void>;
};

export function storageKey(userId: string, fileId: string): string {
  return `${userId}/${fileId}`;
}

/** A new name outlasts a power cut only once its folder has been flushed too. */
async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
}

export function directoryFileStore(root: string): FileStore {
  function pathOf(key: string): string {
    if (!/^[\w-]+(\/[\w-]+)?$/.test(key)) {
      throw new Error('Not a storage key');
    }
    return join(root, key);
  }
  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const partial = `${path}.${randomUUID()}.partial`;
      if (await mkdir(dirname(path), {recursive: true, mode: 0o700})) {
        await flushFolder(root);
      }
      try {
        await writeFile(partial, bytes, {mode: 0o600, flush: true});
        await rename(partial, path);
      } catch (error) {
        await rm(partial, {force: true});
        throw error;
      }
      await flushFolder(dirname(path));
    },
    read: key => readFile(pathOf(key)),
    stream: key => createReadStream(pathOf(key)),
    remove: key => rm(pathOf(key), {recursive: true, force: true}),
  };
}
