import {cellsOf, rowOf} from '@choba/server/reading/text/rows';
import type {TextLayer} from '@choba/server/reading/text/textLayer';

const PAGE_WIDTH = 500;
const ROW_HEIGHT = 24;

/** `paper`, written as for `drawPdf`, as if it had been read without a fault. It loads no model. */
export function layerOf(paper: string): TextLayer {
  const rows = paper
    .trim()
    .split(/\n */)
    .map((row, n) => {
      const cells = row
        .replace(/^[#^=]/, '')
        .normalize('NFKC')
        .split('|');
      const height = row.startsWith('#') ? ROW_HEIGHT : ROW_HEIGHT / 2;
      const lines = cells.map((text, column) => {
        const width = 0.4 * height * cellsOf(text);
        const x = width / 2 + (column && (column / (cells.length - 1)) * (PAGE_WIDTH - width));
        return {
          text,
          confidence: 1,
          page: 0,
          frame: {x, y: n * ROW_HEIGHT, width, height, angle: 0},
        };
      });
      return rowOf(lines.filter(({text}) => text));
    });
  return {rows, readKana: async lines => [...lines], lookAgain: async again => [...again]};
}
