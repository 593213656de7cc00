import {setImmediate} from 'node:timers/promises';
import {sumBy} from '@choba/core/money';
import {LINE_HEIGHT, wrap} from '../pdf/fitText';
import {printable} from '../pdf/font';
import type {Pdf} from '../pdf/pdf';
import {RULES, type Sheet, type TextStyle} from '../pdf/sheet';
import {eraYearWords} from '../pdf/wording';
import type {FormSource} from '../source';

/** `width` is in points. The one column without it takes the rest, and its text runs on in lines. */
export type BookColumn<Key> = {
  key: Key;
  heading: string;
  width?: number;
  align?: TextStyle['align'];
};

export type BookRow<Key extends string> = {
  cells: Partial<Record<Key, string>>;
  /** `joined` has no rule above it, and `total` is shaded. */
  look?: 'joined' | 'total';
  /** What heads the next page if this row ends one. */
  carried?: Partial<Record<Key, string>>;
};

export type BookPage<Key extends string> = {
  title: string;
  columns: readonly BookColumn<Key>[];
  rows: (BookRow<Key> & {height: number})[];
};

const BODY = {x: 36, y: 76, w: 529, h: 724};
const HEADING_HEIGHT = 16;
const TEXT_SIZE = 7.5;
const PAD = 2.5;

/** The columns with their left edges. */
function placed<Key>(columns: readonly BookColumn<Key>[]) {
  const rest = BODY.w - sumBy(columns, column => column.width ?? 0);
  let edge = BODY.x;
  return columns.map(({key, heading, width: w = rest, align}) => {
    edge += w;
    return {key, heading, x: edge - w, w, style: {size: TEXT_SIZE, pad: PAD, align}};
  });
}

/** Fills as many pages as the rows need, and at least one. */
export function* paginate<Key extends string>(
  title: string,
  columns: readonly BookColumn<Key>[],
  rows: Iterable<BookRow<Key>>,
): Generator<BookPage<Key>> {
  const running = placed(columns)[columns.findIndex(column => !column.width)]!;
  const ems = (running.w - 2 * PAD) / TEXT_SIZE;
  function measured({cells, look, carried}: BookRow<Key>) {
    const lines = wrap(printable(cells[running.key] ?? '').replace(/\n+/g, ' '), ems);
    const count = Math.max(
      lines.length,
      columns.some(({key}) => cells[key]?.includes('\n')) ? 2 : 1,
    );
    const height = count * TEXT_SIZE * LINE_HEIGHT + 5;
    return {cells: {...cells, [running.key]: lines.join('\n')}, look, carried, height};
  }
  let page: BookPage<Key> = {title, columns, rows: []};
  let used = 0;
  for (const given of rows) {
    const row = measured(given);
    if (used + row.height > BODY.h) {
      yield page;
      const carried = page.rows.at(-1)?.carried;
      page = {title, columns, rows: carried ? [measured({cells: carried})] : []};
      used = sumBy(page.rows, each => each.height);
    }
    page.rows.push(row);
    used += row.height;
  }
  yield page;
}

function drawTable(sheet: Sheet, page: BookPage<string>): void {
  const columns = placed(page.columns);
  const top = BODY.y - HEADING_HEIGHT;
  sheet.shade({...BODY, y: top, h: HEADING_HEIGHT});
  let y = BODY.y;
  for (const {cells, look, height: h} of page.rows) {
    if (look === 'total') {
      sheet.shade({...BODY, y, h});
    }
    if (look !== 'joined') {
      sheet.line(BODY.x, y, BODY.x + BODY.w, y, RULES.hair);
    }
    for (const {key, x, w, style} of columns) {
      sheet.text(cells[key] ?? '', {x, y, w, h}, style);
    }
    y += h;
  }
  for (const {heading, x, w} of columns) {
    sheet.text(heading, {x, y: top, w, h: HEADING_HEIGHT}, {size: TEXT_SIZE, align: 'center'});
    sheet.line(x, top, x, y, RULES.hair);
  }
  sheet.frame({...BODY, y: top, h: y - top});
}

/** Other requests are served between one page and the next. */
export async function collectPages<Page>(pages: Iterable<Page>): Promise<Page[]> {
  const all = [];
  for (const page of pages) {
    all.push(page);
    await setImmediate();
  }
  return all;
}

export async function drawPages(
  pdf: Pdf,
  {taxYear, taxpayer}: FormSource,
  pages: readonly BookPage<string>[],
): Promise<void> {
  const owner = `${eraYearWords(taxYear)}分　${taxpayer.tradeName} ${taxpayer.name}`;
  const foot = {...BODY, y: BODY.y + BODY.h + 6, h: 12};
  for (const [n, page] of pages.entries()) {
    const sheet = pdf.page();
    sheet.text(page.title, {x: BODY.x, y: 34, w: 300, h: 22}, {size: 14, pad: 0});
    sheet.text(owner, {x: BODY.x + 310, y: 36, w: BODY.w - 310, h: 22}, {align: 'right', pad: 0});
    drawTable(sheet, page);
    sheet.text('税込経理　単位：円', foot, {size: 7, ink: 'faint', pad: 0});
    sheet.text(`${n + 1} / ${pages.length}`, foot, {align: 'center'});
    await setImmediate();
  }
}
