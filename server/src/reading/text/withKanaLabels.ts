import {rowOf} from './rows';
import type {Line, Row, TextLayer} from './textLayer';

const BARE_FIGURE = /^[(¥*-]+[\d,. ]+\)?$/;

function digitsOf({text}: Line): string {
  return text.replace(/\D/g, '');
}

function keepsFigures(first: Line, second: Line): boolean {
  // The first reading can take 円 for one more digit.
  const lessYen = /\d円/.test(second.text) && /\d$/.test(first.text);
  return (
    first.text.includes('¥') === second.text.includes('¥') &&
    (digitsOf(second) === digitsOf(first) ||
      (lessYen && digitsOf(second) === digitsOf(first).slice(0, -1)))
  );
}

/** The rows with the kana of their labels, and with the figures of the first reading. */
export async function withKanaLabels(layer: TextLayer, rows: readonly Row[]): Promise<Row[]> {
  const worded = rows.flatMap(row => row.lines).filter(({text}) => !BARE_FIGURE.test(text));
  const reread = new Map((await layer.readKana(worded)).map((line, n) => [worded[n], line]));
  return rows.map(row =>
    rowOf(
      row.lines.map(line => {
        const second = reread.get(line);
        return second && second.confidence > 0.5 && keepsFigures(line, second) ? second : line;
      }),
    ),
  );
}
