import {sumBy} from '@choba/core/money';
import type {Line, Row} from './textLayer';

/** Longer than any printed row. It bounds the time that a parser's patterns can take. */
const MAX_ROW_LENGTH = 300;

export function rowOf(lines: Line[]): Row {
  return {
    text: lines
      .flatMap(({text}) => text || [])
      .join('\t')
      .slice(0, MAX_ROW_LENGTH),
    lines,
  };
}

/** How many half-width cells the text takes up in print. */
export function cellsOf(text: string): number {
  return sumBy(text, character => (character < '\u0100' ? 1 : 2));
}

/** Past this pitch the print is double-width or spaced out, or the reading has dropped characters. */
export const WIDE_PITCH = 0.62;

/** A cell's width over the line's height: about 0.4 in ordinary print. */
export function pitchOf({text, frame}: Pick<Line, 'text' | 'frame'>): number {
  return frame.width / frame.height / Math.max(1, cellsOf(text));
}
