import type {Files, Platform, Storage} from '../../src/services/device';
import {TEST_START} from './clock';

/** What survives a restart. */
type Disk = {values: Map<string, string>; files: Map<string, string>; secret: string | null};

/** `fail` throws and changes nothing. `failLate` throws although the change was made. */
export type Fault = 'fail' | 'failLate' | null;

export function emptyDisk(): Disk {
  return {values: new Map(), files: new Map(), secret: null};
}

type Guard = <T>(kind: 'read' | 'write', work: () => T) => Promise<T>;

function storageOn({values}: Disk, guard: Guard): Storage {
  const setMany: Storage['setMany'] = entries =>
    guard('write', () => Object.entries(entries).forEach(([key, value]) => values.set(key, value)));
  const removeMany: Storage['removeMany'] = keys =>
    guard('write', () => keys.forEach(key => values.delete(key)));
  return {
    getItem: key => guard('read', () => values.get(key) ?? null),
    getMany: keys =>
      guard('read', () => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]))),
    getAllKeys: () => guard('read', () => [...values.keys()]),
    setMany,
    removeMany,
    // Only preferences are written this way, on a timer. Failing it would make seeds unrepeatable.
    async setItem(key, value) {
      values.set(key, value);
    },
    removeItem: key => removeMany([key]),
  };
}

/** A file's URI is a `data:` URI holding its content. */
function filesOn({files}: Disk, guard: Guard): Files {
  return {
    async keep(file, path) {
      await guard('write', () => files.set(path, file.uri));
    },
    async download(url, headers, path) {
      const reply = await fetch(url, {headers});
      const content = Buffer.from(await reply.arrayBuffer()).toString('base64');
      if (reply.status === 200) {
        files.set(path, `data:;base64,${content}`);
      }
      return reply.status;
    },
    uriOf: async path => files.get(path) ?? null,
    list: async folder =>
      [...files.keys()]
        .filter(path => path.startsWith(folder))
        .map(path => path.slice(folder.length)),
    remove: async path => files.forEach((_, held) => held.startsWith(path) && files.delete(held)),
    appendTo: async (form, {uri, name}) =>
      form.append('file', new Blob([Buffer.from(uri.split(',')[1] ?? '', 'base64')]), name),
  };
}

/** A phone in memory, for running the real store with no screens. */
export function memoryPlatform(
  disk: Disk,
  faultFor: (kind: 'read' | 'write') => Fault = () => null,
): Platform {
  const guard: Guard = async (kind, work) => {
    const fault = faultFor(kind);
    if (fault) {
      if (fault === 'failLate') {
        work();
      }
      throw new Error('The disk failed');
    }
    return work();
  };
  async function keepSecret(secret: string | null) {
    await guard('write', () => (disk.secret = secret));
  }
  return {
    serverUrl: '',
    now: () => new Date(TEST_START),
    keychain: {
      read: () => guard('read', () => disk.secret),
      write: keepSecret,
      clear: () => keepSecret(null),
    },
    storage: storageOn(disk, guard),
    files: filesOn(disk, guard),
    watchConnection: () => () => {},
    watchForeground: () => () => {},
    afterDrawing: work => work(),
  };
}
