import {errorCodes, saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {LocalFile, Sharing} from '../services/device';
import {UNKNOWN_MIME} from './files';
import {scratchCopy} from './scratch';
import {unlessCancelled} from './unlessCancelled';

async function saveOnIos(file: LocalFile): Promise<boolean> {
  // Files takes the name from the URI, and a stored document's is only its id.
  const {uri} = await scratchCopy(file);
  return (await unlessCancelled(Share.open({url: uri, saveToFiles: true}), 'CANCELLED')) !== null;
}

/** react-native-share has no "save as" on Android. */
async function saveOnAndroid({uri, name, mime}: LocalFile): Promise<boolean> {
  // Android adds the type's usual extension to a name that lacks it, and e-Tax takes no .xtx.xml.
  const mimeType = name.endsWith('.xtx') ? UNKNOWN_MIME : mime;
  const saved = await unlessCancelled(
    saveDocuments({sourceUris: [uri], fileName: name, mimeType}),
    errorCodes.OPERATION_CANCELED,
  );
  if (saved?.[0].error) {
    throw new Error(saved[0].error);
  }
  return saved !== null;
}

export const sharing: Sharing = {
  async share(file) {
    // On Android the other app reads the file after this has returned and the caller has removed
    // its own, and the library's FileProvider serves the cache but not the app's files.
    const {uri} = await scratchCopy(file);
    await Share.open({url: uri, type: file.mime, failOnCancel: false});
  },
  save: Platform.OS === 'ios' ? saveOnIos : saveOnAndroid,
};
