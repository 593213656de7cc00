import {type Figure, nonZero} from '../../../figure';
import {formatYen, shareFloor, sumBy} from '../../../money';
import {type Text, text} from '../../../text';
import {type ByRate, byRate, type Rate, RATES, taxFraction, taxWithin} from '../rates';

/** A row of a schedule: one figure for each rate, and 合計. */
export type Columns = ByRate<Figure> & {total: Figure};
export type Working = Pick<Figure, 'amountYen' | 'how' | 'parts' | 'origin'>;

export function yenOf(figure: Working): string {
  return formatYen(figure.amountYen);
}

/** What a step means, then its arithmetic. */
export function explain(meaning: Text, formula: string): Text {
  return text(`${meaning.ja}。${formula}`, `${meaning.en}: ${formula}`);
}

/** As `explain`, for a step that drops what is under `unitYen`. */
export function explainFloor(meaning: Text, formula: string, unitYen: 1 | 100 | 1000 = 1): Text {
  const {ja, en} = explain(meaning, formula);
  const unit = {1: '1円', 100: '100円', 1000: '1,000円'}[unitYen];
  return text(
    `${ja}（${unit}未満切捨て）`,
    `${en}, rounded down${unitYen === 1 ? '' : ` to ${formatYen(unitYen)}`}`,
  );
}

/** `added` less `taken`. The formula and the parts leave out whatever is zero. */
export function balance(
  added: Figure[],
  taken: Figure[] = [],
): {amountYen: number; formula: string; parts: Figure[]} {
  const plus = nonZero(...added);
  const minus = nonZero(...taken);
  return {
    amountYen: sumBy(plus, each => each.amountYen) - sumBy(minus, each => each.amountYen),
    formula: [plus.map(yenOf).join(' + ') || formatYen(0), ...minus.map(yenOf)].join(' − '),
    parts: [...plus, ...minus],
  };
}

export function netOf(meaning: Text, added: Figure[], taken: Figure[] = []): Working {
  const {amountYen, formula, parts} = balance(added, taken);
  return {amountYen, how: explain(meaning, formula), parts};
}

/** As `netOf`, for a box that shows 0 in place of a negative amount. */
export function excessOf(meaning: Text, added: Figure[], taken: Figure[]): Working {
  const {amountYen, formula, parts} = balance(added, taken);
  const how = explain(meaning, formula);
  return amountYen < 0
    ? {amountYen: 0, how: text(`${how.ja}（マイナスは0円）`, `${how.en}, but not below ¥0`), parts}
    : {amountYen, how, parts};
}

export function columns(label: Text, work: (rate: Rate) => Working, law?: string): Columns {
  const figures = byRate((rate): Figure => ({
    ...work(rate),
    label: text(`${label.ja}・${rate.name.ja}`, `${label.en} (${rate.name.en})`),
    law,
  }));
  const used = nonZero(...RATES.map(rate => figures[rate.key]));
  // Most filers deal at one rate. Their total then explains itself, with no level to tap through.
  const total =
    used.length > 1
      ? netOf(text('税率ごとの金額の合計です', 'The sum over the rates'), used)
      : (used[0] ?? Object.values(figures).find(each => each.parts?.length) ?? figures.standard);
  return {...figures, total: {...total, label, law}};
}

/** The national tax inside a tax-inclusive figure. */
export function taxInside(meaning: Text, inclusive: Figure, rate: Rate): Working {
  return {
    amountYen: taxWithin(inclusive.amountYen, rate),
    how: explainFloor(meaning, `${yenOf(inclusive)} × ${taxFraction(rate)}`),
    parts: nonZero(inclusive),
  };
}

/** A fraction of `gross` less the same of `returns`. The NTA's guides round each down by itself. */
export function lessReturns(
  meaning: Text,
  [gross, returns]: [Figure, Figure],
  fraction: string,
  apply: (yen: number) => number,
): Working {
  const terms = [gross, ...nonZero(returns)].map(each => `${yenOf(each)} × ${fraction}`);
  return {
    amountYen: apply(gross.amountYen) - apply(returns.amountYen),
    how: explainFloor(meaning, terms.join(' − ')),
    parts: nonZero(gross, returns),
  };
}

export function percentOf(meaning: Text, whole: Figure, percent: number): Working {
  return {
    amountYen: shareFloor(whole.amountYen, percent, 100),
    how: explainFloor(meaning, `${yenOf(whole)} × ${percent}%`),
    parts: nonZero(whole),
  };
}
