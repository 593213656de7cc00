import {sortBy} from '@choba/core/lists';
import search from 'approx-string-match';
import {around, type Frame, leftOf, rightOf, typical} from '../reading/text/frames';
import {cellsOf} from '../reading/text/rows';
import type {Line, Row} from '../reading/text/textLayer';

/** A line, or part of one, on the page as set level. `line` is what the text layer can read again. */
export type Print = {text: string; frame: Frame; line: Line};

/** One page in rows, for papers on which position says what a figure is. */
export type Sheet = readonly (readonly Print[])[];

/** A printed label, with what follows it in its row. */
export type Label = {frame: Frame; errors: number; rest: Print[]};

export type Area = {left: number; right: number; top: number; bottom: number};

/** More repeats of one label than any real paper has. They bound the time that any other takes. */
const MOST_IN_A_ROW = 8;
const MOST_ON_A_PAGE = 20;

export function sheetOf(rows: readonly Row[]): Sheet {
  const frames = rows.flatMap(({lines}) => lines.map(({frame}) => frame));
  const slant = typical(frames, ({angle}) => angle);
  const [cos, sin] = [Math.cos(slant), Math.sin(slant)];
  return rows.map(({lines}) =>
    lines.map(line => {
      const {x, y} = line.frame;
      const frame = {...line.frame, x: x * cos + y * sin, y: y * cos - x * sin, angle: 0};
      return {text: line.text, frame, line};
    }),
  );
}

/** Its place is estimated from the widths of the characters. */
export function partOf({text, frame, line}: Print, start: number, end = text.length): Print {
  const cell = frame.width / Math.max(1, cellsOf(text));
  const width = cell * cellsOf(text.slice(start, end));
  const x = leftOf(frame) + cell * cellsOf(text.slice(0, start)) + width / 2;
  return {text: text.slice(start, end), frame: {...frame, x, width}, line};
}

export function isWithin({x, y}: Frame, {left, right, top, bottom}: Area): boolean {
  return x >= left && x < right && y >= top && y < bottom;
}

/**
 * Finds a label by its kanji alone, since a picture's first reading has no kana, and however widely
 * it is spaced. A string may be misread in up to a third of its characters; a pattern must be global.
 */
export function findLabels(sheet: Sheet, wanted: string | RegExp): Label[] {
  return sheet.flatMap(row => {
    const kanji = row.flatMap((print, column) =>
      Array.from(print.text.matchAll(/[一-鿿]/g), ({0: character, index}) => ({
        character,
        column,
        index,
      })),
    );
    const letters = kanji.map(({character}) => character).join('');
    const matches =
      typeof wanted === 'string'
        ? search(letters, wanted, Math.floor(wanted.length / 3))
        : Array.from(letters.matchAll(wanted), ({0: found, index}) => ({
            start: index,
            end: index + found.length,
            errors: 0,
          }));
    return matches.slice(0, MOST_IN_A_ROW).map(({start, end, errors}) => {
      const found = kanji.slice(start, end);
      const frames = found.map(({column, index}) => partOf(row[column]!, index, index + 1).frame);
      const {column, index} = found.at(-1)!;
      const rest = [partOf(row[column]!, index + 1), ...row.slice(column + 1)];
      return {frame: around(frames, 0), errors, rest};
    });
  });
}

function textBeside({rest}: Label): string {
  const [own = '', ...cells] = rest.map(({text}) => text);
  const nextLabel = cells.findIndex(cell => !/\d|^(令和|[金¥:年月日]?)$/.test(cell));
  return [own, ...cells.slice(0, nextLabel < 0 ? undefined : nextLabel)].join('\t');
}

function textBelow(sheet: Sheet, {frame, rest}: Label): string {
  const right = rest[1] ? leftOf(rest[1].frame) : rightOf(frame) + 2 * frame.width;
  const {y, height} = frame;
  const cell = {left: leftOf(frame), right, top: y + height / 2, bottom: y + 3.5 * height};
  const under = sheet.flat().filter(print => /\d/.test(print.text) && isWithin(print.frame, cell));
  return sortBy(under, print => print.frame.y)[0]?.text ?? '';
}

/** The first value that `read` finds beside such a label or, as in a table, under it. */
export function labelled<T>(
  sheet: Sheet,
  wanted: RegExp,
  read: (text: string) => T | null,
): T | null {
  for (const label of findLabels(sheet, wanted).slice(0, MOST_ON_A_PAGE)) {
    const value = read(textBeside(label)) ?? read(textBelow(sheet, label));
    if (value !== null) {
      return value;
    }
  }
  return null;
}
