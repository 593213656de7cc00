import {caption} from './cells';
import {across, boxed, down, layered, padded} from './layout';
import {inset, type Part} from './sheet';

/** `top` takes that many points, and `rest` what is left. */
export function topped(points: number, top: Part, rest: Part): Part {
  return (sheet, area) => down([points, top], [area.h - points, rest])(sheet, area);
}

/** `left` takes that many points, and `rest` what is left. */
export function flanked(points: number, left: Part, rest: Part): Part {
  return (sheet, area) => across([points, left], [area.w - points, rest])(sheet, area);
}

export function titled(title: string, part: Part): Part {
  return topped(14, caption(title, {size: 9, pad: 0}), part);
}

/** A box's printed name, spread over its width. A line that is a formula or a note is centred. */
export function boxName(words: string, size: number = 7.5): Part {
  const lines = words
    .split('\n')
    .map(line =>
      /^[（〔※]/.test(line)
        ? caption(line, {size: size - 1, align: 'center'})
        : caption(line, {size, align: 'spread', pad: 3}),
    );
  return boxed((sheet, area) => {
    const spare = Math.max(1, area.h - lines.length * (size + 2.5));
    down(...lines)(sheet, inset(area, 0, spare / 2));
  });
}

/** Small print in the top left corner of a box. */
export function noted(note: string, part: Part): Part {
  return layered(part, padded(0, 0.5, caption(note, {size: 5.5, valign: 'top'})));
}
