import type {Language} from '@choba/core/text';
import {createSlice, type PayloadAction, type Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import type {Storage} from '../services/device';

/** Null follows the device, the build or the calendar. */
export type Preferences = {
  language: Language | null;
  theme: 'light' | 'dark' | null;
  serverUrl: string | null;
  openYear: number | null;
};

const initialState: Preferences = {language: null, theme: null, serverUrl: null, openYear: null};

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, {payload}: PayloadAction<Partial<Preferences>>) => ({...state, ...payload}),
  },
});
export const {preferred} = slice.actions;

/** After a failed read redux-persist would store the defaults over what it could not see. */
export function persistedPreferences(storage: Storage): Reducer<Preferences> {
  let wasRead = false;
  const guarded = {
    async getItem(key: string) {
      const value = await storage.getItem(key);
      wasRead = true;
      return value;
    },
    setItem: async (key: string, value: string) => wasRead && storage.setItem(key, value),
    removeItem: (key: string) => storage.removeItem(key),
  };
  const config = {key: 'preferences', version: 1, timeout: 0, storage: guarded};
  return persistReducer(config, slice.reducer) as unknown as Reducer<Preferences>;
}
