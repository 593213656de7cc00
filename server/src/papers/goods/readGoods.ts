import type {Goods} from '@choba/core/documents/paperReading';
import {shareFloor, sumBy} from '@choba/core/money';
import {text} from '@choba/core/text';
import {type Amount, amountsIn} from '../../reading/fields/amounts';
import type {TextLayer} from '../../reading/text/textLayer';
import {isExact} from '../fields';
import {type Bought, boughtLines, priceOf} from './boughtLines';

type Basket = {
  goods: Goods[];
  /** Whether the lines come to the receipt's total. */
  addsUp: boolean;
  /** Whether some are marked, and no mark can have been missed. */
  marksAreSure: boolean;
};

/** What the printed prices came to after any discount on the whole, and whether tax went on top. */
type Pricing = {netYen: number; addsTax: boolean};

export const LINES_DO_NOT_ADD_UP = text(
  '読み取った品目の合計がレシートの合計と合いません。金額を確かめてください',
  'The lines as read do not come to the total of the receipt. Check their amounts',
);

/** セルフメディケーション税制, of which a picture's first reading keeps only the kanji. */
const SCHEME = /セルフメディ|メディケーション|税制/;
/** ※ and * come last, since they also just start a footnote. */
const MARKS = [/[★☆◆◇●○◎■□▲△▼♦♥♪#+]|\(セ\)|\[セ\]/, /[*※]/];
const REDUCED_RATE_MARK = /[*※]|軽(?!\p{L})/u;
/** The first row under the goods, or if that is illegible, one of those that follow it. */
const RECKONING = /[小合] ?計|^\P{L}*計\t|買上げ?[計金]|total|[内外]税|消費税|%.{0,3}対象/iu;

function markedLines(bought: readonly Bought[], legend: string, subtotal?: Amount): Bought[] {
  const [named] = MARKS.flatMap(mark => mark.exec(legend) ?? []);
  // A picture often loses the legend's own mark, and most tills use a star.
  const bearing = bought.filter(({print}) =>
    named ? print.includes(named) : legend && /[★☆]/.test(print),
  );
  if (bearing.length > 0 || !subtotal) {
    return bearing;
  }
  // Instead of marking them, a till may list the qualifying lines together over their own subtotal.
  const above = bought.filter(({row}) => row < subtotal.row);
  return above.map((_, n) => above.slice(n)).find(run => priceOf(run) === subtotal.yen) ?? [];
}

/** Undefined if no reckoning leads from the prices to the total. */
function pricingOf(sumYen: number, discountYen: number, totalYen: number): Pricing | undefined {
  const isWithTax = (netYen: number) =>
    totalYen >= shareFloor(netYen, 108, 100) - 1 && totalYen <= shareFloor(netYen, 110, 100) + 1;
  const netYen = [sumYen - discountYen, sumYen].find(yen => yen === totalYen || isWithTax(yen));
  return netYen ? {netYen, addsTax: netYen !== totalYen} : undefined;
}

function costed(bought: Bought[], marked: Bought[], {netYen, addsTax}: Pricing): Goods[] {
  const percentOf = (line: Bought) => {
    // Medicine is never at the reduced rate.
    const isReduced = !marked.includes(line) && REDUCED_RATE_MARK.test(line.print);
    return addsTax ? (isReduced ? 108 : 110) : 100;
  };
  const costOf = (lines: readonly Bought[]) =>
    shareFloor(
      sumBy(lines, line => line.priceYen * percentOf(line)),
      netYen,
      priceOf(bought) * 100,
    );
  // Rounding the running sum, marked lines first, keeps their total right to the yen.
  const inTurn = [...new Set([...marked, ...bought])];
  return bought
    .map(line => {
      const before = inTurn.slice(0, inTurn.indexOf(line));
      const amountYen = costOf([...before, line]) - costOf(before);
      return {name: line.name, amountYen, marked: marked.includes(line)};
    })
    .filter(({amountYen}) => amountYen > 0);
}

/** A till receipt's lines, each at what it really cost. The receipt's own legend names the mark. */
export async function readGoods(layer: TextLayer, totalYen: number | null): Promise<Basket> {
  const texts = layer.rows.map(row => row.text);
  const lastInRow = [...new Map(amountsIn(texts).map(amount => [amount.row, amount])).values()];
  const subtotal = lastInRow.find(({row, isMarked}) => isMarked && SCHEME.test(texts[row]!));
  const amounts = lastInRow.filter(amount => amount !== subtotal);
  const firstPriced = amounts.find(({isMarked}) => isMarked)?.row ?? 0;
  const end = [...texts, '合計'].findIndex(
    (words, row) => row >= firstPriced && RECKONING.test(words) && !SCHEME.test(words),
  );
  const bought = await boughtLines(
    layer,
    amounts.filter(({row}) => row < end),
  );
  const marked = markedLines(bought, texts.filter(words => SCHEME.test(words)).join(), subtotal);

  const discounts = amounts.filter(({row, role}) => row > end && role === 'discount');
  const pricing = pricingOf(
    priceOf(bought),
    sumBy(discounts, ({yen}) => yen),
    totalYen ?? 0,
  );
  const guess = {netYen: priceOf(bought), addsTax: /外税|税抜/.test(texts.join())};
  const goods = costed(bought, marked, pricing ?? guess);

  const claimYen = sumBy(goods, line => (line.marked ? line.amountYen : 0));
  const isComplete = subtotal ? [priceOf(marked), claimYen].includes(subtotal.yen) : isExact(layer);
  return {goods, addsUp: pricing !== undefined, marksAreSure: claimYen > 0 && isComplete};
}
