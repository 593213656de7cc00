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
import {
  clearOtherFolders,
  eraseFolder,
  ownerFolder,
  settleEarlierAccounts,
} from './replica/ownerFolder';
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
  /** Ends the sign-in on the server, and leaves. Only `everywhere` needs the server to answer. */
  signOut(where: 'here' | 'everywhere'): Promise<void>;
  /** Null unless signed in. */
  workspace(): Workspace | null;
};

const UNREADABLE = text(
  'この端末のデータを読み込めませんでした。データは消えていません。もう一度お試しください',
  'The data on this device could not be read. Nothing has been erased. Try again',
);

const asUnreadable = (error: unknown) =>
  error instanceof Refusal ? error : new Refusal('unavailable', UNREADABLE);

export function createRuntime(platform: Platform): Runtime {
  const {keychain} = platform;
  const today = () => japanDate(platform.now());
  const store = createStore(platform.storage, today());
  const preferencesRead = new Promise<void>(resolve => persistStore(store, null, resolve));
  /** Callbacks of a session that is over see that it is no longer this one, and do nothing. */
  let current: {workspace?: Workspace} | null = null;
  /** Outlives its session, which the server may end while the user is on the way out. */
  let lastFolder: string | null = null;
  let keychainIdle = Promise.resolve();

  /** One at a time, so that tokens renewed during a sign-out cannot be stored after it. */
  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = keychainIdle.then(work);
    keychainIdle = done.catch(() => {});
    return done;
  }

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
    const session: typeof current = {};
    const isCurrent = () => current === session;
    const dispatch = (action: UnknownAction) => isCurrent() && store.dispatch(action);
    current = session;
    lastFolder = ownerFolder(credentials);
    const api = createApi(credentials, platform.files, {
      onRenewed: renewed => inTurn(async () => (isCurrent() ? keep(renewed) : undefined)),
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
      store.dispatch(sessionChanged({phase: 'unreadable', reason: asUnreadable(error).reason}));
    }
  }

  async function leave(): Promise<void> {
    const folder = lastFolder;
    await inTurn(() => keychain.clear().then(() => close()));
    store.dispatch(preferred({openYear: null}));
    if (folder) {
      await eraseFolder(platform, folder);
    }
  }

  return {
    store,
    start,
    leave,
    workspace: () => current?.workspace ?? null,
    async signIn(serverUrl, email, code) {
      const credentials = await redeemCode(serverUrl, email, code);
      // If this fails, so does the sign-in: an empty account would hide books that are still here.
      await settleEarlierAccounts(platform, credentials).catch(error =>
        Promise.reject(asUnreadable(error)),
      );
      await keep(credentials);
      // Housekeeping: if it fails, the next sign-in does it.
      await clearOtherFolders(platform, credentials).catch(() => {});
      await start();
    },
    async signOut(where) {
      const api = current?.workspace?.api;
      const everywhere = where === 'everywhere';
      const tell = async () => api?.post('/auth/signout', {everywhere});
      if (everywhere) {
        return tell().then(leave);
      }
      const left = leave();
      // This outlasts the session, and renews an expired token in memory alone. Offline, the erased
      // tokens just run out on the server.
      tell().catch(() => {});
      return left;
    },
  };
}
