import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {strFromU8, strToU8, type Unzipped, unzipSync, zipSync} from 'fflate';
import {readSheet} from 'read-excel-file/node';
import type {TableLine} from '../../imports/files/table';
import {damaged, notACertificate} from '../refusals';

/** The agency's workbook, filled to its last row, is under 1 MB. */
export const MAX_UNPACKED_BYTES = 8 * 1024 * 1024;
/** Longer than any field of a record. */
const CELL_LENGTH = 200;

const TOO_LARGE = text(
  'Excelファイルは、展開後8MB、9,999行、Z列までです',
  'A workbook can unpack to at most 8 MB, and reach row 9,999 and column Z',
);

/** Rows and cells that hold only formatting, which some programs write out to the sheet's edge. */
const EMPTY_ROW_OR_CELL = /<(?:\w+:)?(?:row|c)\s[^<>]*\/>/g;
const FAR_ADDRESS = /\sr\s*=\s*["'](?![A-Z]?\d{1,4}["'])/;

/** fflate inflates no part past its declared size, so the declared sizes bound the memory. */
function unpack(bytes: Buffer): Unzipped {
  let total = 0;
  return unzipSync(bytes, {
    filter({name, size, originalSize}) {
      const isXml = /\.(?:xml|rels)$/.test(name);
      total += isXml ? Math.max(size, originalSize) : 0;
      if (total > MAX_UNPACKED_BYTES) {
        throw new Refusal('tooLarge', TOO_LARGE);
      }
      return isXml;
    },
  });
}

/** read-excel-file has no limits, and fills in every cell up to the farthest, so it gets a checked copy. */
function checkedCopy(bytes: Buffer): Buffer {
  const parts = unpack(bytes);
  if (!parts['xl/workbook.xml']) {
    throw notACertificate();
  }
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part).replace(EMPTY_ROW_OR_CELL, '');
    if (xml.includes('sheetData') && FAR_ADDRESS.test(xml)) {
      throw new Refusal('tooLarge', TOO_LARGE);
    }
    parts[name] = strToU8(xml);
  }
  return Buffer.from(zipSync(parts, {level: 0}));
}

function cellText(value: unknown): string {
  return value instanceof Date
    ? value.toISOString().slice(0, 10)
    : String(value ?? '').slice(0, CELL_LENGTH);
}

export async function firstSheet(bytes: Buffer): Promise<TableLine[]> {
  try {
    const rows = await readSheet(checkedCopy(bytes));
    return rows.map((row, n) => ({line: n + 1, cells: row.map(cellText)}));
  } catch (error) {
    throw error instanceof Refusal ? error : damaged();
  }
}
