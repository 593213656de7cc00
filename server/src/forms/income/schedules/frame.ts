import {amount, boxNumber, caption, entry, label} from '../../pdf/cells';
import {across, down, gap, heavy, shaded} from '../../pdf/layout';
import type {Pdf} from '../../pdf/pdf';
import type {Part} from '../../pdf/sheet';
import {eraYearWords} from '../../pdf/wording';
import type {FormSource} from '../../source';

/** A part that runs across the page, with its height in points. */
export type Strip = readonly [height: number, part: Part];

const LEFT = 40;
const WIDTH = 515;

/** A page headed by the year, the title and the taxpayer, with the strips one under another. */
export function drawSchedule(
  pdf: Pdf,
  {taxYear, taxpayer}: FormSource,
  title: string,
  strips: readonly Strip[],
): void {
  const sheet = pdf.page();
  const head: Strip[] = [
    [
      36,
      caption(`${eraYearWords(taxYear)}分　${title}`, {size: 14, align: 'center', valign: 'top'}),
    ],
    [
      26,
      across(
        [35, label('住所')],
        [280, entry(taxpayer.address)],
        [35, label('氏名')],
        [165, entry(taxpayer.name, {size: 10})],
      ),
    ],
  ];
  let top = 38;
  for (const [height, part] of [...head, ...strips]) {
    sheet.place(LEFT, top, WIDTH, height, part);
    top += height;
  }
}

export function sectionTitle(words: string): Strip {
  return [28, down([6, caption(words, {size: 10, valign: 'bottom', pad: 0})], gap)];
}

export function note(words: string): Strip {
  return [18, caption(words, {size: 7, ink: 'faint', pad: 0})];
}

export function heading(words: string): Part {
  return shaded(label(words, {size: 7}));
}

export type Step = readonly [words: string, number: number | string, value: number | string];

/** A sum set out a step to a row. The last step is its result. */
export function working(steps: readonly Step[], rowHeight: number = 22): Strip {
  const rows = steps.map(([words, number, value], n) => {
    const box =
      typeof value === 'number'
        ? amount(value, {evenZero: true})
        : entry(value, {size: 9.5, align: 'right', pad: 3});
    return across(
      [365, label(words, {align: 'left', pad: 6, size: 8})],
      [24, boxNumber(number)],
      [126, n === steps.length - 1 ? heavy(box) : box],
    );
  });
  return [rows.length * rowHeight, down(...rows)];
}

/** A row under a table that ends in one amount `width` wide for each of `amounts`. */
export function totalRow(words: string, width: number, ...amounts: number[]): Strip {
  return [
    19,
    across(
      [WIDTH - width * amounts.length, label(words)],
      [width * amounts.length, across(...amounts.map(yen => amount(yen)))],
    ),
  ];
}
