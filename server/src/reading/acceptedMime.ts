import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {fileTypeFromBuffer} from 'file-type';

const ACCEPTED = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
  'application/pdf',
];
const WRONG_TYPE = text(
  'この形式のファイルは使えません。JPEG・PNG・WebP・HEIC・PDF を選んでください',
  'This kind of file cannot be used. Choose a JPEG, PNG, WebP, HEIC or PDF',
);

/** The file's type as its content shows it, whatever its name or the request claims. */
export async function acceptedMime(bytes: Buffer): Promise<string> {
  const type = await fileTypeFromBuffer(bytes);
  if (!type || !ACCEPTED.includes(type.mime)) {
    throw refuseField('file', WRONG_TYPE);
  }
  return type.mime;
}
