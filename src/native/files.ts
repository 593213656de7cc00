import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {Files} from '../services/device';
import {pathOfUri, uriOfPath} from './paths';

export const UNKNOWN_MIME = 'application/octet-stream';
export const SCRATCH = `${CachesDirectoryPath}/scratch`;

const CONNECT_TIMEOUT_MS = 20_000;
/** The server makes a PDF or an export before it sends the first byte. */
const SILENCE_TIMEOUT_MS = 120_000;

const absolute = (path: string) => `${DocumentDirectoryPath}/${path}`;

export async function removeIfThere(fullPath: string): Promise<void> {
  if (await exists(fullPath)) {
    await unlink(fullPath);
  }
}

/** `fill` writes under another name and says whether that is the whole file. Only then is it renamed. */
async function writeWhole(path: string, fill: (part: string) => Promise<boolean>): Promise<void> {
  const target = absolute(path);
  const part = `${target}.part`;
  await mkdir(target.slice(0, target.lastIndexOf('/')), {NSURLIsExcludedFromBackupKey: true});
  // iOS neither copies nor moves onto a file that exists.
  await removeIfThere(part);
  try {
    if (await fill(part)) {
      await removeIfThere(target);
      await moveFile(part, target);
    }
  } finally {
    await removeIfThere(part);
  }
}

function fetchInto(toFile: string, fromUrl: string, headers: Record<string, string>) {
  return new Promise<number>((resolve, reject) => {
    downloadFile({
      fromUrl,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: CONNECT_TIMEOUT_MS,
      readTimeout: SILENCE_TIMEOUT_MS,
      // When iOS could resume a broken download, the library calls this and never settles.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(({statusCode}) => resolve(statusCode), reject);
  });
}

export const files: Files = {
  keep: (file, path) =>
    writeWhole(path, part => copyFile(pathOfUri(file.uri), part).then(() => true)),
  async download(url, headers, path) {
    let status = 0;
    await writeWhole(path, async part => {
      status = await fetchInto(part, url, headers);
      return status === 200;
    });
    return status;
  },
  uriOf: async path => ((await exists(absolute(path))) ? uriOfPath(absolute(path)) : null),
  list: async folder => ((await exists(absolute(folder))) ? readdir(absolute(folder)) : []),
  remove: path => removeIfThere(absolute(path)),
  removeCopies: () => removeIfThere(SCRATCH),
  async appendTo(form, {uri, name, mime}) {
    // Android fails the whole request if a file part has no type.
    form.append('file', {uri, name, type: mime || UNKNOWN_MIME});
  },
};
