import {copyFile, mkdir, stat} from '@dr.pogodin/react-native-fs';
import {v4 as uuid} from 'uuid';
import type {LocalFile, PickedFile} from '../services/device';
import {removeIfThere, SCRATCH} from './files';
import {pathOfUri, safeFileName, uriOfPath} from './paths';

// What the last run left. If that fails, the next launch tries again.
const swept = removeIfThere(SCRATCH).catch(() => {});

/** A copy under the file's own name, on its way from or to another app. */
export async function scratchCopy(file: LocalFile): Promise<PickedFile> {
  await swept;
  const folder = `${SCRATCH}/${uuid()}`;
  const path = `${folder}/${safeFileName(file.name)}`;
  await mkdir(folder);
  await copyFile(pathOfUri(file.uri), path);
  return {...file, uri: uriOfPath(path), size: (await stat(path)).size};
}
