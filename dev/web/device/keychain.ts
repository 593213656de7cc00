import type {Keychain} from '../../../src/services/device';

export const API_URL = `${location.origin}/api`;

export const browserKeychain: Keychain = {
  read: async () => localStorage.getItem('keychain'),
  write: async secret => localStorage.setItem('keychain', secret),
  clear: async () => localStorage.removeItem('keychain'),
};
