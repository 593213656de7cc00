import {chunk, sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {around, type Frame, intoRows, leftOf, rightOf, typical} from '../text/frames';
import type {Words} from '../text/textLayer';
import {type Bitmap, cut} from './bitmap';
import {WORKING_PIXELS} from './decodeImage';
import {together} from './inTurn';
import type {Paddle} from './paddle';
import {readLine} from './readLine';

/** A page set upright, and its lines of print in rows. */
type PageLayout = {page: Bitmap; rows: Frame[][]};

/** The detector's time and memory follow these. Most receipts need only the first look. */
const FIRST_LOOK_PIXELS = 650_000;
const CLOSE_LOOK_PIXELS = 1_300_000;
const MAX_ZOOM = 3;
/** Heights of a line, in the detector's pixels. */
const TOO_SMALL = 15;
const COMFORTABLE = 24;
const MAX_SLANT = 0.05;
/** More than a dense A4 page holds. It bounds the time spent on a photo of something else. */
const MAX_LINES = 400;

function scaleFor({width, height}: {width: number; height: number}, pixels: number): number {
  return Math.min(MAX_ZOOM, Math.sqrt(pixels / (width * height)));
}

function quarterTurned(frame: Frame): Frame {
  return {...frame, width: frame.height, height: frame.width, angle: frame.angle + Math.PI / 2};
}

function halfTurned(frame: Frame): Frame {
  return {...frame, angle: frame.angle + Math.PI};
}

/** Digits can read well upside down, but words cannot. */
function isSurelyUpright({text, confidence}: Words): boolean {
  return confidence > 0.93 && /\p{L}.*\p{L}.*\p{L}/u.test(text) && new Set(text).size > 4;
}

async function legibility(paddle: Paddle, page: Bitmap, frames: Frame[]): Promise<number> {
  const samples = sortBy(frames, ({width, height}) => Math.abs(width / height - 6)).slice(0, 10);
  let sum = 0;
  for (const pair of chunk(samples, 2)) {
    const read = await together(pair, frame => readLine(paddle, page, frame));
    if (read.some(isSurelyUpright)) {
      return 1;
    }
    sum += sumBy(read, ({text, confidence}) => confidence * Math.min(1, text.length / 4));
  }
  return sum / samples.length;
}

/** The same frames, with their angles in the direction of reading. */
async function alongThePrint(paddle: Paddle, page: Bitmap, found: Frame[]): Promise<Frame[]> {
  const isSideways = sumBy(found, ({width, height}) => height - width) > 0;
  const frames = isSideways ? found.map(quarterTurned) : found;
  const asFound = await legibility(paddle, page, frames);
  const turned = frames.map(halfTurned);
  return asFound < 0.8 && (await legibility(paddle, page, turned)) > asFound + 0.05
    ? turned
    : frames;
}

/** Joins the pieces of one number or one spaced-out word, which read better together. */
function joinNeighbours(row: Frame[]): Frame[] {
  const isLetter = ({width, height}: Frame) => width < 2.2 * height;
  const runs: Frame[][] = [];
  for (const frame of row) {
    const run = runs.at(-1) ?? [];
    const last = run.at(-1);
    const reach = last && isLetter(last) && isLetter(frame) ? 2 : 0.35;
    if (
      last &&
      leftOf(frame) - rightOf(last) < reach * Math.min(last.height, frame.height) &&
      Math.max(last.height / frame.height, frame.height / last.height) < 1.5
    ) {
      run.push(frame);
    } else {
      runs.push([frame]);
    }
  }
  return runs.map(run =>
    run.length === 1
      ? run[0]!
      : around(
          run,
          typical(run, ({angle}) => angle),
        ),
  );
}

function inRows(page: Bitmap, frames: Frame[]): PageLayout {
  const angle = typical(frames, frame => frame.angle);
  const lines = sortBy(frames, ({width}) => -width)
    .slice(0, MAX_LINES)
    // The box around a character or two can lie at any angle.
    .map(frame => (frame.width < 2.5 * frame.height ? {...frame, angle} : frame));
  return {page, rows: intoRows(lines, frame => frame).map(joinNeighbours)};
}

/** Finds the print. Where it is turned, slanted or small, cuts it out level and looks again. */
export async function layOutPage(paddle: Paddle, photo: Bitmap): Promise<PageLayout> {
  const scale = scaleFor(photo, FIRST_LOOK_PIXELS);
  const found = await paddle.detect(photo, scale);
  if (!found.length) {
    return {page: photo, rows: []};
  }
  const frames = await alongThePrint(paddle, photo, found);
  const angle = typical(frames, frame => frame.angle);
  const lineHeight = typical(frames, frame => frame.height);
  if (Math.abs(angle) < MAX_SLANT && lineHeight * scale > TOO_SMALL) {
    return inRows(photo, frames);
  }
  const print = around(frames, angle);
  const area = {
    ...print,
    width: print.width + 4 * lineHeight,
    height: print.height + 8 * lineHeight,
  };
  const kept = Math.min(1, scaleFor(area, WORKING_PIXELS));
  const page = cut(photo, area, Math.ceil(area.width * kept), Math.ceil(area.height * kept));
  const closer = Math.min(COMFORTABLE / (lineHeight * kept), scaleFor(page, CLOSE_LOOK_PIXELS));
  return inRows(page, await paddle.detect(page, closer));
}
