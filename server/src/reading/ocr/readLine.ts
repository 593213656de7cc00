import {clamp} from '@choba/core/money';
import type {Frame} from '../text/frames';
import {pitchOf, WIDE_PITCH} from '../text/rows';
import type {Words} from '../text/textLayer';
import {type Bitmap, cut, withFullContrast, withThickerInk} from './bitmap';
import {together} from './inTurn';
import {japaneseSpelling} from './japaneseSpelling';
import {LINE_HEIGHT, type Paddle} from './paddle';

const MAX_LINE_WIDTH = 2400;

export function lineImage(page: Bitmap, frame: Frame, stretch = 1): Bitmap {
  const width = Math.round((LINE_HEIGHT * stretch * frame.width) / frame.height);
  return withFullContrast(cut(page, frame, clamp(width, 16, MAX_LINE_WIDTH), LINE_HEIGHT));
}

async function recognise(paddle: Paddle, image: Bitmap): Promise<Words> {
  const {text, confidence} = await paddle.recognise(image);
  return {text: japaneseSpelling(text), confidence};
}

function digitCount({text}: Words): number {
  return text.replace(/\D/g, '').length;
}

type Framed = Words & {frame: Frame};

/** The lines that showed which way up a page is need not be read a second time. */
const alreadyRead = new WeakMap<Frame, Words>();

export async function readLine(paddle: Paddle, page: Bitmap, frame: Frame): Promise<Framed> {
  const words = alreadyRead.get(frame) ?? (await recognise(paddle, lineImage(page, frame)));
  alreadyRead.set(frame, words);
  return {frame, ...words};
}

/** Tills print the total at double width, which reads better when it is squeezed back. */
async function squeezedIfWide(paddle: Paddle, page: Bitmap, plain: Framed): Promise<Framed> {
  const {frame} = plain;
  if (frame.width > 10 * frame.height || pitchOf(plain) < WIDE_PITCH) {
    return plain;
  }
  const squeezed = {frame, ...(await recognise(paddle, lineImage(page, frame, 0.6)))};
  const losesDigits = digitCount(plain) > 1 && digitCount(squeezed) < digitCount(plain);
  return squeezed.confidence > plain.confidence - 0.05 && !losesDigits ? squeezed : plain;
}

export async function readRow(paddle: Paddle, page: Bitmap, frames: Frame[]): Promise<Framed[]> {
  const lines = await together(frames, frame => readLine(paddle, page, frame));
  return lines.some(digitCount)
    ? together(lines, line => squeezedIfWide(paddle, page, line))
    : lines;
}

/** With more room at the ends, at the pitch that reads best, and in heavier ink. */
export function readLineAgain(paddle: Paddle, page: Bitmap, first: Framed): Promise<Words> {
  const roomy = {...first.frame, width: first.frame.width + first.frame.height};
  const stretch = clamp(0.48 / pitchOf(first), 0.7, 1.7);
  return recognise(paddle, withThickerInk(lineImage(page, roomy, stretch)));
}
