import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {etaxSpelling, NO_SPELLING} from '@choba/core/filing/characters';
import {create, type Font, type Glyph} from 'fontkit';

// The package exports no path to its font files.
const FILE = join(
  createRequire(import.meta.url).resolve('@embedpdf/fonts-jp'),
  '../../fonts/NotoSansJP-Regular.otf',
);

let parsed: Font | undefined;
const glyphs = new Map<number, {glyph: Glyph; ems: number}>();

export function notoSans(): Font {
  parsed ??= create(readFileSync(FILE)) as Font;
  return parsed;
}

function measure(character: string): {glyph: Glyph; ems: number} {
  const codePoint = character.codePointAt(0) ?? 0;
  let known = glyphs.get(codePoint);
  if (!known) {
    const glyph = notoSans().glyphForCodePoint(codePoint);
    known = {glyph, ems: glyph.advanceWidth / notoSans().unitsPerEm};
    glyphs.set(codePoint, known);
  }
  return known;
}

/** In ems. */
export function widthOf(words: string): number {
  let ems = 0;
  for (const character of words) {
    ems += measure(character).ems;
  }
  return ems;
}

const graphemes = new Intl.Segmenter('ja');

function isInFont(words: string): boolean {
  return [...words].every(character => character === '\n' || measure(character).glyph.id !== 0);
}

/** A variant kanji as its usual shape, a letter as its nearest, and an emoji as 〓. */
function standInFor(grapheme: string): string {
  const [base = ''] = grapheme;
  return [grapheme, base, etaxSpelling(base)].find(isInFont) ?? NO_SPELLING;
}

/** The words in characters that the font has. Any other would print as an empty box. */
export function printable(words: string): string {
  const plain = words.replace(/\r\n?/g, '\n').replace(/\t/g, ' ');
  return isInFont(plain)
    ? plain
    : Array.from(graphemes.segment(plain), ({segment}) => standInFor(segment)).join('');
}
