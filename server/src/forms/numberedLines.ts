import {sumBy} from '@choba/core/money';
import type {Content, Elements} from './etax/elements';
import type {Sum} from './etax/sums';
import {gathered} from './etax/tags';
import {blank, boxNumber, label, upright} from './pdf/cells';
import {boxName, flanked} from './pdf/headings';
import {across, down, type Share} from './pdf/layout';
import type {Part} from './pdf/sheet';

/** 3 and 'イ' are printed in a circle, and '①-1' as it stands. */
export type LineNumber = number | string;

/** A numbered line of a form, with what it holds both as e-Tax data and as drawn cells. */
export type Line = {
  number: LineNumber;
  name: string | Part;
  cells: Part;
  /** In rows. */
  height?: number;
  /** Absent on a line that Choba never fills. */
  tag?: string;
  content?: Content;
  /** Where the amount that formulas use is, if that is inside `tag`. */
  amountTag?: string;
};

/** Lines that the schema nests under `tag`, or the paper brackets under `name`, or both. */
export type LineGroup = {
  tag?: string;
  /** Upright, unless the bracket is given a `width` in points. */
  name?: string;
  width?: number;
  lines: Lines;
};

export type Lines = readonly (Line | LineGroup)[];

/** A total, by the numbers of the lines. */
export type Formula = readonly [
  total: LineNumber,
  of: readonly LineNumber[],
  less?: readonly LineNumber[],
  rounded?: Sum['rounded'],
];

/** In points. The names take the rest of the width. */
type LineSizes = {number: number; cells: number; text?: number};

const UPRIGHT_COLUMN = 9;

export function emptyLine(number: LineNumber, name: string = ''): Line {
  return {number, name, cells: blank};
}

function eachLine(lines: Lines): Line[] {
  return lines.flatMap(each => ('lines' in each ? eachLine(each.lines) : each));
}

export function rowsIn(lines: Lines): number {
  return sumBy(eachLine(lines), line => line.height ?? 1);
}

/** As `slice`, keeping the groups: one column of a list that the paper prints in several. */
export function sliceLines(lines: Lines, start: number, end?: number): Lines {
  const wanted = eachLine(lines).slice(start, end);
  const kept = (some: Lines): Lines =>
    some
      .filter(each => eachLine([each]).some(line => wanted.includes(line)))
      .map(each => ('lines' in each ? {...each, lines: kept(each.lines)} : each));
  return kept(lines);
}

function entriesOf(lines: Lines): [string, Content][] {
  return lines.flatMap((each): [string, Content][] => {
    if ('lines' in each) {
      return each.tag ? [[each.tag, lineElements(each.lines)]] : entriesOf(each.lines);
    }
    return each.tag ? [[each.tag, each.content]] : [];
  });
}

export function lineElements(lines: Lines): Elements {
  return gathered(entriesOf(lines));
}

export function lineSums(lines: Lines, formulas: readonly Formula[]): Sum[] {
  const all = eachLine(lines);
  function tagOf(number: LineNumber): string {
    const line = all.find(each => each.number === number);
    if (!line?.tag) {
      throw new Error(`A formula names line ${number}, which has no tag`);
    }
    return line.amountTag ?? line.tag;
  }
  return formulas.map(([total, of, less = [], rounded]) => ({
    total: tagOf(total),
    of: [...new Set(of.map(tagOf))],
    less: less.map(tagOf),
    rounded,
  }));
}

function linePart({number, name, cells}: Line, sizes: LineSizes): Part {
  const numbered =
    typeof number === 'string' && number.length > 1 ? label(number, {pad: 0.5}) : boxNumber(number);
  return (sheet, area) =>
    across(
      [
        area.w - sizes.number - sizes.cells,
        typeof name === 'string' ? boxName(name, sizes.text) : name,
      ],
      [sizes.number, numbered],
      [sizes.cells, cells],
    )(sheet, area);
}

function groupPart({name, width, lines}: LineGroup, sizes: LineSizes): Part {
  const inner = linesPart(lines, sizes);
  if (name === undefined) {
    return inner;
  }
  return width
    ? flanked(width, boxName(name, sizes.text), inner)
    : flanked(4 + UPRIGHT_COLUMN * name.split('\n').length, upright(name, 7.5), inner);
}

export function linesPart(lines: Lines, sizes: LineSizes): Part {
  return down(
    ...lines.map((each): Share => [
      rowsIn([each]),
      'lines' in each ? groupPart(each, sizes) : linePart(each, sizes),
    ]),
  );
}
