import {Linking} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import type {Device} from '../services/device';
import {watchers} from '../services/watchers';
import {ConsentWebView} from './ConsentWebView';
import {pickDocuments} from './documentPicker';
import {files} from './files';
import {pickPhotos, takePhoto} from './imagePicker';
import {keychain} from './keychain';
import {PdfView} from './PdfView';
import {sharing} from './sharing';
import {storage} from './storage';

export function phoneDevice(serverUrl: string): Device {
  return {
    ...watchers,
    serverUrl: serverUrl.replace(/\/+$/, ''),
    allowsPlainHttp: __DEV__,
    // Android can change an app's language without restarting its JavaScript.
    get language() {
      return findBestLanguageTag(['ja', 'en'])?.languageTag ?? 'en';
    },
    now: () => new Date(),
    keychain,
    storage,
    files,
    pickers: {
      camera: takePhoto,
      gallery: pickPhotos,
      files: pickDocuments,
      openSettings: () => Linking.openSettings(),
    },
    sharing,
    PdfView,
    WebView: ConsentWebView,
  };
}
