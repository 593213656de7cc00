import {groupBy, sortBy} from '@choba/core/lists';
import {MAX_YEN, parseYen, sumBy} from '@choba/core/money';

export function countOf<T>(items: Iterable<T>, holds: (item: T) => unknown): number {
  return sumBy(items, item => (holds(item) ? 1 : 0));
}

/** The earliest wins a tie. */
export function commonest<T>(items: Iterable<T>): T | undefined {
  return sortBy(
    groupBy(items, item => item),
    ([, group]) => -group.length,
  )[0]?.[0];
}

/** Empty for a column that the file lacks, and for the dash that some files print for nothing. */
export function cellAt(cells: readonly string[], column: number | undefined): string {
  const cell = column === undefined ? '' : (cells[column] ?? '');
  return cell !== '' && cell.length <= 3 && /^[-－−―ー‐—–]+$/.test(cell) ? '' : cell;
}

export function hasDigits(cell: string): boolean {
  return /[\d０-９]/.test(cell);
}

/** More than figures and their units. */
export function hasWords(cell: string): boolean {
  return /[^\P{L}年月日時分円回]/u.test(cell);
}

/** Zero for an empty cell, and null for one that is not a whole number of yen. */
export function yenIn(cell: string): number | null {
  if (!cell) {
    return 0;
  }
  if (/^(\d{1,10}|\d{1,3}(,\d{3}){1,2})$/.test(cell)) {
    return Number(cell) || Number(cell.replaceAll(',', ''));
  }
  const yen = parseYen(cell) ?? parseYen(inJapaneseStyle(cell));
  return yen !== null && Math.abs(yen) <= MAX_YEN ? yen : null;
}

/** Undoes the number formats of passbooks and spreadsheets: *500, JPY 500, (500), 500-, 1.234.567, 500,00 and 500.0000. */
function inJapaneseStyle(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/JPY|JP(?=¥)|^'|^\*(?=\d)|\s/gi, '')
    .replace(/^[―ー‐–]/, '-')
    .replace(/^\((.+)\)$|^([\d,]+)-$/, '-$1$2')
    .replace(/^-?\d{1,3}((\.\d{3}){2,}|(\.\d{3})+,00)$/, grouped => grouped.replace(/\./g, ''))
    .replace(/^(-?\d+),00$|\.0{4,}$/, '$1');
}
