import type {IsoDate} from '@choba/core/dates';
import type {Text} from '@choba/core/text';
import {configureStore, createAction, type Store, type UnknownAction} from '@reduxjs/toolkit';
import type {Storage} from '../services/device';
import {persistedPreferences, type Preferences} from './preferences';
import {type Data, EMPTY_DATA} from './replica/data';
import type {SyncStatus} from './sync/scheduler';

export type SessionState =
  | {phase: 'starting'}
  | {phase: 'unreadable'; reason: Text}
  /** `endedFor` is the address whose sign-in ran out or was ended from elsewhere. */
  | {phase: 'signedOut'; endedFor?: string}
  | {phase: 'signedIn'; email: string; serverUrl: string};

export type RootState = {
  preferences: Preferences;
  session: SessionState;
  data: Data;
  status: SyncStatus;
  /** In Japan. Deadlines, and so some figures, depend on it. */
  today: IsoDate;
};

export const sessionChanged = createAction<SessionState>('session/changed');
export const dayNoted = createAction<IsoDate>('today/noted');
export const dataStored = createAction<Data>('data/stored');
export const statusChanged = createAction<Partial<SyncStatus>>('status/changed');

const AT_REST: SyncStatus = {
  online: true,
  syncing: false,
  progress: null,
  failure: null,
};

const leaves = (action: UnknownAction) =>
  sessionChanged.match(action) && action.payload.phase !== 'signedIn';

export function createStore(storage: Storage, today: IsoDate): Store<RootState> {
  return configureStore<RootState>({
    reducer: {
      preferences: persistedPreferences(storage),
      today: (state = today, action) => (dayNoted.match(action) ? action.payload : state),
      session: (state = {phase: 'starting'}, action) =>
        sessionChanged.match(action) ? action.payload : state,
      data(state = EMPTY_DATA, action) {
        return dataStored.match(action) ? action.payload : leaves(action) ? EMPTY_DATA : state;
      },
      status(state = AT_REST, action) {
        return statusChanged.match(action)
          ? {...state, ...action.payload}
          : leaves(action)
            ? AT_REST
            : state;
      },
    },
    // Records are held in Maps, and walking a year of them on every action would be slow.
    middleware: defaults => defaults({serializableCheck: false, immutableCheck: false}),
  });
}
