import {cellAt, commonest, yenIn} from '../cells';
import {moneyColumns} from './columns';
import type {Section} from './layout';

/**
 * Some issuers do not quote a comma in a payee's name, which moves every later cell to the right.
 * The function that this returns puts such cells back, or gives null where that is not safe.
 */
export function alignerFor({columns, width, lines}: Section): (cells: string[]) => string[] | null {
  const usualWidth = Math.max(width, commonest(lines.map(({cells}) => cells.length)) ?? 0);
  const money = moneyColumns(columns);
  const [payee] = columns.description;
  const isWords = (cell: string) => yenIn(cell) === null;

  return cells => {
    if (cells.length <= width) {
      return cells;
    }
    if (
      money.some(column => /^-?[1-9]\d{0,2},\d{3}$/.test(`${cells[column]},${cells[column + 1]}`))
    ) {
      return null;
    }
    const shifted =
      money.some(column => isWords(cellAt(cells, column))) || cells.slice(usualWidth).some(Boolean);
    if (!shifted) {
      return cells;
    }
    if (payee === undefined) {
      return null;
    }
    const pieces = cells.slice(payee, payee + 1 + cells.length - width);
    return pieces.every(isWords) ? cells.toSpliced(payee, pieces.length, pieces.join(', ')) : null;
  };
}
