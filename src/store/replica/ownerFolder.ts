import {v5 as uuidOf} from 'uuid';
import type {Credentials} from '../../services/credentials';
import type {Platform} from '../../services/device';
import {removeStored} from './pagedStorage';
import {openReplica} from './replica';

const ROOT = 'owners/';

/**
 * Where one account's data lives, in storage and among the files: `owners/<person>/<account>/`.
 * A person is an address on a server; deleting an account and signing up again changes the rest.
 */
export function ownerFolder({serverUrl, user}: Credentials): string {
  return `${ROOT}${uuidOf(`${serverUrl} ${user.email}`, uuidOf.URL)}/${user.id}/`;
}

export async function eraseFolder({storage, files}: Platform, folder: string): Promise<void> {
  // Files first: if this stops half way, the next sign-in finds the folder by its stored keys.
  await files.remove(folder);
  await removeStored(storage, folder);
}

/** Clears what ended sign-ins left behind, apart from unsent work that its owner can still send. */
export async function eraseOtherFolders(platform: Platform, own: string): Promise<void> {
  const upTo = (depth: number, path: string) => `${path.split('/', depth).join('/')}/`;
  const keys = await platform.storage.getAllKeys();
  const folders = new Set(keys.filter(key => key.startsWith(ROOT)).map(key => upTo(3, key)));
  folders.delete(own);
  for (const folder of folders) {
    const wasDeleted = folder.startsWith(upTo(2, own));
    if (wasDeleted || (await openReplica(platform.storage, folder)).data().outbox.length === 0) {
      await eraseFolder(platform, folder);
    }
  }
}
