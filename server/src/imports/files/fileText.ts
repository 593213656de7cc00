import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import Encoding from 'encoding-japanese';

/** The first bytes, in hex, of .xlsx or .zip, .xls, PDF, PNG and JPEG files. */
const OTHER_FORMATS = /^(504b0304|d0cf11e0|25504446|89504e47|ffd8ff)/;

const NOT_CSV = text(
  'CSVファイルではありません。CSV形式でダウンロードするか、CSV形式で保存し直してください',
  'This is not a CSV file. Download it as CSV, or save it again as CSV',
);

// An escape character defeats the decoder, and a run of U+FFFD is text that an editor has spoilt.
// eslint-disable-next-line no-control-regex
const GARBLED_TEXT = /\u001b|\ufffd{2}/;

const GARBLED = text(
  'ファイルが文字化けしています。ダウンロードし直して、開かずにそのまま選んでください',
  'The text of this file is garbled. Download it again, and choose it without opening it first',
);

// With any of these in it, the decoder takes a file for binary and leaves it as it is.
// eslint-disable-next-line no-control-regex
const NOT_TEXT = /[\u0000-\u0007]/;

const DAMAGED = text(
  'ファイルに文字ではないデータ（NULなど）が混じっています。壊れている可能性があるので、ダウンロードし直してください',
  'This file holds bytes that are not text, such as NUL, so it may be damaged. Download it again',
);

function startOf(bytes: Uint8Array): string {
  return Buffer.from(bytes.subarray(0, 4)).toString('hex');
}

export function isOtherFormat(bytes: Uint8Array): boolean {
  return OTHER_FORMATS.test(startOf(bytes));
}

export function textOf(bytes: Uint8Array): string {
  if (isOtherFormat(bytes)) {
    throw refuseField('file', NOT_CSV);
  }
  const content = Encoding.convert(bytes, {from: 'AUTO', to: 'UNICODE', type: 'string'});
  // One stray NUL makes any text pass for UTF-16, and read so it has not even a date's digits.
  const strayNul =
    bytes.includes(0) && !/^(fffe|feff)/.test(startOf(bytes)) && !/\d\d/.test(content);
  if (strayNul || NOT_TEXT.test(content)) {
    throw refuseField('file', DAMAGED);
  }
  if (GARBLED_TEXT.test(content)) {
    throw refuseField('file', GARBLED);
  }
  return content.replace(/^\ufeff/, '');
}
