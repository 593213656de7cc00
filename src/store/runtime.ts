import {japanDate} from '@choba/core/dates';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import type {Store, UnknownAction} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createApi} from '../services/api';
import {
  type Credentials,
  keepCredentials,
  readCredentials,
  redeemCode,
} from '../services/credentials';
import type {Platform} from '../services/device';
import {preferred} from './preferences';
import {eraseFolder, eraseOtherFolders, ownerFolder} from './replica/ownerFolder';
import {NOT_STORED} from './replica/replica';
import {
  createStore,
  dataStored,
  dayNoted,
  type RootState,
  sessionChanged,
  statusChanged,
} from './store';
import {openWorkspace, type Workspace} from './workspace';

/** The app without its screens: the store, and who is signed in. */
export type Runtime = {
  store: Store<RootState>;
  /** Opens what the device holds. Call it again after a failed read. */
  start(): Promise<void>;
  signIn(serverUrl: string, email: string, code: string): Promise<void>;
  /** Forgets the tokens and erases the user's data and files on this device, unsent work included. */
  leave(): Promise<void>;
  /** Null unless signed in. */
  workspace(): Workspace | null;
};

const UNREADABLE = text(
  'この端末のデータを読み込めませんでした。データは消えていません。もう一度お試しください',
  'The data on this device could not be read. Nothing has been erased. Try again',
);

export function createRuntime(platform: Platform): Runtime {
  const {keychain} = platform;
  const today = () => japanDate(platform.now());
  const store = createStore(platform.storage, today());
  const preferencesRead = new Promise<void>(resolve => persistStore(store, null, resolve));
  /** Callbacks of a session that is over see that it is no longer this one, and do nothing. */
  let current: {credentials: Credentials; workspace?: Workspace} | null = null;

  const keep = (credentials: Credentials) =>
    keepCredentials(keychain, credentials).catch(() =>
      Promise.reject(new Refusal('unavailable', NOT_STORED)),
    );

  async function close(endedFor?: string): Promise<void> {
    const closing = current?.workspace?.close();
    current = null;
    store.dispatch(sessionChanged({phase: 'signedOut', endedFor}));
    await closing;
  }

  async function open(credentials: Credentials): Promise<void> {
    const {serverUrl, user} = credentials;
    const session: typeof current = {credentials};
    const isCurrent = () => current === session;
    const dispatch = (action: UnknownAction) => isCurrent() && store.dispatch(action);
    current = session;
    const api = createApi(credentials, platform.files, {
      onRenewed: async renewed => (isCurrent() ? keep(renewed) : undefined),
      onEnded() {
        if (isCurrent()) {
          // The data stays for when this person signs in again. Dead tokens left behind do no harm.
          Promise.all([close(user.email), keychain.clear()]).catch(() => {});
        }
      },
    });
    session.workspace = await openWorkspace(platform, credentials, api, {
      onData: data => dispatch(dataStored(data)),
      onStatus(status) {
        dispatch(statusChanged(status));
        dispatch(dayNoted(today()));
      },
    });
    dispatch(sessionChanged({phase: 'signedIn', email: user.email, serverUrl}));
  }

  async function start(): Promise<void> {
    store.dispatch(sessionChanged({phase: 'starting'}));
    try {
      const [credentials] = await Promise.all([readCredentials(keychain), preferencesRead]);
      await (credentials ? open(credentials) : close());
    } catch (error) {
      const reason = error instanceof Refusal ? error.reason : UNREADABLE;
      store.dispatch(sessionChanged({phase: 'unreadable', reason}));
    }
  }

  return {
    store,
    start,
    workspace: () => current?.workspace ?? null,
    async signIn(serverUrl, email, code) {
      const credentials = await redeemCode(serverUrl, email, code);
      await keep(credentials);
      // Housekeeping: if it fails, the next sign-in does it.
      await eraseOtherFolders(platform, ownerFolder(credentials)).catch(() => {});
      await start();
    },
    async leave() {
      if (current) {
        const folder = ownerFolder(current.credentials);
        await keychain.clear();
        await close();
        store.dispatch(preferred({openYear: null}));
        await eraseFolder(platform, folder);
      }
    },
  };
}
