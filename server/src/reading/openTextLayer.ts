import {acceptedMime} from './acceptedMime';
import {checkImageSize, isHeic, PDF} from './checkFile';
import type {Bitmap} from './ocr/bitmap';
import {decodeImage} from './ocr/decodeImage';
import {inTurn, together} from './ocr/inTurn';
import {layOutPage} from './ocr/layOutPage';
import type {Paddle} from './ocr/paddle';
import {readKana} from './ocr/readKana';
import {readLineAgain, readRow} from './ocr/readLine';
import type {Tesseract} from './ocr/tesseract';
import {openPdf} from './pdf/pdfium';
import {pdfRows, renderPdfPage} from './pdf/pdfPage';
import {rowOf} from './text/rows';
import type {Line, Row, TextLayer, Words} from './text/textLayer';

type Engines = {paddle(): Promise<Paddle>; tesseract(): Promise<Tesseract>};

/** Each page as the text that it holds, or else as a picture. */
async function pagesOf(bytes: Buffer): Promise<(Row[] | Bitmap)[]> {
  const mime = await acceptedMime(bytes);
  if (mime !== PDF) {
    await checkImageSize(bytes, mime);
    return [await decodeImage(bytes, isHeic(mime))];
  }
  const pdf = await openPdf(bytes);
  return Array.from({length: pdf.pageCount}, (_, n) => pdfRows(pdf, n) ?? renderPdfPage(pdf, n));
}

export async function openTextLayer(bytes: Buffer, engines: Engines): Promise<TextLayer> {
  const pictures = new Map<number, Bitmap>();

  async function readPicture(picture: Bitmap, page: number): Promise<Row[]> {
    const paddle = await engines.paddle();
    const layout = await layOutPage(paddle, picture);
    pictures.set(page, layout.page);
    const rows = await together(layout.rows, frames => readRow(paddle, layout.page, frames));
    return rows.map(lines => rowOf(lines.map(line => ({...line, page}))));
  }

  function reread(lines: readonly Line[], read: (picture: Bitmap, line: Line) => Promise<Words>) {
    return together(lines, async line => {
      const picture = pictures.get(line.page);
      return picture ? {...line, ...(await read(picture, line))} : line;
    });
  }

  const pages = await inTurn((await pagesOf(bytes)).entries(), async ([page, content]) =>
    Array.isArray(content) ? content : readPicture(content, page),
  );
  const again = async (picture: Bitmap, line: Line) =>
    readLineAgain(await engines.paddle(), picture, line);
  const withKana = async (picture: Bitmap, line: Line) =>
    readKana(await engines.tesseract(), picture, line);
  return {
    rows: pages.flat(),
    readKana: lines => reread(lines, withKana),
    lookAgain: rows => together(rows, async row => rowOf(await reread(row.lines, again))),
  };
}
