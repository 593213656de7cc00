import {dayOf, eraYearOf, type IsoDate, monthOf} from '@choba/core/dates';
import {caption, centred, label, uprightCaption} from '../../../pdf/cells';
import {across, boxed, down} from '../../../pdf/layout';
import {type Part, RULES, type Sheet} from '../../../pdf/sheet';

/** The official sheet runs to the paper's edge. Ours is a little smaller, for a printer's margins. */
const SCALE = 0.612;
const MARGIN = 13;

/** Places a part by its edges on a picture of the official sheet that is 924 wide. */
export type Placer = (left: number, top: number, right: number, bottom: number, part: Part) => void;

export function placerOn(sheet: Sheet): Placer {
  return (left, top, right, bottom, part) =>
    sheet.place(
      MARGIN + left * SCALE,
      MARGIN + top * SCALE,
      (right - left) * SCALE,
      (bottom - top) * SCALE,
      part,
    );
}

/** The code, such as G28, by which the paper form names a box. */
export function fieldCode(code: string): Part {
  return label(code, {size: 6.5, ink: 'faint', pad: 0.8});
}

/** A box with its code at the left, `width` wide on the official sheet. */
export function coded(code: string, part: Part, width: number = 35): Part {
  return (sheet, area) =>
    across([width * SCALE, fieldCode(code)], [area.w - width * SCALE, part])(sheet, area);
}

export const DATE_HEADINGS: Part = across(
  ...['元号', '年', '月', '日'].map(unit => label(unit, {size: 6})),
);

export function dateCells(date: IsoDate | null | undefined): Part {
  const reign = date && eraYearOf(date);
  const parts = reign ? [reign.era.name, reign.year, monthOf(date), dayOf(date)] : ['', '', '', ''];
  return across(...parts.map(part => centred(part)));
}

/** Stands where the official sheet has its form ID and QR code, which a copy must not carry. */
export const COPY_STAMP: Part = boxed(
  down(
    [3, caption('控', {size: 24, align: 'center'})],
    caption('確認用', {size: 8, align: 'center', valign: 'top'}),
  ),
  RULES.heavy,
);

/** 第一表, down the right-hand edge. */
export function edgeTitle(name: string): Part {
  return uprightCaption(name, 11);
}

/** 第二表 has narrower codes, which count up along its rows. */
export function narrowCoded(letter: string, number: number, part: Part): Part {
  return coded(letter + String(number).padStart(2, '0'), part, 19);
}
