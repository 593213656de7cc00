import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Storage} from '../services/device';

/** An SQLite database, which the library keeps out of iOS backups. */
export const storage: Storage = createAsyncStorage('choba');
