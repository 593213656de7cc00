import type {Bitmap} from '../ocr/bitmap';
import {around, type Frame, intoRows, leftOf, rightOf} from '../text/frames';
import {rowOf} from '../text/rows';
import type {Row} from '../text/textLayer';
import type {Pdf, Pdfium} from './pdfium';

type Piece = {text: string; frame: Frame};

/** Several times what a page of small print holds. */
const MAX_CHARACTERS = 20_000;
/** PDFium gives whole numbers for positions, so they are asked for in tenths of a point. */
const UNITS_PER_POINT = 10;
/** A line's height with the room around it, as the detector frames print in a picture. */
const LINE_EMS = 1.6;
const RENDERED_PIXELS = 4_000_000;
const MAX_RENDERED_SIDE = 10_000;
/** FPDFBitmap_Gray and FPDF_ANNOT. */
const GREY = 1;
const WITH_ANNOTATIONS = 1;

/** Gives a function that frames a character as the page shows it, turned and cropped. */
function characterFramer(pdfium: Pdfium, page: number, textPage: number): (index: number) => Frame {
  const {getValue, wasmExports} = pdfium.pdfium;
  const pageWidth = Math.round(pdfium.FPDF_GetPageWidthF(page) * UNITS_PER_POINT);
  const pageHeight = Math.round(pdfium.FPDF_GetPageHeightF(page) * UNITS_PER_POINT);
  const [out, point] = [wasmExports.malloc(24), wasmExports.malloc(8)];
  const float = (n: number) => getValue(out + 4 * n, 'float');
  function shown(x: number, y: number) {
    pdfium.FPDF_PageToDevice(page, 0, 0, pageWidth, pageHeight, 0, x, y, point, point + 4);
    return {x: getValue(point, 'i32'), y: getValue(point + 4, 'i32')};
  }
  return index => {
    pdfium.FPDFText_GetLooseCharBox(textPage, index, out);
    const [from, to] = [shown(float(0), float(1)).x, shown(float(2), float(3)).x];
    // That box is as tall as the font's tallest glyph, three lines in Noto, so go by the font size.
    pdfium.FPDFText_GetMatrix(textPage, index, out);
    const points = pdfium.FPDFText_GetFontSize(textPage, index) * Math.hypot(float(2), float(3));
    const em = Math.max(1, Math.abs(points) * UNITS_PER_POINT);
    pdfium.FPDFText_GetCharOrigin(textPage, index, out, out + 8);
    const baseline = shown(getValue(out, 'double'), getValue(out + 8, 'double')).y;
    const width = Math.max(1, Math.abs(to - from));
    return {x: (from + to) / 2, y: baseline - 0.38 * em, width, height: LINE_EMS * em, angle: 0};
  };
}

function charactersOn(pdfium: Pdfium, page: number): Piece[] {
  const textPage = pdfium.FPDFText_LoadPage(page);
  const frameOf = characterFramer(pdfium, page, textPage);
  const characters: Piece[] = [];
  const count = Math.min(MAX_CHARACTERS, pdfium.FPDFText_CountChars(textPage));
  for (let index = 0; index < count; index++) {
    const text = String.fromCodePoint(pdfium.FPDFText_GetUnicode(textPage, index));
    if (text.trim()) {
      characters.push({text, frame: frameOf(index)});
    }
  }
  pdfium.FPDFText_ClosePage(textPage);
  return characters;
}

/** Joins each piece to the one before it where it carries straight on from there. */
function joinRuns(pieces: Piece[]): Piece[] {
  const runs: Piece[] = [];
  for (const {text, frame} of pieces) {
    const run = runs.at(-1);
    const gap = run ? (leftOf(frame) - rightOf(run.frame)) / (frame.height / LINE_EMS) : Infinity;
    if (run && gap > -0.6 && gap < 1.2 && Math.abs(frame.y - run.frame.y) < frame.height / 4) {
      run.text += gap > 0.18 ? ` ${text}` : text;
      run.frame = around([run.frame, frame], 0);
    } else {
      runs.push({text, frame});
    }
  }
  return runs;
}

/** The text that a page holds. Null for a scan, or for fonts that don't say what they show. */
export function pdfRows(pdf: Pdf, page: number): Row[] | null {
  const characters = pdf.withPage(page, charactersOn);
  const legible = characters.filter(({text}) => !/[\p{Cc}\p{Co}\ufffd]/u.test(text));
  const hasFigures = legible.some(({text}) => /\p{Nd}/u.test(text));
  if (!hasFigures || legible.length < Math.max(30, 0.8 * characters.length)) {
    return null;
  }
  // Japanese fonts show the backslash as a yen sign.
  const spelled = (text: string) => text.normalize('NFKC').replaceAll('\\', '¥');
  return intoRows(joinRuns(legible), ({frame}) => frame).map(row =>
    rowOf(
      joinRuns(row).map(({text, frame}) => ({text: spelled(text), frame, page, confidence: 1})),
    ),
  );
}

export function renderPdfPage(pdf: Pdf, index: number): Bitmap {
  return pdf.withPage(index, (pdfium, page) => {
    const [across, down] = [pdfium.FPDF_GetPageWidthF(page), pdfium.FPDF_GetPageHeightF(page)];
    const scale = Math.sqrt(RENDERED_PIXELS / (across * down));
    const width = Math.min(MAX_RENDERED_SIDE, Math.ceil(across * scale));
    const height = Math.min(MAX_RENDERED_SIDE, Math.ceil(down * scale));
    const pixels = pdfium.pdfium.wasmExports.malloc(width * height);
    const canvas = pdfium.FPDFBitmap_CreateEx(width, height, GREY, pixels, width);
    pdfium.FPDFBitmap_FillRect(canvas, 0, 0, width, height, 0xffffffff);
    pdfium.FPDF_RenderPageBitmap(canvas, page, 0, 0, width, height, 0, WITH_ANNOTATIONS);
    const data = pdfium.pdfium.HEAPU8.slice(pixels, pixels + width * height);
    pdfium.FPDFBitmap_Destroy(canvas);
    pdfium.pdfium.wasmExports.free(pixels);
    return {data, width, height};
  });
}
