import {
  FILE_LIMITS,
  LEFT_OUT_REASONS,
  type LeftOutLine,
  type LeftOutReason,
  needsAttention,
} from '@choba/core/imports/statementFile';
import {sortBy} from '@choba/core/lists';
import {groupDigits} from '@choba/core/money';
import {Refusal, refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import {CsvError, parse} from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import {commonest} from './cells';
import {withZenginSeparators} from './zengin';

/** A row of the file that is not blank. `line` counts from 1, as a spreadsheet does. */
export type TableLine = {line: number; cells: string[]};

const SEPARATORS = [',', '\t', ';', '|'];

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

export function readTable(bytes: Uint8Array): TableLine[] {
  const start = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (OTHER_FORMATS.test(start)) {
    throw refuseField('file', NOT_CSV);
  }
  const content = Encoding.convert(bytes, {from: 'AUTO', to: 'UNICODE', type: 'string'});
  // One stray NUL makes any text pass for UTF-16, and read so it has not even a date's digits.
  const strayNul = bytes.includes(0) && !/^(fffe|feff)/.test(start) && !/\d\d/.test(content);
  if (strayNul || NOT_TEXT.test(content)) {
    throw refuseField('file', DAMAGED);
  }
  if (GARBLED_TEXT.test(content)) {
    throw refuseField('file', GARBLED);
  }
  const separated = withZenginSeparators(content.replace(/^\ufeff/, ''));
  checkLines(separated);
  return recordsOf(separated)
    .map((record, index) => tableLine(record, index + 1))
    .filter(({cells}) => cells.some(Boolean));
}

function checkLines(content: string): void {
  const lines = content.split(/\r\n|\r|\n/, FILE_LIMITS.lines + 2);
  if (lines.length - (lines.at(-1) ? 0 : 1) > FILE_LIMITS.lines) {
    const limit = groupDigits(FILE_LIMITS.lines);
    throw new Refusal(
      'tooLarge',
      text(
        `1つのファイルは${limit}行までです。期間を分けてください`,
        `A file can have at most ${limit} lines. Split it into shorter periods`,
      ),
    );
  }
  const tooLong = lines.findIndex(line => line.length > FILE_LIMITS.lineLength);
  if (tooLong >= 0) {
    throw tooWide(tooLong + 1);
  }
}

function recordsOf(content: string): string[][] {
  const delimiter = separatorOf(content);
  const options = {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  };
  try {
    // csv-parse builds an Error for every record whose width is not the first record's, which is
    // slow under a title line. A blank first record of the usual width spares it that.
    const width = commonest(parse(content, {...options, to: 100}).map(record => record.length));
    return parse(`${delimiter.repeat((width ?? 1) - 1)}\n${content}`, options).slice(1);
  } catch (error) {
    throw error instanceof CsvError ? openQuote() : error;
  }
}

function separatorOf(content: string): string {
  const sample = content.slice(0, FILE_LIMITS.lineLength).replace(/"[^"]*"|\d,(?=\d{3}\b)/g, '');
  return sortBy(SEPARATORS, separator => -sample.split(separator).length)[0] ?? ',';
}

function tableLine(record: string[], line: number): TableLine {
  if (record.length > FILE_LIMITS.columns) {
    throw tooWide(line);
  }
  const cells = record.map(raw => {
    const cell = raw.trim();
    if (cell.length > FILE_LIMITS.cellLength) {
      throw tooWide(line);
    }
    // A quote that was never closed has swallowed the rows up to the next quote.
    if (cell.startsWith('"') && /[\r\n]/.test(cell)) {
      throw openQuote();
    }
    // ="0012" is how a file keeps Excel from dropping zeros.
    return cell.endsWith('"') ? cell.replace(/^=?"([^"]*)"$/, '$1') : cell;
  });
  return {line, cells};
}

function openQuote(): Refusal {
  return refuseField(
    'file',
    text(
      '引用符（"）が閉じられていません。ファイルをダウンロードし直してください',
      'A quotation mark (") is never closed. Download the file again',
    ),
  );
}

function tooWide(line: number): Refusal {
  const {columns} = FILE_LIMITS;
  const [inLine, inCell] = [FILE_LIMITS.lineLength, FILE_LIMITS.cellLength].map(groupDigits);
  return new Refusal(
    'tooLarge',
    text(
      `${line}行目が長すぎます。1行は${columns}列・${inLine}文字、1つのセルは${inCell}文字までです`,
      `Line ${line} is too long. A line can have ${columns} columns and ${inLine} characters, and a cell ${inCell}`,
    ),
  );
}

export function leaveOut({line, cells}: TableLine, reason: LeftOutReason): LeftOutLine {
  return {line, reason, content: fitWords(cells.filter(Boolean).join(', '), 200)};
}

/** For a file that gave nothing: refuses it with its first fault, unless it is simply empty. */
export function refuseFirstFault(leftOut: readonly LeftOutLine[]): void {
  const fault = leftOut.find(needsAttention);
  if (fault) {
    const {ja, en} = LEFT_OUT_REASONS[fault.reason];
    throw refuseField(
      'file',
      text(
        `${fault.line}行目：${ja}（${fault.content}）`,
        `Line ${fault.line}: ${en} (${fault.content})`,
      ),
    );
  }
}
