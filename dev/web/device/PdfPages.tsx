import type {WrappedPdfiumModule} from '@embedpdf/pdfium';
import wasmUrl from '@embedpdf/pdfium/pdfium.wasm?url';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import type {PdfViewProps} from '../../../src/services/device';

const SCALE = 2;
/** FPDF_ANNOT and FPDF_REVERSE_BYTE_ORDER, which gives a canvas's order of colours. */
const RENDER_FLAGS = 0x11;
const SCROLLER = {flex: '1 1 0', overflow: 'auto'};
const FITTED = {display: 'block', width: '100%', marginBottom: 8, cursor: 'zoom-in'};
const ZOOMED = {...FITTED, width: '250%', cursor: 'zoom-out'};

function pictureOf(pdfium: WrappedPdfiumModule, page: number): Promise<Blob> {
  const width = Math.ceil(SCALE * pdfium.FPDF_GetPageWidthF(page));
  const height = Math.ceil(SCALE * pdfium.FPDF_GetPageHeightF(page));
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0xffffffff);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
  const image = new ImageData(width, height);
  const pixels = pdfium.FPDFBitmap_GetBuffer(bitmap);
  image.data.set(pdfium.pdfium.HEAPU8.subarray(pixels, pixels + image.data.length));
  pdfium.FPDFBitmap_Destroy(bitmap);
  pdfium.FPDF_ClosePage(page);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')!.putImageData(image, 0, 0);
  return canvas.convertToBlob();
}

async function* pagePictures(uri: string): AsyncGenerator<string> {
  const {init} = await import('@embedpdf/pdfium');
  const pdfium = await init({wasmBinary: await (await fetch(wasmUrl)).arrayBuffer()});
  pdfium.PDFiumExt_Init();
  const bytes = await (await fetch(uri)).bytes();
  const address = pdfium.pdfium.wasmExports.malloc(bytes.length);
  pdfium.pdfium.HEAPU8.set(bytes, address);
  const pdf = pdfium.FPDF_LoadMemDocument(address, bytes.length, '');
  if (!pdf) {
    throw new Error(`PDFium error ${pdfium.FPDF_GetLastError()}`);
  }
  for (let n = 0; n < pdfium.FPDF_GetPageCount(pdf); n++) {
    yield URL.createObjectURL(await pictureOf(pdfium, pdfium.FPDF_LoadPage(pdf, n)));
  }
}

/** Draws a PDF's pages as pictures. A click stands in for pinching. */
export function PdfPages({uri, label, onError}: PdfViewProps): ReactElement {
  const [pages, setPages] = useState<string[]>([]);
  const [zoomed, setZoomed] = useState(false);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    let wanted = true;
    async function draw() {
      const drawn: string[] = [];
      for await (const page of pagePictures(uri)) {
        if (!wanted) {
          break;
        }
        drawn.push(page);
        setPages([...drawn]);
      }
    }
    draw().catch(() => fail());
    return () => {
      wanted = false;
    };
  }, [uri]);
  return (
    <div
      role="document"
      aria-label={label}
      tabIndex={0}
      style={SCROLLER}
      onClick={() => setZoomed(!zoomed)}>
      {pages.map((page, n) => (
        <img key={page} src={page} alt={`${label} ${n + 1}`} style={zoomed ? ZOOMED : FITTED} />
      ))}
    </div>
  );
}
