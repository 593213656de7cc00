import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import type {Frame} from '../../reading/text/frames';
import {type Area, findLabels, isWithin, type Label, type Sheet} from '../sheet';

/** A row of equally wide boxes, each under its heading. `pitch` is the width of one. */
export type Band = {y: number; pitch: number; slope: number; box(column: number): Area};

export type Heading = string | RegExp;

const WHOLE_PAGE: Area = {left: -Infinity, right: Infinity, top: -Infinity, bottom: Infinity};
/** A box's depth below the middle of its heading, as a share of its width. */
const BOX_DEPTH = 0.4;
const MAX_ANCHORS = 30;

export function strip(top: number, bottom: number): Area {
  return {...WHOLE_PAGE, top, bottom};
}

function overlap(a: Frame, b: Frame): boolean {
  return Math.abs(a.x - b.x) < Math.max(a.width, b.width) / 2 && Math.abs(a.y - b.y) < a.height / 2;
}

type Sighting = Label & {n: number};

function sightingsOf(sheet: Sheet, headings: readonly Heading[]): Sighting[] {
  return headings.flatMap((heading, n) => findLabels(sheet, heading).map(label => ({...label, n})));
}

/** Many headings differ by a character or two, so each place goes to the one that fits it best. */
function bestOf(sightings: readonly Sighting[], area: Area): Sighting[] {
  const placed: Sighting[] = [];
  const inside = sightings.filter(({frame}) => isWithin(frame, area));
  const widestFirst = sortBy(inside, ({frame}) => -frame.width);
  for (const next of sortBy(widestFirst, ({errors}) => errors)) {
    if (!placed.some(({n, frame}) => n === next.n || overlap(frame, next.frame))) {
      placed.push(next);
    }
  }
  return sortBy(placed, ({n}) => n);
}

/** Where each heading stands within the area, if it could be read. */
export function findHeadings(
  sheet: Sheet,
  headings: readonly Heading[],
  area: Area,
): (Frame | undefined)[] {
  const placed = bestOf(sightingsOf(sheet, headings), area);
  return headings.map((_, n) => placed.find(each => each.n === n)?.frame);
}

/** Fills in the illegible ones of a row of evenly spaced headings, if two could be read. */
export function evenlySpaced(frames: readonly (Frame | undefined)[]): (Frame | undefined)[] {
  const [from, to] = [frames.findIndex(Boolean), frames.findLastIndex(Boolean)];
  const [first, last] = [frames[from], frames[to]];
  return frames.map((frame, n) => {
    if (frame || !first || !last || from === to) {
      return frame;
    }
    const share = (n - from) / (to - from);
    return {
      ...first,
      x: first.x + share * (last.x - first.x),
      y: first.y + share * (last.y - first.y),
    };
  });
}

/** Two headings that could be read fix the places of all the band's boxes. */
export function findBand(
  sheet: Sheet,
  headings: readonly Heading[],
  area = WHOLE_PAGE,
): Band | null {
  const sightings = sightingsOf(sheet, headings).filter(({frame}) => isWithin(frame, area));
  const rows = sightings
    .slice(0, MAX_ANCHORS)
    .map(({frame: {y, height}}) => bestOf(sightings, strip(y - 2 * height, y + 2 * height)));
  const [row = []] = sortBy(rows, found => sumBy(found, ({errors}) => errors - 10));
  const [first, last] = [row[0], row.at(-1)];
  if (!first || !last || last.frame.x <= first.frame.x) {
    return null;
  }
  const pitch = (last.frame.x - first.frame.x) / (last.n - first.n);
  return {
    y: sumBy(row, ({frame}) => frame.y) / row.length,
    pitch,
    slope: (last.frame.y - first.frame.y) / (last.frame.x - first.frame.x),
    box(column) {
      // From the nearest heading, since a photo is seldom square to the paper.
      const {n, frame} = sortBy(row, each => Math.abs(each.n - column))[0]!;
      const left = frame.x + (column - n - 0.5) * pitch;
      const bottom = frame.y + BOX_DEPTH * pitch;
      return {left, right: left + pitch, top: frame.y + frame.height / 2, bottom};
    },
  };
}
