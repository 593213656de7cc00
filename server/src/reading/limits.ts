import {type Refusal, refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';

/** Room for the full frame of a "50 megapixel" phone camera, which is a little over 50 million. */
export const MAX_PIXELS = 52_000_000;
/** HEIC cannot be shrunk while it is decoded. This fits the 24 megapixels that iPhones save. */
export const MAX_HEIC_PIXELS = 25_000_000;
export const MAX_PAGES = 10;

export function damaged(): Refusal {
  return refuseField(
    'file',
    text(
      'ファイルが壊れているため開けません。撮り直すか、保存し直してください',
      'This file is damaged and cannot be opened. Take the photo or save the file again',
    ),
  );
}

export function passwordProtected(): Refusal {
  return refuseField(
    'file',
    text(
      'パスワード付きのPDFは開けません。パスワードなしで保存し直してください',
      'This PDF is protected by a password. Save a copy without one',
    ),
  );
}

export function tooManyPixels(limit: number): Refusal {
  return refuseField(
    'file',
    text(
      `画像は${limit / 10_000}万画素までです。解像度を下げて保存し直してください`,
      `This image is over ${limit / 1_000_000} megapixels. Save it at a lower resolution`,
    ),
  );
}

export function tooManyPages(): Refusal {
  return refuseField(
    'file',
    text(
      `PDFは${MAX_PAGES}ページまでです。必要なページだけを保存し直してください`,
      `A PDF can have at most ${MAX_PAGES} pages. Save only the pages that you need`,
    ),
  );
}

export function tooComplex(): Refusal {
  return refuseField(
    'file',
    text(
      'このPDFは複雑すぎて開けません。写真かスクリーンショットをお使いください',
      'This PDF is too complex to open. Use a photo or a screenshot of it',
    ),
  );
}
