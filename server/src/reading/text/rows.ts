import {sumBy} from '@choba/core/money';
import type {Line, Row} from './textLayer';

export function rowOf(lines: Line[]): Row {
  return {text: lines.flatMap(({text}) => text || []).join('\t'), lines};
}

/** How many half-width cells the text takes up in print. */
export function cellsOf(text: string): number {
  return sumBy(text, character => (character < '\u0100' ? 1 : 2));
}

/**
 * A cell's width over the line's height: about 0.4 in ordinary print. It is well over that where
 * the print is double-width or spaced out, or where the reading has dropped characters.
 */
export function pitchOf({text, frame}: Pick<Line, 'text' | 'frame'>): number {
  return frame.width / frame.height / Math.max(1, cellsOf(text));
}
