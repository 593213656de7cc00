import {FILE_LIMITS} from '@choba/core/imports/statementFile';
import {sortBy} from '@choba/core/lists';
import {groupDigits} from '@choba/core/money';
import {Refusal, refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {CsvError, parse} from 'csv-parse/sync';
import {commonest} from './cells';
import {textOf} from './fileText';
import {withZenginSeparators} from './zengin';

/** A row of the file that is not blank. `line` counts from 1, as a spreadsheet does. */
export type TableLine = {line: number; cells: string[]};

const SEPARATORS = [',', '\t', ';', '|'];

export function readTable(bytes: Uint8Array): TableLine[] {
  const separated = withZenginSeparators(textOf(bytes));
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
