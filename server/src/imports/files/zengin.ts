// 入出金取引明細 in the 全銀協 format, which the business services of all banks share. Each account
// has a header record (1), its transactions (2) and their totals (8), and record 9 ends the file.

const RECORD_LENGTH = 200;
const FIXED_START = /^103[01]\d{22}/;

/** The widths of a record's fields, as far as the last that is read. */
const WIDTHS: Record<string, number[]> = {
  1: [1, 2, 1, 6, 6, 6, 4, 15, 3, 15, 3, 1, 10],
  2: [1, 8, 6, 6, 1, 2, 12, 12, 6, 6, 1, 7, 3, 10, 48, 15, 15, 20],
};

function fieldsOf(record: string): string[] {
  let end = 0;
  const widths = WIDTHS[record.charAt(0)] ?? [1, RECORD_LENGTH - 1];
  return widths.map(width => record.slice(end, (end += width)).trim());
}

/** Puts tabs between the fields of a fixed-length file, whose records need not end in line breaks. */
export function withZenginSeparators(content: string): string {
  if (!FIXED_START.test(content)) {
    return content;
  }
  const records = content.match(new RegExp(`.{1,${RECORD_LENGTH}}`, 'g')) ?? [];
  return records.map(record => fieldsOf(record).join('\t')).join('\n');
}

export function isZenginHeader(cells: readonly string[]): boolean {
  return /^1,0?3,[01],/.test(cells.slice(0, 4).join());
}

/** The bank, the branch and the number that a header record names. */
export function zenginAccount(cells: readonly string[]): string {
  return [cells[7], cells[9], cells[12]].join(' ').normalize('NFKC');
}
