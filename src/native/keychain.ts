import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from '../services/device';
import {storage} from './storage';

const service = 'jp.choba.app.session';

/**
 * iOS keeps keychain items when an app is deleted, but not its storage. An item without this mark
 * is from an earlier installation, and must not sign anyone in.
 */
const WRITTEN_HERE = 'keychainWritten';

async function clear(): Promise<void> {
  await resetGenericPassword({service});
}

export const keychain: Keychain = {
  clear,
  async read() {
    if ((await storage.getItem(WRITTEN_HERE)) === null) {
      await clear();
      return null;
    }
    const held = await getGenericPassword({service});
    return held ? held.password : null;
  },
  async write(secret) {
    const written = await setGenericPassword('session', secret, {
      service,
      // A refresh can finish after the screen has locked, and its new token must still be stored.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!written) {
      throw new Error('The keychain did not store the session');
    }
    await storage.setItem(WRITTEN_HERE, 'true');
  },
};
