import type {EarlierAccount} from '@choba/core/api/auth';
import {v5 as uuidOf} from 'uuid';
import type {Credentials} from '../../services/credentials';
import type {Platform} from '../../services/device';
import {send} from '../../services/http';
import {copyDocumentFiles} from '../documentFiles';
import {planAdoption} from '../sync/recovery';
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
  await files.removeCopies?.();
  await removeStored(storage, folder);
}

/** Only this device may have what a restore lost. What its owner deleted must not come back. */
async function adoptIfLost(
  {storage, files}: Platform,
  credentials: Credentials,
  folder: string,
): Promise<void> {
  const {lost} = await send<EarlierAccount>(credentials.serverUrl, {
    method: 'POST',
    url: `/account/earlier/${folder.split('/')[2]}`,
    headers: {Authorization: `Bearer ${credentials.accessToken}`},
  });
  if (lost) {
    const own = ownerFolder(credentials);
    const earlier = (await openReplica(storage, folder)).data();
    const filesHeld = new Set(await copyDocumentFiles(files, folder, own));
    await (await openReplica(storage, own)).commit(data => planAdoption(data, earlier, filesHeld));
  }
}

const upTo = (depth: number, path: string) => `${path.split('/', depth).join('/')}/`;

async function otherFolders({storage}: Platform, own: string, under: string): Promise<Set<string>> {
  const keys = await storage.getAllKeys();
  return new Set(
    keys.filter(key => key.startsWith(under) && !key.startsWith(own)).map(key => upTo(3, key)),
  );
}

/** Takes over or erases each account that this address had before. */
export async function settleEarlierAccounts(
  platform: Platform,
  credentials: Credentials,
): Promise<void> {
  const own = ownerFolder(credentials);
  for (const folder of await otherFolders(platform, own, upTo(2, own))) {
    await adoptIfLost(platform, credentials, folder);
    await eraseFolder(platform, folder);
  }
}

/** Clears what ended sign-ins left behind, apart from unsent work that its owner can still send. */
export async function clearOtherFolders(
  platform: Platform,
  credentials: Credentials,
): Promise<void> {
  for (const folder of await otherFolders(platform, ownerFolder(credentials), ROOT)) {
    if ((await openReplica(platform.storage, folder)).data().outbox.length === 0) {
      await eraseFolder(platform, folder);
    }
  }
}
