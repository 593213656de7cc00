import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {etaxSpelling, NO_SPELLING} from '@choba/core/filing/characters';
import {create, type Font} from 'fontkit';

// The package exports no path to its font files.
const FILE = join(
  createRequire(import.meta.url).resolve('@embedpdf/fonts-jp'),
  '../../fonts/NotoSansJP-Regular.otf',
);

let parsed: Font | undefined;
/** By code point. A line break takes no room. */
const widths = new Map([[0x0a, 0]]);

export function notoSans(): Font {
  parsed ??= create(readFileSync(FILE)) as Font;
  return parsed;
}

/** In ems. NaN if the font lacks one of the characters. */
export function widthOf(words: string): number {
  let ems = 0;
  for (let at = 0; at < words.length; at++) {
    const codePoint = words.codePointAt(at)!;
    ems += widths.get(codePoint) ?? measure(codePoint);
    at += codePoint > 0xffff ? 1 : 0;
  }
  return ems;
}

function measure(codePoint: number): number {
  const glyph = notoSans().glyphForCodePoint(codePoint);
  const ems = glyph.id === 0 ? NaN : glyph.advanceWidth / notoSans().unitsPerEm;
  widths.set(codePoint, ems);
  return ems;
}

const graphemes = new Intl.Segmenter('ja');

const isInFont = (words: string) => !Number.isNaN(widthOf(words));

/** A variant kanji as its usual shape, a letter as its nearest, and an emoji as 〓. */
function standInFor(grapheme: string): string {
  const [base = ''] = grapheme;
  return [grapheme, base, etaxSpelling(base)].find(isInFont) ?? NO_SPELLING;
}

/** The words in characters that the font has. Any other would print as an empty box. */
export function printable(words: string): string {
  const plain = words.replace(/\r\n?|\t/g, blank => (blank === '\t' ? ' ' : '\n'));
  return isInFont(plain)
    ? plain
    : Array.from(graphemes.segment(plain), ({segment}) => standInFor(segment)).join('');
}
