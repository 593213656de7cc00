import {isoDate} from '@choba/core/dates';
import type {Columns} from '@choba/core/tax/consumption/forms/columns';
import {type Elements, ref} from '../../etax/elements';
import {type Line, type LineNumber, type Lines, linesPart, rowsIn} from '../../numberedLines';
import {tagAfter} from '../../etax/tags';
import {blank, caption, centred, entry, label, spread, struck} from '../../pdf/cells';
import {noted, topped} from '../../pdf/headings';
import {across, down, gap, heavy, type Share} from '../../pdf/layout';
import type {Part, Sheet} from '../../pdf/sheet';
import {eraDateWords} from '../../pdf/wording';
import type {FormSource} from '../../source';
import {type Amount, signedAmount} from '../signedAmount';

/** 納税者等部, which every 付表 begins with. */
export function scheduleHead(tag: string): Elements {
  return {
    [tag]: {
      [tagAfter(tag, 1)]: {
        [tagAfter(tag, 2)]: ref('KAZEI_KIKAN_FROM'),
        [tagAfter(tag, 3)]: ref('KAZEI_KIKAN_TO'),
      },
      [tagAfter(tag, 4)]: ref('NOZEISHA_NM'),
    },
  };
}

/** Columns A, B and C, under the three tags after `tag`. */
export function rateElements(tag: string, row: Columns | undefined): Elements {
  return {
    [tagAfter(tag, 1)]: row?.reduced.amountYen,
    [tagAfter(tag, 2)]: row?.standard.amountYen,
    [tagAfter(tag, 3)]: row?.total.amountYen,
  };
}

export function figureCell(figure: Amount | undefined): Part {
  return signedAmount(figure?.amountYen ?? 0);
}

const carried = (to: string) => to && `※${to}欄へ`;

/** `carriedTo` names the box that takes column C, such as 第一表の④. */
export function rateLine(
  number: LineNumber,
  name: Line['name'],
  tag: string,
  row: Columns | undefined,
  carriedTo: string = '',
): Line {
  const total = noted(carried(carriedTo), figureCell(row?.total));
  return {
    number,
    name,
    tag,
    amountTag: tagAfter(tag, 3),
    content: rateElements(tag, row),
    cells: across(figureCell(row?.reduced), figureCell(row?.standard), total),
  };
}

/** A line that has only column C. */
export function totalLine(
  number: LineNumber,
  name: string,
  tag: string,
  figure: Amount | undefined,
  carriedTo: string = '',
): Line {
  const total = noted(carried(carriedTo), figureCell(figure));
  return {number, name, tag, content: figure?.amountYen, cells: across(struck, struck, total)};
}

export function unusedLine(number: LineNumber, name: string, reducedRate: Part = blank): Line {
  return {number, name, cells: across(reducedRate, blank, blank)};
}

/** `cellsWidth` is that of the three columns together, in points. */
export function rateTable(corner: string, lines: Lines, cellsWidth: number): Part {
  const rates = ['税率6.24%適用分\nA', '税率7.8%適用分\nB', '合計 C\n（A＋B）'];
  const headings: Part = (sheet, area) =>
    across(
      [area.w - cellsWidth, label(corner, {size: 8})],
      [cellsWidth, across(...rates.map(rate => label(rate, {size: 8})))],
    )(sheet, area);
  return heavy(topped(24, headings, linesPart(lines, {number: 19, cells: cellsWidth})));
}

export function sectionHeading(words: string): Share {
  return [0.7, down([5, caption(words, {size: 8.5, valign: 'bottom', pad: 0})], gap)];
}

/** One of several tables on a page, with its share of the height. */
export function section(title: string, corner: string, lines: Lines, cellsWidth: number): Share[] {
  return [sectionHeading(title), [rowsIn(lines) + 0.95, rateTable(corner, lines, cellsWidth)]];
}

export function periodWords(taxYear: number): string {
  return `${eraDateWords(isoDate(taxYear, 1, 1))} ～ ${eraDateWords(isoDate(taxYear, 12, 31))}`;
}

export type ScheduleTitle = {style: string; title: string; kind: '一般' | '簡易' | '特別'};

export function drawScheduleHead(
  sheet: Sheet,
  {taxYear, taxpayer}: FormSource,
  {style, title, kind}: ScheduleTitle,
): void {
  const filer = across(
    [60, spread('課税期間', {pad: 8})],
    [165, centred(periodWords(taxYear))],
    [66, spread('氏名又は名称')],
    [154, entry(taxpayer.name, {size: 10, pad: 4})],
  );
  sheet.place(45, 28, 200, 12, caption(style, {pad: 0}));
  sheet.place(45, 42, 450, 30, caption(title, {size: 10.5, pad: 0}));
  sheet.place(502, 48, 44, 18, spread(kind, {size: 9, pad: 9}));
  sheet.place(105, 76, 445, 28, heavy(filer));
  sheet.place(
    45,
    802,
    400,
    10,
    caption('注意　金額の計算においては、1円未満の端数を切り捨てる。', {size: 6.5}),
  );
}
