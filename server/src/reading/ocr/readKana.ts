import {pitchOf, WIDE_PITCH} from '../text/rows';
import type {Line, Words} from '../text/textLayer';
import {type Bitmap, withThickerInk} from './bitmap';
import {together} from './inTurn';
import {lineImage} from './readLine';
import type {Tesseract} from './tesseract';
import {vote} from './vote';

const CERTAIN = 0.92;
const LEGIBLE = 0.6;
const HOPELESS = 0.3;

function isWhollyLatin(line: Line): boolean {
  return /^[ -~]{3,}$/.test(line.text) && pitchOf(line) < 1;
}

/** Reads a line with Tesseract in up to four ways, stopping as soon as the result is beyond doubt. */
export async function readKana(tesseract: Tesseract, page: Bitmap, line: Line): Promise<Words> {
  const asCut = (stretch: number) =>
    tesseract.recognise(lineImage(page, line.frame, stretch), 'asCut');

  let best = await asCut(1);
  const addsKana = best.confidence >= 0.75 && /[ぁ-ヿ]{2}/.test(best.text);
  if (isWhollyLatin(line) && !addsKana && line.confidence > best.confidence) {
    return line;
  }
  let stretch = 1;
  if (best.confidence < LEGIBLE) {
    // It may be double-width print, or else half-width or double-height.
    const other = line.text && pitchOf(line) > WIDE_PITCH ? 0.48 : 1.8;
    const reshaped = await asCut(other);
    if (reshaped.confidence > best.confidence + 0.1) {
      [best, stretch] = [reshaped, other];
    }
  }
  const tries = [best];
  if (best.confidence < CERTAIN) {
    const heavy = withThickerInk(lineImage(page, line.frame, stretch));
    const second = await tesseract.recognise(heavy, 'refitted');
    tries.push(second);
    if (second.text !== best.text && tries.some(({confidence}) => confidence > HOPELESS)) {
      tries.push(...(await together([0.85 * stretch, 1.18 * stretch], asCut)));
    }
  }
  return vote(tries, line);
}
