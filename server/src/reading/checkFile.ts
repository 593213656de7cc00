import sharp from 'sharp';
import {acceptedMime} from '../documents/acceptedMime';
import {damaged, MAX_HEIC_PIXELS, MAX_PIXELS, tooManyPixels} from './limits';
import {openPdf} from './pdf/pdfium';

export const PDF = 'application/pdf';

export function isHeic(mime: string): boolean {
  return mime === 'image/heic' || mime === 'image/heif';
}

function refuseAsDamaged(): never {
  throw damaged();
}

/** Judges an image by its header alone. */
export async function checkImageSize(bytes: Buffer, mime: string): Promise<void> {
  const {width, height} = await sharp(bytes, {limitInputPixels: false})
    .metadata()
    .catch(refuseAsDamaged);
  const limit = isHeic(mime) ? MAX_HEIC_PIXELS : MAX_PIXELS;
  if (width * height > limit) {
    throw tooManyPixels(limit);
  }
}

/**
 * The file's media type, or a refusal if it is of another type, damaged, locked or past a limit.
 * It loads no model, so the API can call it while the upload waits.
 */
export async function checkFile(bytes: Buffer): Promise<string> {
  const mime = await acceptedMime(bytes);
  if (mime === PDF) {
    await openPdf(bytes);
    return mime;
  }
  await checkImageSize(bytes, mime);
  // A thumbnail finds a file that is cut short, off the main thread. sharp cannot decode HEIC.
  if (!isHeic(mime)) {
    await sharp(bytes, {failOn: 'error'})
      .resize(32, 32, {fit: 'fill'})
      .raw()
      .toBuffer()
      .catch(refuseAsDamaged);
  }
  return mime;
}
