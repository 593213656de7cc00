import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device} from '../../../src/services/device';
import {watchers} from '../../../src/services/watchers';
import {browserFiles, browserSharing} from './files';
import {FrameView} from './FrameView';
import {API_URL, browserKeychain} from './keychain';
import {PdfPages} from './PdfPages';
import {browserPickers} from './pickers';

/** Browser tests set this, so that deadlines fall the same way on any day. */
const clockOffsetMs = Number(localStorage.getItem('clockOffsetMs'));

export const browserDevice: Device = {
  ...watchers,
  serverUrl: API_URL,
  allowsPlainHttp: true,
  language: navigator.language.startsWith('ja') ? 'ja' : 'en',
  now: () => new Date(Date.now() + clockOffsetMs),
  keychain: browserKeychain,
  storage: createAsyncStorage('choba'),
  files: browserFiles,
  pickers: browserPickers,
  sharing: browserSharing,
  PdfView: PdfPages,
  WebView: FrameView,
};
