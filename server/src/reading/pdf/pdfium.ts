import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {runInNewContext} from 'node:vm';
import {init, type WrappedPdfiumModule} from '@embedpdf/pdfium';
import {damaged, MAX_PAGES, passwordProtected, tooComplex, tooManyPages} from '../limits';

export type Pdfium = WrappedPdfiumModule;

export type Pdf = {
  pageCount: number;
  /** Runs `work` on a page's handle, within the limits of time and memory. */
  withPage<T>(index: number, work: (pdfium: Pdfium, page: number) => T): T;
};

const OPEN_MS = 2000;
const PAGE_MS = 10_000;
const ADDRESS_SPACE_BYTES = 2048 * 1024 * 1024;
const MAX_HEAP_BYTES = 256 * 1024 * 1024;
/** FPDF_ERR_PASSWORD and FPDF_ERR_SECURITY. */
const LOCKED = [4, 5];

let binary: Promise<Buffer> | undefined;

/**
 * PDFium has no setting for its memory, so the excess is claimed and left unused, which takes up no
 * RAM. It is claimed in parts, since Linux refuses one claim for more than the machine has.
 */
function limitMemory({pdfium}: Pdfium): void {
  for (let part = 0; part < 3; part++) {
    pdfium.wasmExports.malloc(Math.floor((ADDRESS_SPACE_BYTES - MAX_HEAP_BYTES) / 3));
  }
}

/**
 * Each document gets an instance of its own. So no handle needs closing, and nothing that one file
 * leaves in memory can reach the next.
 */
async function newPdfium(): Promise<Pdfium> {
  binary ??= readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'));
  const pdfium = await init({wasmBinary: new Uint8Array(await binary).buffer, printErr: () => {}});
  pdfium.PDFiumExt_Init();
  limitMemory(pdfium);
  return pdfium;
}

/** A small file can unpack without end, and only a script's timeout can stop WebAssembly. */
function within<T>(timeout: number, work: () => T): T {
  try {
    return runInNewContext('work()', {work}, {timeout});
  } catch {
    throw tooComplex();
  }
}

/** Refuses a PDF that is damaged, locked or too long. */
export async function openPdf(bytes: Buffer): Promise<Pdf> {
  const pdfium = await newPdfium();
  const {document, error, pageCount} = within(OPEN_MS, () => {
    const address = pdfium.pdfium.wasmExports.malloc(bytes.length);
    pdfium.pdfium.HEAPU8.set(bytes, address);
    const handle = pdfium.FPDF_LoadMemDocument(address, bytes.length, '');
    return {
      document: handle,
      error: pdfium.FPDF_GetLastError(),
      pageCount: pdfium.FPDF_GetPageCount(handle),
    };
  });
  if (pageCount < 1) {
    throw LOCKED.includes(error) ? passwordProtected() : damaged();
  }
  if (pageCount > MAX_PAGES) {
    throw tooManyPages();
  }
  return {
    pageCount,
    withPage(index, work) {
      const page = within(PAGE_MS, () => pdfium.FPDF_LoadPage(document, index));
      if (!page) {
        throw damaged();
      }
      const result = within(PAGE_MS, () => work(pdfium, page));
      pdfium.FPDF_ClosePage(page);
      return result;
    },
  };
}
