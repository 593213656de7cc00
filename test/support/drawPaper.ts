import {createRequire} from 'node:module';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {openPdf} from '@choba/server/reading/pdf/pdfium';
import {renderPdfPage} from '@choba/server/reading/pdf/pdfPage';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

type PaperOptions = {
  /** In points. The default is a till roll that holds 22 full-width characters. */
  width?: number;
  paperColour?: string;
  fontFile?: string;
  password?: string;
};

const NOTO = join(
  createRequire(import.meta.url).resolve('@embedpdf/fonts-jp'),
  '../../fonts/NotoSansJP-Regular.otf',
);
const MARGIN = 14;
const FONT_SIZE = 10;
const ROW_HEIGHT = 15;

const heightOf = (row: string) => (row.startsWith('#') ? 2 : 1) * ROW_HEIGHT;

function drawRow(pdf: PDFKit.PDFDocument, row: string, top: number) {
  const [, style, words = ''] = /^([#^=]?)(.*)$/.exec(row)!;
  const stretch = style === '=' ? 2 : 1;
  const room = pdf.page.width - 2 * MARGIN;
  const cells = words.split('|');
  pdf.fontSize(style === '#' ? 1.8 * FONT_SIZE : FONT_SIZE);
  cells.forEach((cell, n) => {
    const share = style === '#' || style === '^' ? 0.5 : n && n / (cells.length - 1);
    const left = MARGIN + share * (room - stretch * pdf.widthOfString(cell));
    pdf
      .save()
      .translate(left, top)
      .scale(stretch, 1)
      .text(cell, 0, 0, {lineBreak: false})
      .restore();
  });
}

/**
 * Sets `paper` as a PDF that holds its text. A bar parts the cells of a row, which are spread from
 * edge to edge. A row that starts with # is large, with ^ centred, and with = double-width.
 * A form feed starts a new page.
 */
export function drawPdf(paper: string, options: PaperOptions = {}): Promise<Buffer> {
  const {width = 250, fontFile = NOTO, password} = options;
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: fontFile,
    userPassword: password,
    info: {CreationDate: new Date(0)},
  });
  for (const page of paper.split('\f')) {
    const rows = page.trim().split(/\n */);
    const height = rows.reduce((sum, row) => sum + heightOf(row), 2 * MARGIN);
    pdf.addPage({size: [width, height], margin: 0});
    let top = MARGIN;
    for (const row of rows) {
      drawRow(pdf, row, top);
      top += heightOf(row);
    }
  }
  pdf.end();
  return buffer(pdf);
}

/** The first page of any PDF as a JPEG that is `width` pixels across. */
export async function photograph(
  pdf: Buffer,
  width: number,
  paperColour = 'white',
): Promise<Buffer> {
  const {data, ...size} = renderPdfPage(await openPdf(pdf), 0);
  const paper = {create: {width: 1, height: 1, channels: 3, background: paperColour}} as const;
  return sharp(data, {raw: {...size, channels: 1}})
    .resize(width)
    .composite([{input: paper, tile: true, blend: 'multiply'}])
    .jpeg()
    .toBuffer();
}

/** `paper`, written as for `drawPdf`, as a JPEG. */
export async function drawPhoto(paper: string, options: PaperOptions = {}): Promise<Buffer> {
  return photograph(await drawPdf(paper, options), 3 * (options.width ?? 250), options.paperColour);
}

/** A PDF that holds only a picture, as a scanner saves it. */
export function scannedPdf(jpeg: Buffer): Promise<Buffer> {
  const pdf = new PDFDocument({size: 'A5', margin: 0, info: {CreationDate: new Date(0)}});
  pdf.image(jpeg, 0, 0, {fit: [pdf.page.width, pdf.page.height]}).end();
  return buffer(pdf);
}

/** A stationer's receipt for ¥1,100 at 10%, to pass to `drawPhoto` or `drawPdf`. */
export function stationeryReceipt(date = '2026-03-05'): string {
  const [year, month, day] = date.split('-').map(Number);
  return `
    #あおぞら文具店
    ^東京都杉並区高円寺北9-1-2
    ^TEL 03-5550-0123
    登録番号 T7123456789012
    ${year}年${month}月${day}日 14:05
    ^領収書
    コピー用紙 A4|¥660
    ボールペン|¥440
    小計|¥1,100
    =合計|¥1,100
    (10%対象|¥1,100)
    (内消費税等|¥100)
    お預り|¥2,000
    お釣り|¥900`;
}
