import {groupDigits} from '@choba/core/money';
import type {MyNumber} from '../taxpayer';
import {across, boxed, down, gap, layered, padded} from './layout';
import {inset, type Part, RULES, type TextStyle} from './sheet';

/** Text with no box round it. */
export function caption(words: string, style?: TextStyle): Part {
  return (sheet, area) => sheet.text(words, area, style);
}

/** A ruled box with nothing in it. */
export const blank: Part = boxed(gap);

/** A box that is never filled in. */
export const struck: Part = boxed((sheet, {x, y, w, h}) =>
  sheet.line(x, y + h, x + w, y, RULES.hair),
);

/** The form's own printed words, centred. `\n` breaks a line. */
export function label(words: string, style?: TextStyle): Part {
  return boxed(caption(words, {size: 7.5, align: 'center', pad: 1.5, ...style}));
}

/** The same, spread over the width of the box (均等割付). */
export function spread(words: string, style?: TextStyle): Part {
  return label(words, {align: 'spread', pad: 3.5, ...style});
}

const UPRIGHT_FORMS: Readonly<Record<string, string>> = {
  '（': '︵',
  '）': '︶',
  ー: '｜',
  '、': '︑',
  '。': '︒',
};

/** 縦書き with no box, spread down the area. `\n` starts another column, to the right. */
export function uprightCaption(words: string, size: number = 8): Part {
  const letter = (each: string) =>
    caption(UPRIGHT_FORMS[each] ?? each, {size, align: 'center', pad: 0});
  return padded(
    1,
    1.5,
    across(...words.split('\n').map(line => down(...Array.from(line, letter)))),
  );
}

export function upright(words: string, size?: number): Part {
  return boxed(uprightCaption(words, size));
}

/** A number or kana in a circle, with no box. */
export function circledNumber(number: number | string): Part {
  return (sheet, area) => {
    const size = Math.min(9.5, area.w - 1, area.h - 1.5);
    const circle = inset(area, (area.w - size) / 2, (area.h - size) / 2);
    sheet.oval(circle);
    sheet.text(String(number), circle, {size: size * 0.68, align: 'center', pad: 0.8});
  };
}

export function boxNumber(number: number | string): Part {
  return boxed(circledNumber(number));
}

/** What the filer filled in. */
export function entry(words: string | number | false | null | undefined, style?: TextStyle): Part {
  return boxed(caption(String(words || ''), {size: 8.5, ink: 'entry', ...style}));
}

/** A short entry in the middle of its box: a code, a count, part of a date. */
export function centred(
  words: string | number | false | null | undefined,
  style?: TextStyle,
): Part {
  return entry(words, {align: 'center', pad: 1, ...style});
}

/** 1,234, or △1,234 for a loss. */
export function printedYen(yen: number): string {
  return `${yen < 0 ? '△' : ''}${groupDigits(Math.abs(yen))}`;
}

/** Blank at 0, as in the e-Tax data, unless `evenZero`. */
export function amount(
  yen: number | null | undefined,
  {evenZero, ...style}: TextStyle & {evenZero?: boolean} = {},
): Part {
  const shown = yen || (evenZero && yen === 0) ? printedYen(yen) : '';
  return entry(shown, {size: 9.5, align: 'right', pad: 3, ...style});
}

/** Shows only that the number is held. No PDF prints a My Number. */
export function maskedNumber(myNumber: MyNumber | null): Part {
  return centred(myNumber && '＊＊＊＊ ＊＊＊＊ ＊＊＊＊', {size: 7});
}

/** A box that takes a ○. */
export function mark(on: boolean | undefined): Part {
  return centred(on && '○');
}

/** □ and its words, with no box round them. */
export function tickBox(on: boolean | undefined, words: string = '', size: number = 7): Part {
  return (sheet, area) => {
    const square = words ? {...area, x: area.x + 1.5, w: size + 1} : area;
    sheet.text(on ? '■' : '□', square, {
      size,
      align: 'center',
      pad: 0,
      ink: on ? 'entry' : 'print',
    });
    sheet.text(
      words,
      {...area, x: square.x + square.w, w: area.w - square.w - 1.5},
      {size, pad: 0.5},
    );
  };
}

/** One of several printed choices, ringed when chosen, with no box. */
export function choice(words: string, chosen: boolean, size: number = 7): Part {
  const ring: Part = (sheet, area) => sheet.oval(inset(area, 1), RULES.plain);
  return layered(caption(words, {size, align: 'center'}), chosen ? ring : gap);
}
