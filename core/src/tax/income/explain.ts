import {type Figure, nonZero} from '../../figure';
import {formatYen as yen, sumBy} from '../../money';
import {type Language, type Text, text} from '../../text';

export type Heading = Pick<Figure, 'label' | 'law'>;
type Figures = readonly (Figure | null | undefined)[];

/** A longer sum is easier to read in the list of parts than in a sentence. */
const MOST_TERMS_SPELLED_OUT = 4;
const NOTHING = text('該当するものはありません。', 'Nothing applies here.');
const ALL_ZERO = text('内訳のとおり、0円になります。', 'It comes to zero, as the breakdown shows.');
const SUM_OF_PARTS = text(
  '内訳の金額をすべて足したものです。',
  'The sum of the amounts in the breakdown.',
);

export const STOPS_AT_ZERO = text('マイナスのときは0円とします。', 'It stops at zero.');
export const DOWN_TO_100 = text('100円未満は切り捨てます。', 'Rounded down to ¥100.');
export const DOWN_TO_1000 = text('1,000円未満は切り捨てます。', 'Rounded down to ¥1,000.');

export function heading(ja: string, en: string, law?: string): Heading {
  return {label: text(ja, en), law};
}

export function yenOf(figure: Figure | null | undefined): number {
  return figure?.amountYen ?? 0;
}

export function line(head: Heading, amountYen: number, how: Text, parts: Figures = []): Figure {
  return {label: head.label, amountYen, how, law: head.law, parts: parts.filter(part => !!part)};
}

/** A line of ¥0, with the reason if there is more to say than that nothing was entered. */
export function none(head: Heading, why: Text = NOTHING, parts: Figures = []): Figure {
  return line(head, 0, why, parts);
}

/** The steps of a working, one to a line. A string is a formula, the same in both languages. */
export function steps(...given: (Text | string | false | null | undefined)[]): Text {
  const kept = given.filter((step): step is Text | string => Boolean(step));
  const write = (language: Language) =>
    kept.map(step => (typeof step === 'string' ? step : step[language])).join('\n');
  return text(write('ja'), write('en'));
}

/** "Sales ¥900 − Expenses ¥200 = ¥700", a term to a line. Nothing is said of a ¥0 taken away. */
function equation(added: readonly Figure[], taken: Figures = []): Text {
  const subtracted = nonZero(...taken);
  const result = yen(sumBy(added, yenOf) - sumBy(subtracted, yenOf));
  const write = (language: Language) => {
    const term = (figure: Figure) => `${figure.label[language]} ${yen(figure.amountYen)}`;
    return [added.map(term).join('\n+ '), ...subtracted.map(term)].join('\n− ');
  };
  return added.length + subtracted.length > 1
    ? text(`${write('ja')}\n= ${result}`, `${write('en')}\n= ${result}`)
    : text(write('ja'), write('en'));
}

/** A figure of ¥0 that has parts is kept: it says why what the user entered came to nothing. */
function worthShowing(figures: Figures): Figures {
  return figures.filter(figure => yenOf(figure) !== 0 || figure?.parts?.length);
}

export function total(head: Heading, figures: Figures): Figure {
  const terms = nonZero(...figures);
  const parts = worthShowing(figures);
  if (terms.length === 0) {
    return none(head, parts.length > 0 ? ALL_ZERO : NOTHING, parts);
  }
  const how = terms.length > MOST_TERMS_SPELLED_OUT ? SUM_OF_PARTS : equation(terms);
  return line(head, sumBy(terms, yenOf), how, parts);
}

/** `from` less the rest. It may be negative. */
export function difference(head: Heading, from: Figure, taken: Figures): Figure {
  const amountYen = from.amountYen - sumBy(taken, yenOf);
  return line(head, amountYen, equation([from], taken), [from, ...worthShowing(taken)]);
}

/** `from` less the rest, not below 0. */
export function remainder(head: Heading, from: Figure, taken: Figures): Figure {
  const left = difference(head, from, taken);
  return adjusted(left, Math.max(0, left.amountYen), STOPS_AT_ZERO);
}

/** The figure after one more step, which is mentioned only if it changed the amount. */
export function adjusted(figure: Figure, amountYen: number, why: Text): Figure {
  return amountYen === figure.amountYen
    ? figure
    : {...figure, amountYen, how: steps(figure.how, why)};
}

export function capped(figure: Figure, capYen: number): Figure {
  return figure.amountYen > capYen ? adjusted(figure, capYen, atMost(capYen)) : figure;
}

function atMost(capYen: number): Text {
  return text(`上限は${yen(capYen)}です。`, `The most allowed is ${yen(capYen)}.`);
}
