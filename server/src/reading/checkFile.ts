import sharp from 'sharp';
import {acceptedMime} from './acceptedMime';
import {damaged, MAX_HEIC_PIXELS, MAX_PIXELS, tooManyPixels} from './limits';
import {openPdf} from './pdf/pdfium';

export const PDF = 'application/pdf';

export function isHeic(mime: string): boolean {
  return mime === 'image/heic' || mime === 'image/heif';
}

/** Making a thumbnail goes through the whole file, off the main thread. */
function decodes(bytes: Buffer): Promise<boolean> {
  const thumbnail = sharp(bytes, {failOn: 'error'}).resize(32, 32, {fit: 'fill'}).raw().toBuffer();
  return thumbnail.then(Boolean, () => false);
}

/** HEIC is too slow to decode here, but each of its parts begins with its own length. */
function hasWholeBoxes(bytes: Buffer): boolean {
  let at = 0;
  while (at + 16 <= bytes.length) {
    // 1 means that a 64-bit length follows, and 0 that the part runs to the end.
    const length = bytes.readUInt32BE(at);
    at += (length === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : length) || bytes.length - at;
  }
  return at <= bytes.length;
}

/** Judges an image by its header alone. */
export async function checkImageSize(bytes: Buffer, mime: string): Promise<void> {
  const {width, height} = await sharp(bytes, {limitInputPixels: false})
    .metadata()
    .catch(() => Promise.reject(damaged()));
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
  if (!(isHeic(mime) ? hasWholeBoxes(bytes) : await decodes(bytes))) {
    throw damaged();
  }
  return mime;
}
