import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Storage} from '../services/device';

/** An SQLite database. AppDelegate.swift and Android's manifest keep it out of backups. */
export const storage: Storage = createAsyncStorage('choba');
