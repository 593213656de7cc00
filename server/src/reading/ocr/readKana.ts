import search from 'approx-string-match';
import {pitchOf} from '../text/rows';
import type {Line, Words} from '../text/textLayer';
import type {Bitmap} from './bitmap';
import {lineImage} from './readLine';
import type {Tesseract} from './tesseract';

/** Tried in turn: for ordinary, half-width or tall, and double-width print, and then for logos. */
const STRETCHES = [0.88, 1.5, 0.6, 1.1];
const GOOD_ENOUGH = 0.82;
/** Below this at every width tried so far, the line is a picture or a barcode. */
const HOPELESS = 0.2;
/** Common in names, and unknown to the first reading, which has put something else there. */
const UNKNOWN_TO_FIRST = /[駅県営売塩渋沢浜円込団乗薬険広歳焼麺]/;
const KANJI = /\p{sc=Han}/u;

/** The first reading's kanji, where it has a different one between the same two neighbours. */
function withFirstKanji(text: string, first: string): string {
  const isSameSide = (a = '', b = '') => a === b || !(KANJI.test(a) || KANJI.test(b));
  return text.replace(/\p{sc=Han}/gu, (kanji, at: number) => {
    const rival = [...first].find(
      (each, n) =>
        KANJI.test(each) &&
        !text.includes(each) &&
        isSameSide(first[n - 1], text[at - 1]) &&
        isSameSide(first[n + 1], text[at + 1]) &&
        [-1, 1].some(side => text[at + side] && text[at + side] === first[n + side]),
    );
    return rival && !first.includes(kanji) && !UNKNOWN_TO_FIRST.test(kanji) ? rival : kanji;
  });
}

function withFirstLatin(text: string, first: string): string {
  return (first.match(/[A-Za-z\d]{3,}/g) ?? []).reduce((mended: string, word) => {
    const match = search(mended, word, word.length >> 1).at(-1);
    const read = match && mended.slice(match.start, match.end);
    return read && read.replaceAll(' ', '') !== word ? mended.replace(read, word) : mended;
  }, text);
}

/** Takes kana from Tesseract, and kanji and Latin letters from whichever reading is surer. */
export function mergeReadings(first: Line, second: Words): Words {
  const isLatin = /^[ -~]{3,}$/.test(first.text) && pitchOf(first) < 1;
  const addsKana = second.confidence >= 0.75 && /[ぁ-ヿ]{2}/.test(second.text);
  if (isLatin && !addsKana && first.confidence > second.confidence) {
    return first;
  }
  if (second.confidence < 0.5 && first.confidence > 0.9 && pitchOf(first) < 0.62) {
    return {...first, confidence: 0.75};
  }
  // Unsure of a voicing mark, Tesseract writes the kana once with each.
  const text = second.text.replace(/[バ-ポ]{2}/g, pair =>
    /^(.)\u3099\1\u309a$|^(.)\u309a\2\u3099$/.test(pair.normalize('NFD')) ? pair.charAt(0) : pair,
  );
  return first.confidence > Math.max(0.85, second.confidence + 0.08)
    ? {...second, text: withFirstLatin(withFirstKanji(text, first.text), first.text)}
    : {...second, text};
}

export async function readKana(tesseract: Tesseract, page: Bitmap, line: Line): Promise<Words> {
  let best: Words = {text: '', confidence: 0};
  for (const [tried, stretch] of STRETCHES.entries()) {
    if (best.confidence >= GOOD_ENOUGH || (tried > 1 && best.confidence < HOPELESS)) {
      break;
    }
    const read = await tesseract.recognise(lineImage(page, line.frame, stretch));
    best = read.confidence > best.confidence ? read : best;
  }
  return mergeReadings(line, best);
}
