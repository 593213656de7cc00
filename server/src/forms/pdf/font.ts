import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {create, type Font, type Glyph} from 'fontkit';

// The package exports no path to its font files.
const FILE = join(
  createRequire(import.meta.url).resolve('@embedpdf/fonts-jp'),
  '../../fonts/NotoSansJP-Regular.otf',
);

let parsed: Font | undefined;
const glyphs = new Map<string, Glyph>();

function notoSans(): Font {
  parsed ??= create(readFileSync(FILE)) as Font;
  return parsed;
}

function glyphOf(character: string): Glyph {
  let glyph = glyphs.get(character);
  if (!glyph) {
    glyph = notoSans().glyphForCodePoint(character.codePointAt(0) ?? 0);
    glyphs.set(character, glyph);
  }
  return glyph;
}

/** In ems. */
export function widthOf(words: string): number {
  let units = 0;
  for (const character of words) {
    units += glyphOf(character).advanceWidth;
  }
  return units / notoSans().unitsPerEm;
}

function layout(words: string) {
  const run = Array.from(words, glyphOf);
  return {
    glyphs: run,
    positions: run.map(glyph => ({
      xAdvance: glyph.advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    })),
    advanceWidth: widthOf(words) * notoSans().unitsPerEm,
  };
}

/**
 * Noto Sans JP, set one glyph to a character. Forms need no kerning or ligatures, and looking for
 * them would take most of the time of a long ledger.
 */
export function formFont(): Font {
  return Object.create(notoSans(), {layout: {value: layout}});
}
