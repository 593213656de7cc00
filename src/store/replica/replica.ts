import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {configureStore, createAction, Tuple, type UnknownAction} from '@reduxjs/toolkit';
import {type Persistor, persistReducer, persistStore} from 'redux-persist';
import type {Storage} from '../../services/device';
import {applyPatch, type Data, EMPTY_DATA, isEmpty, type Patch} from './data';
import {openStorageEngine} from './storageEngine';

export type Replica = {
  data(): Data;
  /** Plans a step on the latest data, stores it, and only then shows it. Steps run in turn. */
  commit(plan: (data: Data) => Patch): Promise<void>;
  /** Waits for the step under way, and refuses later ones. */
  close(): Promise<void>;
};

export const NOT_STORED = text(
  'この端末に保存できませんでした。空き容量を確かめて、もう一度お試しください',
  'This could not be saved on the device. Check its free space and try again',
);

const patched = createAction<Patch>('replica/patched');
const undone = createAction<Data>('replica/undone');

function reduce(data = EMPTY_DATA, action: UnknownAction): Data {
  if (patched.match(action)) {
    return applyPatch(data, action.payload);
  }
  return undone.match(action) ? action.payload : data;
}

/**
 * One account's records and outbox, in a persisted store of their own. redux-persist writes after
 * the state has changed, so screens do not watch this store: `onChange` tells of what was written.
 */
export async function openReplica(
  storage: Storage,
  prefix: string,
  onChange: (data: Data) => void = () => {},
): Promise<Replica> {
  let failed = false;
  const config = {
    key: prefix,
    storage: await openStorageEngine(storage, prefix),
    serialize: false,
    deserialize: false,
    timeout: 0,
    writeFailHandler: () => (failed = true),
  };
  const store = configureStore({
    reducer: persistReducer(config, reduce),
    middleware: () => new Tuple(),
    devTools: false,
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const rehydrating: Persistor = persistStore(store, null, () => resolve(rehydrating));
  });
  await persistor.flush();

  let data: Data = store.getState();
  let idle = Promise.resolve();
  let closed = false;

  async function step(patch: Patch): Promise<void> {
    if (isEmpty(patch)) {
      return;
    }
    failed = false;
    store.dispatch(patched(patch));
    await persistor.flush();
    if (failed) {
      store.dispatch(undone(data));
      await persistor.flush();
      throw new Refusal('unavailable', NOT_STORED);
    }
    data = store.getState();
    onChange(data);
  }

  return {
    data: () => data,
    commit(plan) {
      const done = closed
        ? Promise.reject(new Refusal('unavailable', NOT_STORED))
        : idle.then(() => step(plan(data)));
      idle = done.catch(() => {});
      return done;
    },
    close() {
      closed = true;
      return idle;
    },
  };
}
