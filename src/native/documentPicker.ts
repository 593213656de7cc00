import {FILE_TOO_LARGE, MAX_UPLOAD_BYTES} from '@choba/core/records/document';
import {Refusal} from '@choba/core/refusal';
import {errorCodes, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {FileKind, PickedFile} from '../services/device';
import {UNKNOWN_MIME} from './files';
import {scratchCopy} from './scratch';
import {unlessCancelled} from './unlessCancelled';

const TYPES: Record<FileKind, readonly string[]> = {
  image: [types.images],
  pdf: [types.pdf],
  xlsx: [types.xlsx],
  // Android can give a download whatever type the bank's or insurer's site sent with it.
  xml: Platform.OS === 'ios' ? ['public.xml'] : ['text/xml', 'application/xml', UNKNOWN_MIME],
  csv:
    Platform.OS === 'ios'
      ? ['public.delimited-values-text', types.plainText]
      : ['text/*', 'application/csv', types.xls, UNKNOWN_MIME],
};

export async function pickDocuments(
  kinds: readonly FileKind[],
  many: boolean,
): Promise<PickedFile[]> {
  const picked = await unlessCancelled(
    pick({type: kinds.flatMap(kind => TYPES[kind]), allowMultiSelection: many}),
    errorCodes.OPERATION_CANCELED,
  );
  if (!picked) {
    return [];
  }
  if (picked.some(({size}) => size !== null && size > MAX_UPLOAD_BYTES)) {
    throw new Refusal('tooLarge', FILE_TOO_LARGE);
  }
  // The system lends a picked file only briefly, and the PDF view cannot open a content:// URI.
  return Promise.all(
    picked.map(({uri, name, type}) =>
      scratchCopy({uri, name: name?.normalize() ?? 'file', mime: type ?? UNKNOWN_MIME}),
    ),
  );
}
