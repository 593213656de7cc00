import {MAX_GOODS, MAX_GOODS_NAME} from '@choba/core/documents/paperReading';
import {sumBy} from '@choba/core/money';
import {fitWords} from '@choba/core/validation';
import type {Amount} from '../../reading/fields/amounts';
import type {Row, TextLayer} from '../../reading/text/textLayer';

/** One line of a till receipt, at its printed price less its own discount. */
export type Bought = {
  row: number;
  name: string;
  priceYen: number;
  /** All that is printed for it, marks included. */
  print: string;
};

/** A row with no name on it, such as 2個 × 単699 ¥1,398. */
const FIGURES_ONLY = /^[\P{L}個点コ単価xX]*$/u;
const UNIT_PRICE = /\d ?[個点コ]|[単@] ?¥?\d/;
const PRICE = /\s*¥? ?\d[\d,]* ?[円*※軽内外込非]?$/;
const ORNAMENTS = /^(?:[([]セ[)\]]|[^\p{L}\p{N}])+|[^\p{L}\p{N})%]$/gu;
/** The kana reading has no star, and writes one of these for it. */
const STAR_AS_KANJI = /^[大太文友女]/;

export function priceOf(lines: readonly Bought[]): number {
  return sumBy(lines, ({priceYen}) => priceYen);
}

async function wordsOf(layer: TextLayer, rows: readonly Row[]) {
  const lines = rows.flatMap(row => row.lines);
  const print = rows.map(({text}) => text).join('\t');
  const first = lines.find(
    ({text, frame}) =>
      (/\p{L}/u.test(text) || !/\d/.test(text)) && frame.width > 1.5 * frame.height,
  );
  const [read] = await layer.readKana(first ? [first] : []);
  const words = (first === lines.at(-1) ? read?.text.replace(PRICE, '') : read?.text) ?? '';
  // The first reading knows these kanji, so one that it did not see is not one.
  const hasStar = STAR_AS_KANJI.test(words) && !first?.text.startsWith(words.charAt(0));
  return {
    name: fitWords(words.slice(hasStar ? 1 : 0).replace(ORNAMENTS, ''), MAX_GOODS_NAME),
    print: hasStar ? `★${print}` : print,
  };
}

/** `prices` holds the last amount of each row above the receipt's subtotal. */
export async function boughtLines(layer: TextLayer, prices: readonly Amount[]): Promise<Bought[]> {
  const bought: Bought[] = [];
  for (const [n, {row, role, yen, isMarked}] of prices.slice(0, MAX_GOODS).entries()) {
    const {text, lines} = layer.rows[row]!;
    const last = bought.at(-1);
    // A name that is all kana is there as a line, though the first reading leaves it empty.
    const isNamed = !FIGURES_ONLY.test(text) || lines[0]?.text === '';
    const isUnderName = !isNamed && row > 0 && prices[n - 1]?.row !== row - 1;
    const isPrice = isMarked || (role !== 'unrelated' && lines.length > 1);
    if (role === 'discount' && last) {
      last.priceYen -= yen;
    } else if (isPrice && (isNamed || isUnderName || !UNIT_PRICE.test(text))) {
      const rows = layer.rows.slice(isUnderName ? row - 1 : row, row + 1);
      bought.push({row, priceYen: yen, ...(await wordsOf(layer, rows))});
    }
  }
  return bought.filter(({priceYen}) => priceYen > 0);
}
