import {MAX_YEN} from '@choba/core/money';
import {intoRows, leftOf, rightOf} from '../../reading/text/frames';
import {type Area, isWithin, partOf, type Print, type Sheet} from '../sheet';

const DIGITS = /\d{1,3}(?: ?[,.] ?\d{3})+|\d+/g;
/** Numbers that are part of the form's own wording: 16歳未満, 1回目. */
const OF_A_LABEL = /^ ?(回|.?未満|歳)/;
const MAX_LINE_LENGTH = 120;
const MOST_IN_A_BOX = 20;

/** Every run of digits on the sheet, each with its own place. */
export function digitsOn(sheet: Sheet): Print[] {
  return sheet
    .flat()
    .filter(({text}) => text.length <= MAX_LINE_LENGTH)
    .flatMap(print =>
      Array.from(print.text.matchAll(DIGITS))
        .filter(({0: found, index}) => !OF_A_LABEL.test(print.text.slice(index + found.length)))
        .map(({0: found, index}) => partOf(print, index, index + found.length)),
    );
}

/** The edges of two groups of digits can be found, and read, as a short line of their own. */
function isEcho({text, frame, line}: Print, runs: readonly Print[]): boolean {
  const covers = (other: Print) =>
    Math.min(rightOf(frame), rightOf(other.frame)) - Math.max(leftOf(frame), leftOf(other.frame));
  return (
    text.length < 3 && runs.filter(other => other.line !== line && covers(other) > 0).length > 1
  );
}

/** Many slips part the thousands by a dotted rule instead of a comma, and so print 5 200 000. */
function amountOf(runs: readonly Print[]): number {
  const numbers = runs
    .filter(run => run === runs[0] || !isEcho(run, runs))
    .map(({text}) => text.replace(/\D/g, ''))
    .join(' ')
    .match(/\d+(?: (?:\d{3})+(?!\d))*/g)!;
  // A speck, or the small 内, 千 or 円 of a box, can be read as a digit beside the amount.
  return Math.max(...numbers.map(number => Number(number.replaceAll(' ', ''))));
}

/** The amounts in one box, from the top. An inner figure (内書) stands over the main one. */
export function amountsWithin(digits: readonly Print[], box: Area): number[] {
  const inside = digits.filter(({frame}) => isWithin(frame, box)).slice(0, MOST_IN_A_BOX);
  const amounts = intoRows(inside, ({frame}) => frame).map(amountOf);
  const real = amounts.filter(yen => yen >= 10 && yen <= MAX_YEN);
  return real.length === 0 && amounts.includes(0) ? [0] : real;
}
